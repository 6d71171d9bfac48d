import type { Diploma } from "@/constants/diplomas";
import { scaleOf, type Scale } from "@/engine";
import type { Grading, Profile } from "@/types/gradebook";
import { followScale, isBlank, setGrading } from "./change-of-scale";
import { blankItem, changeRules, type ProfileEdit } from "./profile-edits";
import { systemOf } from "./systems";
import { itemsIn } from "./tree";

/** A diploma replaces no list, and cannot convert grades where lower is better. */
export function canTakeDiploma(profile: Profile): boolean {
  return (
    profile.type === "secondary" &&
    profile.papers.length + profile.continuous.length === 0 &&
    (!profile.rules.lowerIsBetter || itemsIn(profile).every(isBlank))
  );
}

/** A system's pass mark gives way to the diploma's: 5 out of 15 is no pass in the bac. */
function passUnder(diploma: Diploma, profile: Profile, to: Scale): number {
  const { passThreshold, bands } = profile.rules;
  const from = scaleOf(profile);
  const isStudentsOwn =
    systemOf(profile.type, from, bands)?.rules.passThreshold !== passThreshold;
  return (
    (isStudentsOwn && followScale(passThreshold, from, to)) ||
    diploma.passThreshold
  );
}

export function gradingUnder(diploma: Diploma, profile: Profile): Grading {
  const { rules } = profile;
  const to = { max: diploma.scale, lowerIsBetter: false };
  const follow = (threshold: number | null) =>
    followScale(threshold, scaleOf(profile), to);
  const passThreshold = passUnder(diploma, profile, to);
  const floor = follow(rules.floorGrade);
  const target = follow(rules.target);
  return {
    scale: diploma.scale,
    rules: {
      ...rules,
      ...diploma.rules,
      examModeEnabled: true,
      lowerIsBetter: false,
      passThreshold,
      floorGrade: floor && Math.min(floor, passThreshold),
      target: target && Math.max(target, passThreshold),
    },
  };
}

export function takeDiploma(
  diploma: Diploma,
  newId: () => string,
): ProfileEdit {
  const items = (list: Diploma["papers"]) =>
    list.map(([name, weight]) =>
      blankItem(newId(), name, weight, diploma.scale),
    );
  return (profile) =>
    canTakeDiploma(profile)
      ? {
          ...setGrading(gradingUnder(diploma, profile))(profile),
          continuous: items(diploma.continuous),
          papers: items(diploma.papers),
        }
      : profile;
}

/** Empties both lists, and drops the rules that only a diploma sets. */
export const emptyExam: ProfileEdit = (profile) => ({
  ...changeRules({ sharesByCoefficient: false, finalFloor: null })(profile),
  continuous: [],
  papers: [],
});
