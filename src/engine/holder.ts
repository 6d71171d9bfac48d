// The average of what holds sittings: a subject, a unit with no subjects, a list of the exam.
import type { Holder, Sitting, Subject, Unit } from "@/types/gradebook";
import { allOf, reach, type Condition } from "./conditions";
import { missingPercent, weighedIn } from "./percent";
import type { Context, NodeResult } from "./result";
import { scoredPoints, toPoints } from "./scale";
import {
  assessmentsIn,
  counts,
  countsIn,
  isGraded,
  isSimulated,
  overallOf,
  resitOf,
} from "./sittings";
import {
  BLANK_AS_WORST,
  NONE,
  allAhead,
  combined,
  fixedAt,
  meanOf,
  type Left,
  type Part,
  type Tally,
} from "./tally";
import { nextTestWeight } from "./terms";
import { judge, reachesFloor, reachesPass, type Setting } from "./verdict";

/** Null while it is blank. */
function tallyGrade(
  sitting: Sitting,
  { scale, showImagined }: Context,
): Tally | null {
  const simulated = isSimulated(sitting, showImagined);
  const grade = simulated ? sitting.imaginedGrade : sitting.realGrade;
  return grade === null
    ? null
    : fixedAt(scoredPoints(scale, grade, sitting.maxScore), simulated);
}

/** A resit takes the name of what is sat again. */
function awaited(
  { id, weight, maxScore }: Sitting,
  kind: Left["kind"],
  holder: Holder,
  name: string,
): Tally {
  return allAhead({ kind, holder, id, name, weight, maxScore });
}

export function retaken(
  first: Tally,
  resit: Tally,
  { profile }: Context,
): Tally {
  return combined(
    profile.rules.resitKeepsLatest ? "latest" : "better",
    first,
    resit,
  );
}

/** Under a cap, `lifted` is at most the threshold or, if that is higher, what the first sittings give. */
export function capped(
  lifted: Tally,
  first: Tally,
  { profile, scale, threshold }: Setting,
): Tally {
  if (!profile.rules.resitCapped || lifted === first) return lifted;
  const pass = fixedAt(toPoints(scale, threshold), false);
  return combined("capped", lifted, combined("better", first, pass));
}

type Reader = (sitting: Sitting, holder: Holder, context: Context) => Tally;

export const firstSitting: Reader = (sitting, holder, context) => {
  const graded = tallyGrade(sitting, context);
  if (graded) return graded;
  const { name, resit } = sitting;
  return isGraded(resit, context.showImagined) ||
    isGraded(holder.resit, context.showImagined)
    ? BLANK_AS_WORST
    : awaited(sitting, name ? "assessment" : "overall", holder, name);
};

/** None if it has no resit. */
function tallyResit(
  first: Sitting | Holder,
  holder: Holder,
  context: Context,
  name = "",
) {
  const resit = resitOf(first, context.showImagined);
  return (
    resit &&
    (tallyGrade(resit, context) ?? awaited(resit, "resit", holder, name))
  );
}

export const withItsResit: Reader = (sitting, holder, context) => {
  const first = firstSitting(sitting, holder, context);
  const resit =
    sitting.resit && tallyResit(sitting, holder, context, sitting.name);
  return resit ? retaken(first, resit, context) : first;
};

/** With no part it is all ahead, unless a graded resit says that its first sitting is over. */
function meanIn(
  { resit }: Holder,
  parts: Part[],
  { showImagined }: Context,
): Tally {
  return parts.length === 0 && isGraded(resit, showImagined)
    ? BLANK_AS_WORST
    : meanOf(parts);
}

/** The assessments or groups that count, and what is expected besides. */
export function partsOf(
  holder: Holder,
  read: Reader,
  setting: Setting,
): Part[] {
  const { isOpenEnded, showImagined, scale } = setting;
  const isCovered = isGraded(holder.resit, showImagined);

  function listed(assessments: Sitting[], expectsTests: boolean): Part[] {
    const parts = assessments.filter(counts).map((sitting) => ({
      name: sitting.name,
      weight: sitting.weight,
      tally: read(sitting, holder, setting),
    }));
    const weight =
      expectsTests && !isCovered && nextTestWeight(assessments, showImagined);
    if (!weight) return parts;
    const test = { holder, id: "", name: "", weight, maxScore: scale.max };
    return [
      ...parts,
      { ...test, tally: allAhead({ kind: "nextTest", ...test }) },
    ];
  }

  const parts =
    holder.groups?.filter(counts).flatMap((group) => {
      const own = assessmentsIn(group, holder);
      return own.length > 0 && !own.some(counts) && !isOpenEnded
        ? []
        : {
            ...group,
            tally: meanIn(holder, listed(own, isOpenEnded), setting),
          };
    }) ??
    listed(
      holder.assessments,
      isOpenEnded && holder.weightMode === "coef" && !overallOf(holder),
    );
  const weight = missingPercent(holder);
  return weight > 0
    ? [...parts, { name: "", weight, tally: meanIn(holder, NONE, setting) }]
    : parts;
}

function minimumsOf(
  holder: Subject | Unit,
  resit: Tally | undefined,
  context: Context,
): Condition[] {
  return holder.assessments
    .filter((each) => each.minimum !== undefined && countsIn(each, holder))
    .map((sitting) => {
      const { minimum = 0, maxScore } = sitting;
      const own = withItsResit(sitting, holder, context);
      const grade = resit ? retaken(own, resit, context) : own;
      const points = scoredPoints(context.scale, minimum, maxScore);
      return { ...reach("minimum", holder, grade, minimum, points), sitting };
    });
}

/** Null for a subject of a term that is over, in which nothing counts: it will get no grade. */
export function evaluateHolder(
  node: Subject | Unit,
  setting: Setting,
): NodeResult<Subject | Unit> | null {
  const { profile, isOpenEnded } = setting;
  const resit = tallyResit(node, node, setting);
  const parts = partsOf(node, withItsResit, setting);
  const isOver = profile.type === "secondary" && !isOpenEnded;
  if (parts.length === 0 && isOver && !resit && weighedIn(node).length > 0)
    return null;

  const mean = meanIn(node, parts, setting);
  const first =
    profile.rules.resitCapped && node.assessments.some((each) => each.resit)
      ? meanIn(node, partsOf(node, firstSitting, setting), setting)
      : mean;
  const without = capped(mean, first, setting);
  const tally = resit
    ? capped(retaken(mean, resit, setting), first, setting)
    : without;

  const each = minimumsOf(node, resit, setting);
  const minimums =
    each.length > 0 ? allOf("minimums", node, tally, each) : null;
  const floor = reachesFloor(node, tally, setting);
  // A subject's floor blocks only the levels above it. A unit counts as holding one such subject.
  const ownFloor =
    floor && node.kind === "unit"
      ? allOf("floors", node, tally, [floor])
      : null;
  const own = reachesPass(node, tally, setting);
  return Object.assign(judge(node, tally, own, [ownFloor, minimums], setting), {
    kind: node.kind,
    node,
    weight: (node.kind === "unit" && node.coefficient) || node.weight,
    children: NONE,
    floors: floor,
    minimums,
    resat: resit ? { resit, without } : null,
  });
}
