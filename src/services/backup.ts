// A backup is a list of stored profiles, each exactly as storage holds it.
import * as v from "valibot";
import { MAX_BACKUP_BYTES, MAX_BACKUP_PROFILES } from "@/constants/limits";
import { overallOf } from "@/engine";
import { descendants, holdersIn, ruleMisfit } from "@/gradebook";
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

/** Null if the file would be too large to restore. */
export function backupOf(profiles: Profile[]): string | null {
  if (profiles.length > MAX_BACKUP_PROFILES) return null;
  const text = backupOfTexts(profiles.map(profileFormat.encode));
  return text.length > MAX_BACKUP_BYTES ? null : text;
}

/** Whether the forms could have made it. Version 1.0.0 took a name of invisible characters. */
export function isRestorable(profile: Profile): boolean {
  const held = holdersIn(profile).flatMap((holder) =>
    overallOf(holder) ? [] : [...holder.assessments, ...(holder.groups ?? [])],
  );
  const named = [profile, ...descendants(profile), ...held];
  return named.every(({ name }) => name.trim() !== "") && !ruleMisfit(profile);
}

function openProfile(stored: unknown): Profile | ReadFault {
  const opened = profileFormat.open(stored);
  return typeof opened === "string" || isRestorable(opened)
    ? opened
    : "unreadable";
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

  const opened = file.profiles.map(openProfile);
  const profiles = opened.filter((each) => typeof each === "object");
  const leftOut = opened.filter((each) => typeof each === "string");
  return profiles.length > 0 ? { profiles, leftOut } : (leftOut[0] ?? "empty");
}
