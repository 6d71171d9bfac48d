// What a screen says, as codes and figures. A dictionary has the words of each code.
import type { BranchLevel, RuleSet } from "@/types/gradebook";
import type { BandName } from "../bands";
import type { Figure } from "../rounding";
import type { Left } from "../tally";

/** The student's own text, or a period that is not added yet. */
export type Name = string | { level: BranchLevel; position: number };

export type LevelName = "year" | "yearly" | "exam" | { name: Name };

/** A grade to score, and on what. */
export interface Ask {
  grade: Figure;
  maxScore: number;
  /** Null where the line before has said it. */
  on: Left["kind"] | "weighedTest" | "nextTests" | "average" | "each" | null;
  /** The names that lead to the one sitting that is left, and its weight. */
  path: Name[];
  weight: number;
}

export interface Cause {
  path: Name[];
  average: Figure | null;
}

export type GoalState =
  "secured" | "enough" | "short" | "lost" | "reached" | "missed";

export type RemarkCode =
  | `pass.${"open" | "eachIsEnough" | "secured" | "securedOwn" | "securedYear" | "securedExam"}`
  | `pass.${"enough" | "enoughNext" | "short" | "shortNext"}`
  | `pass.${"lost" | "lostWithoutResit" | "wouldTake" | "wouldTakeWithoutResit"}`
  | `target.${"open" | "eachIsEnough" | "needsPass" | GoalState}`
  | `plan.${"passes" | "partly"}${"" | "With" | "Only"}`
  | `plan.${"raised" | "alone" | "helps" | "asks" | "target" | "targetWith"}`
  | `rung.${"from" | "any" | "none" | "all" | "then" | "thenAny" | "thenShort" | "enough"}`
  | `level.${"makesUp" | "short" | "lost" | "lostWithoutResit"}`
  | `missed.${"threshold" | "floor" | "ownFloor" | "finalFloor" | "minimum" | "alone" | "yearly" | "tooMany"}`
  | `holds.${"threshold" | "floors" | "finalFloor" | "minimums" | "yearlyFloors"}`
  | `holds.${"semester" | "term" | "unit" | "course" | "subject" | "yearly"}`
  | `excused.${"offset" | "allowed" | "resits"}`
  | `must.${"threshold" | "yearly" | "floor" | "minimum" | "finalFloor"}`
  | `left.${"papers" | "continuous" | "both" | "one" | "onAverage" | "onEach"}`
  | "setBy"
  | "band.open"
  | "ifHeld"
  | "sideMissing"
  | "justUnder"
  | "hasCredits"
  | "lacksCredits"
  | "points"
  | "threshold"
  | "mayFail"
  | "off"
  | "nextTest"
  | "percentToCome";

/** Each code has the values that its sentence needs. */
export interface Remark {
  code: RemarkCode;
  ask?: Ask;
  figure?: Figure;
  limit?: number;
  percent?: number;
  level?: LevelName;
  causes?: Cause[];
  /** How many more causes there are than are named. */
  others?: number;
  band?: BandName;
  rule?: keyof RuleSet;
  /** On a crowded card it takes its brief wording, if it has one. */
  isShort?: boolean;
}
