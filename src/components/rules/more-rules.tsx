import { useState } from "react";
import { SwitchRow, Chip, TextField } from "@/components/ui";
import { DEFAULT_RULES } from "@/constants/defaults";
import { presetRules } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import type { RulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";
import { ruleLabel } from "@/i18n";

const RULES = {
  university: ["weighByUnits", "creditsToMoveUp", "usualPeriods"],
  secondary: ["allowedFails", "resitUpTo", "usualPeriods"],
  exam: ["finalFloor", "resitFrom", "continuousByYearly"],
} as const;

type Rule = (typeof RULES)[keyof typeof RULES][number];

const HINTS: Partial<Record<Rule, "rules.failsHint" | "rules.finalFloorHint">> =
  {
    allowedFails: "rules.failsHint",
    resitUpTo: "rules.failsHint",
    finalFloor: "rules.finalFloorHint",
  };

/** The rules that few students have. Each shows where it is in use, and the rest are behind one link. */
export function MoreRules({ form }: { form: RulesForm }) {
  const translator = useTranslator();
  const { t } = translator;
  const profile = useProfile();
  const [showsAll, setShowsAll] = useState(false);
  const usual = {
    ...DEFAULT_RULES,
    usualPeriods: presetRules(profile).usualPeriods,
  };
  const all: Rule[] = [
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
      {shown.map((rule) => {
        const label = ruleLabel(translator, rule);
        const hint = HINTS[rule];
        return rule === "weighByUnits" || rule === "continuousByYearly" ? (
          <SwitchRow key={rule} label={label} {...form.field(rule)} />
        ) : (
          <TextField
            key={rule}
            isNumber
            label={label}
            hint={hint && t(hint)}
            {...form.field(rule)}
          />
        );
      })}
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
