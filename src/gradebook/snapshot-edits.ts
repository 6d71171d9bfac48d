import { DEFAULT_RULES, DEFAULT_SCALE } from "@/constants/defaults";
import type { Profile } from "@/types/gradebook";
import type { AppSettings, Language, Snapshot } from "@/types/snapshot";
import type { ProfileEdit } from "./profile-edits";
import { mapShared, patched } from "./tree";

export type Edit = (snapshot: Snapshot) => Snapshot;

export function defaultSettings(language: Language): AppSettings {
  return {
    language,
    activeProfileId: null,
    previousProfileId: null,
    showImagined: true,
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

export function createProfile(
  fields: Pick<Profile, "id" | "name" | "type" | "createdAt">,
): Edit {
  return (snapshot) => {
    if (snapshot.profiles.some(({ id }) => id === fields.id)) return snapshot;
    const profile: Profile = {
      kind: "year",
      ...fields,
      scale: DEFAULT_SCALE,
      rules: DEFAULT_RULES,
      children: [],
      papers: [],
    };
    return {
      settings: switchProfile(profile.id)(snapshot).settings,
      profiles: inCreationOrder([...snapshot.profiles, profile]),
    };
  };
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
