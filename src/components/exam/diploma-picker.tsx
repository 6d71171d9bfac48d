import { useState } from "react";
import { View } from "react-native";
import { contentsOf } from "@/components/tree";
import { AppText, Dialog, ErrorLine, Note, Tappable } from "@/components/ui";
import type { Diploma } from "@/constants/diplomas";
import {
  carryOut,
  diplomasFor,
  ownRulesReplaced,
  takeDiploma,
} from "@/gradebook";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { describeProblem, describeRuleChange } from "@/i18n";
import { newId } from "@/services/new-id";
import { closeSheet, openSheet } from "@/stores/sheet-store";

/** Shown while the exam has no paper. It asks first if a diploma would replace what the student set. */
export function DiplomaPicker({ onTaken }: { onTaken: () => void }) {
  const translator = useTranslator();
  const { t, name } = translator;
  const profile = useProfile();
  const editProfile = useEditProfile();
  const [refusal, setRefusal] = useState<string | null>(null);
  const diplomas = diplomasFor(profile);
  if (diplomas.length === 0) return null;

  const take = (diploma: Diploma) =>
    editProfile(carryOut(takeDiploma(diploma, newId)), {
      done: "diploma",
      onSaved() {
        closeSheet();
        onTaken();
      },
    });

  function pick(diploma: Diploma): void {
    const after = takeDiploma(diploma, newId)(profile);
    setRefusal(after.ok ? null : describeProblem(translator, after.problem));
    if (!after.ok) return;
    const lines = [
      ...ownRulesReplaced(profile, after.value).map((rule) =>
        describeRuleChange(translator, rule, profile, after.value),
      ),
      ...contentsOf(translator, { ...profile, children: [] }, profile.type),
    ];
    if (lines.length === 0) return void take(diploma);
    openSheet(
      <Dialog
        title={t("diploma.replaces", { name: diploma.name })}
        lines={lines}
        confirmLabel={t("diploma.replace")}
        onConfirm={() => void take(diploma)}
      />,
    );
  }

  return (
    <View className="gap-2 pt-2">
      <Note text={t("diploma.offer")} />
      {refusal !== null && <ErrorLine message={refusal} />}
      {diplomas.map((diploma) => (
        <Tappable
          key={diploma.id}
          role="button"
          onPress={() => pick(diploma)}
          className="rounded-xl border border-line bg-surface px-3 py-2 active:opacity-70"
        >
          <AppText variant="strong">{name(diploma.name)}</AppText>
          <AppText variant="caption" colour="muted">
            {t(`diploma.${diploma.id}`, { session: diploma.session })}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}
