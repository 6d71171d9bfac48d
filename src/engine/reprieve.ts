// Results that are not a pass, and not the end either. They change no status and no figure.
import { mayFail } from "./conditions";
import { creditsOf } from "./credits";
import {
  compare,
  divide,
  exact,
  multiply,
  subtract,
  type Exact,
} from "./exact";
import { subjectsMustPass } from "./parent";
import { totalWeight } from "./percent";
import type { Evaluation, ExamResult, Verdict, YearlyResult } from "./result";
import { toPoints } from "./scale";
import { countedIn, isGraded, resitOf } from "./sittings";
import { isFail } from "./verdict";

export type Reprieve =
  | { rule: "creditsToMoveUp"; limit: number }
  | { rule: "resitUpTo"; subjects: YearlyResult[] }
  /** What the papers must gain, each at its coefficient. */
  | { rule: "resitFrom"; points: Exact };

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

export function reprieveOf(
  verdict: Verdict,
  evaluation: Evaluation,
): Reprieve | null {
  if (!isFail(verdict)) return null;
  if (verdict.kind === "exam") return ofExam(verdict, evaluation);
  return verdict.kind === "year" ? ofYear(evaluation) : null;
}
