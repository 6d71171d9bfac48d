import type { RuleSet } from "@/types/gradebook";

export const DEFAULT_SCALE = 20;

export const DEFAULT_RULES: RuleSet = {
  passThreshold: 10,
  floorGrade: null,
  compensateInUnit: true,
  compensateUnits: true,
  compensatePeriods: true,
  examModeEnabled: false,
  ccWeightPct: 40,
  finalWeightPct: 60,
};

export const DEFAULT_WEIGHT = {
  period: 1,
  unit: 6,
  subject: 1,
  assessment: 1,
  paper: 1,
} as const;

export const UNDO_WINDOW_MS = 5_000;
export const CONFIRMATION_MS = 2_500;
export const WARNING_MS = 7_000;
