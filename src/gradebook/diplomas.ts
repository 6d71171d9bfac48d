import { DIPLOMAS, type Diploma } from "@/constants/diplomas";
import { scaleOf } from "@/engine";
import type { Profile, RuleSet } from "@/types/gradebook";
import { blankItem } from "./item-edits";
import { changedRules, checked, type Plan } from "./plan";
import { follow, gradingOf, systemInUse, systemOf } from "./systems";

export function diplomaOf({ diploma }: Profile): Diploma | undefined {
  return DIPLOMAS.find(({ id }) => id === diploma);
}

/** The rules as her system and her diploma gave them, on that system's scale. */
export function presetRules(profile: Profile): RuleSet {
  const diploma = diplomaOf(profile);
  return {
    ...gradingOf(systemOf(profile)).rules,
    // It outlives a change of system, as its papers do.
    ...(diploma?.system === profile.system && diploma.rules),
  };
}

/** Only those of her own system, while the exam has no paper. */
export function diplomasFor(profile: Profile): Diploma[] {
  const isOpen = profile.type === "secondary" && profile.papers.length === 0;
  return DIPLOMAS.filter(
    ({ system }) => isOpen && system === systemInUse(profile)?.id,
  );
}

/** Her rules, with those that her diploma set given back to her system. */
function withoutDiploma(profile: Profile): RuleSet {
  const system = systemOf(profile);
  const { rules } = gradingOf(system);
  const own = {
    ...rules,
    passThreshold: follow(
      rules.passThreshold,
      scaleOf(system),
      scaleOf(profile),
    ),
  };
  const keys = Object.keys(
    diplomaOf(profile)?.rules ?? {},
  ) as (keyof RuleSet)[];
  const restored = {
    ...profile.rules,
    ...Object.fromEntries(keys.map((key) => [key, own[key]])),
  };
  // The two exclude each other, and she chose this one.
  return restored.resitUpTo === null
    ? restored
    : { ...restored, allowedFails: null };
}

export function takeDiploma(diploma: Diploma, newId: () => string): Plan {
  return (profile) => {
    if (!diplomasFor(profile).includes(diploma)) return checked(profile);
    const items = (list: Diploma["papers"]) =>
      list.map(([name, weight]) =>
        blankItem(newId(), name, weight, profile.scale),
      );
    return checked({
      ...profile,
      diploma: diploma.id,
      rules: {
        ...withoutDiploma(profile),
        ...diploma.rules,
        examModeEnabled: true,
      },
      continuous: items(diploma.continuous),
      papers: items(diploma.papers),
    });
  };
}

/** The rules that she set herself, and that `after` no longer has. */
export function ownRulesReplaced(
  before: Profile,
  after: Profile,
): (keyof RuleSet)[] {
  const hers = changedRules(presetRules(before), before.rules);
  return changedRules(before.rules, after.rules).filter((rule) =>
    hers.includes(rule),
  );
}

export const emptyExam: Plan = (profile) =>
  checked({
    ...profile,
    diploma: undefined,
    rules: withoutDiploma(profile),
    continuous: [],
    papers: [],
  });
