import type { ReactNode } from "react";
import { View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { AppText, FieldRow, FormTop, Note, TextField } from "@/components/ui";
import { effectiveGrade } from "@/engine";
import {
  sittingFields,
  unambiguous,
  withRealGrade,
  type Located,
  type SittingDraft,
} from "@/gradebook";
import { useShowImagined } from "@/hooks/use-evaluation";
import type { FieldState } from "@/hooks/use-form";
import { useTranslator } from "@/hooks/use-translator";
import { describeRung, dotted } from "@/i18n";
import type { Grades } from "@/types/gradebook";
import { GradeSlider } from "./grade-slider";
import { Ladder } from "./ladder";
import { useHeldHeight } from "./use-held-height";
import { useLadder } from "./use-ladder";

interface GradeTrialProps {
  located: Located;
  form: {
    draft: SittingDraft;
    changes: Partial<SittingDraft>;
    field: (key: keyof Grades) => FieldState<string>;
    change: (fields: Partial<SittingDraft>) => void;
  };
  focusesGrade: boolean;
  /** A choice that must be seen with the grade. */
  children: ReactNode;
}

/** The head of the editor. Its notes are under the slider, where they move nothing. */
export function GradeTrial({
  located,
  form,
  focusesGrade,
  children,
}: GradeTrialProps) {
  const translator = useTranslator();
  const { t, number, scale } = translator;
  const showImagined = useShowImagined();
  const { draft } = form;
  const {
    realGrade: real,
    imaginedGrade: imagined,
    maxScore: typedMax,
  } = sittingFields(draft, located, scale);
  const maxScore = typedMax.ok ? typedMax.value : scale.max;
  const typedImagined = imagined.ok ? imagined.value : null;
  const grades = {
    realGrade: real.ok ? real.value : null,
    // Under "Real only", an imagined grade counts here only once it has been tried.
    imaginedGrade:
      showImagined || "imaginedGrade" in form.changes ? typedImagined : null,
  };
  const grade = effectiveGrade(grades, true);
  const { rungs, isKnown: hasNumbers } = useLadder(
    located,
    draft,
    grade === null ? null : grades,
    maxScore,
  );
  const isKnown = hasNumbers && real.ok && imagined.ok;
  // A try mends a mistyped grade, and the slider must not rise to where its message was.
  const { held, hold } = useHeldHeight(draft.imaginedGrade);
  const tryGrade = useLatestCallback((tried: number) => {
    const text = unambiguous(number(tried), maxScore);
    if (!imagined.ok || held.style) hold(text);
    form.change({ imaginedGrade: text });
  });
  const typeReal = useLatestCallback((text: string) =>
    form.change(withRealGrade(draft, text)),
  );
  const suffix = scale.lowerIsBetter
    ? undefined
    : t("format.outOf", { limit: maxScore });

  return (
    <View className="gap-1">
      <FormTop>
        <Ladder rungs={rungs} isKnown={isKnown} onTry={tryGrade} />
        {children}
        <View {...held} className="gap-1">
          <FieldRow>
            <TextField
              isNumber
              label={t("field.realGrade")}
              suffix={suffix}
              autoFocus={focusesGrade}
              {...form.field("realGrade")}
              onChange={typeReal}
            />
            <TextField
              isNumber
              label={t("field.imaginedGrade")}
              suffix={suffix}
              colour="imagined"
              {...form.field("imaginedGrade")}
            />
          </FieldRow>
        </View>
        <GradeSlider
          grade={grade ?? typedImagined}
          maxScore={maxScore}
          verdicts={(isKnown ? rungs : []).map((rung) => {
            const { label, figure, status } = describeRung(translator, rung);
            return `${label} ${figure} ${status}`;
          })}
          onChange={tryGrade}
        />
      </FormTop>
      <AppText variant="caption" colour="imagined">
        {dotted([
          isKnown &&
            rungs.some(({ verdict }) => verdict.tally.simulated) &&
            t("result.simulated"),
          typedImagined !== null &&
            (showImagined
              ? grades.realGrade !== null && t("grade.imaginedReplaces")
              : t("grade.imaginedIsOff")),
        ])}
      </AppText>
      {rungs.some(
        ({ verdict }) => verdict.kind === "exam" && verdict.holdsTerms,
      ) && <Note text={t("say.ifHeld")} />}
      {!hasNumbers && <Note text={t("ladder.needsNumbers")} />}
    </View>
  );
}
