export { AverageFigure } from "./average-figure";
export { ListHeading, type ListHeadingProps } from "./list-heading";
export { NeededLines } from "./needed-lines";
export { NodeCard } from "./node-card";
export { ResultCard } from "./result-card";
export { ResultList } from "./result-list";
export {
  BadgeLine,
  StatusLine,
  TONE_BY_STATUS,
  examStanding,
  standingOf,
  statusLabel,
  type Standing,
} from "./status-line";
