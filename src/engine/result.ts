import type {
  Assessment,
  Branch,
  GradeNode,
  GradedItem,
  Profile,
} from "@/types/gradebook";
import type { Exact } from "./exact";
import type { Scale } from "./scale";

export type Status =
  | "passed"
  | "passedByCompensation"
  | "failed"
  | "blockedByFloor"
  | "incomplete";

export type Outlook = "final" | "secured" | "open" | "unreachable";

/** What it takes on all that is left. */
export interface Forecast {
  outlook: Outlook;
  /** In points. Null when nothing is left, or when no grade would do. */
  needed: Exact | null;
}

/** A node that misses the threshold it must reach. */
export interface Shortfall {
  node: GradeNode;
  average: Exact;
  limit: number;
}

/** An assessment's own minimum, and the subject that holds it. */
export interface Minimum {
  node: GradeNode;
  item: Assessment;
  limit: number;
}

/** Which rule decided a status, and which nodes it is about. */
export type StatusReason =
  | { rule: "noGrades" | "reached" | "underThreshold" }
  | { rule: "underMinimum"; cause: Minimum }
  | {
      rule: "underFloor" | "underYearly" | "offset" | "notOffset";
      causes: Shortfall[];
    };

/** One condition of a pass: `node` must reach `limit`, which takes `needed` on all that is left. */
export type Bound = {
  /** Null when the condition is missed, with nothing left to move it. */
  needed: Exact | null;
} & (
  | {
      rule: "threshold" | "floor" | "yearly" | "target";
      node: GradeNode;
      limit: number;
    }
  | ({ rule: "minimum" } & Minimum)
);

/** A weighted mean as it stands, and as it ends with x on all that is left: `earned + share × x`. */
export interface Tally {
  average: Exact | null;
  earned: Exact;
  share: Exact;
  simulated: boolean;
  /** Ungraded items, empty nodes and missing percentages below. */
  leftCount: number;
  /** The item that is left, when it is the only thing left. */
  onlyLeft: GradedItem | null;
}

export interface Weighed {
  weight: number;
  tally: Tally;
}

export interface NodeResult<
  Node extends GradeNode = GradeNode,
> extends Weighed {
  node: Node;
  children: readonly NodeResult<Branch>[];
  threshold: number;
  status: Status;
  reason: StatusReason;
  outlook: Outlook;
  /** The highest bound: the needed average, and its reason. Null for a final pass. */
  need: Bound | null;
  /** What nothing offsets goes up to every level above: what misses it, and its highest bound. */
  underFloor: Shortfall[];
  underMinimum: Minimum | null;
  floorBound: Bound | null;
}

/** A pupil's subject over the whole year. */
export interface YearlySubject {
  key: string;
  /** The subject, in the first term that has it. */
  node: GradeNode;
  tally: Tally;
  status: Status;
  need: Bound | null;
}

export interface Evaluation {
  profile: Profile;
  showImagined: boolean;
  scale: Scale;
  year: NodeResult<Profile>;
  /** Empty at university. */
  yearly: YearlySubject[];
}
