import { Chip } from "@/components/ui";
import { changedRules, emptyExam } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { useExamOverhaul } from "./use-exam-overhaul";

/** The way back from the wrong diploma. */
export function EmptyExamButton({ onEmptied }: { onEmptied: () => void }) {
  const { t } = useTranslator();
  const { rules } = useProfile();
  const { start, refusal } = useExamOverhaul("examEmptied", onEmptied);
  const ask = () =>
    start(emptyExam, { title: t("exam.emptyTitle") }, (after) =>
      changedRules(rules, after.rules),
    );
  return (
    <>
      <Chip icon="trash-outline" label={t("exam.empty")} onPress={ask} />
      {refusal}
    </>
  );
}
