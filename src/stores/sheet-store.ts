import { cloneElement, type ReactElement } from "react";
import { Keyboard, Platform } from "react-native";
import { create } from "zustand";
import { clearResult } from "./toast-store";

interface SheetState {
  sheet: ReactElement | null;
  /** Only iOS has "closing", which lasts until its modal has left the screen. */
  phase: "opening" | "shown" | "closing";
  /** It waits, since iOS shows no modal while another is closing. */
  next: ReactElement | null;
  modalKey: number;
}

export const useSheetStore = create<SheetState>(() => ({
  sheet: null,
  phase: "opening",
  next: null,
  modalKey: 0,
}));

export const useIsSheetOpen = () =>
  useSheetStore(({ sheet }) => sheet !== null);

let opened = 0;

/** Shows a sheet or a dialog, instead of any that is open. Its props stay as they are given, so it reads what can change from hooks. */
export function openSheet(element: ReactElement): void {
  const sheet = cloneElement(element, { key: opened++ });
  clearResult();
  // A field on the screen behind would keep the focus.
  if (!useSheetStore.getState().sheet) Keyboard.dismiss();
  useSheetStore.setState(({ phase }) =>
    phase === "closing" ? { next: sheet } : { sheet },
  );
}

export function closeSheet(): void {
  const { phase } = useSheetStore.getState();
  useSheetStore.setState({ phase: "closing", next: null });
  // Only iOS tells when a modal has gone, and only one that it has shown.
  if (Platform.OS !== "ios" || phase === "opening") onModalGone();
}

function sheetInFront(): ReactElement | null {
  const { sheet, phase, next } = useSheetStore.getState();
  return phase === "closing" ? next : sheet;
}

/** For what follows a wait. A sheet that was opened meanwhile may hold typed text, and must not be closed or replaced. */
export function unlessOtherSheet<Result = void>(
  then?: (result: Result) => void,
): (result: Result) => void {
  const own = sheetInFront();
  return (result) => {
    if ((sheetInFront() ?? own) === own) then?.(result);
  };
}

export function onModalShown(): void {
  const { sheet, phase } = useSheetStore.getState();
  if (sheet && phase === "opening") useSheetStore.setState({ phase: "shown" });
}

export function onModalGone(): void {
  useSheetStore.setState(({ next, modalKey }) => ({
    sheet: next,
    phase: "opening",
    next: null,
    modalKey: modalKey + 1,
  }));
}
