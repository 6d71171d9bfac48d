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
import version3 from "../fixtures/stored-v3.json";
import { withRules } from "../support/arbitrary-years";
import disk from "../support/async-storage";
import { storedEntries } from "../support/memory-storage";

jest.mock("@/services/files", () => ({
  pickText: jest.fn(),
  saveFile: jest.fn(),
  shareFile: jest.fn(),
}));
jest.useFakeTimers();

const [algerian, bac] = Object.values(version3)
  .slice(1)
  .map(({ data }) => data);
const sharedText = () => shareFile.mock.lastCall[1];

async function launch(profile, ...entries) {
  disk.reset([...(await storedEntries([profile])), ...entries]);
  await loadSnapshot();
}

test("a restore after Start opens the latest year restored, and not the empty one", async () => {
  await launch(
    year("Just started", [], { createdAt: "2027-09-01T00:00:00.000Z" }),
  );
  pickText.mockResolvedValue({ text: backupOf([bac, algerian]) });
  await restoreBackup(await openBackup());
  const { saved } = useSnapshotStore.getState();
  expect(saved.profiles).toHaveLength(3);
  expect(activeProfile(saved)).toEqual({ ...bac, id: expect.any(String) });
});

test("a backup says which profile it leaves out", async () => {
  await launch(bac, [
    "grade-simulation/profile/cut",
    '{"version":3,"data":{"name":"Licence 1","chil',
  ]);
  await saveBackup();
  expect(readBackup(saveFile.mock.lastCall[1])).toEqual({
    profiles: [bac],
    leftOut: [],
  });
  expect(useToastStore.getState().notice).toEqual({
    kind: "leftOut",
    names: ["Licence 1"],
  });
});

test.each([algerian, bac])(
  "the file of $name without grades has no grade, resit, exclusion or target",
  async (profile) => {
    await saveWithoutGrades(withRules(profile, { target: 14 }));
    expect(sharedText()).not.toMatch(
      /(Grade|target)":\d|"(overall|resit|excluded|validated|isOver)"/,
    );
    expect(readBackup(sharedText()).profiles).toEqual([
      withoutResults(profile),
    ]);
  },
);

test("no file is written that a restore would refuse", async () => {
  const nameless = { ...bac, name: "" };
  await launch(nameless);
  jest.clearAllMocks();
  await saveBackup();
  await saveWithoutGrades(nameless);
  expect([...saveFile.mock.calls, ...shareFile.mock.calls]).toEqual([]);
  expect(useToastStore.getState().notice).toMatchObject({ kind: "leftOut" });
});
