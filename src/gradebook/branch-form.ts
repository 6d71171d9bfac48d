// The form of a period, a unit or a subject.
import { scaleOf, type Scale } from "@/engine";
import type { Branch, Profile, Sitting } from "@/types/gradebook";
import type { Counting } from "./counting";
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
  readScore,
  requiredNumber,
  valid,
  type Field,
  type Form,
} from "./fields";
import type { BranchFields } from "./profile-edits";

/** The field for the grade of a copied assessment, by its position. */
export type GradeKey = `grade${number}`;
export const gradeKey = (index: number): GradeKey => `grade${index}`;

export const BRANCH_TEXTS = [
  "name",
  "weight",
  "coefficient",
  "credits",
  "passThreshold",
] as const;

/** Only a new one takes grades: an overall grade, or one for each assessment that it copies. */
export interface BranchDraft extends Record<
  (typeof BRANCH_TEXTS)[number] | GradeKey | "overall",
  string
> {
  counting: Counting;
  isCopy: boolean;
  copiesTests: boolean;
}

export type BranchValues = BranchFields &
  Pick<BranchDraft, "counting" | "isCopy" | "copiesTests"> &
  Record<GradeKey | "overall", number | null>;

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
  copied: readonly Sitting[] = [],
): Form<BranchValues> {
  const scale = scaleOf(profile);
  const grade = (text: string, maxScore: number, isCopied: boolean) =>
    isCopied === draft.isCopy || text.trim() === ""
      ? readScore(text, scale, maxScore, draft.counting === "counts")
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
    overall: grade(draft.overall, profile.scale, false),
    ...grades,
    ...(kind === "unit" && {
      coefficient: orUnset(optionalNumber(draft.coefficient, RANGE.weight)),
      passThreshold: readOwnThreshold(
        draft.passThreshold,
        scale,
        profile.rules.floorGrade,
      ),
    }),
    ...(kind === "subject" && {
      credits: orUnset(optionalNumber(draft.credits, RANGE.credits)),
    }),
    counting: valid(draft.counting),
    isCopy: valid(draft.isCopy),
    copiesTests: valid(draft.copiesTests),
  });
}
