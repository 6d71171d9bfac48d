import type { Group, NodePath, Profile, Subject } from "@/types/gradebook";
import { compare, exact, type Exact } from "./exact";
import { boundFor, higherBound, outlookOf } from "./needed";
import { totalWeight } from "./percent";
import type { Bound, NodeResult, Outlook, Shortfall, Tally } from "./result";
import { STATUS_BY_RULE, judgeAverage, judgeGroup } from "./status";
import { tallyChildren, tallyMarks } from "./tally";

export interface Evaluation {
  profile: Profile;
  showImagined: boolean;
  year: NodeResult;
}

interface Context {
  profile: Profile;
  showImagined: boolean;
  scale: Exact;
}

const NONE: never[] = [];

function childrenOffset(group: Group, { type, rules }: Profile): boolean {
  if (group.kind === "year") return rules.compensatePeriods;
  return group.kind === "period" && type === "university"
    ? rules.compensateUnits
    : rules.compensateInUnit;
}

function outlookFor(tally: Tally, need: Bound | null, scale: Exact): Outlook {
  return need === null || tally.leftCount === 0
    ? "final"
    : outlookOf(need.mark, scale);
}

function evaluateSubject(
  node: Subject,
  threshold: number,
  { profile, scale, showImagined }: Context,
): NodeResult {
  const floor = profile.rules.floorGrade;
  const tally = tallyMarks(node.assessments, scale, showImagined);
  const { average } = tally;
  const reason = judgeAverage(average, threshold);
  const need = boundFor("threshold", node, tally, threshold);
  const total =
    node.weightMode === "percent" && node.assessments.length > 0
      ? totalWeight(node.assessments)
      : 100;
  return {
    node,
    children: NONE,
    threshold,
    tally,
    status: STATUS_BY_RULE[reason.rule],
    reason,
    provisional: tally.leftCount > 0 || total < 100,
    outlook: outlookFor(tally, need, scale),
    need,
    percentTotal: total === 100 ? null : total,
    partial: total < 100 ? { node, total } : null,
    underFloor:
      floor !== null && average !== null && compare(average, exact(floor)) < 0
        ? [{ node, average, limit: floor }]
        : NONE,
    floorBound: floor === null ? null : boundFor("floor", node, tally, floor),
  };
}

function evaluateChildren(
  group: Group,
  inherited: number,
  context: Context,
  previous: readonly NodeResult[],
): NodeResult[] {
  return group.children.map((node, index) => {
    const threshold =
      node.kind === "unit" ? (node.passThreshold ?? inherited) : inherited;
    const inPlace = previous[index];
    const earlier =
      inPlace === undefined || inPlace.node.id === node.id
        ? inPlace
        : previous.find((result) => result.node.id === node.id);
    if (earlier?.node === node && earlier.threshold === threshold) {
      return earlier;
    }
    return node.kind === "subject"
      ? evaluateSubject(node, threshold, context)
      : evaluateGroup(node, threshold, context, earlier);
  });
}

function evaluateGroup(
  node: Group,
  threshold: number,
  context: Context,
  previous: NodeResult | undefined,
): NodeResult {
  const floor = context.profile.rules.floorGrade;
  const offset = childrenOffset(node, context.profile);
  const children = evaluateChildren(
    node,
    threshold,
    context,
    previous?.children ?? NONE,
  );
  const tally = tallyChildren(node.children, children);

  let partial: NodeResult["partial"] = null;
  let underFloor: Shortfall[] = NONE;
  let floorBound: Bound | null = null;
  let childBound: Bound | null = null;
  for (let index = 0; index < children.length; index++) {
    const child = children[index]!;
    partial ??= child.partial;
    if (child.underFloor.length > 0) {
      underFloor = underFloor.concat(child.underFloor);
    }
    if (floor !== null) floorBound = higherBound(floorBound, child.floorBound);
    if (!offset) childBound = higherBound(childBound, child.need);
  }

  const ownBound = boundFor("threshold", node, tally, threshold);
  const need = higherBound(higherBound(ownBound, floorBound), childBound);
  const reason = judgeGroup(
    tally.average,
    threshold,
    children,
    underFloor,
    offset,
  );
  return {
    node,
    children,
    threshold,
    tally,
    status: STATUS_BY_RULE[reason.rule],
    reason,
    provisional: tally.leftCount > 0 || partial !== null,
    outlook: outlookFor(tally, need, context.scale),
    need,
    percentTotal: null,
    partial,
    underFloor,
    floorBound:
      floor !== null && children.length === 0
        ? boundFor("floor", node, tally, floor)
        : floorBound,
  };
}

/** Given an earlier evaluation, reuses the result of every subtree that is still the same object. */
export function evaluate(
  profile: Profile,
  showImagined: boolean,
  previous?: Evaluation,
): Evaluation {
  const reusable =
    previous?.showImagined === showImagined &&
    previous.profile.rules === profile.rules &&
    previous.profile.scale === profile.scale &&
    previous.profile.type === profile.type;
  if (reusable && previous.profile === profile) return previous;
  const year = evaluateGroup(
    profile,
    profile.rules.passThreshold,
    { profile, showImagined, scale: exact(profile.scale) },
    reusable ? previous.year : undefined,
  );
  return { profile, showImagined, year };
}

export function resultAt(
  { year }: Evaluation,
  path: NodePath,
): NodeResult | undefined {
  return path.reduce<NodeResult | undefined>(
    (result, id) => result?.children.find((child) => child.node.id === id),
    year,
  );
}

/** The results above a node, from the year down to its parent. */
export function ancestorsOf(
  evaluation: Evaluation,
  path: NodePath,
): NodeResult[] {
  return path.flatMap(
    (_, depth) => resultAt(evaluation, path.slice(0, depth)) ?? [],
  );
}
