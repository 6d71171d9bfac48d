import { defaultSettings } from "@/gradebook";
import { createStorage } from "@/services/storage";

/** AsyncStorage in a Map, with the faults that a phone can have. */
export function createDisk(entries = []) {
  const change = (key, apply) => {
    if (disk.writesBeforeFailure-- <= 0) {
      // iOS keeps a value that it failed to write, and may flush it later.
      if (disk.failedWritesLand) apply();
      if (!disk.staysBroken) disk.writesBeforeFailure = Infinity;
      throw new Error("The write failed");
    }
    disk.written.push(key);
    apply();
  };
  const disk = {
    values: new Map(entries),
    written: [],
    unreadable: new Set(),
    writesBeforeFailure: Infinity,
    staysBroken: false,
    failedWritesLand: false,
    reset(next = []) {
      Object.assign(disk, {
        values: new Map(next),
        written: [],
        unreadable: new Set(),
        writesBeforeFailure: Infinity,
        staysBroken: false,
        failedWritesLand: false,
      });
    },
    failNextWrite() {
      disk.writesBeforeFailure = 0;
    },
    getAllKeys: async () => [...disk.values.keys()],
    async getItem(key) {
      if (disk.unreadable.has(key)) throw new Error("The read failed");
      return disk.values.get(key) ?? null;
    },
    setItem: async (key, value) =>
      change(key, () => disk.values.set(key, value)),
    multiRemove: async ([key]) => change(key, () => disk.values.delete(key)),
  };
  return disk;
}

/** The stand-in for the phone's storage: the real `load` and `save`, over a Map. */
export function memoryStorage(disk = createDisk()) {
  return createStorage(disk, () => defaultSettings("en"));
}

/** What a disk holds once these profiles are saved. */
export async function storedEntries(profiles, settings = {}) {
  const disk = createDisk();
  await memoryStorage(disk).save({
    settings: { ...defaultSettings("en"), ...settings },
    profiles,
  });
  return [...disk.values];
}
