// Rules as they are typed, before they are read.
import { MIN_SCALE_LOWER_IS_BETTER } from "@/constants/limits";
import type { System } from "@/constants/systems";
import { scaleOf, type Scale } from "@/engine";
import type { Grading, RuleSet, Thresholds } from "@/types/gradebook";
import { followScale, isSameScale } from "./change-of-scale";
import {
  RANGE,
  atLeast,
  isGrade,
  optionalNumber,
  requiredNumber,
  type Field,
} from "./fields";
import { unambiguous } from "./typed-number";

/** A threshold remembers the scale that it was typed on, and follows from there. */
export interface TypedThreshold {
  text: string;
  on: Scale;
}

type Shares = "ccWeightPct" | "finalWeightPct";

export type RulesDraft = Omit<RuleSet, keyof Thresholds | Shares> &
  Record<keyof Thresholds, TypedThreshold> &
  Record<Shares | "scale", string> & {
    /** "My grades were already out of the new scale." */
    keepsNumbers: boolean;
  };

type Spell = (value: number | null) => string;
const plainly: Spell = (value) => String(value ?? "");

export function rulesDraftOf(grading: Grading, spell = plainly): RulesDraft {
  const { rules } = grading;
  const typed = (value: number | null) => ({
    text: spell(value),
    on: scaleOf(grading),
  });
  return {
    ...rules,
    scale: unambiguous(spell(grading.scale)),
    keepsNumbers: false,
    passThreshold: typed(rules.passThreshold),
    floorGrade: typed(rules.floorGrade),
    target: typed(rules.target),
    finalFloor: typed(rules.finalFloor),
    ccWeightPct: spell(rules.ccWeightPct),
    finalWeightPct: spell(rules.finalWeightPct),
  };
}

/** What choosing a system types into the form. A floor that it does not set follows the scale. */
export function systemChanges(
  { scale, rules }: System,
  spell = plainly,
): Partial<RulesDraft> {
  const { passThreshold, floorGrade, ...switches } = rules;
  const on = { max: scale, lowerIsBetter: rules.lowerIsBetter };
  return {
    ...switches,
    scale: spell(scale),
    passThreshold: { text: spell(passThreshold), on },
    ...(floorGrade !== null && { floorGrade: { text: spell(floorGrade), on } }),
  };
}

export function readScale({ scale, lowerIsBetter }: RulesDraft): Field<number> {
  const least = lowerIsBetter ? [atLeast(MIN_SCALE_LOWER_IS_BETTER)] : [];
  return requiredNumber(scale, [...least, ...RANGE.scale], true);
}

/** While the scale's field holds no scale, the one that the pass mark is on stands in. */
export function draftScale(draft: RulesDraft): Scale {
  const scale = readScale(draft);
  return scale.ok
    ? { max: scale.value, lowerIsBetter: draft.lowerIsBetter }
    : draft.passThreshold.on;
}

/** What a threshold's field shows on a scale. Text that was no grade on its own scale stays. */
export function thresholdText(
  { text, on }: TypedThreshold,
  scale: Scale,
  spell = plainly,
): string {
  const typed = optionalNumber(text, [isGrade(on)]);
  return isSameScale(on, scale) || !typed.ok
    ? text
    : spell(followScale(typed.value, on, scale));
}
