import type { Profile } from "@/types/gradebook";
import type { AllOf, Condition } from "./conditions";
import { outlookOf } from "./need";
import type { Status, Verdict } from "./result";
import type { Scale } from "./scale";

/** Nothing offsets these. */
export function isBarrier({ rule }: Condition): boolean {
  return rule === "floors" || rule === "minimums" || rule === "finalFloor";
}

export function statusOf({ tally, members }: AllOf): Status {
  if (tally.average === null) return "incomplete";
  let status: Status = "passed";
  for (let index = 0; index < members.length; index++) {
    const condition = members[index]!;
    if (condition.isMissed) {
      if (isBarrier(condition)) return "blockedByFloor";
      status = "failed";
    } else if (status === "passed" && (condition as AllOf).isExcused) {
      status = "passedByCompensation";
    }
  }
  return status;
}

export function verdictOf(
  pass: AllOf,
  threshold: number,
  isOpenEnded: boolean,
  scale: Scale,
): Verdict {
  return {
    pass,
    tally: pass.tally,
    threshold,
    status: statusOf(pass),
    outlook: outlookOf(pass, scale),
    isOpenEnded,
  };
}

export function isPass(status: Status): boolean {
  return status === "passed" || status === "passedByCompensation";
}

export function isFail(status: Status): boolean {
  return status === "failed" || status === "blockedByFloor";
}

export function lacksPeriods({ children, rules }: Profile): boolean {
  return children.length < rules.usualPeriods;
}

export function hasRunningTerm(periods: readonly Verdict[]): boolean {
  return periods.some(({ isOpenEnded }) => isOpenEnded);
}

/** It passes whatever is scored on what is left. A year must have all its periods for that. */
export function isSettled({
  pass: { owner },
  outlook,
  status,
}: Verdict): boolean {
  if (owner.kind === "year" && lacksPeriods(owner)) return false;
  return outlook === "secured" || (outlook === "final" && isPass(status));
}
