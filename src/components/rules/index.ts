export { DraftResult } from "./draft-result";
export { ExamRules } from "./exam-rules";
export { MoreRules } from "./more-rules";
export { RuleField } from "./rule-field";
export { ScaleButton } from "./scale-sheet";
export { SystemPicker } from "./system-picker";
export { TargetButton } from "./target-button";
