import type { Branch, GradeNode, Level, Profile } from "@/types/gradebook";
import type { Band } from "./bands";
import type { AllOf, Condition, Reach } from "./conditions";
import type { Exact } from "./exact";
import type { Outlook } from "./need";
import type { Scale } from "./scale";
import type { Part, Tally } from "./tally";

export type Status =
  | "passed"
  | "passedByCompensation"
  | "failed"
  | "blockedByFloor"
  | "incomplete";

/** What a badge says: the status, or a more exact word for it. */
export type Standing =
  Status | "blockedByMinimum" | "movesUp" | "withDebts" | "toResits";

/** Not a pass, and not the end either. It changes no status and no figure. */
export type Reprieve =
  | { rule: "creditsToMoveUp"; limit: number }
  | { rule: "resitUpTo"; subjects: YearlyResult[] }
  /** What the papers must gain, each at its coefficient. */
  | { rule: "resitFrom"; points: Exact };

/** Something to aim for: a pass, the target, a band. */
export interface Goal {
  /** All its conditions, and what they need together. */
  pass: AllOf;
  /** The one on its own average. Null where that plays no part. */
  own: Reach | null;
  outlook: Outlook;
}

export interface Judged extends Goal {
  name: string;
  level: Level;
  tally: Tally;
  threshold: number;
  target: number | null;
  status: Status;
  standing: Standing;
  reprieve?: Reprieve;
  /** More may follow than is entered, since it is in or above a running term. */
  isOpenEnded: boolean;
}

export interface NodeResult<Node extends GradeNode = GradeNode>
  extends Judged, Part {
  kind: Node["kind"];
  node: Node;
  /** Those that count. The year's end with the periods that are not added yet. */
  children: readonly NodeResult<Branch>[];
  /** What nothing offsets, and so goes up to the levels above. */
  floors: Condition | null;
  minimums: Condition | null;
  /** Its resit as a whole, and its average without that grade. */
  resat: { resit: Tally; without: Tally } | null;
}

/** A pupil's subject over the whole year. */
export interface YearlyResult extends Judged {
  kind: "yearly";
  key: string;
  /** In each term that has it, in order. */
  subjects: NodeResult<Branch>[];
  /** Its resit for the year. */
  resit: Tally | null;
}

export interface BandResult extends Band, Goal {
  isReached: boolean;
}

export interface ExamResult extends Judged {
  kind: "exam";
  continuous: Part;
  final: Part;
  bands: BandResult[];
  /** The highest band reached. None unless the exam is passed. */
  honours: BandResult | null;
  /** The terms' average is taken to hold, and what is needed rests on that. */
  holdsTerms: boolean;
}

/** What is passed or failed. */
export type Verdict = NodeResult | YearlyResult | ExamResult;

export interface Context {
  profile: Profile;
  showImagined: boolean;
  scale: Scale;
}

export interface Evaluation extends Context {
  year: NodeResult<Profile>;
  /** Empty at university. */
  yearly: YearlyResult[];
}
