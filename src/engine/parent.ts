// The conditions of a unit with subjects, a period and the year.
import type { Branch, Parent, Period, Profile, Unit } from "@/types/gradebook";
import { allOf, mayFail, type Condition } from "./conditions";
import { childKind } from "./level-names";
import { totalWeight } from "./percent";
import type { Goal, NodeResult, YearlyResult } from "./result";
import { meanOf, meanOfLists, type Tally } from "./tally";
import { judge, reachesFloor, reachesPass, type Setting } from "./verdict";

type Children = readonly NodeResult<Branch>[];

export const COMPENSATION = {
  period: "compensatePeriods",
  unit: "compensateUnits",
  subject: "compensateInUnit",
} as const;

export function childrenOffset(parent: Parent, profile: Profile): boolean {
  return profile.rules[COMPENSATION[childKind(parent, profile)]];
}

export function subjectsMustPass({ type, rules }: Profile): boolean {
  return type === "secondary" && !rules.compensateInUnit;
}

export function unitsMustPass({ type, rules }: Profile): boolean {
  return type === "university" && !rules.compensateUnits;
}

/** With a number, a term is judged on its subjects, and not on its own average. */
export function failsAllowed(profile: Profile): number | null {
  return subjectsMustPass(profile) ? profile.rules.allowedFails : null;
}

const passOf = ({ pass }: Goal) => pass;

/** Builds the conditions of one parent, on its average and its children. */
function conditionsOn(
  node: Parent,
  tally: Tally,
  children: Children,
  profile: Profile,
) {
  return {
    barrier(
      rule: "floors" | "minimums",
      found: (Condition | null)[] = children.map((child) => child[rule]),
    ) {
      const members = found.filter((each) => each !== null);
      return members.length > 0 ? allOf(rule, node, tally, members) : null;
    },
    childrenPass() {
      const allowed = childrenOffset(node, profile) ? children.length : 0;
      return allOf("children", node, tally, children.map(passOf), allowed);
    },
    subjectsPass(subjects: readonly Goal[]) {
      const allowed = mayFail(failsAllowed(profile) ?? 0, subjects.length);
      return allOf("subjects", node, tally, subjects.map(passOf), allowed);
    },
  };
}

export function evaluateParent(
  node: Period | Unit,
  children: Children,
  setting: Setting,
): NodeResult<Branch> {
  const { profile } = setting;
  const tally = meanOf(children);
  const on = conditionsOn(node, tally, children, profile);
  const isEmpty = children.length === 0;
  // What an empty period will hold must reach the floor too.
  const floors = on.barrier(
    "floors",
    isEmpty ? [reachesFloor(node, tally, setting)] : undefined,
  );
  const minimums = on.barrier("minimums");
  const own =
    isEmpty || failsAllowed(profile) === null
      ? reachesPass(node, tally, setting)
      : null;
  const members = own ? on.childrenPass() : on.subjectsPass(children);
  return {
    ...judge(node, tally, own, [floors, minimums, members], setting),
    kind: node.kind,
    node,
    weight: (node.kind === "unit" && node.coefficient) || node.weight,
    children,
    floors,
    minimums,
    resat: null,
  };
}

function tallyYear(
  periods: Children,
  yearly: YearlyResult[],
  profile: Profile,
): Tally {
  if (profile.type === "university" && profile.rules.weighByUnits) {
    const weights = periods.map(({ children }) => totalWeight(children));
    const heaviest = Math.max(0, ...weights) || 1;
    return meanOfLists(
      periods.map((period, index) => ({
        ...period,
        weight: weights[index] || heaviest,
      })),
    );
  }
  const tally = meanOf(periods);
  if (!subjectsMustPass(profile)) return tally;
  // What a running term does not list yet is left too, though it is in no term's average.
  const leftInSubjects = yearly.reduce(
    (sum, each) => sum + each.tally.leftCount,
    0,
  );
  return { ...tally, leftCount: Math.max(tally.leftCount, leftInSubjects) };
}

export function evaluateYear(
  periods: Children,
  yearly: YearlyResult[],
  setting: Setting,
): NodeResult<Profile> {
  const { profile } = setting;
  const tally = tallyYear(periods, yearly, profile);
  const on = conditionsOn(profile, tally, periods, profile);
  const isOnSubjects = subjectsMustPass(profile) && yearly.length > 0;
  const allowsFails = isOnSubjects && failsAllowed(profile) !== null;
  const floors = on.barrier(
    "floors",
    allowsFails
      ? yearly.map((each) => reachesFloor(each.pass.owner, each.tally, setting))
      : undefined,
  );
  const minimums = on.barrier("minimums");
  const units = () =>
    periods.flatMap((semester) =>
      semester.children.length > 0 ? semester.children : semester,
    );
  const conditions = [
    floors,
    minimums,
    isOnSubjects ? on.subjectsPass(yearly) : null,
    unitsMustPass(profile)
      ? allOf("units", profile, tally, units().map(passOf))
      : null,
    allowsFails && profile.rules.compensatePeriods ? null : on.childrenPass(),
  ];
  const own = isOnSubjects ? null : reachesPass(profile, tally, setting);
  return {
    ...judge(profile, tally, own, conditions, setting),
    kind: "year",
    node: profile,
    weight: 1,
    children: periods,
    floors,
    minimums,
    resat: null,
  };
}
