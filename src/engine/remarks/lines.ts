// The few lines of a card and of a row in Priorities.
import { levelsAbove, targetOf, yearlyAbove } from "../levels";
import { compareNeeds, isSecured } from "../need";
import { coverOf, rankOf } from "../priorities";
import type { Evaluation, NodeResult, Verdict } from "../result";
import { neededFigure } from "../rounding";
import type { Stake } from "../stakes";
import { isSettled } from "../verdict";
import { aheadOfPass, aheadOfTarget } from "./ahead";
import { askOf, levelName } from "./naming";
import { reasonsFor } from "./reason";
import type { Lines, Remark } from "./remark";

/** One line on a level above, and that level. */
interface FromAbove {
  remark: Remark;
  level: Verdict;
}

function about(
  level: Verdict,
  code: "covers" | "coversSoFar" | "depends" | "short" | "lost",
): FromAbove {
  return { level, remark: { code: `level.${code}`, level: levelName(level) } };
}

const lost = (level: Verdict) =>
  about(level, level.isOpenEnded ? "short" : "lost");

/** By the figures shown, so that no row gives 12.20 twice. */
function asksMore(
  { need }: Stake,
  own: Verdict,
  { scale }: Evaluation,
): boolean {
  const shown = (points: Stake["need"]) =>
    neededFigure(points, scale, own.tally.onlyLeft?.maxScore);
  return (
    compareNeeds(need, own.pass.need) > 0 &&
    shown(need) !== shown(own.pass.need)
  );
}

function cover(
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
): FromAbove | undefined {
  const level = !isSettled(result) && coverOf(ancestors, evaluation);
  return level
    ? about(level, level.isOpenEnded ? "coversSoFar" : "covers")
    : undefined;
}

/** Its stake, or else what it hangs on, or else what makes up for it. */
function fromAbove(
  result: NodeResult,
  aim: Verdict,
  ancestors: NodeResult[],
  evaluation: Evaluation,
): FromAbove | undefined {
  const { kind } = result.node;
  if (result.outlook === "final" || kind === "period" || kind === "year") {
    return cover(result, ancestors, evaluation);
  }
  const { stake, heldBy } = rankOf(result, ancestors, evaluation);
  // Where its aim is out of reach, the figure to beat is that of its pass.
  const own = [aim, result].find(({ outlook }) => outlook !== "unreachable");
  const ask =
    stake &&
    (!own || asksMore(stake, own, evaluation)) &&
    askOf(stake.need, result.pass, evaluation, true);
  if (stake && ask) {
    const { level } = stake;
    return {
      level,
      remark: { code: "level.stake", level: levelName(level), ask },
    };
  }
  const yearly = yearlyAbove(result, evaluation);
  if (yearly?.outlook === "unreachable" && result.outlook !== "unreachable")
    return lost(yearly);
  if (heldBy)
    return heldBy.outlook === "open" ? about(heldBy, "depends") : lost(heldBy);
  const lostAbove =
    isSecured(result.pass.need) &&
    ancestors.filter(({ outlook }) => outlook === "unreachable").pop();
  return lostAbove ? lost(lostAbove) : cover(result, ancestors, evaluation);
}

/** All that can be said of what is ahead of a node. */
export function aheadOf(
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
) {
  const target = targetOf(result, evaluation);
  const pass = aheadOfPass(
    result,
    levelsAbove(result, ancestors, evaluation),
    evaluation,
  );
  const above = fromAbove(result, target ?? result, ancestors, evaluation);
  return {
    pass,
    target: target ? aheadOfTarget(target, evaluation) : [],
    isTargetLost: target?.outlook === "unreachable",
    above: above ? [above.remark] : [],
    isStake: above?.remark.code === "level.stake",
    simulated: above?.level.tally.simulated === true && !result.tally.simulated,
  };
}

function twoOf(remarks: Remark[], ahead: ReturnType<typeof aheadOf>): Lines {
  const shown = remarks.slice(0, 2);
  return {
    remarks: shown,
    simulated:
      ahead.simulated && shown.some((remark) => ahead.above.includes(remark)),
  };
}

/** The reason, where the figure does not explain the badge, and what is ahead. A stake takes that line. */
export function cardLines(
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
): Lines {
  const reason = reasonsFor(result, evaluation, true);
  const ahead = aheadOf(result, ancestors, evaluation);
  const { pass, target, above } = ahead;
  if (ahead.isStake) return twoOf([...reason, ...above], ahead);
  const own = target.length > 0 ? target : pass;
  const next = ahead.isTargetLost && result.outlook === "open" ? pass : above;
  return twoOf([...reason, ...own, ...next], ahead);
}

/** Its own figure, and at most one more line. With nothing left, its reason takes the figure's place. */
export function rowLines(
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
): Lines {
  const ahead = aheadOf(result, ancestors, evaluation);
  const { pass, target, above } = ahead;
  if (result.outlook === "final") {
    return twoOf([...reasonsFor(result, evaluation, true), ...above], ahead);
  }
  if (target.length === 0) return twoOf([...pass, ...above], ahead);
  const showsPass =
    !ahead.isStake &&
    result.outlook !== "secured" &&
    (ahead.isTargetLost ||
      rankOf(result, ancestors, evaluation).isPassInDanger);
  return twoOf([...target, ...(showsPass ? pass : above)], ahead);
}
