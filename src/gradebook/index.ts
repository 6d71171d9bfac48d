export {
  RANGE,
  aboveZero,
  type Check,
  type Form,
  type Problem,
} from "./fields";
export * from "./forms";
export * from "./profile-edits";
export * from "./refusal";
export * from "./rules-form";
export * from "./snapshot-edits";
export {
  branchLevel,
  childKind,
  countContents,
  countImagined,
  levelOf,
} from "./tree";
export { readNumber } from "./typed-number";
