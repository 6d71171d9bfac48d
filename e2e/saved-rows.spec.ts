// What the list shows just after an editor has saved or deleted.
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import { makeYear } from "../scripts/years/generated";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

async function openSubject(student, assessments) {
  await student.launch([makeYear([1, 1, 1, assessments], 1)]);
  await student.open("Semester 1", "Unit 1", "Subject 1");
}

test.use({ viewport: { width: 375, height: 667 } });

for (const count of [4, 12, 49]) {
  test(`an assessment added after ${count} others scrolls into view`, async ({
    student,
  }) => {
    await openSubject(student, count);
    await student.add("assessment", {
      "field.name": "Resit",
      "field.realGrade": "12",
      "field.weight.subject": "1",
    });
    await expect(student.row("Resit")).toBeInViewport({ ratio: 0.99 });
  });
}

test("so does a subject, and the last of several added in a row", async ({
  student,
}) => {
  await student.launch([makeYear([1, 1, 20, 1], 1)]);
  await student.open("Semester 1", "Unit 1");
  await student.press("add.unitSubject");
  await student.press("action.saveAndAdd");
  await expect(student.field("field.name")).toHaveValue("Subject 22");
  await student.saveSheet({ "field.name": "Latin" });
  await expect(student.row("Latin")).toBeInViewport({ ratio: 0.99 });
});

test("the year and Priorities still open on their card after a subject is added elsewhere", async ({
  student,
}) => {
  const subjects = Array.from({ length: 15 }, (_, index) =>
    subject(`Subject ${index + 1}`, [assessment("Exam", null)]),
  );
  subjects[0].assessments.push(assessment("Quiz", 12));
  await student.launch([year("L2", [period("S1", [unit("U1", subjects)])])]);
  await student.tab("Priorities");
  await student.tab("Year");
  await student.open("U1");
  await student.add("unitSubject", { "field.overallGrade": "12" });
  for (const goThere of [
    () => student.press("action.back"),
    () => student.tab("Priorities"),
  ]) {
    await goThere();
    // A list scrolls a moment after its rows are laid out.
    await student.page.waitForTimeout(500);
    await expect(student.card).toBeInViewport({ ratio: 1 });
  }
});

for (const [noun, path, key] of [
  ["assessment", ["Semester 1", "Unit 1", "Subject 1"], "field.realGrade"],
  ["unitSubject", ["Semester 1", "Unit 1"], "field.overallGrade"],
]) {
  test(`"Save and add another", then Done, adds no blank ${noun}`, async ({
    student,
  }) => {
    const name = (position) => student.t(`default.${noun}`, { position });
    await student.launch([makeYear([1, 1, 1, 1], 1)]);
    await student.open(...path);
    await student.press(`add.${noun}`);
    await student.fill({ [key]: "12" });
    await student.press("action.saveAndAdd");
    await expect(student.field("field.name")).toHaveValue(name(3));
    await student.press("action.done");
    await expect(student.row(name(2))).toContainText("12");
    expect(await student.stored()).not.toContain(name(3));
  });
}

test('from "Add a grade", those two taps lead back to the year too', async ({
  student,
}) => {
  await student.launch([
    year("L2", [
      period("S1", [
        unit("Sciences", [subject("Maths", [assessment("Test", 12)])]),
      ]),
    ]),
  ]);
  await student.press("add.grade");
  await student.open("Maths");
  await student.fill({ "field.realGrade": "14" });
  await student.press("action.saveAndAdd");
  await expect(student.field("field.name")).toHaveValue("Assessment 3");
  await student.press("action.done");
  await student.expectCard("Year average", "13.00");
  await expect(student.page.getByRole("status")).toContainText(
    containing("was 12.00"),
  );
});

test("two quick deletions through the editor keep both Undos", async ({
  student,
  page,
}) => {
  const names = ["Assessment 1", "Assessment 2"];
  await page.clock.install();
  await openSubject(student, 3);
  const before = await student.stored();
  // The page's clock stands still, so a busy machine cannot run an Undo out.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  const tap = async (target) => {
    await student.tap(target);
    await page.clock.runFor(400);
  };

  for (const name of names) {
    await tap(student.row(name));
    await tap(student.button("Delete"));
    await expect(student.row(name)).toBeHidden();
  }
  await expect(student.button("Undo")).toHaveCount(2);
  for (const name of names) {
    await tap(
      page
        .getByRole("status")
        .filter({ hasText: containing(name) })
        .getByRole("button"),
    );
    await expect(student.row(name)).toBeVisible();
  }
  await page.clock.runFor(10_000);
  expect(await student.stored()).toBe(before);
});
