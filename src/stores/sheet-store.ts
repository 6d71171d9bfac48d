import { create } from "zustand";

const DOUBLE_TAP_MS = 400;

export const useSheetStore = create(() => ({ hasJustClosed: false }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function noteSheetClosed(): void {
  clearTimeout(timer);
  useSheetStore.setState({ hasJustClosed: true });
  timer = setTimeout(
    () => useSheetStore.setState({ hasJustClosed: false }),
    DOUBLE_TAP_MS,
  );
}
