import { MAX_BACKUP_BYTES } from "@/constants/limits";
import {
  activeProfile,
  addProfile,
  changeRules,
  hasGrades,
  inCreationOrder,
  switchProfile,
  unusedName,
  withoutResults,
} from "@/gradebook";
import { today } from "@/i18n";
import {
  backupOf,
  backupOfTexts,
  isRestorable,
  readBackup,
  type Backup,
  type BackupFault,
} from "@/services/backup";
import { deviceStorage } from "@/services/device-storage";
import { pickText, saveFile, shareFile } from "@/services/files";
import { newId } from "@/services/new-id";
import type { Profile } from "@/types/gradebook";
import type { UnreadProfile } from "@/types/snapshot";
import { commit } from "./commit";
import { useSnapshotStore } from "./snapshot-store";
import { clearNotice, showNotice, type Notice } from "./toast-store";

const savedProfiles = () => useSnapshotStore.getState().saved.profiles;

async function giveOut(
  deliver: typeof saveFile,
  label: string,
  write: () => string | null | Promise<string>,
  leftOut: (string | null)[] = [],
): Promise<void> {
  try {
    const text = await write();
    if (text === null) return showNotice({ kind: "backupTooLarge" });
    const name = `grade-simulation-${label}-${today()}.json`;
    // A notice waits for this, since the phone's own sheet would hide it.
    const delivery = await deliver(name, text);
    if (delivery === "cancelled") return;
    const isSaved = delivery === "saved";
    if (leftOut.length > 0)
      showNotice({
        kind: "leftOut",
        names: leftOut,
        ...(isSaved && { isSaved }),
      });
    else if (isSaved) showNotice({ kind: "backupSaved" });
  } catch {
    showNotice({ kind: "fileFailed" });
  }
}

/** Writes only what a restore would take, and names the rest. */
async function giveProfiles(
  deliver: typeof saveFile,
  label: string,
  wanted: Profile[],
  unread: UnreadProfile[] = [],
): Promise<void> {
  const profiles = wanted.filter(isRestorable);
  const names = [
    ...unread,
    ...wanted.filter((profile) => !profiles.includes(profile)),
  ].map(({ name }) => name);
  if (profiles.length === 0) return showNotice({ kind: "leftOut", names });
  return giveOut(deliver, label, () => backupOf(profiles), names);
}

const backUp = (deliver: typeof saveFile) =>
  giveProfiles(
    deliver,
    "backup",
    savedProfiles(),
    useSnapshotStore.getState().unread,
  );

export const saveBackup = () => backUp(saveFile);

export const shareBackup = () => backUp(shareFile);

/** For a classmate, so the student's own target stays behind too. */
export function saveWithoutGrades(profile: Profile): Promise<void> {
  const curriculum = changeRules({ target: null })(withoutResults(profile));
  return giveProfiles(shareFile, "no-grades", [curriculum]);
}

export function saveUnread(id: string): Promise<void> {
  return giveOut(saveFile, "unread", async () =>
    backupOfTexts([(await deviceStorage.textOfUnread(id)) ?? ""]),
  );
}

async function pickBackup(): Promise<Backup | BackupFault | null> {
  try {
    const picked = await pickText(MAX_BACKUP_BYTES);
    if (picked === null || picked === "tooLarge") return picked;
    return picked === "notText" ? "notABackup" : readBackup(picked.text);
  } catch {
    return "notOpened";
  }
}

/** What a picked file holds, under new ids. Null, with a toast if it was refused. */
export async function openBackup(): Promise<Backup | null> {
  const backup = await pickBackup();
  if (backup === null) return null;
  if (typeof backup === "string") {
    showNotice({ kind: "backupRefused", fault: backup });
    return null;
  }
  clearNotice();
  const profiles: Profile[] = [];
  for (const profile of backup.profiles) {
    const name = unusedName(profile.name, [...savedProfiles(), ...profiles]);
    profiles.push({ ...profile, id: newId(), name });
  }
  return { ...backup, profiles };
}

/** A profile may be in view only for being the oldest, and an older one would replace it. */
async function keepProfileInView(): Promise<void> {
  const shown = activeProfile(useSnapshotStore.getState().saved);
  if (shown) await commit(switchProfile(shown.id));
}

/** Of several years, the student wants the latest that has grades. */
async function showNewest(restored: Profile[]): Promise<void> {
  const ordered = inCreationOrder(restored);
  const newest = ordered.filter(hasGrades).pop() ?? ordered.pop();
  if (newest) await commit(switchProfile(newest.id));
}

/** False after a failure. A second call then adds only the profiles that are not back yet. */
export async function restoreBackup({ profiles }: Backup): Promise<boolean> {
  await keepProfileInView();
  let failure: Notice | null = null;
  // One write for each, so that a profile that does not fit holds no other back.
  for (const profile of profiles) {
    const result = await commit(addProfile(profile));
    if (!result.ok) failure = result.problem;
  }
  if (!failure) await showNewest(profiles);
  showNotice(failure ?? { kind: "restored", count: profiles.length });
  return failure === null;
}
