import { useState } from "react";
import { DIPLOMAS } from "@/constants/diplomas";
import {
  activeProfile,
  createProfile,
  inProfile,
  preselectedSystem,
  profileFrom,
  readProfileDraft,
  rename,
  schoolYearOf,
  systemAs,
  unusedName,
  type ProfileDraft,
} from "@/gradebook";
import { newId } from "@/services/new-id";
import { phoneRegion } from "@/services/phone-locale";
import { commit } from "@/stores/commit";
import { useSnapshotStore } from "@/stores/snapshot-store";
import type { Profile, ProfileType } from "@/types/gradebook";
import { useForm } from "./use-form";
import { useTranslator } from "./use-translator";

/** Renames `existing`, or creates a profile and makes it the active one. */
export function useProfileForm(existing?: Profile) {
  const { plain, language } = useTranslator();
  const [{ id, schoolYear, others, current }] = useState(() => {
    const { saved } = useSnapshotStore.getState();
    return {
      id: newId(),
      schoolYear: schoolYearOf(new Date()),
      // A name that two profiles already have can stay.
      others: saved.profiles.filter(({ name }) => name !== existing?.name),
      current: activeProfile(saved),
    };
  });
  const type = (existing ?? current)?.type ?? "university";

  const form = useForm({
    initial: {
      name:
        existing?.name ?? unusedName(plain("default.year", schoolYear), others),
      type,
      takes: "nothing",
      system: null,
      scale: "",
      passThreshold: "",
      diploma: null,
    } as ProfileDraft,
    suggest: (typed) => ({
      system: preselectedSystem(typed.type ?? type, language, phoneRegion()),
    }),
    order: ["scale", "passThreshold", "name"],
    read: (draft) => readProfileDraft(draft, others),
    save: ({ draft, ...values }, _typed, onSaved) =>
      commit(
        existing
          ? inProfile(existing.id, rename(values.name))
          : createProfile(
              profileFrom(
                draft,
                { ...values, id, createdAt: new Date().toISOString() },
                current,
                newId,
              ),
            ),
        onSaved,
      ),
  });
  const { draft, changes } = form;
  return {
    ...form,
    // Rules are of one type: a term has no units.
    model: current?.type === draft.type ? current : undefined,
    diplomas: DIPLOMAS.filter(
      ({ system }) => draft.type === "secondary" && system === draft.system?.id,
    ),
    chooseType: (chosen: ProfileType) =>
      form.change({
        type: chosen,
        takes: "nothing",
        ...(changes.system && { system: systemAs(changes.system, chosen) }),
      }),
  };
}
