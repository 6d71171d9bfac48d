// What is ahead of one level: for its pass, for the target, for a band.
import { levelsAbove } from "../levels";
import type { Evaluation, Goal, Verdict } from "../result";
import { leftIn, onlyLeftIn } from "../tally";
import { isSettled, targetOf } from "../verdict";
import { askOf, levelName } from "./naming";
import { justUnder } from "./reason";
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

/** What is left in it may still matter to the year's target, or to a level above. */
export function mattersAbove(
  verdict: Verdict,
  evaluation: Evaluation,
): boolean {
  return (
    targetOf(evaluation.year, evaluation)?.outlook === "open" ||
    !levelsAbove(verdict, evaluation).every(isSettled)
  );
}

function secured(verdict: Verdict, evaluation: Evaluation): Remark {
  if (verdict.kind === "year") return { code: "pass.securedYear" };
  if (verdict.kind === "exam") return { code: "pass.securedExam" };
  return {
    code: mattersAbove(verdict, evaluation)
      ? "pass.securedOwn"
      : "pass.secured",
  };
}

/** What is out of reach says that this is without a resit, unless it counts on one already. */
const resitSuffix = ({ tally }: Verdict) =>
  leftIn(tally).some(({ kind }) => kind === "resit") ? "" : "WithoutResit";

function lost(verdict: Verdict, evaluation: Evaluation): Remark {
  const ask = askOf(verdict, evaluation) ?? undefined;
  return {
    code: `pass.${ask ? "wouldTake" : "lost"}${resitSuffix(verdict)}`,
    ask,
  };
}

/** For a level above, whose pass is out of reach. */
export function lostAbove(level: Verdict): Remark["code"] {
  return level.isOpenEnded ? "level.short" : `level.lost${resitSuffix(level)}`;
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
    const mayBeNear = state === "missed" && about.limit !== verdict.threshold;
    return [
      { code: `target.${lacksPass ? "needsPass" : state}`, ...about },
      ...(mayBeNear ? justUnder(goal.own, evaluation.scale) : []),
    ];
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
