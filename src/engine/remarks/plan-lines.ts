// What Priorities says: on its card, and under each row.
import { compare } from "../exact";
import { levelsAbove, madeUpBy, yearlyAbove } from "../levels";
import { isInReach, isSecured } from "../need";
import { passPlan, pools, targetPlan, type Plan } from "../plan";
import { tagFinished } from "../priorities";
import type { Evaluation, NodeResult } from "../result";
import { neededFigure } from "../rounding";
import { isFail, isPass, isSettled, targetOf } from "../verdict";
import { aheadOfPass, aheadOfTarget, lostAbove } from "./ahead";
import { askOf, levelName } from "./naming";
import { mainReason } from "./reason";
import type { Ask, Remark } from "./remark";

/** The highest figure that the plan counts on outside its rows. It names the period, if that is all there is. */
function elsewhereIn(
  { elsewhere }: Plan,
  evaluation: Evaluation,
): Pick<Remark, "ask" | "level"> | undefined {
  const { scale, year } = evaluation;
  const grade = neededFigure(
    [...elsewhere.values()].sort(compare).pop() ?? "any",
    scale,
  );
  if (grade === null) return undefined;
  const period =
    elsewhere.size === 1 &&
    year.children.find(({ tally }) => elsewhere.has(tally));
  return {
    ask: { grade, maxScore: scale.max, on: null, path: [], weight: 0 },
    level: period ? levelName(period, evaluation) : undefined,
  };
}

function forTarget(evaluation: Evaluation): Remark[] {
  const { year } = evaluation;
  const [goal, plan] = [targetOf(year, evaluation), targetPlan(evaluation)];
  if (goal?.outlook !== "open" || !plan?.rows.size)
    return aheadOfTarget(year, evaluation);
  const elsewhere = elsewhereIn(plan, evaluation);
  return [
    {
      code: elsewhere ? "plan.targetWith" : "plan.target",
      limit: goal.own.limit,
      ...elsewhere,
    },
  ];
}

/** What scoring the figures leads to. */
export function planLines(evaluation: Evaluation): Remark[] {
  const { year } = evaluation;
  const plan = passPlan(evaluation);
  const elsewhere = elsewhereIn(plan, evaluation);
  const hasFigures = [...plan.rows.values()].some(
    ({ points }) => !isSecured(points),
  );
  const isOpen = year.outlook === "open";
  const figures = !elsewhere ? "" : hasFigures ? "With" : "Only";
  const promise: Remark = {
    code: `plan.${isOpen ? "passes" : "partly"}${figures}`,
    ...elsewhere,
  };
  return [
    ...(isOpen || year.outlook === "secured"
      ? []
      : mainReason(year, evaluation)),
    ...(isOpen ? [] : aheadOfPass(year, evaluation)),
    ...(hasFigures || elsewhere ? [promise] : []),
    ...forTarget(evaluation),
  ];
}

/** Its second figure, and whose average that is for. None where the first figure already does. */
function targetLine(
  row: NodeResult,
  first: Ask | null,
  evaluation: Evaluation,
): Remark[] {
  const planned = targetPlan(evaluation)?.rows.get(row);
  const own = targetOf(row, evaluation)?.own;
  if (!planned || !own) return [];
  // No figure is for the year's target once the card has called that lost.
  const forYear =
    targetOf(evaluation.year, evaluation)?.outlook === "open" &&
    planned.raisedBy;
  const about = {
    limit: own.limit,
    level: levelName(forYear || row, evaluation),
  };
  const ask = askOf(row, evaluation, forYear ? planned.points : planned.alone);
  if (ask && ask.grade !== first?.grade)
    return [
      {
        code: "target.open",
        ask: first ? { ...ask, on: null } : ask,
        ...about,
      },
    ];
  return isInReach(own.need, evaluation.scale)
    ? []
    : [{ code: row.isOpenEnded ? "target.short" : "target.lost", ...about }];
}

function finishedLines(result: NodeResult, evaluation: Evaluation): Remark[] {
  const yearly = yearlyAbove(result.node, evaluation);
  const above =
    isFail(result) &&
    tagFinished(result, evaluation) === "relax" &&
    (madeUpBy(result, evaluation) ?? (yearly && isSettled(yearly) && yearly));
  const lines: Remark[] = mainReason(result, evaluation);
  if (above)
    lines.push({ code: "level.makesUp", level: levelName(above, evaluation) });
  if (yearly && isFail(yearly) && isPass(result))
    lines.push({ code: "level.short", level: "yearly" });
  return lines;
}

/** An item's figure, if it asks for one, and the lines under its name. */
export function priorityLines(
  result: NodeResult,
  evaluation: Evaluation,
): { ask: Ask | null; remarks: Remark[] } {
  const { outlook } = result;
  if (outlook === "final")
    return { ask: null, remarks: finishedLines(result, evaluation) };
  const planned = passPlan(evaluation).rows.get(result);
  const isTold =
    outlook === "unreachable" || (planned && outlook === "secured");
  const remarks = isTold ? aheadOfPass(result, evaluation) : [];
  if (!planned)
    return {
      ask: outlook === "open" ? askOf(result, evaluation) : null,
      remarks,
    };

  const ask = askOf(result, evaluation, planned.points);
  const alone = askOf(result, evaluation, planned.alone);
  if (planned.raisedBy && ask?.grade !== alone?.grade) {
    const level = levelName(planned.raisedBy, evaluation);
    remarks.push(
      alone && outlook === "open"
        ? { code: "plan.alone", level, ask: { ...alone, on: null } }
        : { code: "plan.raised", level },
    );
  }
  const yearly = yearlyAbove(result.node, evaluation);
  if (yearly?.outlook === "unreachable" && outlook !== "unreachable")
    remarks.push({ code: lostAbove(yearly), level: "yearly" });
  const helped =
    !ask &&
    levelsAbove(result, evaluation).find(
      (level) => level.outlook === "open" && pools(level, evaluation),
    );
  if (helped)
    remarks.push({ code: "plan.helps", level: levelName(helped, evaluation) });
  return { ask, remarks: [...remarks, ...targetLine(result, ask, evaluation)] };
}
