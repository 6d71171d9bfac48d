import { useState } from "react";
import { Chip } from "@/components/ui";
import { DEFAULT_RULES } from "@/constants/defaults";
import { presetRules } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import type { RulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";
import { RuleField } from "./rule-field";

const RULES = {
  university: ["weighByUnits", "creditsToMoveUp", "usualPeriods"],
  secondary: ["allowedFails", "resitUpTo", "usualPeriods"],
  exam: ["finalFloor", "resitFrom", "continuousByYearly"],
} as const;

/** The rules that few students have. Each shows where it is in use, and the rest are behind one chip. */
export function MoreRules({ form }: { form: RulesForm }) {
  const { t } = useTranslator();
  const profile = useProfile();
  const [showsAll, setShowsAll] = useState(false);
  const usual = {
    ...DEFAULT_RULES,
    usualPeriods: presetRules(profile).usualPeriods,
  };
  const all = [
    ...RULES[profile.type],
    ...RULES.exam.filter(
      (rule) => form.draft.examModeEnabled || form.field(rule).error,
    ),
  ];
  const shown = all.filter(
    (rule) =>
      showsAll || rule in form.changes || profile.rules[rule] !== usual[rule],
  );
  return (
    <>
      {shown.map((rule) => (
        <RuleField key={rule} rule={rule} form={form} />
      ))}
      {shown.length < all.length && (
        <Chip
          icon="add"
          label={t("rules.more")}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
