// What a screen says, as codes and figures. A dictionary has the words of each code.
import type { BandName } from "../bands";
import type { Figure } from "../rounding";
import type { Left } from "../tally";

/** A grade to score, and on what. */
export interface Ask {
  grade: Figure;
  maxScore: number;
  /** "Here" is all that is left in one subject or unit, when a level above asks for it. */
  on: Left["kind"] | "average" | "each" | "averageHere" | "eachHere";
  /** The names that lead to the one sitting that is left. */
  path: string[];
}

export type LevelName =
  "year" | "yearly" | "exam" | "target" | { name: string };

export interface Cause {
  path: string[];
  average: Figure | null;
}

export type Switch =
  | "withinUnit"
  | "betweenUnits"
  | "betweenSemesters"
  | "betweenSubjects"
  | "betweenTerms";

export type Remark =
  | {
      code:
        | `pass.${"secured" | "securedOwn" | "securedYear" | "securedExam"}`
        | `pass.${"enough" | "enoughNext" | "short" | "shortNext" | "lost"}`
        | `target.${"secured" | "enough" | "short" | "lost"}`
        | `target.${"reached" | "missed" | "needsPass"}`
        | `left.${"papers" | "continuous" | "both" | "onAverage" | "onEach"}`
        | "ifHeld"
        | "sideMissing";
    }
  | { code: "pass.open" | "pass.wouldTake" | "target.open"; ask: Ask }
  | { code: "band.open"; ask: Ask; band: BandName }
  | { code: "level.stake"; ask: Ask; level: LevelName }
  | {
      code: `level.${"covers" | "coversSoFar" | "depends" | "short" | "lost"}`;
      level: LevelName;
    }
  | {
      code:
        | `missed.${"floor" | "minimum" | "alone" | "yearly" | "tooMany"}`
        | `excused.${"offset" | "allowed" | "resits"}`
        | `must.${"threshold" | "yearly" | "floor" | "minimum"}`
        | "periods";
      causes: Cause[];
      /** How many more there are than are named. */
      others: number;
      limit: number;
    }
  | { code: "justUnder"; average: Figure; limit: number }
  | { code: "credits" | "debts"; earned: number; limit: number }
  | { code: "points"; points: Figure }
  | { code: "off"; rule: Switch }
  | {
      code:
        | "threshold"
        | "mayFail"
        | "missed.ownFloor"
        | "missed.finalFloor"
        | "must.finalFloor"
        | "nextTest";
      limit: number;
    }
  | { code: "percentToCome"; percent: number };

export interface Lines {
  remarks: Remark[];
  /** They rest on an imagined grade that the node's own figure does not. */
  simulated: boolean;
}
