import type { GradeNode } from "@/types/gradebook";
import {
  compare,
  divide,
  exact,
  isPositive,
  subtract,
  type Exact,
} from "./exact";
import type { Bound, Line, Outlook, Tally } from "./result";

/** The mark at which a line that can still move reaches `target`. */
export function markToReach(line: Line, target: Exact): Exact {
  return divide(subtract(target, line.earned), line.share);
}

/** Null when the condition is met, with nothing left to move it. */
export function boundFor(
  rule: Bound["rule"],
  node: GradeNode,
  tally: Tally,
  limit: number,
): Bound | null {
  if (tally.leftCount > 0) {
    return { rule, node, limit, mark: markToReach(tally, exact(limit)) };
  }
  return compare(tally.earned, exact(limit)) < 0
    ? { rule, node, limit, mark: null }
    : null;
}

/** Orders marks, with the impossible one above all others. */
export function compareMarks(a: Exact | null, b: Exact | null): number {
  if (a === null || b === null) return Number(a === null) - Number(b === null);
  return compare(a, b);
}

/** On a tie the first one stands, so that the plainest reason is the one shown. */
export function higherBound(a: Bound | null, b: Bound | null): Bound | null {
  if (a === null || b === null) return a ?? b;
  return compareMarks(a.mark, b.mark) < 0 ? b : a;
}

/** The outlook of something that has grades still to come. */
export function outlookOf(mark: Exact | null, scale: Exact): Outlook {
  if (mark === null || compare(mark, scale) > 0) return "unreachable";
  return isPositive(mark) ? "open" : "secured";
}
