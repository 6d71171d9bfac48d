import { FormSheet, Chip, TextField } from "@/components/ui";
import { changeRules, readForm, readTarget } from "@/gradebook";
import { useForm } from "@/hooks/use-form";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { openSheet } from "@/stores/sheet-store";

function TargetEditor() {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { t, number } = useTranslator();
  const form = useForm({
    initial: { target: number(profile.rules.target) },
    order: ["target"],
    read: ({ target }) =>
      readForm({
        target: readTarget(target, profile, profile.rules.passThreshold),
      }),
    save: (fields, _typed, onSaved) =>
      editProfile(changeRules(fields), { onSaved }),
  });
  return (
    <FormSheet title={t("target.title")} form={form}>
      <TextField
        isNumber
        autoFocus
        label={t("rule.target")}
        placeholder={t("field.optional")}
        hint={t("target.hint")}
        {...form.field("target")}
      />
    </FormSheet>
  );
}

export function TargetButton() {
  const { t } = useTranslator();
  const { target } = useProfile().rules;
  return (
    <Chip
      icon="locate-outline"
      label={
        target === null ? t("target.set") : t("target.current", { target })
      }
      onPress={() => openSheet(<TargetEditor />)}
    />
  );
}
