export { AddPeriod } from "./add-period";
export { contentsOf, deletionQuestion } from "./deletion-question";
export { EditBranchButton } from "./edit-branch-button";
export { EndOfTerm } from "./end-of-term";
export { GroupView } from "./group-view";
