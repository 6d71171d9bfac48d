// Puts the engine's results in the form of a case's `expect`.
import { parse } from "valibot";
import {
  averageFigure,
  compareNeeds,
  creditsOf,
  evaluate,
  evaluateExam,
  exact,
  hasExam,
  isInReach,
  leastGrades,
  neededFigure,
  rankPriorities,
  reprieveOf,
  routeTo,
  stakesOf,
  targetOf,
  type Evaluation,
  type NodeResult,
  type Priority,
  type Scale,
  type Tally,
  type Verdict,
} from "@/engine";
import { round } from "@/engine/rounding";
import type { Period } from "@/types/gradebook";
import { toProfile } from "./case-profile";
import { yearCase, type YearCase } from "./case-schema";

const shown = ({ average }: Tally, scale: Scale) =>
  average && averageFigure(average, scale);

const described = (
  { outlook, pass }: Pick<Verdict, "outlook" | "pass">,
  scale: Scale,
) => ({
  outlook,
  needed: outlook === "final" ? null : neededFigure(pass.need, scale),
});

function flatten(result: NodeResult): NodeResult[] {
  return [result, ...result.children.flatMap(flatten)];
}

function describeResult(result: NodeResult, evaluation: Evaluation) {
  const { scale } = evaluation;
  const target = targetOf(result, evaluation);
  return {
    average: shown(result.tally, scale),
    status: result.status,
    simulated: result.tally.simulated,
    ...described(result, scale),
    ...(target && { target: described(target, scale) }),
  };
}

function describeStakes(ahead: Priority[], evaluation: Evaluation) {
  const { withTarget } = stakesOf(evaluation);
  return Object.fromEntries(
    ahead.flatMap(({ result }) => {
      const stake = withTarget.get(result.tally);
      const { outlook, pass } = targetOf(result, evaluation) ?? result;
      return stake &&
        (outlook === "unreachable" || compareNeeds(stake.need, pass.need) > 0)
        ? [[result.node.id, neededFigure(stake.need, evaluation.scale)]]
        : [];
    }),
  );
}

function describeCredits(evaluation: Evaluation) {
  const { id, children } = evaluation.profile;
  const figures = (semesters: readonly Period[]) => {
    const { earned, entered } = creditsOf(semesters, evaluation);
    return [earned, entered].map((credits) => round(exact(credits), "halfUp"));
  };
  return Object.fromEntries([
    [id, figures(children)],
    ...children.map((period) => [period.id, figures([period])]),
  ]) as Record<string, string[]>;
}

function describeExam(evaluation: Evaluation) {
  const { scale, profile } = evaluation;
  const exam = evaluateExam(evaluation);
  return {
    continuous: shown(exam.continuous.tally, scale),
    final: shown(exam.final.tally, scale),
    overall: shown(exam.tally, scale),
    status: exam.status,
    band: exam.honours?.place ?? null,
    simulated: exam.tally.simulated,
    bands: Object.fromEntries(
      exam.bands.map((band) => [band.place, described(band, scale)]),
    ),
    ...(profile.rules.resitFrom !== null && {
      reprieve: reprieveOf(exam, evaluation) !== null,
    }),
  };
}

function describeLeast(
  evaluation: Evaluation,
  { subject, index, resit }: NonNullable<YearCase["tryOut"]>,
) {
  const { year, scale } = evaluation;
  const route = routeTo(year, ({ node }) => node.id === subject);
  const node = route[route.length - 1]?.node;
  if (node?.kind !== "subject") throw new Error("tryOut names no subject");
  const score = index === null ? node.resit : node.assessments[index];
  const tried =
    resit && index !== null ? node.assessments[index]?.resit : score;
  if (!score || !tried) throw new Error("tryOut names no sitting");
  const path = route.map((result) => result.node.id);
  const least = leastGrades(evaluation, path, tried);
  return Object.fromEntries(
    [year.node.id, ...path].reverse().map((id, level) => {
      const need = least[level] ?? "none";
      const grade = neededFigure(need, scale, score.maxScore) ?? "any";
      return [id, isInReach(need, scale) ? grade : "none"];
    }),
  );
}

export function describeEvaluation(evaluation: Evaluation) {
  const { profile, scale, year, yearly } = evaluation;
  const { creditsToMoveUp, resitUpTo } = profile.rules;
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
    stakes: describeStakes(ahead, evaluation),
    ...((creditsToMoveUp ?? resitUpTo) !== null && {
      reprieve: reprieveOf(year, evaluation) !== null,
    }),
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
