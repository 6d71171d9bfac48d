export { AddBranchButton, addBranch, editBranch } from "./branch-editor";
export { contentsOf, deletionQuestion } from "./deletion-question";
export { EndOfTerm } from "./end-of-term";
export { FirstStep } from "./first-step";
export { useBranchRows } from "./use-branch-rows";
export { YearlyRow } from "./yearly-row";
