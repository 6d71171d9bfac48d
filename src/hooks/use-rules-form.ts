import { Keyboard } from "react-native";
import type { Diploma } from "@/constants/diplomas";
import type { System } from "@/constants/systems";
import {
  draftScale,
  readRulesDraft,
  rulesDraftOf,
  setRules,
  systemChanges,
  systemOf,
  takeDiploma,
  thresholdText,
} from "@/gradebook";
import { translatorFor, type Translator } from "@/i18n";
import { newId } from "@/services/new-id";
import {
  changeTypedRules,
  useRulesStore,
  type RulesChanges,
} from "@/stores/rules-store";
import { showNotice } from "@/stores/toast-store";
import type { Thresholds } from "@/types/gradebook";
import { useForm, type FieldState } from "./use-form";
import { useEditProfile, useProfile } from "./use-profile";
import { useTranslator } from "./use-translator";

const UNTOUCHED: RulesChanges = {};

function useTypedRules(profileId: string): RulesChanges {
  return useRulesStore((typed) => typed[profileId] ?? UNTOUCHED);
}

/** Rules speaks of the scale that is being typed, and not of the saved one. */
export function useDraftTranslator(): Translator {
  const profile = useProfile();
  const { language } = useTranslator();
  const draft = { ...rulesDraftOf(profile), ...useTypedRules(profile.id) };
  return translatorFor(language, draftScale(draft));
}

export function useRulesForm() {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { number } = useTranslator();
  const typed = useTypedRules(profile.id);
  const form = useForm({
    initial: rulesDraftOf(profile, number),
    kept: [typed, (update) => changeTypedRules(profile.id, update)],
    eager: true,
    read: (draft) => readRulesDraft(draft, profile),
    save: (fields) => editProfile(setRules(fields)),
    onSaved: () => {
      Keyboard.dismiss();
      showNotice({ kind: "rulesSaved" });
    },
  });
  const scale = draftScale(form.draft);
  const system = systemOf(profile.type, scale, form.draft.bands);
  const drafted = form.value && setRules(form.value)(profile);

  function threshold(key: keyof Thresholds): FieldState<string> {
    const field = form.field(key);
    return {
      ...field,
      value: thresholdText(field.value, scale, number),
      onChange: (text) => field.onChange({ text, on: scale }),
    };
  }

  // "Already out of 10" was said of one scale, and is not said of the next.
  const changeScale = (changes: RulesChanges) =>
    form.change({ ...changes, keepsNumbers: false });

  function chooseSystem(chosen: System): void {
    // Choosing it again must not undo the student's own changes to its rules.
    changeScale(
      chosen === system
        ? { scale: form.draft.scale }
        : systemChanges(chosen, number),
    );
  }

  return {
    ...form,
    scale,
    system,
    /** A scale or a system has been chosen, even if it is the saved one. */
    isScaleChosen: "scale" in typed,
    /** The profile under these rules. Null while they have a problem. */
    drafted,
    isDirty: drafted !== profile,
    threshold,
    chooseSystem,
    typeScale: (text: string) => changeScale({ scale: text }),
    /** Saves what is typed and the diploma together. */
    saveWithDiploma: (diploma: Diploma) =>
      form.saveWith((fields) =>
        editProfile((saved) =>
          takeDiploma(diploma, newId)(setRules(fields)(saved)),
        ),
      ),
  };
}

export type RulesForm = ReturnType<typeof useRulesForm>;
