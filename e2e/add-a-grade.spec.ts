// Recording one grade, or a day's results, from launch. The digits go to whichever field has the focus.
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import {
  ENGLISH_NAMES as names,
  bacYear,
  schoolYear,
  universityYear,
} from "../scripts/years/showcase";
import { watchEffort } from "./support/effort";
import { expectIn, scrollTo, storedProfiles } from "./support/newcomer";
import { containing, exactly } from "./support/student";
import { expect, test } from "./support/test";

async function record(student, row, grade: string) {
  await student.tap(row);
  await expect(student.field("field.realGrade")).toBeFocused();
  await student.page.keyboard.type(grade);
  await student.saveSheet();
}

const expectOnlyToast = ({ page }, text: string) =>
  expect(page.getByRole("status")).toHaveText([exactly(text)]);

const CASES = [
  {
    what: "a planned exam at university",
    profile: universityYear(names),
    row: "Maths › Final exam",
    grade: "30",
    change: "Maths: 11.60 · was 6.50",
  },
  {
    what: "an exam that was imagined",
    profile: universityYear(names),
    row: "Physics › Final exam",
    grade: "9",
    // (12.5 + 16 + 2 × 9) / 4. It is not compared with the imagined 14.63.
    change: "Physics: 11.63",
  },
  {
    what: "a module's overall grade",
    profile: year("L2", [period("S1", [unit("Law", [])])]),
    row: "Law › Overall grade",
    grade: "8",
    change: "Law: 8.00",
  },
  {
    what: "a test that was not planned, at school",
    profile: schoolYear(names),
    row: "Maths",
    grade: "6",
    change: "Maths: 9.75 · was 13.50",
  },
  {
    what: "a paper",
    profile: schoolYear(names),
    row: "Spanish",
    nth: 1,
    grade: "20",
    change: "Diploma: 12.76 · Simulated",
  },
];

for (const { what, profile, row, nth = 0, grade, change } of CASES) {
  test(`${what} takes 3 taps, and one line says what it changed`, async ({
    student,
    page,
  }) => {
    const effortOf = await watchEffort(page);
    await student.launch([profile]);
    await expect(student.card).toBeVisible();
    const effort = await effortOf(async () => {
      await student.press("add.grade");
      await record(student, student.row(row).nth(nth), grade);
    });
    expect(effort).toEqual({ taps: 3, writes: 1 });
    await student.expectCard("Year average");
    await expectOnlyToast(student, change);
    expect((await student.text(change).boundingBox()).height).toBeLessThan(36);
  });
}

test("from launch, each subject of the current period is in view and one tap away", async ({
  student,
}) => {
  await student.launch([universityYear(names)]);
  for (const name of ["Maths", "Physics", "Chemistry", "Spanish"]) {
    await expect(student.card).toBeInViewport({ ratio: 1 });
    await expect(student.row(name)).toBeInViewport({ ratio: 1 });
    await student.open(name);
    await student.expectCard("Subject average");
    await student.press("action.back");
  }
});

test("a first grade that is typed as the overall grade can be made one assessment, also at the end of a run", async ({
  student,
  page,
}) => {
  await student.launch([
    year("L2", [
      period("S1", [
        unit("Sciences", [subject("Maths", []), subject("Art", [])]),
      ]),
    ]),
  ]);
  await student.press("add.grade");
  await student.open("Maths › Overall grade");
  await student.press("action.saveAndNext");
  await student.fill({ "field.realGrade": "15", "field.maxScore": "40" });
  await student.choose("One assessment");
  await student.fill({ "field.name": "Quiz" });
  await student.choose("One assessment");
  await student.saveAndAdd({});
  await expect(student.button("Save and go to the next")).toBeHidden();
  await student.press("action.done");
  await student.open("Art");
  await expect(page.getByRole("listitem")).toHaveText([/Quiz.*15\s\/\s40/]);
});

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
    page.getByRole("listitem").or(page.getByRole("heading", { level: 2 })),
  ).toHaveText([
    containing("Still to come · S1"),
    /Physics.*Lab.*5\sJan.*Imagined.*15/,
    /Maths.*Exam.*20\sJan/,
    /Maths.*Oral/,
    containing("Another grade in S1"),
    /Maths.*Still to come.*Exam/,
    /Physics.*Still to come.*Lab/,
  ]);
});

