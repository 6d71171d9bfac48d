import type { Branch, Mark } from "@/types/gradebook";
import {
  ONE,
  ZERO,
  addPart,
  addWeighted,
  emptySum,
  multiply,
  over,
  ratio,
  reduced,
  totalOf,
  toMillionths,
  type Exact,
} from "./exact";
import type { NodeResult, Tally } from "./result";

/** A node with no children is left as a whole. */
const ALL_AHEAD: Tally = {
  average: null,
  earned: ZERO,
  share: ONE,
  simulated: false,
  leftCount: 1,
  onlyLeft: null,
};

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

export function tallyMarks(
  marks: readonly Mark[],
  scale: Exact,
  showImagined: boolean,
): Tally {
  if (marks.length === 0) return ALL_AHEAD;
  const factor = integerFactor(marks);
  const points = emptySum();
  let gradedWeight = 0;
  let leftWeight = 0;
  let leftCount = 0;
  let lastLeft: Mark | null = null;
  let simulated = false;

  for (let index = 0; index < marks.length; index++) {
    const mark = marks[index]!;
    const product = mark.weight * factor;
    const weight = product % 1 === 0 ? product : Math.round(product);
    let grade = mark.realGrade;
    if (showImagined && mark.imaginedGrade !== null) {
      grade = mark.imaginedGrade;
      simulated = true;
    }
    if (grade === null) {
      leftWeight += weight;
      leftCount++;
      lastLeft = mark;
    } else {
      gradedWeight += weight;
      addPart(points, weight, grade, mark.maxScore);
    }
  }

  const onlyLeft = leftCount === 1 ? lastLeft : null;
  if (gradedWeight === 0) return { ...ALL_AHEAD, leftCount, onlyLeft };
  const totalWeight = gradedWeight + leftWeight;
  const total = reduced(multiply(totalOf(points), scale));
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

/** `results` are those of `children`, in the same order. */
export function tallyChildren(
  children: readonly Branch[],
  results: readonly NodeResult[],
): Tally {
  if (children.length === 0) return ALL_AHEAD;
  const factor = integerFactor(children);
  const averages = emptySum();
  const earned = emptySum();
  const shares = emptySum();
  let gradedWeight = 0;
  let totalWeight = 0;
  let leftCount = 0;
  let lastLeft: Mark | null = null;
  let simulated = false;

  for (let index = 0; index < children.length; index++) {
    const { tally } = results[index]!;
    const weight = Math.round(children[index]!.weight * factor);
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
