// The conditions of a unit, a period and the year.
import type { Branch, Group, Period, Profile, Unit } from "@/types/gradebook";
import {
  allBut,
  allOf,
  reach,
  subjectsPass,
  type Condition,
} from "./conditions";
import { totalWeight } from "./percent";
import type { Context, NodeResult, YearlySubject } from "./result";
import { floorOn, resultOf, tallyWhole } from "./subject";
import { NONE, tallyParts, type Tally } from "./tally";
import { hasRunningTerm, lacksPeriods } from "./verdict";

type Children = readonly NodeResult<Branch>[];

/** Whether siblings of this kind offset each other. */
export function offsets(kind: Branch["kind"], { rules }: Profile): boolean {
  if (kind === "subject") return rules.compensateInUnit;
  return kind === "unit" ? rules.compensateUnits : rules.compensatePeriods;
}

export function subjectsMustPass({ type, rules }: Profile): boolean {
  return type === "secondary" && !rules.compensateInUnit;
}

/** With a number, terms and the year are judged on their subjects, and not on their own averages. */
export function failsAllowed(profile: Profile): number | null {
  return subjectsMustPass(profile) ? profile.rules.allowedFails : null;
}

function gather(
  rule: "floors" | "minimums",
  node: Group,
  tally: Tally,
  children: Children,
): Condition | null {
  let members: Condition[] | null = null;
  for (let index = 0; index < children.length; index++) {
    const child = children[index]!;
    const member = rule === "floors" ? child.floors : child.minimums;
    if (member === null) continue;
    members ??= [];
    members[members.length] = member;
  }
  return members && allOf(rule, node, tally, members);
}

const passOf = ({ pass }: { pass: Condition }) => pass;
const isPresent = (condition: Condition | null) => condition !== null;

function childrenPass(
  node: Group,
  tally: Tally,
  children: Children,
  profile: Profile,
): Condition {
  const allowed = offsets(children[0]!.node.kind, profile)
    ? children.length
    : 0;
  return allBut(
    "children",
    node,
    tally,
    children.map(passOf),
    allowed,
    allowed,
  );
}

/** A period or a unit in which nothing counts, or a unit with an overall grade. The floor is on itself. */
function evaluateAlone<Node extends Period | Unit>(
  node: Node,
  threshold: number,
  isRunning: boolean,
  context: Context,
): NodeResult<Node> {
  const tally =
    node.kind === "unit"
      ? tallyWhole(node, threshold, context)
      : tallyParts(NONE);
  const own = reach("threshold", node, tally, threshold, context.scale);
  const floor = floorOn(node, tally, context);
  const floors = floor && allOf("floors", node, tally, [floor]);
  const pass = allOf("pass", node, tally, floors ? [own, floors] : [own]);
  return resultOf(
    node,
    NONE,
    threshold,
    isRunning,
    pass,
    floors,
    null,
    context,
  );
}

export function evaluateGroup<Node extends Period | Unit>(
  node: Node,
  children: Children,
  threshold: number,
  isRunning: boolean,
  context: Context,
  earlier: Tally | undefined,
): NodeResult<Node> {
  if (children.length === 0)
    return evaluateAlone(node, threshold, isRunning, context);
  const { profile, scale } = context;
  const tally = tallyParts(children, earlier);
  const floors = gather("floors", node, tally, children);
  const minimums = gather("minimums", node, tally, children);
  const most = failsAllowed(profile);
  const conditions: Condition[] =
    most === null ? [reach("threshold", node, tally, threshold, scale)] : [];
  if (floors) conditions.push(floors);
  if (minimums) conditions.push(minimums);
  conditions.push(
    most === null
      ? childrenPass(node, tally, children, profile)
      : subjectsPass(node, tally, children.map(passOf), most),
  );
  const pass = allOf("pass", node, tally, conditions);
  return resultOf(
    node,
    children,
    threshold,
    isRunning,
    pass,
    floors,
    minimums,
    context,
  );
}

const hasAverage = ({ tally }: NodeResult) => tally.average !== null;

/** Each semester weighs what its units do. */
function tallyByUnits(semesters: Children): Tally {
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

function tallyYear(
  periods: Children,
  yearly: YearlySubject[],
  { profile, tried }: Context,
): Tally {
  if (profile.type === "university" && profile.rules.weighByUnits) {
    return tallyByUnits(periods);
  }
  const tally = tallyParts(periods);
  if (!subjectsMustPass(profile) || tried) return tally;
  // What a running term does not list yet is left too, though it is in no term's average.
  const unlisted = yearly.filter(
    ({ tally: { parts }, terms }) => parts.length > terms.length,
  );
  return unlisted.length === 0
    ? tally
    : {
        ...tally,
        leftCount: tally.leftCount + unlisted.length,
        onlyLeft: null,
      };
}

function unitsPass(
  profile: Profile,
  tally: Tally,
  semesters: Children,
): Condition | null {
  if (profile.type !== "university" || profile.rules.compensateUnits)
    return null;
  const units = semesters.flatMap((semester) =>
    semester.children.length > 0 ? semester.children : semester,
  );
  return allOf("units", profile, tally, units.map(passOf));
}

function yearlyFloors(
  tally: Tally,
  yearly: YearlySubject[],
  { profile, scale }: Context,
): Condition | null {
  const { floorGrade } = profile.rules;
  if (floorGrade === null) return null;
  const floors = yearly.map((subject) =>
    reach("floor", subject.pass.owner, subject.tally, floorGrade, scale),
  );
  return allOf("floors", profile, tally, floors);
}

export function evaluateYear(
  periods: Children,
  yearly: YearlySubject[],
  context: Context,
): NodeResult<Profile> {
  const { profile, scale } = context;
  const { passThreshold, compensatePeriods } = profile.rules;
  const tally = tallyYear(periods, yearly, context);
  const most = yearly.length > 0 ? failsAllowed(profile) : null;
  const isOnAverage = most === null;
  const minimums = gather("minimums", profile, tally, periods);
  const floors = isOnAverage
    ? gather("floors", profile, tally, periods)
    : yearlyFloors(tally, yearly, context);
  const conditions = [
    isOnAverage
      ? reach("threshold", profile, tally, passThreshold, scale)
      : null,
    floors,
    minimums,
    subjectsMustPass(profile)
      ? subjectsPass(profile, tally, yearly.map(passOf), most ?? 0)
      : unitsPass(profile, tally, periods),
    periods.length > 0 && (isOnAverage || !compensatePeriods)
      ? childrenPass(profile, tally, periods, profile)
      : null,
  ].filter(isPresent);
  const pass = allOf("pass", profile, tally, conditions);
  return resultOf(
    profile,
    periods,
    passThreshold,
    isYearOpenEnded(profile, periods),
    pass,
    floors,
    minimums,
    context,
  );
}

export function isYearOpenEnded(profile: Profile, periods: Children): boolean {
  return lacksPeriods(profile) || hasRunningTerm(periods);
}
