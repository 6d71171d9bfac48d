import type { Grading, Profile } from "@/types/gradebook";
import type { AppSettings, Language, Snapshot } from "@/types/snapshot";
import { NOTHING_HELD, type ProfileEdit } from "./profile-edits";
import { mapShared, patched } from "./tree";

export type Edit = (snapshot: Snapshot) => Snapshot;

export function defaultSettings(language: Language): AppSettings {
  return {
    language,
    activeProfileId: null,
    previousProfileId: null,
    showImagined: true,
    reportedUnread: [],
  };
}

export function activeProfile({
  settings,
  profiles,
}: Snapshot): Profile | undefined {
  return (
    profiles.find(({ id }) => id === settings.activeProfileId) ??
    profiles.find(({ id }) => id === settings.previousProfileId) ??
    profiles[0]
  );
}

export function changeSettings(fields: Partial<AppSettings>): Edit {
  return (snapshot) =>
    patched(snapshot, { settings: patched(snapshot.settings, fields) });
}

export function switchProfile(id: string): Edit {
  return (snapshot) => {
    const shownId = activeProfile(snapshot)?.id ?? null;
    return changeSettings(
      shownId === id
        ? { activeProfileId: id }
        : { activeProfileId: id, previousProfileId: shownId },
    )(snapshot);
  };
}

/** Oldest first: the same order before and after a restart. */
export function inCreationOrder(profiles: Profile[]): Profile[] {
  const key = ({ createdAt, id }: Profile) => createdAt + id;
  return [...profiles].sort((a, b) => (key(a) < key(b) ? -1 : 1));
}

/** Never replaces one, so that saving twice adds it once. */
export function addProfile(profile: Profile): Edit {
  return (snapshot) =>
    snapshot.profiles.some(({ id }) => id === profile.id)
      ? snapshot
      : {
          ...snapshot,
          profiles: inCreationOrder([...snapshot.profiles, profile]),
        };
}

export function emptyProfile(
  fields: Pick<Profile, "id" | "name" | "type" | "createdAt"> & Grading,
): Profile {
  return {
    kind: "year",
    ...fields,
    children: [],
    papers: { kind: "papers", id: "papers", ...NOTHING_HELD },
    continuous: { kind: "continuous", id: "continuous", ...NOTHING_HELD },
  };
}

/** Adds it, and makes it the one in view. */
export function createProfile(profile: Profile): Edit {
  return (snapshot) => addProfile(profile)(switchProfile(profile.id)(snapshot));
}

/** Leaves the settings alone, so that a deletion needs no write and works on a full disk. */
export function removeProfile(id: string): Edit {
  return (snapshot) => ({
    ...snapshot,
    profiles: snapshot.profiles.filter((profile) => profile.id !== id),
  });
}

export function inProfile(id: string, edit: ProfileEdit): Edit {
  return (snapshot) =>
    patched(snapshot, {
      profiles: mapShared(snapshot.profiles, (profile) =>
        profile.id === id ? edit(profile) : profile,
      ),
    });
}
