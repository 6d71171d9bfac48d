// In version 4 every grade is a sitting with an id, and a unit and a list of the exam hold them as a subject does.
import * as v from "valibot";

const flag = v.optional(v.boolean());
const grade = v.nullable(v.number());
const grades = v.optional(
  v.looseObject({ realGrade: grade, imaginedGrade: grade }),
);
const listed = {
  id: v.string(),
  name: v.string(),
  weight: v.number(),
  excluded: flag,
  resit: grades,
};
const item = v.looseObject({ ...listed, ...grades.wrapped.entries });
const node = v.looseObject({
  ...listed,
  overall: grades,
  assessments: v.optional(v.array(item), []),
  children: v.optional(v.array(v.unknown())),
});
const year = v.looseObject({
  scale: v.number(),
  rules: v.looseObject({ usualPeriods: v.number() }),
  children: v.array(node),
  papers: v.array(item),
  continuous: v.array(item),
});

type Grades = v.InferOutput<typeof grades>;
type Item = v.InferOutput<typeof item>;
type Node = v.InferOutput<typeof node>;
type Year = v.InferOutput<typeof year>;

const childrenOf = ({ children }: Node) => v.parse(v.array(node), children);
const isToSit = (resit: Grades) =>
  resit?.realGrade === null && resit.imaginedGrade === null;
const worstIn = ({ rules, scale }: Year) => (rules.lowerIsBetter ? scale : 0);

function resitOf({ id, resit }: Item | Node, more: object) {
  const isImagined =
    (resit?.realGrade === null && !isToSit(resit)) || undefined;
  return (
    resit && {
      ...resit,
      id: `${id}r`,
      name: "",
      weight: 1,
      isImagined,
      ...more,
    }
  );
}

/** Version 3 took a blank under a resit to sit as the worst grade. Written in, no failed subject becomes a pass. */
function sittingOf({ date, ...own }: Item, profile: Year, isCovered = false) {
  const isWorst =
    (isCovered || isToSit(own.resit)) &&
    !own.excluded &&
    (own.resit?.realGrade ?? null) === null;
  return {
    ...own,
    // An empty name now marks an overall grade.
    name: own.isOverall ? "" : own.name || "?",
    realGrade: own.realGrade ?? (isWorst ? worstIn(profile) : null),
    date: date ?? undefined,
    resit: resitOf(own, { maxScore: own.maxScore }),
  };
}

function missingPercent({ weightMode, assessments }: Node): number {
  const total = assessments.reduce(
    (sum, { weight }) => sum + Math.round(weight * 1e6),
    0,
  );
  return weightMode === "percent" && total > 0 && total < 99e6
    ? (100e6 - total) / 1e6
    : 0;
}

/** What its resit covered that had no row: its overall grade, its missing percentage, or all of it. */
function unlistedIn(holder: Node, { scale }: Year): Item[] {
  const { id, name, overall, assessments } = holder;
  const blank = {
    id: `${id}o`,
    name,
    weight: 1,
    maxScore: scale,
    realGrade: null,
    imaginedGrade: null,
  };
  if (overall) return [{ ...blank, ...overall, isOverall: true }];
  if (!isToSit(holder.resit)) return [];
  const weight = missingPercent(holder);
  if (weight > 0) return [{ ...blank, name: `${weight} %`, weight }];
  return assessments.every(({ excluded }) => excluded)
    ? [{ ...blank, isOverall: assessments.length === 0 }]
    : [];
}

function holderOf(holder: Node, profile: Year, forYear?: true) {
  const items = [...holder.assessments, ...unlistedIn(holder, profile)];
  return {
    ...holder,
    assessments: items.map((each) =>
      sittingOf(each, profile, isToSit(holder.resit)),
    ),
    resit: resitOf(holder, { forYear }),
  };
}

function unitOf(unit: Node, semester: Node, profile: Year) {
  const subjects = childrenOf(unit);
  const isLeftOut =
    semester.excluded ||
    unit.excluded ||
    (subjects.length > 0 && subjects.every(({ excluded }) => excluded));
  // On a unit that counts, this was out of sight and did nothing.
  const validated = isLeftOut ? unit.validated : undefined;
  return {
    ...holderOf(unit, profile),
    weightMode: "coef",
    excluded: validated || unit.excluded,
    validated,
    children: subjects.map((subject) => holderOf(subject, profile)),
  };
}

/** The term whose resits version 3 took as the year's: the last that counts in a whole year. */
function decidingTerm({ rules, children }: Year): Node | undefined {
  const isLeftOut = (subject: Node) =>
    subject.excluded ||
    (subject.assessments.length > 0 &&
      subject.assessments.every(({ excluded }) => excluded) &&
      !subject.resit &&
      !missingPercent(subject));
  const counts = (term: Node) =>
    !term.excluded &&
    !(
      term.isOver &&
      childrenOf(term).length > 0 &&
      childrenOf(term).every(isLeftOut)
    );
  return rules.compensateInUnit || children.length < rules.usualPeriods
    ? undefined
    : children.filter(counts).pop();
}

export function profileToVersion4(data: unknown): unknown {
  const profile = v.parse(year, data);
  const last = decidingTerm(profile);
  const list = (kind: "papers" | "continuous") => ({
    kind,
    id: kind,
    weightMode: "coef",
    assessments: profile[kind].map((each) => ({
      ...sittingOf(each, profile),
      isOral:
        (profile.diploma === "bacGeneral" && /\boral\b/i.test(each.name)) ||
        undefined,
    })),
  });
  return {
    ...profile,
    papers: list("papers"),
    continuous: list("continuous"),
    children: profile.children.map((period) => ({
      ...period,
      children: childrenOf(period).map((child) =>
        child.kind === "unit"
          ? unitOf(child, period, profile)
          : holderOf(child, profile, period === last || undefined),
      ),
    })),
  };
}
