// What to offer a % subject whose weights do not total 100.
import { DEFAULT_WEIGHT } from "@/constants/defaults";
import {
  fromMillionths,
  gcd,
  missingPercent,
  toMillionths,
  totalWeight,
  usualWeight,
} from "@/engine";
import type { GradedItem, ProfileType, Subject } from "@/types/gradebook";

const HUNDRED = toMillionths(100);

/** Weights this small may be coefficients, and no part of a hundred. Under `surely`, they are. */
const LIKE_COEFFICIENTS = { surely: 5, each: 10, total: 30 };

/** Percentages in the same proportions that total exactly 100. Thirds have none. */
export function proportionsAsPercent(items: GradedItem[]): number[] | null {
  const millionths = items.map(({ weight }) => toMillionths(weight));
  const common = millionths.reduce(gcd, 0);
  const parts = millionths.map((weight) => weight / common);
  const whole = parts.reduce((sum, part) => sum + part, 0);
  return HUNDRED % whole === 0
    ? parts.map((part) => fromMillionths(part * (HUNDRED / whole)))
    : null;
}

export interface PercentWarning {
  total: number;
  /** What counts as still to come. */
  missing: number;
  /** Whether to offer that as an assessment. */
  invitesMissing: boolean;
  /** Where the weights may be meant as proportions: their percentages, or else coefficients. */
  remedy: number[] | "coefficients" | null;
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
    remedy:
      areCoefficients || missing === 0
        ? (proportionsAsPercent(assessments) ?? "coefficients")
        : null,
  };
}

/** A pupil's next test, or in % mode what is missing from 100. Null where any guess would be wrong. */
export function suggestedWeight(
  subject: Subject,
  type: ProfileType,
  showImagined: boolean,
): number | null {
  if (subject.weightMode === "coef") {
    const usual = type === "secondary" && usualWeight(subject, showImagined);
    return usual || DEFAULT_WEIGHT.assessment;
  }
  const warning = percentWarning(subject);
  return warning && !warning.remedy ? warning.missing || null : null;
}
