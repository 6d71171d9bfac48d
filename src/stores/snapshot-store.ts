import { create } from "zustand";
import { Refusal, defaultSettings, type Edit } from "@/gradebook";
import { deviceStorage } from "@/services/device-storage";
import type { LoadProblem, Snapshot } from "@/types/snapshot";
import {
  clearNotice,
  showNotice,
  useToastStore,
  type Notice,
} from "./toast-store";

interface SnapshotState {
  isLoaded: boolean;
  /** What storage holds. It changes only after a write has succeeded. */
  saved: Snapshot;
  problems: LoadProblem[];
}

export const useSnapshotStore = create<SnapshotState>(() => ({
  isLoaded: false,
  saved: { settings: defaultSettings("en"), profiles: [] },
  problems: [],
}));

let queue: Promise<unknown> = Promise.resolve();

export async function loadSnapshot(): Promise<void> {
  const { problems, ...saved } = await deviceStorage.load();
  useSnapshotStore.setState({ isLoaded: true, saved, problems });
}

export function dismissLoadProblem(dismissed: LoadProblem): void {
  useSnapshotStore.setState(({ problems }) => ({
    problems: problems.filter((problem) => problem !== dismissed),
  }));
}

async function saveEdit(
  edit: Edit,
  staleNotice: Notice | null,
): Promise<boolean> {
  const { saved } = useSnapshotStore.getState();
  try {
    const next = edit(saved);
    if (next !== saved) {
      await deviceStorage.save(next);
      useSnapshotStore.setState({ saved: next });
      if (useToastStore.getState().notice === staleNotice) clearNotice();
    }
    return true;
  } catch (error) {
    showNotice(
      error instanceof Refusal
        ? { kind: "refused", reason: error.reason }
        : { kind: "saveFailed" },
    );
    return false;
  }
}

/** Saves an edit on top of all earlier ones. False, with a toast, if it was not saved. */
export function commit(edit: Edit): Promise<boolean> {
  // A toast that the student has seen goes with their next success. One raised meanwhile stays.
  const { notice } = useToastStore.getState();
  const outcome = queue.then(() => saveEdit(edit, notice));
  queue = outcome;
  return outcome;
}
