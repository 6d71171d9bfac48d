import { Button, Dialog, Note, Section } from "@/components/ui";
import { clearImagined, sittingsIn } from "@/gradebook";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { closeSheet, openSheet } from "@/stores/sheet-store";

export function ClearImagined() {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { t } = useTranslator();
  const count = sittingsIn(profile).filter(
    ({ sitting }) => sitting.imaginedGrade !== null,
  ).length;

  const clear = () =>
    editProfile(clearImagined(), {
      done: "allImagined",
      onSaved: closeSheet,
    });
  const ask = () =>
    openSheet(
      <Dialog
        title={t("clear.title", { count })}
        lines={[t("clear.body", { name: profile.name })]}
        confirmLabel={t("clear.confirm")}
        onConfirm={clear}
      />,
    );

  return (
    <Section title={t("clear.heading")}>
      {count === 0 && <Note text={t("clear.none")} />}
      <Button
        variant="secondary"
        label={t("clear.button")}
        disabled={count === 0}
        onPress={ask}
      />
    </Section>
  );
}
