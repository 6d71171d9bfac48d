export { aheadOfPass } from "./ahead";
export { bandRows, explainBands } from "./bands";
export { cardLines, examLines } from "./card";
export { ladderOf, type Rung } from "./ladder";
export { levelName } from "./naming";
export { planLines, priorityLines } from "./plan-lines";
export { justUnder, mainReason } from "./reason";
export type * from "./remark";
export { creditsIn, explainAhead, findingsOf, type Finding } from "./why";
