import { DiplomaPicker } from "@/components/exam";
import {
  Button,
  FieldRow,
  Note,
  Section,
  SwitchRow,
  TextField,
} from "@/components/ui";
import { hasExam, hasOwnList } from "@/engine";
import { showsShares } from "@/gradebook";
import { useOpenExam } from "@/hooks/use-open-exam";
import { useProfile } from "@/hooks/use-profile";
import type { RulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";
import { areUnsaved } from "@/stores/rules-store";

export function ExamRules({ form }: { form: RulesForm }) {
  const { t } = useTranslator();
  const profile = useProfile();
  const openExam = useOpenExam();
  const isOn = form.draft.examModeEnabled;

  return (
    <Section title={t("rules.exam")}>
      <Note text={t("rules.examHint")} />
      <SwitchRow label={t("exam.title")} {...form.field("examModeEnabled")} />
      {isOn && hasOwnList(profile) && (
        <SwitchRow
          label={t("rules.sharesByCoefficient")}
          {...form.field("sharesByCoefficient")}
        />
      )}
      {showsShares(form.draft, profile) && (
        <FieldRow>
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
