export type ProfileType = "university" | "secondary";
export type WeightMode = "percent" | "coef";

/** Anything that is graded: an assessment, or a paper of the final exam. */
export interface Mark {
  id: string;
  name: string;
  weight: number;
  maxScore: number;
  realGrade: number | null;
  imaginedGrade: number | null;
}

export interface Assessment extends Mark {
  /** A calendar day, `YYYY-MM-DD`, so that no time zone can move it. */
  date: string | null;
}

interface Weighted {
  id: string;
  name: string;
  /** A period's weight, a unit's ECTS or a subject's coefficient. */
  weight: number;
}

export interface Subject extends Weighted {
  kind: "subject";
  weightMode: WeightMode;
  assessments: Assessment[];
}

export interface Unit extends Weighted {
  kind: "unit";
  passThreshold: number | null;
  children: Branch[];
}

export interface Period extends Weighted {
  kind: "period";
  children: Branch[];
}

export interface RuleSet {
  passThreshold: number;
  floorGrade: number | null;
  compensateInUnit: boolean;
  compensateUnits: boolean;
  compensatePeriods: boolean;
  examModeEnabled: boolean;
  ccWeightPct: number;
  finalWeightPct: number;
}

/** One year of study, and the root of its tree. */
export interface Profile {
  kind: "year";
  id: string;
  name: string;
  type: ProfileType;
  scale: number;
  createdAt: string;
  rules: RuleSet;
  children: Branch[];
  papers: Mark[];
}

export type Branch = Period | Unit | Subject;
export type Group = Profile | Period | Unit;
export type GradeNode = Group | Subject;

/** The ids that lead from a profile to one of its nodes. Empty for the year. */
export type NodePath = readonly string[];

/** What a node is called on screen, which depends on the profile's type. */
export type BranchLevel = "semester" | "term" | "unit" | "course" | "subject";
export type Level = "universityYear" | "schoolYear" | BranchLevel;
