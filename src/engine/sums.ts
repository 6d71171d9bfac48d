// The running totals behind a weighted mean. A long list is summed in halves, so that an edit sums one of them again.
import { addWeighted, emptySum, totalOf, type Exact } from "./exact";
import type { Left, Weighed } from "./tally";

/** Up to here, halving a list, or a piece of a longer one, costs more than it saves. */
const SUMMED_WHOLE = { list: 5, piece: 3 };

export interface Sums {
  averages: Exact;
  earned: Exact;
  shares: Exact;
  gradedWeight: number;
  totalWeight: number;
  leftCount: number;
  lastLeft: Left | null;
  simulated: boolean;
  isBent: boolean;
  first: Sums | null;
  second: Sums | null;
}

function sumWhole(
  parts: readonly Weighed[],
  from: number,
  to: number,
  factor: number,
): Sums {
  const averages = emptySum();
  const earned = emptySum();
  const shares = emptySum();
  let gradedWeight = 0;
  let totalWeight = 0;
  let leftCount = 0;
  let lastLeft: Left | null = null;
  let simulated = false;
  let isBent = false;

  for (let index = from; index < to; index++) {
    const part = parts[index]!;
    const { tally } = part;
    const product = part.weight * factor;
    const weight = (product | 0) === product ? product : Math.round(product);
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
    averages: totalOf(averages),
    earned: totalOf(earned),
    shares: totalOf(shares),
    gradedWeight,
    totalWeight,
    leftCount,
    lastLeft,
    simulated,
    isBent,
    first: null,
    second: null,
  };
}

function plus(a: Exact, b: Exact): Exact {
  const sum = emptySum();
  addWeighted(sum, 1, a);
  addWeighted(sum, 1, b);
  return totalOf(sum);
}

/** `earlier` holds the same parts but for the one at `changed`. `factor` makes every weight an integer. */
export function sumParts(
  parts: readonly Weighed[],
  from: number,
  to: number,
  factor: number,
  earlier: Sums | null,
  changed: number,
): Sums {
  if (earlier !== null && (changed < from || changed >= to)) return earlier;
  if (parts.length <= SUMMED_WHOLE.list || to - from <= SUMMED_WHOLE.piece)
    return sumWhole(parts, from, to, factor);
  const middle = (from + to) >> 1;
  const first = sumParts(
    parts,
    from,
    middle,
    factor,
    earlier && earlier.first,
    changed,
  );
  const second = sumParts(
    parts,
    middle,
    to,
    factor,
    earlier && earlier.second,
    changed,
  );
  return {
    averages: plus(first.averages, second.averages),
    earned: plus(first.earned, second.earned),
    shares: plus(first.shares, second.shares),
    gradedWeight: first.gradedWeight + second.gradedWeight,
    totalWeight: first.totalWeight + second.totalWeight,
    leftCount: first.leftCount + second.leftCount,
    lastLeft: first.lastLeft ?? second.lastLeft,
    simulated: first.simulated || second.simulated,
    isBent: first.isBent || second.isBent,
    first,
    second,
  };
}
