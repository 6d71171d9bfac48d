import type { Edit } from "@/gradebook";
import { unlessOtherSheet } from "./sheet-store";
import { writeEdit, type CommitResult } from "./snapshot-store";
import { writePendingDeletions } from "./undo-store";

/**
 * Saves an edit on top of all earlier ones, and shows a toast if that fails.
 * `onSaved` runs right after the store changes, so React draws both changes at once.
 */
export function commit(
  edit: Edit,
  onSaved?: () => void,
): Promise<CommitResult> {
  // They go into the queue first, so that the edit meets the rows that the student sees.
  void writePendingDeletions();
  return writeEdit(edit, unlessOtherSheet(onSaved));
}
