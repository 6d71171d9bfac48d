// What a university year makes of its units: their weight, and their credits.
import type { Branch } from "@/types/gradebook";
import { totalWeight } from "./percent";
import type { Evaluation, NodeResult, Tally } from "./result";
import { isPass } from "./status";
import { tallyParts } from "./tally";

const hasAverage = ({ tally }: NodeResult) => tally.average !== null;

/** The year, where each semester weighs what its units do. */
export function tallyByUnits(semesters: readonly NodeResult[]): Tally {
  const weights = semesters.map(({ children }) => totalWeight(children));
  const heaviest = Math.max(0, ...weights) || 1;
  const atTheEnd = tallyParts(
    semesters.map(({ tally }, index) => ({
      tally,
      weight: weights[index] || heaviest,
    })),
  );
  const soFar = tallyParts(
    semesters.filter(hasAverage).map(({ tally, children }) => ({
      tally,
      weight: totalWeight(children.filter(hasAverage)),
    })),
  );
  return { ...atTheEnd, average: soFar.average };
}

export interface Credits {
  earned: number;
  entered: number;
}

/** The credits of some semesters of a university year. */
export function creditsOf(
  semesters: readonly NodeResult[],
  { profile, year }: Evaluation,
): Credits {
  const earned: Branch[] = [];
  const entered: Branch[] = [];
  for (const semester of semesters) {
    const isCarried =
      profile.rules.compensateUnits &&
      (isPass(semester.status) || isPass(year.status));
    for (const unit of semester.children) {
      entered.push(unit.node);
      if (isPass(unit.status) || (isCarried && hasAverage(unit))) {
        earned.push(unit.node);
      }
    }
  }
  return { earned: totalWeight(earned), entered: totalWeight(entered) };
}
