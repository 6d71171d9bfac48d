import type { Subject } from "@/types/gradebook";
import { divide, exact, multiply } from "./exact";
import { boundFor, higherNeed, outlookOf } from "./needed";
import { missingPercent } from "./percent";
import type {
  Bound,
  Evaluation,
  Minimum,
  NodeResult,
  StatusReason,
} from "./result";
import { bestPoints, isWorse, toPoints, type Scale } from "./scale";
import { STATUS_BY_RULE, judgeAverage, misses } from "./status";
import { effectiveGrade, tallyItems } from "./tally";

export type Context = Pick<Evaluation, "profile" | "showImagined" | "scale">;

export const NONE: never[] = [];

function minimumOnScale({ item, limit }: Minimum, scale: Scale) {
  return divide(
    multiply(toPoints(scale, limit), exact(bestPoints(scale))),
    exact(bestPoints(scale, item.maxScore)),
  );
}

/** The highest bound among the assessments' own minimums. */
function minimumBound(node: Subject, { scale, showImagined }: Context) {
  const { assessments } = node;
  let highest: Extract<Bound, Minimum> | null = null;
  for (let index = 0; index < assessments.length; index++) {
    const item = assessments[index]!;
    if (item.minimum === null) continue;
    const grade = effectiveGrade(item, showImagined);
    if (grade !== null && !isWorse(scale, grade, item.minimum)) continue;
    const minimum = { node, item, limit: item.minimum };
    const needed = grade === null ? minimumOnScale(minimum, scale) : null;
    highest = higherNeed(highest, { rule: "minimum", ...minimum, needed });
  }
  return highest;
}

export function evaluateSubject(
  node: Subject,
  threshold: number,
  context: Context,
): NodeResult<Subject> {
  const { profile, scale, showImagined } = context;
  const floor = profile.rules.floorGrade;
  const missing = missingPercent(node);
  const tally = tallyItems(node.assessments, scale, showImagined, missing);
  const { average } = tally;
  const minimum = minimumBound(node, context);
  const underMinimum = minimum?.needed === null ? minimum : null;
  const reason: StatusReason = underMinimum
    ? { rule: "underMinimum", cause: underMinimum }
    : judgeAverage(average, threshold, scale);
  const own = boundFor("threshold", node, tally, threshold, scale);
  const need = higherNeed(own, minimum);
  return {
    node,
    weight: node.weight,
    children: NONE,
    threshold,
    tally,
    status: STATUS_BY_RULE[reason.rule],
    reason,
    outlook: outlookOf(tally, need, scale),
    need,
    underFloor:
      floor !== null && average !== null && misses(average, floor, scale)
        ? [{ node, average, limit: floor }]
        : NONE,
    underMinimum,
    floorBound:
      floor === null
        ? minimum
        : higherNeed(boundFor("floor", node, tally, floor, scale), minimum),
  };
}
