import { DIPLOMAS, type Diploma } from "@/constants/diplomas";
import { isGraded, scaleOf, subjectKey, systemOf } from "@/engine";
import type { ExamList, Profile, RuleSet } from "@/types/gradebook";
import { changedRules, checked, type Overhaul } from "./overhaul";
import { editHolder, type ProfileEdit } from "./profile-edits";
import { blankSitting } from "./sittings";
import { follow, gradingOf, systemInUse } from "./systems";
import { changeAll, mapShared, patched } from "./tree";

export function diplomaOf({ diploma }: Profile): Diploma | undefined {
  return DIPLOMAS.find(({ id }) => id === diploma);
}

/** The rules as the system and the diploma gave them, on that system's scale. */
export function presetRules(profile: Profile): RuleSet {
  const diploma = diplomaOf(profile);
  return {
    ...gradingOf(systemOf(profile)).rules,
    // It outlives a change of system, as its papers do.
    ...(diploma?.system === profile.system && diploma.rules),
  };
}

/** Only those of the profile's system, while the exam has no paper. */
export function diplomasFor(profile: Profile): Diploma[] {
  const isOpen =
    profile.type === "secondary" && profile.papers.assessments.length === 0;
  return DIPLOMAS.filter(
    ({ system }) => isOpen && system === systemInUse(profile)?.id,
  );
}

/** The rules, with those that the diploma set given back to the system. */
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
  // The two exclude each other, and the student chose this one.
  return restored.resitUpTo === null
    ? restored
    : { ...restored, allowedFails: null };
}

export function takeDiploma(diploma: Diploma, newId: () => string): Overhaul {
  return (profile) => {
    if (!diplomasFor(profile).includes(diploma)) return checked(profile);
    const filled = (list: ExamList) => ({
      ...list,
      assessments: diploma[list.kind].map(([name, weight, more]) => ({
        ...blankSitting(newId(), profile.scale, name, weight),
        ...more,
      })),
    });
    return checked({
      ...profile,
      diploma: diploma.id,
      rules: {
        ...withoutDiploma(profile),
        ...diploma.rules,
        examModeEnabled: true,
      },
      continuous: filled(profile.continuous),
      papers: filled(profile.papers),
    });
  };
}

/** The rules that the student set, and that `after` no longer has. */
export function ownRulesReplaced(
  before: Profile,
  after: Profile,
): (keyof RuleSet)[] {
  const typed = changedRules(presetRules(before), before.rules);
  return changedRules(before.rules, after.rules).filter((rule) =>
    typed.includes(rule),
  );
}

export const emptyExam: Overhaul = (profile) =>
  checked({
    ...profile,
    diploma: undefined,
    rules: withoutDiploma(profile),
    continuous: { ...profile.continuous, assessments: [] },
    papers: { ...profile.papers, assessments: [] },
  });

/** Gives these papers a resit to sit, and takes back any other that has no grade. */
export function chooseResits(
  paperIds: string[],
  newId: () => string,
): ProfileEdit {
  return editHolder("papers", ({ assessments }) => ({
    assessments: mapShared(assessments, (paper) => {
      const isChosen =
        paperIds.includes(paper.id) || isGraded(paper.resit, true);
      return patched(paper, {
        resit: isChosen
          ? (paper.resit ?? blankSitting(newId(), paper.maxScore))
          : undefined,
      });
    }),
  }));
}

/** Marks a subject as an option, or as none, in every term. */
export function markOption(key: string, isOption: boolean): ProfileEdit {
  return (profile) =>
    changeAll(profile, (node) =>
      node.kind === "subject" && subjectKey(node) === key
        ? patched(node, { isOption: isOption || undefined })
        : node,
    );
}
