// How a remark points at a node, a sitting or a level.
import { isReach, type Condition, type Owner } from "../conditions";
import { isTarget } from "../levels";
import { routeTo } from "../lookup";
import type { Need } from "../need";
import type { Evaluation, NodeResult, Verdict } from "../result";
import { averageFigure, figureAgainst, neededFigure } from "../rounding";
import type { Scale } from "../scale";
import { isOnAverage } from "./on-average";
import type { Ask, Cause, LevelName } from "./remark";

/** Seen from the year, a node follows its period, since names repeat. */
function pathTo(owner: Owner, from: Owner, { year }: Evaluation): string[] {
  const isAmongPeriods =
    owner.kind !== "yearly" &&
    (from.kind === "year" || from.kind === "exam") &&
    year.children.length > 1;
  const [period] = isAmongPeriods
    ? routeTo(year, ({ node }) => node === owner)
    : [];
  return period && period.node !== owner
    ? [period.node.name, owner.name]
    : [owner.name];
}

function averageOf(condition: Condition, scale: Scale): Cause["average"] {
  const { average } = condition.tally;
  const own = isReach(condition) ? condition : condition.members[0];
  if (!average) return null;
  return own && isReach(own)
    ? figureAgainst(average, own.points, scale)
    : averageFigure(average, scale);
}

export function causeOf(
  condition: Condition,
  from: Verdict,
  evaluation: Evaluation,
): Cause {
  const { owner } = condition;
  const path = pathTo(owner, from.pass.owner, evaluation);
  const item = isReach(condition) && condition.item;
  return item
    ? {
        path: [...(owner === from.pass.owner ? [] : path), item.name],
        average: null,
      }
    : { path, average: averageOf(condition, evaluation.scale) };
}

export function levelName(level: Verdict): LevelName {
  const { kind, name } = level.pass.owner;
  if (isTarget(level)) return "target";
  return kind === "year" || kind === "yearly" || kind === "exam"
    ? kind
    : { name };
}

/** `need`, as a grade on what is left under a pass. Null where it has no figure. */
export function askOf(
  need: Need,
  pass: Condition,
  evaluation: Evaluation,
  isHere = false,
): Ask | null {
  const { scale, year } = evaluation;
  const { owner, tally } = pass;
  const left = tally.onlyLeft;
  const maxScore = left?.maxScore ?? scale.max;
  const grade = neededFigure(need, scale, maxScore);
  if (grade === null) return null;
  if (!left) {
    const on = isOnAverage(pass, evaluation) ? "average" : "each";
    return { grade, maxScore, on: isHere ? `${on}Here` : on, path: [] };
  }
  const holder: NodeResult | undefined = routeTo(
    year,
    (result) => result.tally.onlyLeft === left,
  ).pop();
  const path = [
    ...(holder && holder.node !== owner
      ? pathTo(holder.node, owner, evaluation)
      : []),
    ...(left.name === null ? [] : [left.name]),
  ];
  const on = left.kind === "overall" && path.length > 0 ? "item" : left.kind;
  return { grade, maxScore, on, path };
}
