import { fromMillionths, toMillionths } from "./exact";

/** Adds typed numbers exactly: 33.4 + 33.3 + 33.3 is 100. */
export function totalWeight(items: readonly { weight: number }[]): number {
  let millionths = 0;
  for (let index = 0; index < items.length; index++) {
    millionths += toMillionths(items[index]!.weight);
  }
  return fromMillionths(millionths);
}

/** Negative when the total is over 100. */
export function missingPercent(total: number): number {
  return fromMillionths(toMillionths(100) - toMillionths(total));
}
