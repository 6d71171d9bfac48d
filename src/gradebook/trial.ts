// Trying a grade: what the slider puts in the field.
import {
  bestPoints,
  flipped,
  fromMillionths,
  toMillionths,
  type Scale,
} from "@/engine";

const STEPS = [0.01, 0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 20, 50, 100];
const MOST_STEPS = 100;

/** A slider counts whole steps from the worst grade to the best, so that every stop is a typed number. */
export function sliderStops(scale: Scale, maxScore: number) {
  const best = toMillionths(bestPoints(scale, maxScore));
  const step =
    STEPS.map(toMillionths).find((size) => best <= size * MOST_STEPS) ?? best;
  const last = Math.ceil(best / step);
  return {
    last,
    gradeAt: (stop: number) => {
      const points = Math.max(0, Math.round(stop) * step);
      return flipped(scale, fromMillionths(Math.min(points, best)));
    },
    stopAt: (grade: number) => {
      const points = toMillionths(flipped(scale, grade));
      return points >= best ? last : Math.round(points / step);
    },
  };
}
