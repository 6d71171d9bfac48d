import { useState } from "react";
import {
  createProfile,
  inProfile,
  readProfileDraft,
  rename,
  schoolYearOf,
  type ProfileDraft,
} from "@/gradebook";
import { newId } from "@/services/new-id";
import { commit } from "@/stores/snapshot-store";
import type { Profile } from "@/types/gradebook";
import { useForm } from "./use-form";
import { useTranslator } from "./use-translator";

/** Renames `existing`, or creates a profile and makes it the active one. */
export function useProfileForm(existing?: Profile, onSaved?: () => void) {
  const { plain } = useTranslator();
  const [{ id, schoolYear }] = useState(() => ({
    id: newId(),
    schoolYear: schoolYearOf(new Date()),
  }));
  const initial: ProfileDraft = {
    name: existing?.name ?? plain("default.year", schoolYear),
    type: existing?.type ?? "university",
  };
  return useForm({
    initial,
    read: readProfileDraft,
    save: ({ name, type }) =>
      commit(
        existing
          ? inProfile(existing.id, rename(name))
          : createProfile({
              id,
              name,
              type,
              createdAt: new Date().toISOString(),
            }),
      ),
    onSaved,
  });
}
