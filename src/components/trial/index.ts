export { GradeSlider } from "./grade-slider";
export { Ladder } from "./ladder";
export { useLadder } from "./use-ladder";
