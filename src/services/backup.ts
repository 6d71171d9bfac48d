// A backup is a list of stored profiles, each exactly as storage holds it.
import * as v from "valibot";
import { MAX_BACKUP_PROFILES } from "@/constants/limits";
import type { Profile } from "@/types/gradebook";
import { parseJson, profileFormat, type ReadFault } from "./stored-format";

const FORMAT = "grade-simulation-backup";
const VERSION = 1;

export type BackupFault =
  ReadFault | "notABackup" | "cutOff" | "empty" | "tooLarge" | "notOpened";

export interface Backup {
  profiles: Profile[];
  /** Why each of its other profiles cannot be restored. */
  leftOut: ReadFault[];
}

/** Plain ASCII, so that no editor or mail program can spoil a name by its choice of encoding. */
export function backupOfTexts(storedProfiles: string[]): string {
  const text = `{"format":"${FORMAT}","version":${VERSION},"profiles":[\n${storedProfiles.join(",\n")}\n]}\n`;
  return text.replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

export function backupOf(profiles: Profile[]): string {
  return backupOfTexts(profiles.map(profileFormat.encode));
}

const ours = v.looseObject({ format: v.literal(FORMAT) });

export function readBackup(text: string): Backup | BackupFault {
  // `trim` takes a byte order mark off too.
  const trimmed = text.trim();
  if (trimmed === "") return "empty";
  if (!trimmed.includes(FORMAT)) return "notABackup";
  const file = parseJson(trimmed);
  if (file === undefined) return "cutOff";
  if (!v.is(ours, file)) return "notABackup";
  const { version } = file;
  if (typeof version === "number" && version > VERSION) return "newer";
  if (version !== VERSION || !Array.isArray(file.profiles)) return "unreadable";
  if (file.profiles.length > MAX_BACKUP_PROFILES) return "tooLarge";

  const opened = file.profiles.map(profileFormat.open);
  const profiles = opened.filter((each) => typeof each === "object");
  const leftOut = opened.filter((each) => typeof each === "string");
  return profiles.length > 0 ? { profiles, leftOut } : (leftOut[0] ?? "empty");
}
