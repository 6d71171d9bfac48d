import { unambiguous, type Problem } from "@/gradebook";
import { entryPath, ruleLabel } from "./labels";
import type { Translator } from "./translator";

export function describeProblem(
  translator: Translator,
  problem: Problem,
): string {
  const { t, number, thePercent } = translator;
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
    case "notation":
      return t("error.notation", {
        limit: problem.limit,
        example: problem.example,
      });
    case "ruleMisfit":
      return t("error.ruleMisfit", {
        rule: ruleLabel(translator, problem.rule),
      });
    case "misfit":
      return t("error.misfit", {
        name: entryPath(translator, problem.entry),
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
