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
  suggestedName,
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
export function useProfileForm(existing?: Profile, onSaved?: () => void) {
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
  const yearName = (ahead: number) =>
    plain("default.year", {
      from: schoolYear.from + ahead,
      to: schoolYear.to + ahead,
    });

  const form = useForm({
    initial: {
      name: existing?.name ?? unusedName(yearName(0), others),
      type,
      takes: "nothing",
      system: null,
      scale: "",
      passThreshold: "",
      diploma: null,
    } as ProfileDraft,
    suggest: (typed) => ({
      system: preselectedSystem(typed.type ?? type, language, phoneRegion()),
      // A copy is most often for the year after.
      ...(typed.takes === "copy" && {
        name: suggestedName(others, yearName, 0),
      }),
    }),
    onSaved,
    order: ["scale", "passThreshold", "name"],
    read: (draft) => readProfileDraft(draft, others),
    save: ({ draft, ...values }, _typed, then) =>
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
        then,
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
