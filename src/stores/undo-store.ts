import { create } from "zustand";
import { UNDO_WINDOW_MS } from "@/constants/defaults";
import type { Edit } from "@/gradebook";
import { timeToUndo } from "./screen-reader-store";
import { writeEdit } from "./snapshot-store";

/** A row that is hidden but still in the saved snapshot, so Undo has nothing to write. */
export interface Deletion {
  id: string;
  name: string;
  /** Counted from the foot of the screen. It never changes. */
  toastRow: number;
  edit: Edit;
  timer: ReturnType<typeof setTimeout>;
}

interface UndoState {
  hidden: Deletion[];
  /** Those of `hidden` whose write has not begun, oldest first. */
  undoable: Deletion[];
}

export const useUndoStore = create<UndoState>(() => ({
  hidden: [],
  undoable: [],
}));

const except = (deletions: Deletion[], gone: Deletion) =>
  deletions.filter((deletion) => deletion !== gone);

function lowestFreeRow(deletions: Deletion[]): number {
  const taken = new Set(deletions.map(({ toastRow }) => toastRow));
  let toastRow = 0;
  while (taken.has(toastRow)) toastRow++;
  return toastRow;
}

function closeWindow(deletion: Deletion): void {
  clearTimeout(deletion.timer);
  useUndoStore.setState(({ undoable }) => ({
    undoable: except(undoable, deletion),
  }));
}

function stopHiding(deletion: Deletion): void {
  useUndoStore.setState(({ hidden }) => ({ hidden: except(hidden, deletion) }));
}

async function writeDeletion(deletion: Deletion): Promise<void> {
  closeWindow(deletion);
  await writeEdit(deletion.edit);
  // If the write failed, this is what brings the row back.
  stopHiding(deletion);
}

export function deleteWithUndo({
  id,
  name,
  edit,
}: Pick<Deletion, "id" | "name" | "edit">): void {
  const { hidden, undoable } = useUndoStore.getState();
  if (hidden.some((deletion) => deletion.id === id)) return;
  const deletion: Deletion = {
    id,
    name,
    toastRow: lowestFreeRow(undoable),
    edit,
    timer: setTimeout(
      () => void writeDeletion(deletion),
      timeToUndo(UNDO_WINDOW_MS),
    ),
  };
  useUndoStore.setState({
    hidden: [...hidden, deletion],
    undoable: [...undoable, deletion],
  });
}

export function undoDeletion(deletion: Deletion): void {
  if (!useUndoStore.getState().undoable.includes(deletion)) return;
  closeWindow(deletion);
  stopHiding(deletion);
}

export async function writePendingDeletions(): Promise<void> {
  await Promise.all(useUndoStore.getState().undoable.map(writeDeletion));
}
