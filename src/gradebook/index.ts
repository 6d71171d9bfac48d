export * from "./branch-form";
export * from "./change-of-scale";
export * from "./copies";
export * from "./diplomas";
export * from "./end-of-term";
export {
  RANGE,
  aboveZero,
  fitsAsName,
  isGrade,
  isPassThreshold,
  readForm,
  readName,
  valid,
  type Check,
  type Form,
  type Problem,
} from "./fields";
export * from "./item-edits";
export * from "./item-form";
export * from "./level-changes";
export * from "./names";
export * from "./percent-weights";
export * from "./plan";
export {
  changeRules,
  emptyBranch,
  inOrder,
  moveBranch,
  putBranch,
  removeBranch,
  rename,
  setWeightMode,
  type ProfileEdit,
} from "./profile-edits";
export * from "./refusal";
export * from "./rules-form";
export * from "./sitting-edits";
export * from "./sitting-form";
export * from "./sittings";
export * from "./snapshot-edits";
export * from "./systems";
export * from "./to-grade";
export {
  branchLevel,
  childKind,
  countContents,
  descendants,
  hasImagined,
  isBare,
  itemsIn,
  levelOf,
  nodesAlong,
} from "./tree";
export * from "./trial";
export { readNumber, unambiguous } from "./typed-number";
