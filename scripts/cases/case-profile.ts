// Builds the app's profile from one line of a case file.
import { DEFAULT_RULES } from "@/constants/defaults";
import type {
  GradedItem,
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

function toSubject(subject: CaseSubject, scale: number): Subject {
  return {
    kind: "subject",
    id: subject.id,
    name: subject.name ?? subject.id,
    weight: subject.coefficient,
    weightMode: subject.weightMode,
    excluded: subject.excluded,
    credits: subject.credits,
    resit: subject.resit && { ...subject.resit, maxScore: scale },
    assessments: subject.assessments.map((assessment, index) => ({
      ...named(`${subject.id}a${index + 1}`),
      ...assessment,
      date: null,
    })),
  };
}

function toUnit({ id, ects, subjects, ...own }: CaseUnit, scale: number): Unit {
  const children = subjects.map((subject) => toSubject(subject, scale));
  return { kind: "unit", ...named(id), weight: ects, ...own, children };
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

function toItems(list: string, items: CaseExamItem[]): GradedItem[] {
  return items.map(({ coefficient, ...grades }, index) => ({
    ...named(`${list}${index + 1}`),
    ...grades,
    weight: coefficient,
  }));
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
    papers: toItems("paper", year.finalExam),
    continuous: toItems("continuous", year.continuous),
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
