import { Note, Section, SwitchRow } from "@/components/ui";
import { useProfile } from "@/hooks/use-profile";
import type { RulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";
import { ruleLabel } from "@/i18n";

const SWITCHES = {
  university: ["compensateInUnit", "compensateUnits", "compensatePeriods"],
  secondary: ["compensateInUnit", "compensatePeriods"],
} as const;

export function CompensationRules({ form }: { form: RulesForm }) {
  const translator = useTranslator();
  const { t } = translator;
  const { type } = useProfile();
  return (
    <Section title={t("rules.compensation")}>
      <Note text={t("rules.compensationHint")} />
      {SWITCHES[type].map((rule) => (
        <SwitchRow
          key={rule}
          label={ruleLabel(translator, rule, type)}
          {...form.field(rule)}
        />
      ))}
    </Section>
  );
}
