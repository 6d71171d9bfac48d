import { useState } from "react";
import { ErrorLine, Picker } from "@/components/ui";
import type { Diploma } from "@/constants/diplomas";
import { diplomasFor, ownRulesReplaced, takeDiploma } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { newId } from "@/services/new-id";
import { useExamOverhaul } from "./use-exam-overhaul";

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
  const { t } = useTranslator();
  const profile = useProfile();
  const { start, refusal } = useExamOverhaul("diploma", onTaken);
  const [wasBlocked, setBlocked] = useState(false);
  if (wasBlocked && !isBlocked) setBlocked(false);

  function pick(diploma: Diploma | null): void {
    if (!diploma) return;
    if (isBlocked) return setBlocked(true);
    const title = t("diploma.replaces", { name: diploma.name });
    start(
      takeDiploma(diploma, newId),
      { title, confirmLabel: t("diploma.replace") },
      (after) => ownRulesReplaced(profile, after),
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
      {wasBlocked ? <ErrorLine message={t("rules.saveFirst")} /> : refusal}
    </>
  );
}
