import { FieldRow, Note, TextField } from "@/components/ui";
import { systemInUse } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import type { RulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";

export function ThresholdRules({ form }: { form: RulesForm }) {
  const { t } = useTranslator();
  const profile = useProfile();
  const { allowedFails, compensateInUnit } = form.draft;
  const isOverYear = allowedFails !== "" && !compensateInUnit;
  const schoolHint = isOverYear
    ? "rules.floorHintYearly"
    : "rules.floorHintSchool";
  return (
    <>
      <FieldRow>
        <TextField
          isNumber
          label={t("rules.threshold")}
          {...form.field("passThreshold")}
        />
        <TextField
          isNumber
          label={t("rules.target")}
          placeholder={t("field.optional")}
          {...form.field("target")}
        />
      </FieldRow>
      {systemInUse(profile)?.roundsReports && (
        <Note text={t("rules.roundedHint")} />
      )}
      <TextField
        isNumber
        label={t("rules.floor")}
        placeholder={t("rules.noFloor")}
        hint={t(profile.type === "secondary" ? schoolHint : "rules.floorHint")}
        {...form.field("floorGrade")}
      />
    </>
  );
}
