// The engine's edges. Inside it every value is in points: the distance from the worst grade.
import type { RuleSet } from "@/types/gradebook";
import {
  divide,
  exact,
  multiply,
  fromMillionths,
  subtract,
  reduced,
  toMillionths,
  type Exact,
} from "./exact";

export interface Scale {
  max: number;
  lowerIsBetter: boolean;
}

export function scaleOf({
  scale,
  rules,
}: {
  scale: number;
  rules: Pick<RuleSet, "lowerIsBetter">;
}): Scale {
  return { max: scale, lowerIsBetter: rules.lowerIsBetter };
}

/** Turns a typed grade into points, or points into a typed grade. */
export function turn({ max, lowerIsBetter }: Scale, typed: number): number {
  return lowerIsBetter
    ? fromMillionths(toMillionths(max) - toMillionths(typed))
    : typed;
}

export function toPoints(scale: Scale, typed: number): Exact {
  return exact(turn(scale, typed));
}

/** A grade out of `maxScore`, in the points of the scale. */
export function scoredPoints(
  scale: Scale,
  grade: number,
  maxScore: number,
): Exact {
  return reduced(
    divide(
      multiply(toPoints(scale, grade), exact(bestPoints(scale))),
      exact(bestPoints(scale, maxScore)),
    ),
  );
}

export function toGrade({ max, lowerIsBetter }: Scale, points: Exact): Exact {
  return lowerIsBetter ? subtract(exact(max), points) : points;
}

/** The points of the best grade, on an item out of `maxScore`. */
export function bestPoints(scale: Scale, maxScore?: number): number {
  return scale.lowerIsBetter ? turn(scale, 1) : (maxScore ?? scale.max);
}

/** The two ends of an item out of `maxScore`, as they are typed. */
export function gradeRange(scale: Scale, maxScore = scale.max) {
  return {
    worst: turn(scale, 0),
    best: turn(scale, bestPoints(scale, maxScore)),
  };
}

export function isWorse(scale: Scale, grade: number, than: number): boolean {
  return scale.lowerIsBetter ? grade > than : grade < than;
}
