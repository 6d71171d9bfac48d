import type { Profile } from "@/types/gradebook";
import { bandsOf, type Band } from "./bands";
import { ZERO, compare } from "./exact";
import { lacksPeriods } from "./lookup";
import { forecastOf, higherNeed, needToReach } from "./needed";
import { totalWeight } from "./percent";
import type { Evaluation, Forecast, Status, Tally, Weighed } from "./result";
import { toPoints } from "./scale";
import { STATUS_BY_RULE, judgeAverage, misses } from "./status";
import { ALL_AHEAD, isProvisional, tallyItems, tallyParts } from "./tally";

export interface BandResult extends Band, Forecast {
  verdict: "open" | "secured" | "unreachable" | "reached" | "missed";
  isReached: boolean;
  /** Whether the floor on the final exam, and not the band, sets what is needed. */
  isSetByFloor: boolean;
}

export interface Sides {
  continuous: Weighed;
  final: Weighed;
}

interface Verdict {
  overall: Tally;
  status: Status;
  /** The highest band reached. None unless the exam is passed. */
  honours: BandResult | null;
  bands: BandResult[];
}

export interface ExamResult extends Sides, Verdict {
  provisional: boolean;
  /** What the bands' needed averages are to be scored on. */
  scoredOn: "nothing" | "papers" | "continuous" | "both";
  /** The terms' average is taken to hold, and some figure rests on that. */
  holdsTerms: boolean;
  /** That average can still move, so no band is settled. */
  areTermsOpen: boolean;
}

export function hasExam({ type, rules }: Profile): boolean {
  return type === "secondary" && rules.examModeEnabled;
}

export function hasOwnList({ continuous }: Profile): boolean {
  return continuous.length > 0;
}

export function sharesByCoefficient(profile: Profile): boolean {
  return profile.rules.sharesByCoefficient && hasOwnList(profile);
}

/** A tally as it stands. It is left only while it has no average. */
export function held(tally: Tally): Tally {
  return tally.average === null
    ? ALL_AHEAD
    : {
        ...tally,
        earned: tally.average,
        share: ZERO,
        leftCount: 0,
        onlyLeft: null,
      };
}

export function sidesOf(evaluation: Evaluation): Sides {
  const { profile, scale, showImagined, year } = evaluation;
  const { rules, papers, continuous } = profile;
  const byCoefficient = sharesByCoefficient(profile);
  return {
    continuous: {
      weight: byCoefficient ? totalWeight(continuous) : rules.ccWeightPct,
      tally: hasOwnList(profile)
        ? tallyItems(continuous, scale, showImagined, 0)
        : held(year.tally),
    },
    final: {
      weight: byCoefficient ? totalWeight(papers) : rules.finalWeightPct,
      tally: tallyItems(papers, scale, showImagined, 0),
    },
  };
}

export function judgeSides(
  { continuous, final }: Sides,
  { profile, scale }: Evaluation,
): Verdict {
  const { passThreshold, finalFloor } = profile.rules;
  const counted = [continuous, final].filter(({ weight }) => weight > 0);
  const mean = tallyParts(counted);
  const isWhole = counted.every(({ tally }) => tally.average !== null);
  const overall = isWhole ? mean : { ...mean, average: null };
  const { average } = overall;

  const floor = final.weight > 0 ? finalFloor : null;
  const floorNeed =
    floor === null ? null : needToReach(final.tally, toPoints(scale, floor));
  const isBlocked =
    average !== null &&
    floor !== null &&
    final.tally.average !== null &&
    misses(final.tally.average, floor, scale);
  const status = isBlocked
    ? "blockedByFloor"
    : STATUS_BY_RULE[judgeAverage(average, passThreshold, scale).rule];

  const bands = bandsOf(profile).map((band): BandResult => {
    const need = higherNeed(needToReach(overall, band.start), floorNeed);
    const { outlook, needed } = forecastOf({ tally: overall, need }, scale);
    const isReached =
      status === "passed" &&
      average !== null &&
      compare(average, band.start) >= 0;
    const ending = isReached ? "reached" : "missed";
    return {
      ...band,
      outlook,
      needed,
      verdict: outlook === "final" ? ending : outlook,
      isReached,
      isSetByFloor: need !== null && need === floorNeed,
    };
  });
  const honours = bands.filter(({ isReached }) => isReached).pop() ?? null;
  return { overall, status, honours, bands };
}

function whatIsLeft({ continuous, final }: Sides): ExamResult["scoredOn"] {
  const isLeft = ({ weight, tally }: Weighed) =>
    weight > 0 && isProvisional(tally);
  if (isLeft(continuous)) return isLeft(final) ? "both" : "continuous";
  return isLeft(final) ? "papers" : "nothing";
}

export function evaluateExam(evaluation: Evaluation): ExamResult {
  const { profile, year } = evaluation;
  const sides = sidesOf(evaluation);
  const scoredOn = whatIsLeft(sides);
  const usesTerms =
    sides.continuous.weight > 0 &&
    !hasOwnList(profile) &&
    year.tally.average !== null;
  const areTermsLeft = usesTerms && isProvisional(year.tally);
  const areTermsOpen = areTermsLeft || (usesTerms && lacksPeriods(profile));
  return {
    ...sides,
    ...judgeSides(sides, evaluation),
    provisional: scoredOn !== "nothing" || areTermsLeft,
    scoredOn,
    holdsTerms: areTermsOpen || (usesTerms && scoredOn !== "nothing"),
    areTermsOpen,
  };
}
