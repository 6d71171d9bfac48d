import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  within,
} from "@testing-library/react-native";
import { Modal, StyleSheet } from "react-native";
import { App } from "@/app";
import { sittingsIn } from "@/gradebook";
import { translatorFor } from "@/i18n";
import { useRulesStore } from "@/stores/rules-store";
import { useSheetStore } from "@/stores/sheet-store";
import { useSnapshotStore } from "@/stores/snapshot-store";
import { DOUBLE_TAP_MS, forgetTap, useTapStore } from "@/stores/tap-store";
import { clearNotice } from "@/stores/toast-store";
import { useUndoStore } from "@/stores/undo-store";
import disk from "./async-storage";
import { phoneLanguages } from "./localization";
import { storedEntries } from "./memory-storage";
import { modal } from "./phone-modal";

const STORES = [useSnapshotStore, useUndoStore, useSheetStore, useRulesStore];

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

beforeEach(() => {
  jest.useFakeTimers();
  disk.reset();
  modal.isSlow = false;
  phoneLanguages.tags = ["en-GB"];
});

afterEach(() => jest.restoreAllMocks());

export const t = (key, params?) =>
  translatorFor(useSnapshotStore.getState().saved.settings.language).t(
    key,
    params,
  );

/** A student's own name for something, as every screen shows it. */
export const named = (name) => `\u2068${name}\u2069`;

/** What a browser and Jest draw well, and a phone does not. Android gives a line the height of its last nested Text. */
function checkText(drawn, parent?) {
  const isInText = parent?.type === "Text";
  const lineOf = ({ props }) => StyleSheet.flatten(props.style)?.lineHeight;
  if (typeof drawn === "string" && !isInText)
    throw new Error(`"${drawn}" is in no Text`);
  if (drawn?.type === "Text" && isInText && lineOf(drawn) < lineOf(parent))
    throw new Error(`"${drawn.children}" lowers its line`);
  drawn?.children?.forEach((child) => checkText(child, drawn));
}

export async function pass(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  checkText({ children: [screen.toJSON()].flat() });
}

/** Starts the app on what the disk holds, and on nothing from an earlier launch. */
export async function launch(profiles?, settings?) {
  if (profiles) disk.reset(await storedEntries(profiles, settings));
  if (useSnapshotStore.getState().isLoaded && !screen.isDetached)
    screen.unmount();
  jest.clearAllTimers();
  clearNotice();
  forgetTap();
  for (const store of STORES) store.setState(store.getInitialState(), true);
  render(<App />);
  await pass(50);
}

/** Jest has no layout, so all presses fall on one spot. Two in a row must not be a double tap. */
export async function press(element) {
  if (useTapStore.getState().justTapped) await pass(DOUBLE_TAP_MS);
  await user.press(element);
  await pass(0);
}

/** An open modal covers its screen. */
export function tap(name, role = "button") {
  const front = screen.UNSAFE_queryByType(Modal) ?? screen.UNSAFE_root;
  return press(within(front).getByRole(role, { name }));
}

export function type(label, text) {
  const isField = (element) => element.type === "TextInput";
  fireEvent.changeText(screen.getAllByLabelText(label).find(isField), text);
}

export async function openRow(...names) {
  for (const name of names) await press(screen.getByText(named(name)));
}

export const saved = () => useSnapshotStore.getState().saved;

export const savedSittings = () =>
  sittingsIn(saved().profiles[0]).map(({ sitting }) => sitting);

export const onDisk = () => [...disk.values.values()].join();

/** Holds every write back until the function that it returns is called. */
export function holdWrites() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  for (const method of ["setItem", "multiRemove"]) {
    const write = disk[method];
    jest
      .spyOn(disk, method)
      .mockImplementation((...entry) => released.then(() => write(...entry)));
  }
  return async () => {
    release();
    await pass(0);
  };
}
