// What the levels around a node add to its own figure, so that the figure does not mislead.
import { offsets } from "./evaluate";
import { isPositive, type Exact } from "./exact";
import { lacksPeriods } from "./lookup";
import {
  compareNeeded,
  forecastOf,
  needToReach,
  targetForecast,
} from "./needed";
import type { Evaluation, Forecast, NodeResult, YearlySubject } from "./result";
import { neededFigure, type Figure } from "./rounding";
import { toPoints, type Scale } from "./scale";
import { isPass } from "./status";
import { subjectKey } from "./yearly";

/** A level whose average hangs on a node's grades, and what that average needs. */
export interface Demand<Level> extends Forecast {
  level: Level;
}

export interface Caveats {
  /** The level above that needs more of these grades than the node does. */
  above: Demand<NodeResult> | null;
  /** The level above that needs its grades for the target, when it reads as having reached that. */
  aboveForTarget: Demand<NodeResult> | null;
  /** Its yearly average, where that must pass and asks for more. */
  yearly: Demand<YearlySubject> | null;
  /** What makes up for it, when its own pass is missed or not secured. */
  cover: NodeResult | YearlySubject | null;
}

function isSettled(
  level: Pick<NodeResult, "tally" | "need" | "status">,
  scale: Scale,
): boolean {
  const { outlook } = forecastOf(level, scale);
  return outlook === "secured" || (outlook === "final" && isPass(level.status));
}

/** By the figures shown, so that no row reads "12.20; its unit needs more: 12.20". */
function asksMore(needed: Exact | null, own: Forecast, scale: Scale): boolean {
  if (needed === null || !isPositive(needed)) return false;
  if (own.outlook === "final") return true;
  const shown = (points: Exact | null): Figure | null =>
    neededFigure(points, scale);
  return (
    compareNeeded(needed, own.needed) > 0 && shown(needed) !== shown(own.needed)
  );
}

function averageDemand(
  level: NodeResult,
  limit: number,
  scale: Scale,
): Demand<NodeResult> {
  const { tally } = level;
  const need = needToReach(tally, toPoints(scale, limit));
  return { level, ...forecastOf({ tally, need }, scale) };
}

/** Only a level's own average hangs on all its grades. Its other conditions are another node's to show. */
function demandOf(
  level: NodeResult,
  { profile, scale }: Evaluation,
): Demand<NodeResult> | null {
  const { node, threshold, need, children } = level;
  const isOwn = need?.node === node;
  const isOffset = children.every((child) => offsets(child.node.kind, profile));
  if (!need?.needed || !(isOwn || isOffset)) return null;
  return averageDemand(level, threshold, scale);
}

function demandAbove(
  result: NodeResult,
  ancestors: NodeResult[],
  isCovered: boolean,
  evaluation: Evaluation,
): Demand<NodeResult> | null {
  const { scale } = evaluation;
  if (result.outlook === "final") return null;
  const demands = ancestors.map((level) => demandOf(level, evaluation));
  const parent = demands[demands.length - 1];
  const own = forecastOf(result, scale);
  if (
    result.node.kind === "subject" &&
    parent &&
    asksMore(parent.needed, own, scale)
  ) {
    return parent;
  }
  // Whatever reads as safe says which level still needs it the most.
  if (result.outlook !== "secured" && !isCovered) return null;
  return highestOpen(demands);
}

function highestOpen(demands: Caveats["above"][]): Caveats["above"] {
  const open = demands.flatMap((demand) =>
    demand?.outlook === "open" ? demand : [],
  );
  return open.sort((a, b) => compareNeeded(a.needed, b.needed)).pop() ?? null;
}

function demandForTarget(
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
): Caveats["above"] {
  const { profile, scale } = evaluation;
  const { target } = profile.rules;
  const own = targetForecast(result, evaluation);
  if (target === null || own?.outlook !== "secured") return null;
  return highestOpen(
    ancestors.map((level) => averageDemand(level, target, scale)),
  );
}

function coverOf(
  result: NodeResult,
  ancestors: NodeResult[],
  subject: YearlySubject | undefined,
  { profile, scale }: Evaluation,
): Caveats["cover"] {
  if (isSettled(result, scale)) return null;
  const level = ancestors
    .filter(({ node }) => node.kind !== "year" || !lacksPeriods(profile))
    .filter((ancestor) => isSettled(ancestor, scale))
    .pop();
  if (level) return level;
  const { floorBound } = result;
  const clearsFloor =
    !floorBound || (floorBound.needed && !isPositive(floorBound.needed));
  return subject &&
    profile.rules.compensatePeriods &&
    clearsFloor &&
    isSettled(subject, scale)
    ? subject
    : null;
}

export function caveatsOf(
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
): Caveats {
  const { profile, scale, yearly } = evaluation;
  const key = result.node.kind === "subject" ? subjectKey(result.node) : null;
  const subject = yearly.find((each) => each.key === key);
  const overYear =
    subject && !profile.rules.compensateInUnit
      ? { level: subject, ...forecastOf(subject, scale) }
      : null;
  const cover = coverOf(result, ancestors, subject, evaluation);
  return {
    above: demandAbove(result, ancestors, cover !== null, evaluation),
    aboveForTarget: demandForTarget(result, ancestors, evaluation),
    yearly:
      overYear && asksMore(overYear.needed, forecastOf(result, scale), scale)
        ? overYear
        : null,
    cover,
  };
}
