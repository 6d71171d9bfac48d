import { Keyboard } from "react-native";
import {
  changeRules,
  readRulesDraft,
  rulesDraftOf,
  underDraft,
} from "@/gradebook";
import {
  changeTypedRules,
  useRulesStore,
  type RulesChanges,
} from "@/stores/rules-store";
import { showNotice } from "@/stores/toast-store";
import { useForm } from "./use-form";
import { useEditProfile, useProfile } from "./use-profile";
import { useTranslator } from "./use-translator";

const UNTOUCHED: RulesChanges = {};

export function useRulesForm() {
  const profile = useProfile();
  const editProfile = useEditProfile();
  const { number } = useTranslator();
  const typed = useRulesStore((all) => all[profile.id] ?? UNTOUCHED);
  const form = useForm({
    initial: rulesDraftOf(profile, number),
    kept: [typed, (update) => changeTypedRules(profile.id, update)],
    eager: () => true,
    read: (draft) => readRulesDraft(draft, profile),
    // Not left to the commit: the draft must go even if a sheet has opened meanwhile.
    async save(rules, _typed, onSaved) {
      if ((await editProfile(changeRules(rules))).ok) onSaved();
    },
    onSaved: () => {
      Keyboard.dismiss();
      showNotice({ kind: "rulesSaved" });
    },
  });
  const drafted = underDraft(profile, form.draft);
  return {
    ...form,
    /** The profile under these rules. Null while they have a problem. */
    drafted,
    isDirty: drafted !== profile,
  };
}

export type RulesForm = ReturnType<typeof useRulesForm>;
