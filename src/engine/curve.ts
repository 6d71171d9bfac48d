// How an average ends with x scored on all that is left: a straight line, which a resit or an option bends.
import {
  add,
  compare,
  divide,
  isPositive,
  multiply,
  reduced,
  subtract,
  type Exact,
} from "./exact";
import { compareNeeds, type Need } from "./need";

interface Line {
  earned: Exact;
  slope: Exact;
}

/** From `at` on, the slope is greater by `rise`, which may be negative. */
export interface Bend {
  at: Exact;
  rise: Exact;
}

/** `earned + slope × x` up to its first bend. It never falls, and its bends are in order. */
export interface Curve extends Line {
  bends: readonly Bend[];
}

export const STRAIGHT: readonly Bend[] = [];

const byPosition = (a: Bend, b: Bend) => compare(a.at, b.at);

const onLine = ({ earned, slope }: Line, x: Exact) =>
  add(earned, multiply(slope, x));

const past = ({ earned, slope }: Line, { at, rise }: Bend): Line => ({
  earned: reduced(subtract(earned, multiply(rise, at))),
  slope: reduced(add(slope, rise)),
});

export function valueAt(curve: Curve, x: Exact): Exact {
  const before = curve.bends.filter(({ at }) => compare(at, x) < 0);
  return reduced(onLine(before.reduce<Line>(past, curve), x));
}

/** The bends of a sum of curves, each taken so many times. */
export function mergedBends(
  terms: [curve: Curve, times: Exact][],
): readonly Bend[] {
  if (terms.length === 0) return STRAIGHT;
  return terms
    .flatMap(([{ bends }, times]) =>
      bends.map(({ at, rise }) => ({ at, rise: multiply(rise, times) })),
    )
    .sort(byPosition);
}

/** The lowest x with which a curve reaches `points`, over all numbers. */
export function lowestReaching(curve: Curve, points: Exact): Need {
  let line: Line = curve;
  for (let index = 0; ; index++) {
    const need = isPositive(line.slope)
      ? divide(subtract(points, line.earned), line.slope)
      : compare(line.earned, points) < 0
        ? "none"
        : "any";
    if (index === curve.bends.length) return need;
    const bend = curve.bends[index]!;
    if (compareNeeds(need, bend.at) <= 0) return need;
    line = past(line, bend);
  }
}

function crossing(a: Line, b: Line): Need {
  const [steep, flat] = compare(a.slope, b.slope) > 0 ? [a, b] : [b, a];
  const gain = subtract(steep.slope, flat.slope);
  return isPositive(gain)
    ? reduced(divide(subtract(flat.earned, steep.earned), gain))
    : "none";
}

/** The higher of two curves at every x if `sign` is 1, and the lower if it is -1. */
export function envelope(a: Curve, b: Curve, sign: 1 | -1): Curve {
  // The lines that they follow, as x goes from one bend to the next.
  let [first, second]: [Line, Line] = [a, b];
  const winner = (order: number) => (order * sign >= 0 ? first : second);
  const { earned, slope } = winner(
    compare(b.slope, a.slope) || compare(a.earned, b.earned),
  );
  const bends: Bend[] = [];
  let before = slope;
  let from: Need = "any";

  function goTo(at: Exact): void {
    const after = winner(
      compare(onLine(first, at), onLine(second, at)) ||
        compare(first.slope, second.slope),
    ).slope;
    if (compare(after, before) !== 0)
      bends.push({ at, rise: reduced(subtract(after, before)) });
    before = after;
    from = at;
  }

  function crossBefore(end: Need): void {
    const at = crossing(first, second);
    if (
      typeof at === "object" &&
      compareNeeds(from, at) < 0 &&
      compareNeeds(at, end) < 0
    )
      goTo(at);
  }

  for (const bend of [...a.bends, ...b.bends].sort(byPosition)) {
    crossBefore(bend.at);
    if (a.bends.includes(bend)) first = past(first, bend);
    else second = past(second, bend);
    goTo(bend.at);
  }
  crossBefore("none");
  return { earned, slope, bends };
}
