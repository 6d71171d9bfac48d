import { compare, type Exact } from "./exact";
import type { NodeResult, Shortfall, Status, StatusReason } from "./result";
import { toPoints, type Scale } from "./scale";

const NO_GRADES = { rule: "noGrades" } as const;
const REACHED = { rule: "reached" } as const;
const UNDER_THRESHOLD = { rule: "underThreshold" } as const;

export const STATUS_BY_RULE: Record<StatusReason["rule"], Status> = {
  noGrades: "incomplete",
  underFloor: "blockedByFloor",
  underMinimum: "blockedByFloor",
  underThreshold: "failed",
  underYearly: "failed",
  notOffset: "failed",
  offset: "passedByCompensation",
  reached: "passed",
};

export function isPass(status: Status): boolean {
  return status === "passed" || status === "passedByCompensation";
}

export function misses(average: Exact, limit: number, scale: Scale): boolean {
  return compare(average, toPoints(scale, limit)) < 0;
}

/** The verdict on an average alone. */
export function judgeAverage(
  average: Exact | null,
  threshold: number,
  scale: Scale,
) {
  if (average === null) return NO_GRADES;
  return misses(average, threshold, scale) ? UNDER_THRESHOLD : REACHED;
}

/** The verdict on a group whose own average passes. */
export function judgeChildren(
  children: readonly NodeResult[],
  childrenOffset: boolean,
): StatusReason {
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
