import type { Profile, RuleSet } from "@/types/gradebook";
import type { Evaluation } from "./evaluate";
import {
  ONE,
  ZERO,
  add,
  compare,
  divide,
  exact,
  multiply,
  ratio,
  type Exact,
} from "./exact";
import { markToReach, outlookOf } from "./needed";
import type { Outlook, Status, StatusReason, Tally } from "./result";
import { roundNeeded } from "./rounding";
import { STATUS_BY_RULE, judgeAverage } from "./status";
import { tallyMarks } from "./tally";

/** Out of 20, and in proportion on any other scale. */
const BANDS = [10, 12, 14, 16, 18] as const;
export type Band = (typeof BANDS)[number];

export interface BandResult {
  band: Band;
  /** Where the band starts on the profile's scale. */
  from: Exact;
  reached: boolean;
  outlook: Outlook;
  /** The mark needed on all that is left. Null when nothing is. */
  needed: Exact | null;
}

export interface ExamResult {
  continuous: Exact | null;
  final: Exact | null;
  overall: Tally;
  status: Status;
  reason: StatusReason;
  provisional: boolean;
  /** What the bands' needed marks are to be scored on. */
  scoredOn: "nothing" | "papers" | "papersIfHeld" | "continuous" | "both";
  honours: BandResult | null;
  bands: BandResult[];
}

interface Side {
  tally: Tally;
  percent: number;
  provisional: boolean;
}

/** The continuous side is held as it stands, and is left only while it has no average. */
function held({ average, simulated }: Tally): Tally {
  return {
    average,
    earned: average ?? ZERO,
    share: average === null ? ONE : ZERO,
    simulated,
    leftCount: average === null ? 1 : 0,
    onlyLeft: null,
  };
}

function combine(sides: Side[]): Tally {
  const weigh = (pick: (tally: Tally) => Exact) =>
    sides.reduce(
      (sum, { tally, percent }) =>
        add(sum, divide(multiply(pick(tally), exact(percent)), exact(100))),
      ZERO,
    );
  const leftCount = sides.reduce((sum, { tally }) => sum + tally.leftCount, 0);
  const sideLeft = sides.find(({ tally }) => tally.leftCount === 1);
  return {
    average: sides.some(({ tally }) => tally.average === null)
      ? null
      : weigh((tally) => tally.average ?? ZERO),
    earned: weigh((tally) => tally.earned),
    share: weigh((tally) => tally.share),
    simulated: sides.some(({ tally }) => tally.simulated),
    leftCount,
    onlyLeft: leftCount === 1 && sideLeft ? sideLeft.tally.onlyLeft : null,
  };
}

function whatIsLeft(
  rules: RuleSet,
  year: Tally,
  papers: Tally,
): ExamResult["scoredOn"] {
  const papersLeft = rules.finalWeightPct > 0 && papers.leftCount > 0;
  if (rules.ccWeightPct === 0) return papersLeft ? "papers" : "nothing";
  if (year.average === null) return papersLeft ? "both" : "continuous";
  return papersLeft ? "papersIfHeld" : "nothing";
}

export function hasExam({ type, rules }: Profile): boolean {
  return type === "secondary" && rules.examModeEnabled;
}

export function evaluateExam({
  profile,
  showImagined,
  year,
}: Evaluation): ExamResult {
  const { rules } = profile;
  const scale = exact(profile.scale);
  const threshold = exact(rules.passThreshold);
  const papers = tallyMarks(profile.papers, scale, showImagined);
  const sides: Side[] = [
    {
      tally: held(year.tally),
      percent: rules.ccWeightPct,
      provisional: year.provisional,
    },
    {
      tally: papers,
      percent: rules.finalWeightPct,
      provisional: papers.leftCount > 0,
    },
  ].filter(({ percent }) => percent > 0);
  const overall = combine(sides);
  const reason = judgeAverage(overall.average, rules.passThreshold);

  const bands = BANDS.map((band): BandResult => {
    const from = multiply(scale, ratio(band, 20));
    const target = compare(from, threshold) < 0 ? threshold : from;
    const needed = overall.leftCount > 0 ? markToReach(overall, target) : null;
    return {
      band,
      from,
      reached:
        overall.average !== null && compare(overall.average, target) >= 0,
      outlook: needed === null ? "final" : outlookOf(needed, scale),
      needed,
    };
  });

  return {
    continuous: year.tally.average,
    final: papers.average,
    overall,
    status: STATUS_BY_RULE[reason.rule],
    reason,
    provisional: sides.some(({ provisional }) => provisional),
    scoredOn: whatIsLeft(rules, year.tally, papers),
    honours: bands.filter(({ reached }) => reached).pop() ?? null,
    bands,
  };
}

/** Where a band starts, to show beside its label: 12 on a scale of 20, 60 on a scale of 100. */
export function bandStart({ from }: BandResult): number {
  return Number(roundNeeded(from));
}
