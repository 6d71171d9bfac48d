// How an average ends with x scored on all that is left: a straight line, which a resit or an option bends.
import {
  ZERO,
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

const onLine = ({ earned, slope }: Line, x: Exact) =>
  add(earned, multiply(slope, x));

const past = ({ earned, slope }: Line, { at, rise }: Bend): Line => ({
  earned: reduced(subtract(earned, multiply(rise, at))),
  slope: reduced(add(slope, rise)),
});

/** The line that a curve follows just after `x`, or at first. */
function lineAfter(curve: Curve, x: Exact | null): Line {
  return curve.bends.reduce<Line>(
    (line, bend) => (x && compare(bend.at, x) <= 0 ? past(line, bend) : line),
    curve,
  );
}

/** The same curve, when what is scored is the higher of x and `least`. */
export function scoringAtLeast(curve: Curve, least: Exact): Curve {
  const line = lineAfter(curve, least);
  return {
    earned: reduced(onLine(line, least)),
    slope: ZERO,
    bends: [
      { at: least, rise: line.slope },
      ...curve.bends.filter(({ at }) => compare(at, least) > 0),
    ],
  };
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
    .sort((a, b) => compare(a.at, b.at));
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

function crossing(a: Line, b: Line): Exact[] {
  const order = compare(a.slope, b.slope);
  if (order === 0) return [];
  const [steep, flat] = order > 0 ? [a, b] : [b, a];
  const gap = subtract(flat.earned, steep.earned);
  return [reduced(divide(gap, subtract(steep.slope, flat.slope)))];
}

/** The higher of two curves at every x if `sign` is 1, and the lower if it is -1. */
export function envelope(a: Curve, b: Curve, sign: 1 | -1): Curve {
  function winnerAfter(x: Exact | null): Line {
    const [first, second] = [lineAfter(a, x), lineAfter(b, x)];
    const steeper = compare(first.slope, second.slope);
    const order = x
      ? compare(onLine(first, x), onLine(second, x)) || steeper
      : -steeper || compare(first.earned, second.earned);
    return order * sign >= 0 ? first : second;
  }

  const corners = [...a.bends, ...b.bends].map(({ at }) => at);
  const crossings = [null, ...corners].flatMap((x) =>
    crossing(lineAfter(a, x), lineAfter(b, x)),
  );
  const { earned, slope } = winnerAfter(null);
  const bends: Bend[] = [];
  let before = slope;
  for (const at of [...corners, ...crossings].sort(compare)) {
    const after = winnerAfter(at).slope;
    const rise = reduced(subtract(after, before));
    if (compare(rise, ZERO) !== 0) bends.push({ at, rise });
    before = after;
  }
  return { earned, slope, bends };
}
