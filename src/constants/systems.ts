// Grading systems are only starting values for ordinary rules. docs/results.md has their sources.
import type { ProfileType, RuleSet } from "@/types/gradebook";
import type { Language } from "@/types/snapshot";

export type SystemId =
  | "twenty"
  | "spain"
  | "italyThirty"
  | "italyTen"
  | "germanyFive"
  | "germanySix"
  | "germanyPoints"
  | "hundred";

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
>;

export interface System {
  id: SystemId;
  /** It is listed first in this language, and preselected if the phone is in this region too. */
  home?: { language: Language; region: string };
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
} as const;

const EACH_ALONE = {
  ...ALL_ON,
  compensateInUnit: false,
  compensateUnits: false,
  compensatePeriods: false,
  weighByUnits: true,
};

const SUBJECTS_ALONE = { ...ALL_ON, compensateInUnit: false };

const SPAIN = { language: "es", region: "ES" } as const;
const ITALY = { language: "it", region: "IT" } as const;
const GERMANY = { language: "de", region: "DE" } as const;
const CHINA = { language: "zh", region: "CN" } as const;

/** The first of each type is the default. */
export const SYSTEMS: Record<ProfileType, [System, ...System[]]> = {
  university: [
    {
      id: "twenty",
      scale: 20,
      rules: { ...ALL_ON, passThreshold: 10, bands: "twenty" },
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
      rules: { ...EACH_ALONE, passThreshold: 60, bands: "hundred" },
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
      },
    },
    {
      id: "italyTen",
      home: ITALY,
      scale: 10,
      rules: { ...SUBJECTS_ALONE, passThreshold: 6 },
    },
    {
      id: "germanySix",
      home: GERMANY,
      scale: 6,
      rules: {
        ...ALL_ON,
        passThreshold: 4,
        lowerIsBetter: true,
        floorGrade: 5.5,
      },
    },
    {
      id: "germanyPoints",
      home: GERMANY,
      scale: 15,
      rules: { ...ALL_ON, passThreshold: 5 },
    },
    {
      id: "hundred",
      home: CHINA,
      scale: 100,
      rules: { ...ALL_ON, passThreshold: 60, bands: "hundred" },
    },
  ],
};
