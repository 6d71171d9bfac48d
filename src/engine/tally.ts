// An average as it stands, and as it can end.
import { STRAIGHT, type Bend, type Curve } from "./curve";
import {
  ONE,
  ZERO,
  compare,
  multiply,
  over,
  ratio,
  toMillionths,
  type Exact,
} from "./exact";
import { sumParts, type Sums } from "./sums";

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
  sums: Sums | null;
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
    sums: null,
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
    sums: null,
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
    const product = weight * factor;
    if ((product | 0) === product) continue;
    const millionths = toMillionths(weight);
    while ((millionths * factor) % 1_000_000 !== 0) factor *= 10;
  }
  return factor;
}

/** Each is put in its place as it comes, since `sort` is slow on Hermes and there are few. */
function bendsOf(
  parts: readonly Weighed[],
  factor: number,
  total: number,
): Bend[] {
  const all: Bend[] = [];
  for (let index = 0; index < parts.length; index++) {
    const { weight, tally } = parts[index]!;
    if (tally.bends.length === 0) continue;
    const size = ratio(Math.round(weight * factor), total);
    for (let own = 0; own < tally.bends.length; own++) {
      const { at, turn } = tally.bends[own]!;
      let place = all.length;
      for (; place > 0 && compare(all[place - 1]!.at, at) > 0; place--)
        all[place] = all[place - 1]!;
      all[place] = { at, turn: multiply(turn, size) };
    }
  }
  return all;
}

/** The one place where two lists differ, with the same weight there. Otherwise -1. */
function onlyChange(
  parts: readonly Weighed[],
  earlier: readonly Weighed[],
): number {
  if (parts.length !== earlier.length) return -1;
  let changed = -1;
  for (let index = 0; index < parts.length; index++) {
    if (parts[index] === earlier[index]) continue;
    if (changed >= 0 || parts[index]!.weight !== earlier[index]!.weight)
      return -1;
    changed = index;
  }
  return changed;
}

/** The weighted mean of other tallies: a node's children, a subject's terms, an exam's sides. */
export function tallyParts(parts: readonly Weighed[], earlier?: Tally): Tally {
  if (parts.length === 0) return allAhead();
  const factor = integerFactor(parts);
  const reusable = earlier?.sums?.first ? earlier.sums : null;
  const changed = reusable ? onlyChange(parts, earlier!.parts) : -1;
  const sums = sumParts(
    parts,
    0,
    parts.length,
    factor,
    changed < 0 ? null : reusable,
    changed,
  );
  const { gradedWeight, totalWeight, leftCount } = sums;
  return {
    average: gradedWeight === 0 ? null : over(sums.averages, gradedWeight),
    earned: over(sums.earned, totalWeight),
    share: over(sums.shares, totalWeight),
    bends: sums.isBent ? bendsOf(parts, factor, totalWeight) : STRAIGHT,
    simulated: sums.simulated,
    leftCount,
    onlyLeft: leftCount === 1 ? sums.lastLeft : null,
    parts,
    sums,
  };
}
