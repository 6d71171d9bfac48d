// What must hold for a pass. A status reads whether each is missed now, and a needed average what each needs.
import type { Assessment, GradeNode } from "@/types/gradebook";
import { lowestReaching } from "./curve";
import { compare, type Exact } from "./exact";
import { compareNeeds, type Need } from "./need";
import { toPoints, type Scale } from "./scale";
import { NONE, type Tally } from "./tally";

export type Owner = GradeNode | { kind: "yearly" | "exam"; name: string };

interface Shared {
  owner: Owner;
  tally: Tally;
  /** As the grades stand. Nothing is missed without an average. */
  isMissed: boolean;
  need: Need;
  members: readonly Condition[];
}

/** An average reaches a limit. */
export interface Reach extends Shared {
  rule: "threshold" | "floor" | "minimum" | "target" | "finalFloor";
  /** As it was typed, and in points. */
  limit: number;
  points: Exact;
  item: Assessment | null;
}

/** Its members hold, but for a number that may be missed. */
export interface AllOf extends Shared {
  rule: "pass" | "floors" | "minimums" | "children" | "units" | "subjects";
  allowed: number;
  /** A member is missed, and that is allowed. */
  isExcused: boolean;
  /** The member whose need is its own. */
  setBy: Condition | null;
}

export type Condition = Reach | AllOf;

/** For a limit that is not a grade on the scale, such as a minimum. */
export function reachPoints(
  rule: Reach["rule"],
  owner: Owner,
  tally: Tally,
  limit: number,
  points: Exact,
  item: Assessment | null,
): Reach {
  return {
    rule,
    owner,
    tally,
    isMissed: tally.average !== null && compare(tally.average, points) < 0,
    need: lowestReaching(tally, points),
    members: NONE,
    limit,
    points,
    item,
  };
}

export function reach(
  rule: Reach["rule"],
  owner: Owner,
  tally: Tally,
  limit: number,
  scale: Scale,
): Reach {
  return reachPoints(rule, owner, tally, limit, toPoints(scale, limit), null);
}

/** On a tie the first stands, so that the plainest reason is the one shown. */
function hardest(
  members: readonly Condition[],
  skipped: number,
): Condition | null {
  if (skipped >= members.length) return null;
  if (skipped > 0) {
    return [...members].sort((a, b) => compareNeeds(b.need, a.need))[skipped]!;
  }
  let found = members[0]!;
  for (let index = 1; index < members.length; index++) {
    const member = members[index]!;
    if (compareNeeds(member.need, found.need) > 0) found = member;
  }
  return found;
}

/** `allowed` may be missed in the end, and `allowedNow` while some have no average. */
export function allBut(
  rule: AllOf["rule"],
  owner: Owner,
  tally: Tally,
  members: readonly Condition[],
  allowed: number,
  allowedNow: number,
): AllOf {
  let missed = 0;
  for (let index = 0; index < members.length; index++) {
    if (members[index]!.isMissed) missed++;
  }
  const setBy = hardest(members, allowed);
  return {
    rule,
    owner,
    tally,
    isMissed: missed > allowedNow,
    need: setBy === null ? "any" : setBy.need,
    members,
    allowed,
    isExcused: missed > 0 && missed <= allowedNow,
    setBy,
  };
}

export function allOf(
  rule: AllOf["rule"],
  owner: Owner,
  tally: Tally,
  members: readonly Condition[],
): AllOf {
  return allBut(rule, owner, tally, members, 0, 0);
}

/** Of `count` subjects, `most` may fail, but always fewer than half. */
export function mayFail(most: number, count: number): number {
  return Math.max(0, Math.min(most, Math.floor((count - 1) / 2)));
}

/** A pupil's subjects pass, but for up to `most`. */
export function subjectsPass(
  owner: Owner,
  tally: Tally,
  passes: readonly Condition[],
  most: number,
): AllOf {
  const graded = passes.filter((pass) => pass.tally.average !== null);
  return allBut(
    "subjects",
    owner,
    tally,
    passes,
    mayFail(most, passes.length),
    mayFail(most, graded.length),
  );
}

export const isReach = (condition: Condition): condition is Reach =>
  "limit" in condition;
