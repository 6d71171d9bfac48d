// The average of a list of assessments or papers.
import type { GradedItem, Sitting } from "@/types/gradebook";
import { STRAIGHT } from "./curve";
import {
  ZERO,
  addPart,
  emptySum,
  exact,
  multiply,
  over,
  ratio,
  reduced,
  totalOf,
} from "./exact";
import type { Context } from "./result";
import { bestPoints, turn } from "./scale";
import { NONE, allAhead, integerFactor, type Left, type Tally } from "./tally";

/** The grade that counts. Zero is a grade, and null is none. */
export function effectiveGrade(
  sitting: Sitting,
  showImagined: boolean,
): number | null {
  return showImagined
    ? (sitting.imaginedGrade ?? sitting.realGrade)
    : sitting.realGrade;
}

export function isSimulated(sitting: Sitting, showImagined: boolean): boolean {
  return showImagined && sitting.imaginedGrade !== null;
}

/** Weight that is still to come and has no item: a missing percentage, or the next test. */
export interface Rest {
  weight: number;
  sitting: Left | null;
}

/** Null if an item has a resit, which takes more than a sum. */
export function tallyFirstSittings(
  items: readonly GradedItem[],
  { scale, showImagined, tried }: Context,
  rest: Rest | null,
): Tally | null {
  const { lowerIsBetter } = scale;
  const best = bestPoints(scale);
  const factor = integerFactor(items);
  const points = emptySum();
  let gradedWeight = 0;
  let leftWeight = rest ? Math.round(rest.weight * factor) : 0;
  let leftCount = rest ? 1 : 0;
  let lastLeft: GradedItem | null = null;
  let simulated = false;

  for (let index = 0; index < items.length; index++) {
    const item = items[index]!;
    if (item.excluded) continue;
    if (item.resit) return null;
    const product = item.weight * factor;
    const weight = (product | 0) === product ? product : Math.round(product);
    const imagined = showImagined ? item.imaginedGrade : null;
    const grade = imagined === null ? item.realGrade : imagined;
    if (grade === null || item === tried) {
      if (tried !== null && item !== tried) continue;
      leftWeight += weight;
      leftCount++;
      lastLeft = item;
      continue;
    }
    gradedWeight += weight;
    if (imagined !== null) simulated = true;
    if (lowerIsBetter) addPart(points, weight, turn(scale, grade), best);
    else addPart(points, weight, grade, item.maxScore);
  }

  let onlyLeft: Left | null = null;
  if (leftCount === 1) {
    onlyLeft = lastLeft
      ? { kind: "item", name: lastLeft.name, maxScore: lastLeft.maxScore }
      : (rest?.sitting ?? null);
  }
  if (gradedWeight === 0) {
    return allAhead(onlyLeft, tried ? leftCount : leftCount || 1);
  }
  const totalWeight = gradedWeight + leftWeight;
  const total = reduced(multiply(totalOf(points), exact(best)));
  const average = over(total, gradedWeight);
  return {
    average,
    earned: leftCount === 0 ? average : over(total, totalWeight),
    share: leftCount === 0 ? ZERO : ratio(leftWeight, totalWeight),
    bends: STRAIGHT,
    simulated,
    leftCount,
    onlyLeft,
    parts: NONE,
    sums: null,
  };
}
