// A change of many values at once. What it changes is read off its result, so that nothing can go unsaid.
import type { Profile, RuleSet } from "@/types/gradebook";
import { invalid, valid, type Field } from "./fields";
import type { ProfileEdit } from "./profile-edits";
import { Refusal } from "./refusal";
import { ruleMisfit } from "./rules-form";
import { sittingsIn, type Located } from "./sittings";
import { descendants } from "./tree";

/** The profile as it would be, or why it cannot be. */
export type Overhaul = (profile: Profile) => Field<Profile>;

export function checked(profile: Profile): Field<Profile> {
  const problem = ruleMisfit(profile);
  return problem ? invalid(problem) : valid(profile);
}

export function carryOut(plan: Overhaul): ProfileEdit {
  return (profile) => {
    const outcome = plan(profile);
    if (!outcome.ok) throw new Refusal("invalid");
    return outcome.value;
  };
}

export function changedRules(
  before: RuleSet,
  after: RuleSet,
): (keyof RuleSet)[] {
  const keys = Object.keys(after) as (keyof RuleSet)[];
  return keys.filter((key) => before[key] !== after[key]);
}

/** The two profiles have the same nodes. */
export function changedUnits(before: Profile, after: Profile) {
  const later = descendants(after);
  return descendants(before).flatMap((unit, index) => {
    const next = later[index];
    return unit.kind === "unit" &&
      next?.kind === "unit" &&
      unit.passThreshold !== next.passThreshold
      ? {
          id: unit.id,
          name: unit.name,
          before: unit.passThreshold,
          after: next.passThreshold,
        }
      : [];
  });
}

/** The sittings whose maximum moves, as they were. The two profiles have the same ones. */
export function movedMaxima(before: Profile, after: Profile): Located[] {
  const later = sittingsIn(after);
  return sittingsIn(before).filter(
    ({ sitting }, index) => later[index]?.sitting.maxScore !== sitting.maxScore,
  );
}
