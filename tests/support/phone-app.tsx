import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { App } from "@/app";
import { translatorFor } from "@/i18n";
import { useSheetStore } from "@/stores/sheet-store";
import { useSnapshotStore } from "@/stores/snapshot-store";
import { clearNotice } from "@/stores/toast-store";
import { useUndoStore } from "@/stores/undo-store";
import disk from "./async-storage";
import { phoneLanguages } from "./localization";
import { storedEntries } from "./memory-storage";

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

beforeEach(() => {
  jest.useFakeTimers();
  disk.reset();
  phoneLanguages.tags = ["en-GB"];
});

afterEach(() => jest.restoreAllMocks());

export const t = (key, params?) =>
  translatorFor(useSnapshotStore.getState().saved.settings.language).t(
    key,
    params,
  );

export const pass = (milliseconds) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Starts the app on what the disk holds, and on nothing from an earlier launch. */
export async function launch(profiles?, settings?) {
  if (profiles) disk.reset(await storedEntries(profiles, settings));
  if (useSnapshotStore.getState().isLoaded && !screen.isDetached)
    screen.unmount();
  jest.clearAllTimers();
  clearNotice();
  useSnapshotStore.setState(useSnapshotStore.getInitialState());
  useSheetStore.setState(useSheetStore.getInitialState());
  useUndoStore.setState(useUndoStore.getInitialState());
  render(<App />);
  await pass(50);
}

export async function tap(name, role = "button") {
  // The tabs ignore a tap that comes straight after a sheet has closed.
  if (role === "tab") await pass(400);
  await user.press(screen.getByRole(role, { name }));
  await pass(0);
}

export function type(label, text) {
  const isField = (element) => element.type === "TextInput";
  fireEvent.changeText(screen.getAllByLabelText(label).find(isField), text);
}

export async function openRow(...names) {
  for (const name of names) {
    await user.press(screen.getByText(name));
    await pass(0);
  }
}
