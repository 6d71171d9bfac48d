import { inProfile, rename } from "@/gradebook";
import { commit } from "@/stores/commit";
import { useSnapshotStore } from "@/stores/snapshot-store";
import { pupil } from "../gradebook/profiles";
import disk from "../support/async-storage";
import { launch, savedProfile } from "./offer-app";

jest.mock("react-native", () => ({}));

const profile = pupil();
const renaming = inProfile(profile.id, rename("New"));

beforeEach(async () => {
  jest.useFakeTimers();
  await launch(profile);
});

test("onSaved runs after the store changes, and before the microtask in which React draws", async () => {
  const events = [];
  const stop = useSnapshotStore.subscribe(() =>
    Promise.resolve().then(() => events.push("drawn")),
  );
  await commit(renaming, () => events.push(savedProfile().name));
  stop();
  expect(events).toEqual(["New", "drawn"]);
});

test("an edit that changes nothing counts as saved", async () => {
  const onSaved = jest.fn();
  expect(await commit((saved) => saved, onSaved)).toEqual({ ok: true });
  expect(onSaved).toHaveBeenCalledTimes(1);
});

test("a failed write gives its problem, and does not call onSaved", async () => {
  const onSaved = jest.fn();
  disk.failNextWrite();
  expect(await commit(renaming, onSaved)).toEqual({
    ok: false,
    problem: { kind: "saveFailed" },
  });
  expect(onSaved).not.toHaveBeenCalled();
});

test("an onSaved that throws holds no later edit back", async () => {
  const faulty = () => {
    throw new Error("A fault");
  };
  await expect(commit((saved) => saved, faulty)).rejects.toThrow("A fault");
  expect(await commit(renaming)).toEqual({ ok: true });
});
