import { create } from "zustand";

/** The student must hear the toast out, and then swipe to its button. */
const TIMES_LONGER = 6;

const useScreenReaderStore = create(() => ({ isOn: false }));

export function setScreenReader(isOn: boolean): void {
  useScreenReaderStore.setState({ isOn });
}

/** How long an Undo stays, given how long it does for a student who sees it. */
export function timeToUndo(usualMs: number): number {
  return usualMs * (useScreenReaderStore.getState().isOn ? TIMES_LONGER : 1);
}
