export { CompensationRules } from "./compensation-rules";
export { DraftResult } from "./draft-result";
export { ExamRules } from "./exam-rules";
export { ScaleRules } from "./scale-rules";
export { SystemPicker } from "./system-picker";
export { TargetButton } from "./target-button";
export { ThresholdRules } from "./threshold-rules";
