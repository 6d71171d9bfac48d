import { create } from "zustand";

/** She must hear the toast out, and then swipe her way to its button. */
const TIMES_LONGER = 6;

const useScreenReaderStore = create(() => ({ isOn: false }));

export function setScreenReader(isOn: boolean): void {
  useScreenReaderStore.setState({ isOn });
}

/** How long an Undo stays, given how long it does for a student who sees it. */
export function timeToUndo(usualMs: number): number {
  return usualMs * (useScreenReaderStore.getState().isOn ? TIMES_LONGER : 1);
}
