// The least grade on one item with which a level passes. With that item ungraded and
// all else that is left taken away, this is the level's needed average.
import type {
  ExamList,
  GradeNode,
  GradedItem,
  NodePath,
} from "@/types/gradebook";
import { evaluate } from "./evaluate";
import { held, judgeSides, sidesOf } from "./exam";
import { branchesAlong } from "./lookup";
import { forecastOf } from "./needed";
import type { Evaluation, Forecast, NodeResult } from "./result";
import { effectiveGrade, tallyItems } from "./tally";

function gradedAndTried<Item extends GradedItem>(
  items: Item[],
  triedId: string | null,
  showImagined: boolean,
): Item[] {
  return items.flatMap((item) => {
    if (item.id === triedId) {
      return { ...item, realGrade: null, imaginedGrade: null };
    }
    return effectiveGrade(item, showImagined) === null ? [] : item;
  });
}

/** From the subject at `path` up to the year. "Secured" is any grade, and "unreachable" none. */
export function leastGrades(
  evaluation: Evaluation,
  path: NodePath,
  triedId: string,
): Forecast[] {
  const { showImagined, scale } = evaluation;
  const along = new Set<NodeResult>(branchesAlong(evaluation, path));

  function pruned<Node extends GradeNode>(result: NodeResult<Node>): Node {
    const { node, children, tally } = result;
    const holdsTried = node.kind === "year" || along.has(result);
    if (tally.leftCount === 0 && !holdsTried) return node;
    if (node.kind === "subject") {
      const id = holdsTried ? triedId : null;
      const assessments = gradedAndTried(node.assessments, id, showImagined);
      return { ...node, weightMode: "coef", assessments };
    }
    const kept = children.filter(
      (child) => child.tally.average !== null || along.has(child),
    );
    return { ...node, children: kept.map(pruned) };
  }

  const soFar = evaluate(pruned(evaluation.year), showImagined, evaluation);
  return [soFar.year, ...branchesAlong(soFar, path)]
    .map((result) => forecastOf(result, scale))
    .reverse();
}

/** The same for an item of the exam. Null if it cannot give the exam a result, or move it. */
export function leastExamGrade(
  evaluation: Evaluation,
  list: ExamList,
  triedId: string,
): Forecast | null {
  const { profile, scale, showImagined } = evaluation;
  const sides = sidesOf(evaluation);
  const [own, other] =
    list === "papers"
      ? (["final", "continuous"] as const)
      : (["continuous", "final"] as const);
  const isOtherMissing =
    sides[other].weight > 0 && sides[other].tally.average === null;
  if (sides[own].weight === 0 || isOtherMissing) return null;

  const items = gradedAndTried(profile[list], triedId, showImagined);
  const soFar = {
    ...sides,
    [own]: { ...sides[own], tally: tallyItems(items, scale, showImagined, 0) },
    [other]: { ...sides[other], tally: held(sides[other].tally) },
  };
  return judgeSides(soFar, evaluation).bands[0] ?? null;
}
