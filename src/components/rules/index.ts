export { CompensationRules } from "./compensation-rules";
export { DraftResult } from "./draft-result";
export { ExamRules } from "./exam-rules";
export { MoreRules } from "./more-rules";
export { ScaleButton } from "./scale-sheet";
export { SystemPicker } from "./system-picker";
export { TargetButton } from "./target-button";
export { ThresholdRules } from "./threshold-rules";
