// Each step takes data one version up, starting from version 1. A released step never changes.
import { profileToVersion2, settingsToVersion2 } from "./to-version-2";
import { profileToVersion3 } from "./to-version-3";
import { profileToVersion4 } from "./to-version-4";

export type Migration = (data: unknown) => unknown;

export const PROFILE_MIGRATIONS: Migration[] = [
  profileToVersion2,
  profileToVersion3,
  profileToVersion4,
];

export const SETTINGS_MIGRATIONS: Migration[] = [settingsToVersion2];
