// Puts the engine's results in the form of a case's `expect`.
import { parse } from "valibot";
import {
  averageFigure,
  creditsOf,
  evaluate,
  examOf,
  exact,
  hasExam,
  isToAdd,
  neededFigure,
  passPlan,
  rankPriorities,
  resultsUnder,
  round,
  targetOf,
  targetPlan,
  type Evaluation,
  type Goal,
  type NodeResult,
  type Plan,
  type Scale,
  type Tally,
} from "@/engine";
import type { Period } from "@/types/gradebook";
import { toProfile } from "./case-profile";
import { yearCase } from "./case-schema";

const shown = ({ average }: Tally, scale: Scale) =>
  average && averageFigure(average, scale);

const described = ({ outlook, pass }: Goal, scale: Scale) => ({
  outlook,
  needed: outlook === "final" ? null : neededFigure(pass.need, scale),
});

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

function describePlan({ rows }: Plan, scale: Scale) {
  return Object.fromEntries(
    Array.from(rows, ([{ node }, { points }]) => [
      node.id,
      neededFigure(points, scale) ?? averageFigure(points, scale),
    ]),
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
  const exam = examOf(evaluation);
  return {
    continuous: shown(exam.continuous.tally, scale),
    final: shown(exam.final.tally, scale),
    overall: shown(exam.tally, scale),
    status: exam.status,
    band: exam.honours?.outOfTwenty ?? null,
    simulated: exam.tally.simulated,
    bands: Object.fromEntries(
      exam.bands.map((band) => [band.outOfTwenty, described(band, scale)]),
    ),
    ...(profile.rules.resitFrom !== null && {
      reprieve: exam.reprieve !== undefined,
    }),
  };
}

export function describeEvaluation(evaluation: Evaluation) {
  const { profile, scale, year, yearly } = evaluation;
  const { creditsToMoveUp, resitUpTo } = profile.rules;
  const forTarget = targetPlan(evaluation);
  return {
    results: Object.fromEntries(
      [year, ...resultsUnder(year)]
        .filter(({ node }) => !isToAdd(node))
        .map((result) => [result.node.id, describeResult(result, evaluation)]),
    ),
    priorities: Object.values(rankPriorities(evaluation))
      .flat()
      .map(({ result, tag }) => [result.node.id, tag]),
    plan: describePlan(passPlan(evaluation), scale),
    ...(forTarget && { targetPlan: describePlan(forTarget, scale) }),
    ...((creditsToMoveUp ?? resitUpTo) !== null && {
      reprieve: year.reprieve !== undefined,
    }),
    ...(profile.type === "university"
      ? { credits: describeCredits(evaluation) }
      : {
          yearly: Object.fromEntries(
            yearly.map(({ subjects, tally }) => [
              subjects[0]!.node.id,
              shown(tally, scale),
            ]),
          ),
        }),
    ...(hasExam(profile) && { exam: describeExam(evaluation) }),
  };
}

/** Throws if the line is not a year. */
export function answerCase(line: unknown) {
  const year = parse(yearCase, line);
  return describeEvaluation(evaluate(toProfile(year), year.showImagined));
}
