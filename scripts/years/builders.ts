// Small builders for years that are written out by hand: in tests and in the screenshots.
import { DEFAULT_RULES } from "@/constants/defaults";
import { NOTHING_HELD } from "@/gradebook";
import type {
  Sitting,
  Period,
  Profile,
  RuleSet,
  Subject,
  Unit,
} from "@/types/gradebook";

let lastId = 0;
const named = (name: string) => ({ id: `id${++lastId}`, name });

/** Also a paper, or a line of a diploma's continuous list. */
export function assessment(
  name: string,
  realGrade: number | null,
  fields: Partial<Sitting> = {},
): Sitting {
  const defaults = { weight: 1, maxScore: 20, imaginedGrade: null };
  return { ...named(name), realGrade, ...defaults, ...fields };
}

/** A resit or, as a holder's only assessment, its overall grade. */
export function unnamed(
  realGrade: number | null,
  fields: Partial<Sitting> = {},
): Sitting {
  return assessment("", realGrade, fields);
}

export function subject(
  name: string,
  assessments: Sitting[],
  fields: Partial<Subject> = {},
): Subject {
  const defaults = { weight: 1, weightMode: "coef" } as const;
  return {
    kind: "subject",
    ...named(name),
    assessments,
    ...defaults,
    ...fields,
  };
}

export function unit(
  name: string,
  children: Subject[],
  fields: Partial<Unit> = {},
): Unit {
  const defaults = { weight: 6, passThreshold: null, ...NOTHING_HELD };
  return { kind: "unit", ...named(name), children, ...defaults, ...fields };
}

export function period<Child extends Unit | Subject>(
  name: string,
  children: Child[],
): Period<Child> {
  return { kind: "period", ...named(name), weight: 1, children };
}

export function year(
  name: string,
  children: Period[],
  {
    rules,
    papers = [],
    continuous = [],
    ...fields
  }: Partial<Omit<Profile, "rules" | "papers" | "continuous">> & {
    rules?: Partial<RuleSet>;
    papers?: Sitting[];
    continuous?: Sitting[];
  } = {},
): Profile {
  const usualPeriods = fields.type === "secondary" ? 3 : 2;
  const list = (kind: string, assessments: Sitting[]) => ({
    kind,
    id: kind,
    weightMode: "coef",
    assessments,
  });
  return {
    kind: "year",
    ...named(name),
    type: "university",
    system: "twenty",
    scale: 20,
    createdAt: new Date(Date.UTC(2026, 8, 1, 0, 0, lastId)).toISOString(),
    rules: { ...DEFAULT_RULES, usualPeriods, ...rules },
    children,
    papers: list("papers", papers),
    continuous: list("continuous", continuous),
    ...fields,
  } as Profile;
}
