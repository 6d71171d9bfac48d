import { assessment, period, subject, year } from "../scripts/years/builders";
import { Student, containing } from "./support/student";
import { expect, test as base } from "./support/test";

const terms = [period("Term", [subject("Maths", [assessment("Quiz", 10)])])];
// A restored copy has the same ids below its own.
const profiles = ["Mine", "Copy"].map((name) =>
  year(name, terms, { type: "secondary" }),
);

/** Two pages of one browser, both on Maths. */
const test = base.extend<{ second: Student }>({
  second: async ({ student, context, appUrl }, provide) => {
    await student.launch(profiles);
    await student.open("Maths");
    const second = new Student(await context.newPage(), appUrl);
    const errors: Error[] = [];
    second.page.on("pageerror", (error) => errors.push(error));
    await second.launch();
    await second.open("Maths");
    await provide(second);
    expect(errors).toEqual([]);
  },
});

const graded = (name: string, grade: string) => ({
  "field.name": name,
  "field.realGrade": grade,
});

async function expectAfterReload(
  student: Student,
  average: string,
  rows: string[],
) {
  await student.page.reload();
  await student.open("Maths");
  await student.expectCard(average);
  for (const name of rows) await expect(student.row(name)).toBeVisible();
}

test("two tabs add grades in turn, and none is lost", async ({
  student,
  second,
}) => {
  await student.add("assessment", graded("Oral", "12"));
  await second.add("assessment", graded("Essay", "14"));
  await student.add("assessment", graded("Lab", "16"));
  for (const tab of [student, second]) {
    await tab.expectCard("13.00");
    await expectAfterReload(tab, "13.00", ["Quiz", "Oral", "Essay", "Lab"]);
  }
});

test("an editor already open in the second tab keeps its text, and the first tab's grade", async ({
  student,
  second,
}) => {
  await second.press("add.assessment");
  await second.fill(graded("Essay", "17"));
  await student.add("assessment", graded("Oral", "12"));
  await second.saveSheet();
  await expectAfterReload(student, "13.00", ["Quiz", "Oral", "Essay"]);
});

test("two editors of one assessment each keep the field that they changed", async ({
  student,
  second,
}) => {
  await second.open("Quiz");
  await second.fill({ "field.name": "Resit" });
  await student.open("Quiz");
  await student.saveSheet({ "field.realGrade": "15" });
  await expect(second.field("field.realGrade")).toHaveValue("15");
  await second.saveSheet();
  await expectAfterReload(student, "15.00", ["Resit"]);
});

test("a switch of profile in one tab leaves the other's editor on its own year", async ({
  student,
  second,
}) => {
  await second.press("add.assessment");
  await second.fill(graded("Essay", "14"));
  await student.tab("Settings");
  const copy = student.page.getByRole("radio", { name: containing("Copy") });
  await student.tap(copy);
  await expect(copy).toBeChecked();
  await second.saveSheet();

  const stored = JSON.parse(await second.stored());
  expect(
    profiles.map(({ id }) =>
      stored[`grade-simulation/profile/${id}`].includes("Essay"),
    ),
  ).toEqual([true, false]);
  await expect(copy).toBeChecked();
});
