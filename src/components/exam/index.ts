export { BandTable } from "./band-table";
export { ExamCard } from "./exam-card";
export { ExamLink } from "./exam-link";
export { PaperEditor } from "./paper-editor";
