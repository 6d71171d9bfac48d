export { CompensationRules } from "./compensation-rules";
export { ExamRules } from "./exam-rules";
export { MarkRules } from "./mark-rules";
