import { compare, exact, isPositive, type Exact } from "./exact";
import { bestPoints, type Scale } from "./scale";

/** The lowest grade, in points, that does when it is scored on all that is left. It is not clamped to the scale. */
export type Need = Exact | "any" | "none";

export type Outlook = "final" | "secured" | "open" | "unreachable";

const rank = (need: Need) => (need === "any" ? -1 : need === "none" ? 1 : 0);

export function compareNeeds(a: Need, b: Need): number {
  return typeof a === "object" && typeof b === "object"
    ? compare(a, b)
    : rank(a) - rank(b);
}

export function higherNeed(a: Need, b: Need): Need {
  return compareNeeds(a, b) < 0 ? b : a;
}

export function isSecured(need: Need): boolean {
  return typeof need === "object" ? !isPositive(need) : need === "any";
}

export function isInReach(need: Need, scale: Scale): boolean {
  return typeof need === "object"
    ? compare(need, exact(bestPoints(scale))) <= 0
    : need === "any";
}

export function outlookOf(
  { need, tally }: { need: Need; tally: { leftCount: number } },
  scale: Scale,
): Outlook {
  if (tally.leftCount === 0) return "final";
  if (isSecured(need)) return "secured";
  return isInReach(need, scale) ? "open" : "unreachable";
}
