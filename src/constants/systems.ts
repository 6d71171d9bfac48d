// Grading systems are only starting values for ordinary rules. docs/systems.md has their sources.
import type { ProfileType, RuleSet, SystemId } from "@/types/gradebook";
import type { Language } from "@/types/snapshot";

export type SystemRules = Pick<
  RuleSet,
  | "passThreshold"
  | "floorGrade"
  | "lowerIsBetter"
  | "bands"
  | "usualPeriods"
  | "compensateInUnit"
  | "compensateUnits"
  | "compensatePeriods"
  | "weighByUnits"
  | "resitCapped"
  | "allowedFails"
  | "resitUpTo"
  | "creditsToMoveUp"
>;

export interface System {
  id: SystemId;
  /** It is listed first in these languages, and preselected if the phone is in this region too. */
  home?: { languages: readonly Language[]; region: string };
  /** The forms then show a unit's coefficient and a subject's credits. */
  hasCreditsApart?: boolean;
  /** Its reports round each subject to a whole grade, so its thresholds end in a half. */
  roundsReports?: boolean;
  scale: number;
  rules: SystemRules;
}

const ALL_ON = {
  floorGrade: null,
  lowerIsBetter: false,
  bands: "none",
  usualPeriods: 2,
  compensateInUnit: true,
  compensateUnits: true,
  compensatePeriods: true,
  weighByUnits: false,
  resitCapped: false,
  allowedFails: null,
  resitUpTo: null,
  creditsToMoveUp: null,
} as const;

const EACH_ALONE = {
  ...ALL_ON,
  compensateInUnit: false,
  compensateUnits: false,
  compensatePeriods: false,
  weighByUnits: true,
};

const SUBJECTS_ALONE = { ...ALL_ON, compensateInUnit: false };

const ALGERIA = { languages: ["ar", "fr"], region: "DZ" } as const;
const SPAIN = { languages: ["es"], region: "ES" } as const;
const ITALY = { languages: ["it"], region: "IT" } as const;
const GERMANY = { languages: ["de"], region: "DE" } as const;
const CHINA = { languages: ["zh"], region: "CN" } as const;

/** The first of each type is the default. */
export const SYSTEMS: Record<ProfileType, [System, ...System[]]> = {
  university: [
    {
      id: "twenty",
      scale: 20,
      rules: { ...ALL_ON, passThreshold: 10, bands: "twenty" },
    },
    {
      id: "algeria",
      home: ALGERIA,
      hasCreditsApart: true,
      scale: 20,
      rules: {
        ...ALL_ON,
        passThreshold: 10,
        bands: "twenty",
        creditsToMoveUp: 30,
      },
    },
    {
      id: "spain",
      home: SPAIN,
      scale: 10,
      rules: { ...EACH_ALONE, passThreshold: 5, bands: "spain" },
    },
    {
      id: "italyThirty",
      home: ITALY,
      scale: 30,
      rules: { ...EACH_ALONE, passThreshold: 18 },
    },
    {
      id: "germanyFive",
      home: GERMANY,
      scale: 5,
      rules: {
        ...EACH_ALONE,
        passThreshold: 4,
        lowerIsBetter: true,
        compensateInUnit: true,
      },
    },
    {
      id: "hundred",
      home: CHINA,
      scale: 100,
      rules: {
        ...EACH_ALONE,
        passThreshold: 60,
        bands: "hundred",
        resitCapped: true,
      },
    },
  ],
  secondary: [
    {
      id: "twenty",
      scale: 20,
      rules: { ...ALL_ON, passThreshold: 10, bands: "twenty", usualPeriods: 3 },
    },
    {
      id: "spain",
      home: SPAIN,
      scale: 10,
      rules: {
        ...SUBJECTS_ALONE,
        passThreshold: 5,
        bands: "spain",
        usualPeriods: 3,
        allowedFails: 2,
      },
    },
    {
      id: "italyTen",
      home: ITALY,
      scale: 10,
      rules: { ...SUBJECTS_ALONE, passThreshold: 6, resitUpTo: 3 },
    },
    {
      id: "germanySix",
      home: GERMANY,
      roundsReports: true,
      scale: 6,
      rules: {
        ...SUBJECTS_ALONE,
        passThreshold: 4.49,
        lowerIsBetter: true,
        floorGrade: 5.49,
        allowedFails: 1,
      },
    },
    {
      id: "germanyPoints",
      home: GERMANY,
      roundsReports: true,
      scale: 15,
      rules: {
        ...SUBJECTS_ALONE,
        passThreshold: 4.5,
        floorGrade: 0.5,
        allowedFails: 2,
      },
    },
    {
      id: "hundred",
      home: CHINA,
      scale: 100,
      rules: { ...ALL_ON, passThreshold: 60, bands: "hundred" },
    },
  ],
};
