import { useState } from "react";
import { contentsOf } from "@/components/tree";
import { Dialog, ErrorLine, Picker } from "@/components/ui";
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

interface DiplomaChoiceProps {
  diplomas: Diploma[];
  value: Diploma | null;
  startsOpen?: boolean;
  onChange: (diploma: Diploma | null) => void;
}

export function DiplomaChoice({ diplomas, ...picker }: DiplomaChoiceProps) {
  const { t, name } = useTranslator();
  const options = diplomas.map((diploma) => ({
    value: diploma,
    label: name(diploma.name),
    hint: t(`diploma.${diploma.id}`, { session: diploma.session }),
  }));
  const none = { value: null, label: t("diploma.none"), hint: "" };
  return (
    options.length > 0 && (
      <Picker
        {...picker}
        label={t("diploma.label")}
        options={[none, ...options]}
      />
    )
  );
}

interface DiplomaPickerProps {
  startsOpen?: boolean;
  /** Rules that are typed and not saved would undo the diploma's, so they must be dealt with first. */
  isBlocked?: boolean;
  onTaken: () => void;
}

/** Shown while the exam has no paper. It asks first if a diploma would replace what the student set. */
export function DiplomaPicker({
  startsOpen,
  isBlocked,
  onTaken,
}: DiplomaPickerProps) {
  const translator = useTranslator();
  const { t } = translator;
  const profile = useProfile();
  const editProfile = useEditProfile();
  const [refusal, setRefusal] = useState<string | null>(null);
  const saveFirst = t("rules.saveFirst");
  if (refusal === saveFirst && !isBlocked) setRefusal(null);

  const take = (diploma: Diploma) =>
    editProfile(carryOut(takeDiploma(diploma, newId)), {
      done: "diploma",
      onSaved() {
        closeSheet();
        onTaken();
      },
    });

  function pick(diploma: Diploma | null): void {
    if (!diploma || isBlocked) return setRefusal(diploma && saveFirst);
    const after = takeDiploma(diploma, newId)(profile);
    setRefusal(after.ok ? null : describeProblem(translator, after.problem));
    if (!after.ok) return;
    const lines = [
      ...ownRulesReplaced(profile, after.value).map((rule) =>
        describeRuleChange(translator, rule, profile, after.value),
      ),
      ...contentsOf(translator, { ...profile, children: [] }, profile),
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
    <>
      <DiplomaChoice
        diplomas={diplomasFor(profile)}
        value={null}
        startsOpen={startsOpen}
        onChange={pick}
      />
      {refusal !== null && <ErrorLine message={refusal} />}
    </>
  );
}
