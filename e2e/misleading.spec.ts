// Results and sentences that would promise too much, or be read the wrong way.
import {
  assessment,
  paper,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import { expectLeftToRight } from "./support/drawn-order";
import { expectWhy } from "./support/reading";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

const graded = (name, grade, fields?) =>
  subject(name, [assessment("Quiz", grade)], fields);
const halfGraded = (name, grade) =>
  subject(name, [assessment("Quiz", grade), assessment("Exam", null)]);
const inPercent = (...assessments) =>
  subject("Maths", assessments, { weightMode: "percent" });
const licence = (subjects, rules?) =>
  year("L2", [period("S1", [unit("Sciences", subjects)])], { rules });

async function openMaths(student, subjects) {
  await student.launch([licence(subjects)]);
  await student.open("S1", "Sciences", "Maths");
}

test.describe('nothing is "secured" too early', () => {
  test("a % subject needs something of the weight that has no assessment yet", async ({
    student,
  }) => {
    await openMaths(student, [
      inPercent(
        assessment("Quiz", 16, { weight: 30 }),
        assessment("Oral", null, { weight: 10 }),
      ),
    ]);
    await student.expectCard(
      "To pass, you need 7.43 on average on what is left.",
    );
    await expectWhy(
      student,
      "What is left includes 60% with no assessment yet.",
    );
    await student.tab("Priorities");
    await expect(student.row("Maths")).toContainText("you need 7.43");
    await expect(student.text(/secured/i)).toHaveCount(0);
  });

  test("one semester does not secure the year", async ({ student }) => {
    await student.launch([
      licence([
        subject("Maths", [
          assessment("Quiz", 18, { weight: 9 }),
          assessment("Exam", null),
        ]),
      ]),
    ]);
    await student.expectCard(
      "so far",
      "What is entered so far is enough to pass.",
    );
    await expectWhy(
      student,
      "This covers only S1. Periods in a whole year: 2.",
    );
    await student.tab("Priorities");
    await student.expectCard(
      "so far",
      "What is entered so far is enough to pass.",
    );
    await expect(student.card).not.toContainText(/secured/i);
  });

  test("three weights of 33.33 offer no 0.01 % assessment", async ({
    student,
  }) => {
    await openMaths(student, [
      inPercent(
        ...["A", "B", "C"].map((name) =>
          assessment(name, 12, { weight: 33.33 }),
        ),
      ),
    ]);
    await student.expectCard("12.00", "on the grades entered");
    await expect(student.text(/0\.01|missing/)).toHaveCount(0);
  });

  test("coefficients 1 and 3 switched to % are offered their proportions", async ({
    student,
  }) => {
    await openMaths(student, [
      subject("Maths", [
        assessment("A", 6),
        assessment("B", 14, { weight: 3 }),
      ]),
    ]);
    await student.choose("Percentages");
    const offer = student.button("Use their proportions: 25% · 75%");
    await expect(offer).toBeVisible();
    await expect(student.text(/missing/)).toHaveCount(0);
    await student.tap(offer);
    await expect(student.row("B")).toContainText("75%");
    await student.expectCard("12.00", "Passed", "on the grades entered");
  });
});

test("a subject failed in every term fails the year, and is listed under the terms", async ({
  student,
}) => {
  const terms = ["T1", "T2", "T3"].map((name) =>
    period(name, [graded("Maths", 4), graded("Art", 18)]),
  );
  await student.launch([
    year("Seconde", terms, {
      type: "secondary",
      rules: { compensateInUnit: false },
    }),
  ]);
  await student.expectCard(
    "11.00",
    "Failed",
    "Not passed over the year: Maths (4.00).",
  );
  await expectWhy(student, "Compensation is off: Between subjects.");
  await expect(student.text("Subjects over the year")).toBeVisible();
  await expect(student.row("Maths")).toContainText(/4.00.*Failed/);
  await expect(student.row("Art")).toContainText(/18.00.*Passed/);
});

test("Priorities and the Year screen both carry the exam's result and what it needs", async ({
  student,
}) => {
  await student.launch([
    year("Bac", [period("T1", [graded("Maths", 11)])], {
      type: "secondary",
      rules: { examModeEnabled: true },
      papers: [paper("Essay", 6), paper("Oral", null)],
    }),
  ]);
  for (const tab of ["Year", "Priorities"]) {
    await student.tab(tab);
    await expect(student.row("Exam mode")).toContainText(
      /8.00.*Failed.*To pass, you need 12.67 on .Oral/,
    );
  }
  await expect(student.text("Nothing left to grade")).toHaveCount(0);
  await student.openExam();
  await student.expectCard("Overall result", "8.00");
});

test.describe("a sentence names", () => {
  test("the scale of a need, and the subject of the one assessment left", async ({
    student,
  }) => {
    const maths = subject("Maths", [
      assessment("Quiz", 14),
      assessment("Oral", null, { maxScore: 10 }),
    ]);
    await student.launch([licence([maths])]);
    await student.open("S1", "Sciences");
    await student.expectCard("To pass, you need 3.00 / 10 on Maths › Oral.");
  });

  test("the semester of each of two subjects with one name", async ({
    student,
  }) => {
    const semester = (name, grade) =>
      period(name, [unit("Languages", [halfGraded("English", grade)])]);
    await student.launch([year("L2", [semester("S1", 6), semester("S2", 9)])]);
    await student.tab("Priorities");
    await expect(student.row("English")).toHaveText([
      containing("S1 › Languages"),
      containing("S2 › Languages"),
    ]);
  });

  test("the switch that is off, and only the subject that needs 16.00", async ({
    student,
  }) => {
    await student.launch([
      licence([halfGraded("Maths", 4), halfGraded("Physics", 17)], {
        compensateInUnit: false,
      }),
    ]);
    await student.open("S1", "Sciences");
    await student.expectCard("Not passed, and not offset: Maths (4.00).");
    await expectWhy(
      student,
      "Compensation is off: Within a unit.",
      "Maths must reach 10.",
    );
    await student.open("Physics");
    await student.expectCard("To pass, you need 3.00 on Exam.");
    await expect(student.card).not.toContainText("16.00");
  });

  test("the unit that covers a weak subject", async ({ student }) => {
    const maths = subject("Maths", [
      assessment("Quiz", 2, { weight: 3 }),
      assessment("Exam", null),
    ]);
    await openMaths(student, [maths, graded("Physics", 18, { weight: 3 })]);
    await student.expectCard(
      "Out of reach: passing would take 34.00 on Exam.",
      "Sciences makes up for it.",
    );
  });
});

test.describe("what is typed", () => {
  test("1,000 as a maximum is asked about, not saved as 1", async ({
    student,
    page,
  }) => {
    await openMaths(student, [graded("Maths", 1)]);
    await student.open("Quiz");
    await student.fill({ "field.maxScore": "1,000" });
    await student.press("action.save");
    await expect(page.getByRole("alert")).toHaveText(
      "This separator could mean thousands or decimals. Type 1000 or 1.",
    );
    await student.saveSheet({ "field.maxScore": "1000" });
    await student.expectCard("0.02");
  });

  test("a name of invisible characters is refused", async ({
    student,
    page,
  }) => {
    await openMaths(student, [graded("Maths", 1)]);
    await student.open("Quiz");
    await student.fill({ "field.name": "\u200b\u202e\u2060 \u3164" });
    await student.press("action.save");
    await expect(page.getByRole("alert")).toHaveText("Enter a name.");
  });

  for (const language of ["en", "ar"]) {
    test(`a name that ends in U+202E does not turn 7.25 round, in ${language}`, async ({
      student,
    }) => {
      await student.launch(
        [licence([graded("Algebra", 7.25), graded("Physics", 15)])],
        language,
      );
      await student.open("S1", "Sciences");
      await student.press("action.edit", { name: "Algebra" });
      await student.saveSheet({ "field.name": "Maths\u2069\u202e" });
      await expectLeftToRight(
        student.card.getByText(/Maths/),
        "7",
        ".",
        "2",
        "5",
      );
    });
  }

  test("nor does one that was stored so", async ({ student }) => {
    await student.launch([
      licence([graded("Maths\u2069\u202e", 7.25), graded("Physics", 15)]),
    ]);
    await student.open("S1", "Sciences");
    await expectLeftToRight(
      student.card.getByText(/Maths/),
      "Offset",
      "Maths",
      "7",
      ".",
      "2",
      "5",
    );
  });

  test("two assessments stored with one id do not change together", async ({
    student,
  }) => {
    const twin = (name) =>
      subject(name, [
        assessment("Quiz", null, { id: "twin", imaginedGrade: 12 }),
      ]);
    await openMaths(student, [twin("Maths"), twin("Physics")]);
    await student.press("grade.clearImagined", { name: "Quiz" });
    await student.expectCard("Incomplete");
    await student.press("action.back");
    await expect(student.row("Physics")).toContainText("12.00");
  });
});

test("a finished row whose figure would pass says what blocks it", async ({
  student,
}) => {
  const subjects = [
    subject("Maths", [assessment("Exam", 4)]),
    subject("Art", [assessment("Exam", 20)]),
  ];
  await student.launch([
    year("L2", [period("S1", [unit("Sciences", subjects)])], {
      rules: { floorGrade: 8 },
    }),
  ]);
  await student.tab("Priorities");
  await expect(student.row("Sciences").first()).toContainText(
    containing("Floor of 8 missed: Maths (4.00)."),
  );
});

test("two quizzes at 5 % are offered the missing weight as well as their proportions", async ({
  student,
}) => {
  const quizzes = [12, 14].map((grade) =>
    assessment("Quiz", grade, { weight: 5 }),
  );
  const maths = subject("Maths", quizzes, { weightMode: "percent" });
  await student.launch([
    year("L2", [period("S1", [unit("Sciences", [maths])])]),
  ]);
  await student.open("S1", "Sciences", "Maths");
  await expect(
    student.button("Use their proportions: 50% · 50%"),
  ).toBeVisible();
  await student.press("mode.addMissing", { missing: "90%" });
  await expect(student.row("Assessment 3")).toContainText("90%");
});
