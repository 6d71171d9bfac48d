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
  resultAt,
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
import { entryAt, itemsAt, putSitting } from "@/gradebook";
import type { Branch, Period } from "@/types/gradebook";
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

function pathTo(children: readonly Branch[], id: string): string[] {
  for (const child of children) {
    const below = child.kind === "subject" ? [] : pathTo(child.children, id);
    if (child.id === id || below.length > 0) return [child.id, ...below];
  }
  return [];
}

/** A resit may be tried before it is saved. A level that does not count is left out. */
function describeLeast(
  { profile, showImagined, scale }: Evaluation,
  { subject, index, resit }: NonNullable<YearCase["tryOut"]>,
) {
  const place = pathTo(profile.children, subject);
  const itemId =
    index === null ? null : (itemsAt(profile, place)[index]?.id ?? "");
  const slot = { place, itemId, isResit: resit };
  const evaluation = evaluate(putSitting(slot, {})(profile), showImagined);
  const tried = entryAt(evaluation.profile, slot);
  if (!tried) throw new Error("tryOut names no sitting");
  const least = leastGrades(evaluation, place, tried.sitting);
  return Object.fromEntries(
    [profile.id, ...place].reverse().flatMap((id, level) => {
      if (!resultAt(evaluation, place.slice(0, place.length - level)))
        return [];
      const need = least[level] ?? "none";
      const grade = neededFigure(need, scale, tried.maxScore) ?? "any";
      return [[id, isInReach(need, scale) ? grade : "none"]];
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
