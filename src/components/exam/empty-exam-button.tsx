import { useState } from "react";
import { Dialog, TextButton } from "@/components/ui";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";

/** The way back from the wrong diploma. */
export function EmptyExamButton({ onConfirm }: { onConfirm: () => void }) {
  const { t } = useTranslator();
  const { papers, continuous } = useProfile();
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
            ...(papers.length > 0
              ? [t("count.paper", { count: papers.length })]
              : []),
            ...(continuous.length > 0 ? [t("list.continuous")] : []),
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
