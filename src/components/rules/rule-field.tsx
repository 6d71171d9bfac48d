import { SwitchRow, TextField } from "@/components/ui";
import { DEFAULT_RULES } from "@/constants/defaults";
import type { RulesDraft } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import type { RulesForm } from "@/hooks/use-rules-form";
import { useTranslator } from "@/hooks/use-translator";
import type { Profile, RuleSet } from "@/types/gradebook";

export type FormRule = Exclude<keyof RuleSet, "bands">;

function hintOf(rule: FormRule, draft: RulesDraft, { type }: Profile) {
  if (rule === "allowedFails" || rule === "resitUpTo") return "rules.failsHint";
  if (rule === "finalFloor") return "rules.finalFloorHint";
  if (rule !== "floorGrade") return undefined;
  if (type === "university") return "rules.floorHint";
  const isOverYear = draft.allowedFails !== "" && !draft.compensateInUnit;
  return isOverYear ? "rules.floorHintYearly" : "rules.floorHintSchool";
}

/** A rule's switch, or its number. */
export function RuleField({ rule, form }: { rule: FormRule; form: RulesForm }) {
  const { t } = useTranslator();
  const hint = hintOf(rule, form.draft, useProfile());
  const label = t(`rule.${rule}`);
  const { value, ...field } = form.field(rule);
  if (typeof value === "boolean")
    return <SwitchRow label={label} value={value} onChange={field.onChange} />;
  return (
    <TextField
      {...field}
      isNumber
      label={label}
      value={value}
      placeholder={
        DEFAULT_RULES[rule] === null ? t("field.optional") : undefined
      }
      hint={hint && t(hint)}
    />
  );
}
