// The credits of a university year. They are no forecast: only what is settled earns them.
import type { Period, Unit } from "@/types/gradebook";
import { totalWeight } from "./percent";
import type { Evaluation, NodeResult } from "./result";
import { isSettled } from "./verdict";

export interface Credits {
  earned: number;
  entered: number;
  simulated: boolean;
}

interface Earned {
  weight: number;
  simulated: boolean;
}

/** `above` are the levels that can make up for it. */
function earnedBy(
  unit: Unit,
  result: NodeResult | undefined,
  above: NodeResult[],
): Earned {
  const { weight, validated } = unit;
  if (!result) return { weight: validated ? weight : 0, simulated: false };
  const carriers =
    result.tally.average === null ? [] : [result, ...above].filter(isSettled);
  if (carriers.length > 0) {
    return {
      weight,
      simulated: carriers.every(({ tally }) => tally.simulated),
    };
  }
  const subjects = result.children
    .filter(isSettled)
    .flatMap(({ node, tally }) =>
      node.kind === "subject" && node.credits
        ? { weight: node.credits, simulated: tally.simulated }
        : [],
    );
  return {
    weight: Math.min(weight, totalWeight(subjects)),
    simulated: subjects.some(({ simulated }) => simulated),
  };
}

export function creditsOf(
  semesters: readonly Period[],
  { profile, year }: Evaluation,
): Credits {
  const units: Unit[] = [];
  const earned: Earned[] = [];
  for (const period of semesters) {
    const semester = year.children.find(({ node }) => node === period);
    const above =
      semester && profile.rules.compensateUnits ? [semester, year] : [];
    for (const unit of period.children) {
      if (unit.kind !== "unit") continue;
      const result = semester?.children.find(({ node }) => node === unit);
      units.push(unit);
      earned.push(earnedBy(unit, result, above));
    }
  }
  return {
    earned: totalWeight(earned),
    entered: totalWeight(units),
    simulated: earned.some(({ simulated }) => simulated),
  };
}
