import { scaleOf, type Scale } from "@/engine";
import type { Branch, GradedItem, Profile, Sitting } from "@/types/gradebook";
import {
  RANGE,
  invalid,
  isPassThreshold,
  noWorseThan,
  optionalGrade,
  optionalNumber,
  orUnset,
  readForm,
  readName,
  requiredNumber,
  valid,
  type Field,
  type Form,
} from "./fields";
import type { BranchFields } from "./profile-edits";

/** The field for the grade of a copied assessment, by its position. */
export type GradeKey = `grade${number}`;
export const gradeKey = (index: number): GradeKey => `grade${index}`;

/** `realGrade` and `imaginedGrade` are its overall grade. */
export interface BranchDraft extends Record<GradeKey | keyof Sitting, string> {
  name: string;
  weight: string;
  coefficient: string;
  credits: string;
  passThreshold: string;
  excluded: boolean;
  validated: boolean;
  isCopy: boolean;
}

export type BranchValues = BranchFields &
  Sitting &
  Record<GradeKey, number | null>;

export function readOwnThreshold(
  text: string,
  scale: Scale,
  floor: number | null,
) {
  return optionalGrade(text, scale, undefined, [
    isPassThreshold(scale),
    noWorseThan(scale, floor, "underFloor"),
  ]);
}

/**
 * `copied` are the assessments that a subject can take from another. A grade that
 * the switch for that would drop is refused, so that it stays in the form.
 */
export function readBranchDraft(
  draft: BranchDraft,
  kind: Branch["kind"],
  profile: Profile,
  overallMax: number,
  copied: readonly GradedItem[] = [],
): Form<BranchValues> {
  const scale = scaleOf(profile);
  const grade = (text: string, maxScore: number, isCopied: boolean) =>
    isCopied === draft.isCopy || text.trim() === ""
      ? optionalGrade(text, scale, maxScore)
      : invalid({ code: isCopied ? "gradeWithoutCopy" : "overallWithCopy" });
  const grades: Record<GradeKey, Field<number | null>> = Object.fromEntries(
    copied.map(({ maxScore }, index) => [
      gradeKey(index),
      grade(draft[gradeKey(index)] ?? "", maxScore, true),
    ]),
  );
  return readForm<BranchValues>({
    name: readName(draft.name),
    weight: requiredNumber(draft.weight, RANGE.weight),
    realGrade: grade(draft.realGrade, overallMax, false),
    imaginedGrade: grade(draft.imaginedGrade, overallMax, false),
    ...grades,
    ...(kind === "unit" && {
      coefficient: orUnset(optionalNumber(draft.coefficient, RANGE.weight)),
      passThreshold: readOwnThreshold(
        draft.passThreshold,
        scale,
        profile.rules.floorGrade,
      ),
      validated: valid(draft.validated || undefined),
    }),
    ...(kind === "subject" && {
      credits: orUnset(optionalNumber(draft.credits, RANGE.credits)),
    }),
    excluded: valid(draft.excluded || undefined),
  });
}

/** A form's values, parted into the node's own fields and its overall grade. */
export function splitBranchValues<Values extends Partial<BranchValues>>(
  values: Values,
) {
  const entries = Object.entries(values);
  const picked = (keys: RegExp) =>
    Object.fromEntries(entries.filter(([key]) => keys.test(key)));
  return {
    fields: picked(/^(?!grade\d|\w+Grade$)/) as Omit<
      Values,
      GradeKey | keyof Sitting
    >,
    overall: picked(/Grade$/) as Partial<Sitting>,
  };
}
