import { useState } from "react";
import { contentsOf } from "@/components/tree";
import { Dialog, TextButton } from "@/components/ui";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";

/** The way back from the wrong diploma. */
export function EmptyExamButton({ onConfirm }: { onConfirm: () => void }) {
  const translator = useTranslator();
  const { t } = translator;
  const profile = useProfile();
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
            ...contentsOf(
              translator,
              { ...profile, children: [] },
              profile.type,
            ),
            t("delete.final"),
          ]}
          confirmLabel={t("action.delete")}
          cancelLabel={t("action.cancel")}
          onConfirm={onConfirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
