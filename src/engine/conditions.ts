// What must hold for a pass. A status reads whether each is missed now, and a needed average what each needs.
import type { GradeNode, Sitting } from "@/types/gradebook";
import { lowestReaching } from "./curve";
import { compare, type Exact } from "./exact";
import { compareNeeds, type Need } from "./need";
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
  /** What a minimum is on. */
  sitting: Sitting | null;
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

export function reach(
  rule: Reach["rule"],
  owner: Owner,
  tally: Tally,
  limit: number,
  points: Exact,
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
    sitting: null,
  };
}

export function allOf(
  rule: AllOf["rule"],
  owner: Owner,
  tally: Tally,
  members: readonly Condition[],
  allowed = 0,
): AllOf {
  const missed = members.filter(({ isMissed }) => isMissed).length;
  // On a tie the first stands, so that the plainest reason is the one shown.
  const setBy =
    allowed < members.length
      ? members.slice().sort((a, b) => compareNeeds(b.need, a.need))[allowed]!
      : null;
  return {
    rule,
    owner,
    tally,
    isMissed: missed > allowed,
    need: setBy ? setBy.need : "any",
    members,
    allowed,
    isExcused: missed > 0 && missed <= allowed,
    setBy,
  };
}

/** Of `count` subjects, `most` may fail, but always fewer than half. */
export function mayFail(most: number, count: number): number {
  return Math.max(0, Math.min(most, Math.floor((count - 1) / 2)));
}

/** Nothing offsets these. */
export function isBarrier({ rule }: Condition): boolean {
  return rule === "floors" || rule === "minimums" || rule === "finalFloor";
}

export const isReach = (condition: Condition): condition is Reach =>
  "limit" in condition;
