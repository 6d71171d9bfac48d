// An average as it stands, and as it can end.
import { STRAIGHT, type Bend, type Curve } from "./curve";
import {
  ONE,
  ZERO,
  addWeighted,
  compare,
  emptySum,
  multiply,
  over,
  ratio,
  reduced,
  toMillionths,
  totalOf,
  type Exact,
} from "./exact";

/** One sitting that is still to come. */
export interface Left {
  kind: "item" | "overall" | "resit" | "nextTest";
  /** None where it is of its subject or unit as a whole. */
  name: string | null;
  maxScore: number;
}

export interface Tally extends Curve {
  average: Exact | null;
  simulated: boolean;
  /** Ungraded sittings, empty nodes and missing percentages below. */
  leftCount: number;
  /** What is left, when it is one sitting. */
  onlyLeft: Left | null;
  /** What it is the mean of. None for a list of items. */
  parts: readonly Weighed[];
  /** Where it is no plain mean: works it out again, given a stand-in for what each of its parts brings. */
  remix?: (standIn: (brought: Tally, part: Tally) => Tally) => Tally;
}

export interface Weighed {
  weight: number;
  tally: Tally;
}

export const NONE: never[] = [];

export function allAhead(onlyLeft: Left | null = null, leftCount = 1): Tally {
  return {
    average: null,
    earned: ZERO,
    share: ONE,
    bends: STRAIGHT,
    simulated: false,
    leftCount,
    onlyLeft,
    parts: NONE,
  };
}

export function fixedAt(points: Exact, simulated = false): Tally {
  return {
    average: points,
    earned: points,
    share: ZERO,
    bends: STRAIGHT,
    simulated,
    leftCount: 0,
    onlyLeft: null,
    parts: NONE,
  };
}

/**
 * A factor that makes every weight an integer. Scaling all the weights changes
 * no mean, and the lowest factor keeps the sums out of BigInt.
 */
export function integerFactor(items: readonly { weight: number }[]): number {
  let factor = 1;
  for (let index = 0; index < items.length; index++) {
    const { weight } = items[index]!;
    if ((weight * factor) % 1 === 0) continue;
    const millionths = toMillionths(weight);
    while ((millionths * factor) % 1_000_000 !== 0) factor *= 10;
  }
  return factor;
}

function bendsOf(
  parts: readonly Weighed[],
  factor: number,
  total: number,
): Bend[] {
  return parts
    .flatMap(({ weight, tally }) =>
      tally.bends.map(({ at, turn }) => ({
        at,
        turn: reduced(
          multiply(turn, ratio(Math.round(weight * factor), total)),
        ),
      })),
    )
    .sort((a, b) => compare(a.at, b.at));
}

/** The weighted mean of other tallies: a node's children, a subject's terms, an exam's sides. */
export function tallyParts(parts: readonly Weighed[]): Tally {
  if (parts.length === 0) return allAhead();
  const factor = integerFactor(parts);
  const averages = emptySum();
  const earned = emptySum();
  const shares = emptySum();
  let gradedWeight = 0;
  let totalWeight = 0;
  let leftCount = 0;
  let lastLeft: Left | null = null;
  let simulated = false;
  let isBent = false;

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
      isBent ||= tally.bends.length > 0;
    }
  }

  return {
    average: gradedWeight === 0 ? null : over(totalOf(averages), gradedWeight),
    earned: over(totalOf(earned), totalWeight),
    share: over(totalOf(shares), totalWeight),
    bends: isBent ? bendsOf(parts, factor, totalWeight) : STRAIGHT,
    simulated,
    leftCount,
    onlyLeft: leftCount === 1 ? lastLeft : null,
    parts,
  };
}
