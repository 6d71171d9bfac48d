import type { Holder, Listed } from "@/types/gradebook";
import { fromMillionths, toMillionths } from "./exact";
import { overallOf } from "./sittings";

/** Three thirds are typed as 33 or 33.33, so from here up nothing is missing. */
const WHOLE_FROM_PERCENT = 99;

/** Adds typed numbers exactly: 33.4 + 33.3 + 33.3 is 100. */
export function totalWeight(items: readonly { weight: number }[]): number {
  return fromMillionths(
    items.reduce((sum, { weight }) => sum + toMillionths(weight), 0),
  );
}

/** Negative when the total is over 100. */
export function restOfHundred(total: number): number {
  return fromMillionths(toMillionths(100) - toMillionths(total));
}

/** What a holder's `weightMode` is about. */
export function weighedIn(holder: Holder): Listed[] {
  return holder.groups ?? (overallOf(holder) ? [] : holder.assessments);
}

/** What a % subject lacks of 100, which is still to come. Otherwise 0. */
export function missingPercent(holder: Holder): number {
  if (holder.weightMode === "coef") return 0;
  const total = totalWeight(weighedIn(holder));
  return total > 0 && total < WHOLE_FROM_PERCENT ? restOfHundred(total) : 0;
}
