// The real stores over the in-memory storage, with one profile in view.
import { jsx } from "react/jsx-runtime";
import { act, create } from "react-test-renderer";
import { useStandingOffer, withdrawOffer } from "@/stores/offer-store";
import { loadSnapshot, useSnapshotStore } from "@/stores/snapshot-store";
import disk from "../support/async-storage";
import { storedEntries } from "../support/memory-storage";

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

export async function launch(...profiles) {
  disk.reset(
    await storedEntries(profiles, { activeProfileId: profiles[0].id }),
  );
  withdrawOffer();
  useSnapshotStore.setState(useSnapshotStore.getInitialState());
  await loadSnapshot();
}

export const savedProfile = () => useSnapshotStore.getState().saved.profiles[0];

export const storedText = () =>
  disk.values.get(`grade-simulation/profile/${savedProfile().id}`);

/** The offer that the toast would show now. */
export function standingOffer() {
  const seen = jest.fn(() => null);
  const Toast = () => seen(useStandingOffer());
  let toast;
  act(() => {
    toast = create(jsx(Toast, {}));
  });
  act(() => toast.unmount());
  return seen.mock.lastCall[0];
}
