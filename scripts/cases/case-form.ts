// Converts between the one-year-a-line form of the case files and the app's engine.
import {
  evaluate,
  evaluateExam,
  hasExam,
  rankPriorities,
  roundAverage,
  roundNeeded,
  tagOf,
  type Evaluation,
  type Exact,
  type NodeResult,
  type Outlook,
} from "@/engine";
import type { Period, Profile, Subject, Unit } from "@/types/gradebook";
import type {
  CasePeriod,
  CaseSubject,
  CaseUnit,
  YearCase,
} from "./case-schema";

const named = (id: string) => ({ id, name: id });

function toSubject(subject: CaseSubject): Subject {
  return {
    kind: "subject",
    ...named(subject.id),
    weight: subject.coefficient,
    weightMode: subject.weightMode,
    assessments: subject.assessments.map((assessment, index) => ({
      ...named(`${subject.id}a${index + 1}`),
      ...assessment,
      date: null,
    })),
  };
}

function toUnit({ id, ects, passThreshold, subjects }: CaseUnit): Unit {
  const children = subjects.map(toSubject);
  return { kind: "unit", ...named(id), weight: ects, passThreshold, children };
}

function toPeriod({
  id,
  weight,
  units = [],
  subjects = [],
}: CasePeriod): Period {
  const children = [...units.map(toUnit), ...subjects.map(toSubject)];
  return { kind: "period", ...named(id), weight, children };
}

function toProfile(year: YearCase): Profile {
  return {
    kind: "year",
    ...named("year"),
    type: year.type,
    scale: year.scale,
    createdAt: "",
    rules: year.rules,
    children: year.periods.map(toPeriod),
    papers: year.finalExam.map(({ coefficient, ...grades }, index) => ({
      ...named(`paper${index + 1}`),
      ...grades,
      weight: coefficient,
    })),
  };
}

const shown = (average: Exact | null) => average && roundAverage(average);

function forecast(outlook: Outlook, mark: Exact | null) {
  const hasFigure = mark !== null && outlook !== "secured";
  return { outlook, needed: hasFigure ? roundNeeded(mark) : null };
}

function flatten(result: NodeResult): NodeResult[] {
  return [result, ...result.children.flatMap(flatten)];
}

function describeExam(evaluation: Evaluation) {
  const exam = evaluateExam(evaluation);
  return {
    continuous: shown(exam.continuous),
    final: shown(exam.final),
    overall: shown(exam.overall.average),
    status: exam.status,
    band: exam.honours?.band ?? null,
    simulated: exam.overall.simulated,
    bands: Object.fromEntries(
      exam.bands.map(({ band, outlook, needed }) => [
        band,
        forecast(outlook, needed),
      ]),
    ),
  };
}

export function describeEvaluation(evaluation: Evaluation) {
  const { scale } = evaluation.profile;
  const { ahead, finished } = rankPriorities(evaluation);
  return {
    results: Object.fromEntries(
      flatten(evaluation.year).map(({ node, tally, status, outlook, need }) => [
        node.id,
        {
          average: shown(tally.average),
          status,
          simulated: tally.simulated,
          ...forecast(outlook, need?.mark ?? null),
        },
      ]),
    ),
    priorities: [...ahead, ...finished].map(({ result }) => [
      result.node.id,
      tagOf(result, scale),
    ]),
    ...(hasExam(evaluation.profile) && { exam: describeExam(evaluation) }),
  };
}

export function answerCase(year: YearCase) {
  return describeEvaluation(evaluate(toProfile(year), year.showImagined));
}
