// The least grade on one sitting with which each level passes, on the grades so far.
import type { Place, Sitting } from "@/types/gradebook";
import { evaluateTrying } from "./evaluate";
import { evaluateExam, termsCountInExam, type ExamResult } from "./exam";
import { yearlyAbove } from "./levels";
import { isFail } from "./verdict";
import { branchesAlong, resultAt } from "./lookup";
import type { Need } from "./need";
import type { Evaluation, Verdict } from "./result";

/** What a grade at `place` counts in, from the nearest level up. Undefined where a level does not count. */
export function verdictsAt(
  evaluation: Evaluation,
  place: Place,
): (Verdict | ExamResult | undefined)[] {
  const exam = () => evaluateExam(evaluation, !evaluation.tried);
  if (typeof place === "string") return [exam()];
  const along = branchesAlong(evaluation, place);
  return [
    ...place.map((_, depth) => along[depth]).reverse(),
    evaluation.year,
    ...(termsCountInExam(evaluation.profile) ? [exam()] : []),
  ];
}

/** A resit is offered once a result that it would count in is failed or blocked. */
export function isResitDue(evaluation: Evaluation, place: Place): boolean {
  const own = typeof place !== "string" && resultAt(evaluation, place);
  const yearly = own ? yearlyAbove(own, evaluation) : undefined;
  const verdicts = verdictsAt(evaluation, place);
  return (
    verdicts[0] !== undefined &&
    [...verdicts, yearly].some((verdict) => verdict && isFail(verdict.status))
  );
}

function canMove({ continuous, final }: ExamResult, place: Place): boolean {
  const [own, other] =
    place === "papers" ? [final, continuous] : [continuous, final];
  return own.weight > 0 && (other.weight === 0 || other.tally.average !== null);
}

/** For each of `verdictsAt`. Null where that sitting cannot give the level a result, or move it. */
export function leastGrades(
  evaluation: Evaluation,
  place: Place,
  tried: Sitting,
): (Need | null)[] {
  return verdictsAt(evaluateTrying(evaluation, tried), place).map((verdict) =>
    !verdict || ("bands" in verdict && !canMove(verdict, place))
      ? null
      : verdict.pass.need,
  );
}
