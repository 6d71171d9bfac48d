import type { Problem } from "@/gradebook";
import type { Translator } from "./translator";

export function describeProblem(
  { t, percent }: Translator,
  problem: Problem,
): string {
  switch (problem.code) {
    case "character":
      return t("error.character", { character: problem.character });
    case "percentSum":
      return t("error.percentSum", { total: percent(problem.total) });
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
