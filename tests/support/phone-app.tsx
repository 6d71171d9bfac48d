import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { App } from "@/app";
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

export const pass = (milliseconds) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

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

export const tap = (name, role = "button") =>
  press(screen.getByRole(role, { name }));

export function type(label, text) {
  const isField = (element) => element.type === "TextInput";
  fireEvent.changeText(screen.getAllByLabelText(label).find(isField), text);
}

export async function openRow(...names) {
  for (const name of names) await press(screen.getByText(named(name)));
}

export const saved = () => useSnapshotStore.getState().saved;

export const onDisk = () => [...disk.values.values()].join();

/** Holds every write back until the function that it returns is called. */
export function holdWrites() {
  const { setItem } = disk;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  jest
    .spyOn(disk, "setItem")
    .mockImplementation((...entry) => released.then(() => setItem(...entry)));
  return async () => {
    release();
    await pass(0);
  };
}
