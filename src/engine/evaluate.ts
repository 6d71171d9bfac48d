import type { Branch, Group, Profile } from "@/types/gradebook";
import { boundFor, higherNeed, outlookOf } from "./needed";
import type {
  Bound,
  Evaluation,
  Minimum,
  NodeResult,
  Shortfall,
  StatusReason,
  YearlySubject,
} from "./result";
import { scaleOf } from "./scale";
import { STATUS_BY_RULE, judgeAverage, judgeChildren } from "./status";
import { NONE, evaluateSubject, type Context } from "./subject";
import { tallyParts } from "./tally";
import { tallyByUnits } from "./units";
import { yearlySubjects } from "./yearly";

type Children = readonly NodeResult<Branch>[];

/** Whether siblings of this kind offset each other. */
export function offsets(kind: Branch["kind"], { rules }: Profile): boolean {
  if (kind === "subject") return rules.compensateInUnit;
  return kind === "unit" ? rules.compensateUnits : rules.compensatePeriods;
}

function evaluateChildren(
  nodes: readonly Branch[],
  inherited: number,
  context: Context,
  previous: Children,
): Children {
  return nodes.map((node, index) => {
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
    if (node.kind === "subject") {
      return evaluateSubject(node, threshold, context);
    }
    const children = evaluateChildren(
      node.children,
      threshold,
      context,
      earlier?.children ?? NONE,
    );
    return evaluateGroup(node, threshold, context, children, NONE);
  });
}

function weightOf(node: Group): number {
  if (node.kind === "year") return 1;
  return node.kind === "unit" ? (node.coefficient ?? node.weight) : node.weight;
}

/** `mustPass` are the yearly subjects that have to pass on their own. */
function evaluateGroup<Node extends Group>(
  node: Node,
  threshold: number,
  { profile, scale }: Context,
  children: Children,
  mustPass: YearlySubject[],
): NodeResult<Node> {
  const floor = profile.rules.floorGrade;
  const offset = !children[0] || offsets(children[0].node.kind, profile);
  const tally =
    node.kind === "year" &&
    profile.type === "university" &&
    profile.rules.weighByUnits
      ? tallyByUnits(children)
      : tallyParts(children);

  let underFloor: Shortfall[] = NONE;
  let underMinimum: Minimum | null = null;
  let floorBound: Bound | null = null;
  let childBound: Bound | null = null;
  for (let index = 0; index < children.length; index++) {
    const child = children[index]!;
    if (child.underFloor.length > 0) {
      underFloor = underFloor.concat(child.underFloor);
    }
    underMinimum ??= child.underMinimum;
    if (child.floorBound) floorBound = higherNeed(floorBound, child.floorBound);
    if (!offset) childBound = higherNeed(childBound, child.need);
  }

  let underYearly: Shortfall[] = NONE;
  for (let index = 0; index < mustPass.length; index++) {
    const subject = mustPass[index]!;
    const { average } = subject.tally;
    childBound = higherNeed(childBound, subject.need);
    if (average !== null && subject.status === "failed") {
      const shortfall = { node: subject.node, average, limit: threshold };
      underYearly = [...underYearly, shortfall];
    }
  }

  let reason: StatusReason = judgeAverage(tally.average, threshold, scale);
  if (underFloor.length > 0) {
    reason = { rule: "underFloor", causes: underFloor };
  } else if (underMinimum) {
    reason = { rule: "underMinimum", cause: underMinimum };
  } else if (reason.rule === "reached") {
    reason =
      underYearly.length > 0
        ? { rule: "underYearly", causes: underYearly }
        : judgeChildren(children, offset);
  }

  const own = boundFor("threshold", node, tally, threshold, scale);
  const need = higherNeed(higherNeed(own, floorBound), childBound);
  return {
    node,
    weight: weightOf(node),
    children,
    threshold,
    tally,
    status: STATUS_BY_RULE[reason.rule],
    reason,
    outlook: outlookOf(tally, need, scale),
    need,
    underFloor,
    underMinimum,
    floorBound:
      floor !== null && children.length === 0
        ? boundFor("floor", node, tally, floor, scale)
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

  const scale = scaleOf(profile);
  const context = { profile, showImagined, scale };
  const { passThreshold, compensateInUnit } = profile.rules;
  const periods = evaluateChildren(
    profile.children,
    passThreshold,
    context,
    reusable ? previous.year.children : NONE,
  );
  const yearly =
    profile.type === "secondary" ? yearlySubjects(periods, context) : NONE;
  const mustPass = compensateInUnit ? NONE : yearly;
  const year = evaluateGroup(
    profile,
    passThreshold,
    context,
    periods,
    mustPass,
  );
  return { profile, showImagined, scale, year, yearly };
}
