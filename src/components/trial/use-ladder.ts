import { useDeferredValue, useMemo } from "react";
import {
  evaluate,
  gradeRange,
  leastGrades,
  standingOf,
  verdictsAt,
  type ExamResult,
  type Need,
  type Standing,
  type Verdict,
} from "@/engine";
import {
  entryAt,
  inOrder,
  levelAt,
  putSitting,
  type NamedLevel,
  type ProfileEdit,
} from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import type { Sitting, Slot } from "@/types/gradebook";

export interface Rung {
  level: NamedLevel["level"];
  /** Null where the level does not count. Undefined while the form has a number that cannot be read. */
  result?: { verdict: Verdict | ExamResult; standing: Standing } | null;
  least: Need | null;
  /** More than this one grade is still to come. */
  isSoFar: boolean;
}

/**
 * Every level's result under the values in a form, and its least grade. `shape` puts
 * all of the form but its grades. It must keep its identity while only they change,
 * since the least grades go through the whole year.
 */
export function useLadder(
  slot: Slot,
  shape: ProfileEdit | null,
  grades: Sitting | null,
): Rung[] {
  // Deferred, so that Save closes the sheet without working the ladder out once more.
  const saved = useDeferredValue(useEvaluation());
  const { place } = slot;
  const { graded, least, areSoFar } = useMemo(() => {
    const standIn = {
      realGrade: gradeRange(saved.scale).worst,
      imaginedGrade: null,
    };
    const profile = shape
      ? inOrder(shape, putSitting(slot, standIn))(saved.profile)
      : saved.profile;
    const graded = evaluate(profile, saved.showImagined, saved);
    const verdicts = verdictsAt(graded, slot.place);
    const entry = shape && entryAt(profile, slot);
    return {
      graded,
      least:
        entry && !entry.item?.excluded && verdicts[0]
          ? leastGrades(graded, slot.place, entry.sitting)
          : [],
      areSoFar: verdicts.map(
        (verdict) =>
          verdict !== undefined && standingOf(verdict, graded).isProvisional,
      ),
    };
  }, [saved, shape, slot]);

  const tried =
    shape &&
    grades &&
    evaluate(
      putSitting(slot, grades)(graded.profile),
      saved.showImagined,
      graded,
    );
  const verdicts = tried ? verdictsAt(tried, place) : [];
  return areSoFar.map((isSoFar, index) => {
    const verdict = verdicts[index];
    return {
      level: levelAt(graded.profile, place, index).level,
      result: tried
        ? verdict
          ? { verdict, standing: standingOf(verdict, tried) }
          : null
        : undefined,
      least: least[index] ?? null,
      isSoFar,
    };
  });
}
