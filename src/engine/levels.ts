// The levels above a subject or a unit: all that its grades count in.
import { allOf, reach, type AllOf } from "./conditions";
import { evaluateExam, termsCountInExam } from "./exam";
import { subjectsMustPass } from "./group";
import { outlookOf } from "./need";
import type { Evaluation, NodeResult, Verdict } from "./result";
import { subjectKey } from "./yearly";

/** Works a thing out once for each evaluation, however many rows and cards ask. */
export function oncePer<Value>(work: (evaluation: Evaluation) => Value) {
  const known = new WeakMap<Evaluation, Value>();
  return (evaluation: Evaluation): Value => {
    if (!known.has(evaluation)) known.set(evaluation, work(evaluation));
    return known.get(evaluation)!;
  };
}

/** A pass with one more condition: its own average reaches the target. Null with no target. */
export function targetOf(
  verdict: Verdict,
  { profile, scale }: Evaluation,
): Verdict | null {
  const { target } = profile.rules;
  if (target === null) return null;
  const { owner, tally, members } = verdict.pass;
  const own = reach("target", owner, tally, target, scale);
  const pass: AllOf = allOf("pass", owner, tally, [own, ...members]);
  const { status, isOpenEnded } = verdict;
  return {
    pass,
    tally,
    threshold: target,
    status,
    outlook: outlookOf(pass, scale),
    isOpenEnded,
  };
}

export const isTarget = ({ pass }: Verdict) =>
  pass.members[0]?.rule === "target";

/** Those above the year: the exam with nothing held, and the year's target. */
export const beyondYear = oncePer((evaluation): Verdict[] => {
  const target = targetOf(evaluation.year, evaluation);
  return [
    ...(termsCountInExam(evaluation.profile)
      ? [evaluateExam(evaluation, false)]
      : []),
    ...(target ? [target] : []),
  ];
});

/** A pupil's subject over the year, where that must pass. */
export function yearlyAbove(
  { node }: NodeResult,
  { profile, yearly }: Evaluation,
): Verdict | undefined {
  if (node.kind !== "subject" || !subjectsMustPass(profile)) return undefined;
  const wanted = subjectKey(node);
  return yearly.find(({ key }) => key === wanted);
}

/** The nearest first. `ancestors` run from the year down. */
export function levelsAbove(
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
): Verdict[] {
  const yearly = yearlyAbove(result, evaluation);
  return [
    ...ancestors.slice(1).reverse(),
    ...(yearly ? [yearly] : []),
    ...ancestors.slice(0, 1),
    ...beyondYear(evaluation),
  ];
}
