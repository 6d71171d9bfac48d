import type { Branch, Profile, Sitting, Subject } from "@/types/gradebook";
import { evaluateGroup, evaluateYear } from "./group";
import { missingPercent } from "./percent";
import type { Context, Evaluation, NodeResult } from "./result";
import { scaleOf } from "./scale";
import { evaluateSubject } from "./subject";
import { NONE } from "./tally";
import { runningTerms } from "./terms";
import { decidingTerm, yearlySubjects } from "./yearly";

type Results = readonly NodeResult<Branch>[];

/** In a term that is over, a subject in which nothing counts will get no grade. */
function hasOnlyExcluded(subject: Subject): boolean {
  const { assessments, resit } = subject;
  return (
    assessments.length > 0 &&
    assessments.every(({ excluded }) => excluded) &&
    !resit &&
    missingPercent(subject) === 0
  );
}

/** Null if it does not count. */
function evaluateBranch(
  node: Branch,
  threshold: number,
  isRunning: boolean,
  context: Context,
  earlier: NodeResult | undefined,
): NodeResult<Branch> | null {
  if (node.excluded) return null;
  if (node.kind === "subject") {
    const isClosed = context.profile.type === "secondary" && !isRunning;
    return isClosed && hasOnlyExcluded(node)
      ? null
      : evaluateSubject(node, threshold, isRunning, context);
  }
  const children = evaluateAll(
    node.children,
    threshold,
    isRunning,
    context,
    earlier?.children ?? NONE,
  );
  return children.length === 0 && node.children.length > 0 && !isRunning
    ? null
    : evaluateGroup(
        node,
        children,
        threshold,
        isRunning,
        context,
        earlier?.tally,
      );
}

const staysOut = ({ tally, children, node }: NodeResult<Branch>) =>
  tally.average === null &&
  children.length === 0 &&
  (tally.leftCount === 0 || node.kind === "period");

function earlierResult(previous: Results, index: number, id: string) {
  const inPlace = previous[index];
  return inPlace === undefined || inPlace.node.id === id
    ? inPlace
    : previous.find(({ node }) => node.id === id);
}

function evaluateAll(
  nodes: readonly Branch[],
  inherited: number,
  running: boolean | boolean[],
  context: Context,
  previous: Results,
): Results {
  const results: NodeResult<Branch>[] = [];
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    const threshold =
      node.kind === "unit" ? (node.passThreshold ?? inherited) : inherited;
    const isRunning =
      typeof running === "boolean" ? running : running[index] === true;
    const earlier = earlierResult(previous, results.length, node.id);
    const result =
      earlier?.node === node &&
      earlier.threshold === threshold &&
      earlier.isOpenEnded === isRunning
        ? earlier
        : evaluateBranch(node, threshold, isRunning, context, earlier);
    if (result && !(context.tried && staysOut(result))) results.push(result);
  }
  return results;
}

function evaluateIn(
  context: Context,
  previous: Results,
  knownResitTerm?: string | null,
): Evaluation {
  const { profile, showImagined, scale, tried } = context;
  const { passThreshold } = profile.rules;
  const periods = evaluateAll(
    profile.children,
    passThreshold,
    runningTerms(profile),
    context,
    previous,
  );
  const deciding = decidingTerm(profile, periods);
  const ownResitTerm =
    deciding && !deciding.isOpenEnded ? deciding.node.id : null;
  // While a grade is tried, an ungraded last term stays out, and is the last all the same.
  const resitTermId = tried ? (knownResitTerm ?? null) : ownResitTerm;
  const yearly =
    profile.type === "secondary"
      ? yearlySubjects(periods, resitTermId, context)
      : NONE;
  const year = evaluateYear(periods, yearly, context);
  return { profile, showImagined, scale, tried, year, yearly, resitTermId };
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
  const context = {
    profile,
    showImagined,
    scale: scaleOf(profile),
    tried: null,
  };
  return evaluateIn(context, reusable ? previous.year.children : NONE);
}

/** The year so far, with one sitting left and nothing else. What a level then needs is its least grade. */
export function evaluateTrying(
  { profile, showImagined, scale, resitTermId }: Evaluation,
  tried: Sitting,
): Evaluation {
  return evaluateIn({ profile, showImagined, scale, tried }, NONE, resitTermId);
}
