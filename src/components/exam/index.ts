export { BandTable } from "./band-table";
export { DiplomaPicker } from "./diploma-picker";
export { EmptyExamButton } from "./empty-exam-button";
export { ExamCard } from "./exam-card";
export { ExamItemEditor } from "./exam-item-editor";
export { ExamStrip, ExamSummary } from "./exam-summary";
