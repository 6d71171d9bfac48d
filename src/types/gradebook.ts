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

export interface Grades {
  realGrade: number | null;
  imaginedGrade: number | null;
}

/** A line of a list. What few lines have is optional, so that it takes no room in storage. */
export interface Listed {
  id: string;
  name: string;
  /** A unit's ECTS, a subject's coefficient, or else its weight. */
  weight: number;
  /** It stays listed, and counts in nothing. Reopening a term takes back "atTermEnd". */
  excluded?: boolean | "atTermEnd";
}

/** The one home of a grade. An overall grade and a resit have an empty name, and their weight plays no part. */
export interface Sitting extends Listed, Grades {
  maxScore: number;
  /** A calendar day, `YYYY-MM-DD`, so that no time zone can move it. */
  date?: string;
  /** A floor on this one grade, out of its own maximum. */
  minimum?: number;
  /** Where this names none of its holder's groups, it is in the first. */
  groupId?: string;
  /** A paper that cannot be chosen for the resits. */
  isOral?: boolean;
  resit?: Sitting;
  /** A subject's resit that is also that of its yearly average. */
  forYear?: boolean;
  /** A resit that exists only for its imagined grade. */
  isImagined?: boolean;
}

/** Assessments that are averaged together first, such as the written ones. */
export type Group = Listed;

interface Holding {
  weightMode: WeightMode;
  assessments: Sitting[];
  /** Never empty. */
  groups?: Group[];
  /** A second sitting of all of it. */
  resit?: Sitting;
}

interface WithCredits extends Listed, Holding {
  /** It earns its credits though it does not count. */
  validated?: boolean;
}

export interface Subject extends WithCredits {
  kind: "subject";
  /** What it earns by itself, in a unit that is not passed. */
  credits?: number;
  /** In the brevet, only its points over half the scale count. */
  isOption?: boolean;
}

/** It holds either subjects or sittings. */
export interface Unit extends WithCredits {
  kind: "unit";
  /** What it weighs instead of its ECTS, which then only count as credits. */
  coefficient?: number;
  passThreshold: number | null;
  children: Subject[];
}

export interface ExamList extends Holding {
  kind: "papers" | "continuous";
  id: string;
}

/** What holds sittings. */
export type Holder = Subject | Unit | ExamList;

export interface Period<
  Child extends Unit | Subject = Unit | Subject,
> extends Listed {
  kind: "period";
  /** Until a pupil says so, a term is over once a later one has a real grade. */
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
  /** The scales that its grades were converted from. A copy leaves those maxima behind. */
  formerScales?: number[];
  children: Period<PeriodChild>[];
  papers: ExamList;
  /** A diploma's own continuous side. With anything here, the terms do not count in it. */
  continuous: ExamList;
}

/** One year of study, and the root of its tree. */
export type Profile = Year<"university", Unit> | Year<"secondary", Subject>;

export type Branch = Period | Unit | Subject;
export type Parent = Profile | Period | Unit;
export type GradeNode = Profile | Branch;

/** What a node is called on screen. A course is a unit that is graded directly and passes alone. */
export type BranchLevel =
  "semester" | "term" | "unit" | "course" | "unitSubject" | "subject";
export type Level =
  "universityYear" | "schoolYear" | "yearly" | "exam" | BranchLevel;
