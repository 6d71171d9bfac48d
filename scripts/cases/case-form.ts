// Puts the engine's results in the form of a case's `expect`.
import { parse } from "valibot";
import {
  averageFigure,
  creditsOf,
  evaluate,
  evaluateExam,
  exact,
  forecastOf,
  hasExam,
  leastGrades,
  neededFigure,
  rankPriorities,
  routeTo,
  targetForecast,
  type Evaluation,
  type Forecast,
  type NodeResult,
  type Scale,
  type Tally,
} from "@/engine";
import { round } from "@/engine/rounding";
import { toProfile } from "./case-profile";
import { yearCase, type YearCase } from "./case-schema";

const shown = ({ average }: Tally, scale: Scale) =>
  average && averageFigure(average, scale);

const described = ({ outlook, needed }: Forecast, scale: Scale) => ({
  outlook,
  needed: neededFigure(needed, scale),
});

function flatten(result: NodeResult): NodeResult[] {
  return [result, ...result.children.flatMap(flatten)];
}

function describeResult(result: NodeResult, evaluation: Evaluation) {
  const { scale } = evaluation;
  const target = targetForecast(result, evaluation);
  return {
    average: shown(result.tally, scale),
    status: result.status,
    simulated: result.tally.simulated,
    ...described(forecastOf(result, scale), scale),
    ...(target && { target: described(target, scale) }),
  };
}

function describeCredits(evaluation: Evaluation) {
  const { year } = evaluation;
  const figures = (semesters: readonly NodeResult[]) => {
    const { earned, entered } = creditsOf(semesters, evaluation);
    return [earned, entered].map((credits) => round(exact(credits), "halfUp"));
  };
  return Object.fromEntries([
    [year.node.id, figures(year.children)],
    ...year.children.map((period) => [period.node.id, figures([period])]),
  ]) as Record<string, string[]>;
}

function describeExam(evaluation: Evaluation) {
  const { scale } = evaluation;
  const exam = evaluateExam(evaluation);
  return {
    continuous: shown(exam.continuous.tally, scale),
    final: shown(exam.final.tally, scale),
    overall: shown(exam.overall, scale),
    status: exam.status,
    band: exam.honours?.place ?? null,
    simulated: exam.overall.simulated,
    bands: Object.fromEntries(
      exam.bands.map((band) => [band.place, described(band, scale)]),
    ),
  };
}

function describeLeast(
  evaluation: Evaluation,
  { subject, index }: NonNullable<YearCase["tryOut"]>,
) {
  const { year, scale } = evaluation;
  const route = routeTo(year, ({ node }) => node.id === subject);
  const node = route[route.length - 1]?.node;
  const tried = node?.kind === "subject" ? node.assessments[index] : undefined;
  if (!tried) throw new Error("tryOut names no assessment");
  const path = route.map((result) => result.node.id);
  const ids = [year.node.id, ...path].reverse();
  return Object.fromEntries(
    leastGrades(evaluation, path, tried.id).map(
      ({ outlook, needed }, level) => [
        ids[level],
        outlook === "unreachable"
          ? "none"
          : (neededFigure(needed, scale, tried.maxScore) ?? "any"),
      ],
    ),
  ) as Record<string, string>;
}

export function describeEvaluation(evaluation: Evaluation) {
  const { profile, scale, year, yearly } = evaluation;
  const { ahead, finished } = rankPriorities(evaluation);
  return {
    results: Object.fromEntries(
      flatten(year).map((result) => [
        result.node.id,
        describeResult(result, evaluation),
      ]),
    ),
    priorities: [...ahead, ...finished].map(({ result, tag }) => [
      result.node.id,
      tag,
    ]),
    ...(profile.type === "university"
      ? { credits: describeCredits(evaluation) }
      : {
          yearly: Object.fromEntries(
            yearly.map(({ key, tally }) => [key, shown(tally, scale)]),
          ),
        }),
    ...(hasExam(profile) && { exam: describeExam(evaluation) }),
  };
}

/** Throws if the line is not a year. */
export function answerCase(line: unknown) {
  const year = parse(yearCase, line);
  const evaluation = evaluate(toProfile(year), year.showImagined);
  return {
    ...describeEvaluation(evaluation),
    ...(year.tryOut && { least: describeLeast(evaluation, year.tryOut) }),
  };
}
