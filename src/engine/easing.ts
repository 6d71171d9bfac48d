// Whether a level still passes when every subject and unit that is secured on its own eases off.
import { isReach, type Condition } from "./conditions";
import { valueAt } from "./curve";
import { ZERO, compare, exact, type Exact } from "./exact";
import { oncePer, targetOf } from "./levels";
import { isInReach, isSecured } from "./need";
import type { Evaluation, NodeResult, Verdict } from "./result";
import { bestPoints } from "./scale";
import { fixedAt, tallyParts, type Tally } from "./tally";

/** The tallies that get the worst grade on all that is left. */
function easedIn(evaluation: Evaluation): Set<Tally> {
  const eased = new Set<Tally>();
  function collect(result: NodeResult, isInEased: boolean): void {
    const isItem =
      result.node.kind === "unit" || result.node.kind === "subject";
    const isEased =
      isInEased ||
      (isItem && isSecured((targetOf(result, evaluation) ?? result).pass.need));
    if (isEased) eased.add(result.tally);
    for (const child of result.children) collect(child, isEased);
  }
  collect(evaluation.year, false);
  return eased;
}

export const survivesEasing = oncePer((evaluation) => {
  const { scale } = evaluation;
  const best = exact(bestPoints(scale));
  const eased = easedIn(evaluation);
  const endings = new Map<Tally, Exact>();
  const verdicts = new Map<Condition, boolean>();

  function workOut(tally: Tally): Exact {
    const { parts, remix } = tally;
    if (tally.leftCount === 0 || eased.has(tally)) return valueAt(tally, ZERO);
    if (parts.length === 0) return valueAt(tally, best);
    const ended = remix
      ? remix((brought, by) =>
          fixedAt(valueAt(brought, eased.has(by) ? ZERO : best)),
        )
      : tallyParts(
          parts.map((part) => ({
            weight: part.weight,
            tally: fixedAt(ending(part.tally)),
          })),
        );
    return ended.earned;
  }

  function ending(tally: Tally): Exact {
    if (!endings.has(tally)) endings.set(tally, workOut(tally));
    return endings.get(tally)!;
  }

  function holds(condition: Condition): boolean {
    if (isSecured(condition.need)) return true;
    if (!isInReach(condition.need, scale)) return false;
    if (isReach(condition)) {
      return compare(ending(condition.tally), condition.points) >= 0;
    }
    const missed = condition.members.filter((member) => !holdsOnce(member));
    return missed.length <= condition.allowed;
  }

  function holdsOnce(condition: Condition): boolean {
    if (!verdicts.has(condition)) verdicts.set(condition, holds(condition));
    return verdicts.get(condition)!;
  }

  return ({ pass }: Verdict) => holdsOnce(pass);
});
