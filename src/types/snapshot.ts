import type { Profile } from "./gradebook";

export type Language = "fr" | "en" | "es" | "it" | "de" | "zh" | "ar";

export interface AppSettings {
  language: Language;
  activeProfileId: string | null;
  /** Shown when the active profile is gone, or was never written. */
  previousProfileId: string | null;
  showImagined: boolean;
}

/** Never mutated: an edit copies its own path and shares all the rest. */
export interface Snapshot {
  settings: AppSettings;
  profiles: Profile[];
}

export type LoadProblem =
  "profileUnreadable" | "profileNewer" | "settingsUnreadable" | "settingsNewer";

export interface LoadedSnapshot extends Snapshot {
  problems: LoadProblem[];
}
