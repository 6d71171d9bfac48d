import { compare, exact, type Exact } from "./exact";
import type { NodeResult, Shortfall, Status, StatusReason } from "./result";

const NO_GRADES: StatusReason = { rule: "noGrades" };
const REACHED: StatusReason = { rule: "reached" };
const UNDER_THRESHOLD: StatusReason = { rule: "underThreshold" };

export const STATUS_BY_RULE: Record<StatusReason["rule"], Status> = {
  noGrades: "incomplete",
  underFloor: "blockedByFloor",
  underThreshold: "failed",
  notOffset: "failed",
  offset: "passedByCompensation",
  reached: "passed",
};

export function isPass(status: Status): boolean {
  return status === "passed" || status === "passedByCompensation";
}

/** The verdict on an average alone: all there is for a subject, or for the exam. */
export function judgeAverage(
  average: Exact | null,
  threshold: number,
): StatusReason {
  if (average === null) return NO_GRADES;
  return compare(average, exact(threshold)) < 0 ? UNDER_THRESHOLD : REACHED;
}

export function judgeGroup(
  average: Exact | null,
  threshold: number,
  children: readonly NodeResult[],
  underFloor: Shortfall[],
  childrenOffset: boolean,
): StatusReason {
  if (underFloor.length > 0) return { rule: "underFloor", causes: underFloor };
  const own = judgeAverage(average, threshold);
  if (own !== REACHED) return own;

  const causes: Shortfall[] = [];
  for (let index = 0; index < children.length; index++) {
    const { status, node, tally, threshold: limit } = children[index]!;
    if (status === "failed" && tally.average !== null) {
      causes.push({ node, average: tally.average, limit });
    }
  }
  if (causes.length === 0) return REACHED;
  return { rule: childrenOffset ? "offset" : "notOffset", causes };
}
