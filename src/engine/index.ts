export { BAND_SETS } from "./bands";
export { caveatsOf, type Caveats } from "./caveats";
export { withoutDirectionControls } from "./direction-controls";
export { evaluate } from "./evaluate";
export {
  compare,
  exact,
  fromMillionths,
  gcd,
  toMillionths,
  type Exact,
} from "./exact";
export {
  evaluateExam,
  hasExam,
  hasOwnList,
  sharesByCoefficient,
  type BandResult,
  type ExamResult,
} from "./exam";
export { leastExamGrade, leastGrades } from "./least";
export {
  ancestorsOf,
  branchesAlong,
  lacksPeriods,
  resultAt,
  routeTo,
} from "./lookup";
export { forecastOf, targetForecast } from "./needed";
export {
  WHOLE_FROM_PERCENT,
  missingPercent,
  restOfHundred,
  totalWeight,
} from "./percent";
export { rankPriorities, type Priority, type Tag } from "./priorities";
export type * from "./result";
export {
  averageFigure,
  missFigure,
  nearMiss,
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
export { isPass, misses } from "./status";
export { effectiveGrade, isProvisional, isSimulated } from "./tally";
export { creditsOf } from "./units";
