// One grade for each subject. Scoring them all passes each period, the year and the exam, where those can still pass.
import type { Reach } from "./conditions";
import { lowestReaching, valueAt } from "./curve";
import { ZERO, compare, shortened, type Exact } from "./exact";
import { examAboveTerms } from "./exam";
import { resultsUnder } from "./levels";
import { compareNeeds, isInReach, type Need } from "./need";
import {
  childrenOffset,
  failsAllowed,
  subjectsMustPass,
  unitsMustPass,
} from "./parent";
import type { Evaluation, NodeResult, Verdict } from "./result";
import { toPoints, type Scale } from "./scale";
import { combined, fixedAt, meanOf, type Tally } from "./tally";
import { oncePer, reachesFloor, targetOf } from "./verdict";

/** What to score on all that is left in one row. */
export interface Planned {
  points: Exact;
  /** What the row asks for by itself, and the level that asks for more. */
  alone: Exact;
  raisedBy: Verdict | null;
}

export interface Plan {
  rows: Map<NodeResult, Planned>;
  /** What it counts on for all that is in no row, by its tally: an empty period, a subject not listed yet, a paper. */
  elsewhere: Map<Tally, Exact>;
}

/** A subject, or a unit with no subjects. */
export const isRow = ({ kind, children }: NodeResult) =>
  kind === "subject" || (kind === "unit" && children.length === 0);

/** Whether points in one part of a level can make up for another. */
export function pools(level: Verdict, { profile }: Evaluation): boolean {
  if (level.kind === "yearly" || level.kind === "exam") return true;
  const { node } = level;
  const isEachAlone = unitsMustPass(profile) || subjectsMustPass(profile);
  return (
    node.kind !== "subject" &&
    childrenOffset(node, profile) &&
    !(node.kind === "year" && isEachAlone)
  );
}

/** The higher of the two, unless `need` is out of reach. */
function raised(points: Exact, need: Need, scale: Scale): Exact {
  return typeof need === "object" &&
    isInReach(need, scale) &&
    compare(need, points) > 0
    ? need
    : points;
}

function ownPoints(
  { own, floors, minimums, threshold }: NodeResult,
  scale: Scale,
): Exact {
  const isLost = own !== null && !isInReach(own.need, scale);
  return [own, floors, ...(minimums?.members ?? [])].reduce(
    (points, each) => (each ? raised(points, each.need, scale) : points),
    isLost ? toPoints(scale, threshold) : ZERO,
  );
}

/** Takes each average in order, and raises the lowest grades under it until it reaches its limit. It asks no less than `before`. */
function planFor(
  starts: Plan["rows"],
  averages: [Verdict, Reach][],
  usual: Exact,
  scale: Scale,
  before?: Plan,
): Plan {
  const plan: Plan = { rows: starts, elsewhere: new Map() };
  const byTally = new Map<Tally, Planned>();
  for (const [{ tally, resat }, planned] of plan.rows) {
    byTally.set(tally, planned);
    if (resat) byTally.set(resat.resit, planned).set(resat.without, planned);
  }

  for (const [level, { tally, points, need }] of averages) {
    if (!isInReach(need, scale)) continue;
    const rows = new Set<Planned>();
    const others = new Set<Tally>();
    /** With the grades from `least` up scored, and all else still left. */
    function asPlanned(each: Tally, least: Need): Tally {
      if (each.leftCount === 0) return each;
      const row = byTally.get(each);
      if (row || !each.how) {
        if (row) rows.add(row);
        else others.add(each);
        const scored = row?.points ?? usual;
        return compareNeeds(scored, least) < 0
          ? each
          : fixedAt(valueAt(each, scored), false);
      }
      const parts = each.parts.map(({ name, weight, tally }) => ({
        name,
        weight,
        tally: asPlanned(tally, least),
      }));
      return each.how === "mean"
        ? meanOf(parts)
        : combined(each.how, ...parts.map((part) => part.tally));
    }

    const restNeeds = (least: Need) =>
      lowestReaching(asPlanned(tally, least), points);
    /** `enough` does on everything. The planned grades over it let the rest score less, which may put more of them over that. */
    function lowered(enough: Need): Need {
      const next = restNeeds(enough);
      if (compareNeeds(next, enough) < 0) return lowered(next);
      return typeof enough === "object" ? shortened(enough) : enough;
    }

    const lowest = restNeeds("any") === "any" ? "any" : lowered(need);
    for (const row of rows) {
      const next = raised(row.points, lowest, scale);
      if (next !== row.points)
        Object.assign(row, { points: next, raisedBy: level });
    }
    for (const other of others) {
      const least = raised(
        usual,
        (before ?? plan).elsewhere.get(other) ?? "any",
        scale,
      );
      plan.elsewhere.set(other, raised(least, lowest, scale));
    }
  }
  return plan;
}

/** The levels whose averages the plan must reach, from the bottom up. */
function plannedLevels(evaluation: Evaluation): Verdict[] {
  const { profile, year, yearly } = evaluation;
  const units = year.children.flatMap(({ children }) => children);
  return [
    ...(unitsMustPass(profile) ? units.filter((unit) => !isRow(unit)) : []),
    ...year.children,
    ...(subjectsMustPass(profile) ? yearly : []),
    year,
    ...examAboveTerms(evaluation),
    // A lost level that pools keeps its points for after a resit.
  ].filter(
    (level) =>
      level.own &&
      (level.outlook !== "unreachable" || pools(level, evaluation)),
  );
}

export const passPlan = oncePer((evaluation) => {
  const { profile, scale, year } = evaluation;
  const rows: Plan["rows"] = new Map();
  for (const row of resultsUnder(year)) {
    if (!isRow(row) || row.outlook === "final") continue;
    const alone = ownPoints(row, scale);
    rows.set(row, { points: alone, alone, raisedBy: null });
  }
  const averages = plannedLevels(evaluation).flatMap((level) => {
    const hasFloor = level.kind === "yearly" && failsAllowed(profile) !== null;
    return [
      level.own,
      hasFloor ? reachesFloor(level.pass.owner, level.tally, evaluation) : null,
    ]
      .filter((each) => each !== null)
      .map((each): [Verdict, Reach] => [level, each]);
  });
  return planFor(rows, averages, toPoints(scale, year.threshold), scale);
});

/** The second grades, which also bring the year to the target. Null with no target. */
export const targetPlan = oncePer((evaluation) => {
  const { scale, year } = evaluation;
  const target = targetOf(year, evaluation);
  if (!target) return null;
  const rows: Plan["rows"] = new Map();
  for (const [row, { points }] of passPlan(evaluation).rows) {
    const alone = raised(
      points,
      lowestReaching(row.tally, target.own.points),
      scale,
    );
    rows.set(row, { points: alone, alone, raisedBy: null });
  }
  return planFor(
    rows,
    [[year, target.own]],
    target.own.points,
    scale,
    passPlan(evaluation),
  );
});
