import type { Branch, Period, Profile } from "@/types/gradebook";
import { evaluateHolder } from "./holder";
import { evaluateParent, evaluateYear } from "./parent";
import { withReprieve } from "./reprieve";
import type { Evaluation, NodeResult } from "./result";
import { scaleOf } from "./scale";
import { NONE } from "./tally";
import { runningTerms } from "./terms";
import type { Setting } from "./verdict";
import { evaluateYearly } from "./yearly";

/** A period that the year still lacks. It has no name yet, and is called by its position. */
export interface PeriodToAdd extends Period {
  position: number;
}

export const isToAdd = (node: object): node is PeriodToAdd =>
  "position" in node;

/** Null if it does not count. `before` is the earlier result of its parent. */
function evaluateBranch(
  node: Branch,
  above: Setting,
  before: NodeResult | undefined,
): NodeResult<Branch> | null {
  if (node.excluded) return null;
  const setting =
    node.kind === "unit" && node.passThreshold !== null
      ? { ...above, threshold: node.passThreshold }
      : above;
  const earlier = before?.children.find((each) => each.node.id === node.id);
  const isSame =
    earlier?.node === node &&
    earlier.threshold === setting.threshold &&
    earlier.isOpenEnded === setting.isOpenEnded;
  if (isSame) return earlier;
  if (
    node.kind === "subject" ||
    (node.kind === "unit" && node.children.length === 0)
  )
    return evaluateHolder(node, setting);

  const children = node.children
    .map((child) => evaluateBranch(child, setting, earlier))
    .filter((child) => child !== null);
  const holdsOnlyExcluded = children.length === 0 && node.children.length > 0;
  return holdsOnlyExcluded && !setting.isOpenEnded
    ? null
    : evaluateParent(node, children, setting);
}

function periodsToAdd({ children, rules }: Profile, weight = 1): PeriodToAdd[] {
  return Array.from({ length: rules.usualPeriods }, (_, index) => ({
    kind: "period" as const,
    id: `to add ${index}`,
    name: "",
    position: index + 1,
    weight,
    children: NONE,
  })).slice(children.length);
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
    previous.profile.system === profile.system &&
    previous.profile.type === profile.type;
  if (reusable && previous.profile === profile) return previous;

  const scale = scaleOf(profile);
  const threshold = profile.rules.passThreshold;
  const setting = (isOpenEnded = false) => ({
    profile,
    showImagined,
    scale,
    threshold,
    isOpenEnded,
  });
  const running = runningTerms(profile);
  const before = reusable ? previous.year : undefined;
  const added = profile.children
    .map((period, index) =>
      evaluateBranch(period, setting(running[index]), before),
    )
    .filter((period) => period !== null);
  const periods = added.concat(
    periodsToAdd(profile, added[added.length - 1]?.weight).map((period) =>
      evaluateParent(period, NONE, setting()),
    ),
  );
  const ofYear = setting(periods.some(({ isOpenEnded }) => isOpenEnded));
  const yearly =
    profile.type === "secondary" ? evaluateYearly(periods, ofYear) : NONE;
  const year = evaluateYear(periods, yearly, ofYear);
  const evaluation = { profile, showImagined, scale, year, yearly };
  return { ...evaluation, year: withReprieve(year, evaluation) };
}
