// What is ahead of one level: for its pass, for the target, for a band.
import { levelsAbove } from "../levels";
import type { Evaluation, Goal, Verdict } from "../result";
import { leftIn, onlyLeftIn } from "../tally";
import { targetOf } from "../verdict";
import { askOf, levelName } from "./naming";
import type { Ask, GoalState, Remark } from "./remark";

/** Lower grades on some of it might do too, so the figure is only said to be enough. */
const isOnEach = ({ on }: Ask) => on === "each" || on === "nextTests";

/** What to score for a goal, or how it stands. */
export function stateOf(
  goal: Goal,
  { isOpenEnded }: Verdict,
  evaluation: Evaluation,
): Ask | GoalState {
  const { outlook, pass } = goal;
  const ask = outlook === "open" && askOf(goal, evaluation);
  if (ask) return ask;
  const isMet = outlook === "final" ? !pass.isMissed : outlook === "secured";
  if (isOpenEnded) return isMet ? "enough" : "short";
  if (outlook === "final") return isMet ? "reached" : "missed";
  return isMet ? "secured" : "lost";
}

function secured(verdict: Verdict, evaluation: Evaluation): Remark {
  if (verdict.kind === "year") return { code: "pass.securedYear" };
  if (verdict.kind === "exam") return { code: "pass.securedExam" };
  const isOpenAbove =
    targetOf(evaluation.year, evaluation)?.outlook === "open" ||
    levelsAbove(verdict, evaluation).some(
      ({ outlook, isOpenEnded }) => outlook !== "secured" || isOpenEnded,
    );
  return { code: isOpenAbove ? "pass.securedOwn" : "pass.secured" };
}

function lost(verdict: Verdict, evaluation: Evaluation): Remark {
  const how = leftIn(verdict.tally).some(({ kind }) => kind === "resit")
    ? ""
    : "WithoutResit";
  const ask = askOf(verdict, evaluation);
  return ask
    ? { code: `pass.wouldTake${how}`, ask }
    : { code: `pass.lost${how}` };
}

/** None when nothing is left. */
export function aheadOfPass(
  verdict: Verdict,
  evaluation: Evaluation,
): Remark[] {
  if (verdict.outlook === "final") return [];
  const state = stateOf(verdict, verdict, evaluation);
  if (typeof state === "object")
    return [
      { code: isOnEach(state) ? "pass.eachIsEnough" : "pass.open", ask: state },
    ];
  if (state !== "enough" && state !== "short")
    return [(state === "secured" ? secured : lost)(verdict, evaluation)];
  const left = verdict.kind === "subject" && onlyLeftIn(verdict.tally);
  return left && left.kind === "nextTest"
    ? [{ code: `pass.${state}Next`, limit: left.weight }]
    : [{ code: `pass.${state}` }];
}

/** `said` is what the line before asks for, which is not spelled out twice. */
export function aheadOfTarget(
  verdict: Verdict,
  evaluation: Evaluation,
  said?: Ask,
): Remark[] {
  const goal = targetOf(verdict, evaluation);
  if (!goal) return [];
  const about = {
    limit: goal.own.limit,
    level: levelName(verdict, evaluation),
  };
  const state = stateOf(goal, verdict, evaluation);
  if (typeof state === "string") {
    const lacksPass =
      goal.outlook === "final" && goal.pass.isMissed && !goal.own.isMissed;
    return [{ code: `target.${lacksPass ? "needsPass" : state}`, ...about }];
  }
  const ask = state.on === said?.on ? { ...state, on: null } : state;
  return [
    {
      code: isOnEach(ask) ? "target.eachIsEnough" : "target.open",
      ask,
      ...about,
    },
  ];
}
