import { create } from "zustand";
import { CONFIRMATION_MS, WARNING_MS } from "@/constants/defaults";
import type { Tally } from "@/engine";
import { isFull, type Countable, type RefusalReason } from "@/gradebook";
import type { BackupFault } from "@/services/backup";

export type Notice =
  | {
      kind:
        | "saveFailed"
        | "fileFailed"
        | "rulesSaved"
        | "rulesUnsaved"
        | "backupSaved"
        | "backupTooLarge";
    }
  | { kind: "refused"; reason: RefusalReason }
  | { kind: "backupRefused"; fault: BackupFault }
  | { kind: "restored"; count: number }
  | { kind: "leftOut"; names: (string | null)[]; isSaved?: true }
  | { kind: "graded"; name: string; before?: Tally; after: Tally };

export const useToastStore = create<{ notice: Notice | null }>(() => ({
  notice: null,
}));

const CONFIRMATIONS: Notice["kind"][] = [
  "rulesSaved",
  "backupSaved",
  "restored",
];

let timer: ReturnType<typeof setTimeout> | undefined;

/** False, with a toast, if the list is full. */
export function checkRoom(items: readonly unknown[], kind: Countable): boolean {
  if (!isFull(items, kind)) return true;
  showNotice({ kind: "refused", reason: kind });
  return false;
}

export function clearNotice(): void {
  clearTimeout(timer);
  useToastStore.setState({ notice: null });
}

/** What one grade changed would be misread over the next one's sheet. */
export function clearResult(): void {
  if (useToastStore.getState().notice?.kind === "graded") clearNotice();
}

export function showNotice(notice: Notice): void {
  clearTimeout(timer);
  const isDone = CONFIRMATIONS.includes(notice.kind);
  timer = setTimeout(clearNotice, isDone ? CONFIRMATION_MS : WARNING_MS);
  useToastStore.setState({ notice });
}
