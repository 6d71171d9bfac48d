export { contentsOf, deletionQuestion } from "./deletion-question";
export { EditBranchButton } from "./edit-branch-button";
export { GroupView } from "./group-view";
export { NextPeriod } from "./next-period";
