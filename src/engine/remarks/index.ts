export { examLines } from "./ahead";
export { bandRows, explainBands } from "./bands";
export { cardLines, rowLines } from "./lines";
export { levelName } from "./naming";
export { justUnder, reasonsFor } from "./reason";
export type * from "./remark";
export { standingOf, type Standing, type StatusWord } from "./standing";
export { creditRemarks, explain, type Explanation } from "./why";
