export { AverageFigure } from "./average-figure";
export { ListHeading, type ListHeadingProps } from "./list-heading";
export { NearMiss } from "./near-miss";
export { LeftOutBadges, NodeCard } from "./node-card";
export { RemarkLines } from "./remark-lines";
export { ResultCard } from "./result-card";
export { ResultList } from "./result-list";
export { BadgeLine, StatusLine, TONE_BY_STATUS } from "./status-line";
export { Why } from "./why";
