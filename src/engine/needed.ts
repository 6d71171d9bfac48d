import type { GradeNode } from "@/types/gradebook";
import {
  compare,
  divide,
  exact,
  isPositive,
  subtract,
  type Exact,
} from "./exact";
import type {
  Bound,
  Evaluation,
  Forecast,
  NodeResult,
  Outlook,
  Tally,
} from "./result";
import { bestPoints, toPoints, type Scale } from "./scale";

type Need = Pick<Bound, "needed">;

/** What a tally needs on all that is left to reach `points`. Null if it has, with nothing left. */
export function needToReach(tally: Tally, points: Exact): Need | null {
  if (tally.leftCount > 0) {
    return { needed: divide(subtract(points, tally.earned), tally.share) };
  }
  return compare(tally.earned, points) < 0 ? { needed: null } : null;
}

export function boundFor(
  rule: Exclude<Bound["rule"], "minimum">,
  node: GradeNode,
  tally: Tally,
  limit: number,
  scale: Scale,
): Bound | null {
  const need = needToReach(tally, toPoints(scale, limit));
  return need && { rule, node, limit, needed: need.needed };
}

/** Orders needed averages, with the impossible one above all others. */
export function compareNeeded(a: Exact | null, b: Exact | null): number {
  if (a === null || b === null) return Number(a === null) - Number(b === null);
  return compare(a, b);
}

/** On a tie the first one stands, so that the plainest reason is the one shown. */
export function higherNeed<Kind extends Need>(
  a: Kind | null,
  b: Kind | null,
): Kind | null {
  if (a === null || b === null) return a ?? b;
  return compareNeeded(a.needed, b.needed) < 0 ? b : a;
}

export function outlookOf(
  tally: Tally,
  need: Need | null,
  scale: Scale,
): Outlook {
  if (need === null || tally.leftCount === 0) return "final";
  const { needed } = need;
  if (needed === null || compare(needed, exact(bestPoints(scale))) > 0) {
    return "unreachable";
  }
  return isPositive(needed) ? "open" : "secured";
}

export function forecastOf(
  { tally, need }: { tally: Tally; need: Need | null },
  scale: Scale,
): Forecast {
  const outlook = outlookOf(tally, need, scale);
  return { outlook, needed: need && outlook !== "final" ? need.needed : null };
}

export interface TargetForecast extends Forecast {
  /** With nothing left: whether the node passes and reaches the target. */
  isMet: boolean;
}

/** What it takes both to pass and to reach the profile's target. Null with no target. */
export function targetForecast(
  { node, tally, need }: NodeResult,
  { profile, scale }: Evaluation,
): TargetForecast | null {
  const { target } = profile.rules;
  if (target === null) return null;
  const own = boundFor("target", node, tally, target, scale);
  const both = higherNeed(need, own);
  return { ...forecastOf({ tally, need: both }, scale), isMet: both === null };
}
