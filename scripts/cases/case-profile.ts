// Builds the app's profile from one line of a case file.
import { DEFAULT_RULES } from "@/constants/defaults";
import type {
  ExamList,
  Grades,
  Sitting,
  Period,
  Profile,
  Subject,
  Unit,
} from "@/types/gradebook";
import type {
  CaseExamItem,
  CasePeriod,
  CaseSubject,
  CaseUnit,
  YearCase,
} from "./case-schema";

const named = (id: string) => ({ id, name: id });

function toResit(resit: Grades | undefined, of: string, maxScore: number) {
  return resit && { id: `${of}r`, name: "", weight: 1, maxScore, ...resit };
}

function toSitting(
  id: string,
  { resit, ...own }: Omit<CaseExamItem, "coefficient"> & { weight: number },
): Sitting {
  return { ...named(id), ...own, resit: toResit(resit, id, own.maxScore) };
}

function toSubject(subject: CaseSubject, scale: number): Subject {
  const groups = subject.groups.map((group, index) => ({
    ...named(`g${index + 1}`),
    ...group,
  }));
  const assessments = [
    ...subject.assessments,
    ...groups.flatMap(({ id, assessments }) =>
      assessments.map((each) => ({ ...each, groupId: id })),
    ),
  ];
  return {
    kind: "subject",
    id: subject.id,
    name: subject.name ?? subject.id,
    weight: subject.coefficient,
    weightMode: subject.weightMode,
    excluded: subject.excluded,
    credits: subject.credits,
    validated: subject.validated,
    isOption: subject.isOption,
    resit: toResit(subject.resit, subject.id, scale),
    groups:
      groups.length > 0
        ? groups.map(({ assessments, ...group }) => group)
        : undefined,
    assessments: assessments.map((each, index) =>
      toSitting(`${subject.id}a${index + 1}`, each),
    ),
  };
}

function toUnit({ id, ects, subjects, ...own }: CaseUnit, scale: number): Unit {
  const children = subjects.map((subject) => toSubject(subject, scale));
  return {
    kind: "unit",
    ...named(id),
    weight: ects,
    ...own,
    weightMode: "coef",
    assessments: [],
    children,
  };
}

function toPeriods<Child extends Unit | Subject>(
  periods: CasePeriod[],
  childrenOf: (period: CasePeriod) => Child[],
): Period<Child>[] {
  return periods.map((period) => ({
    kind: "period",
    ...named(period.id),
    weight: period.weight,
    excluded: period.excluded,
    isOver: !period.running,
    children: childrenOf(period),
  }));
}

function toList(kind: ExamList["kind"], items: CaseExamItem[]): ExamList {
  const assessments = items.map(({ coefficient, ...grades }, index) =>
    toSitting(`${kind}${index + 1}`, { ...grades, weight: coefficient }),
  );
  return { kind, id: kind, weightMode: "coef", assessments };
}

export function toProfile(year: YearCase): Profile {
  const { type, scale, periods, lowerIsBetter } = year;
  const bands = lowerIsBetter ? "none" : (year.bands ?? DEFAULT_RULES.bands);
  const usualPeriods =
    year.rules.usualPeriods ?? (type === "university" ? 2 : 3);
  const shared = {
    kind: "year" as const,
    ...named("year"),
    system: "twenty" as const,
    scale,
    createdAt: "",
    rules: {
      ...DEFAULT_RULES,
      ...year.rules,
      lowerIsBetter,
      bands,
      usualPeriods,
    },
    papers: toList("papers", year.finalExam),
    continuous: toList("continuous", year.continuous),
  };
  return type === "university"
    ? {
        ...shared,
        type,
        children: toPeriods(periods, ({ units = [] }) =>
          units.map((unit) => toUnit(unit, scale)),
        ),
      }
    : {
        ...shared,
        type,
        children: toPeriods(periods, ({ subjects = [] }) =>
          subjects.map((subject) => toSubject(subject, scale)),
        ),
      };
}
