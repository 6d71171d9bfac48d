export { ItemEditor } from "./item-editor";
export { ItemRow } from "./item-row";
export { SubjectView } from "./subject-view";
