export { deletionQuestion } from "./deletion-question";
export { EditBranchButton } from "./edit-branch-button";
export { GroupView } from "./group-view";
