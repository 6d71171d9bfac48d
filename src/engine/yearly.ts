// A pupil's subjects over the whole year.
import type { GradeNode } from "@/types/gradebook";
import { withoutDirectionControls } from "./direction-controls";
import { boundFor } from "./needed";
import type { NodeResult, Weighed, YearlySubject } from "./result";
import { STATUS_BY_RULE, judgeAverage } from "./status";
import type { Context } from "./subject";
import { ALL_AHEAD, tallyParts } from "./tally";

/** Subjects with the same key are one subject. */
export function subjectKey({ name }: GradeNode): string {
  return withoutDirectionControls(name).trim().normalize().toLowerCase();
}

export function yearlySubjects(
  terms: readonly NodeResult[],
  { profile, scale }: Context,
): YearlySubject[] {
  const { passThreshold } = profile.rules;
  const termsToCome = terms
    .filter(({ children }) => children.length === 0)
    .map(({ weight }) => ({ weight, tally: ALL_AHEAD }));
  const byKey = new Map<string, { node: GradeNode; parts: Weighed[] }>();
  for (const { weight, children } of terms) {
    for (const { node, tally } of children) {
      const key = subjectKey(node);
      const subject = byKey.get(key) ?? { node, parts: [...termsToCome] };
      subject.parts.push({ weight, tally });
      byKey.set(key, subject);
    }
  }
  return Array.from(byKey, ([key, { node, parts }]) => {
    const tally = tallyParts(parts);
    const { rule } = judgeAverage(tally.average, passThreshold, scale);
    const need = boundFor("yearly", node, tally, passThreshold, scale);
    return { key, node, tally, status: STATUS_BY_RULE[rule], need };
  });
}
