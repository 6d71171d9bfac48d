// The editor's fields besides the grades.
import { useState } from "react";
import { View } from "react-native";
import {
  Choices,
  FieldRow,
  More,
  RadioGroup,
  SwitchRow,
  TextField,
  type ChoicesProps,
} from "@/components/ui";
import { subjectsMustPass } from "@/engine";
import { alternativesTo, type Located, type SittingDraft } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import type { FieldState } from "@/hooks/use-form";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { CountingField } from "./counting-field";
import { DateField, DaysToPick } from "./date-field";

type Fields<Key extends keyof SittingDraft> = { located: Located } & {
  [Each in Key]: FieldState<SittingDraft[Each]>;
};

/** Only as wide as its words, or two choices would read as the headings of the two grades. */
function OverGrades<Value>(choices: ChoicesProps<Value>) {
  return (
    <View className="max-w-full self-start">
      <RadioGroup {...choices} />
    </View>
  );
}

export function Alternatives({
  located,
  onChange,
}: {
  located: Located;
  onChange: (other: Located) => void;
}) {
  const { t } = useTranslator();
  const all = alternativesTo(located, useEvaluation());
  function labelOf({ first, isNew }: Located): string {
    if (!first) return t(isNew ? "role.assessment" : "field.overallGrade");
    return "maxScore" in first
      ? t("role.oneResit", { name: first.name })
      : t("role.wholeResit");
  }
  const keyOf = ({ first, isNew }: Located) => (first ? first.id : isNew);
  const chosen = all.find((each) => keyOf(each) === keyOf(located));
  return (
    chosen && (
      <OverGrades
        label={t("role.label")}
        options={all.map((value) => ({ value, label: labelOf(value) }))}
        value={chosen}
        onChange={(other) => other !== chosen && onChange(other)}
      />
    )
  );
}

/** What the grade counts towards: one of the subject's groups or, for a resit, the term or the year. */
export function CountsTowards({
  located: { holder, first },
  groupId,
  forYear,
}: Fields<"groupId" | "forYear">) {
  const { t, name } = useTranslator();
  const profile = useProfile();
  if (!first && holder.groups) {
    const options = holder.groups.map((group) => ({
      value: group.id,
      label: name(group.name),
    }));
    return (
      <OverGrades label={t("groups.one")} options={options} {...groupId} />
    );
  }
  if (first?.id !== holder.id || !subjectsMustPass(profile)) return null;
  const options = [
    { value: false, label: t("resit.forTerm") },
    { value: true, label: t("resit.forYear") },
  ];
  return <OverGrades label={t("resit.whole")} options={options} {...forYear} />;
}

function ResitRules({
  value,
  onChange,
  isCappable,
}: FieldState<SittingDraft["resitRules"]> & { isCappable: boolean }) {
  const { t } = useTranslator();
  return (
    <>
      <Choices
        label={t("resit.rule")}
        options={[
          { value: false, label: t("resit.better") },
          { value: true, label: t("resit.latest") },
        ]}
        value={value.resitKeepsLatest}
        onChange={(resitKeepsLatest) =>
          onChange({ ...value, resitKeepsLatest })
        }
      />
      {isCappable && (
        <SwitchRow
          label={t("rule.resitCapped")}
          value={value.resitCapped}
          onChange={(resitCapped) => onChange({ ...value, resitCapped })}
        />
      )}
    </>
  );
}

type DetailsProps = Fields<
  | "name"
  | "weight"
  | "maxScore"
  | "date"
  | "minimum"
  | "counting"
  | "resitRules"
> & {
  hasCredits: boolean;
};

export function SittingDetails({
  located: { sitting, holder, first },
  name,
  weight,
  maxScore,
  date,
  minimum,
  counting,
  resitRules,
  hasCredits,
}: DetailsProps) {
  const { t, scale } = useTranslator();
  const [isPicking, setPicking] = useState(false);
  const isListed = sitting.name !== "";
  const isAssessment = isListed && "name" in holder;
  const isPercent = holder.weightMode === "percent" && !holder.groups;
  const hasOwnMax = !scale.lowerIsBetter && !(first && "maxScore" in first);
  return (
    <>
      {first && <ResitRules {...resitRules} isCappable={"name" in holder} />}
      {isListed && <TextField label={t("field.name")} {...name} />}
      <FieldRow>
        {isListed && (
          <TextField
            isNumber
            label={t(
              isPercent ? "field.weight.percent" : "field.weight.subject",
            )}
            {...weight}
          />
        )}
        {hasOwnMax && (
          <TextField isNumber label={t("field.maxScore")} {...maxScore} />
        )}
        {isAssessment && (
          <DateField
            value={date.value}
            isPicking={isPicking}
            onToggle={setPicking}
          />
        )}
      </FieldRow>
      {isAssessment && isPicking && (
        <DaysToPick
          value={date.value}
          onPick={(day) => {
            date.onChange(day);
            setPicking(false);
          }}
        />
      )}
      {!first && (
        <More isInUse={minimum.value !== "" || counting.value !== "counts"}>
          <CountingField {...counting} hasCredits={hasCredits} />
          {isAssessment && (
            <TextField
              isNumber
              label={t("field.minimum")}
              placeholder={t("field.optional")}
              hint={t("field.minimumHint")}
              {...minimum}
            />
          )}
        </More>
      )}
    </>
  );
}
