// The order and the tags of Priorities.
import type { Branch } from "@/types/gradebook";
import { add, exact, isPositive, over } from "./exact";
import { examAboveTerms } from "./exam";
import { levelsAbove, madeUpBy, resultsUnder, yearlyAbove } from "./levels";
import {
  compareNeeds,
  higherNeed,
  isInReach,
  isSecured,
  type Need,
} from "./need";
import { isRow, passPlan, pools, targetPlan, type Plan } from "./plan";
import type { Evaluation, NodeResult } from "./result";
import { bestPoints, isWorse, toPoints, type Scale } from "./scale";
import { hasAverage } from "./tally";
import { isPass, isSettled, oncePer, targetOf } from "./verdict";

export type Tag = "focus" | "watch" | "relax";

export interface Priority {
  result: NodeResult<Branch>;
  tag: Tag;
}

/** The lists of the screen, in its order. */
export type Priorities = Record<
  "rows" | "units" | "laterRows" | "laterUnits" | "finished",
  Priority[]
>;

/** Out of reach, or a tenth of the scale past `limit`. */
function isHigh(need: Need, limit: number, scale: Scale): boolean {
  const from = add(toPoints(scale, limit), over(exact(bestPoints(scale)), 10));
  return !isInReach(need, scale) || compareNeeds(need, from) >= 0;
}

function asked(result: NodeResult, plan: Plan | null): Need {
  const points = plan?.rows.get(result)?.points;
  return points && isPositive(points) ? points : "any";
}

function rankOf(result: NodeResult, evaluation: Evaluation) {
  const { scale } = evaluation;
  const { threshold } = result;
  const yearly = yearlyAbove(result.node, evaluation)?.pass.need ?? "any";
  const forPass = [
    asked(result, passPlan(evaluation)),
    isInReach(yearly, scale) ? "any" : yearly,
  ].reduce<Need>(higherNeed, result.pass.need);
  const isInDanger = isHigh(forPass, threshold, scale);
  const target = targetOf(result, evaluation)?.own;
  if (!target) return { rank: forPass, isInDanger, isFocus: isInDanger };

  const rank = [asked(result, targetPlan(evaluation)), target.need].reduce(
    higherNeed,
    forPass,
  );
  const limit = isWorse(scale, target.limit, threshold)
    ? threshold
    : target.limit;
  return {
    rank,
    isInDanger,
    isFocus: isInDanger || isHigh(rank, limit, scale),
  };
}

/** An average that it can help needs a high grade. */
function isUnderFocus(row: NodeResult, evaluation: Evaluation): boolean {
  return levelsAbove(row, evaluation).some(
    (level) =>
      level.own &&
      pools(level, evaluation) &&
      isHigh(level.own.need, level.threshold, evaluation.scale),
  );
}

const isAllSecured = oncePer((evaluation) => {
  const { year } = evaluation;
  const beyond = [targetOf(year, evaluation), ...examAboveTerms(evaluation)];
  return (
    isSettled(year) &&
    beyond.every((goal) => isSecured(goal?.own?.need ?? "any"))
  );
});

function tagAhead(
  result: NodeResult,
  evaluation: Evaluation,
  { rank, isFocus } = rankOf(result, evaluation),
): Tag {
  if (isAllSecured(evaluation)) return "relax";
  if (isFocus) return "focus";
  const mayRelax = () =>
    isRow(result)
      ? !isUnderFocus(result, evaluation)
      : result.children.every(
          (each) =>
            each.outlook === "final" || tagAhead(each, evaluation) === "relax",
        );
  return isSecured(rank) && mayRelax() ? "relax" : "watch";
}

export function tagFinished(result: NodeResult, evaluation: Evaluation): Tag {
  const { profile, year } = evaluation;
  const yearly = yearlyAbove(result.node, evaluation);
  const isYearEnough =
    profile.rules.compensatePeriods && year.status !== "blockedByFloor";
  const passes = yearly
    ? isPass(yearly) && (isYearEnough || isPass(result))
    : isPass(result);
  return passes || madeUpBy(result, evaluation) ? "relax" : "focus";
}

export function rankPriorities(evaluation: Evaluation): Priorities {
  const { year, profile } = evaluation;
  const hasTarget = profile.rules.target !== null;
  const begun = year.children.findIndex(
    (period) => hasAverage(period) && period.outlook !== "final",
  );
  const later = year.children.filter(
    (period, index) => begun >= 0 && index > begun && !hasAverage(period),
  );
  const now = year.children
    .filter((period) => !later.includes(period))
    .flatMap(resultsUnder);

  function ranked(results: NodeResult<Branch>[], areRows: boolean): Priority[] {
    return results
      .filter(
        (result) => result.outlook !== "final" && isRow(result) === areRows,
      )
      .map((result) => {
        const rank = rankOf(result, evaluation);
        return { result, tag: tagAhead(result, evaluation, rank), ...rank };
      })
      .sort(
        (a, b) =>
          (hasTarget && Number(b.isInDanger) - Number(a.isInDanger)) ||
          compareNeeds(b.rank, a.rank),
      );
  }

  return {
    rows: ranked(now, true),
    units: ranked(now, false),
    laterRows: ranked(later.flatMap(resultsUnder), true),
    laterUnits: ranked(later.flatMap(resultsUnder), false),
    finished: now
      .filter(({ outlook }) => outlook === "final")
      .map((result) => ({ result, tag: tagFinished(result, evaluation) }))
      .sort((a, b) => Number(b.tag === "focus") - Number(a.tag === "focus")),
  };
}
