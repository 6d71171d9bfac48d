import {
  ENGLISH_NAMES as names,
  universityYear,
} from "../scripts/years/showcase";
import { expect, test } from "./support/test";

const GAP_MS = 300;

async function centreOf(target) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The page's clock stands still from here, so a busy machine cannot stretch a gap. */
async function stopClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
}

const touch = (page, { x, y }) => page.touchscreen.tap(x, y);

/** Taps, lets what that brings up settle, and taps again. */
async function doubleTap(page, spot, settle) {
  await stopClock(page);
  await touch(page, spot);
  await page.clock.runFor(GAP_MS);
  await settle();
  await touch(page, spot);
  await page.clock.runFor(1000);
  await page.clock.resume();
}

async function openMaths(student) {
  await student.launch([universityYear(names)]);
  await student.open(names.maths);
}

test.beforeEach(({ page }) => page.clock.install());

test.describe(`two taps ${GAP_MS} ms apart`, () => {
  test("on the edit button do not close its sheet by the backdrop", async ({
    student,
    page,
  }) => {
    await openMaths(student);
    const edit = student.button(
      student.t("action.edit", { name: names.maths }),
    );
    await doubleTap(page, await centreOf(edit), () =>
      expect(student.button("Save")).toBeInViewport({ ratio: 1 }),
    );
    await expect(student.sheet).toBeVisible();
  });

  test("on Keep editing focus no field", async ({ student, page }) => {
    await openMaths(student);
    await student.open(names.test);
    await student.fill({ "field.name": "Resit" });
    const field = student.field("field.realGrade");
    const spot = await centreOf(field);
    await student.press("action.close");
    const keep = student.button(student.t("discard.keep"));
    const { y } = await centreOf(keep);
    await keep.evaluate((button, shift) => {
      button.style.translate = `0 ${shift}px`;
    }, spot.y - y);

    await doubleTap(page, spot, () => expect(keep).toBeHidden());
    await expect(field).not.toBeFocused();
    await touch(page, spot);
    await expect(field).toBeFocused();
  });

  test('on "Save and add another" add one', async ({ student, page }) => {
    await student.launch([universityYear(names)]);
    await student.open(names.spanish);
    await student.press("add.assessment");
    await student.fill({ "field.realGrade": "12" });
    const spot = await centreOf(student.button("Save and add another"));
    const name = student.field("field.name");
    await doubleTap(page, spot, () => expect(name).toHaveValue("Assessment 3"));
    await expect(name).toHaveValue("Assessment 3");
    expect((await student.stored()).match(/Assessment \d/g)).toEqual([
      "Assessment 2",
    ]);
  });

  test("on the calendar's arrow turn two months", async ({ student, page }) => {
    await openMaths(student);
    await student.open(names.test);
    await student.tap(page.getByRole("button", { expanded: false }));
    const next = student.button(student.t("date.nextMonth"));
    await doubleTap(page, await centreOf(next), () =>
      expect(student.text("December 2026")).toBeVisible(),
    );
    await expect(student.text("January 2027")).toBeVisible();
  });
});

test("a quick tap on another field, and a key, both work", async ({
  student,
  page,
}) => {
  await openMaths(student);
  await student.open(names.test);
  const fields = ["field.name", "field.maxScore"].map((key) =>
    student.field(key),
  );
  const spots = [await centreOf(fields[0]), await centreOf(fields[1])];
  await stopClock(page);
  for (const [index, field] of fields.entries()) {
    await touch(page, spots[index]);
    await expect(field).toBeFocused();
  }

  // Keys have no spot, so two of them must not count as the same one.
  await student.button("Delete").press("Enter");
  await student.button("Undo").press("Enter");
  await expect(student.button("Undo")).toBeHidden();
  await expect(student.row(names.test)).toBeVisible();
});
