import { Note, Section, SwitchRow, Tucked } from "@/components/ui";
import { useProfile } from "@/hooks/use-profile";
import type { RulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";

const SWITCHES = {
  university: [
    ["compensateInUnit", "rules.withinUnit"],
    ["compensateUnits", "rules.betweenUnits"],
    ["compensatePeriods", "rules.betweenSemesters"],
  ],
  secondary: [
    ["compensateInUnit", "rules.betweenSubjects"],
    ["compensatePeriods", "rules.betweenTerms"],
  ],
} as const;

export function CompensationRules({ form }: { form: RulesForm }) {
  const { t } = useTranslator();
  const { type } = useProfile();
  return (
    <Section title={t("rules.compensation")}>
      <Note text={t("rules.compensationHint")} />
      {SWITCHES[type].map(([rule, label]) => (
        <SwitchRow key={rule} label={t(label)} {...form.field(rule)} />
      ))}
      {type === "university" && (
        <Tucked
          label={t("rules.moreWeights")}
          isInUse={form.draft.weighByUnits}
        >
          <SwitchRow
            label={t("rules.weighByUnits")}
            {...form.field("weighByUnits")}
          />
        </Tucked>
      )}
    </Section>
  );
}
