export { MarkEditor } from "./mark-editor";
export { MarkRow } from "./mark-row";
export { SubjectView } from "./subject-view";
