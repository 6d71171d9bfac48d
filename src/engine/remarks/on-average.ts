// Whether a needed figure may be worded "on average", which promises that any grades with that average will do.
import type { Sitting } from "@/types/gradebook";
import { isReach, type Condition } from "../conditions";
import { offsets, subjectsMustPass } from "../group";
import { effectiveGrade } from "../items";
import { oncePer } from "../levels";
import { isSecured } from "../need";
import type { Evaluation, NodeResult } from "../result";
import type { Tally } from "../tally";

/** It is empty, so it has no condition yet for what it will hold, each of which must pass. */
function awaitsConditions(
  { owner: { kind }, tally }: Condition,
  { profile, yearly }: Evaluation,
): boolean {
  if (kind === "year") return subjectsMustPass(profile) && yearly.length === 0;
  if (kind !== "period" && kind !== "unit") return false;
  const holdsUnits = kind === "period" && profile.type === "university";
  return (
    tally.parts.length === 0 &&
    !offsets(holdsUnits ? "unit" : "subject", profile)
  );
}

/** The tallies of the subjects that have a resit to sit. */
const resitting = oncePer(({ year, showImagined }) => {
  const found = new Set<Tally>();
  const isToSit = ({ resit }: { resit?: Sitting }) =>
    resit !== undefined && effectiveGrade(resit, showImagined) === null;
  function visit({ node, tally, children }: NodeResult): void {
    if (node.kind !== "subject") return children.forEach(visit);
    const counted = node.assessments.filter(({ excluded }) => !excluded);
    if (isToSit(node) || counted.some(isToSit)) found.add(tally);
  }
  visit(year);
  return found;
});

/** A cap, or a later resit, can leave one with no effect, and so with no bend to show it. */
function mayIgnoreResit(tally: Tally, evaluation: Evaluation): boolean {
  const { resitCapped, resitKeepsLatest } = evaluation.profile.rules;
  if (!resitCapped && !resitKeepsLatest) return false;
  const subjects = resitting(evaluation);
  const hasOne = (each: Tally): boolean =>
    subjects.has(each) || each.parts.some((part) => hasOne(part.tally));
  return subjects.size > 0 && hasOne(tally);
}

/** Its own average is the one condition still open, and every grade that is left moves it at its weight. */
export function isOnAverage(pass: Condition, evaluation: Evaluation): boolean {
  const { tally, members } = pass;
  return (
    tally.bends.length === 0 &&
    members.every(
      (member) =>
        isSecured(member.need) || (isReach(member) && member.tally === tally),
    ) &&
    !awaitsConditions(pass, evaluation) &&
    !mayIgnoreResit(tally, evaluation)
  );
}
