import { act, fireEvent, screen } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { Platform } from "react-native";
import { MAX_BACKUP_BYTES, MAX_BACKUP_PROFILES } from "@/constants/limits";
import { activeProfile, sittingsIn } from "@/gradebook";
import { backupOf, readBackup } from "@/services/backup";
import { version } from "../../package.json";
import {
  assessment,
  period,
  subject,
  year,
} from "../../scripts/years/builders";
import { ENGLISH_NAMES, universityYear } from "../../scripts/years/showcase";
import disk from "../support/async-storage";
import { storedEntries } from "../support/memory-storage";
import {
  holdWrites,
  launch,
  named,
  onDisk,
  pass,
  press,
  saved,
  t,
  tap,
} from "../support/phone-app";
import { phone } from "../support/phone-files";
import { modal } from "../support/phone-modal";

const FIXTURE = readFileSync("tests/fixtures/backup-v1.json", "utf8");
const biology = universityYear(ENGLISH_NAMES);
const three = ["First", "Second", "Third"].map((name) => year(name, []));

const isAndroid = Platform.OS === "android";

const toasts = () => screen.UNSAFE_queryAllByProps({ role: "status" });
const names = () => saved().profiles.map(({ name }) => name);
const withoutId = ({ id, ...rest }) => rest;
const message = (key, params?) => screen.queryByText(t(key, params));

async function openSettings(profiles?) {
  await launch(profiles);
  await tap("Settings", "tab");
}

