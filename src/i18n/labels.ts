// What a sitting and a rule are called.
import { bandsOf } from "@/engine";
import { nodesAlong, type Entry } from "@/gradebook";
import type { Place, Profile, ProfileType, RuleSet } from "@/types/gradebook";
import type { Translator } from "./translator";

export function sittingName(
  { plain }: Translator,
  item: { name: string } | undefined,
  isResit: boolean,
): string {
  if (!item) return plain(isResit ? "resit.whole" : "field.overallGrade");
  return isResit ? plain("resit.of", { name: item.name }) : item.name;
}

export function entryPath(
  translator: Translator,
  { nodes, item, slot }: Entry,
): string[] {
  return [
    ...nodes.map(({ name }) => name),
    sittingName(translator, item, slot.isResit),
  ];
}

/** A subject or unit, after its period, since names repeat. None for the exam. */
export function placeName(
  { name }: Translator,
  profile: Profile,
  place: Place,
): string | undefined {
  if (typeof place === "string") return undefined;
  const names = nodesAlong(profile, place).map((node) => node.name);
  return name([...names.slice(0, 1), ...names.slice(-1)]);
}

const RULE_LABELS = {
  passThreshold: "rules.threshold",
  floorGrade: "rules.floor",
  target: "rules.target",
  finalFloor: "rules.finalFloor",
  resitFrom: "rules.resitFrom",
  lowerIsBetter: "rules.lowerIsBetter",
  bands: "exam.bands",
  usualPeriods: "rules.usualPeriods",
  weighByUnits: "rules.weighByUnits",
  resitKeepsLatest: "resit.latest",
  resitCapped: "rules.resitCapped",
  allowedFails: "rules.allowedFails",
  resitUpTo: "rules.resitUpTo",
  creditsToMoveUp: "rules.creditsToMoveUp",
  examModeEnabled: "exam.title",
  ccWeightPct: "rules.ccWeight",
  finalWeightPct: "rules.finalWeight",
  sharesByCoefficient: "rules.sharesByCoefficient",
  continuousByYearly: "rules.continuousByYearly",
  compensateUnits: "rules.betweenUnits",
} as const;

export function ruleLabel(
  { t }: Translator,
  rule: keyof RuleSet,
  type: ProfileType = "university",
): string {
  const isUniversity = type === "university";
  if (rule === "compensateInUnit")
    return t(isUniversity ? "rules.withinUnit" : "rules.betweenSubjects");
  if (rule === "compensatePeriods")
    return t(isUniversity ? "rules.betweenSemesters" : "rules.betweenTerms");
  return t(RULE_LABELS[rule]);
}

export function describeRuleChange(
  translator: Translator,
  rule: keyof RuleSet,
  before: Profile,
  after: Profile,
): string {
  const { t, number, list } = translator;
  function spell(profile: Profile): string {
    const value = profile.rules[rule];
    if (typeof value === "boolean")
      return t(value ? "change.on" : "change.off");
    if (typeof value === "string")
      return list(bandsOf(profile).map(({ from }) => number(from)));
    return number(value) || t("rules.noFloor");
  }
  return t("change.line", {
    what: ruleLabel(translator, rule, after.type),
    before: spell(before),
    after: spell(after),
  });
}
