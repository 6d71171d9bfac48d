// The one reader and writer of stored values, for storage and for backups.
import * as v from "valibot";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { Refusal, descendants, readName, sittingsIn } from "@/gradebook";
import { LANGUAGES } from "@/i18n";
import type { Profile } from "@/types/gradebook";
import type { AppSettings, UnreadProfile } from "@/types/snapshot";
import {
  PROFILE_MIGRATIONS,
  SETTINGS_MIGRATIONS,
  type Migration,
} from "./migrations";
import { parseProfile } from "./profile-schema";

export type ReadFault = UnreadProfile["cause"];

const envelope = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.optional(v.unknown()),
});

export interface Format<Data> {
  /** Refuses what it could not read back. */
  encode: (data: Data) => string;
  /** Takes a value that has been parsed, in any released version. */
  open: (stored: unknown) => Data | ReadFault;
}

function format<Data>(
  migrations: Migration[],
  parse: (data: unknown) => Data,
  mend: (data: Data) => Data = (data) => data,
): Format<Data> {
  const current = migrations.length + 1;
  return {
    encode(data) {
      try {
        parse(data);
      } catch {
        throw new Refusal("invalid");
      }
      return JSON.stringify({ version: current, data });
    },
    open(stored) {
      try {
        const { version, data } = v.parse(envelope, stored);
        if (version > current) return "newer";
        const migrated = migrations
          .slice(version - 1)
          .reduce((older, migrate) => migrate(older), data);
        return mend(parse(migrated));
      } catch {
        return "unreadable";
      }
    },
  };
}

/** Two things with one id would change together. The profile is fresh from its text, so nothing shares it yet. */
function withDistinctIds(profile: Profile): Profile {
  const seen = new Set([profile.id, profile.papers.id, profile.continuous.id]);
  const sittings = sittingsIn(profile).map(({ sitting }) => sitting);
  for (const each of [...descendants(profile), ...sittings]) {
    while (seen.has(each.id)) each.id += `~${seen.size}`;
    seen.add(each.id);
  }
  return profile;
}

export const profileFormat = format(
  PROFILE_MIGRATIONS,
  parseProfile,
  withDistinctIds,
);

const settingsSchema: v.GenericSchema<AppSettings> = v.object({
  language: v.picklist(LANGUAGES),
  activeProfileId: v.nullable(v.string()),
  previousProfileId: v.nullable(v.string()),
  showImagined: v.boolean(),
  reportedUnread: v.array(v.string()),
});

export const settingsFormat = format(SETTINGS_MIGRATIONS, (data) =>
  v.parse(settingsSchema, data),
);

/** Undefined if it is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A profile's name is written before its contents, so it outlives most damage. */
export function salvageName(text: string): string | null {
  const [head = ""] = text.split(/"children"\s*:/, 1);
  const name = parseJson(/"name":\s*("(?:[^"\\]|\\.)+")/.exec(head)?.[1] ?? "");
  if (typeof name !== "string") return null;
  const read = readName([...name].slice(0, MAX_NAME_LENGTH).join(""));
  return read.ok ? read.value : null;
}
