// What to offer a % subject whose weights do not total 100.
import { DEFAULT_WEIGHT } from "@/constants/defaults";
import {
  WHOLE_FROM_PERCENT,
  fromMillionths,
  gcd,
  missingPercent,
  toMillionths,
  totalWeight,
} from "@/engine";
import type { GradedItem, Subject } from "@/types/gradebook";

const HUNDRED = toMillionths(100);
/** Two decimals where they come close enough to 100, and else more. */
const PRECISIONS = [0.01, 0.001, 0.0001, 0.00001, 0.000001].map(toMillionths);

/** Weights this small may be coefficients, and no part of a hundred. Under `surely`, they are. */
const LIKE_COEFFICIENTS = { surely: 5, each: 10, total: 30 };

/**
 * Percentages in exactly the same proportions, so that no average moves: 1 and 2
 * give 33.33 and 66.66. Null if none come close enough to 100.
 */
export function proportionsAsPercent(items: GradedItem[]): number[] | null {
  const millionths = items.map(({ weight }) => toMillionths(weight));
  const common = millionths.reduce(gcd, 0);
  const parts = millionths.map((weight) => weight / common);
  const whole = parts.reduce((sum, part) => sum + part, 0);
  const each =
    HUNDRED % whole === 0
      ? HUNDRED / whole
      : PRECISIONS.map(
          (step) => Math.floor(HUNDRED / whole / step) * step,
        ).find((size) => size * whole >= toMillionths(WHOLE_FROM_PERCENT));
  return each ? parts.map((part) => fromMillionths(part * each)) : null;
}

export interface PercentWarning {
  total: number;
  /** What counts as still to come. */
  missing: number;
  /** Whether to offer that as an assessment. */
  invitesMissing: boolean;
  /** Offered where the weights may not be percentages. */
  proportions: number[] | null;
}

/** Null in coefficient mode, and at exactly 100. */
export function percentWarning(subject: Subject): PercentWarning | null {
  const { weightMode, assessments } = subject;
  const total = totalWeight(assessments);
  if (weightMode === "coef" || total === 0 || total === 100) return null;
  const areCoefficients =
    total < LIKE_COEFFICIENTS.total &&
    assessments.every(({ weight }) => weight < LIKE_COEFFICIENTS.each);
  const missing = missingPercent(subject);
  const areSurely =
    areCoefficients &&
    assessments.every(({ weight }) => weight < LIKE_COEFFICIENTS.surely);
  return {
    total,
    missing,
    invitesMissing: missing > 0 && !areSurely,
    proportions: areCoefficients ? proportionsAsPercent(assessments) : null,
  };
}

/** In % mode, what is missing from 100. Null where any guess would be wrong. */
export function suggestedWeight(subject: Subject): number | null {
  if (subject.weightMode === "coef") return DEFAULT_WEIGHT.assessment;
  const warning = percentWarning(subject);
  return warning && !warning.proportions ? warning.missing || null : null;
}
