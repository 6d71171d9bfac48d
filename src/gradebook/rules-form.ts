// The rules as they are typed. They are on the profile's scale, which is changed in a step of its own.
import { hasOwnList, isWorse, scaleOf, totalWeight } from "@/engine";
import type { Profile, RuleSet } from "@/types/gradebook";
import { readOwnThreshold } from "./branch-form";
import {
  RANGE,
  isPassThreshold,
  noWorseThan,
  optionalGrade,
  optionalNumber,
  readForm,
  required,
  requiredNumber,
  valid,
  type Check,
  type Field,
  type Form,
  type Problem,
} from "./fields";
import { changeRules } from "./profile-edits";
import { descendants } from "./tree";

export type RulesDraft = {
  [Key in keyof RuleSet]: number extends RuleSet[Key] ? string : RuleSet[Key];
};

export function rulesDraftOf(
  { rules }: Profile,
  spell = (value: number | null) => String(value ?? ""),
): RulesDraft {
  return Object.fromEntries(
    Object.entries(rules).map(([key, value]: [string, unknown]) => [
      key,
      value === null || typeof value === "number" ? spell(value) : value,
    ]),
  ) as RulesDraft;
}

/** The two percentages are out of sight unless they count. */
export function showsShares(draft: RulesDraft, profile: Profile): boolean {
  return (
    draft.examModeEnabled && !(draft.sharesByCoefficient && hasOwnList(profile))
  );
}

export function ownThresholds(profile: Profile) {
  return descendants(profile).flatMap((node) =>
    node.kind === "unit" && node.passThreshold !== null
      ? { id: node.id, name: node.name, limit: node.passThreshold }
      : [],
  );
}

function readShares(draft: RulesDraft) {
  const ccWeightPct = requiredNumber(draft.ccWeightPct, RANGE.percent);
  const addsUp: Check = (weight) => {
    if (!ccWeightPct.ok) return null;
    const total = totalWeight([{ weight: ccWeightPct.value }, { weight }]);
    return total === 100 ? null : { code: "percentSum", total };
  };
  const finalWeightPct = requiredNumber(draft.finalWeightPct, [
    ...RANGE.percent,
    addsUp,
  ]);
  return { ccWeightPct, finalWeightPct };
}

export function readTarget(
  text: string,
  profile: Profile,
  pass: number | null,
) {
  const scale = scaleOf(profile);
  return optionalGrade(text, scale, undefined, [
    noWorseThan(scale, pass, "underThreshold"),
  ]);
}

export function readRulesDraft(
  draft: RulesDraft,
  profile: Profile,
): Form<RuleSet> {
  const scale = scaleOf(profile);
  const grade = (text: string, ...checks: Check[]) =>
    optionalGrade(text, scale, undefined, checks);
  const passThreshold = required(
    grade(draft.passThreshold, isPassThreshold(scale)),
  );
  const pass = passThreshold.ok ? passThreshold.value : null;
  const withinThresholds: Check = (floor) => {
    if (pass !== null && isWorse(scale, pass, floor)) {
      return { code: "overThreshold", limit: pass };
    }
    const unit = ownThresholds(profile).find(({ limit }) =>
      isWorse(scale, limit, floor),
    );
    return unit
      ? { code: "overUnitThreshold", name: unit.name, limit: unit.limit }
      : null;
  };
  const isAlone: Check = () =>
    draft.allowedFails.trim() === "" ? null : { code: "notBoth" };
  const switches = Object.entries(draft).map(([key, value]) => [
    key,
    valid(value),
  ]);

  return readForm<RuleSet>({
    ...(Object.fromEntries(switches) as {
      [
        Key in keyof RuleSet as number extends RuleSet[Key] ? never : Key
      ]: Field<RuleSet[Key]>;
    }),
    passThreshold,
    floorGrade: grade(draft.floorGrade, withinThresholds),
    target: readTarget(draft.target, profile, pass),
    finalFloor: grade(draft.finalFloor),
    resitFrom: grade(draft.resitFrom),
    usualPeriods: requiredNumber(draft.usualPeriods, RANGE.periods),
    allowedFails: optionalNumber(draft.allowedFails, RANGE.failedSubjects),
    resitUpTo: optionalNumber(draft.resitUpTo, [
      ...RANGE.failedSubjects,
      isAlone,
    ]),
    creditsToMoveUp: optionalNumber(
      draft.creditsToMoveUp,
      RANGE.creditsToMoveUp,
    ),
    // Out of sight they keep their saved values, and never block a save.
    ...readShares(showsShares(draft, profile) ? draft : rulesDraftOf(profile)),
  });
}

/** The profile under a draft: itself if nothing differs, and null if the draft has a problem. */
export function underDraft(
  profile: Profile,
  draft: RulesDraft,
): Profile | null {
  const form = readRulesDraft(draft, profile);
  return form.ok ? changeRules(form.value)(profile) : null;
}

/** The first of a profile's rules that its form would refuse. */
export function ruleMisfit(profile: Profile): Problem | null {
  const form = readRulesDraft(rulesDraftOf(profile), profile);
  if (!form.ok)
    return { code: "ruleMisfit", rule: form.problems[0]![0] as keyof RuleSet };
  const unit = ownThresholds(profile).find(
    ({ limit }) => !readOwnThreshold(String(limit), scaleOf(profile), null).ok,
  );
  return unit ? { code: "unitThresholdLost", name: unit.name } : null;
}
