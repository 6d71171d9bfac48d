import { addAssessment } from "@/components/assessments";
import { addBranch } from "@/components/tree";
import { Button, Chip, Note, Sheet, SwitchRow } from "@/components/ui";
import { currentPeriod, isOption, termsCountInExam } from "@/engine";
import { diplomaOf, markOption } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { closeSheet, openSheet } from "@/stores/sheet-store";

/** The brevet's options are subjects of the terms. */
function OptionsSheet() {
  const { t, name } = useTranslator();
  const { profile, yearly } = useEvaluation();
  const editProfile = useEditProfile();
  const term = currentPeriod(profile);
  return (
    <Sheet
      showsMore
      title={t("add.option")}
      footer={
        <Button
          label={t("action.done")}
          onPress={closeSheet}
          className="flex-1"
        />
      }
    >
      <Note text={t("exam.optionHint")} />
      <Chip
        icon="add"
        label={t(term ? "add.subject" : "add.term")}
        onPress={() =>
          addBranch(term ?? profile, profile, term && { isOption: true })
        }
      />
      {yearly.map((subject) => (
        <SwitchRow
          key={subject.key}
          label={name(subject.name)}
          value={isOption(subject)}
          onChange={(isOn) => void editProfile(markOption(subject.key, isOn))}
        />
      ))}
    </Sheet>
  );
}

/** For a diploma that has options. */
export function AddOption() {
  const { t } = useTranslator();
  const profile = useProfile();
  const isSubject =
    profile.rules.continuousByYearly && termsCountInExam(profile);
  if (!isSubject && !diplomaOf(profile)?.optionWeight) return null;
  const open = () =>
    isSubject
      ? openSheet(<OptionsSheet />)
      : addAssessment(profile.continuous, profile, { isOption: true });
  return <Chip icon="add" label={t("add.option")} onPress={open} />;
}
