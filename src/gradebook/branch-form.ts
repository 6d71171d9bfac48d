import { scaleOf } from "@/engine";
import type { Branch, GradedItem, Profile } from "@/types/gradebook";
import {
  RANGE,
  isGrade,
  isPassThreshold,
  noWorseThan,
  optionalNumber,
  readForm,
  readName,
  requiredNumber,
  type Field,
  type Form,
} from "./fields";
import type { BranchFields } from "./profile-edits";

/** The field for the grade of a new branch's assessment, by its position. */
export type GradeKey = `grade${number}`;
export const gradeKey = (index: number): GradeKey => `grade${index}`;

export interface BranchDraft extends Record<GradeKey, string> {
  name: string;
  weight: string;
  coefficient: string;
  passThreshold: string;
  /** For a new unit or subject that is known only by its grade. */
  overallGrade: string;
  isCopy: boolean;
}

export interface BranchValues
  extends BranchFields, Record<GradeKey, number | null> {
  overallGrade?: number | null;
}

/** `copied` are the assessments that a new subject takes from another. */
export function readBranchDraft(
  draft: BranchDraft,
  kind: Branch["kind"],
  profile: Profile,
  copied: readonly GradedItem[] = [],
): Form<BranchValues> {
  const scale = scaleOf(profile);
  const grades: Record<GradeKey, Field<number | null>> = Object.fromEntries(
    copied.map(({ maxScore }, index) => [
      gradeKey(index),
      optionalNumber(draft[gradeKey(index)] ?? "", [isGrade(scale, maxScore)]),
    ]),
  );
  return readForm<BranchValues>({
    name: readName(draft.name),
    weight: requiredNumber(draft.weight, RANGE.weight),
    ...(!draft.isCopy && {
      overallGrade: optionalNumber(draft.overallGrade, [isGrade(scale)]),
    }),
    ...(kind === "unit" && {
      passThreshold: optionalNumber(draft.passThreshold, [
        isPassThreshold(scale),
        noWorseThan(scale, profile.rules.floorGrade, "underFloor"),
      ]),
      coefficient: optionalNumber(draft.coefficient, RANGE.weight),
    }),
    ...grades,
  });
}
