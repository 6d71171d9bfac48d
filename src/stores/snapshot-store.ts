import { create } from "zustand";
import {
  Refusal,
  activeProfile,
  defaultSettings,
  switchProfile,
  type Edit,
} from "@/gradebook";
import { deviceStorage } from "@/services/device-storage";
import type { LoadProblem, Snapshot, UnreadProfile } from "@/types/snapshot";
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
  unread: UnreadProfile[];
}

export const useSnapshotStore = create<SnapshotState>(() => ({
  isLoaded: false,
  saved: { settings: defaultSettings("en"), profiles: [] },
  problems: [],
  unread: [],
}));

let queue: Promise<unknown> = Promise.resolve();

function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
  const outcome = queue.then(task, task);
  queue = outcome;
  return outcome;
}

/** Another tab's switch of profile must not take this one's editor to a different year. */
function keepingProfileInView(loaded: Snapshot): Snapshot {
  const shownId = activeProfile(useSnapshotStore.getState().saved)?.id;
  const shown = loaded.profiles.find(({ id }) => id === shownId);
  return shown && shown !== activeProfile(loaded)
    ? switchProfile(shown.id)(loaded)
    : loaded;
}

/** At launch, and whenever something else has written to the storage. */
export function loadSnapshot(): Promise<void> {
  return enqueue(async () => {
    const { problems, unread, ...loaded } = await deviceStorage.load();
    const saved = keepingProfileInView(loaded);
    useSnapshotStore.setState({ isLoaded: true, saved, problems, unread });
  });
}

/** False, with a toast, if it is still stored. */
export function removeUnread(id: string): Promise<boolean> {
  return enqueue(async () => {
    try {
      await deviceStorage.removeUnread(id);
    } catch {
      showNotice({ kind: "saveFailed" });
      return false;
    }
    useSnapshotStore.setState(({ unread }) => ({
      unread: unread.filter((profile) => profile.id !== id),
    }));
    return true;
  });
}

export function dismissLoadProblem(dismissed: LoadProblem): void {
  useSnapshotStore.setState(({ problems }) => ({
    problems: problems.filter((problem) => problem !== dismissed),
  }));
}

export type CommitResult = { ok: true } | { ok: false; problem: Notice };

/** Queues one write. Use `commit`, which writes the pending deletions first. */
export function writeEdit(
  edit: Edit,
  onSaved?: () => void,
): Promise<CommitResult> {
  // A toast that the student has seen goes with their next success. One raised meanwhile stays.
  const seen = useToastStore.getState().notice;
  return enqueue(async () => {
    const { saved } = useSnapshotStore.getState();
    try {
      const next = edit(saved);
      if (next !== saved) {
        await deviceStorage.save(next);
        useSnapshotStore.setState({ saved: next });
        if (useToastStore.getState().notice === seen) clearNotice();
      }
    } catch (error) {
      const problem: Notice =
        error instanceof Refusal
          ? { kind: "refused", reason: error.reason }
          : { kind: "saveFailed" };
      showNotice(problem);
      return { ok: false, problem };
    }
    onSaved?.();
    return { ok: true };
  });
}
