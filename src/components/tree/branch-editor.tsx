import { ReplacesOverall } from "@/components/assessments";
import { useRealGradeField } from "@/components/trial";
import {
  FieldRow,
  FormSheet,
  Note,
  SheetGone,
  SwitchRow,
  TextButton,
  TextField,
} from "@/components/ui";
import { resultAt } from "@/engine";
import { childKind, gradeKey, nodesAlong, removeBranch } from "@/gradebook";
import { checkRoom } from "@/hooks/use-editor";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { closeSheet, openSheet } from "@/stores/sheet-store";
import type { Group, NodePath, ProfileType } from "@/types/gradebook";
import { deletionQuestion } from "./deletion-question";
import { useBranchForm, type BranchFormProps } from "./use-branch-form";

type BranchForm = ReturnType<typeof useBranchForm>;

/** A grade that is typed stays in view, whichever way the switch is flipped. */
function CopyFields({ form, model, copied, flipCopy }: BranchForm) {
  const { t, outOf } = useTranslator();
  const { draft } = form;
  if (!model) return null;
  return (
    <>
      <SwitchRow
        label={t(`copy.${model.kind}`, { name: model.name })}
        value={draft.isCopy}
        onChange={flipCopy}
      />
      {copied.map(
        ({ name, maxScore }, index) =>
          (draft.isCopy || draft[gradeKey(index)] !== "") && (
            <TextField
              key={index}
              isNumber
              label={t("field.gradeOf", { name })}
              placeholder={outOf("—", maxScore)}
              {...form.field(gradeKey(index))}
            />
          ),
      )}
    </>
  );
}

function UnitFields({ form, takesCoefficient, askForCoefficient }: BranchForm) {
  const { t } = useTranslator();
  const { rules } = useProfile();
  return (
    <>
      {takesCoefficient ? (
        <TextField
          isNumber
          label={t("field.weight.subject")}
          placeholder={t("field.optional")}
          hint={t(
            form.draft.coefficient === ""
              ? "field.noCoefficient"
              : "field.unitCoefficientHint",
          )}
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
        hint={t("field.ownThresholdHint", { limit: rules.passThreshold })}
        {...form.field("passThreshold")}
      />
    </>
  );
}

function BranchSheet(props: BranchFormProps) {
  const { parent, parentPath } = props;
  const evaluation = useEvaluation();
  const { profile } = evaluation;
  const editProfile = useEditProfile();
  const translator = useTranslator();
  const { t, outOf } = translator;
  const branchForm = useBranchForm(props);
  const {
    form,
    session,
    kind,
    level,
    overallMax,
    takesOverall,
    hasImagined,
    takesCredits,
  } = branchForm;
  const { id, item } = session;
  const { draft } = form;
  const realField = useRealGradeField(form);
  const isLeftOutAnyway = item
    ? !item.excluded && !resultAt(evaluation, [...parentPath, id])
    : parent.kind === "period" && parent.excluded;

  const remove = () =>
    editProfile(removeBranch(parentPath, id), { onSaved: closeSheet });

  return (
    <FormSheet
      title={t(item ? `edit.${level}` : `new.${level}`)}
      form={form}
      session={kind === "period" ? undefined : session}
      removal={
        item && {
          onRemove: remove,
          confirmation: deletionQuestion(translator, item, profile.type),
        }
      }
    >
      <ReplacesOverall node={parent} />
      <TextField
        label={t("field.name")}
        autoFocus={!item}
        {...form.field("name")}
      />
      <FieldRow>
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
        {takesOverall && (!draft.isCopy || draft.realGrade !== "") && (
          <TextField
            isNumber
            label={t("field.overallGrade")}
            placeholder={
              overallMax === profile.scale
                ? t("field.ifKnown")
                : outOf("—", overallMax)
            }
            {...realField}
          />
        )}
      </FieldRow>
      {takesOverall && level === "subject" && draft.realGrade !== "" && (
        <Note text={t("field.overallHint")} />
      )}
      {hasImagined && (
        <TextField
          isNumber
          label={t("field.imaginedGrade")}
          {...form.field("imaginedGrade")}
        />
      )}
      <CopyFields {...branchForm} />
      {kind === "unit" && <UnitFields {...branchForm} />}
      {takesCredits && (
        <TextField
          isNumber
          label={t("field.credits")}
          placeholder={t("field.optional")}
          hint={t("field.creditsHint")}
          {...form.field("credits")}
        />
      )}
      <SwitchRow
        isQuiet
        label={t("field.excluded")}
        {...form.field("excluded")}
      />
      {kind === "unit" && (draft.excluded || isLeftOutAnyway) && (
        <SwitchRow
          isQuiet
          label={t("field.validated")}
          {...form.field("validated")}
        />
      )}
    </FormSheet>
  );
}

/** Adds, edits or deletes a period, a unit or a subject. */
export function BranchEditor(props: Omit<BranchFormProps, "parent">) {
  const profile = useProfile();
  const { parentPath } = props;
  const parent = [profile, ...nodesAlong(profile, parentPath)][
    parentPath.length
  ];
  if (!parent || parent.kind === "subject") return <SheetGone />;
  return <BranchSheet parent={parent} {...props} />;
}

export function openNewBranch(
  parent: Group,
  path: NodePath,
  type: ProfileType,
): void {
  if (checkRoom(parent.children, childKind(parent, type)))
    openSheet(<BranchEditor parentPath={path} />);
}
