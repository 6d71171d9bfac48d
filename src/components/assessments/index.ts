export { AfterOverall } from "./after-overall";
export { CountingField } from "./counting-field";
export { HolderTools } from "./holder-tools";
export { addAssessment, editSitting, openResit } from "./open-editor";
export { WithResitOffer } from "./resit-offer";
export { useSittingRows } from "./use-sitting-rows";
export { PercentWarning } from "./percent-warning";