test("the toast has the change of this grade alone, though the list was left open", async ({
  student,
}) => {
  const profile = january();
  profile.children[0].children[0].children[0].assessments[2].imaginedGrade = 20;
  await student.launch([profile]);
  await student.press("add.grade");
  await student.tab("Priorities");
  await student.choose("Real only");
  await student.tab("Year");
  await record(student, student.row("Maths › Oral"), "10");
  await expectOnlyToast(student, "Maths: 9.00 · was 8.00");
});

test.describe("on results day", () => {
  const GRADES = Array.from({ length: 14 }, (_, index) => index + 5);
  const semester = () =>
    year("L2", [
      period("S1", [
        unit(
          "Sciences",
          GRADES.map((grade) =>
            subject(`Subject ${grade}`, [assessment("Exam", null)]),
          ),
        ),
      ]),
    ]);

  async function storedGrades(student) {
    const [{ children }] = await storedProfiles(student);
    return children[0].children[0].children.map(
      ({ assessments }) => assessments[0].realGrade,
    );
  }

  async function typeFor(student, grade: number) {
    await expect(student.sheet.getByRole("heading")).toHaveText(
      exactly(`Subject ${grade} › Exam`),
    );
    await expect(student.field("field.realGrade")).toBeFocused();
    await student.page.keyboard.type(`${grade}`);
  }

  test("14 results take at most 18 taps", async ({ student, page }) => {
    const effortOf = await watchEffort(page);
    await student.launch([semester()]);
    const effort = await effortOf(async () => {
      await student.press("add.grade");
      await student.open("Subject 5 › Exam");
      for (const grade of GRADES.slice(0, -1)) {
        await typeFor(student, grade);
        await student.press("action.saveAndNext");
      }
      await typeFor(student, 18);
      await expect(student.button("Save and go to the next")).toBeHidden();
      await student.saveSheet();
    });
    expect(effort).toEqual({ taps: 16, writes: 14 });
    await student.expectCard("Year average", "11.50");
    await expectOnlyToast(student, "Subject 18: 18.00");
    expect(await storedGrades(student)).toEqual(GRADES);
  });

  test("a double tap skips no result, one can be left blank, and stopping keeps the others", async ({
    student,
  }) => {
    await student.launch([semester()]);
    await student.press("add.grade");
    await student.open("Subject 6 › Exam");
    await typeFor(student, 6);
    await student.doubleTap(student.button("Save and go to the next"));
    await expectIn(student.sheet, "Subject 7 › Exam");
    await student.press("action.saveAndNext");
    await typeFor(student, 8);
    await student.press("action.close");
    await student.press("action.discard");
    await student.expectCard("Year average", "6.00");
    await expectOnlyToast(student, "Subject 6: 6.00");
    expect(await storedGrades(student)).toEqual(
      GRADES.map((grade) => (grade === 6 ? 6 : null)),
    );
  });
});

test("a bac's rows bury neither this term's subjects nor an earlier term's", async ({
  student,
}) => {
  const term = (name, taught) =>
    period(name, [subject(taught, [assessment("Test", 12)])]);
  const profile = {
    ...bacYear(names),
    children: [term("T1", "Latin"), term("T2", "Maths")],
  };
  for (const each of [
    ...profile.papers.assessments,
    ...profile.continuous.assessments,
  ])
    each.realGrade = null;
  await student.launch([profile]);
  await student.press("add.grade");
  await expect(student.row("Maths")).toBeInViewport({ ratio: 1 });
  await scrollTo(student, student.row("Latin"));
  await record(student, student.row("Latin"), "8");
  await expectIn(student.row("T1"), "10.00");
});
