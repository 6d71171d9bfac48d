import { useMemo, useState } from "react";
import { GradeTrial, isGradeField } from "@/components/trial";
import {
  FormSheet,
  Note,
  Segmented,
  SwitchRow,
  TextField,
} from "@/components/ui";
import { decidingTerm, reprieveOf } from "@/engine";
import {
  coversBlank,
  entryAt,
  holderAt,
  putSittingForm,
  readSittingDraft,
  type SittingDraft,
} from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useForm } from "@/hooks/use-form";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { placeName, sittingName } from "@/i18n";
import { closeSheet } from "@/stores/sheet-store";
import type { Place, Slot } from "@/types/gradebook";
import { deleteSitting } from "./delete-sitting";
import { scoreDraft } from "./score-draft";

export interface SittingEditorProps {
  slot: Slot;
  focusesGrade: boolean;
  onSaved?: (place: Place) => void;
}

function useShape(
  slot: Slot,
  { maxScore, resitKeepsLatest, resitCapped, endsTerm }: SittingDraft,
) {
  const { scale } = useTranslator();
  return useMemo(() => {
    const draft = {
      realGrade: "",
      imaginedGrade: "",
      maxScore,
      resitKeepsLatest,
      resitCapped,
      endsTerm,
    };
    const form = readSittingDraft(draft, scale);
    // With a grade, since an overall grade that is blank is not kept.
    return form.ok
      ? putSittingForm(slot, { ...form.value, realGrade: 1 })
      : null;
  }, [endsTerm, maxScore, resitCapped, resitKeepsLatest, scale, slot]);
}

/** The editor of an overall grade or of a resit, which have no name and no weight of their own. */
export function SittingEditor({
  slot,
  focusesGrade,
  onSaved,
}: SittingEditorProps) {
  const evaluation = useEvaluation();
  const { profile, year } = evaluation;
  const editProfile = useEditProfile();
  const translator = useTranslator();
  const { t, scale } = translator;
  const { place, itemId, isResit } = slot;
  const entry = entryAt(profile, slot);
  const item = entryAt(profile, { ...slot, isResit: false })?.item;
  const holder = holderAt(profile, place);
  const name = sittingName(translator, item, isResit);
  const hasOwnMax = itemId === null && !scale.lowerIsBetter;
  const term = decidingTerm(profile, year.children);
  const isYearly = isResit && itemId === null && term?.node.id === place[0];
  const [offersEnd] = useState(isYearly && term?.isOpenEnded === true);
  // Where the year goes to the resits, this is one of them.
  const [endsTerm] = useState(
    offersEnd && reprieveOf(year, evaluation) !== null,
  );

  const form = useForm({
    initial: {
      ...scoreDraft(
        translator,
        entry?.sitting,
        (entry ?? item)?.maxScore ?? scale.max,
      ),
      resitKeepsLatest: profile.rules.resitKeepsLatest,
      resitCapped: profile.rules.resitCapped,
      endsTerm,
    },
    order: ["realGrade", "imaginedGrade"],
    eager: isGradeField,
    read: (draft) => readSittingDraft(draft, scale),
    save: ({ endsTerm }, typed, then) =>
      editProfile(putSittingForm(slot, { ...typed, endsTerm }), {
        done: endsTerm ? "term" : undefined,
        onSaved() {
          onSaved?.(place);
          then();
        },
      }),
  });
  const shape = useShape(slot, form.draft);

  function remove(): void {
    closeSheet();
    deleteSitting(profile.id, slot, name);
  }

  return (
    <FormSheet
      isTall
      title={translator.name(name)}
      note={placeName(translator, profile, place)}
      form={form}
      removal={isResit && entry ? { onRemove: remove } : undefined}
    >
      <GradeTrial
        slot={slot}
        shape={shape}
        form={form}
        focusesGrade={focusesGrade}
      />
      {isResit && coversBlank(profile, slot) && (
        <Note text={t("resit.blankIsWorst")} />
      )}
      {!isResit && profile.type === "secondary" && (
        <Note text={t("field.overallHint")} />
      )}
      {isYearly && <Note text={t("resit.yearly")} />}
      {offersEnd && term && (
        <SwitchRow
          label={t("term.end", { name: term.node.name })}
          {...form.field("endsTerm")}
        />
      )}
      {isResit && (
        <>
          <Note text={t("resit.rule")} />
          <Segmented
            label={t("resit.rule")}
            {...form.field("resitKeepsLatest")}
            options={[
              { value: false, label: t("resit.better") },
              { value: true, label: t("resit.latest") },
            ]}
          />
          {holder && (
            <SwitchRow
              label={t("rules.resitCapped")}
              {...form.field("resitCapped")}
            />
          )}
        </>
      )}
      {hasOwnMax && (
        <TextField
          isNumber
          label={t("field.maxScore")}
          {...form.field("maxScore")}
        />
      )}
    </FormSheet>
  );
}
