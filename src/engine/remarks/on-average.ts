// Whether a needed figure may be worded "on average", which promises that any grades with that average will do.
import { isReach, type Condition, type Reach } from "../conditions";
import { isSecured } from "../need";
import { childrenOffset, subjectsMustPass } from "../parent";
import type { Evaluation } from "../result";
import type { Tally } from "../tally";

/** Every grade that is left moves it at its weight, with no resit or option in between. */
function isPlainMean({ leftCount, how, parts }: Tally): boolean {
  return (
    leftCount === 0 ||
    how === null ||
    (how === "mean" && parts.every(({ tally }) => isPlainMean(tally)))
  );
}

/** It is empty, and each thing that it will hold has a limit to reach. */
function awaitsConditions(
  { rule, owner, tally }: Reach,
  { profile }: Evaluation,
): boolean {
  if (owner.kind === "year")
    return rule === "threshold" && subjectsMustPass(profile);
  const isEmpty =
    (owner.kind === "period" || owner.kind === "unit") && tally.how === null;
  return isEmpty && (rule === "floor" || !childrenOffset(owner, profile));
}

/** Each condition that is still open is on one plain mean of all that is left. */
export function isOnAverage(pass: Condition, evaluation: Evaluation): boolean {
  function holds(condition: Condition): boolean {
    if (isSecured(condition.need)) return true;
    if (!isReach(condition)) return condition.members.every(holds);
    const { owner, tally } = condition;
    return (
      // A yearly average weighs the same grades in other proportions than the year does.
      (owner.kind !== "yearly" || owner === pass.owner) &&
      tally.leftCount === pass.tally.leftCount &&
      !awaitsConditions(condition, evaluation)
    );
  }
  return isPlainMean(pass.tally) && holds(pass);
}
