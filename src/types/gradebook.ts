export type ProfileType = "university" | "secondary";
export type WeightMode = "percent" | "coef";
export type BandSet = "twenty" | "morocco" | "spain" | "hundred" | "none";

/** Anything that takes a grade: an assessment, or an item of the exam. */
export interface GradedItem {
  id: string;
  name: string;
  weight: number;
  maxScore: number;
  realGrade: number | null;
  imaginedGrade: number | null;
}

export interface Assessment extends GradedItem {
  /** A calendar day, `YYYY-MM-DD`, so that no time zone can move it. */
  date: string | null;
  /** A floor on this one grade, out of its own maximum. */
  minimum: number | null;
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
  /** What it weighs in place of its ECTS, which then only count as credits. */
  coefficient: number | null;
  passThreshold: number | null;
  children: Subject[];
}

export interface Period<
  Child extends Unit | Subject = Unit | Subject,
> extends Weighted {
  kind: "period";
  children: Child[];
}

/** The rules that are grades on the profile's scale, and so follow it. */
export interface Thresholds {
  passThreshold: number;
  floorGrade: number | null;
  target: number | null;
  /** A floor on the average of the final exam. */
  finalFloor: number | null;
}

export interface RuleSet extends Thresholds {
  lowerIsBetter: boolean;
  bands: BandSet;
  /** How many periods a whole year has, in this system. */
  usualPeriods: number;
  compensateInUnit: boolean;
  compensateUnits: boolean;
  compensatePeriods: boolean;
  weighByUnits: boolean;
  examModeEnabled: boolean;
  ccWeightPct: number;
  finalWeightPct: number;
  sharesByCoefficient: boolean;
}

/** How a profile is graded, apart from what it holds. */
export interface Grading {
  scale: number;
  rules: RuleSet;
}

interface Year<
  Type extends ProfileType,
  PeriodChild extends Unit | Subject,
> extends Grading {
  kind: "year";
  id: string;
  name: string;
  type: Type;
  createdAt: string;
  children: Period<PeriodChild>[];
  papers: GradedItem[];
  /** A diploma's own continuous side. With any item here, the terms do not count in it. */
  continuous: GradedItem[];
}

/** One year of study, and the root of its tree. */
export type Profile = Year<"university", Unit> | Year<"secondary", Subject>;

export type ExamList = "papers" | "continuous";

export type Branch = Period | Unit | Subject;
export type Group = Profile | Period | Unit;
export type GradeNode = Group | Subject;

/** The ids that lead from a profile to one of its nodes. Empty for the year. */
export type NodePath = readonly string[];

/** What a node is called on screen, which depends on the profile's type. */
export type BranchLevel = "semester" | "term" | "unit" | "course" | "subject";
export type Level = "universityYear" | "schoolYear" | BranchLevel;
