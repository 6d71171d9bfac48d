// What "Why?" says under the working: each condition with whether it holds, then what is ahead.
import type { GradeNode } from "@/types/gradebook";
import { isBarrier, isReach, type AllOf, type Condition } from "../conditions";
import { creditsOf } from "../credits";
import { COMPENSATION, childKind } from "../parent";
import { missingPercent } from "../percent";
import type { Evaluation, Verdict } from "../result";
import { leftIn } from "../tally";
import { isFail } from "../verdict";
import { aheadOfPass, aheadOfTarget } from "./ahead";
import { aboutBadge, aboutCondition, hardestCondition } from "./reason";
import type { Remark } from "./remark";

export interface Finding {
  state: "holds" | "missed" | "excused" | "ungraded";
  remarks: Remark[];
}

/** The rule by which its members must pass, unless they offset each other. */
function ruleOf(
  { rule, allowed, owner }: AllOf,
  { profile }: Evaluation,
): Remark[] {
  if (allowed > 0)
    return rule === "subjects" ? [{ code: "mayFail", limit: allowed }] : [];
  const kind =
    rule === "children" && "children" in owner
      ? childKind(owner, profile)
      : rule === "units"
        ? "unit"
        : "subject";
  return [{ code: "off", rule: COMPENSATION[kind] }];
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
  const { rule, isExcused, members } = condition;
  const rules = isBarrier(condition) ? [] : ruleOf(condition, evaluation);
  if (isMissed || isExcused)
    return [
      {
        state: isMissed ? "missed" : "excused",
        remarks: [...told(), ...rules],
      },
    ];
  if (!tally.average || members.length === 0) return [];
  if (rule === "floors" || rule === "minimums")
    return [
      {
        state: "holds",
        remarks: [
          {
            code: `holds.${rule}`,
            limit: evaluation.profile.rules.floorGrade ?? 0,
          },
        ],
      },
    ];
  return rules.length > 0
    ? [{ state: "holds", remarks: [{ code: "holds.members" }, ...rules] }]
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
function factsOf(verdict: Verdict, evaluation: Evaluation): Remark[] {
  if (verdict.kind === "exam" || verdict.kind === "yearly") return [];
  const { node, tally } = verdict;
  if (node.kind === "year" || node.kind === "period") {
    const limit =
      node.kind === "year" && isFail(verdict) && node.rules.creditsToMoveUp;
    const { earned } = creditsIn(node, evaluation);
    return limit && earned < limit ? [{ code: "debts", earned, limit }] : [];
  }
  const percent = tally.leftCount > 0 && missingPercent(node);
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
  return [
    ...aboutBadge({ verdict, evaluation, isBrief: false }),
    ...aheadOfPass(verdict, evaluation),
    ...hardestCondition(verdict, evaluation),
    ...(verdict.kind === "exam" ? [] : aheadOfTarget(verdict, evaluation)),
    ...(verdict.kind === "exam" && verdict.holdsTerms
      ? [{ code: "ifHeld" as const }]
      : []),
    ...factsOf(verdict, evaluation),
  ];
}
