// Trying a grade: the results under an editor's values, with nothing saved.
import {
  bestPoints,
  effectiveGrade,
  evaluate,
  fromMillionths,
  gradeRange,
  neededFigure,
  toMillionths,
  turn,
  type Evaluation,
  type Forecast,
  type Scale,
} from "@/engine";
import type { Assessment, ExamList, NodePath } from "@/types/gradebook";
import { putAssessment, putExamItem, type ProfileEdit } from "./profile-edits";

/** Where an item is: the path to its subject, or a list of the exam. */
export type Place = NodePath | ExamList;

/** An exam item takes neither a date nor a minimum. */
export function putItem(
  place: Place,
  item: Assessment,
  changes: Partial<Assessment> = item,
): ProfileEdit {
  if (typeof place !== "string") return putAssessment(place, item, changes);
  const { date: _date, minimum: _minimum, ...added } = item;
  const { date, minimum, ...changed } = changes;
  return putExamItem(place, added, changed);
}

/** The grade being tried counts even under "Real only". */
export function tryItem(
  evaluation: Evaluation,
  place: Place,
  item: Assessment,
): Evaluation {
  const { profile, showImagined } = evaluation;
  const tried = { ...item, realGrade: effectiveGrade(item, true) };
  return evaluate(putItem(place, tried)(profile), showImagined, evaluation);
}

/** What a least grade puts in the field: itself, the worst if any passes, the best if none does. */
export function gradeToTry(
  { outlook, needed }: Forecast,
  scale: Scale,
  maxScore: number,
): number {
  const { worst, best } = gradeRange(scale, maxScore);
  if (outlook === "unreachable") return best;
  return Number(neededFigure(needed, scale, maxScore) ?? worst);
}

const STEPS = [0.01, 0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 20, 50, 100];
const MOST_STEPS = 100;

/** A slider counts whole steps from the worst grade to the best, so that every stop is a typed number. */
export function sliderStops(scale: Scale, maxScore: number) {
  const best = toMillionths(bestPoints(scale, maxScore));
  const step =
    STEPS.map(toMillionths).find((size) => best <= size * MOST_STEPS) ?? best;
  const last = Math.ceil(best / step);
  return {
    last,
    gradeAt: (stop: number) => {
      const points = Math.max(0, Math.round(stop) * step);
      return turn(scale, fromMillionths(Math.min(points, best)));
    },
    stopAt: (grade: number) => {
      const points = toMillionths(turn(scale, grade));
      return points >= best ? last : Math.round(points / step);
    },
  };
}
