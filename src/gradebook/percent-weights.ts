// What to offer a % subject whose weights do not total 100.
import { DEFAULT_WEIGHT } from "@/constants/defaults";
import {
  assessmentsIn,
  fromMillionths,
  gcd,
  groupOf,
  missingPercent,
  toMillionths,
  totalWeight,
  usualWeight,
  weighedIn,
  type Context,
} from "@/engine";
import type { Holder, Listed, WeightMode } from "@/types/gradebook";
import { editHolder, withAdded, type ProfileEdit } from "./profile-edits";
import { blankSitting } from "./sittings";

const HUNDRED = toMillionths(100);

/** Weights this small may be coefficients, and no part of a hundred. Under `surely`, they are. */
const LIKE_COEFFICIENTS = { surely: 5, each: 10, total: 30 };

/** Percentages in the same proportions that total exactly 100. Thirds have none. */
function proportionsAsPercent(items: Listed[]): number[] | null {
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
export function percentWarning(holder: Holder): PercentWarning | null {
  const weighed = weighedIn(holder);
  const total = totalWeight(weighed);
  if (holder.weightMode === "coef" || total === 0 || total === 100) return null;
  const areCoefficients =
    total < LIKE_COEFFICIENTS.total &&
    weighed.every(({ weight }) => weight < LIKE_COEFFICIENTS.each);
  const missing = missingPercent(holder);
  const areSurely =
    areCoefficients &&
    weighed.every(({ weight }) => weight < LIKE_COEFFICIENTS.surely);
  return {
    total,
    missing,
    invitesMissing: missing > 0 && !areSurely && !holder.groups,
    remedy:
      areCoefficients || missing === 0
        ? (proportionsAsPercent(weighed) ?? "coefficients")
        : null,
  };
}

/** A pupil's next test, or in % mode what is missing from 100. Null where any guess would be wrong. */
export function suggestedWeight(
  holder: Holder,
  groupId: string | undefined,
  { profile, showImagined }: Context,
): number | null {
  if (holder.groups || holder.weightMode === "coef") {
    const alike = assessmentsIn(groupOf({ groupId }, holder), holder);
    const isTest = profile.type === "secondary" && holder.kind === "subject";
    return (
      (isTest && usualWeight(alike, showImagined)) || DEFAULT_WEIGHT.assessment
    );
  }
  const warning = percentWarning(holder);
  return warning && !warning.remedy ? warning.missing || null : null;
}

export function setWeightMode(id: string, weightMode: WeightMode): ProfileEdit {
  return editHolder(id, () => ({ weightMode }));
}

/** Adds what is missing from 100 % as an assessment still to come. With nothing missing, adds none. */
export function addMissingPercent(
  holderId: string,
  id: string,
  name: string,
): ProfileEdit {
  return editHolder(holderId, (holder, { scale }) => {
    const weight = missingPercent(holder);
    if (weight === 0) return {};
    return {
      assessments: withAdded(
        holder.assessments,
        blankSitting(id, scale, name, weight),
        "assessment",
      ),
    };
  });
}

export function weighInProportion(holderId: string): ProfileEdit {
  return editHolder(holderId, (holder) => {
    const weights = proportionsAsPercent(weighedIn(holder));
    if (!weights) return {};
    const reweighed = <Item extends Listed>(item: Item, index: number) => ({
      ...item,
      weight: weights[index]!,
    });
    return holder.groups
      ? { groups: holder.groups.map(reweighed) }
      : { assessments: holder.assessments.map(reweighed) };
  });
}
