export type ProfileType = "university" | "secondary";
export type WeightMode = "percent" | "coef";
export type BandSet = "twenty" | "morocco" | "spain" | "hundred" | "none";

export type SystemId =
  | "twenty"
  | "algeria"
  | "spain"
  | "italyThirty"
  | "italyTen"
  | "germanyFive"
  | "germanySix"
  | "germanyPoints"
  | "hundred";

export type DiplomaId = "bacGeneral" | "brevet" | "bacMorocco" | "pau";

/** One go at something that is graded. */
export interface Sitting {
  realGrade: number | null;
  imaginedGrade: number | null;
}

/** A sitting with a maximum of its own. */
export interface Score extends Sitting {
  maxScore: number;
}

/** A line of a list. What few lines have is optional, so that it takes no room in storage. */
interface Listed {
  id: string;
  name: string;
  /** An item's or a period's weight, a unit's ECTS or a subject's coefficient. */
  weight: number;
  /** It stays listed, and counts in nothing. */
  excluded?: boolean;
}

/** An assessment, or an item of the exam. */
export interface GradedItem extends Listed, Score {
  resit?: Sitting;
}

export interface Assessment extends GradedItem {
  /** A calendar day, `YYYY-MM-DD`, so that no time zone can move it. */
  date: string | null;
  /** A floor on this one grade, out of its own maximum. */
  minimum?: number;
}

interface GradedAsWhole extends Listed {
  /** Its grade while it has nothing under it. */
  overall?: Score;
  /** A second sitting of all of it. A unit has one only while it has no subject. */
  resit?: Score;
}

export interface Subject extends GradedAsWhole {
  kind: "subject";
  weightMode: WeightMode;
  assessments: Assessment[];
  /** What it earns by itself, in a unit that is not passed. */
  credits?: number;
}

export interface Unit extends GradedAsWhole {
  kind: "unit";
  /** What it weighs in place of its ECTS, which then only count as credits. */
  coefficient?: number;
  passThreshold: number | null;
  /** It earns its credits though it does not count. */
  validated?: boolean;
  children: Subject[];
}

export interface Period<
  Child extends Unit | Subject = Unit | Subject,
> extends Listed {
  kind: "period";
  /** Until a pupil says so, her term is over once a later one has a real grade. */
  isOver?: boolean;
  children: Child[];
}

/** The rules that are grades on the profile's scale, and so follow it. */
export interface Thresholds {
  passThreshold: number;
  floorGrade: number | null;
  target: number | null;
  /** A floor on the average of the final exam. */
  finalFloor: number | null;
  /** From this overall result, a failed exam goes to the resits. */
  resitFrom: number | null;
}

export interface RuleSet extends Thresholds {
  lowerIsBetter: boolean;
  bands: BandSet;
  /** How many periods a whole year has. */
  usualPeriods: number;
  compensateInUnit: boolean;
  compensateUnits: boolean;
  compensatePeriods: boolean;
  weighByUnits: boolean;
  /** A resit counts even when it is the worse grade. */
  resitKeepsLatest: boolean;
  /** Resits lift a subject no higher than its pass mark. */
  resitCapped: boolean;
  /** How many subjects a pupil may fail, and still move up. */
  allowedFails: number | null;
  /** With up to this many failed subjects, a pupil goes to the resits. */
  resitUpTo: number | null;
  creditsToMoveUp: number | null;
  examModeEnabled: boolean;
  ccWeightPct: number;
  finalWeightPct: number;
  sharesByCoefficient: boolean;
  /** The exam takes the plain mean of the yearly averages, and not the year's average. */
  continuousByYearly: boolean;
}

/** How a profile is graded, apart from what it holds. */
export interface Grading {
  system: SystemId;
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
  diploma?: DiplomaId;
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

/** What holds grades: the subject or unit at a path, or a list of the exam. */
export type Place = NodePath | ExamList;

/** Where one sitting is. With no item, it is that of the subject or unit as a whole. */
export interface Slot {
  place: Place;
  itemId: string | null;
  isResit: boolean;
}

/** What a node is called on screen, which depends on the profile's type. */
export type BranchLevel = "semester" | "term" | "unit" | "course" | "subject";
export type Level = "universityYear" | "schoolYear" | BranchLevel;
