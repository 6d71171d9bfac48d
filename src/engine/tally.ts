import type { GradedItem } from "@/types/gradebook";
import {
  ONE,
  ZERO,
  addPart,
  addWeighted,
  emptySum,
  exact,
  multiply,
  over,
  ratio,
  reduced,
  totalOf,
  toMillionths,
} from "./exact";
import type { Tally, Weighed } from "./result";
import { bestPoints, turn, type Scale } from "./scale";

/** A node with no children is left as a whole. */
export const ALL_AHEAD: Tally = {
  average: null,
  earned: ZERO,
  share: ONE,
  simulated: false,
  leftCount: 1,
  onlyLeft: null,
};

/** The grade that counts. Zero is a grade, and null is none. */
export function effectiveGrade(
  item: GradedItem,
  showImagined: boolean,
): number | null {
  return showImagined ? (item.imaginedGrade ?? item.realGrade) : item.realGrade;
}

export function isSimulated(item: GradedItem, showImagined: boolean): boolean {
  return showImagined && item.imaginedGrade !== null;
}

/**
 * A factor that makes every weight an integer. Scaling all the weights changes
 * no mean, and the lowest factor keeps the sums out of BigInt.
 */
function integerFactor(items: readonly { weight: number }[]): number {
  let factor = 1;
  for (let index = 0; index < items.length; index++) {
    const { weight } = items[index]!;
    if ((weight * factor) % 1 === 0) continue;
    const millionths = toMillionths(weight);
    while ((millionths * factor) % 1_000_000 !== 0) factor *= 10;
  }
  return factor;
}

/** `missingWeight` is left too, as if it were one more ungraded item. */
export function tallyItems(
  items: readonly GradedItem[],
  scale: Scale,
  showImagined: boolean,
  missingWeight: number,
): Tally {
  if (items.length === 0) return ALL_AHEAD;
  const { lowerIsBetter } = scale;
  const best = bestPoints(scale);
  const factor = integerFactor(items);
  const points = emptySum();
  let gradedWeight = 0;
  let leftWeight = Math.round(missingWeight * factor);
  let leftCount = missingWeight > 0 ? 1 : 0;
  let lastLeft: GradedItem | null = null;
  let simulated = false;

  for (let index = 0; index < items.length; index++) {
    const item = items[index]!;
    const product = item.weight * factor;
    const weight = product % 1 === 0 ? product : Math.round(product);
    const grade = effectiveGrade(item, showImagined);
    if (grade === null) {
      leftWeight += weight;
      leftCount++;
      lastLeft = item;
      continue;
    }
    gradedWeight += weight;
    if (item.imaginedGrade !== null) simulated = showImagined;
    if (lowerIsBetter) addPart(points, weight, turn(scale, grade), best);
    else addPart(points, weight, grade, item.maxScore);
  }

  const onlyLeft = leftCount === 1 ? lastLeft : null;
  if (gradedWeight === 0) return { ...ALL_AHEAD, leftCount, onlyLeft };
  const totalWeight = gradedWeight + leftWeight;
  const total = reduced(multiply(totalOf(points), exact(best)));
  const average = over(total, gradedWeight);
  return {
    average,
    earned: leftCount === 0 ? average : over(total, totalWeight),
    share: leftCount === 0 ? ZERO : ratio(leftWeight, totalWeight),
    simulated,
    leftCount,
    onlyLeft,
  };
}

/** The weighted mean of other tallies: a node's children, a subject's terms, an exam's sides. */
export function tallyParts(parts: readonly Weighed[]): Tally {
  if (parts.length === 0) return ALL_AHEAD;
  const factor = integerFactor(parts);
  const averages = emptySum();
  const earned = emptySum();
  const shares = emptySum();
  let gradedWeight = 0;
  let totalWeight = 0;
  let leftCount = 0;
  let lastLeft: GradedItem | null = null;
  let simulated = false;

  for (let index = 0; index < parts.length; index++) {
    const part = parts[index]!;
    const { tally } = part;
    const weight = Math.round(part.weight * factor);
    totalWeight += weight;
    if (tally.average !== null) {
      gradedWeight += weight;
      addWeighted(averages, weight, tally.average);
      addWeighted(earned, weight, tally.earned);
      simulated ||= tally.simulated;
    }
    if (tally.leftCount > 0) {
      addWeighted(shares, weight, tally.share);
      leftCount += tally.leftCount;
      lastLeft = tally.onlyLeft;
    }
  }

  return {
    average: gradedWeight === 0 ? null : over(totalOf(averages), gradedWeight),
    earned: over(totalOf(earned), totalWeight),
    share: over(totalOf(shares), totalWeight),
    simulated,
    leftCount,
    onlyLeft: leftCount === 1 ? lastLeft : null,
  };
}

/** A result is provisional while anything is left below it. */
export function isProvisional({ leftCount }: Tally): boolean {
  return leftCount > 0;
}
