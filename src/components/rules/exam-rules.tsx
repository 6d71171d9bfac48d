import { DiplomaPicker } from "@/components/exam";
import { Button, FieldRow, Note, Section } from "@/components/ui";
import { hasExam, hasOwnList } from "@/engine";
import { showsShares } from "@/gradebook";
import { useOpenExam } from "@/hooks/use-open-exam";
import { useProfile } from "@/hooks/use-profile";
import type { RulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";
import { areUnsaved } from "@/stores/rules-store";
import { RuleField } from "./rule-field";

export function ExamRules({ form }: { form: RulesForm }) {
  const { t } = useTranslator();
  const profile = useProfile();
  const openExam = useOpenExam();
  const isOn = form.draft.examModeEnabled;

  return (
    <Section title={t("rules.exam")}>
      <Note text={t("rules.examHint")} />
      <RuleField rule="examModeEnabled" form={form} />
      {isOn && hasOwnList(profile) && (
        <RuleField rule="sharesByCoefficient" form={form} />
      )}
      {showsShares(form.draft, profile) && (
        <FieldRow>
          <RuleField rule="ccWeightPct" form={form} />
          <RuleField rule="finalWeightPct" form={form} />
        </FieldRow>
      )}
      {hasExam(profile) && !form.isDirty && (
        <Button
          variant="secondary"
          icon="ribbon-outline"
          label={t("exam.title")}
          onPress={openExam}
        />
      )}
      <DiplomaPicker
        // A diploma switches exam mode on itself.
        isBlocked={areUnsaved(profile, {
          ...form.changes,
          examModeEnabled: profile.rules.examModeEnabled,
        })}
        onTaken={() => {
          form.discard();
          openExam();
        }}
      />
    </Section>
  );
}
