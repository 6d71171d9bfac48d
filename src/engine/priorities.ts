import type { Branch, NodePath } from "@/types/gradebook";
import { survivesEasing } from "./easing";
import { add, exact, over } from "./exact";
import { subjectsMustPass } from "./group";
import { levelsAbove, targetOf, yearlyAbove } from "./levels";
import {
  compareNeeds,
  higherNeed,
  isInReach,
  isSecured,
  type Need,
} from "./need";
import type { Evaluation, NodeResult, Verdict } from "./result";
import { bestPoints, turn, type Scale } from "./scale";
import { stakesOf, type Stake } from "./stakes";
import { hasRunningTerm, isPass, isSettled } from "./verdict";

export type Tag = "focus" | "watch" | "relax";

export interface Rank {
  tag: Tag;
  figure: Need;
  stake: Stake | null;
  isPassInDanger: boolean;
  /** The level above that keeps it from Relax, though its figure asks for nothing. */
  heldBy: Verdict | null;
}

export interface Priority {
  result: NodeResult<Branch>;
  /** From the year down to its parent. */
  ancestors: NodeResult[];
  path: NodePath;
  tag: Tag;
}

export interface Priorities {
  /** Something is left: the highest figure first. */
  ahead: Priority[];
  /** Nothing is left: Focus first. */
  finished: Priority[];
}

/** Out of reach, or a tenth of the scale past `aim`, which is in points. */
function isHigh(need: Need, aim: number, scale: Scale): boolean {
  const from = add(exact(aim), over(exact(bestPoints(scale)), 10));
  return !isInReach(need, scale) || compareNeeds(need, from) >= 0;
}

/** The nearest level above that is settled, and so makes up for it. */
export function coverOf(
  ancestors: NodeResult[],
  { profile }: Evaluation,
): NodeResult | undefined {
  const able = subjectsMustPass(profile) ? ancestors.slice(0, 1) : ancestors;
  return able.filter(isSettled).pop();
}

/** For a subject or a unit with something left. */
export function rankOf(
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
): Rank {
  const { scale, year } = evaluation;
  const isTermRunning = hasRunningTerm(year.children);
  const { forPass, withTarget } = stakesOf(evaluation);
  const stake = withTarget.get(result.tally) ?? null;
  const yearly = yearlyAbove(result, evaluation);
  const lostYear =
    isTermRunning && yearly?.outlook === "unreachable"
      ? yearly.pass.need
      : "any";
  const passFigure = [
    forPass.get(result.tally)?.need ?? "any",
    lostYear,
  ].reduce(higherNeed, result.pass.need);
  const aim = targetOf(result, evaluation) ?? result;
  const figure = [stake?.need ?? "any", passFigure].reduce(
    higherNeed,
    aim.pass.need,
  );

  const threshold = turn(scale, result.threshold);
  const limit = Math.max(threshold, turn(scale, aim.threshold));
  const isPassInDanger = isHigh(passFigure, threshold, scale);
  const rank = { figure, stake, isPassInDanger, heldBy: null };
  if (isPassInDanger || isHigh(figure, limit, scale))
    return { ...rank, tag: "focus" };
  if (!isSecured(figure)) return { ...rank, tag: "watch" };

  const heldBy = levelsAbove(result, ancestors, evaluation).find((level) =>
    level.outlook === "open"
      ? isHigh(level.pass.need, turn(scale, level.threshold), scale) ||
        !survivesEasing(evaluation)(level)
      : isTermRunning && level.outlook === "unreachable",
  );
  return heldBy ? { ...rank, tag: "watch", heldBy } : { ...rank, tag: "relax" };
}

export function rankPriorities(evaluation: Evaluation): Priorities {
  const ahead: (Priority & Rank)[] = [];
  const missed: Priority[] = [];
  const passed: Priority[] = [];

  function collect(ancestors: NodeResult[], parentPath: NodePath): void {
    const isCovered = coverOf(ancestors, evaluation) !== undefined;
    for (const result of ancestors[ancestors.length - 1]!.children) {
      const path = [...parentPath, result.node.id];
      if (result.node.kind !== "period") {
        const row = { result, ancestors, path };
        if (result.outlook !== "final") {
          ahead.push({ ...row, ...rankOf(result, ancestors, evaluation) });
        } else if (isCovered || isPass(result.status)) {
          passed.push({ ...row, tag: "relax" });
        } else missed.push({ ...row, tag: "focus" });
      }
      if (result.children.length > 0) collect([...ancestors, result], path);
    }
  }
  collect([evaluation.year], []);

  const hasTarget = evaluation.profile.rules.target !== null;
  ahead.sort(
    (a, b) =>
      (hasTarget && Number(b.isPassInDanger) - Number(a.isPassInDanger)) ||
      compareNeeds(b.figure, a.figure),
  );
  return { ahead, finished: missed.concat(passed) };
}
