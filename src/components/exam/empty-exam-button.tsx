import { useState } from "react";
import { contentsOf } from "@/components/tree";
import { Dialog, ErrorLine, Chip } from "@/components/ui";
import { carryOut, changedRules, emptyExam } from "@/gradebook";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { describeProblem, describeRuleChange } from "@/i18n";
import { closeSheet, openSheet } from "@/stores/sheet-store";

/** The way back from the wrong diploma. */
export function EmptyExamButton({ onEmptied }: { onEmptied: () => void }) {
  const translator = useTranslator();
  const { t } = translator;
  const profile = useProfile();
  const editProfile = useEditProfile();
  const [refusal, setRefusal] = useState<string | null>(null);

  const empty = () =>
    editProfile(carryOut(emptyExam), {
      done: "examEmptied",
      onSaved() {
        closeSheet();
        onEmptied();
      },
    });

  function ask(): void {
    const after = emptyExam(profile);
    setRefusal(after.ok ? null : describeProblem(translator, after.problem));
    if (!after.ok) return;
    const lines = [
      ...contentsOf(translator, { ...profile, children: [] }, profile),
      ...changedRules(profile.rules, after.value.rules).map((rule) =>
        describeRuleChange(translator, rule, profile, after.value),
      ),
    ];
    openSheet(
      <Dialog
        title={t("exam.emptyTitle")}
        lines={lines}
        confirmLabel={t("action.delete")}
        onConfirm={empty}
      />,
    );
  }

  return (
    <>
      <Chip icon="trash-outline" label={t("exam.empty")} onPress={ask} />
      {refusal !== null && <ErrorLine message={refusal} />}
    </>
  );
}
