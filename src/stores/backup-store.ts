import { create } from "zustand";
import { MAX_BACKUP_BYTES } from "@/constants/limits";
import {
  addProfile,
  changeRules,
  switchProfile,
  unusedName,
  withoutGrades,
} from "@/gradebook";
import { today } from "@/i18n";
import {
  backupOf,
  backupOfTexts,
  readBackup,
  type Backup,
  type BackupFault,
} from "@/services/backup";
import { deviceStorage } from "@/services/device-storage";
import { pickFile, shareFile } from "@/services/files";
import { newId } from "@/services/new-id";
import type { Profile } from "@/types/gradebook";
import { commit, useSnapshotStore } from "./snapshot-store";
import { clearNotice, showNotice } from "./toast-store";

interface BackupState {
  /** A file that has been read, under new ids, and waits for "Restore". */
  opened: Backup | null;
  hasFailed: boolean;
}

/** It outlives Welcome, which the first restored profile closes. */
export const useBackupStore = create<BackupState>(() => ({
  opened: null,
  hasFailed: false,
}));

const savedProfiles = () => useSnapshotStore.getState().saved.profiles;

async function share(
  label: string,
  text: () => string | Promise<string>,
): Promise<void> {
  try {
    await shareFile(`grade-simulation-${label}-${today()}.json`, await text());
  } catch {
    showNotice({ kind: "fileFailed" });
  }
}

export function saveBackup(): Promise<void> {
  return share("backup", () => backupOf(savedProfiles()));
}

/** For a classmate, so the student's own target stays behind too. */
export function saveWithoutGrades(profile: Profile): Promise<void> {
  const curriculum = changeRules({ target: null })(withoutGrades(profile));
  return share("no-grades", () => backupOf([curriculum]));
}

export function saveUnread(id: string): Promise<void> {
  return share("unread", async () =>
    backupOfTexts([(await deviceStorage.textOfUnread(id)) ?? ""]),
  );
}

async function pickBackup(): Promise<Backup | BackupFault | null> {
  try {
    const file = await pickFile();
    if (!file) return null;
    if (file.size > MAX_BACKUP_BYTES) return "tooLarge";
    return readBackup(await file.text());
  } catch {
    return "notOpened";
  }
}

export async function openBackup(): Promise<void> {
  const backup = await pickBackup();
  if (backup === null) return;
  if (typeof backup === "string") {
    return showNotice({ kind: "backupRefused", fault: backup });
  }
  clearNotice();
  const profiles: Profile[] = [];
  for (const profile of backup.profiles) {
    const name = unusedName(profile.name, [...savedProfiles(), ...profiles]);
    profiles.push({ ...profile, id: newId(), name });
  }
  useBackupStore.setState({
    opened: { ...backup, profiles },
    hasFailed: false,
  });
}

export function closeBackup(): void {
  useBackupStore.setState({ opened: null });
}

/** One write for each profile. A second call adds only those that are not back yet. */
export async function restoreBackup({ profiles }: Backup): Promise<void> {
  const newest = savedProfiles().length === 0 ? profiles.at(-1) : undefined;
  for (const profile of profiles) {
    if (await commit(addProfile(profile))) continue;
    return useBackupStore.setState({ hasFailed: true });
  }
  if (newest) await commit(switchProfile(newest.id));
  closeBackup();
  showNotice({ kind: "restored", count: profiles.length });
}
