export { NeededLines } from "./needed-lines";
export { NodeCard } from "./node-card";
export { ResultCard } from "./result-card";
export { ResultList } from "./result-list";
export { BadgeLine, StatusLine, standingOf } from "./status-line";
