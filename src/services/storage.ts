import type { GenericSchema } from "valibot";
import { MAX_PROFILE_BYTES } from "@/constants/limits";
import { Refusal, inCreationOrder } from "@/gradebook";
import type { Profile } from "@/types/gradebook";
import type {
  AppSettings,
  LoadProblem,
  LoadedSnapshot,
  Snapshot,
} from "@/types/snapshot";
import { decode, encode, profileSchema, settingsSchema } from "./stored-format";

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

export interface SnapshotStorage {
  /** Never rejects: what cannot be read is left out, and named in `problems`. */
  load: () => Promise<LoadedSnapshot>;
  /** One at a time. After a rejection, the last snapshot that was saved still stands. */
  save: (snapshot: Snapshot) => Promise<void>;
}

type Stored = Profile | AppSettings;

const SETTINGS_KEY = "grade-simulation/settings";
const PROFILE_PREFIX = "grade-simulation/profile/";

/**
 * Settings come first. They may then name a profile that is not written yet,
 * which reads as the old state, so the profile's write is what commits.
 */
function byKey({ settings, profiles }: Snapshot): Map<string, Stored> {
  const values = new Map<string, Stored>([[SETTINGS_KEY, settings]]);
  for (const profile of profiles) {
    values.set(PROFILE_PREFIX + profile.id, profile);
  }
  return values;
}

const utf8Length = (text: string) => new TextEncoder().encode(text).length;

function refuseIfTooLarge(text: string, before: Stored | undefined): void {
  // A UTF-16 unit takes at most 3 bytes, so most profiles need no counting.
  if (text.length * 3 <= MAX_PROFILE_BYTES) return;
  if (utf8Length(text) <= MAX_PROFILE_BYTES) return;
  // Removing always works, and that includes a grade of 8 that becomes "null".
  const content = (json: string) => utf8Length(json.replace(/":null/g, '":'));
  if (!before || content(text) > content(encode(before))) {
    throw new Refusal("size");
  }
}

export function createStorage(
  store: KeyValueStore,
  defaultSettings: () => AppSettings,
): SnapshotStorage {
  // Only keys in here are ever rewritten or removed, so an unread profile is safe.
  let saved = new Map<string, Stored>();
  // Keys that may not hold what `saved` says. iOS can still flush a write that failed.
  const doubtful = new Set<string>();
  let settingsAreNewer = false;

  async function read<Data>(key: string, schema: GenericSchema<Data>) {
    try {
      const text = await store.getItem(key);
      return text === null ? "missing" : decode(text, schema);
    } catch {
      return "failed";
    }
  }

  async function readProfiles(problems: Set<LoadProblem>): Promise<Profile[]> {
    const allKeys = await store.getAllKeys().catch(() => {
      problems.add("profileUnreadable");
      return [];
    });
    const keys = allKeys.filter((key) => key.startsWith(PROFILE_PREFIX));
    const values = await Promise.all(
      keys.map((key) => read(key, profileSchema)),
    );
    return values.flatMap((value, index) => {
      if (
        typeof value === "object" &&
        PROFILE_PREFIX + value.id === keys[index]
      ) {
        return value;
      }
      problems.add(value === "newer" ? "profileNewer" : "profileUnreadable");
      return [];
    });
  }

  async function write(key: string, value?: Stored, before?: Stored) {
    if (key === SETTINGS_KEY && settingsAreNewer) return;
    const text = value && encode(value);
    if (text) refuseIfTooLarge(text, before);
    doubtful.add(key);
    await (text ? store.setItem(key, text) : store.multiRemove([key]));
  }

  return {
    async load() {
      const problems = new Set<LoadProblem>();
      const [settings, profiles] = await Promise.all([
        read(SETTINGS_KEY, settingsSchema),
        readProfiles(problems),
      ]);
      doubtful.clear();
      settingsAreNewer = settings === "newer";
      if (settings === "newer") problems.add("settingsNewer");
      if (settings === "corrupt") doubtful.add(SETTINGS_KEY);
      if (settings === "corrupt" || settings === "failed") {
        problems.add("settingsUnreadable");
      }
      const snapshot = {
        settings: typeof settings === "object" ? settings : defaultSettings(),
        profiles: inCreationOrder(profiles),
      };
      saved = byKey(snapshot);
      return { ...snapshot, problems: [...problems] };
    },

    async save(snapshot) {
      const wanted = byKey(snapshot);
      const changed = [...new Set([...wanted.keys(), ...saved.keys()])].filter(
        (key) => wanted.get(key) !== saved.get(key),
      );
      for (const key of changed) {
        await write(key, wanted.get(key), saved.get(key));
      }
      saved = wanted;
      changed.forEach((key) => doubtful.delete(key));

      // This edit is saved whatever happens here. A repair that fails waits for the next.
      for (const key of [...doubtful]) {
        await write(key, saved.get(key), saved.get(key)).then(
          () => doubtful.delete(key),
          () => undefined,
        );
      }
    },
  };
}
