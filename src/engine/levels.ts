// Finding a result, and the levels that it counts in.
import type { Branch } from "@/types/gradebook";
import { examAboveTerms } from "./exam";
import { subjectsMustPass } from "./parent";
import type { Evaluation, NodeResult, Verdict, YearlyResult } from "./result";
import { isSettled, oncePer } from "./verdict";
import { subjectKey } from "./yearly";

/** In the order of the screens, each before its own children. */
export function resultsUnder({ children }: NodeResult): NodeResult<Branch>[] {
  return children.flatMap((child) => [child, ...resultsUnder(child)]);
}

/** Each result by its id, followed by those above it up to the year. */
const lineages = oncePer(({ year }) => {
  const found = new Map<string, NodeResult[]>();
  function visit(result: NodeResult, above: NodeResult[]): void {
    const lineage = [result].concat(above);
    found.set(result.node.id, lineage);
    result.children.forEach((child) => visit(child, lineage));
  }
  visit(year, []);
  return found;
});

/** None if it does not count. */
export function resultOf(
  id: string,
  evaluation: Evaluation,
): NodeResult | undefined {
  return lineages(evaluation).get(id)?.[0];
}

/** From its parent up to the year. */
export function ancestorsOf(id: string, evaluation: Evaluation): NodeResult[] {
  return lineages(evaluation).get(id)?.slice(1) ?? [];
}

/** A pupil's subject over the year, where that must pass. */
export function yearlyAbove(
  node: NodeResult["node"],
  { profile, yearly }: Evaluation,
): YearlyResult | undefined {
  return node.kind === "subject" && subjectsMustPass(profile)
    ? yearly.find(({ key }) => key === subjectKey(node))
    : undefined;
}

/** The nearest first. */
export function levelsAbove(
  verdict: Verdict,
  evaluation: Evaluation,
): Verdict[] {
  if (verdict.kind === "exam") return [];
  if (verdict.kind === "year") return examAboveTerms(evaluation);
  const top = [evaluation.year, ...examAboveTerms(evaluation)];
  if (verdict.kind === "yearly") return top;
  const yearly = yearlyAbove(verdict.node, evaluation);
  return [
    ...ancestorsOf(verdict.node.id, evaluation).slice(0, -1),
    ...(yearly ? [yearly] : []),
    ...top,
  ];
}

/** The nearest level above that is settled, and so makes up for it. */
export function madeUpBy(
  { node }: NodeResult,
  evaluation: Evaluation,
): NodeResult | undefined {
  return ancestorsOf(node.id, evaluation)
    .slice(subjectsMustPass(evaluation.profile) ? -1 : 0)
    .find(isSettled);
}
