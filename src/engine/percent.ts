import type { Subject } from "@/types/gradebook";
import { fromMillionths, toMillionths } from "./exact";

/** Three thirds are typed as 33 or 33.33, so from here up nothing is missing. */
const WHOLE_FROM_PERCENT = 99;

/** Adds typed numbers exactly: 33.4 + 33.3 + 33.3 is 100. */
export function totalWeight(items: readonly { weight: number }[]): number {
  let millionths = 0;
  for (let index = 0; index < items.length; index++) {
    millionths += toMillionths(items[index]!.weight);
  }
  return fromMillionths(millionths);
}

/** Negative when the total is over 100. */
export function restOfHundred(total: number): number {
  return fromMillionths(toMillionths(100) - toMillionths(total));
}

/** What a % subject lacks of 100, which is still to come. Otherwise 0. */
export function missingPercent({ weightMode, assessments }: Subject): number {
  if (weightMode === "coef" || assessments.length === 0) return 0;
  const total = totalWeight(assessments);
  return total < WHOLE_FROM_PERCENT ? restOfHundred(total) : 0;
}
