// How an average ends with x scored on all that is left: a straight line, which only a resit bends.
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
  share: Exact;
}

/** From `at` on, the share is greater by `turn`, which may be negative. */
export interface Bend {
  at: Exact;
  turn: Exact;
}

/** `earned + share × x` up to its first bend. It never falls, and its bends are in order. */
export interface Curve extends Line {
  bends: readonly Bend[];
}

export const STRAIGHT: readonly Bend[] = [];

const onLine = ({ earned, share }: Line, x: Exact) =>
  add(earned, multiply(share, x));

const past = ({ earned, share }: Line, { at, turn }: Bend): Line => ({
  earned: reduced(subtract(earned, multiply(turn, at))),
  share: reduced(add(share, turn)),
});

/** The line that a curve follows just after `x`, or at first. */
function lineAfter(curve: Curve, x: Exact | null): Line {
  return curve.bends.reduce<Line>(
    (line, bend) => (x && compare(bend.at, x) <= 0 ? past(line, bend) : line),
    curve,
  );
}

export function valueAt(curve: Curve, x: Exact): Exact {
  return onLine(lineAfter(curve, x), x);
}

/** The lowest x with which a curve reaches `points`, over all numbers. */
export function lowestReaching(curve: Curve, points: Exact): Need {
  let line: Line = curve;
  for (let index = 0; ; index++) {
    const need = isPositive(line.share)
      ? divide(subtract(points, line.earned), line.share)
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
  const order = compare(a.share, b.share);
  if (order === 0) return [];
  const [steep, flat] = order > 0 ? [a, b] : [b, a];
  const gap = subtract(flat.earned, steep.earned);
  return [reduced(divide(gap, subtract(steep.share, flat.share)))];
}

/** The higher of two curves at every x if `sign` is 1, and the lower if it is -1. */
export function envelope(a: Curve, b: Curve, sign: 1 | -1): Curve {
  function winnerAfter(x: Exact | null): Line {
    const [first, second] = [lineAfter(a, x), lineAfter(b, x)];
    const steeper = compare(first.share, second.share);
    const order = x
      ? compare(onLine(first, x), onLine(second, x)) || steeper
      : -steeper || compare(first.earned, second.earned);
    return order * sign >= 0 ? first : second;
  }

  const corners = [...a.bends, ...b.bends].map(({ at }) => at);
  const crossings = [null, ...corners].flatMap((x) =>
    crossing(lineAfter(a, x), lineAfter(b, x)),
  );
  const { earned, share } = winnerAfter(null);
  const bends: Bend[] = [];
  let before = share;
  for (const at of [...corners, ...crossings].sort(compare)) {
    const after = winnerAfter(at).share;
    const turn = reduced(subtract(after, before));
    if (compare(turn, ZERO) !== 0) bends.push({ at, turn });
    before = after;
  }
  return { earned, share, bends };
}
