export { AverageFigure, OutOf } from "./average-figure";
export { LeftOutBadge, NodeCard } from "./node-card";
export { RemarkLines } from "./remark-lines";
export { ResultBar } from "./result-bar";
export { ResultCard } from "./result-card";
export { ResultList } from "./result-list";
export { ResultRow } from "./result-row";
export * from "./status-line";
export { Why, WhySheet } from "./why";
