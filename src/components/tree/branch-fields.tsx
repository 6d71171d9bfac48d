import { CountingField } from "@/components/assessments";
import { FieldRow, More, Note, SwitchRow, TextField } from "@/components/ui";
import { gradeKey, hasCredits } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { useBranchForm } from "./use-branch-form";

type BranchForm = ReturnType<typeof useBranchForm>;

/** A grade that is typed stays in view, whichever way the switch is flipped. */
function CopyFields({ form, level, model, copied }: BranchForm) {
  const { t, outOf } = useTranslator();
  const { draft } = form;
  if (!model) return null;
  return (
    <>
      <SwitchRow
        label={t(
          model.kind === "period" ? "copy.period" : "copy.subject",
          { name: model.name },
          [level],
        )}
        {...form.field("isCopy")}
      />
      {level === "term" && draft.isCopy && (
        <SwitchRow label={t("copy.tests")} {...form.field("copiesTests")} />
      )}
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

/** What most students fill in, and the rest under "More". */
export function BranchFields({
  isNew,
  ...branchForm
}: BranchForm & { isNew: boolean }) {
  const { t } = useTranslator();
  const profile = useProfile();
  const { form, kind, level, takesOverall, takesCoefficient, takesCredits } =
    branchForm;
  const { draft } = form;
  const optional = { isNumber: true, placeholder: t("field.optional") };
  const weight = (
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
  );
  const coefficient = kind === "unit" && (
    <TextField
      {...optional}
      label={t("field.weight.subject")}
      hint={t(
        draft.coefficient === ""
          ? "field.noCoefficient"
          : "field.unitCoefficientHint",
      )}
      {...form.field("coefficient")}
    />
  );
  return (
    <>
      <TextField
        label={t("field.name")}
        autoFocus={isNew}
        {...form.field("name")}
      />
      {kind !== "period" && (
        <FieldRow>
          {weight}
          {takesOverall && (!draft.isCopy || draft.overall !== "") && (
            <TextField
              isNumber
              label={t("field.overallGrade")}
              placeholder={t("field.ifKnown")}
              {...form.field("overall")}
            />
          )}
        </FieldRow>
      )}
      {level === "subject" && draft.overall !== "" && (
        <Note text={t("field.overallHint")} />
      )}
      <CopyFields {...branchForm} />
      {takesCoefficient && coefficient}
      {takesCredits && (
        <TextField
          {...optional}
          label={t("field.credits")}
          hint={t("field.creditsHint")}
          {...form.field("credits")}
        />
      )}
      <More
        isInUse={
          draft.counting !== "counts" ||
          draft.passThreshold !== "" ||
          (kind === "period" && draft.weight !== "1")
        }
      >
        {kind === "period" && weight}
        <CountingField
          {...form.field("counting")}
          hasCredits={hasCredits(kind, profile)}
        />
        {!takesCoefficient && coefficient}
        {kind === "unit" && (
          <TextField
            {...optional}
            label={t("field.ownThreshold")}
            hint={t("field.ownThresholdHint", {
              limit: profile.rules.passThreshold,
            })}
            {...form.field("passThreshold")}
          />
        )}
      </More>
    </>
  );
}
