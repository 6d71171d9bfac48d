// All that "Why?" opens.
import type { GradeNode, Profile } from "@/types/gradebook";
import { isReach, type Condition } from "../conditions";
import { creditsOf } from "../credits";
import { isTarget, levelsAbove } from "../levels";
import { missingPercent } from "../percent";
import type { Evaluation, NodeResult, Verdict } from "../result";
import { nextTestWeight } from "../terms";
import { isBarrier, isFail, lacksPeriods } from "../verdict";
import { aheadOfPass } from "./ahead";
import { aheadOf, isImaginedAbove } from "./lines";
import { hardestCondition, reasonsFor } from "./reason";
import type { Remark, Switch } from "./remark";

export interface Explanation {
  /** The rules that decide its status, what is ahead, then what is counted. */
  remarks: Remark[];
  /** Whether its credits, or what a level above asks of it, rest on an imagined grade. */
  simulated: boolean;
  above: { level: Verdict; ahead: Remark[] }[];
}

function switchFor({ members: [first] }: Condition, { type }: Profile): Switch {
  const kind = first?.owner.kind;
  const isUniversity = type === "university";
  if (kind === "period")
    return isUniversity ? "betweenSemesters" : "betweenTerms";
  if (!isUniversity) return "betweenSubjects";
  return kind === "unit" ? "betweenUnits" : "withinUnit";
}

/** The rules that its pass is held to, apart from floors and minimums. */
function rulesOf({ pass }: Verdict, profile: Profile): Remark[] {
  return pass.members.flatMap((condition): Remark[] => {
    if (isReach(condition)) {
      return condition.rule === "threshold"
        ? [{ code: "threshold", limit: condition.limit }]
        : [];
    }
    const { rule, allowed, members } = condition;
    if (rule === "subjects" && allowed > 0)
      return [{ code: "mayFail", limit: allowed }];
    const isOff = allowed === 0 && members.length > 0 && !isBarrier(condition);
    if (!isOff) return [];
    return [
      {
        code: "off",
        rule: rule === "units" ? "betweenUnits" : switchFor(condition, profile),
      },
    ];
  });
}

function creditsIn(node: GradeNode, evaluation: Evaluation) {
  const periods =
    node.kind === "year" ? node.children : node.kind === "period" ? [node] : [];
  return creditsOf(periods, evaluation);
}

/** None where no credit is entered. A year that is failed also says what moving up takes. */
export function creditRemarks(
  node: GradeNode,
  evaluation: Evaluation,
): Remark[] {
  const { earned, entered } = creditsIn(node, evaluation);
  const { profile, year } = evaluation;
  const limit = profile.rules.creditsToMoveUp;
  if (entered === 0) return [];
  const isShort =
    node === profile && isFail(year.status) && limit !== null && earned < limit;
  const credits: Remark = { code: "credits", earned, limit: entered };
  return isShort ? [credits, { code: "debts", earned, limit }] : [credits];
}

function factsOf(
  { node, isOpenEnded }: NodeResult,
  { showImagined }: Evaluation,
): Remark[] {
  if (node.kind === "year" && lacksPeriods(node) && node.children.length > 0) {
    const causes = node.children.map(({ name }) => ({
      path: [name],
      average: null,
    }));
    return [
      { code: "periods", causes, others: 0, limit: node.rules.usualPeriods },
    ];
  }
  if (node.kind !== "subject" || node.resit) return [];
  const percent = missingPercent(node);
  if (percent > 0) return [{ code: "percentToCome", percent }];
  const weight = isOpenEnded ? nextTestWeight(node, showImagined) : 0;
  return weight > 0 ? [{ code: "nextTest", limit: weight }] : [];
}

export function explain(
  result: NodeResult,
  ancestors: NodeResult[],
  evaluation: Evaluation,
): Explanation {
  const { pass, target, above } = aheadOf(result, ancestors, evaluation);
  const levels = levelsAbove(result, ancestors, evaluation);
  return {
    remarks: [
      ...reasonsFor(result, evaluation, false),
      ...rulesOf(result, evaluation.profile),
      ...pass,
      ...hardestCondition(result, evaluation),
      ...(above ? [above.remark] : []),
      ...target,
      ...creditRemarks(result.node, evaluation),
      ...factsOf(result, evaluation),
    ],
    simulated:
      result.tally.simulated ||
      isImaginedAbove(result, above) ||
      creditsIn(result.node, evaluation).simulated,
    above: levels.flatMap((level, index) =>
      isTarget(level)
        ? []
        : {
            level,
            ahead: aheadOfPass(level, levels.slice(index + 1), evaluation),
          },
    ),
  };
}
