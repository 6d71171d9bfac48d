// Small builders for years that are written out by hand: in tests and in the screenshots.
import { DEFAULT_RULES } from "@/constants/defaults";
import type {
  Assessment,
  GradedItem,
  Period,
  Profile,
  RuleSet,
  Subject,
  Unit,
} from "@/types/gradebook";

let lastId = 0;
const named = (name: string) => ({ id: `id${++lastId}`, name });

export function assessment(
  name: string,
  realGrade: number | null,
  fields: Partial<Assessment> = {},
): Assessment {
  const defaults = {
    weight: 1,
    maxScore: 20,
    imaginedGrade: null,
    date: null,
  };
  return { ...named(name), realGrade, ...defaults, ...fields };
}

export function paper(
  name: string,
  realGrade: number | null,
  fields: Partial<GradedItem> = {},
): GradedItem {
  const {
    date: _date,
    minimum: _minimum,
    ...item
  } = assessment(name, realGrade, fields);
  return item;
}

export function subject(
  name: string,
  assessments: Assessment[],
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
  const defaults = { weight: 6, passThreshold: null };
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
    ...fields
  }: Partial<Omit<Profile, "rules">> & { rules?: Partial<RuleSet> } = {},
): Profile {
  const usualPeriods = fields.type === "secondary" ? 3 : 2;
  return {
    kind: "year",
    ...named(name),
    type: "university",
    system: "twenty",
    scale: 20,
    createdAt: new Date(Date.UTC(2026, 8, 1, 0, 0, lastId)).toISOString(),
    rules: { ...DEFAULT_RULES, usualPeriods, ...rules },
    children,
    papers: [],
    continuous: [],
    ...fields,
  } as Profile;
}
