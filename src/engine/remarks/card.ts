// The few lines of a card.
import { levelsAbove, madeUpBy } from "../levels";
import { passPlan } from "../plan";
import type { Evaluation, ExamResult, NodeResult, Verdict } from "../result";
import { isSettled } from "../verdict";
import { aheadOfPass, aheadOfTarget, lostAbove, mattersAbove } from "./ahead";
import { askOf, levelName } from "./naming";
import { hardestCondition, mainReason } from "./reason";
import type { Remark } from "./remark";

export interface Lines {
  remarks: Remark[];
  /** They rest on an imagined grade that the node's own figure does not. */
  simulated: boolean;
}

/** What the plan asks of it beyond its own pass, or else what makes up for it, or else what is lost above it. */
function fromAbove(
  result: NodeResult,
  evaluation: Evaluation,
): [Verdict, Remark] | undefined {
  const mayBePlanned =
    result.children.length === 0 && result.outlook !== "final";
  const planned = mayBePlanned
    ? passPlan(evaluation).rows.get(result)
    : undefined;
  const ask = planned && askOf(result, evaluation, planned.points);
  if (
    planned?.raisedBy &&
    ask &&
    ask.grade !== askOf(result, evaluation)?.grade
  )
    return [planned.raisedBy, { code: "plan.asks", ask: { ...ask, on: null } }];
  const above =
    !isSettled(result) &&
    (result.outlook === "final" || !mattersAbove(result, evaluation)) &&
    madeUpBy(result, evaluation);
  if (above) return [above, { code: "level.makesUp" }];
  const lost =
    result.outlook === "secured" &&
    levelsAbove(result, evaluation).find(
      ({ outlook }) => outlook === "unreachable",
    );
  return lost ? [lost, { code: lostAbove(lost) }] : undefined;
}

/** The reason, where the figure does not explain the badge, then the pass and the target. */
export function cardLines(result: NodeResult, evaluation: Evaluation): Lines {
  const pass = aheadOfPass(result, evaluation);
  const setBy =
    pass[0]?.code === "pass.eachIsEnough"
      ? hardestCondition(result, evaluation)
      : [];
  const reason = mainReason(result, evaluation);
  const remarks: Remark[] = [
    ...reason,
    ...pass,
    ...setBy
      .filter(
        ({ causes }) =>
          String(causes?.[0]?.path) !== String(reason[0]?.causes?.[0]?.path),
      )
      .map(({ causes }): Remark => ({ code: "setBy", causes })),
  ];
  const target = aheadOfTarget(result, evaluation, pass[0]?.ask);
  const [level, remark] = fromAbove(result, evaluation) ?? [];
  if (!level || !remark)
    return { remarks: [...remarks, ...target], simulated: false };
  return {
    remarks: [
      ...remarks,
      { ...remark, level: levelName(level, evaluation) },
      ...target,
    ],
    simulated:
      !result.tally.simulated &&
      (remark.ask ? evaluation.year : level).tally.simulated,
  };
}

/** For the exam's summary: what the pass needs or, once that is secured, the next band. */
export function examLines(exam: ExamResult, evaluation: Evaluation): Remark[] {
  const next =
    exam.outlook === "secured" &&
    exam.bands.find(({ outlook }) => outlook === "open");
  const ask = next && askOf(next, evaluation);
  const ahead: Remark[] =
    next && ask
      ? [{ code: "band.open", band: next.name, ask }]
      : aheadOfPass(exam, evaluation);
  if (exam.holdsTerms) return [...ahead, { code: "ifHeld" }];
  return [
    ...(exam.tally.average ? mainReason(exam, evaluation) : []),
    ...ahead,
  ];
}
