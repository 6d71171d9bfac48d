import { useMemo } from "react";
import { groupOf } from "@/engine";
import {
  applySittingForm,
  countingOf,
  diplomaOf,
  hasCredits,
  listedIn,
  readSittingDraft,
  roleOf,
  suggestedName,
  suggestedWeight,
  unambiguous,
  type Located,
  type SittingDraft,
  type SittingValues,
} from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useForm } from "@/hooks/use-form";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";

interface FormOptions {
  isOption?: boolean;
  onSaved?: (located: Located) => void;
}

const isGradeField = (field: string) =>
  field === "realGrade" || field === "imaginedGrade";

export function useSittingForm(
  located: Located,
  { isOption, onSaved }: FormOptions,
) {
  const evaluation = useEvaluation();
  const { profile, scale } = evaluation;
  const editProfile = useEditProfile();
  const { plain, number } = useTranslator();
  const { sitting, holder, isNew } = located;
  const role = roleOf(located);
  const { resitKeepsLatest, resitCapped } = profile.rules;
  const grade = (value: number | null = null) =>
    unambiguous(number(value), sitting.maxScore);
  const numbered = (position: number) =>
    plain(`default.${isOption ? "option" : listedIn(holder)}`, { position });
  const earnsCredits = role === "overall" && hasCredits(holder.kind, profile);
  const order: (keyof SittingDraft)[] = [
    "realGrade",
    "imaginedGrade",
    "name",
    "weight",
    "maxScore",
  ];

  const form = useForm<SittingDraft, SittingValues>({
    initial: {
      realGrade: grade(sitting.realGrade),
      imaginedGrade: grade(sitting.imaginedGrade),
      minimum: grade(sitting.minimum),
      maxScore: unambiguous(number(sitting.maxScore)),
      name: isNew
        ? suggestedName(holder.assessments, numbered, isOption ? 1 : undefined)
        : sitting.name,
      weight: number(sitting.weight),
      date: sitting.date,
      groupId: located.first ? undefined : groupOf(sitting, holder)?.id,
      forYear: sitting.forYear === true,
      counting: countingOf(
        role === "overall" && "name" in holder ? holder : sitting,
      ),
      resitRules: useMemo(
        () => ({ resitKeepsLatest, resitCapped }),
        [resitKeepsLatest, resitCapped],
      ),
    },
    suggest({ groupId }) {
      if (!isNew) return {};
      const weight = isOption
        ? diplomaOf(profile)?.optionWeight
        : suggestedWeight(holder, groupId, evaluation);
      return { weight: number(weight ?? null) };
    },
    order: order.slice(
      0,
      sitting.name === "" ? 2 : scale.lowerIsBetter ? 4 : 5,
    ),
    eager: isGradeField,
    variant: earnsCredits ? "credits" : role,
    read: (draft) => readSittingDraft(draft, located, scale),
    save: (values, typed, close) =>
      editProfile(applySittingForm(located, isNew ? values : typed), {
        done: !isNew && typed.groupId ? "groups" : undefined,
        onSaved() {
          close();
          // One that was skipped has no change to tell of.
          if (Object.keys(typed).length > 0) onSaved?.(located);
        },
      }),
  });
  return { ...form, earnsCredits };
}
