import { act, screen } from "@testing-library/react-native";
import { backupOf } from "@/services/backup";
import {
  assessment,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import disk from "../support/async-storage";
import {
  holdWrites,
  launch,
  openRow,
  savedSittings,
  t,
  tap,
  type,
} from "../support/phone-app";
import { phone } from "../support/phone-files";

const imagined = { imaginedGrade: 15 };
const school = year(
  "Y",
  [period("Term", [subject("Maths", [assessment("Quiz", 10, imagined)])])],
  {
    type: "secondary",
    rules: { examModeEnabled: true },
    papers: [assessment("Oral", 10, imagined)],
  },
);

describe.each([
  ["Quiz", () => openRow("Maths")],
  ["Oral", () => openRow("Exam mode")],
])(
  "the editor of %s, opened while its imagined grade is being cleared",
  (name, goThere) => {
    let land;

    async function stored() {
      await launch();
      return savedSittings().find((item) => item.name === name);
    }

    beforeEach(async () => {
      await launch([school]);
      await goThere();
      land = holdWrites();
      await tap(t("grade.clearImagined", { name }));
      await openRow(name);
      expect(screen.getByLabelText("Imagined grade")).toHaveDisplayValue("15");
      type("Real grade", "12");
    });

    test("does not bring it back when saved before that write lands", async () => {
      await tap("Save");
      await land();
      expect(await stored()).toMatchObject({
        realGrade: 12,
        imaginedGrade: null,
      });
    });

    test("drops it when that write lands, and does not bring it back", async () => {
      await land();
      expect(screen.getByLabelText("Imagined grade")).toHaveDisplayValue("");
      await tap("Save");
      expect(await stored()).toMatchObject({
        realGrade: 12,
        imaginedGrade: null,
      });
    });

    test("keeps a new one that was typed", async () => {
      type("Imagined grade", "17");
      await land();
      await tap("Save");
      expect(await stored()).toMatchObject({
        realGrade: 12,
        imaginedGrade: 17,
      });
    });
  },
);

async function tapEach(...names) {
  for (const name of names) await tap(name);
}

const inSettings = async (...names) => {
  await tap("Settings", "tab");
  await tapEach(...names);
};

async function restore() {
  await inSettings("Restore a backup");
  await act(async () => phone.picker.pick(backupOf([school])));
  await tapEach("Restore", "Close");
}

test.each([
  [
    "an editor's Save",
    async () => {
      await openRow("Maths", "Quiz");
      type("Real grade", "12");
      await tapEach("Save", "Close", "Discard");
    },
  ],
  ["a dialog's answer", () => inSettings(t("clear.button"), "Clear", "Cancel")],
  [
    "a profile's deletion",
    () =>
      inSettings(
        t("action.edit", { name: "Other" }),
        "Delete",
        "Delete",
        "Cancel",
        "Close",
      ),
  ],
  [
    "an unread profile's deletion",
    () => inSettings("Delete", "Delete", "Cancel"),
  ],
  ["a restore", restore],
  [
    "a restore that fails",
    () => {
      Object.assign(disk, { writesBeforeFailure: 0, staysBroken: true });
      return restore();
    },
  ],
])(
  "%s, landing after its sheet was closed, leaves the next sheet and its text",
  async (_, writeAndClose) => {
    await launch([school, year("Other", [])]);
    disk.values.set("grade-simulation/profile/cut", "{");
    await launch();
    const land = holdWrites();
    await writeAndClose();
    await inSettings("Add profile");
    type("Name of the year", "Next year");
    expect(disk.written).toEqual([]);
    await land();
    expect(screen.getByDisplayValue("Next year")).toBeOnTheScreen();
  },
);

test("rules that land under a sheet leave no draft behind", async () => {
  await launch([school]);
  await tap("Rules", "tab");
  type("Target", "13");
  const land = holdWrites();
  await tap("Save");
  await tap("Year", "tab");
  await tap("Set a target");
  type("Target", "14");
  await land();
  await tap("Save");
  await tap("Rules", "tab");
  expect(screen.getByLabelText("Target")).toHaveDisplayValue("14");
});
