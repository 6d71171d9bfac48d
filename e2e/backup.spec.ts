import { readFileSync } from "node:fs";
import { MAX_BACKUP_BYTES } from "@/constants/limits";
import {
  ENGLISH_NAMES,
  schoolYear,
  universityYear,
} from "../scripts/years/showcase";
import { containing, type Student } from "./support/student";
import { expect, test } from "./support/test";

const FIXTURE = "tests/fixtures/backup-v1.json";

async function download(student: Student, button: string) {
  await student.tab("Settings");
  const started = student.page.waitForEvent("download");
  await student.press(button);
  return started;
}

async function pick(student: Student, file) {
  const opened = student.page.waitForEvent("filechooser");
  await student.press("backup.restore");
  await (await opened).setFiles(file);
}

async function reinstall(student: Student) {
  // The seed fills only an empty storage, so one key that is not the app's stays.
  await student.page.evaluate(() => {
    localStorage.clear();
    localStorage.setItem("reinstalled", "");
  });
  await student.page.reload();
  await expect(student.button(student.t("welcome.start"))).toBeVisible();
}

async function showProfile(student: Student, name: string) {
  await student.tab("Settings");
  await student.tap(
    student.page.getByRole("radio", { name: containing(name) }),
  );
  await student.tab("Year");
}

async function expectAverages(student: Student) {
  await showProfile(student, ENGLISH_NAMES.year);
  await student.expectCard("11.95");
  await showProfile(student, ENGLISH_NAMES.schoolYear);
  await student.expectCard("12.75");
  await student.tap(
    student.page.getByRole("button", { name: student.t("exam.title") }),
  );
  await student.expectCard("13.64");
}

test("a downloaded backup gives a fresh install the same averages", async ({
  student,
}) => {
  await student.launch([
    universityYear(ENGLISH_NAMES),
    schoolYear(ENGLISH_NAMES),
  ]);
  await expectAverages(student);
  const file = await download(student, "backup.save");
  expect(file.suggestedFilename()).toMatch(
    /^grade-simulation-backup-\d{4}-\d\d-\d\d\.json$/,
  );

  await reinstall(student);
  await pick(student, await file.path());
  await expect(student.sheet.getByRole("listitem")).toHaveCount(2);
  await student.press("restore.confirm");
  await expect(student.text("2 profiles restored.")).toBeVisible();
  await student.page.reload();
  await expectAverages(student);
});

test("a restore from Settings, after Start, opens what was restored", async ({
  student,
}) => {
  await student.launch([universityYear(ENGLISH_NAMES)]);
  const file = await (await download(student, "backup.save")).path();
  await reinstall(student);
  await student.start("university");
  await student.tab("Settings");
  await pick(student, file);
  await student.press("restore.confirm");
  await expect(student.text("1 profile restored.")).toBeVisible();
  await student.expectCard("11.95");
});

test.describe("a profile that cannot be read", () => {
  const CUT_OFF = '{"version":3,"data":{"name":"Old year","children":[';

  async function damageOne({ page }: Student) {
    await page.evaluate(
      (text) => localStorage.setItem("grade-simulation/profile/old", text),
      CUT_OFF,
    );
    await page.reload();
  }

  test("is saved to a file and deleted from Welcome", async ({ student }) => {
    await student.launch();
    await damageOne(student);
    const started = student.page.waitForEvent("download");
    await student.press("unread.save");
    expect(readFileSync(await (await started).path(), "utf8")).toContain(
      "Old year",
    );
    await student.press("action.delete");
    await student.press("action.delete");
    await expect(student.text(/could not be read/)).toHaveCount(0);
    expect(await student.stored()).not.toContain("Old year");
  });

  test("is said to be left out of a backup", async ({ student }) => {
    await student.launch([universityYear(ENGLISH_NAMES)]);
    await damageOne(student);
    const file = await (await download(student, "backup.save")).path();
    await expect(student.text(/^Left out of the backup/)).toBeVisible();
    expect(readFileSync(file, "utf8")).toContain(ENGLISH_NAMES.year);
    expect(readFileSync(file, "utf8")).not.toContain("Old year");
  });
});

test("a classmate gets the subjects and no grade", async ({ student }) => {
  await student.launch([universityYear(ENGLISH_NAMES)]);
  const file = await (await download(student, "backup.withoutGrades")).path();
  expect(readFileSync(file, "utf8")).not.toMatch(/Grade":\d/);

  await reinstall(student);
  await pick(student, file);
  await student.press("restore.confirm");
  await student.open("Maths");
  await student.expectCard("Incomplete");
  await expect(student.row("Midterm")).toBeVisible();
});

test("a bad file names its cause, and one saved again on Windows opens", async ({
  student,
}) => {
  const text = readFileSync(FIXTURE, "utf8");
  const file = (contents) => ({
    name: "file.json",
    mimeType: "application/json",
    buffer: Buffer.from(contents),
  });
  await student.launch();
  for (const [contents, cause] of [
    [readFileSync("src/assets/icon.png"), /not a Grade Simulation backup/],
    [text.slice(0, 900), /cut off/],
    [text.padEnd(MAX_BACKUP_BYTES + 1), /too large.* 25 MB/],
  ]) {
    await pick(student, file(contents));
    await expect(student.text(cause)).toBeVisible();
  }

  const indented = JSON.stringify(JSON.parse(text), null, 4);
  await pick(student, file(`\uFEFF${indented.replaceAll("\n", "\r\n")}`));
  await student.press("restore.confirm");
  await student.expectCard("2.10");
  await showProfile(student, "ليسانس 2 🎓");
  await student.expectCard("13.56");
});

test("when the browser's storage is full, the message says to delete a profile", async ({
  student,
}) => {
  await student.launch([universityYear(ENGLISH_NAMES)]);
  await student.tab("Settings");
  await student.page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, "x".repeat(size));
      } catch {
        // The next one is half as large.
      }
    }
  });
  await pick(student, FIXTURE);
  await student.press("restore.confirm");
  await expect(student.text(student.t("limit.storageFull"))).toBeVisible();
  await expect(student.text("Not restored")).toHaveCount(3);
});
