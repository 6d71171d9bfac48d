// The few lines of a card and of a row in Priorities.
import { levelsAbove, targetOf, yearlyAbove } from "../levels";
import { compareNeeds, isSecured } from "../need";
import { coverOf, rankOf } from "../priorities";
import type { Evaluation, NodeResult, Verdict } from "../result";
import { neededFigure } from "../rounding";
import { stakesOf, type Stake } from "../stakes";
import { isSettled } from "../verdict";
import { aheadOfPass, aheadOfTarget, mayGetMore } from "./ahead";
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

const lost = (level: Verdict, evaluation: Evaluation) =>
  about(level, mayGetMore(level, evaluation) ? "short" : "lost");

/** Only where it asks for more than `own`, and by the figures shown, so that no row gives 12.20 twice. */
function stakeOver(
  own: Verdict | undefined,
  stake: Stake | null | undefined,
  { pass }: NodeResult,
  evaluation: Evaluation,
): FromAbove | undefined {
  const ask = stake && askOf(stake.need, pass, evaluation, true);
  if (!stake || !ask) return undefined;
  const { level, need } = stake;
  const asksMore =
    !own ||
    (compareNeeds(need, own.pass.need) > 0 &&
      ask.grade !==
        neededFigure(own.pass.need, evaluation.scale, ask.maxScore));
  return asksMore
    ? { level, remark: { code: "level.stake", level: levelName(level), ask } }
    : undefined;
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
  const higher = stakeOver(own, stake, result, evaluation);
  if (higher) return higher;
  const yearly = yearlyAbove(result, evaluation);
  if (yearly?.outlook === "unreachable" && result.outlook !== "unreachable")
    return lost(yearly, evaluation);
  if (heldBy)
    return heldBy.outlook === "open"
      ? about(heldBy, "depends")
      : lost(heldBy, evaluation);
  const lostAbove =
    isSecured(result.pass.need) &&
    ancestors.filter(({ outlook }) => outlook === "unreachable").pop();
  if (lostAbove) return lost(lostAbove, evaluation);
  const covering = cover(result, ancestors, evaluation);
  // One level may make up for it while another is lost without it.
  return covering && stake ? about(stake.level, "depends") : covering;
}

/** All that can be said of what is ahead of a node. */
export function aheadOf(
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
) {
  const aim = targetOf(result, evaluation);
  const levels = levelsAbove(result, ancestors, evaluation);
  return {
    aim,
    pass: aheadOfPass(result, levels, evaluation),
    target: aim ? aheadOfTarget(aim, evaluation) : [],
    above: fromAbove(result, aim ?? result, ancestors, evaluation),
  };
}

type Ahead = ReturnType<typeof aheadOf>;

const isStake = (above?: FromAbove) => above?.remark.code === "level.stake";
const remarksOf = (above?: FromAbove) => (above ? [above.remark] : []);

/** Its own line, for the target while that can be met and else for the pass, and then what is worth adding. */
function inOrder(
  result: NodeResult,
  { aim, pass, target, above }: Ahead,
): Remark[] {
  if (!aim) return [...pass, ...remarksOf(above)];
  const isLost =
    aim.outlook === "unreachable" ||
    (aim.outlook === "final" && aim.pass.isMissed);
  if (isLost && (result.outlook !== "secured" || isStake(above))) {
    const isObvious = result.outlook === "unreachable";
    return [...pass, ...(above || isObvious ? remarksOf(above) : target)];
  }
  // What makes up for its pass does nothing for the target.
  const isCover = above?.remark.code.startsWith("level.covers");
  return [...target, ...(isCover ? [] : remarksOf(above))];
}

/** Whether a line on a level above rests on an imagined grade that the node's own figure does not. */
export function isImaginedAbove(
  { tally }: NodeResult,
  above?: FromAbove,
): boolean {
  return above?.level.tally.simulated === true && !tally.simulated;
}

function twoOf(
  remarks: Remark[],
  result: NodeResult,
  above?: FromAbove,
): Lines {
  const shown = remarks.slice(0, 2);
  return {
    remarks: shown,
    simulated:
      isImaginedAbove(result, above) &&
      shown.some((remark) => remark === above?.remark),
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
  const { above } = ahead;
  const lines = isStake(above) ? remarksOf(above) : inOrder(result, ahead);
  return twoOf([...reason, ...lines], result, above);
}

const gradeAsked = (remark: Remark) => "ask" in remark && remark.ask.grade;

/** Beside the target's figure, a pass that is in danger has its own, or the stake of a pass above. */
function inDanger(
  result: NodeResult,
  ahead: Ahead,
  evaluation: Evaluation,
): Lines {
  const stake = stakesOf(evaluation).forPass.get(result.tally);
  const above = stakeOver(result, stake, result, evaluation);
  const more = above
    ? [above.remark]
    : [...inOrder(result, ahead).slice(1), ...ahead.pass];
  const target = ahead.target.filter(
    (line) => gradeAsked(line) !== gradeAsked(more[0]!),
  );
  return twoOf([...target, more[0]!], result, above ?? ahead.above);
}

/** Its own figure, and at most one more line. With nothing left, its reason takes the figure's place. */
export function rowLines(
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
): Lines {
  const ahead = aheadOf(result, ancestors, evaluation);
  const { aim, above } = ahead;
  if (result.outlook === "final") {
    const reason = reasonsFor(result, evaluation, true);
    return twoOf([...reason, ...remarksOf(above)], result, above);
  }
  const showsPass =
    aim?.outlook === "open" &&
    !isStake(above) &&
    rankOf(result, ancestors, evaluation).isPassInDanger;
  return showsPass
    ? inDanger(result, ahead, evaluation)
    : twoOf(inOrder(result, ahead), result, above);
}
