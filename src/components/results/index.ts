export { NodeCard } from "./node-card";
export { ResultCard } from "./result-card";
export { ResultList } from "./result-list";
export {
  BadgeLine,
  SimulatedBadge,
  StatusLine,
  standingOf,
} from "./status-line";
