// What a badge says.
import { isBarrier } from "../conditions";
import { failsAllowed } from "../parent";
import { reprieveOf } from "../reprieve";
import type { Evaluation, Status, Verdict } from "../result";

export type StatusWord =
  Status | "blockedByMinimum" | "movesUp" | "withDebts" | "toResits";

export interface Standing {
  word: StatusWord;
  isProvisional: boolean;
  simulated: boolean;
}

function wordOf(verdict: Verdict, evaluation: Evaluation): StatusWord {
  const { status, pass } = verdict;
  const reprieve = reprieveOf(verdict, evaluation);
  if (reprieve)
    return reprieve.rule === "creditsToMoveUp" ? "withDebts" : "toResits";
  if (status === "blockedByFloor") {
    const barrier = pass.members.find(
      (each) => each.isMissed && isBarrier(each),
    );
    return barrier?.rule === "minimums" ? "blockedByMinimum" : status;
  }
  const movesUp =
    status === "passedByCompensation" &&
    pass.owner.kind === "year" &&
    failsAllowed(evaluation.profile) !== null;
  return movesUp ? "movesUp" : status;
}

export function standingOf(verdict: Verdict, evaluation: Evaluation): Standing {
  const { tally, isOpenEnded } = verdict;
  return {
    word: wordOf(verdict, evaluation),
    isProvisional: tally.leftCount > 0 || isOpenEnded,
    simulated: tally.simulated,
  };
}
