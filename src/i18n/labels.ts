// What a sitting, a result and a rule are called.
import { bandsOf, isProvisional, type Verdict } from "@/engine";
import { nodesDownTo, type Located } from "@/gradebook";
import type { Holder, Profile, RuleSet, WeightMode } from "@/types/gradebook";
import type { Translator } from "./translator";

export function sittingName(
  { plain }: Translator,
  { sitting, first }: Located,
): string {
  if (!first) return sitting.name || plain("field.overallGrade");
  return "maxScore" in first
    ? plain("resit.of", { name: first.name })
    : plain("resit.whole");
}

/** From its period down, since names repeat. */
export function holderPath(
  { plain }: Translator,
  holder: Holder,
  profile: Profile,
): string[] {
  return "name" in holder
    ? nodesDownTo(profile, holder.id).map(({ name }) => name)
    : [plain("level.exam")];
}

export function sittingPath(
  translator: Translator,
  located: Located,
  profile: Profile,
): string[] {
  return [
    ...holderPath(translator, located.holder, profile),
    sittingName(translator, located),
  ];
}

export function describeWeight(
  { t, percent }: Translator,
  weight: number,
  mode: WeightMode = "coef",
): string {
  return mode === "percent" ? percent(weight) : t("format.weight", { weight });
}

/** A status agrees with its noun. `isShort` takes the brief wording, where there is one. */
export function describeStatus(
  { t }: Translator,
  { level, standing }: Verdict,
  isShort = false,
): string {
  return t(`status.${standing}`, {}, [
    ...(isShort ? ["short"] : []),
    level === "yearly" ? "subject" : level,
  ]);
}

export function describeResult(
  translator: Translator,
  verdict: Verdict,
): string {
  const { t, average, outOf, scale } = translator;
  const { tally } = verdict;
  const status = describeStatus(translator, verdict);
  const words = translator.list([
    isProvisional(verdict) ? t("result.statusSoFar", { status }) : status,
    ...(tally.simulated ? [t("result.simulated")] : []),
  ]);
  return `${outOf(average(tally.average), scale.max)} (${words})`;
}

export function describeRuleChange(
  { t, number, list }: Translator,
  rule: keyof RuleSet,
  before: Profile,
  after: Profile,
): string {
  function spell(profile: Profile): string {
    const value = profile.rules[rule];
    if (typeof value === "boolean")
      return t(value ? "change.on" : "change.off");
    if (typeof value === "string")
      return list(bandsOf(profile).map(({ from }) => number(from)));
    return number(value) || t("rules.noFloor");
  }
  return t("change.line", {
    what: t(`rule.${rule}`),
    before: spell(before),
    after: spell(after),
  });
}
