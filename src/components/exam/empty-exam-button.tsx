import { useState } from "react";
import { contentsOf } from "@/components/tree";
import { Dialog, ErrorLine, TextButton } from "@/components/ui";
import { carryOut, changedRules, emptyExam } from "@/gradebook";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { describeProblem, describeRuleChange } from "@/i18n";

/** The way back from the wrong diploma. */
export function EmptyExamButton({ onEmptied }: { onEmptied: () => void }) {
  const translator = useTranslator();
  const { t } = translator;
  const profile = useProfile();
  const editProfile = useEditProfile();
  const [isAsking, setAsking] = useState(false);
  const after = isAsking ? emptyExam(profile) : null;

  const empty = () =>
    editProfile(carryOut(emptyExam), {
      done: "examEmptied",
      onSaved: onEmptied,
    });

  return (
    <>
      <TextButton
        icon="trash-outline"
        label={t("exam.empty")}
        onPress={() => setAsking(true)}
      />
      {after?.ok === false && (
        <ErrorLine message={describeProblem(translator, after.problem)} />
      )}
      {after?.ok && (
        <Dialog
          title={t("exam.emptyTitle")}
          lines={[
            ...contentsOf(
              translator,
              { ...profile, children: [] },
              profile.type,
            ),
            ...changedRules(profile.rules, after.value.rules).map((rule) =>
              describeRuleChange(translator, rule, profile, after.value),
            ),
          ]}
          confirmLabel={t("action.delete")}
          cancelLabel={t("action.cancel")}
          onConfirm={empty}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
