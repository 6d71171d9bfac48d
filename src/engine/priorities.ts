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
  parent: NodeResult;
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

/** Whether a subject's own figure would mislead, because its unit or term asks for more. */
export function parentNeedsMore({
  result,
  parent,
}: Pick<Priority, "result" | "parent">): boolean {
  if (result.node.kind !== "subject" || result.outlook === "final")
    return false;
  if (parent.outlook === "secured") return false;
  const own = neededOf(result);
  const parents = neededOf(parent);
  if (own === null || parents === null || result.outlook === "secured") {
    return true;
  }
  return Number(roundNeeded(parents)) > Number(roundNeeded(own));
}

export function rankPriorities({ year }: Evaluation): Priorities {
  const ahead: Priority[] = [];
  const missed: Priority[] = [];
  const passed: Priority[] = [];

  function collect(parent: NodeResult, parentPath: NodePath): void {
    for (const result of parent.children) {
      const path = [...parentPath, result.node.id];
      if (result.node.kind !== "period") {
        const finished = isPass(result.status) ? passed : missed;
        const list = result.outlook === "final" ? finished : ahead;
        list.push({ result, parent, path });
      }
      collect(result, path);
    }
  }
  collect(year, []);

  ahead.sort((a, b) => compareMarks(neededOf(b.result), neededOf(a.result)));
  return { ahead, finished: missed.concat(passed) };
}
