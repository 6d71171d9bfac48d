import { useState } from "react";
import { FormSheet, TextButton, TextField } from "@/components/ui";
import { changeRules, readForm, readTarget } from "@/gradebook";
import { useForm } from "@/hooks/use-form";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";

function TargetEditor({ close }: { close: () => void }) {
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
    onSaved: close,
  });
  return (
    <FormSheet title={t("target.title")} form={form} session={{ close }}>
      <TextField
        isNumber
        autoFocus
        label={t("rules.target")}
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
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <TextButton
        icon="locate-outline"
        label={
          target === null ? t("target.set") : t("target.current", { target })
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && <TargetEditor close={() => setOpen(false)} />}
    </>
  );
}
