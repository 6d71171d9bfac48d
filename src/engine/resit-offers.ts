// When a resit is offered: only for what is graded, once it or a level that it can help is failed.
import type { Holder } from "@/types/gradebook";
import { examOf, hasExam } from "./exam";
import { levelsAbove, resultOf } from "./levels";
import { subjectsMustPass } from "./parent";
import { pools } from "./plan";
import type { Evaluation, Verdict } from "./result";
import { isFail } from "./verdict";

/** A resit that a what-if had led to would outlive it, and lower what is really needed. */
const isReallyFailed = (verdict: Verdict) =>
  isFail(verdict) && !verdict.tally.simulated;

/** Whether a graded assessment in it may be sat again. Where the exam has resits of its own, those choose the papers. */
export function isResitDue(
  { kind, id }: Holder,
  evaluation: Evaluation,
): boolean {
  if (kind === "papers")
    return (
      evaluation.profile.rules.resitFrom === null &&
      isReallyFailed(examOf(evaluation))
    );
  const result = resultOf(id, evaluation);
  return (
    result !== undefined &&
    (isReallyFailed(result) ||
      levelsAbove(result, evaluation).some(
        (level) => isReallyFailed(level) && pools(level, evaluation),
      ))
  );
}

/** Whether the exam's own resits are open. */
export function goesToResits(evaluation: Evaluation): boolean {
  const exam = hasExam(evaluation.profile) && examOf(evaluation);
  return exam && isReallyFailed(exam) && exam.standing === "toResits";
}

/** The subject or unit that would take the resit of all of this result, once nothing is left in it. */
export function holderToResit(
  verdict: Verdict,
  evaluation: Evaluation,
): Holder | undefined {
  if (
    verdict.kind === "exam" ||
    verdict.outlook !== "final" ||
    verdict.isOpenEnded
  )
    return undefined;
  if (verdict.kind === "yearly") {
    const isDue =
      subjectsMustPass(evaluation.profile) &&
      isReallyFailed(verdict) &&
      !verdict.resit;
    return verdict.subjects
      .flatMap(({ node, resat }) =>
        isDue && node.kind === "subject" && !resat ? node : [],
      )
      .pop();
  }
  const { node, children, resat } = verdict;
  const isHolder =
    (node.kind === "subject" || node.kind === "unit") && children.length === 0;
  return isHolder && !resat && isResitDue(node, evaluation) ? node : undefined;
}
