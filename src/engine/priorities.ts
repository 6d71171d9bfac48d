import type { NodePath } from "@/types/gradebook";
import type { Evaluation } from "./evaluate";
import { add, divide, exact, type Exact } from "./exact";
import { compareMarks } from "./needed";
import type { NodeResult } from "./result";
import { roundNeeded } from "./rounding";
import { isPass } from "./status";

export type Tag = "focus" | "watch" | "relax";

export interface Priority {
  result: NodeResult;
  /** From the year down to its parent. */
  ancestors: NodeResult[];
  path: NodePath;
}

export interface Priorities {
  /** Something is left: the highest needed average first. */
  ahead: Priority[];
  /** Nothing is left: those not passed first. */
  finished: Priority[];
}

function neededOf(result: NodeResult): Exact | null {
  return result.need?.mark ?? null;
}

export function tagOf(result: NodeResult, scale: number): Tag {
  if (result.outlook === "final") {
    return isPass(result.status) ? "relax" : "focus";
  }
  if (result.outlook === "secured") return "relax";
  const focusFrom = add(
    exact(result.threshold),
    divide(exact(scale), exact(10)),
  );
  return result.outlook === "unreachable" ||
    compareMarks(neededOf(result), focusFrom) >= 0
    ? "focus"
    : "watch";
}

function needsMore(parent: NodeResult, result: NodeResult): boolean {
  if (parent.outlook === "secured") return false;
  const own = neededOf(result);
  const parents = neededOf(parent);
  if (own === null || parents === null || result.outlook === "secured")
    return true;
  return Number(roundNeeded(parents)) > Number(roundNeeded(own));
}

/**
 * The level above that makes a node's own figure misleading: a subject's unit or
 * term if it needs more, or for anything secured, whichever still needs the most.
 */
export function demandingAncestor(
  result: NodeResult,
  ancestors: NodeResult[],
): NodeResult | undefined {
  const parent = ancestors[ancestors.length - 1];
  if (!parent || result.outlook === "final") return undefined;
  if (result.node.kind === "subject" && needsMore(parent, result))
    return parent;
  if (result.outlook !== "secured") return undefined;
  return ancestors
    .filter(({ outlook }) => outlook === "open")
    .sort((a, b) => compareMarks(neededOf(a), neededOf(b)))
    .pop();
}

export function rankPriorities({ year }: Evaluation): Priorities {
  const ahead: Priority[] = [];
  const missed: Priority[] = [];
  const passed: Priority[] = [];

  function collect(
    parent: NodeResult,
    parentPath: NodePath,
    above: NodeResult[],
  ): void {
    const ancestors = [...above, parent];
    for (const result of parent.children) {
      const path = [...parentPath, result.node.id];
      if (result.node.kind !== "period") {
        const finished = isPass(result.status) ? passed : missed;
        const list = result.outlook === "final" ? finished : ahead;
        list.push({ result, ancestors, path });
      }
      collect(result, path, ancestors);
    }
  }
  collect(year, [], []);

  ahead.sort((a, b) => compareMarks(neededOf(b.result), neededOf(a.result)));
  return { ahead, finished: missed.concat(passed) };
}
