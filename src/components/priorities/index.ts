export { PriorityRow } from "./priority-row";
export { YearOutlook } from "./year-outlook";
