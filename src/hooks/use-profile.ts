import { createContext, use, useMemo } from "react";
import { activeProfile, inProfile, type ProfileEdit } from "@/gradebook";
import { commitWithOffer, type Done } from "@/stores/offer-store";
import { commit, useSnapshotStore } from "@/stores/snapshot-store";
import { useUndoStore } from "@/stores/undo-store";
import type { Profile } from "@/types/gradebook";

export const ProfileContext = createContext<Profile | null>(null);

/** The active profile as the student sees it: without the rows that wait for Undo. */
export function useVisibleProfile(): Profile | undefined {
  const saved = useSnapshotStore((state) => state.saved);
  const hidden = useUndoStore((state) => state.hidden);
  return useMemo(
    () => activeProfile(hidden.reduce((rest, { edit }) => edit(rest), saved)),
    [hidden, saved],
  );
}

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error("This screen is shown only with a profile");
  return profile;
}

/** An edit that replaces typed values says what it has done, and can then be undone. */
export function useEditProfile(): (
  edit: ProfileEdit,
  done?: Done,
) => Promise<boolean> {
  const { id } = useProfile();
  return (edit, done) =>
    done ? commitWithOffer(id, edit, done) : commit(inProfile(id, edit));
}
