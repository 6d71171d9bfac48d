import type { Branch, NodePath } from "@/types/gradebook";
import { add, exact, over, type Exact } from "./exact";
import { compareNeeded, forecastOf, targetForecast } from "./needed";
import type { Evaluation, Forecast, NodeResult } from "./result";
import { bestPoints, turn, type Scale } from "./scale";
import { isPass } from "./status";

export type Tag = "focus" | "watch" | "relax";

export interface Priority {
  result: NodeResult<Branch>;
  /** From the year down to its parent. */
  ancestors: NodeResult[];
  path: NodePath;
  tag: Tag;
}

export interface Priorities {
  /** Something is left: the highest needed average first. */
  ahead: Priority[];
  /** Nothing is left: those not passed first. */
  finished: Priority[];
}

/** `aim` is in points. Focus starts a tenth of the scale past it. */
function tagFor({ outlook, needed }: Forecast, aim: number, scale: Scale): Tag {
  if (outlook === "secured") return "relax";
  const focusFrom = add(exact(aim), over(exact(bestPoints(scale)), 10));
  return outlook === "unreachable" || compareNeeded(needed, focusFrom) >= 0
    ? "focus"
    : "watch";
}

interface Rank {
  tag: Tag;
  needed: Exact | null;
  /** With a target, a pass in danger still comes first. */
  isPassAtRisk: boolean;
}

function rankOf(result: NodeResult, evaluation: Evaluation): Rank {
  const { scale, profile } = evaluation;
  const pass = forecastOf(result, scale);
  const threshold = turn(scale, result.threshold);
  const tag = tagFor(pass, threshold, scale);
  const target = targetForecast(result, evaluation);
  if (!target) return { tag, needed: pass.needed, isPassAtRisk: false };

  const aim = turn(scale, profile.rules.target ?? result.threshold);
  const isPassAtRisk = tag === "focus";
  return {
    tag: isPassAtRisk ? tag : tagFor(target, Math.max(aim, threshold), scale),
    needed: target.needed,
    isPassAtRisk,
  };
}

export function rankPriorities(evaluation: Evaluation): Priorities {
  const ahead: (Priority & Rank)[] = [];
  const missed: Priority[] = [];
  const passed: Priority[] = [];

  function collect(ancestors: NodeResult[], parentPath: NodePath): void {
    for (const result of ancestors[ancestors.length - 1]!.children) {
      const path = [...parentPath, result.node.id];
      if (result.node.kind !== "period") {
        const row = { result, ancestors, path };
        if (result.outlook !== "final") {
          ahead.push({ ...row, ...rankOf(result, evaluation) });
        } else if (isPass(result.status)) passed.push({ ...row, tag: "relax" });
        else missed.push({ ...row, tag: "focus" });
      }
      if (result.children.length > 0) collect([...ancestors, result], path);
    }
  }
  collect([evaluation.year], []);

  ahead.sort(
    (a, b) =>
      Number(b.isPassAtRisk) - Number(a.isPassAtRisk) ||
      compareNeeded(b.needed, a.needed),
  );
  return { ahead, finished: missed.concat(passed) };
}
