import { DiplomaChoice } from "@/components/exam";
import { SystemPicker } from "@/components/rules";
import { Choices, FieldRow, SwitchRow, TextField } from "@/components/ui";
import type { useProfileForm } from "@/hooks/use-profile-form";
import { useTranslator } from "@/hooks/use-translator";

const TYPES = ["university", "secondary"] as const;

interface ProfileFieldsProps {
  form: ReturnType<typeof useProfileForm>;
  /** The type decides the shape of the tree, so it is chosen once. */
  isNew: boolean;
}

function GradingFields({ form }: Pick<ProfileFieldsProps, "form">) {
  const { t } = useTranslator();
  const { draft, diplomas, field } = form;
  return (
    <>
      <SystemPicker type={draft.type} {...field("system")} />
      {!draft.system && (
        <FieldRow>
          <TextField
            isNumber
            label={t("system.topGrade")}
            {...field("scale")}
          />
          <TextField
            isNumber
            label={t("rule.passThreshold")}
            {...field("passThreshold")}
          />
        </FieldRow>
      )}
      <DiplomaChoice
        diplomas={diplomas}
        {...field("diploma")}
        value={diplomas.find((each) => each === draft.diploma) ?? null}
      />
    </>
  );
}

export function ProfileFields({ form, isNew }: ProfileFieldsProps) {
  const { t } = useTranslator();
  const { draft, model, change } = form;
  return (
    <>
      {isNew && (
        <Choices
          label={t("profile.type")}
          options={TYPES.map((type) => ({
            value: type,
            label: t(`profile.${type}`),
          }))}
          value={draft.type}
          onChange={form.chooseType}
        />
      )}
      {isNew &&
        model &&
        (["rules", "copy"] as const).map((takes) => (
          <SwitchRow
            key={takes}
            label={t(takes === "copy" ? "copy.period" : "copy.rules", {
              name: model.name,
            })}
            // A copy has the same rules.
            value={draft.takes === takes || draft.takes === "copy"}
            onChange={(isOn) => change({ takes: isOn ? takes : "nothing" })}
          />
        ))}
      {isNew && draft.takes === "nothing" && <GradingFields form={form} />}
      <TextField label={t("field.yearName")} {...form.field("name")} />
    </>
  );
}
