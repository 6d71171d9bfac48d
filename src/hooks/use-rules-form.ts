import { useState } from "react";
import { Keyboard } from "react-native";
import { rescale } from "@/engine";
import {
  readNumber,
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

/** A threshold as it was typed, and the scale that it was typed on. */
type Typed = Partial<Record<ScaledKey, { text: string; scale: number | null }>>;

function scaleIn(text: string): number | null {
  const scale = readScale(text);
  return scale.ok ? scale.value : null;
}

export function useRulesForm() {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { number } = useTranslator();
  const [typed, setTyped] = useState<Typed>({});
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

  // Always from the typed value: going through "1" and "10" to "100" must not round twice.
  function onScale(key: ScaledKey, to: number | null): string {
    const { text, scale } = typed[key] ?? {
      text: initial[key],
      scale: profile.scale,
    };
    const read = readNumber(text);
    if (to === null || scale === null || !read.ok) return text;
    return read.value === null || read.value > scale
      ? text
      : number(rescale(read.value, scale, to));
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
          [key]: { text, scale: draftScale },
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
