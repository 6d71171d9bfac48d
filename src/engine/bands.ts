import type { BandSet, Grading } from "@/types/gradebook";
import { compare, exact, multiply, ratio, type Exact } from "./exact";
import { round } from "./rounding";
import { bestPoints, scaleOf, toPoints } from "./scale";

/** Each band is named by where it starts out of 20. Band 10 is the pass. */
const BANDS = {
  twenty: [10, 12, 14, 16, 18],
  morocco: [10, 12, 14, 16],
  spain: [10, 12, 14, 18],
  hundred: [10, 14, 16, 18],
  none: [10],
} as const satisfies Record<BandSet, number[]>;

export const BAND_SETS = Object.keys(BANDS) as BandSet[];

export type BandName = {
  [Set in BandSet]: `${Set}.${(typeof BANDS)[Set][number]}`;
}[BandSet];

export interface Band {
  outOfTwenty: number;
  name: BandName;
  /** Where it starts, in points and as the grade shown beside its name. */
  start: Exact;
  from: number;
}

export function bandsOf(grading: Grading): Band[] {
  const { bands, passThreshold } = grading.rules;
  const scale = scaleOf(grading);
  const pass = toPoints(scale, passThreshold);
  return BANDS[bands].map((outOfTwenty) => {
    const name = `${bands}.${outOfTwenty}` as BandName;
    const own = multiply(exact(bestPoints(scale)), ratio(outOfTwenty, 20));
    return outOfTwenty === 10 || compare(own, pass) <= 0
      ? { outOfTwenty, name, start: pass, from: passThreshold }
      : { outOfTwenty, name, start: own, from: Number(round(own, "up")) };
  });
}
