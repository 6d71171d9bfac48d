// Points leave the engine here, as grades that are rounded once.
import {
  compare,
  divide,
  exact,
  isPositive,
  multiply,
  outOf,
  toBig,
  type Exact,
} from "./exact";
import { isInReach, type Need } from "./need";
import { bestPoints, flipped, toGrade, type Scale } from "./scale";

/** A rounded number with a point, such as "11.80". Languages only respell it. */
export type Figure = `${number}`;

type Direction = "halfUp" | "up" | "down";

const SHOWN_DECIMALS = 2;
const MOST_DECIMALS = 9;

/** `value` is zero or more. */
function scaled(value: Exact, decimals: number, direction: Direction): bigint {
  const { n, d } = toBig(value);
  const shifted = n * BigInt(10 ** decimals);
  if (direction === "halfUp") return (2n * shifted + d) / (2n * d);
  return (direction === "up" ? shifted + d - 1n : shifted) / d;
}

export function round(
  value: Exact,
  direction: Direction,
  decimals = SHOWN_DECIMALS,
): Figure {
  const digits = String(scaled(value, decimals, direction)).padStart(
    decimals + 1,
    "0",
  );
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}` as Figure;
}

export function averageFigure(average: Exact, scale: Scale): Figure {
  return round(toGrade(scale, average), "halfUp");
}

/** How far a grade is from the worst, 0, to the best, 1. For drawing only. */
export function alongScale(grade: number | Figure, scale: Scale): number {
  return flipped(scale, Number(grade)) / bestPoints(scale);
}

/**
 * A needed average as a grade out of `maxScore`, rounded towards the best so that
 * the figure shown is enough. Null where there is no such grade to show.
 */
export function neededFigure(
  needed: Need,
  scale: Scale,
  maxScore = scale.max,
): Figure | null {
  if (typeof needed !== "object" || !isPositive(needed)) return null;
  const isReachable = isInReach(needed, scale);
  if (scale.lowerIsBetter) {
    return isReachable ? round(toGrade(scale, needed), "down") : null;
  }
  const grade = divide(multiply(needed, exact(maxScore)), exact(scale.max));
  const figure = round(grade, "up");
  return isReachable && Number(figure) > maxScore ? `${maxScore}` : figure;
}

/** An average that misses `limit`, in points, with enough decimals to show that it does. */
function missFigure(average: Exact, limit: Exact, scale: Scale): Figure {
  const grade = toGrade(scale, average);
  for (let decimals = SHOWN_DECIMALS; decimals < MOST_DECIMALS; decimals++) {
    const shown: Exact = {
      big: true,
      n: scaled(grade, decimals, "halfUp"),
      d: BigInt(10 ** decimals),
      isRounded: false,
    };
    if (compare(toGrade(scale, shown), limit) < 0) {
      return round(grade, "halfUp", decimals);
    }
  }
  return round(grade, scale.lowerIsBetter ? "up" : "down", MOST_DECIMALS);
}

/** An average beside its limit, in points: with enough decimals to show a miss. */
export function figureAgainst(
  average: Exact,
  limit: Exact,
  scale: Scale,
): Figure {
  return compare(average, limit) < 0
    ? missFigure(average, limit, scale)
    : averageFigure(average, scale);
}

/** The longer figure of an average that misses `limit` but is shown as reaching it. */
export function nearMiss(
  average: Exact,
  limit: Exact,
  scale: Scale,
): Figure | null {
  const figure = figureAgainst(average, limit, scale);
  return figure === averageFigure(average, scale) ? null : figure;
}

/** Moves a threshold to another scale, rounded down so that no pass turns into a fail. */
export function rescale(threshold: number, from: number, to: number): number {
  if (from === to) return threshold;
  return Number(round(outOf(threshold, from, to), "down"));
}
