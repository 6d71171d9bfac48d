import type { Branch, GradeNode, Profile, Sitting } from "@/types/gradebook";
import type { AllOf, Condition } from "./conditions";
import type { Outlook } from "./need";
import type { Scale } from "./scale";
import type { Tally, Weighed } from "./tally";

export type Status =
  | "passed"
  | "passedByCompensation"
  | "failed"
  | "blockedByFloor"
  | "incomplete";

/** What is passed or failed: a node, a subject over the year, the exam. */
export interface Verdict {
  /** Its list of conditions, and what they need together. */
  pass: AllOf;
  tally: Tally;
  threshold: number;
  status: Status;
  outlook: Outlook;
  /** More may follow than is entered: it is in or above a running term, or lacks periods. */
  isOpenEnded: boolean;
}

export interface NodeResult<Node extends GradeNode = GradeNode>
  extends Verdict, Weighed {
  node: Node;
  /** Those that count. */
  children: readonly NodeResult<Branch>[];
  /** What nothing offsets, and so goes up to the levels above. */
  floors: Condition | null;
  minimums: Condition | null;
}

/** A pupil's subject over the whole year. */
export interface YearlySubject extends Verdict {
  key: string;
  name: string;
  /** The terms that have it, in order. */
  terms: { term: NodeResult<Branch>; subject: NodeResult<Branch> }[];
  hasSatResit: boolean;
}

export interface Context {
  profile: Profile;
  showImagined: boolean;
  scale: Scale;
  /** With one, it alone is left, and all else that is ungraded stays out. */
  tried: Sitting | null;
}

export interface Evaluation extends Context {
  year: NodeResult<Profile>;
  /** Empty at university. */
  yearly: YearlySubject[];
  /** The term in which a subject's resit is also that of its yearly average. */
  resitTermId: string | null;
}
