// What the levels above need of one subject or unit, when the best grade is scored on all else.
import { isReach, type Condition } from "./conditions";
import { lowestReaching, valueAt } from "./curve";
import {
  ZERO,
  compare,
  divide,
  exact,
  multiply,
  subtract,
  type Exact,
} from "./exact";
import { subjectsMustPass } from "./group";
import { beyondYear, isTarget, oncePer } from "./levels";
import { compareNeeds, isInReach, isSecured, type Need } from "./need";
import { totalWeight } from "./percent";
import type { Evaluation, NodeResult, Verdict } from "./result";
import { bestPoints } from "./scale";
import { fixedAt, type Tally } from "./tally";

export interface Stake {
  /** Under this, on all that is left in the item, the level is lost. */
  need: Need;
  level: Verdict;
}

/** By the tally of the subject or unit. Only those above 0. */
export type Stakes = ReadonlyMap<Tally, Stake>;

/** Adds each level's stakes in turn. On a tie the earlier level keeps its name on it. */
function stakeCollector({ scale }: Evaluation) {
  const best = exact(bestPoints(scale));
  const stakes = new Map<Tally, Stake>();
  const spread = new Set<Condition>();

  function propose(tally: Tally, need: Need, level: Verdict): void {
    const known = stakes.get(tally);
    if (tally === level.tally || isSecured(need)) return;
    if (!known || compareNeeds(need, known.need) > 0) {
      stakes.set(tally, { need, level });
    }
  }

  /** `tally` can end `slack` under its best, and no lower. Any one part may use all of that. */
  function share(tally: Tally, slack: Exact, level: Verdict): void {
    const total = exact(totalWeight(tally.parts));
    for (const { weight, tally: part } of tally.parts) {
      if (part.leftCount === 0) continue;
      if (tally.remix) {
        const alone = tally.remix((brought, by) =>
          by === part ? brought : fixedAt(valueAt(brought, best)),
        );
        const lowest = subtract(valueAt(tally, best), slack);
        propose(part, lowestReaching(alone, lowest), level);
        continue;
      }
      const top = valueAt(part, best);
      const size = divide(exact(weight), total);
      // Most parts cannot lose that much, and neither can anything in them.
      const swing = multiply(subtract(top, valueAt(part, ZERO)), size);
      if (compare(slack, swing) >= 0) continue;
      const own = divide(slack, size);
      propose(part, lowestReaching(part, subtract(top, own)), level);
      share(part, own, level);
    }
  }

  function visit(condition: Condition, level: Verdict): void {
    const { tally, need, members } = condition;
    if (isSecured(need)) return;
    propose(tally, need, level);
    if (isReach(condition)) {
      if (spread.has(condition)) return;
      spread.add(condition);
      share(tally, subtract(valueAt(tally, best), condition.points), level);
      return;
    }
    // While one more member may be missed, no single one is at stake.
    const inReach = members.filter((member) => isInReach(member.need, scale));
    if (members.length - inReach.length < condition.allowed) return;
    for (const member of inReach) visit(member, level);
  }

  return (levels: Verdict[]): Stakes => {
    for (const level of levels) {
      if (level.outlook === "open") visit(level.pass, level);
    }
    return new Map(stakes);
  };
}

const groupsUpTo = (result: NodeResult): NodeResult[] =>
  result.children.length > 0
    ? [...result.children.flatMap(groupsUpTo), result]
    : [];

export const stakesOf = oncePer((evaluation) => {
  const { profile, year, yearly } = evaluation;
  const collect = stakeCollector(evaluation);
  const beyond = beyondYear(evaluation);
  const forPass = collect([
    ...year.children.flatMap(groupsUpTo),
    ...(subjectsMustPass(profile) ? yearly : []),
    year,
    ...beyond.filter((level) => !isTarget(level)),
  ]);
  return { forPass, withTarget: collect(beyond.filter(isTarget)) };
});
