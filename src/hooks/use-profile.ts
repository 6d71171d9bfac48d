import { createContext, use, useMemo } from "react";
import {
  activeProfile,
  inOrder,
  inProfile,
  type ProfileEdit,
} from "@/gradebook";
import { commitWithOffer, type Done } from "@/stores/offer-store";
import { commit } from "@/stores/commit";
import { useSnapshotStore, type CommitResult } from "@/stores/snapshot-store";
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

interface EditOptions {
  /** An edit that replaces typed values says what it has done, and can then be undone. */
  done?: Done;
  onSaved?: () => void;
}

/** An edit that is saved only together with the next one, so that giving up changes nothing. */
export const PreludeContext = createContext<ProfileEdit | null>(null);

export function useEditProfile(): (
  edit: ProfileEdit,
  options?: EditOptions,
) => Promise<CommitResult> {
  const { id } = useProfile();
  const prelude = use(PreludeContext);
  return (edit, options) => {
    const whole = prelude ? inOrder(prelude, edit) : edit;
    const done = options?.done ?? (prelude && "overall");
    return done
      ? commitWithOffer(id, whole, done, options?.onSaved)
      : commit(inProfile(id, whole), options?.onSaved);
  };
}
