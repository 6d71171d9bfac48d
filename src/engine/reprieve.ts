// When a failed year or exam has a reprieve.
import { mayFail } from "./conditions";
import { creditsOf } from "./credits";
import { compare, divide, exact, multiply, subtract } from "./exact";
import { subjectsMustPass } from "./parent";
import { totalWeight } from "./percent";
import type { Evaluation, ExamResult, Reprieve } from "./result";
import { toPoints } from "./scale";
import { countedIn, isGraded, resitOf } from "./sittings";
import { isFail } from "./verdict";

function ofYear(evaluation: Evaluation): Reprieve | null {
  const { profile, year, yearly } = evaluation;
  const { creditsToMoveUp: limit, resitUpTo } = profile.rules;
  if (profile.type === "university") {
    if (limit === null) return null;
    return creditsOf(profile.children, evaluation).earned >= limit
      ? { rule: "creditsToMoveUp", limit }
      : null;
  }
  const subjects = yearly.filter(isFail);
  const holds =
    subjectsMustPass(profile) &&
    year.status === "failed" &&
    subjects.length > 0 &&
    subjects.length <= mayFail(resitUpTo ?? 0, yearly.length) &&
    !subjects.some(({ resit }) => resit?.average);
  return holds ? { rule: "resitUpTo", subjects } : null;
}

function ofExam(
  { status, tally: { average }, threshold, continuous, final }: ExamResult,
  { profile, scale, showImagined }: Evaluation,
): Reprieve | null {
  const { resitFrom } = profile.rules;
  if (status !== "failed" || resitFrom === null || !average) return null;
  const papers = countedIn(profile.papers);
  const resits = papers.flatMap((paper) => resitOf(paper, showImagined) ?? []);
  const areSat = (sittings: typeof papers) =>
    sittings.length > 0 &&
    sittings.every((each) => isGraded(each, showImagined));
  if (
    !areSat(papers) ||
    areSat(resits) ||
    compare(average, toPoints(scale, resitFrom)) < 0
  )
    return null;

  const total = exact(totalWeight([continuous, final]));
  const worth =
    final.weight > 0
      ? divide(multiply(total, exact(totalWeight(papers))), exact(final.weight))
      : total;
  const gap = subtract(toPoints(scale, threshold), average);
  return { rule: "resitFrom", points: multiply(gap, worth) };
}

export function withReprieve<Top extends Evaluation["year"] | ExamResult>(
  top: Top,
  evaluation: Evaluation,
): Top {
  const reprieve =
    isFail(top) &&
    (top.kind === "exam" ? ofExam(top, evaluation) : ofYear(evaluation));
  if (!reprieve) return top;
  const standing =
    reprieve.rule === "creditsToMoveUp" ? "withDebts" : "toResits";
  return { ...top, reprieve, standing };
}
