export { AddOption } from "./add-option";
export { BandTable } from "./band-table";
export { ChooseResits } from "./choose-resits";
export { DiplomaChoice, DiplomaPicker } from "./diploma-picker";
export { EmptyExamButton } from "./empty-exam-button";
export { ExamCard } from "./exam-card";
export { ExamStrip, ExamSummary } from "./exam-summary";
export { useSideRows } from "./use-side-rows";
