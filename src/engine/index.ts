export { ancestorsOf, evaluate, resultAt, type Evaluation } from "./evaluate";
export {
  compare,
  exact,
  fromMillionths,
  toMillionths,
  type Exact,
} from "./exact";
export {
  bandStart,
  evaluateExam,
  hasExam,
  type BandResult,
  type ExamResult,
} from "./exam";
export { missingPercent, totalWeight } from "./percent";
export {
  demandingAncestor,
  rankPriorities,
  tagOf,
  type Priority,
  type Tag,
} from "./priorities";
export type {
  Bound,
  NodeResult,
  Outlook,
  Shortfall,
  Status,
  StatusReason,
  Tally,
} from "./result";
export {
  nearMiss,
  neededMark,
  rescale,
  roundAverage,
  roundNeeded,
  roundUnder,
  shownGap,
  type Figure,
} from "./rounding";
export { isPass } from "./status";
