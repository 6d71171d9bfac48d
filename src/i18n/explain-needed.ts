// Puts what a node still needs into words.
import {
  lacksPeriods,
  misses,
  routeTo,
  targetForecast,
  type Evaluation,
  type Exact,
  type NodeResult,
} from "@/engine";
import type { Profile } from "@/types/gradebook";
import { justUnder } from "./explain-status";
import { minimumParams, pathTo, periodNames, switchedOff } from "./naming";
import type { Translator } from "./translator";

/** The periods that a year speaks for while it lacks some. Null for any other node. */
export function periodsSoFar(
  translator: Translator,
  { node }: NodeResult,
): string | null {
  return node.kind === "year" && lacksPeriods(node)
    ? periodNames(translator, node)
    : null;
}

/** The condition that sets the needed average, unless it is the node's own pass. */
export function needReason(
  translator: Translator,
  result: NodeResult,
  profile: Profile,
): string[] {
  const { t } = translator;
  const { need, outlook } = result;
  if (!need || outlook === "final" || outlook === "secured") return [];
  const isOpen = need.needed !== null;
  if (need.rule === "minimum") {
    const params = minimumParams(translator, need, result);
    return [t(isOpen ? "need.minimum" : "why.underMinimum", params)];
  }
  const { rule, node, limit } = need;
  if (node === result.node) return [];
  const params = { name: pathTo(node, result), limit };
  if (rule === "floor") {
    return [t(isOpen ? "need.floor" : "need.floorMissed", params)];
  }
  return [
    switchedOff(translator, node, profile),
    rule === "yearly"
      ? t(isOpen ? "need.yearly" : "need.yearlyMissed", {
          name: node.name,
          limit,
        })
      : t(isOpen ? "need.child" : "need.childMissed", params),
  ];
}

/** With one assessment left, the grade to score on it. That is the average itself if they share a scale. */
function openNeed(
  translator: Translator,
  result: NodeResult,
  points: Exact | null,
): string[] {
  const { t, needed, scale } = translator;
  const average = t("need.open", { needed: needed(points) ?? "" });
  const last = result.tally.onlyLeft;
  if (!last) return [average];
  const subject =
    routeTo(result, ({ tally }) => tally.onlyLeft === last).pop() ?? result;
  const params = {
    needed: needed(points, last.maxScore) ?? "",
    name: [...pathTo(subject.node, result), last.name],
  };
  return last.maxScore === scale.max
    ? [t("need.onLast", params)]
    : [average, t("need.thatIs", params)];
}

/** None when nothing is left. */
export function passNeed(translator: Translator, result: NodeResult): string[] {
  const { t } = translator;
  const points = result.need?.needed ?? null;
  const periods = periodsSoFar(translator, result);
  switch (result.outlook) {
    case "final":
      return [];
    case "open":
      return openNeed(translator, result, points);
    case "secured":
      return [
        periods ? t("need.securedSoFar", { periods }) : t("need.secured"),
      ];
    case "unreachable": {
      if (periods) return [t("need.unreachableSoFar", { periods })];
      const needed = translator.needed(points);
      return [
        needed ? t("need.unreachable", { needed }) : t("need.impossible"),
      ];
    }
  }
}

/** None without a target. */
export function targetNeed(
  translator: Translator,
  result: NodeResult,
  evaluation: Evaluation,
): string[] {
  const { t } = translator;
  const forecast = targetForecast(result, evaluation);
  const { target } = evaluation.profile.rules;
  if (!forecast || target === null) return [];
  const { outlook, isMet } = forecast;
  if (outlook === "final") {
    if (isMet) return [t("target.reached", { target })];
    const { average } = result.tally;
    if (average && !misses(average, target, evaluation.scale)) {
      return [t("target.needsPass", { target })];
    }
    const near = justUnder(translator, average, target);
    return [t("target.missed", { target }), ...(near ? [near] : [])];
  }
  if (outlook === "open") {
    const needed = translator.needed(forecast.needed) ?? "";
    return [t("target.open", { target, needed })];
  }
  const periods = periodsSoFar(translator, result);
  return [
    periods
      ? t(`target.${outlook}SoFar`, { target, periods })
      : t(`target.${outlook}`, { target }),
  ];
}
