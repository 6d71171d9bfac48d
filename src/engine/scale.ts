// The engine's edges. Inside it every value is in points: the distance from the worst grade.
import type { RuleSet } from "@/types/gradebook";
import {
  exact,
  outOf,
  fromMillionths,
  subtract,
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

/** A typed grade as points, or points as a typed grade. */
export function flipped({ max, lowerIsBetter }: Scale, typed: number): number {
  return lowerIsBetter
    ? fromMillionths(toMillionths(max) - toMillionths(typed))
    : typed;
}

export function toPoints(scale: Scale, typed: number): Exact {
  return exact(flipped(scale, typed));
}

/** A grade out of `maxScore`, in the points of the scale. */
export function scoredPoints(
  scale: Scale,
  grade: number,
  maxScore: number,
): Exact {
  return scale.lowerIsBetter || maxScore === scale.max
    ? toPoints(scale, grade)
    : outOf(grade, maxScore, scale.max);
}

export function toGrade({ max, lowerIsBetter }: Scale, points: Exact): Exact {
  return lowerIsBetter ? subtract(exact(max), points) : points;
}

/** The points of the best grade, on an item out of `maxScore`. */
export function bestPoints(scale: Scale, maxScore?: number): number {
  return scale.lowerIsBetter ? flipped(scale, 1) : (maxScore ?? scale.max);
}

/** The two ends of an item out of `maxScore`, as they are typed. */
export function gradeRange(scale: Scale, maxScore = scale.max) {
  return {
    worst: flipped(scale, 0),
    best: flipped(scale, bestPoints(scale, maxScore)),
  };
}

export function isWorse(scale: Scale, grade: number, than: number): boolean {
  return scale.lowerIsBetter ? grade > than : grade < than;
}
