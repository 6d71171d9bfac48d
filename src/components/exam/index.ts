export { BandTable } from "./band-table";
export { DiplomaPicker } from "./diploma-picker";
export { EmptyExamButton } from "./empty-exam-button";
export { ExamCard, ExamSides } from "./exam-card";
export { ExamStrip, ExamSummary } from "./exam-summary";
