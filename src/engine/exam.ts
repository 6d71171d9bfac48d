import type { ExamList, Profile } from "@/types/gradebook";
import { bandsOf } from "./bands";
import { allOf, reach } from "./conditions";
import { exact, over } from "./exact";
import { firstSitting, partsOf, withItsResit } from "./holder";
import { outlookOf } from "./need";
import { totalWeight } from "./percent";
import { withReprieve } from "./reprieve";
import type {
  BandResult,
  Evaluation,
  ExamResult,
  Verdict,
  YearlyResult,
} from "./result";
import { bestPoints, toPoints } from "./scale";
import { countedIn, isGraded } from "./sittings";
import {
  combined,
  fixedAt,
  hasAverage,
  meanOf,
  meanOfLists,
  type Tally,
} from "./tally";
import { judge, oncePer, reachesPass, type Setting } from "./verdict";

const EXAM = { kind: "exam", name: "" } as const;

export function hasExam({ type, rules }: Profile): boolean {
  return type === "secondary" && rules.examModeEnabled;
}

export function hasOwnList({ continuous }: Profile): boolean {
  return countedIn(continuous).length > 0;
}

export function sharesByCoefficient(profile: Profile): boolean {
  return profile.rules.sharesByCoefficient && hasOwnList(profile);
}

export function termsCountInExam(profile: Profile): boolean {
  return (
    hasExam(profile) && !hasOwnList(profile) && profile.rules.ccWeightPct > 0
  );
}

export const isOption = ({ subjects }: YearlyResult) =>
  subjects.some(({ node }) => node.kind === "subject" && node.isOption);

/** The plain mean of the yearly averages, with what the best option has over half the scale. */
function meanOfYearly({ yearly, scale }: Evaluation): Tally {
  const options = yearly.filter(isOption);
  const subjects = yearly.filter((each) => !isOption(each));
  const mean = meanOf(subjects.map((each) => ({ ...each, weight: 1 })));
  if (options.length === 0 || subjects.length === 0) return mean;
  const top = exact(bestPoints(scale));
  const half = fixedAt(over(top, 2), false);
  const best = options.reduce(
    (found, { tally }) => combined("better", found, tally),
    half,
  );
  return combined(
    "capped",
    combined("bonus", mean, best, half),
    fixedAt(top, false),
  );
}

/** The two sides, the overall result and the floor on the papers, which `read` takes with or without their resits. */
function sidesOf(
  evaluation: Evaluation,
  setting: Setting,
  mayHold: boolean,
  read: typeof firstSitting,
) {
  const { profile, scale, year } = evaluation;
  const { ccWeightPct, finalWeightPct, continuousByYearly, finalFloor } =
    profile.rules;
  const sideOf = (list: ExamList, percent: number, tally: Tally) => ({
    name: list.kind,
    weight: sharesByCoefficient(profile)
      ? totalWeight(countedIn(list))
      : percent,
    tally,
  });
  const { papers, continuous: ownList } = profile;
  const final = sideOf(
    papers,
    finalWeightPct,
    meanOf(partsOf(papers, read, setting)),
  );
  const terms = continuousByYearly ? meanOfYearly(evaluation) : year.tally;
  const { average, simulated, how, parts } = terms;
  const holdsTerms =
    mayHold &&
    average !== null &&
    termsCountInExam(profile) &&
    final.weight > 0 &&
    final.tally.leftCount > 0;
  // What is held keeps its parts, for the working.
  const fromTerms = holdsTerms
    ? { ...fixedAt(average, simulated), how, parts }
    : terms;
  const continuous = sideOf(
    ownList,
    ccWeightPct,
    hasOwnList(profile)
      ? meanOf(partsOf(ownList, withItsResit, setting))
      : fromTerms,
  );

  const sides = [continuous, final].filter(({ weight }) => weight > 0);
  return {
    continuous,
    final,
    holdsTerms,
    isOpenEnded:
      termsCountInExam(profile) &&
      (year.isOpenEnded || (holdsTerms && terms.leftCount > 0)),
    tally: sharesByCoefficient(profile)
      ? meanOfLists(sides)
      : {
          ...meanOf(sides),
          ...(!sides.every(hasAverage) && { average: null }),
        },
    floors:
      final.weight > 0 && finalFloor !== null
        ? [
            reach(
              "finalFloor",
              EXAM,
              final.tally,
              finalFloor,
              toPoints(scale, finalFloor),
            ),
          ]
        : [],
  };
}

function evaluateExam(evaluation: Evaluation, mayHold: boolean): ExamResult {
  const { profile, scale, showImagined } = evaluation;
  const setting = {
    ...evaluation,
    threshold: profile.rules.passThreshold,
    isOpenEnded: false,
  };
  const overall = sidesOf(evaluation, setting, mayHold, withItsResit);
  // Honours are earned at the first sitting.
  const atFirst = sidesOf(evaluation, setting, mayHold, firstSitting);
  const isResat = countedIn(profile.papers).some(({ resit }) =>
    isGraded(resit, showImagined),
  );
  const bands = bandsOf(profile)
    .slice(0, isResat ? 1 : undefined)
    .map((band, index): BandResult => {
      const { tally, floors } = index === 0 ? overall : atFirst;
      const own = reach("threshold", EXAM, tally, band.from, band.start);
      const pass = allOf("pass", EXAM, tally, [own, ...floors]);
      const isReached = tally.average !== null && !pass.isMissed;
      return { ...band, pass, own, outlook: outlookOf(pass, scale), isReached };
    });

  const { tally, floors, ...sides } = overall;
  const exam: ExamResult = {
    ...judge(EXAM, tally, reachesPass(EXAM, tally, setting), floors, setting),
    ...sides,
    kind: "exam",
    // With no term to aim it at, the target is the diploma's.
    target: profile.children.length === 0 ? profile.rules.target : null,
    bands,
    honours: bands.filter(({ isReached }) => isReached).pop() ?? null,
  };
  return withReprieve(exam, evaluation);
}

/** As Exam Mode shows it: while papers are left, the terms are held as they stand. */
export const examOf = oncePer((evaluation) => evaluateExam(evaluation, true));

/** The year's result and the exam's, where they have an average. */
export function topResults(evaluation: Evaluation): Verdict[] {
  const exam = hasExam(evaluation.profile) ? [examOf(evaluation)] : [];
  return [evaluation.year, ...exam].filter(hasAverage);
}

/** As a level above the terms, with nothing held. None where they do not count in it. */
export const examAboveTerms = oncePer((evaluation) =>
  termsCountInExam(evaluation.profile) ? [evaluateExam(evaluation, false)] : [],
);
