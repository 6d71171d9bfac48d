// What is ahead of one level: for its pass, for the target, for a band.
import { isReach } from "../conditions";
import type { ExamResult } from "../exam";
import { reprieveOf } from "../reprieve";
import type { Evaluation, Verdict } from "../result";
import { askOf } from "./naming";
import { justUnder, reasonsFor } from "./reason";
import type { Remark } from "./remark";

const isNextTest = ({ tally, pass }: Verdict) =>
  pass.owner.kind === "subject" && tally.onlyLeft?.kind === "nextTest";

/** A level that may still ask for more. */
const isUndecided = ({ outlook, isOpenEnded }: Verdict) =>
  outlook === "open" || isOpenEnded;

/** More can come than what is entered: a next test, another period, or the resits that she goes to. */
export function mayGetMore(verdict: Verdict, evaluation: Evaluation): boolean {
  const rule = reprieveOf(verdict, evaluation)?.rule;
  return verdict.isOpenEnded || rule === "resitUpTo" || rule === "resitFrom";
}

function secured(verdict: Verdict, above: Verdict[]): Remark {
  const { kind } = verdict.pass.owner;
  if (verdict.isOpenEnded)
    return { code: isNextTest(verdict) ? "pass.enoughNext" : "pass.enough" };
  if (kind === "year") return { code: "pass.securedYear" };
  if (kind === "exam") return { code: "pass.securedExam" };
  return { code: above.some(isUndecided) ? "pass.securedOwn" : "pass.secured" };
}

/** None when nothing is left. */
export function aheadOfPass(
  verdict: Verdict,
  above: Verdict[],
  evaluation: Evaluation,
): Remark[] {
  const { outlook, pass } = verdict;
  if (outlook === "final") return [];
  if (outlook === "secured") return [secured(verdict, above)];
  if (outlook === "unreachable" && mayGetMore(verdict, evaluation)) {
    return [{ code: isNextTest(verdict) ? "pass.shortNext" : "pass.short" }];
  }
  const ask = askOf(pass.need, pass, evaluation);
  if (!ask) return [{ code: "pass.lost" }];
  return [{ code: outlook === "open" ? "pass.open" : "pass.wouldTake", ask }];
}

export function aheadOfTarget(
  target: Verdict,
  evaluation: Evaluation,
): Remark[] {
  const { outlook, pass, isOpenEnded } = target;
  const ask = outlook === "open" && askOf(pass.need, pass, evaluation);
  if (ask) return [{ code: "target.open", ask }];
  if (outlook === "secured")
    return [{ code: isOpenEnded ? "target.enough" : "target.secured" }];
  if (outlook === "unreachable")
    return [{ code: isOpenEnded ? "target.short" : "target.lost" }];
  const [own, ...rest] = pass.members;
  if (!pass.isMissed)
    return [{ code: isOpenEnded ? "target.enough" : "target.reached" }];
  if (!own?.isMissed) return [{ code: "target.needsPass" }];
  // At the pass mark, the reason gives the longer figure.
  const isPassMark = rest.some(
    (each) => isReach(each) && each.limit === target.threshold,
  );
  return [
    { code: "target.missed" },
    ...(isPassMark ? [] : justUnder(own, evaluation.scale)),
  ];
}

/** For the exam's summary: what the pass needs or, once that is secured, the next band. */
export function examLines(exam: ExamResult, evaluation: Evaluation): Remark[] {
  const next =
    exam.outlook === "secured" &&
    exam.bands.find(({ outlook }) => outlook === "open");
  const ask = next && askOf(next.pass.need, next.pass, evaluation);
  const ahead: Remark[] =
    next && ask
      ? [{ code: "band.open", band: next.name, ask }]
      : aheadOfPass(exam, [], evaluation);
  if (exam.holdsTerms) return [...ahead, { code: "ifHeld" }];
  const reason = exam.tally.average ? reasonsFor(exam, evaluation, true) : [];
  return [...reason, ...ahead];
}
