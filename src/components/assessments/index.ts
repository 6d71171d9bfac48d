export { ReplacesOverall, gradesReplaced } from "./replaces-overall";
export { ResitOffer } from "./resit-offer";
export { scoreDraft } from "./score-draft";
export { SubjectView } from "./subject-view";
export { useEntries } from "./use-entries";
export { useWaysToGrade, type WayToGrade } from "./use-ways-to-grade";