async function doubleTap(name) {
  const button = screen.getByRole("button", { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await pass(0);
}

async function closeShareSheet() {
  expect(phone.shareSheets).toHaveLength(1);
  const [sheet] = phone.shareSheets;
  await act(async () => sheet.close());
  return sheet;
}

/** Into a folder on Android. On iOS the share sheet has "Save to Files". */
async function keepFile() {
  if (!isAndroid) return closeShareSheet();
  await act(async () => phone.folderPicker.pick());
  expect(phone.shareSheets).toEqual([]);
  expect(phone.inFolder()).toHaveLength(1);
  return phone.inFolder()[0];
}

async function answerPicker(answer) {
  await tap(t("backup.restore"));
  await act(async () => answer(phone.picker));
  await pass(0);
}

const pick = (contents) => answerPicker((picker) => picker.pick(contents));
const restore = () => tap(t("restore.confirm"));

const badges = () =>
  screen
    .getAllByText(/^(Restored|Not restored)$/)
    .map(({ props }) => props.children);

beforeEach(() => phone.reset());

test("Settings shows the version", async () => {
  await openSettings([biology]);
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

describe("saving", () => {
  test("gives every profile in one dated file, and claims a save only where it wrote one", async () => {
    await openSettings([biology, ...three]);
    jest.setSystemTime(new Date(2091, 2, 4, 12));
    await tap("Save a backup");
    expect(toasts()).toEqual([]);
    const { name, text } = await keepFile();

    expect(name).toBe("grade-simulation-backup-2091-03-04.json");
    expect(readBackup(text)).toEqual({
      profiles: [biology, ...three],
      leftOut: [],
    });
    expect(message("toast.backupSaved") !== null).toBe(isAndroid);
    expect(disk.written).toEqual([]);
  });

  test("makes one file for a double tap", async () => {
    await openSettings([biology]);
    await doubleTap("Save a backup");
    await keepFile();
    expect(message("toast.fileFailed")).toBeNull();
  });

  test("says so when the file cannot be written, and works at the next try", async () => {
    await openSettings([biology]);
    phone.isFull = true;
    await tap("Save a backup");
    if (isAndroid) await act(async () => phone.folderPicker.pick());
    expect([...phone.shareSheets, ...phone.inFolder()]).toEqual([]);
    expect(message("toast.fileFailed")).toBeOnTheScreen();
    phone.isFull = false;
    await tap("Save a backup");
    await keepFile();
  });

  test("names a profile that it leaves out, once the file is given", async () => {
    disk.reset(await storedEntries([biology]));
    disk.values.set("grade-simulation/profile/cut", '{"data":{"name":"L1","');
    await openSettings();
    await tap("Save a backup");
    expect(toasts()).toEqual([]);
    await keepFile();
    const leftOut = screen.getByText(/Left out of the backup.*L1/);
    expect(leftOut.props.children.includes("Backup saved.")).toBe(isAndroid);
  });

  if (isAndroid) {
    test("opens the folder's picker in Documents", async () => {
      await openSettings([biology]);
      await tap("Save a backup");
      expect(phone.folderPicker.startsIn).toMatch(/primary%3ADocuments$/);
      await keepFile();
    });

    test.each([
      ["cancel", false],
      ["fail", true],
    ])(
      "writes nothing when the folder's picker ends in %s, and opens it again",
      async (ending, isFault) => {
        await openSettings([biology]);
        await tap("Save a backup");
        await act(async () => phone.folderPicker[ending]());
        expect(phone.files.size).toBe(0);
        expect(message("toast.backupSaved")).toBeNull();
        expect(message("toast.fileFailed") !== null).toBe(isFault);
        await tap("Save a backup");
        await keepFile();
      },
    );
  }

  test("has a way to the share sheet, which opens once for a double tap and claims no save", async () => {
    await openSettings([biology]);
    expect(message("backup.share") !== null).toBe(isAndroid);
    await doubleTap(isAndroid ? "Share a backup" : "Save a backup");
    const { options, text } = await closeShareSheet();
    expect(options.mimeType).toBe("application/json");
    expect(readBackup(text).profiles).toEqual([biology]);
    expect(toasts()).toEqual([]);
  });

  test.each([0, 1])(
    "without grades shares profile %i alone, with no grade, imagined grade or target",
    async (index) => {
      const { profiles } = readBackup(FIXTURE);
      const own = profiles[index];
      await launch(profiles, { activeProfileId: own.id });
      await tap("Settings", "tab");
      await tap("Share without grades");
      const { text } = await closeShareSheet();

      const PRIVATE = ["realGrade", "imaginedGrade", "target"];
      for (const key of PRIVATE) {
        const filled = new RegExp(`"${key}":\\d`);
        expect(JSON.stringify(own)).toMatch(filled);
        expect(text).not.toMatch(filled);
      }
      const blank = (key, value) => (PRIVATE.includes(key) ? null : value);
      expect(readBackup(text).profiles).toEqual([
        JSON.parse(JSON.stringify(own), blank),
      ]);
      expect(saved().profiles).toEqual(profiles);

      await launch([]);
      await pick(text);
      expect(screen.getByText(/no grades$/)).toBeOnTheScreen();
      await restore();
      expect(sittingsIn(saved().profiles[0])).toHaveLength(
        sittingsIn(own).length,
      );
    },
  );
});

describe("restoring", () => {
  test("from Settings shows the file first, then adds under new ids and replaces nothing", async () => {
    await openSettings([biology]);
    const before = [...disk.values];
    await pick(backupOf([biology]));
    expect(screen.getByText(named("Biology, year 2 (2)"))).toBeOnTheScreen();
    expect(
      screen.getByText(
        "University · 2 semesters · 2 units · 4 subjects · 8 assessments",
      ),
    ).toBeOnTheScreen();
    expect(disk.written).toEqual([]);

    await restore();
    expect(screen.getByText("1 profile restored.")).toBeOnTheScreen();
    expect(message("restore.confirm")).toBeNull();
    await launch();
    const copy = saved().profiles.find(({ id }) => id !== biology.id);
    expect(withoutId(copy)).toEqual({
      ...withoutId(biology),
      name: "Biology, year 2 (2)",
    });
    expect([...disk.values]).toEqual(
      expect.arrayContaining(
        before.filter(([key]) => key.includes(biology.id)),
      ),
    );
    expect(activeProfile(saved())).toEqual(copy);
  });

  test("opens the Year tab on what was restored, even if that is older", async () => {
    await openSettings([three[2]]);
    await pick(backupOf([three[0]]));
    await restore();
    expect(screen.getByRole("tab", { name: "Year" })).toBeSelected();
    expect(
      screen.getByRole("heading", { name: named("First") }),
    ).toBeOnTheScreen();
    await launch();
    expect(activeProfile(saved()).name).toBe("First");
  });

  test("from Welcome brings every profile back, and opens the newest", async () => {
    const { profiles } = readBackup(FIXTURE);
    await launch();
    await pick(FIXTURE);
    await restore();
    expect(screen.getByRole("tab", { name: "Year" })).toBeSelected();
    expect(
      message("toast.restored", { count: profiles.length }),
    ).toBeOnTheScreen();

    await launch();
    expect(saved().profiles.map(withoutId)).toEqual(profiles.map(withoutId));
    for (const { id } of saved().profiles) expect(FIXTURE).not.toContain(id);
    expect(activeProfile(saved()).name).toBe(profiles.at(-1).name);
  });

  test("opens a profile with grades before a newer one that is empty", async () => {
    await launch();
    await pick(backupOf([biology, three[2]]));
    await restore();
    expect(activeProfile(saved()).name).toBe(biology.name);
  });

  test("from Welcome in Arabic asks for the restart only once the sheet has gone", async () => {
    await launch();
    await tap("العربية", "radio");
    await pick(backupOf(three));
    modal.isSlow = true;
    await restore();
    if (!isAndroid) {
      expect(message("restart.title")).toBeNull();
      act(modal.dismiss);
    }
    expect(names()).toHaveLength(3);
    expect(message("restart.title")).toBeOnTheScreen();
  });

  test("adds nothing when the sheet is closed, and leaves no copy of the file", async () => {
    await launch();
    await pick(FIXTURE);
    await tap("Close");
    expect(message("restore.confirm")).toBeNull();
    expect(disk.written).toEqual([]);
    expect(phone.cached()).toEqual([]);
  });

  test("says nothing when the picker is cancelled, and opens it again", async () => {
    await launch();
    await answerPicker((picker) => picker.cancel());
    expect(toasts()).toEqual([]);
    await pick(FIXTURE);
    expect(message("restore.confirm")).toBeOnTheScreen();
  });

  test("opens one picker for a double tap, and adds each profile once for another", async () => {
    await openSettings([biology]);
    await doubleTap("Restore a backup");
    expect(message("backup.fault.notOpened")).toBeNull();
    await act(async () => phone.picker.pick(backupOf(three)));
    await doubleTap("Restore");
    expect(names()).toEqual([biology.name, "First", "Second", "Third"]);
    expect(
      disk.written.filter((key) => key.includes("/profile/")),
    ).toHaveLength(3);
  });

  test("that fails midway says which came back, and a retry adds only the rest", async () => {
    await launch();
    await pick(backupOf(three));
    Object.assign(disk, { writesBeforeFailure: 1, staysBroken: true });
    await restore();
    expect(message("restore.stopped")).toBeOnTheScreen();
    expect(badges()).toEqual(["Restored", "Not restored", "Not restored"]);
    const [firstKey] = disk.written;

    Object.assign(disk, { writesBeforeFailure: Infinity, written: [] });
    await restore();
    expect(disk.written).not.toContain(firstKey);
    await launch();
    expect(names()).toEqual(["First", "Second", "Third"]);
    expect(activeProfile(saved()).name).toBe("Third");
  });

  test("that fails after its sheet was closed still says which came back", async () => {
    await launch();
    await pick(backupOf(three));
    const land = holdWrites();
    Object.assign(disk, { writesBeforeFailure: 2, staysBroken: true });
    await restore();
    await tap("Close");
    await land();
    expect(badges()).toEqual(["Restored", "Restored", "Not restored"]);
  });

  test("goes past a profile that is too large to store, and says why", async () => {
    const many = (length, make) => Array.from({ length }, make);
    const full = () =>
      subject(
        "S",
        many(50, () => assessment("漢".repeat(60), 1)),
      );
    const terms = many(6, () => period("T", many(30, full)));
    await launch();
    await pick(backupOf([year("Huge", terms, { type: "secondary" }), biology]));
    await restore();
    expect(badges()).toEqual(["Not restored", "Restored"]);
    expect(
      screen.getByText(/a profile holds at most [\d.]+ MB/),
    ).toBeOnTheScreen();
  });

  test("says that a damaged or newer profile is left out, and adds the others", async () => {
    const file = JSON.parse(backupOf(three));
    file.profiles[0].version = 99;
    file.profiles[1].data.scale = "twenty";
    await launch();
    await pick(JSON.stringify(file));
    expect(message("restore.leftOut.newer")).toBeOnTheScreen();
    expect(message("restore.leftOut.unreadable")).toBeOnTheScreen();
    await restore();
    expect(names()).toEqual(["Third"]);
  });
});

describe("a file that cannot be restored", () => {
  const PHOTO = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0xc3, 0x28]);
  const changed = (fields) =>
    JSON.stringify({ ...JSON.parse(FIXTURE), ...fields });
  const picking = (contents) => (picker) => picker.pick(contents);

  test.each([
    ["a photo", picking(PHOTO), /not a Grade Simulation backup/],
    [
      "another app's JSON",
      picking('{"version":1}'),
      /not a Grade Simulation backup/,
    ],
    ["half a backup", picking(FIXTURE.slice(0, 900)), /cut off/],
    ["a newer backup", picking(changed({ version: 2 })), /newer version/],
    [
      "damaged profiles",
      picking(changed({ profiles: [{}] })),
      /no profile that can be read/,
    ],
    ["an empty file", picking(""), /is empty/],
    [
      "a failure of the picker",
      (picker) => picker.fail(),
      /could not be opened/,
    ],
    [
      "an unreachable cloud file",
      (picker) => picker.pickUnreachable(),
      /could not be opened/,
    ],
    [
      "thousands of profiles",
      picking(changed({ profiles: Array(3000).fill({}) })),
      new RegExp(`too large.* ${MAX_BACKUP_PROFILES} profiles`),
    ],
  ])(
    "%s: the message names the cause, and the next file opens",
    async (_, answer, cause) => {
      await launch();
      await answerPicker(answer);
      expect(screen.getByText(cause)).toBeOnTheScreen();
      expect(message("restore.confirm")).toBeNull();
      expect(disk.written).toEqual([]);
      expect(phone.cached()).toEqual([]);

      await pick(FIXTURE);
      expect(message("restore.confirm")).toBeOnTheScreen();
      expect(screen.queryByText(cause)).toBeNull();
    },
  );

  test("one past the size limit is neither read nor kept, and one at the limit opens", async () => {
    await launch();
    await pick(FIXTURE.padEnd(MAX_BACKUP_BYTES + 1));
    expect(screen.getByText(/too large.* 25 MB/)).toBeOnTheScreen();
    expect(phone.filesRead).toEqual([]);
    expect(phone.cached()).toEqual([]);

    await pick(FIXTURE.padEnd(MAX_BACKUP_BYTES));
    expect(message("restore.confirm")).toBeOnTheScreen();
  });
});

describe("a full store", () => {
  // iOS gives the app no share of its own, so there it is the phone that is full.
  const [error, expected] = isAndroid
    ? ["database or disk is full (code 13 SQLITE_FULL)", /Deleting a profile/]
    : ["Failed to write value.", /phone's free space/];

  test("says what helps, and a profile can still be deleted", async () => {
    await openSettings([biology, three[0]]);
    const full = jest
      .spyOn(disk, "setItem")
      .mockRejectedValue(new Error(error));
    await pick(backupOf([three[1]]));
    await restore();
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(badges()).toEqual(["Not restored"]);

    await tap("Close");
    await tap(t("action.edit", { name: "First" }));
    await tap("Delete");
    await tap("Delete");
    expect(onDisk()).not.toContain("First");
    full.mockRestore();
    await pick(backupOf([three[1]]));
    await restore();
    expect(names()).toEqual([biology.name, "Second"]);
  });
});

describe("a profile that cannot be read", () => {
  const KEY = `grade-simulation/profile/${biology.id}`;
  const { name } = biology;
  let damaged;

  async function launchWith(damage) {
    disk.reset(await storedEntries([biology, three[0]]));
    damaged = damage(disk.values.get(KEY));
    disk.values.set(KEY, damaged);
    await launch();
  }

  const cutOff = (text) => text.slice(0, 700);
  const newer = (text) => text.replace(/"version":\d+/, '"version":99');

  test.each([
    ["unreadable", name, cutOff],
    ["newer", name, newer],
    ["unreadable", "Unnamed profile", () => "\0\0"],
  ])(
    "is told of once as %s, and stays in Settings as %s",
    async (cause, name, damage) => {
      await launchWith(damage);
      expect(message(`load.${cause}`, { name })).toBeOnTheScreen();
      await tap("Got it");
      await launch();
      expect(message(`load.${cause}`, { name })).toBeNull();
      await tap("Settings", "tab");
      expect(message(`unread.${cause}`, { name })).toBeOnTheScreen();
      expect(disk.values.get(KEY)).toBe(damaged);
    },
  );

  test("and a second one are both dismissed during a slow write", async () => {
    await launchWith(cutOff);
    disk.values.set(`${KEY}-other`, "{");
    await launch();
    const land = holdWrites();
    for (const button of screen.getAllByRole("button", { name: "Got it" }))
      await press(button);
    await land();
    expect(message("action.gotIt")).toBeNull();
  });

  test.each([cutOff, newer])(
    "is saved to a file as it is stored",
    async (damage) => {
      await launchWith(damage);
      await tap("Settings", "tab");
      await tap("Save to a file");
      expect((await keepFile()).text).toContain(damaged);
      expect(disk.values.get(KEY)).toBe(damaged);
    },
  );

  test("says so when storage will not give it up", async () => {
    await launchWith(cutOff);
    await tap("Settings", "tab");
    disk.unreadable.add(KEY);
    await tap("Save to a file");
    expect(phone.shareSheets).toEqual([]);
    expect(phone.folderPicker).toBeNull();
    expect(message("toast.fileFailed")).toBeOnTheScreen();
  });

  test("is deleted after a question, and stays if that fails", async () => {
    await launchWith(cutOff);
    await tap("Settings", "tab");
    await tap("Delete");
    expect(message("delete.title", { name })).toBeOnTheScreen();
    await tap("Cancel");
    await tap("Delete");
    disk.failNextWrite();
    await tap("Delete");
    // The dialog is modal to a screen reader, so the toast beside it is announced instead.
    expect(
      screen.getByText(t("toast.saveFailed"), { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(disk.values.get(KEY)).toBe(damaged);

    await tap("Delete");
    expect(disk.values.has(KEY)).toBe(false);
    expect(message("unread.unreadable", { name })).toBeNull();
    await launch();
    expect(message("action.gotIt")).toBeNull();
    expect(names()).toEqual(["First"]);
  });
});
