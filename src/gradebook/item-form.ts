import type { Scale } from "@/engine";
import type { Assessment, Score } from "@/types/gradebook";
import {
  RANGE,
  atLeast,
  invalid,
  optionalGrade,
  orUnset,
  readForm,
  readName,
  requiredNumber,
  valid,
  type Form,
} from "./fields";
import { BLANK } from "./sittings";
import { readNumber } from "./typed-number";

export type ScoreDraft = Record<keyof Score, string>;

/** An assessment as it is typed. An exam item leaves `minimum` and `date` empty. */
export interface ItemDraft extends ScoreDraft {
  name: string;
  weight: string;
  minimum: string;
  date: string | null;
  excluded: boolean;
}

export type ItemFields = Omit<Assessment, "id" | "resit">;

function readGrade(text: string, maxScoreText: string, scale: Scale) {
  const maxScore = requiredNumber(maxScoreText, RANGE.maxScore, true);
  return maxScore.ok
    ? optionalGrade(text, scale, maxScore.value)
    : readNumber(text);
}

/** Each field by itself, so that the slider works while another has a problem. */
export function scoreFields(draft: ScoreDraft, scale: Scale) {
  return {
    realGrade: readGrade(draft.realGrade, draft.maxScore, scale),
    imaginedGrade: readGrade(draft.imaginedGrade, draft.maxScore, scale),
    maxScore: requiredNumber(draft.maxScore, RANGE.maxScore, true),
  };
}

export function readItemDraft(
  draft: ItemDraft,
  scale: Scale,
  resit = BLANK,
): Form<ItemFields> {
  const { realGrade, imaginedGrade } = scoreFields(draft, scale);
  // Such as "ABS", which a report prints in a grade's place.
  const isWord =
    !realGrade.ok &&
    /^[^\d.,]{2,}$/.test(draft.realGrade.trim()) &&
    realGrade.problem.code === "character";
  const held = Math.max(resit.realGrade ?? 0, resit.imaginedGrade ?? 0);
  return readForm<ItemFields>({
    realGrade: isWord ? invalid({ code: "word" }) : realGrade,
    imaginedGrade,
    name: readName(draft.name),
    weight: requiredNumber(draft.weight, RANGE.weight),
    maxScore: requiredNumber(
      draft.maxScore,
      [...RANGE.maxScore, atLeast(held, "underResit")],
      true,
    ),
    minimum: orUnset(readGrade(draft.minimum, draft.maxScore, scale)),
    date: valid(draft.date),
    excluded: valid(draft.excluded || undefined),
  });
}
