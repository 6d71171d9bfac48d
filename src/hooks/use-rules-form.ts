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

export function useRulesForm() {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { number } = useTranslator();
  const { rules } = profile;
  const initial: RulesDraft = {
    ...rules,
    scale: number(profile.scale),
    passThreshold: number(rules.passThreshold),
    floorGrade: number(rules.floorGrade),
    ccWeightPct: number(rules.ccWeightPct),
    finalWeightPct: number(rules.finalWeightPct),
  };
  function scaleIn(text: string): number {
    const scale = readScale(text);
    return scale.ok ? scale.value : profile.scale;
  }

  const form = useForm({
    initial,
    // From the saved values, so that typing "1", "10", "100" rounds once.
    follow: (typed) => {
      const scale = scaleIn(typed.scale ?? initial.scale);
      const moved = (saved: number | null) =>
        number(saved && rescale(saved, profile.scale, scale));
      return {
        passThreshold: moved(rules.passThreshold),
        floorGrade: moved(rules.floorGrade),
      };
    },
    eager: true,
    read: (draft) => readRulesDraft(draft, profile),
    save: ({ scale, ...next }) => editProfile(setRules(scale, next)),
    onSaved: () => {
      Keyboard.dismiss();
      showNotice({ kind: "rulesSaved" });
    },
  });
  const draftScale = scaleIn(form.draft.scale);

  return {
    ...form,
    isRescaled: draftScale !== profile.scale,
    unitThresholds: unitThresholds(profile, draftScale),
  };
}

export type RulesForm = ReturnType<typeof useRulesForm>;
