// Recording one grade, from launch. The digits go to whichever field has the focus.
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import {
  ENGLISH_NAMES as names,
  schoolYear,
  universityYear,
} from "../scripts/years/showcase";
import { watchEffort } from "./support/effort";
import { expectToast } from "./support/reading";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

async function record(student, row, grade: string) {
  await student.tap(row);
  await expect(student.field("field.realGrade")).toBeFocused();
  await student.page.keyboard.type(grade);
  await student.saveSheet();
}

const CASES = [
  {
    what: "a planned exam at university",
    profile: universityYear(names),
    row: ["Maths › Final exam", "Semester 1 › Sciences"],
    grade: "30",
    changes: [
      "Maths: 11.60 · was 6.50 · Passed",
      "Year: 13.31 · was 11.95 · Passed · so far · Simulated",
    ],
  },
  {
    what: "a module's overall grade",
    profile: year("L2", [period("S1", [unit("Law", [])])]),
    row: ["Law › Overall grade", "S1"],
    grade: "8",
    changes: ["Law: 8.00 · Failed", "Year: 8.00 · Failed · so far"],
  },
  {
    what: "a test that was not planned, at school",
    profile: { ...schoolYear(names), papers: [] },
    row: ["Spanish"],
    grade: "6",
    changes: [
      "Spanish: 9.00 · was 12.00 · Failed · so far",
      "Year: 11.25 · was 12.75 · Passed · so far",
    ],
  },
  {
    what: "a paper",
    profile: schoolYear(names),
    row: ["Spanish", "Diploma"],
    grade: "20",
    changes: ["Diploma: 12.76 · was 13.64 · Passed"],
  },
];

for (const { what, profile, row, grade, changes } of CASES) {
  test(`${what} takes 3 taps, and she reads what it changed`, async ({
    student,
    page,
  }) => {
    const effortOf = await watchEffort(page);
    await student.launch([profile]);
    await expect(student.card).toBeVisible();
    const effort = await effortOf(async () => {
      await student.press("add.grade");
      await record(
        student,
        student.row(row[0]).filter({ hasText: containing(row.at(-1)) }),
        grade,
      );
    });
    expect(effort).toEqual({ taps: 3, writes: 1 });
    await student.expectCard("Year average");
    await expectToast(student, ...changes);
  });
}

const january = () =>
  year("L2", [
    period("S1", [
      unit("Sciences", [
        subject("Maths", [
          assessment("Quiz", 8),
          assessment("Oral", null),
          assessment("Exam", null, { date: "2027-01-20" }),
        ]),
        subject("Physics", [
          assessment("Lab", null, { date: "2027-01-05", imaginedGrade: 15 }),
        ]),
      ]),
    ]),
  ]);

test("the list has the soonest date first, then the subjects of the moment", async ({
  student,
  page,
}) => {
  await student.launch([january()]);
  await student.press("add.grade");
  await expect(
    page
      .getByRole("button", { name: /Sciences/ })
      .or(page.getByRole("heading", { level: 2 })),
  ).toHaveText([
    "Still to come",
    /Physics.*Lab.*5 January 2027/,
    /Maths.*Exam.*20 January 2027/,
    /Maths.*Oral/,
    containing("Another grade in S1"),
    /Maths.*Still to come.*Exam/,
    /Physics.*Still to come.*Lab/,
  ]);
});

test("what she reads is the change of this grade alone, though the list was left open", async ({
  student,
}) => {
  await student.launch([january()]);
  await student.press("add.grade");
  await student.tab("Priorities");
  await student.choose("Real only");
  await student.tab("Year");
  await record(student, student.row("Maths › Oral"), "10");
  await expectToast(student, "Year: 9.00 · was 8.00");
});
