// An average as it stands and as it can end, and the few ways in which averages combine.
import type { Holder, Sitting } from "@/types/gradebook";
import { STRAIGHT, envelope, mergedBends, type Curve } from "./curve";
import {
  ONE,
  ZERO,
  add,
  addWeighted,
  compare,
  emptySum,
  over,
  ratio,
  subtract,
  totalOf,
  type Exact,
} from "./exact";
import { totalWeight } from "./percent";

/** One grade that is still to come. */
export interface Left extends Pick<
  Sitting,
  "id" | "name" | "weight" | "maxScore"
> {
  kind: "assessment" | "overall" | "resit" | "nextTest";
  holder: Holder;
}

export type Combination = "mean" | "better" | "latest" | "capped" | "bonus";

export interface Tally extends Curve {
  average: Exact | null;
  simulated: boolean;
  /** Ungraded sittings, empty nodes and missing percentages below. */
  leftCount: number;
  /** How it is made of its parts, which the plan and the working follow. None for one grade. */
  how: Combination | null;
  parts: readonly Part[];
  /** The grade that it waits for, if it is just that. */
  awaits: Left | null;
  /** Its graded parts, where those weigh differently until all are graded. */
  partsSoFar?: readonly Part[];
}

export interface Part {
  /** A group's. */
  id?: string;
  name: string;
  weight: number;
  tally: Tally;
}

export const NONE: never[] = [];

export function allAhead(awaits: Left | null = null): Tally {
  return {
    average: null,
    how: null,
    leftCount: 1,
    simulated: false,
    earned: ZERO,
    slope: ONE,
    bends: STRAIGHT,
    parts: NONE,
    awaits,
  };
}

export function fixedAt(points: Exact, simulated: boolean): Tally {
  return {
    how: null,
    awaits: null,
    leftCount: 0,
    simulated,
    average: points,
    earned: points,
    slope: ZERO,
    bends: STRAIGHT,
    parts: NONE,
  };
}

/** A blank first sitting under a graded resit. */
export const BLANK_AS_WORST = fixedAt(ZERO, false);

export const hasAverage = ({ tally }: { tally: Tally }) =>
  tally.average !== null;

/** The lowest power of ten that makes every weight an integer, which keeps the sums out of BigInt. */
function integerFactor(parts: readonly Part[]): number {
  let factor = 1;
  for (let index = 0; index < parts.length; index++) {
    const { weight } = parts[index]!;
    while (
      factor < 1_000_000 &&
      Math.round(weight * factor) / factor !== weight
    )
      factor *= 10;
  }
  return factor;
}

export function meanOf(parts: readonly Part[]): Tally {
  if (parts.length === 0) return allAhead();
  const factor = integerFactor(parts);
  // A part with nothing left ends at its average, so it is summed once for both.
  const finished = emptySum();
  const averages = emptySum();
  const earned = emptySum();
  const slopes = emptySum();
  const bent: { tally: Tally; weight: number }[] = [];
  let gradedWeight = 0;
  let wholeWeight = 0;
  let leftCount = 0;
  let simulated = false;
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index]!;
    const { tally } = part;
    const weight = Math.round(part.weight * factor);
    wholeWeight += weight;
    leftCount += tally.leftCount;
    if (tally.average) {
      gradedWeight += weight;
      addWeighted(
        tally.leftCount > 0 ? averages : finished,
        weight,
        tally.average,
      );
      simulated ||= tally.simulated;
    }
    if (tally.leftCount > 0) {
      addWeighted(earned, weight, tally.earned);
      addWeighted(slopes, weight, tally.slope);
      if (tally.bends.length > 0) bent.push({ tally, weight });
    }
  }
  const ofFinished = totalOf(finished);
  addWeighted(averages, 1, ofFinished);
  addWeighted(earned, 1, ofFinished);
  return {
    average: gradedWeight > 0 ? over(totalOf(averages), gradedWeight) : null,
    earned: over(totalOf(earned), wholeWeight),
    slope: over(totalOf(slopes), wholeWeight),
    bends: mergedBends(
      bent.map(({ tally, weight }) => [tally, ratio(weight, wholeWeight)]),
    ),
    simulated,
    leftCount,
    how: "mean",
    parts,
    awaits: null,
  };
}

/** A mean of lists, each of which so far weighs only what is graded in it. */
export function meanOfLists(lists: readonly Part[]): Tally {
  const partsSoFar = lists.filter(hasAverage).map(({ name, tally }) => ({
    name,
    tally,
    weight: totalWeight(tally.parts.filter(hasAverage)),
  }));
  return { ...meanOf(lists), average: meanOf(partsSoFar).average, partsSoFar };
}

function extreme(a: Exact | null, b: Exact | null, sign: 1 | -1) {
  return a && b ? (compare(a, b) * sign >= 0 ? a : b) : (a ?? b);
}

/** The second's points over the third are added to the total of the first, which is a plain mean. */
function withBonus(mean: Tally, option: Tally, { earned: from }: Tally) {
  const count = mean.parts.length;
  const gain = subtract(option.average ?? from, from);
  return {
    average:
      mean.average &&
      add(mean.average, over(gain, mean.parts.filter(hasAverage).length)),
    earned: add(mean.earned, over(subtract(option.earned, from), count)),
    slope: add(mean.slope, over(option.slope, count)),
    bends: mergedBends([
      [mean, ONE],
      [option, ratio(1, count)],
    ]),
  };
}

const COMBINE: Record<
  Exclude<Combination, "mean">,
  (...tallies: Tally[]) => Partial<Tally>
> = {
  better: (first, second) => ({
    ...envelope(first, second, 1),
    average: extreme(first.average, second.average, 1),
  }),
  // Until the second is graded, the first stands. After that, nothing in the first is left.
  latest: (first, { earned, slope, bends, average }) => ({
    earned,
    slope,
    bends,
    average: average ?? first.average,
    ...(average && { leftCount: 0 }),
  }),
  capped(lifted, ceiling) {
    const curve = envelope(lifted, ceiling, -1);
    return {
      ...curve,
      average: lifted.average && extreme(lifted.average, ceiling.average, -1),
      // What a resit has replaced can still move its cap.
      leftCount: lifted.leftCount || (curve.bends.length && ceiling.leftCount),
    };
  },
  bonus: withBonus,
};

export function combined(
  how: keyof typeof COMBINE,
  ...tallies: Tally[]
): Tally {
  return {
    ...allAhead(),
    simulated: tallies.some(({ simulated }) => simulated),
    leftCount: tallies.reduce((sum, { leftCount }) => sum + leftCount, 0),
    how,
    parts: tallies.map((tally) => ({ name: "", weight: 1, tally })),
    ...COMBINE[how](...tallies),
  };
}

/** One of a subject's groups, under any resit or cap. None if it does not count. */
export function groupTally(
  { how, parts }: Tally,
  id: string,
): Tally | undefined {
  return how === "mean"
    ? parts.find((part) => part.id === id)?.tally
    : parts[0] && groupTally(parts[0].tally, id);
}

/** The grades that are left, as far as they are known: an empty subject names none. */
export function leftIn({ leftCount, awaits, how, parts }: Tally): Left[] {
  if (leftCount === 0) return NONE;
  // A cap is made of the same sittings as what it caps.
  if (how === "capped") return leftIn(parts[0]!.tally);
  return awaits ? [awaits] : parts.flatMap(({ tally }) => leftIn(tally));
}

export function onlyLeftIn(tally: Tally): Left | undefined {
  return tally.leftCount === 1 ? leftIn(tally)[0] : undefined;
}
