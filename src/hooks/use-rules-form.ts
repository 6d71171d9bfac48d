import { useState } from "react";
import { Keyboard } from "react-native";
import { rescale } from "@/engine";
import {
  readRulesDraft,
  readScale,
  setRules,
  unitThresholds,
  type RulesDraft,
} from "@/gradebook";
import { showNotice } from "@/stores/toast-store";
import { useForm } from "./use-form";
import { useEditProfile, useProfile } from "./use-profile";
import { useTranslator } from "./use-translator";

type ScaledKey = "passThreshold" | "floorGrade";

function scaleIn(text: string): number | null {
  const scale = readScale(text);
  return scale.ok ? scale.value : null;
}

export function useRulesForm() {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { number } = useTranslator();
  const [typed, setTyped] = useState<Partial<Record<ScaledKey, boolean>>>({});
  const { rules } = profile;
  const initial: RulesDraft = {
    ...rules,
    scale: number(profile.scale),
    passThreshold: number(rules.passThreshold),
    floorGrade: number(rules.floorGrade),
    ccWeightPct: number(rules.ccWeightPct),
    finalWeightPct: number(rules.finalWeightPct),
  };
  const form = useForm({
    initial,
    eager: true,
    read: (draft) => readRulesDraft(draft, profile),
    save: ({ scale, ...next }) => editProfile(setRules(scale, next)),
    onSaved: () => {
      setTyped({});
      Keyboard.dismiss();
      showNotice({ kind: "rulesSaved" });
    },
  });
  const draftScale = scaleIn(form.draft.scale);

  // From the saved value, so that typing "1", "10", "100" rounds once. What was typed stays.
  function onScale(key: ScaledKey, scale: number | null): string {
    const saved = rules[key];
    if (typed[key] || saved === null) return form.draft[key];
    return number(rescale(saved, profile.scale, scale ?? profile.scale));
  }

  return {
    ...form,
    isRescaled: draftScale !== null && draftScale !== profile.scale,
    unitThresholds: unitThresholds(profile, draftScale ?? profile.scale),
    scaleField: {
      ...form.field("scale"),
      onChange: (text: string) =>
        form.change({
          scale: text,
          passThreshold: onScale("passThreshold", scaleIn(text)),
          floorGrade: onScale("floorGrade", scaleIn(text)),
        }),
    },
    scaledField: (key: ScaledKey) => ({
      ...form.field(key),
      onChange: (text: string) => {
        setTyped((earlier) => ({
          ...earlier,
          [key]: true,
        }));
        form.change({ [key]: text });
      },
    }),
    discard: () => {
      setTyped({});
      form.discard();
    },
  };
}

export type RulesForm = ReturnType<typeof useRulesForm>;
