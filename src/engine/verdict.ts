import {
  allOf,
  isBarrier,
  isReach,
  reach,
  type AllOf,
  type Condition,
  type Owner,
} from "./conditions";
import { levelOf } from "./level-names";
import { outlookOf } from "./need";
import type {
  Context,
  Evaluation,
  Goal,
  Judged,
  Standing,
  Status,
} from "./result";
import { toPoints } from "./scale";
import type { Tally } from "./tally";

/** What a level takes from those above it. */
export interface Setting extends Context {
  threshold: number;
  isOpenEnded: boolean;
}

function statusOf({ tally, members, isMissed }: AllOf): Status {
  if (tally.average === null) return "incomplete";
  if (isMissed) {
    return members.some((each) => each.isMissed && isBarrier(each))
      ? "blockedByFloor"
      : "failed";
  }
  return members.some((each) => !isReach(each) && each.isExcused)
    ? "passedByCompensation"
    : "passed";
}

function standingOf(status: Status, { owner, members }: AllOf): Standing {
  if (status === "blockedByFloor") {
    const barrier = members.find((each) => each.isMissed && isBarrier(each));
    return barrier?.rule === "minimums" ? "blockedByMinimum" : status;
  }
  const movesUp =
    status === "passedByCompensation" &&
    owner.kind === "year" &&
    members.some((each) => each.rule === "subjects" && each.isExcused);
  return movesUp ? "movesUp" : status;
}

export function reachesPass(
  owner: Owner,
  tally: Tally,
  { threshold, scale }: Setting,
) {
  return reach(
    "threshold",
    owner,
    tally,
    threshold,
    toPoints(scale, threshold),
  );
}

export function reachesFloor(
  owner: Owner,
  tally: Tally,
  { profile, scale }: Context,
) {
  const floor = profile.rules.floorGrade;
  return floor === null
    ? null
    : reach("floor", owner, tally, floor, toPoints(scale, floor));
}

export function judge(
  owner: Owner,
  tally: Tally,
  own: Goal["own"],
  others: (Condition | null)[],
  { profile, threshold, isOpenEnded, scale }: Setting,
): Judged {
  const conditions = [own, ...others].filter((each) => each !== null);
  const pass = allOf("pass", owner, tally, conditions);
  const status = statusOf(pass);
  return {
    name: owner.name,
    level: levelOf(owner, profile),
    tally,
    threshold,
    target: profile.rules.target,
    pass,
    own,
    status,
    standing: standingOf(status, pass),
    outlook: outlookOf(pass, scale),
    isOpenEnded,
  };
}

/** A pass with one more condition: its own average reaches the target. Null with no target. */
export function targetOf(
  { pass: { owner, tally, members }, target }: Judged,
  { scale }: Context,
) {
  if (target === null) return null;
  const own = reach("target", owner, tally, target, toPoints(scale, target));
  const pass = allOf("pass", owner, tally, [own, ...members]);
  return { pass, own, outlook: outlookOf(pass, scale) };
}

export function isPass({ status }: Judged): boolean {
  return status === "passed" || status === "passedByCompensation";
}

export function isFail({ status }: Judged): boolean {
  return status === "failed" || status === "blockedByFloor";
}

/** Its status holds only "so far". */
export function isProvisional({ tally, isOpenEnded }: Judged): boolean {
  return tally.leftCount > 0 || isOpenEnded;
}

/** It passes whatever is scored on what is left. */
export function isSettled(verdict: Judged): boolean {
  const { outlook, isOpenEnded } = verdict;
  return (
    !isOpenEnded &&
    (outlook === "secured" || (outlook === "final" && isPass(verdict)))
  );
}

/** Works a thing out once for each evaluation, however many rows and cards ask. */
export function oncePer<Value>(work: (evaluation: Evaluation) => Value) {
  const known = new WeakMap<Evaluation, Value>();
  return (evaluation: Evaluation): Value => {
    if (!known.has(evaluation)) known.set(evaluation, work(evaluation));
    return known.get(evaluation)!;
  };
}
