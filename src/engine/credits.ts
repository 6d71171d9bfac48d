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
  const { weight, validated, children } = unit;
  if (!result && validated) return { weight, simulated: false };
  const carriers = result?.tally.average
    ? [result, ...above].filter(isSettled)
    : [];
  if (carriers.length > 0) {
    return {
      weight,
      simulated: carriers.every(({ tally }) => tally.simulated),
    };
  }
  const subjects = children.flatMap((subject) => {
    const own = result?.children.find(({ node }) => node === subject);
    return subject.credits &&
      (own ? isSettled(own) : subject.excluded && subject.validated)
      ? { weight: subject.credits, simulated: own?.tally.simulated === true }
      : [];
  });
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
