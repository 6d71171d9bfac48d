import { DEFAULT_WEIGHT } from "@/constants/defaults";
import { missingPercent, totalWeight } from "@/engine";
import type {
  Assessment,
  Branch,
  Profile,
  ProfileType,
  Subject,
} from "@/types/gradebook";
import {
  RANGE,
  aboveZero,
  atLeast,
  atMost,
  optionalNumber,
  readForm,
  readName,
  requiredNumber,
  valid,
  type Form,
} from "./fields";
import type { BranchFields } from "./profile-edits";

export interface ProfileDraft {
  name: string;
  type: ProfileType;
}

export function readProfileDraft(draft: ProfileDraft): Form<ProfileDraft> {
  return readForm({ name: readName(draft.name), type: valid(draft.type) });
}

export interface BranchDraft {
  name: string;
  weight: string;
  passThreshold: string;
}

export function readBranchDraft(
  draft: BranchDraft,
  kind: Branch["kind"],
  { scale, rules }: Profile,
): Form<BranchFields> {
  const shared = {
    name: readName(draft.name),
    weight: requiredNumber(draft.weight, RANGE.weight),
  };
  if (kind !== "unit") return readForm(shared);
  return readForm({
    ...shared,
    passThreshold: optionalNumber(draft.passThreshold, [
      aboveZero,
      atMost(scale, "overScale"),
      atLeast(rules.floorGrade ?? 0, "underFloor"),
    ]),
  });
}

export interface MarkDraft {
  name: string;
  weight: string;
  maxScore: string;
  realGrade: string;
  imaginedGrade: string;
  date: string | null;
}

export type MarkFields = Omit<Assessment, "id">;

export function readMarkDraft(draft: MarkDraft): Form<MarkFields> {
  const maxScore = requiredNumber(draft.maxScore, RANGE.maxScore);
  const withinMax = maxScore.ok ? [atMost(maxScore.value, "overMaxScore")] : [];
  return readForm({
    name: readName(draft.name),
    weight: requiredNumber(draft.weight, RANGE.weight),
    maxScore,
    realGrade: optionalNumber(draft.realGrade, withinMax),
    imaginedGrade: optionalNumber(draft.imaginedGrade, withinMax),
    date: valid(draft.date),
  });
}

/** In % mode, what is missing from 100. Null where any guess would be wrong. */
export function suggestedWeight({
  weightMode,
  assessments,
}: Subject): number | null {
  if (weightMode === "coef") return DEFAULT_WEIGHT.assessment;
  const missing = missingPercent(totalWeight(assessments));
  return assessments.length > 0 && missing > 0 ? missing : null;
}

/** "Semester 2", or the next numbered name that no sibling has. */
export function suggestedName(
  siblings: readonly { name: string }[],
  numbered: (position: number) => string,
): string {
  let position = siblings.length + 1;
  while (siblings.some(({ name }) => name === numbered(position))) position++;
  return numbered(position);
}

/** The calendar years of the school year under way. From August, that is the coming one. */
export function schoolYearOf(today: Date): { from: number; to: number } {
  const AUGUST = 7;
  const from = today.getFullYear() - (today.getMonth() < AUGUST ? 1 : 0);
  return { from, to: from + 1 };
}
