import type { RuleSet } from "@/types/gradebook";
import { SYSTEMS } from "./systems";

/** Those of a university year out of 20. */
export const DEFAULT_RULES: RuleSet = {
  ...SYSTEMS.university[0].rules,
  target: null,
  finalFloor: null,
  resitFrom: null,
  resitKeepsLatest: false,
  examModeEnabled: false,
  ccWeightPct: 40,
  finalWeightPct: 60,
  sharesByCoefficient: false,
  continuousByYearly: false,
};

export const DEFAULT_WEIGHT = {
  period: 1,
  unit: 6,
  subject: 1,
  assessment: 1,
} as const;

export const UNDO_WINDOW_MS = 5_000;
export const CONFIRMATION_MS = 2_500;
export const WARNING_MS = 7_000;
export const OFFER_MS = 12_000;
