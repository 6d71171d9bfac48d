import { useState } from "react";
import { FormSheet, TextButton, TextField } from "@/components/ui";
import { changeRules, readTarget } from "@/gradebook";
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
    read: (draft) => readTarget(draft, profile),
    save: (fields) => editProfile(changeRules(fields)),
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
        label={t(target === null ? "target.set" : "target.change")}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TargetEditor close={() => setOpen(false)} />}
    </>
  );
}
