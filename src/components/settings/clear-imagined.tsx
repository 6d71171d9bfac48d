import { useState } from "react";
import { Button, Dialog, Note, Section } from "@/components/ui";
import { clearAllImagined, countImagined } from "@/gradebook";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";

export function ClearImagined() {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { t } = useTranslator();
  const [isAsking, setAsking] = useState(false);
  const count = countImagined(profile);

  const clear = () =>
    editProfile(clearAllImagined, {
      done: "allImagined",
      onSaved: () => setAsking(false),
    });

  return (
    <Section title={t("clear.heading")}>
      {count === 0 && <Note text={t("clear.none")} />}
      <Button
        variant="secondary"
        label={t("clear.button")}
        disabled={count === 0}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={t("clear.title", { count })}
          lines={[t("clear.body", { name: profile.name })]}
          confirmLabel={t("clear.confirm")}
          cancelLabel={t("action.cancel")}
          onConfirm={clear}
          onCancel={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
