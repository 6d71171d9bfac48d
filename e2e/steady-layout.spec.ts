import { assessment, period, subject, year } from "../scripts/years/builders";
import {
  ENGLISH_NAMES as names,
  schoolYear,
  universityYear,
} from "../scripts/years/showcase";
import { expect, test } from "./support/test";

const KEYBOARD_UP = { width: 390, height: 400 };

async function openMaths(student, language = "en") {
  await student.launch([universityYear(names)], language);
  await student.open(names.maths);
}

for (const [language, towards] of [
  ["en", "left"],
  ["ar", "right"],
]) {
  test(`in ${language}, a swipe from the edge or a cancelled one keeps the row, and a mouse deletes it`, async ({
    student,
    page,
  }) => {
    await openMaths(student, language);
    const row = student.row(names.test);
    const { x } = await row.boundingBox();
    await student.swipe(row, towards, { fromEdge: 30 - x });
    await student.swipe(row, towards, { end: "touchCancel" });
    await expect.poll(async () => (await row.boundingBox()).x).toBe(x);
    await expect(page.getByRole("status")).toHaveCount(0);

    const { y } = await row.boundingBox();
    await page.mouse.move(195, y + 20);
    await page.mouse.down();
    await page.mouse.move(towards === "left" ? 45 : 345, y + 20, { steps: 10 });
    await page.mouse.up();
    await expect(row).toBeHidden();
    await expect(student.sheet).toBeHidden();
  });
}

test("each of three quick deletions has its Undo, and none of them moves", async ({
  student,
  page,
}) => {
  await page.clock.install();
  const marks = ["Quiz", "Oral", "Essay"];
  const maths = subject(
    "Maths",
    marks.map((name) => assessment(name, 12)),
  );
  await student.launch([
    year("Y", [period("Term", [maths])], { type: "secondary" }),
  ]);
  await student.open("Maths");
  const undo = (name) =>
    page.getByRole("status").filter({ hasText: name }).getByRole("button");
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);

  const boxes = {};
  for (const name of marks) {
    await student.swipe(student.row(name), "left");
    await page.clock.runFor(1000);
    boxes[name] = await undo(name).boundingBox();
  }
  expect(await undo("Quiz").boundingBox()).toEqual(boxes.Quiz);
  await undo("Quiz").click();
  expect(await undo("Oral").boundingBox()).toEqual(boxes.Oral);
  await page.clock.runFor(3500);
  await expect(undo("Oral")).toBeHidden();
  expect(await undo("Essay").boundingBox()).toEqual(boxes.Essay);
  await undo("Essay").click();

  await page.clock.runFor(6000);
  expect((await student.stored()).match(/Quiz|Oral|Essay/g)).toEqual([
    "Quiz",
    "Essay",
  ]);
});

test("the calendar's arrows stay put through months of four, five and six weeks", async ({
  student,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1000 });
  await openMaths(student);
  await student.open(names.test);
  await student.tap(page.getByRole("button", { expanded: false }));
  const next = student.button(student.t("date.nextMonth"));
  const box = await next.boundingBox();
  for (const month of ["December 2026", "January 2027", "February 2027"]) {
    await next.tap();
    await expect(student.text(month)).toBeVisible();
    expect(await next.boundingBox()).toEqual(box);
  }
});

/** A failed save with the keyboard up: the toast lies outside the form, and the field stays in view. */
async function expectToastClearOf(student, key) {
  const { page } = student;
  const field = student.field(key);
  await page.setViewportSize(KEYBOARD_UP);
  await student.failWrites(true);
  await student.fill({ [key]: "15" });
  await student.press("action.save");
  await field.focus();
  const toast = page
    .getByRole("status")
    .filter({ hasText: student.t("toast.saveFailed") });
  await expect(toast).toBeInViewport({ ratio: 1 });
  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(student.button("Save")).toBeInViewport({ ratio: 1 });

  const form = await field.evaluate((input) => {
    let scroller = input;
    while (getComputedStyle(scroller).overflowY !== "auto")
      scroller = scroller.parentElement;
    return scroller.getBoundingClientRect().toJSON();
  });
  const { y, height } = await toast.boundingBox();
  expect(y >= form.bottom || y + height <= form.top).toBe(true);
}

test("a toast covers no field of a sheet", async ({ student }) => {
  await openMaths(student);
  await student.open(names.test);
  await expectToastClearOf(student, "field.maxScore");
});

test("a toast covers no field of Rules", async ({ student }) => {
  await student.launch([universityYear(names)]);
  await student.tab("Rules");
  await expectToastClearOf(student, "rule.passThreshold");
});

test("a long one-word title keeps its buttons", async ({ student, page }) => {
  const name = "Donaudampfschifffahrtsgesellschaftskapitänsprüfung";
  await page.setViewportSize({ width: 320, height: 640 });
  await student.launch([year("Y", [period(name, [])])]);
  await student.open(name);
  await expect(
    student.button(student.t("action.edit", { name })),
  ).toBeInViewport({ ratio: 1 });

  await student.press("action.edit", { name });
  await student.sheet.getByRole("heading").evaluate((title, text) => {
    title.textContent = text;
  }, name);
  await expect(student.button(student.t("action.close"))).toBeInViewport({
    ratio: 1,
  });
});

test("two fields side by side stay level when one label wraps", async ({
  student,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await student.launch([schoolYear(names)]);
  await student.tab("Rules");
  const topOf = async (key) => (await student.field(key).boundingBox()).y;
  const heightOf = async (key) =>
    (await student.text(student.t(key)).boundingBox()).height;
  expect(await heightOf("rule.ccWeightPct")).toBeGreaterThan(
    await heightOf("rule.finalWeightPct"),
  );
  await expect
    .poll(
      async () =>
        (await topOf("rule.ccWeightPct")) -
        (await topOf("rule.finalWeightPct")),
    )
    .toBe(0);
});
