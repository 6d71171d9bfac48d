import { useState } from "react";
import type { System } from "@/constants/systems";
import {
  activeProfile,
  createProfile,
  gradingOf,
  inProfile,
  preselectedSystem,
  readForm,
  readName,
  rename,
  schoolYearOf,
  systemAs,
  unusedName,
} from "@/gradebook";
import { newId } from "@/services/new-id";
import { phoneRegion } from "@/services/phone-locale";
import { commit } from "@/stores/commit";
import { useSnapshotStore } from "@/stores/snapshot-store";
import type { Profile, ProfileType } from "@/types/gradebook";
import { useForm } from "./use-form";
import { useTranslator } from "./use-translator";

interface ProfileDraft {
  name: string;
  type: ProfileType;
  /** Null until one is chosen, so that the preselected one follows the language and the type. */
  system: System | null;
  keepsRules: boolean;
}

/** Renames `existing`, or creates a profile and makes it the active one. */
export function useProfileForm(existing?: Profile) {
  const { plain, language } = useTranslator();
  const [{ id, schoolYear, others, current }] = useState(() => {
    const { saved } = useSnapshotStore.getState();
    return {
      id: newId(),
      schoolYear: schoolYearOf(new Date()),
      others: saved.profiles,
      current: activeProfile(saved),
    };
  });

  const systemIn = ({ system, type }: ProfileDraft) =>
    system
      ? systemAs(system, type)
      : preselectedSystem(type, language, phoneRegion());
  // Rules are of one type: a term has no units.
  const modelIn = ({ type }: ProfileDraft) =>
    current?.type === type ? current : undefined;

  function create(name: string, draft: ProfileDraft) {
    const { system, scale, rules } =
      (draft.keepsRules && modelIn(draft)) || gradingOf(systemIn(draft));
    const createdAt = new Date().toISOString();
    return createProfile({
      id,
      name,
      type: draft.type,
      createdAt,
      system,
      scale,
      rules,
    });
  }

  const form = useForm<ProfileDraft, { name: string; draft: ProfileDraft }>({
    initial: {
      name:
        existing?.name ?? unusedName(plain("default.year", schoolYear), others),
      type: (existing ?? current)?.type ?? "university",
      system: null,
      keepsRules: false,
    },
    order: ["name"],
    read: (draft) =>
      readForm({
        name: readName(draft.name),
        draft: { ok: true, value: draft },
      }),
    save: ({ name, draft }, _typed, onSaved) =>
      commit(
        existing ? inProfile(existing.id, rename(name)) : create(name, draft),
        onSaved,
      ),
  });
  return { ...form, system: systemIn(form.draft), model: modelIn(form.draft) };
}
