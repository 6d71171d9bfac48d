import type { Scale } from "@/engine";
import type { Assessment } from "@/types/gradebook";
import {
  RANGE,
  isGrade,
  optionalNumber,
  readForm,
  readName,
  requiredNumber,
  valid,
  type Form,
} from "./fields";
import { readNumber } from "./typed-number";

/** An assessment as it is typed. An exam item leaves `minimum` and `date` empty. */
export interface ItemDraft {
  realGrade: string;
  imaginedGrade: string;
  name: string;
  weight: string;
  maxScore: string;
  minimum: string;
  date: string | null;
}

export type ItemFields = Omit<Assessment, "id">;

export function readMaxScore(text: string) {
  return requiredNumber(text, RANGE.maxScore, true);
}

export function readItemDraft(
  draft: ItemDraft,
  scale: Scale,
): Form<ItemFields> {
  const maxScore = readMaxScore(draft.maxScore);
  const grade = (text: string) =>
    maxScore.ok
      ? optionalNumber(text, [isGrade(scale, maxScore.value)])
      : readNumber(text);
  return readForm({
    realGrade: grade(draft.realGrade),
    imaginedGrade: grade(draft.imaginedGrade),
    name: readName(draft.name),
    weight: requiredNumber(draft.weight, RANGE.weight),
    maxScore,
    minimum: grade(draft.minimum),
    date: valid(draft.date),
  });
}
