import { useState } from "react";
import { Dialog, TextButton } from "@/components/ui";
import { countContents, emptyExam } from "@/gradebook";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";

/** The way back from the wrong diploma. */
export function EmptyExamButton() {
  const { t } = useTranslator();
  const profile = useProfile();
  const editProfile = useEditProfile();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <TextButton
        icon="trash-outline"
        label={t("exam.empty")}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={t("exam.emptyTitle")}
          lines={[
            t("count.paper", { count: countContents(profile).paper }),
            t("delete.final"),
          ]}
          confirmLabel={t("action.delete")}
          cancelLabel={t("action.cancel")}
          onConfirm={() => void editProfile(emptyExam)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
