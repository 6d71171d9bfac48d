import { Banner, Note, Section, TextField } from "@/components/ui";
import type { RulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";

export function MarkRules({ form }: { form: RulesForm }) {
  const { t } = useTranslator();
  return (
    <Section title={t("rules.marks")}>
      <TextField
        isNumber
        label={t("rules.scale")}
        hint={t("rules.scaleHint")}
        {...form.field("scale")}
      />
      {form.isRescaled && (
        <Banner message={t("rules.rescaled")}>
          {form.unitThresholds.map(({ id, name, before, after }) => (
            <Note
              key={id}
              text={t("rules.unitRescaled", { name, before, after })}
            />
          ))}
        </Banner>
      )}
      <TextField
        isNumber
        label={t("rules.threshold")}
        {...form.field("passThreshold")}
      />
      <TextField
        isNumber
        label={t("rules.floor")}
        placeholder={t("rules.noFloor")}
        hint={t("rules.floorHint")}
        {...form.field("floorGrade")}
      />
    </Section>
  );
}
