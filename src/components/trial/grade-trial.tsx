import { useRef } from "react";
import { View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { AppText, FieldRow, FormTop, Note, TextField } from "@/components/ui";
import { effectiveGrade } from "@/engine";
import {
  scoreFields,
  unambiguous,
  type ProfileEdit,
  type ScoreDraft,
} from "@/gradebook";
import { useShowImagined } from "@/hooks/use-evaluation";
import type { FieldState } from "@/hooks/use-form";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import type { Sitting, Slot } from "@/types/gradebook";
import { GradeSlider } from "./grade-slider";
import { Ladder } from "./ladder";
import { spokenVerdicts } from "./rung-words";
import { useHeldHeight } from "./use-held-height";
import { useLadder } from "./use-ladder";

interface GradesForm {
  field: (key: keyof Sitting) => FieldState<string>;
  change: (fields: Partial<Record<keyof Sitting, string>>) => void;
}

/** A new real grade empties the imagined one, which would else go on hiding it. Taking that back brings it back. */
export function useRealGradeField({
  field,
  change,
}: GradesForm): FieldState<string> {
  const before = useRef<Record<keyof Sitting, string> | null>(null);
  const [real, imagined] = [field("realGrade"), field("imaginedGrade")];
  const onChange = useLatestCallback((realGrade: string) => {
    if (imagined.value !== "")
      before.current = { realGrade: real.value, imaginedGrade: imagined.value };
    const isTakenBack = realGrade === before.current?.realGrade;
    const isNew = realGrade.trim() !== "";
    if (isTakenBack) change({ ...before.current });
    else change({ realGrade, ...(isNew && { imaginedGrade: "" }) });
    if (isTakenBack) before.current = null;
  });
  return { ...real, onChange };
}

export const isGradeField = (field: string) => /grade/i.test(field);

interface GradeTrialProps {
  slot: Slot;
  /** Null while a field other than the grades cannot be read. */
  shape: ProfileEdit | null;
  form: GradesForm & { draft: ScoreDraft; changes: Partial<ScoreDraft> };
  focusesGrade: boolean;
}

/** The head of every grade's editor. Its notes are under the slider, where they move nothing. */
export function GradeTrial({
  slot,
  shape,
  form,
  focusesGrade,
}: GradeTrialProps) {
  const translator = useTranslator();
  const { t, number, scale } = translator;
  const showImagined = useShowImagined();
  const {
    realGrade,
    imaginedGrade,
    maxScore: typedMax,
  } = scoreFields(form.draft, scale);
  const maxScore = typedMax.ok ? typedMax.value : scale.max;
  const typed: Sitting | null =
    realGrade.ok && imaginedGrade.ok
      ? { realGrade: realGrade.value, imaginedGrade: imaginedGrade.value }
      : null;
  // Under "Real only", an imagined grade counts here only once she has tried it.
  const countsImagined = showImagined || "imaginedGrade" in form.changes;
  const grade = typed && effectiveGrade(typed, countsImagined);
  const hasImagined = typed !== null && typed.imaginedGrade !== null;
  const isImagined = hasImagined && countsImagined;
  const rungs = useLadder(
    slot,
    shape,
    showImagined ? typed : typed && { realGrade: grade, imaginedGrade: null },
  );
  // A try mends a mistyped grade, and the slider must not rise into the place of its message.
  const { holder, hold } = useHeldHeight(form.draft.imaginedGrade);
  const tryGrade = useLatestCallback((tried: number) => {
    const text = unambiguous(number(tried), maxScore);
    if (!imaginedGrade.ok || holder.style) hold(text);
    form.change({ imaginedGrade: text });
  });
  const realField = useRealGradeField(form);

  return (
    <View className="gap-1">
      <FormTop>
        <Ladder
          rungs={rungs}
          maxScore={maxScore}
          isImagined={isImagined}
          onTry={tryGrade}
        />
        <View {...holder} className="gap-1">
          <FieldRow>
            <TextField
              isNumber
              label={t("field.realGrade")}
              placeholder={t("field.optional")}
              autoFocus={focusesGrade}
              {...realField}
            />
            <TextField
              isNumber
              label={t("field.imaginedGrade")}
              placeholder={t("field.optional")}
              {...form.field("imaginedGrade")}
            />
          </FieldRow>
        </View>
        <GradeSlider
          grade={grade ?? (imaginedGrade.ok ? imaginedGrade.value : null)}
          maxScore={maxScore}
          verdicts={spokenVerdicts(translator, rungs)}
          onChange={tryGrade}
        />
      </FormTop>
      <AppText variant="caption" colour="imagined">
        {dotted([
          (isImagined ||
            rungs.some(({ result }) => result?.standing.simulated)) &&
            t("result.simulated"),
          hasImagined && !showImagined && t("grade.imaginedIsOff"),
          hasImagined &&
            showImagined &&
            typed.realGrade !== null &&
            t("grade.imaginedReplaces"),
        ])}
      </AppText>
      {!shape && <Note text={t("ladder.needsNumbers")} />}
    </View>
  );
}
