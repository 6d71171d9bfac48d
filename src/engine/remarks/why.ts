// What "Why?" says under the working: each condition with whether it holds, then what is ahead.
import type { GradeNode } from "@/types/gradebook";
import { isBarrier, isReach, type AllOf, type Condition } from "../conditions";
import { creditsOf } from "../credits";
import { branchLevel, childKind } from "../level-names";
import { COMPENSATION } from "../parent";
import { missingPercent } from "../percent";
import type { Evaluation, NodeResult, Verdict } from "../result";
import { leftIn } from "../tally";
import { isFail } from "../verdict";
import { aheadOfPass, aheadOfTarget } from "./ahead";
import { aboutBadge, aboutCondition, hardestCondition } from "./reason";
import type { Remark } from "./remark";

export interface Finding {
  state: "holds" | "missed" | "excused" | "ungraded";
  remarks: Remark[];
}

/** What the members of a condition on them are. */
function memberKind({ rule, owner }: AllOf, { profile }: Evaluation) {
  if (rule === "children" && "children" in owner)
    return childKind(owner, profile);
  return rule === "units" ? "unit" : "subject";
}

/** The rule by which its members must pass, unless they offset each other. */
function ruleOf(condition: AllOf, evaluation: Evaluation): Remark[] {
  const { rule, allowed } = condition;
  if (allowed > 0)
    return rule === "subjects" ? [{ code: "mayFail", limit: allowed }] : [];
  return [
    { code: "off", rule: COMPENSATION[memberKind(condition, evaluation)] },
  ];
}

/** It names its members, since something further down may be failed or under the floor. */
function whatHolds(condition: AllOf, evaluation: Evaluation) {
  const { rule, members } = condition;
  const isYearly = members[0]!.owner.kind === "yearly";
  if (isYearly) return rule === "floors" ? "yearlyFloors" : "yearly";
  if (rule === "floors" || rule === "minimums") return rule;
  const level = branchLevel(
    memberKind(condition, evaluation),
    evaluation.profile,
  );
  return level === "unitSubject" ? "subject" : level;
}

function findingOn(
  condition: Condition,
  verdict: Verdict,
  evaluation: Evaluation,
): Finding[] {
  const { isMissed, tally } = condition;
  const told = () =>
    aboutCondition(condition, { verdict, evaluation, isBrief: false });
  if (isReach(condition)) {
    const { limit } = condition;
    const rule = condition.rule === "finalFloor" ? "finalFloor" : "threshold";
    if (!tally.average)
      return [
        {
          state: "ungraded",
          remarks: [
            { code: rule === "threshold" ? rule : "must.finalFloor", limit },
          ],
        },
      ];
    const state = isMissed ? "missed" : "holds";
    return [
      {
        state,
        remarks: [
          (isMissed && told()[0]) || { code: `${state}.${rule}`, limit },
        ],
      },
    ];
  }
  const { isExcused, members } = condition;
  const rules = isBarrier(condition) ? [] : ruleOf(condition, evaluation);
  // A level that does not pass offsets nothing.
  if (isExcused && rules.length === 0 && isFail(verdict)) return [];
  if (isMissed || isExcused)
    return [
      {
        state: isMissed ? "missed" : "excused",
        remarks: [...told(), ...rules],
      },
    ];
  if (!tally.average || members.length === 0) return [];
  const holds: Remark = {
    code: `holds.${whatHolds(condition, evaluation)}`,
    limit: evaluation.profile.rules.floorGrade ?? 0,
  };
  return isBarrier(condition) || rules.length > 0
    ? [{ state: "holds", remarks: [holds, ...rules] }]
    : [];
}

export function findingsOf(
  verdict: Verdict,
  evaluation: Evaluation,
): Finding[] {
  return verdict.pass.members.flatMap((condition) =>
    findingOn(condition, verdict, evaluation),
  );
}

/** None are entered but in a university's year and semesters. */
export function creditsIn(node: GradeNode, evaluation: Evaluation) {
  return creditsOf(
    node.kind === "year" ? node.children : node.kind === "period" ? [node] : [],
    evaluation,
  );
}

/** What counts as left though no row shows it, and what a failed year lacks to move up. */
function factsOf(verdict: NodeResult, evaluation: Evaluation): Remark[] {
  const { node, tally } = verdict;
  if (node.kind === "year" || node.kind === "period") {
    const limit =
      node.kind === "year" && isFail(verdict) && node.rules.creditsToMoveUp;
    const { earned } = creditsIn(node, evaluation);
    return limit && earned < limit ? [{ code: "lacksCredits", limit }] : [];
  }
  const percent = !verdict.resat?.resit.average && missingPercent(node);
  const weights = leftIn(tally).flatMap(({ kind, weight }) =>
    kind === "nextTest" ? weight : [],
  );
  return [
    ...(percent ? [{ code: "percentToCome" as const, percent }] : []),
    ...[...new Set(weights)].map((limit) => ({
      code: "nextTest" as const,
      limit,
    })),
  ];
}

export function explainAhead(
  verdict: Verdict,
  evaluation: Evaluation,
): Remark[] {
  const ahead = [
    ...aboutBadge({ verdict, evaluation, isBrief: false }),
    ...aheadOfPass(verdict, evaluation),
  ];
  if (verdict.kind === "exam")
    return verdict.holdsTerms ? [...ahead, { code: "ifHeld" }] : ahead;
  return [
    ...ahead,
    ...hardestCondition(verdict, evaluation),
    ...aheadOfTarget(verdict, evaluation),
    ...(verdict.kind === "yearly" ? [] : factsOf(verdict, evaluation)),
  ];
}
