import type { Branch, NodePath } from "@/types/gradebook";
import type { Evaluation, NodeResult } from "./result";

/** The results from a period down to the node at `path`, as far as they exist. */
export function branchesAlong(
  { year }: Evaluation,
  path: NodePath,
): NodeResult<Branch>[] {
  const along: NodeResult<Branch>[] = [];
  for (const id of path) {
    const { children } = along[along.length - 1] ?? year;
    const next = children.find(({ node }) => node.id === id);
    if (!next) break;
    along.push(next);
  }
  return along;
}

export function resultAt(
  evaluation: Evaluation,
  path: NodePath,
): NodeResult | undefined {
  return [evaluation.year, ...branchesAlong(evaluation, path)][path.length];
}

/** The results above a node, from the year down to its parent. */
export function ancestorsOf(
  evaluation: Evaluation,
  path: NodePath,
): NodeResult[] {
  const along = [evaluation.year, ...branchesAlong(evaluation, path)];
  return along.slice(0, path.length);
}

/** The results from a child of `from` down to the deepest one that is wanted. Empty if none is. */
export function routeTo(
  from: NodeResult,
  isWanted: (result: NodeResult) => boolean,
): NodeResult<Branch>[] {
  for (const child of from.children) {
    const below = routeTo(child, isWanted);
    if (below.length > 0 || isWanted(child)) return [child, ...below];
  }
  return [];
}
