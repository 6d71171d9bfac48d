export { PriorityRow } from "./priority-row";
