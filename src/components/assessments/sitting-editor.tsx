import { useState } from "react";
import useLatestCallback from "use-latest-callback";
import { GradeTrial } from "@/components/trial";
import { Chip, FormSheet, Note, SheetGone } from "@/components/ui";
import { countedIn, isGraded, isResitDue } from "@/engine";
import {
  blankResit,
  coversBlank,
  findHolder,
  findSitting,
  isEmpty,
  isFull,
  listedIn,
  newAssessment,
  roleOf,
  type Located,
} from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { holderPath, sittingName } from "@/i18n";
import { newId } from "@/services/new-id";
import { openSheet } from "@/stores/sheet-store";
import { removalOf } from "./delete-sitting";
import { Alternatives, CountsTowards, SittingDetails } from "./sitting-fields";
import { useSittingForm } from "./use-sitting-form";

export interface EditorOptions {
  /** Whether it opens on its real grade, with the keyboard up. */
  focusesGrade?: boolean;
  isOption?: boolean;
  /** What else is still to come. A second button goes straight to the next. */
  following?: Located[];
  onSaved?: (located: Located) => void;
}

interface SittingSheetProps extends EditorOptions {
  located: Located;
  isStored: boolean;
  open: (next: Located) => void;
}

function SittingSheet({
  located,
  isStored,
  open,
  following = [],
  focusesGrade = false,
  isOption,
  onSaved,
}: SittingSheetProps) {
  const evaluation = useEvaluation();
  const { profile, showImagined } = evaluation;
  const translator = useTranslator();
  const { t } = translator;
  const { sitting, holder, isNew = false } = located;
  const form = useSittingForm(located, { isOption, onSaved });
  const [justSaved, setJustSaved] = useState<string>();
  const name = sittingName(translator, located);
  // The period and the subject, without the unit between them.
  const path = holderPath(translator, holder, profile).filter(
    (_, index, all) => index !== 1 || all.length < 3,
  );
  // In a run of results that are all called "Exam", the subject must catch the eye.
  const isInRun = following.length > 0;

  const [[next, ...afterNext], setAhead] = useState(following);
  const canGoOn = isNew
    ? !isFull([...holder.assessments, sitting], listedIn(holder))
    : next !== undefined;
  const goOn = useLatestCallback(() => {
    if (isNew) setJustSaved(form.value?.name);
    setAhead(afterNext);
    open(next ?? newAssessment(newId(), holder, profile, form.draft.groupId));
  });
  const turnInto = useLatestCallback((other: Located) => {
    // Only the fields that both forms show are kept. One assessment's resit has that one's maximum.
    const { name, weight, date, minimum, maxScore, ...kept } = form.changes;
    form.discard();
    form.change(
      other.first ? kept : { ...kept, maxScore: form.draft.maxScore },
    );
    open(other);
  });
  const resit = useLatestCallback(() =>
    form.submitAndRestart(() =>
      openSheet(
        <SittingEditor
          opened={blankResit(
            newId(),
            holder,
            { ...sitting, ...form.value },
            profile,
          )}
        />,
      ),
    ),
  );
  const mayResit =
    sitting.name !== "" &&
    !sitting.resit &&
    isGraded(sitting, showImagined) &&
    countedIn(holder).includes(sitting) &&
    isResitDue(holder, evaluation);

  return (
    <FormSheet
      isTall
      title={
        isNew
          ? t(`new.${listedIn(holder)}`)
          : translator.name(isInRun ? [...path.slice(-1), name] : name)
      }
      note={isInRun ? undefined : translator.name(path)}
      form={form}
      onward={
        canGoOn
          ? {
              label: t(next ? "action.saveAndNext" : "action.saveAndAdd"),
              goOn,
            }
          : undefined
      }
      justSaved={justSaved}
      removal={
        isStored && !isInRun
          ? removalOf(translator, located, profile.id)
          : undefined
      }
    >
      <GradeTrial located={located} form={form} focusesGrade={focusesGrade}>
        {!isStored && <Alternatives located={located} onChange={turnInto} />}
        <CountsTowards
          located={located}
          groupId={form.field("groupId")}
          forYear={form.field("forYear")}
        />
      </GradeTrial>
      {coversBlank(located) && <Note text={t("resit.blankIsWorst")} />}
      {isOption && <Note text={t("field.optionHint")} />}
      <SittingDetails
        located={located}
        hasCredits={form.earnsCredits}
        name={form.field("name")}
        weight={form.field("weight")}
        maxScore={form.field("maxScore")}
        date={form.field("date")}
        minimum={form.field("minimum")}
        counting={form.field("counting")}
        resitRules={form.field("resitRules")}
      />
      {mayResit && (
        <Chip icon="refresh" label={t("add.resit")} onPress={resit} />
      )}
    </FormSheet>
  );
}

/** The one editor: of an assessment, a paper, an overall grade or a resit. */
export function SittingEditor({
  opened,
  ...options
}: EditorOptions & { opened: Located }) {
  const profile = useProfile();
  const [current, setCurrent] = useState(opened);
  // As they are now, since a write may land after the sheet has opened.
  const stored = findSitting(profile, current.sitting.id);
  const holder = findHolder(profile, current.holder.id);
  const { first } = current;
  if (
    !holder ||
    (first && first.id !== holder.id && !findSitting(profile, first.id)) ||
    (!stored && roleOf(current) === "overall" && !isEmpty(holder))
  )
    return <SheetGone />;
  return (
    <SittingSheet
      {...options}
      located={stored ?? { ...current, holder }}
      isStored={stored !== undefined}
      open={setCurrent}
    />
  );
}
