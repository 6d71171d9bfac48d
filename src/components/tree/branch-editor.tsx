import {
  FieldPair,
  FormSheet,
  SwitchRow,
  TextButton,
  TextField,
} from "@/components/ui";
import { gradeKey, removeBranch } from "@/gradebook";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { deletionQuestion } from "./deletion-question";
import { useBranchForm, type BranchEditorProps } from "./use-branch-form";

/** Adds, edits or deletes a period, a unit or a subject. */
export function BranchEditor(props: BranchEditorProps) {
  const { parentPath, session } = props;
  const { id, item, close } = session;
  const profile = useProfile();
  const editProfile = useEditProfile();
  const translator = useTranslator();
  const { t, outOf } = translator;
  const {
    form,
    kind,
    level,
    model,
    copied,
    takesOverallGrade,
    takesCoefficient,
    setWantsCopy,
    askForCoefficient,
  } = useBranchForm(props);

  async function remove(): Promise<void> {
    if (await editProfile(removeBranch(parentPath, id))) close();
  }

  return (
    <FormSheet
      title={t(item ? `edit.${level}` : `new.${level}`)}
      form={form}
      session={kind === "period" ? { close } : session}
      removal={
        item && {
          onRemove: remove,
          confirmation: deletionQuestion(translator, item, profile.type),
        }
      }
    >
      <TextField
        label={t("field.name")}
        autoFocus={!item}
        {...form.field("name")}
      />
      <FieldPair>
        <TextField
          isNumber
          label={t(`field.weight.${kind}`)}
          hint={
            level === "semester" && profile.rules.weighByUnits
              ? t("field.weightUnused")
              : undefined
          }
          {...form.field("weight")}
        />
        {takesOverallGrade && (
          <TextField
            isNumber
            label={t("field.overallGrade")}
            placeholder={t("field.ifKnown")}
            {...form.field("overallGrade")}
          />
        )}
      </FieldPair>
      {model && (
        <SwitchRow
          label={t(`copy.${model.kind}`, { name: model.name })}
          value={form.draft.isCopy}
          onChange={setWantsCopy}
        />
      )}
      {copied.map((assessment, index) => (
        <TextField
          key={index}
          isNumber
          label={t("field.gradeOf", { name: assessment.name })}
          placeholder={outOf("—", assessment.maxScore)}
          {...form.field(gradeKey(index))}
        />
      ))}
      {kind === "unit" && (
        <>
          {takesCoefficient ? (
            <TextField
              isNumber
              label={t("field.weight.subject")}
              placeholder={t("field.optional")}
              hint={t("field.unitCoefficientHint")}
              {...form.field("coefficient")}
            />
          ) : (
            <TextButton
              icon="add"
              label={t("field.addCoefficient")}
              onPress={askForCoefficient}
            />
          )}
          <TextField
            isNumber
            label={t("field.ownThreshold")}
            placeholder={t("field.optional")}
            hint={t("field.ownThresholdHint", {
              limit: profile.rules.passThreshold,
            })}
            {...form.field("passThreshold")}
          />
        </>
      )}
    </FormSheet>
  );
}
