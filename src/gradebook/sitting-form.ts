// The form of an overall grade or of a resit. A resit's also holds the rules that bear on it.
import type { Scale } from "@/engine";
import type { RuleSet, Score, Slot } from "@/types/gradebook";
import { endTerm } from "./end-of-term";
import { readForm, valid, type Form } from "./fields";
import { scoreFields, type ScoreDraft } from "./item-form";
import { changeRules, inOrder, type ProfileEdit } from "./profile-edits";
import { putSitting } from "./sitting-edits";

type Choices = Pick<RuleSet, "resitKeepsLatest" | "resitCapped"> & {
  endsTerm: boolean;
};

export type SittingDraft = ScoreDraft & Choices;

export function readSittingDraft(
  draft: SittingDraft,
  scale: Scale,
): Form<Score & Choices> {
  return readForm({
    ...scoreFields(draft, scale),
    resitKeepsLatest: valid(draft.resitKeepsLatest),
    resitCapped: valid(draft.resitCapped),
    endsTerm: valid(draft.endsTerm),
  });
}

export function putSittingForm(
  slot: Slot,
  {
    resitKeepsLatest,
    resitCapped,
    endsTerm,
    ...score
  }: Partial<Score & Choices>,
): ProfileEdit {
  const [termId] = slot.place;
  return inOrder(
    putSitting(slot, score),
    changeRules({
      ...(resitKeepsLatest !== undefined && { resitKeepsLatest }),
      ...(resitCapped !== undefined && { resitCapped }),
    }),
    ...(endsTerm && termId ? [endTerm(termId, false)] : []),
  );
}
