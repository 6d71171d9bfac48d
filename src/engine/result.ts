import type { GradeNode, Mark } from "@/types/gradebook";
import type { Exact } from "./exact";

export type Status =
  | "passed"
  | "passedByCompensation"
  | "failed"
  | "blockedByFloor"
  | "incomplete";

export type Outlook = "final" | "secured" | "open" | "unreachable";

/** A node that is under the mark it must reach. */
export interface Shortfall {
  node: GradeNode;
  average: Exact;
  limit: number;
}

/** Which rule decided a status, and which nodes it is about. */
export type StatusReason =
  | { rule: "noGrades" | "reached" | "underThreshold" }
  | { rule: "underFloor" | "offset" | "notOffset"; causes: Shortfall[] };

/** One condition of a pass: `node` must reach `limit`, which takes `mark` on all that is left. */
export interface Bound {
  rule: "threshold" | "floor";
  node: GradeNode;
  limit: number;
  /** Null when the condition is missed, with nothing left to move it. */
  mark: Exact | null;
}

/** With x scored on all that is left, an average is `earned + share × x`. */
export interface Line {
  earned: Exact;
  share: Exact;
}

/** A weighted mean, both as it stands and as it could end. */
export interface Tally extends Line {
  average: Exact | null;
  simulated: boolean;
  /** Ungraded marks and empty nodes below. */
  leftCount: number;
  /** The mark that is left, when it is the only thing left. */
  onlyLeft: Mark | null;
}

export interface NodeResult {
  node: GradeNode;
  children: readonly NodeResult[];
  threshold: number;
  tally: Tally;
  status: Status;
  reason: StatusReason;
  provisional: boolean;
  outlook: Outlook;
  /** The highest bound: the needed average, and its reason. Null for a final pass. */
  need: Bound | null;
  /** The total of a % subject's weights, when it is not 100. */
  percentTotal: number | null;
  /** The first % subject, here or below, that totals under 100: more of it is to come. */
  partial: { node: GradeNode; total: number } | null;
  /** What the floor passes up to every level above: the subjects under it, and its highest bound. */
  underFloor: Shortfall[];
  floorBound: Bound | null;
}
