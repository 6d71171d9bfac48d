// Results that are not a pass, and not the end either. They change no status and no figure.
import { mayFail } from "./conditions";
import { creditsOf, type Credits } from "./credits";
import { papersResat, type ExamResult } from "./exam";
import {
  compare,
  divide,
  exact,
  multiply,
  subtract,
  type Exact,
} from "./exact";
import { subjectsMustPass } from "./group";
import { effectiveGrade } from "./items";
import { totalWeight } from "./percent";
import type { Evaluation, Verdict, YearlySubject } from "./result";
import { toPoints } from "./scale";
import { isFail } from "./verdict";

export type Reprieve =
  | { rule: "creditsToMoveUp"; credits: Credits; limit: number }
  | { rule: "resitUpTo"; subjects: YearlySubject[] }
  /** What the papers must gain, each at its coefficient. Null until every first sitting is graded. */
  | { rule: "resitFrom"; points: Exact | null };

function ofYear(evaluation: Evaluation): Reprieve | null {
  const { profile, year, yearly } = evaluation;
  const { creditsToMoveUp: limit, resitUpTo } = profile.rules;
  if (profile.type === "university") {
    if (limit === null) return null;
    const credits = creditsOf(profile.children, evaluation);
    return credits.earned >= limit
      ? { rule: "creditsToMoveUp", credits, limit }
      : null;
  }
  if (
    resitUpTo === null ||
    !subjectsMustPass(profile) ||
    year.status !== "failed"
  )
    return null;
  const graded = yearly.filter(({ tally }) => tally.average !== null);
  const subjects = graded.filter(({ status }) => status === "failed");
  const holds =
    subjects.length > 0 &&
    subjects.length <= mayFail(resitUpTo, graded.length) &&
    !subjects.some(({ hasSatResit }) => hasSatResit);
  return holds ? { rule: "resitUpTo", subjects } : null;
}

function ofExam(
  {
    status,
    tally: { average, leftCount },
    threshold,
    continuous,
    final,
  }: ExamResult,
  { profile, scale, showImagined }: Evaluation,
): Reprieve | null {
  const { resitFrom } = profile.rules;
  if (status !== "failed" || resitFrom === null || average === null)
    return null;
  const resits = papersResat(profile).flatMap(({ resit }) => resit ?? []);
  const toSit = resits.filter(
    (resit) => effectiveGrade(resit, showImagined) === null,
  );
  const areSat = resits.length > 0 && toSit.length === 0;
  if (areSat || compare(average, toPoints(scale, resitFrom)) < 0) return null;

  if (leftCount > toSit.length) return { rule: "resitFrom", points: null };

  const total = totalWeight([continuous, final]);
  const papers = totalWeight(
    profile.papers.filter(({ excluded }) => !excluded),
  );
  const worth =
    final.weight > 0
      ? divide(multiply(exact(total), exact(papers)), exact(final.weight))
      : exact(total);
  const gap = subtract(toPoints(scale, threshold), average);
  return { rule: "resitFrom", points: multiply(gap, worth) };
}

export function reprieveOf(
  verdict: Verdict | ExamResult,
  evaluation: Evaluation,
): Reprieve | null {
  if (!isFail(verdict.status)) return null;
  if ("bands" in verdict) return ofExam(verdict, evaluation);
  return verdict === evaluation.year ? ofYear(evaluation) : null;
}
