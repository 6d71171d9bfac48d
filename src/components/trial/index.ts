export { GradeTrial, isGradeField, useRealGradeField } from "./grade-trial";
