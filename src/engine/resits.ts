// Second sittings: which of two grades counts, and how far a resit lifts an average.
import type { GradedItem, Score, Sitting } from "@/types/gradebook";
import { envelope } from "./curve";
import { ZERO, compare, type Exact } from "./exact";
import {
  effectiveGrade,
  isSimulated,
  tallyFirstSittings,
  type Rest,
} from "./items";
import { totalWeight } from "./percent";
import type { Context } from "./result";
import { scoredPoints, toPoints } from "./scale";
import {
  NONE,
  allAhead,
  fixedAt,
  tallyParts,
  type Left,
  type Tally,
  type Weighed,
} from "./tally";

/** One sitting as a tally. Null if it stays out. One that is `isOver` and blank has the worst grade. */
export function tallySitting(
  sitting: Sitting,
  left: Left,
  { scale, showImagined, tried }: Context,
  isOver = false,
): Tally | null {
  if (sitting === tried) return allAhead(left);
  const grade = effectiveGrade(sitting, showImagined);
  if (grade !== null) {
    const points = scoredPoints(scale, grade, left.maxScore);
    return fixedAt(points, isSimulated(sitting, showImagined));
  }
  if (isOver) return fixedAt(ZERO);
  return tried ? null : allAhead(left);
}

export function tallyWholeResit(
  resit: Score | undefined,
  context: Context,
): Tally | null {
  if (!resit) return null;
  const left: Left = { kind: "resit", name: null, maxScore: resit.maxScore };
  return tallySitting(resit, left, context);
}

function extreme(a: Exact | null, b: Exact | null, sign: 1 | -1) {
  return a && b ? (compare(a, b) * sign >= 0 ? a : b) : (a ?? b);
}

/** The better of the two, or the resit where the latest counts. Until that is graded, the first stands. */
export function retaken(
  first: Tally,
  resit: Tally | null,
  { profile }: Context,
): Tally {
  if (!resit) return first;
  const { resitKeepsLatest } = profile.rules;
  const simulated = first.simulated || resit.simulated;
  if (resitKeepsLatest && resit.average) return { ...resit, simulated };
  const leftCount = first.leftCount + resit.leftCount;
  return {
    ...(resitKeepsLatest ? resit : envelope(first, resit, 1)),
    average: extreme(first.average, resit.average, 1),
    simulated,
    leftCount,
    onlyLeft: leftCount === 1 ? (first.onlyLeft ?? resit.onlyLeft) : null,
    parts: NONE,
    sums: null,
  };
}

/** Under a cap, `lifted` is at most the threshold or, if that is higher, what the first sittings give. */
export function capped(
  lifted: Tally,
  first: Tally,
  threshold: number,
  { profile, scale }: Context,
): Tally {
  if (!profile.rules.resitCapped) return lifted;
  const pass = fixedAt(toPoints(scale, threshold));
  const ceiling = extreme(first.average, pass.average, 1);
  const curve = envelope(lifted, envelope(first, pass, 1), -1);
  // What a resit has replaced can still move the cap.
  const { leftCount, onlyLeft } =
    lifted.leftCount === 0 && curve.bends.length > 0 ? first : lifted;
  return {
    ...curve,
    simulated: lifted.simulated,
    leftCount,
    onlyLeft,
    average: lifted.average && extreme(lifted.average, ceiling, -1),
    parts: NONE,
    sums: null,
  };
}

/** An item's first sitting, and the grade that counts with its own resit. Null if it stays out. */
export function tallyItem(
  item: GradedItem,
  context: Context,
  isCovered: boolean,
) {
  const { name, maxScore, resit } = item;
  const first = tallySitting(
    item,
    { kind: "item", name, maxScore },
    context,
    isCovered || resit !== undefined,
  );
  const second =
    resit && tallySitting(resit, { kind: "resit", name, maxScore }, context);
  return first && { first, counted: retaken(first, second ?? null, context) };
}

/** A list with its items' resits or, for a cap, without them. `isCovered`: it has a resit as a whole. */
export function tallySittings(
  items: readonly GradedItem[],
  context: Context,
  rest: Rest | null,
  isCovered: boolean,
  which: "first" | "counted",
): Tally {
  const { showImagined, tried } = context;
  const plain: GradedItem[] = [];
  const parts: Weighed[] = [];
  for (let index = 0; index < items.length; index++) {
    const item = items[index]!;
    if (item.excluded) continue;
    if (
      !item.resit &&
      item !== tried &&
      effectiveGrade(item, showImagined) !== null
    ) {
      plain.push(item);
      continue;
    }
    const tallies = tallyItem(item, context, isCovered);
    if (tallies) parts.push({ weight: item.weight, tally: tallies[which] });
  }
  // Those that are simply graded are one part, which is far quicker.
  const graded = plain.length > 0 && tallyFirstSittings(plain, context, null);
  if (graded) parts.push({ weight: totalWeight(plain), tally: graded });
  if (rest || parts.length === 0) {
    const tally = isCovered ? fixedAt(ZERO) : allAhead(rest?.sitting);
    parts.push({ weight: rest?.weight ?? 1, tally });
  }
  return tallyParts(parts);
}

/** A list of the exam, which no cap applies to. */
export function tallyItems(
  items: readonly GradedItem[],
  context: Context,
): Tally {
  return (
    tallyFirstSittings(items, context, null) ??
    tallySittings(items, context, null, false, "counted")
  );
}
