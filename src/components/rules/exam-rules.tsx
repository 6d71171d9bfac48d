import { ExamLink } from "@/components/exam";
import { Note, Section, SwitchRow, TextField } from "@/components/ui";
import type { RulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";

export function ExamRules({ form }: { form: RulesForm }) {
  const { t } = useTranslator();
  return (
    <Section title={t("rules.exam")}>
      <Note text={t("rules.examHint")} />
      <SwitchRow label={t("exam.title")} {...form.field("examModeEnabled")} />
      {form.draft.examModeEnabled && (
        <>
          <TextField
            isNumber
            label={t("rules.ccWeight")}
            {...form.field("ccWeightPct")}
          />
          <TextField
            isNumber
            label={t("rules.finalWeight")}
            {...form.field("finalWeightPct")}
          />
        </>
      )}
      {!form.isDirty && <ExamLink />}
    </Section>
  );
}
