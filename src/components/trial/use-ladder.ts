import { useDeferredValue, useMemo } from "react";
import { examStanding, standingOf, type Standing } from "@/components/results";
import {
  branchesAlong,
  effectiveGrade,
  evaluateExam,
  isSimulated,
  leastExamGrade,
  leastGrades,
  type BandResult,
  type Evaluation,
  type Exact,
  type Forecast,
} from "@/engine";
import {
  blankItem,
  readItemDraft,
  readMaxScore,
  tryItem,
  type ItemDraft,
  type Place,
} from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { honoursOf } from "@/i18n";

export interface Rung {
  standing: Standing;
  average: Exact | null;
  threshold: number;
  band?: BandResult | null;
  least?: Forecast | null;
  /** The form has a number that cannot be read, so the rung has no result. */
  isUnknown: boolean;
}

/** From the subject up to the year, or the exam alone. */
function levelsOf(evaluation: Evaluation, place: Place) {
  if (typeof place === "string") {
    const exam = evaluateExam(evaluation);
    const { average } = exam.overall;
    const threshold = evaluation.profile.rules.passThreshold;
    return [
      {
        standing: examStanding(exam),
        average,
        threshold,
        band: honoursOf(exam),
      },
    ];
  }
  return [evaluation.year, ...branchesAlong(evaluation, place)]
    .reverse()
    .map((result) => ({
      standing: standingOf(result, evaluation.profile.type),
      average: result.tally.average,
      threshold: result.threshold,
    }));
}

/** They go through the whole year, so a step of the slider must not compute them again. */
function useLeastGrades(
  evaluation: Evaluation,
  place: Place,
  id: string,
  weight: number | null,
  maxScore: number,
  minimum: number | null,
) {
  return useMemo(() => {
    if (weight === null) return [];
    const item = {
      ...blankItem(id, id, weight, maxScore),
      minimum,
      date: null,
    };
    const ungraded = tryItem(evaluation, place, item);
    return typeof place === "string"
      ? [leastExamGrade(ungraded, place, id)]
      : leastGrades(ungraded, place, id);
  }, [evaluation, id, maxScore, minimum, place, weight]);
}

/** Every level's result under the values in an item's form, and its least grade. */
export function useLadder(place: Place, id: string, draft: ItemDraft) {
  // Deferred, so that Save closes the sheet without working the ladder out once more.
  const evaluation = useDeferredValue(useEvaluation());
  const { scale } = evaluation;
  // No result hangs on the name, or a least grade on the grades.
  const named = { ...draft, name: id };
  const whole = readItemDraft(named, scale);
  const shape = readItemDraft(
    { ...named, realGrade: "", imaginedGrade: "" },
    scale,
  );
  const typedMax = readMaxScore(draft.maxScore);
  const maxScore = typedMax.ok ? typedMax.value : scale.max;
  const least = useLeastGrades(
    evaluation,
    place,
    id,
    shape.ok ? shape.value.weight : null,
    maxScore,
    shape.ok ? shape.value.minimum : null,
  );

  const item = whole.ok ? { id, ...whole.value } : null;
  const tried = item ? tryItem(evaluation, place, item) : evaluation;
  // Under "Real only" too, since the grade being tried counts there.
  const isImagined = item !== null && isSimulated(item, true);
  const rungs = levelsOf(tried, place).map((level, index): Rung => ({
    ...level,
    standing: {
      ...level.standing,
      simulated: level.standing.simulated || isImagined,
    },
    least: least[index],
    isUnknown: !item,
  }));
  return {
    rungs,
    maxScore,
    grade: item && effectiveGrade(item, true),
    isSimulated: rungs.some(({ standing }) => standing.simulated),
    isProvisional: rungs.some(({ standing }) => standing.provisional),
  };
}
