import { MAX_PROFILE_BYTES } from "@/constants/limits";
import { Refusal, inCreationOrder } from "@/gradebook";
import type { Profile } from "@/types/gradebook";
import type {
  AppSettings,
  LoadProblem,
  LoadedSnapshot,
  Snapshot,
  UnreadProfile,
} from "@/types/snapshot";
import {
  parseJson,
  profileFormat,
  salvageName,
  settingsFormat,
} from "./stored-format";

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

export interface SnapshotStorage {
  /** Never rejects: what cannot be read is left out, and named in `problems` or `unread`. */
  load: () => Promise<LoadedSnapshot>;
  /** One at a time. After a rejection, the last snapshot that was saved still stands. */
  save: (snapshot: Snapshot) => Promise<void>;
  /** An unread profile, exactly as it is stored. */
  textOfUnread: (id: string) => Promise<string | null>;
  removeUnread: (id: string) => Promise<void>;
}

type Stored = Profile | AppSettings;

const SETTINGS_KEY = "grade-simulation/settings";
const PROFILE_PREFIX = "grade-simulation/profile/";

// What a browser and Android's SQLite say once the app has used up its quota.
const STORE_IS_FULL = /quota|database or disk is full/i;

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

const encode = (value: Stored) =>
  "kind" in value ? profileFormat.encode(value) : settingsFormat.encode(value);

/** What is empty does not count, so that no removal takes a profile past the limit. */
const bytesIn = (json: string) =>
  new TextEncoder().encode(json.replace(/\b":null/g, "")).length;

function refuseIfTooLarge(text: string, value: Stored): void {
  // A UTF-16 unit takes at most 3 bytes, so most profiles need no counting.
  if (text.length * 3 <= MAX_PROFILE_BYTES || !("kind" in value)) return;
  // These do not count, since a migration adds to them and a restore replaces them.
  const { id, name, system, diploma, rules } = value;
  const uncounted = JSON.stringify({ id, name, system, diploma, rules });
  if (bytesIn(text) - bytesIn(uncounted) > MAX_PROFILE_BYTES)
    throw new Refusal("size");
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

  async function readSettings(problems: LoadProblem[]): Promise<AppSettings> {
    const text = await store.getItem(SETTINGS_KEY).catch(() => {
      problems.push("settingsUnreadable");
      return null;
    });
    const settings =
      text === null ? defaultSettings() : settingsFormat.open(parseJson(text));
    settingsAreNewer = settings === "newer";
    if (typeof settings === "object") return settings;
    if (!settingsAreNewer) doubtful.add(SETTINGS_KEY);
    problems.push(settingsAreNewer ? "settingsNewer" : "settingsUnreadable");
    return defaultSettings();
  }

  async function readProfile(key: string): Promise<Profile | UnreadProfile> {
    const id = key.slice(PROFILE_PREFIX.length);
    const text = (await store.getItem(key).catch(() => null)) ?? "";
    const profile = profileFormat.open(parseJson(text));
    if (typeof profile === "object" && profile.id === id) return profile;
    const cause = profile === "newer" ? profile : "unreadable";
    return { id, name: salvageName(text), cause };
  }

  async function readProfiles(problems: LoadProblem[]) {
    const keys = await store.getAllKeys().catch(() => {
      problems.push("profilesUnlisted");
      return [];
    });
    return Promise.all(
      keys.filter((key) => key.startsWith(PROFILE_PREFIX)).map(readProfile),
    );
  }

  async function isSomeoneElses(key: string): Promise<boolean> {
    const isOurs = key === SETTINGS_KEY || saved.has(key) || doubtful.has(key);
    return !isOurs && (await store.getItem(key)) !== null;
  }

  async function write(key: string, text: string | undefined) {
    if (key === SETTINGS_KEY && settingsAreNewer) return;
    doubtful.add(key);
    try {
      await (text ? store.setItem(key, text) : store.multiRemove([key]));
    } catch (error) {
      const isFull = STORE_IS_FULL.test(String(error));
      throw isFull ? new Refusal("storageFull") : error;
    }
  }

  /** Checks every value before it writes the first, so that a refusal writes nothing. */
  async function writeAll(keys: string[], values: Map<string, Stored>) {
    const texts = new Map<string, string>();
    for (const key of keys) {
      if (await isSomeoneElses(key)) throw new Error("That id is in use");
      const value = values.get(key);
      if (!value) continue;
      const text = encode(value);
      refuseIfTooLarge(text, value);
      texts.set(key, text);
    }
    for (const key of keys) await write(key, texts.get(key));
  }

  return {
    async load() {
      const problems: LoadProblem[] = [];
      doubtful.clear();
      const [settings, found] = await Promise.all([
        readSettings(problems),
        readProfiles(problems),
      ]);
      const profiles = inCreationOrder(found.filter((each) => "kind" in each));
      const unread = found.filter((each) => "cause" in each);
      saved = byKey({ settings, profiles });
      return { settings, profiles, problems, unread };
    },

    async save(snapshot) {
      const wanted = byKey(snapshot);
      const changed = [...new Set([...wanted.keys(), ...saved.keys()])].filter(
        (key) => wanted.get(key) !== saved.get(key),
      );
      await writeAll(changed, wanted);
      saved = wanted;
      changed.forEach((key) => doubtful.delete(key));

      // This edit is saved whatever happens here. A repair that fails waits for the next.
      for (const key of [...doubtful]) {
        await writeAll([key], saved).then(
          () => doubtful.delete(key),
          () => undefined,
        );
      }
    },

    textOfUnread: (id) => store.getItem(PROFILE_PREFIX + id),
    removeUnread: (id) => store.multiRemove([PROFILE_PREFIX + id]),
  };
}
