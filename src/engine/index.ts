export { BAND_SETS, bandsOf } from "./bands";
export { creditsOf } from "./credits";
export { withoutDirectionControls } from "./direction-controls";
export { evaluate } from "./evaluate";
export { exact, fromMillionths, gcd, toMillionths, type Exact } from "./exact";
export {
  evaluateExam,
  hasExam,
  hasOwnList,
  sharesByCoefficient,
  type ExamResult,
} from "./exam";
export { effectiveGrade, isSimulated } from "./items";
export { isResitDue, leastGrades, verdictsAt } from "./least";
export { levelsAbove, targetOf } from "./levels";
export { ancestorsOf, resultAt, routeTo } from "./lookup";
export { compareNeeds, isInReach, type Need } from "./need";
export { missingPercent, restOfHundred, totalWeight } from "./percent";
export { rankPriorities, type Priority, type Tag } from "./priorities";
export * from "./remarks";
export { reprieveOf } from "./reprieve";
export type * from "./result";
export {
  averageFigure,
  figureAgainst,
  neededFigure,
  rescale,
  shownGain,
  type Figure,
} from "./rounding";
export {
  bestPoints,
  gradeRange,
  isWorse,
  scaleOf,
  toPoints,
  turn,
  type Scale,
} from "./scale";
export { stakesOf } from "./stakes";
export type { Tally } from "./tally";
export { hasRealGrade, runningTerms, usualWeight } from "./terms";
export { decidingTerm } from "./yearly";
export { hasRunningTerm, isPass, lacksPeriods } from "./verdict";
