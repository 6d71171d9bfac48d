export * from "./branch-form";
export {
  canConvert,
  hasGrades,
  isSameScale,
  mistakenMaximum,
  setGrading,
  unitThresholds,
} from "./change-of-scale";
export * from "./diplomas";
export {
  RANGE,
  aboveZero,
  fitsAsName,
  isGrade,
  isPassThreshold,
  readForm,
  readName,
  type Check,
  type Form,
  type Problem,
} from "./fields";
export * from "./item-form";
export * from "./names";
export * from "./new-branch";
export * from "./percent-weights";
export * from "./profile-edits";
export * from "./refusal";
export * from "./rules-draft";
export * from "./rules-form";
export * from "./snapshot-edits";
export * from "./systems";
export {
  branchLevel,
  childKind,
  countContents,
  countImagined,
  descendants,
  hasImagined,
  itemsIn,
  levelOf,
} from "./tree";
export * from "./trial";
export { readNumber, unambiguous } from "./typed-number";
