import type {
  Assessment,
  Branch,
  GradeNode,
  Subject,
  Unit,
} from "@/types/gradebook";
import {
  allOf,
  reach,
  reachPoints,
  type AllOf,
  type Condition,
} from "./conditions";
import { ZERO } from "./exact";
import { tallyFirstSittings, type Rest } from "./items";
import { outlookOf } from "./need";
import { missingPercent } from "./percent";
import {
  capped,
  retaken,
  tallyItem,
  tallySitting,
  tallySittings,
  tallyWholeResit,
} from "./resits";
import type { Context, NodeResult } from "./result";
import { scoredPoints } from "./scale";
import { NONE, allAhead, fixedAt, type Left, type Tally } from "./tally";
import { nextTestWeight } from "./terms";
import { statusOf } from "./verdict";

export function resultOf<Node extends GradeNode>(
  node: Node,
  children: readonly NodeResult<Branch>[],
  threshold: number,
  isOpenEnded: boolean,
  pass: AllOf,
  floors: Condition | null,
  minimums: Condition | null,
  { scale }: Context,
): NodeResult<Node> {
  const own: GradeNode = node;
  return {
    node,
    weight:
      own.kind === "year"
        ? 1
        : (own.kind === "unit" && own.coefficient) || own.weight,
    children,
    pass,
    tally: pass.tally,
    threshold,
    status: statusOf(pass),
    outlook: outlookOf(pass, scale),
    isOpenEnded,
    floors,
    minimums,
  };
}

export function floorOn(
  node: GradeNode,
  tally: Tally,
  { profile, scale }: Context,
): Condition | null {
  const { floorGrade } = profile.rules;
  return floorGrade === null
    ? null
    : reach("floor", node, tally, floorGrade, scale);
}

/** A subject or unit with nothing under it: its overall grade, and its resit. */
export function tallyWhole(
  { overall, resit }: Subject | Unit,
  threshold: number,
  context: Context,
): Tally {
  const left: Left | null = overall
    ? { kind: "overall", name: null, maxScore: overall.maxScore }
    : null;
  const first =
    (overall && left && tallySitting(overall, left, context, !!resit)) ??
    (resit ? fixedAt(ZERO) : allAhead(null, context.tried ? 0 : 1));
  if (!resit) return first;
  const lifted = retaken(first, tallyWholeResit(resit, context), context);
  return capped(lifted, first, threshold, context);
}

function restOf(
  subject: Subject,
  isRunning: boolean,
  { scale, showImagined, tried }: Context,
): Rest | null {
  // Under a resit what is missing has the worst grade, so it does not stay out.
  if (tried && !subject.resit) return null;
  const missing = missingPercent(subject);
  if (missing > 0) return { weight: missing, sitting: null };
  const weight = isRunning ? nextTestWeight(subject, showImagined) : 0;
  if (weight === 0) return null;
  return {
    weight,
    sitting: { kind: "nextTest", name: null, maxScore: scale.max },
  };
}

function tallySubject(
  subject: Subject,
  threshold: number,
  isRunning: boolean,
  context: Context,
): Tally {
  const { assessments, resit } = subject;
  if (assessments.length === 0) return tallyWhole(subject, threshold, context);
  const rest = restOf(subject, isRunning, context);
  const plain = !resit && tallyFirstSittings(assessments, context, rest);
  if (plain) return plain;
  const sittings = (which: "first" | "counted") =>
    tallySittings(assessments, context, rest, !!resit, which);
  const lifted = retaken(
    sittings("counted"),
    tallyWholeResit(resit, context),
    context,
  );
  return context.profile.rules.resitCapped
    ? capped(lifted, sittings("first"), threshold, context)
    : lifted;
}

function minimumOn(
  subject: Subject,
  item: Assessment,
  minimum: number,
  context: Context,
): Condition[] {
  const { scale } = context;
  const own = !item.excluded && tallyItem(item, context, !!subject.resit);
  if (!own) return NONE;
  const grade = retaken(
    own.counted,
    tallyWholeResit(subject.resit, context),
    context,
  );
  const points = scoredPoints(scale, minimum, item.maxScore);
  return [reachPoints("minimum", subject, grade, minimum, points, item)];
}

function minimumsOf(
  subject: Subject,
  tally: Tally,
  context: Context,
): Condition | null {
  const { assessments } = subject;
  let members: Condition[] = NONE;
  for (let index = 0; index < assessments.length; index++) {
    const item = assessments[index]!;
    if (item.minimum === undefined) continue;
    members = members.concat(minimumOn(subject, item, item.minimum, context));
  }
  return members.length > 0 ? allOf("minimums", subject, tally, members) : null;
}

export function evaluateSubject(
  subject: Subject,
  threshold: number,
  isRunning: boolean,
  context: Context,
): NodeResult<Subject> {
  const tally = tallySubject(subject, threshold, isRunning, context);
  const own = reach("threshold", subject, tally, threshold, context.scale);
  const minimums = minimumsOf(subject, tally, context);
  const pass = allOf(
    "pass",
    subject,
    tally,
    minimums ? [own, minimums] : [own],
  );
  // Its own floor blocks the levels above it, and not itself.
  const floor = floorOn(subject, tally, context);
  return resultOf(
    subject,
    NONE,
    threshold,
    isRunning,
    pass,
    floor,
    minimums,
    context,
  );
}
