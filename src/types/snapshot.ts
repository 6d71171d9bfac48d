import type { Profile } from "./gradebook";

export type Language = "fr" | "en" | "es" | "it" | "de" | "zh" | "ar";

export interface AppSettings {
  language: Language;
  activeProfileId: string | null;
  /** Shown when the active profile is gone, or was never written. */
  previousProfileId: string | null;
  showImagined: boolean;
  /** The unread profiles that the student has been told of, by id. */
  reportedUnread: string[];
}

/** Never mutated: an edit copies its own path and shares all the rest. */
export interface Snapshot {
  settings: AppSettings;
  profiles: Profile[];
}

export type LoadProblem =
  "profilesUnlisted" | "settingsUnreadable" | "settingsNewer";

/** A stored profile that this release cannot open. */
export interface UnreadProfile {
  id: string;
  name: string | null;
  cause: "unreadable" | "newer";
}

export interface LoadedSnapshot extends Snapshot {
  problems: LoadProblem[];
  unread: UnreadProfile[];
}
