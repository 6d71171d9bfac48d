export { GradeTrial } from "./grade-trial";
