import { unambiguous, type Problem } from "@/gradebook";
import type { Translator } from "./translator";

export function describeProblem(
  { t, number, thePercent }: Translator,
  problem: Problem,
): string {
  switch (problem.code) {
    case "character":
      return t("error.character", { character: problem.character });
    case "percentSum":
      return t("error.percentSum", { total: thePercent(problem.total) });
    case "thousands":
      return t("error.thousands", {
        large: problem.large,
        small: unambiguous(number(problem.small)),
      });
    case "misfit":
      return t("error.misfit", {
        name: problem.names,
        grade: problem.grade,
        limit: problem.limit,
      });
    case "unitThresholdLost":
      return t("error.unitThresholdLost", { name: problem.name });
    case "overUnitThreshold":
      return t("error.overUnitThreshold", {
        name: problem.name,
        limit: problem.limit,
      });
    default:
      return "limit" in problem
        ? t(`error.${problem.code}`, { limit: problem.limit })
        : t(`error.${problem.code}`);
  }
}
