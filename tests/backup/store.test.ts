import { activeProfile, withoutResults } from "@/gradebook";
import { backupOf, readBackup } from "@/services/backup";
import { pickText, saveFile, shareFile } from "@/services/files";
import {
  openBackup,
  restoreBackup,
  saveBackup,
  saveWithoutGrades,
} from "@/stores/backup-store";
import { loadSnapshot, useSnapshotStore } from "@/stores/snapshot-store";
import { useToastStore } from "@/stores/toast-store";
import { year } from "../../scripts/years/builders";
import version4 from "../fixtures/stored-v4.json";
import { withRules } from "../support/arbitrary-years";
import disk from "../support/async-storage";
import { storedEntries } from "../support/memory-storage";

jest.mock("react-native", () => ({}));
jest.mock("@/services/files", () => ({
  pickText: jest.fn(),
  saveFile: jest.fn(),
  shareFile: jest.fn(),
}));
jest.useFakeTimers();

const [algerian, brevet] = Object.values(version4)
  .slice(1)
  .map(({ data }) => data);
const sharedText = () => shareFile.mock.lastCall[1];

async function launch(profile, ...entries) {
  disk.reset([...(await storedEntries([profile])), ...entries]);
  await loadSnapshot();
}

test("a restore after Start opens the latest year that has grades, and not an empty one", async () => {
  await launch(
    year("Just started", [], { createdAt: "2027-09-01T00:00:00.000Z" }),
  );
  const next = year("Next year", [], { createdAt: "2028" });
  pickText.mockResolvedValue({ text: backupOf([next, brevet, algerian]) });
  await restoreBackup(await openBackup());
  const { saved } = useSnapshotStore.getState();
  expect(saved.profiles).toHaveLength(4);
  expect(activeProfile(saved)).toEqual({ ...brevet, id: expect.any(String) });
});

test("a backup says which profile it leaves out", async () => {
  await launch(brevet, [
    "grade-simulation/profile/cut",
    '{"version":3,"data":{"name":"Licence 1","chil',
  ]);
  await saveBackup();
  expect(readBackup(saveFile.mock.lastCall[1])).toEqual({
    profiles: [brevet],
    leftOut: [],
  });
  expect(useToastStore.getState().notice).toEqual({
    kind: "leftOut",
    names: ["Licence 1"],
  });
});

test.each([algerian, brevet])(
  "the file of $name without grades has no grade, resit, credit or target",
  async (profile) => {
    await saveWithoutGrades(withRules(profile, { target: 14 }));
    expect(sharedText()).not.toMatch(
      /(Grade|target)":\d|"(resit|atTermEnd|validated|isOver)"|"name":""/,
    );
    expect(readBackup(sharedText()).profiles).toEqual([
      withoutResults(profile),
    ]);
  },
);

test("no file is written that a restore would refuse", async () => {
  const nameless = { ...brevet, name: "" };
  await launch(nameless);
  jest.clearAllMocks();
  await saveBackup();
  await saveWithoutGrades(nameless);
  expect([...saveFile.mock.calls, ...shareFile.mock.calls]).toEqual([]);
  expect(useToastStore.getState().notice).toMatchObject({ kind: "leftOut" });
});
