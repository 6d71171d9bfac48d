import { useState, type ReactNode } from "react";
import { Button, Note, Sheet, TextField } from "@/components/ui";
import { overallOf } from "@/engine";
import {
  RANGE,
  dropOverall,
  keepOverall,
  moveIntoSubject,
  readForm,
  removeSitting,
  requiredNumber,
  type ProfileEdit,
} from "@/gradebook";
import { useForm } from "@/hooks/use-form";
import {
  PreludeContext,
  ProfileContext,
  useProfile,
} from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { Holder } from "@/types/gradebook";

interface AfterOverallProps {
  holder: Holder;
  /** What the overall grade becomes if it stays. */
  staysAs?: "assessment" | "subject";
  children: ReactNode;
}

interface QuestionProps extends Required<Omit<AfterOverallProps, "children">> {
  grade: number;
  onAnswer: (edit: ProfileEdit) => void;
}

function OverallQuestion({ holder, staysAs, grade, onAnswer }: QuestionProps) {
  const { t, plain } = useTranslator();
  const isPercent = staysAs === "assessment" && holder.weightMode === "percent";
  const form = useForm({
    initial: { weight: isPercent ? "" : "1" },
    order: ["weight"],
    read: ({ weight }) =>
      readForm({ weight: requiredNumber(weight, RANGE.credits) }),
    save: async ({ weight }) =>
      onAnswer(
        staysAs === "subject"
          ? moveIntoSubject(holder.id, weight)
          : keepOverall(holder.id, plain("field.overallGrade"), weight),
      ),
  });
  return (
    <Sheet
      title={t("overall.title", { grade })}
      footer={
        <>
          <Button
            variant="danger"
            label={t("overall.drop")}
            onPress={() => onAnswer(dropOverall(holder.id))}
            className="grow"
          />
          <Button
            label={t("overall.keep")}
            onPress={form.submit}
            className="grow-[3]"
          />
        </>
      }
    >
      <Note text={t(`overall.${staysAs}`)} />
      {holder.resit && <Note text={t("overall.withResit")} />}
      <TextField
        isNumber
        label={t(isPercent ? "field.weight.percent" : "field.weight.subject")}
        {...form.field("weight")}
      />
    </Sheet>
  );
}

/** Before the first thing goes under an overall grade, asks whether that stays. The answer is saved with the form inside. */
export function AfterOverall({
  holder,
  staysAs = "assessment",
  children,
}: AfterOverallProps) {
  const profile = useProfile();
  const [answer, setAnswer] = useState<ProfileEdit>();
  const overall = overallOf(holder);
  const grade = overall?.realGrade ?? overall?.imaginedGrade ?? null;
  if (!overall) return children;
  if (grade !== null && !answer)
    return (
      <OverallQuestion
        holder={holder}
        staysAs={staysAs}
        grade={grade}
        onAnswer={(edit) => setAnswer(() => edit)}
      />
    );
  const prelude = answer ?? removeSitting(overall.id);
  const answered = prelude(profile);
  return (
    <PreludeContext value={answered === profile ? null : prelude}>
      <ProfileContext value={answered}>{children}</ProfileContext>
    </PreludeContext>
  );
}
