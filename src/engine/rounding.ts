import { compare, divide, exact, multiply, toBig, type Exact } from "./exact";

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

function round(value: Exact, decimals: number, direction: Direction): Figure {
  const digits = String(scaled(value, decimals, direction)).padStart(
    decimals + 1,
    "0",
  );
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}` as Figure;
}

export function roundAverage(average: Exact): Figure {
  return round(average, SHOWN_DECIMALS, "halfUp");
}

/** Rounds up, so that scoring the figure shown is enough. */
export function roundNeeded(needed: Exact): Figure {
  return round(needed, SHOWN_DECIMALS, "up");
}

/** An average that is under `limit`, with enough decimals to show that it is. */
export function roundUnder(average: Exact, limit: Exact): Figure {
  for (let decimals = SHOWN_DECIMALS; decimals < MOST_DECIMALS; decimals++) {
    const shown: Exact = {
      big: true,
      n: scaled(average, decimals, "halfUp"),
      d: BigInt(10 ** decimals),
    };
    if (compare(shown, limit) < 0) return round(average, decimals, "halfUp");
  }
  return round(average, MOST_DECIMALS, "down");
}

/** The longer figure of an average that misses `limit` but is shown as reaching it. */
export function nearMiss(average: Exact, limit: Exact): Figure | null {
  if (compare(average, limit) >= 0) return null;
  const figure = roundUnder(average, limit);
  return figure === roundAverage(average) ? null : figure;
}

/** The gap between two averages as they are shown, so that the three figures agree. */
export function shownGap(from: Exact, to: Exact): Figure {
  const hundredths =
    scaled(to, SHOWN_DECIMALS, "halfUp") -
    scaled(from, SHOWN_DECIMALS, "halfUp");
  return (Number(hundredths) / 100).toFixed(SHOWN_DECIMALS) as Figure;
}

/** A needed average within reach, as a mark out of `maxScore` and never above it. */
export function neededMark(
  needed: Exact,
  scale: number,
  maxScore: number,
): Figure {
  const mark = roundNeeded(
    divide(multiply(needed, exact(maxScore)), exact(scale)),
  );
  return Number(mark) > maxScore ? `${maxScore}` : mark;
}

/** Moves a threshold to another scale, rounded down so that no pass turns into a fail. */
export function rescale(threshold: number, from: number, to: number): number {
  if (from === to) return threshold;
  const moved = divide(multiply(exact(threshold), exact(to)), exact(from));
  return Number(round(moved, SHOWN_DECIMALS, "down"));
}
