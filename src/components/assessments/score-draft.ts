import { unambiguous, type ScoreDraft } from "@/gradebook";
import type { Translator } from "@/i18n";
import type { Sitting } from "@/types/gradebook";

/** Saved grades, as the text of their fields. */
export function scoreDraft(
  { number }: Translator,
  sitting: Sitting | undefined,
  maxScore: number,
): ScoreDraft {
  return {
    realGrade: unambiguous(number(sitting?.realGrade ?? null), maxScore),
    imaginedGrade: unambiguous(
      number(sitting?.imaginedGrade ?? null),
      maxScore,
    ),
    maxScore: unambiguous(number(maxScore)),
  };
}
