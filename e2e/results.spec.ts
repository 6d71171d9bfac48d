// Faults that grade apps are known to ship, and what the screens say around a result.
import {
  assessment,
  paper,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import { expect, test } from "./support/test";

const withSubjects = (...subjects) => [
  year("L2", [period("S1", [unit("Sciences", subjects)])]),
];

const bandRows = ({ page }) =>
  page.getByRole("list").last().getByRole("listitem");

async function enterGrades(student, weightMode, ...rows) {
  await student.launch(withSubjects(subject("Maths", [], { weightMode })));
  await student.open("S1", "Sciences", "Maths");
  const weightField =
    weightMode === "percent" ? "field.weight.percent" : "field.weight.subject";
  for (const [grade, weight = "1", maxScore = "20"] of rows) {
    await student.add("assessment", {
      "field.realGrade": grade,
      [weightField]: weight,
      "field.maxScore": maxScore,
    });
  }
}

test("a zero is a grade", async ({ student }) => {
  await enterGrades(student, "coef", ["0"], ["16"]);
  await student.expectCard("8.00");
});

test("an ungraded subject is not a zero", async ({ student }) => {
  await student.launch(
    withSubjects(subject("Maths", [assessment("Quiz", 14)])),
  );
  await student.open("S1", "Sciences");
  await student.add("course");
  await student.expectCard(
    "14.00",
    "Passed",
    "so far",
    "To pass, you need 6.00 on average on what is left.",
  );
  await expect(student.row("Subject 2")).toContainText("Incomplete");
});

test("10/10 and 10/20 at equal weights give 15.00", async ({ student }) => {
  await enterGrades(student, "coef", ["10", "1", "10"], ["10"]);
  await student.expectCard("15.00");
});

test("opening and saving an assessment unchanged changes nothing", async ({
  student,
}) => {
  const fields = {
    weight: 33.333333,
    maxScore: 1234.5,
    imaginedGrade: 0,
    date: "2026-11-01",
  };
  await student.launch(
    withSubjects(subject("Maths", [assessment("Quiz", 1000.000001, fields)])),
    "de",
  );
  await student.open("S1", "Sciences", "Maths", "Quiz");
  const before = await student.stored();
  await expect(student.field("field.realGrade")).toHaveValue("1000,000001");
  await student.saveSheet();
  expect(await student.stored()).toBe(before);
});

test("33.4 + 33.3 + 33.3 gives no warning", async ({ student, page }) => {
  await enterGrades(student, "percent", ["10", "33.4"], ["10", "33.3"]);
  await expect(page.getByRole("alert")).toContainText("66.7%");
  await student.add("assessment", { "field.weight.percent": "33.3" });
  await expect(page.getByRole("alert")).toBeHidden();
});

test("8 at 30 % and 9.75 at 70 % show 9.23 on every screen", async ({
  student,
}) => {
  await enterGrades(student, "percent", ["8", "30"], ["9,75", "70"]);
  await student.expectCard("9.23");
  for (const name of ["Maths", "Sciences", "S1"]) {
    await student.press("action.back");
    await expect(student.row(name)).toContainText("9.23");
    await student.expectCard("9.23");
  }
  await student.tab("Priorities");
  await expect(student.row("Maths")).toContainText("9.23");
});

test("9.2 and 17.2 at 40 / 60 earn band 14", async ({ student }) => {
  const term = period("T1", [subject("Maths", [assessment("Quiz", 9.2)])]);
  await student.launch([
    year("Bac", [term], {
      type: "secondary",
      rules: { examModeEnabled: true },
      papers: [paper("Essay", null)],
    }),
  ]);
  await student.openExam();
  await expect(bandRows(student)).toHaveText([
    /Needs 10.54/,
    /Needs 13.87/,
    /Good \(14\)Needs 17.20/,
    /Not enough so far/,
    /Not enough so far/,
  ]);
  await expect(
    student.text("This assumes that your continuous average holds."),
  ).toBeVisible();
  await student.open("Essay");
  await student.saveSheet({ "field.realGrade": "17.2" });
  await student.expectCard("14.00", "Good (14)");
});

test("an imagined grade reaches the year at once, shows the real one, and clears in one tap", async ({
  student,
}) => {
  await enterGrades(student, "coef", ["8"]);
  await student.open("Assessment 1");
  await student.saveSheet({ "field.imaginedGrade": "13" });
  await expect(student.row("Assessment 1")).toContainText(
    /13\s\/\s20.*Real grade: 8\s\/\s20/,
  );
  await student.tab("Year");
  await student.expectCard("Year average", "13.00", "8.00", "Simulated");
  await expect(student.row("S1")).toContainText("Simulated");

  await student.open("S1", "Sciences", "Maths");
  await student.press("grade.clearImagined", { name: "Assessment 1" });
  await expect(student.card).not.toContainText("Simulated");
  await student.expectCard("8.00");
});

test("no negative mark is ever asked for", async ({ student }) => {
  await enterGrades(student, "coef", ["20", "9"], [""]);
  await student.expectCard("Its own pass is secured.");
  await student.tab("Priorities");
  await expect(student.row("Maths")).toContainText("Relax");
  await expect(student.row("Maths")).not.toContainText(/need|[-−]\d/);
});

test("the banner adds the missing weight as an assessment still to come", async ({
  student,
  page,
}) => {
  await enterGrades(student, "percent", ["7", "40"]);
  await student.expectCard(
    "Failed",
    "so far",
    "To pass, you need 12.00 on average on what is left.",
  );
  await student.tap(
    student.button("Add the missing 60% as an assessment to come"),
  );
  await student.expectCard("To pass, you need 12.00 on Assessment 2.");
  await expect(page.getByRole("alert")).toBeHidden();
});

test("Priorities ranks what is left, then what is finished, and opens each", async ({
  student,
  page,
}) => {
  await student.launch(
    withSubjects(
      subject("Art", [assessment("A", 2)]),
      subject("Maths", [
        assessment("A", null, { imaginedGrade: 20 }),
        assessment("B", null),
      ]),
    ),
  );
  await student.tab("Priorities");
  await expect(
    page.getByRole("button").or(page.getByRole("heading", { level: 2 })),
  ).toHaveText([
    "Why?",
    /Add semester$/,
    "Where to work first",
    /^.Sciences.*Focus.*To pass, you need 16.00/,
    /^.Maths.*Focus.*Its own pass is secured.*needs at least 16.00.*Simulated/,
    "Nothing left to grade",
    /^.Art.*Focus.*2.00Failed/,
  ]);
  await expect(student.text(student.t("priorities.addToCome"))).toBeVisible();
  await student.open("Art");
  await student.expectCard("Subject average", "2.00");
  await student.press("action.back");
  await expect(student.text("Where to work first")).toBeVisible();
});

test("a year with one semester offers the next in Priorities, and then says what it needs", async ({
  student,
}) => {
  await student.launch(withSubjects(subject("Maths", [assessment("Exam", 9)])));
  await student.tab("Priorities");
  await student.expectCard("Failed", "so far");
  await student.add("semester");
  const need = "To pass, you need 11.00 on average on what is left.";
  await student.expectCard(need);
  await expect(student.button("Add semester")).toBeHidden();
  await student.tab("Year");
  await student.expectCard("Year average", "Failed", "so far", need);
});

test("a row at 10.00 that fails says by how little", async ({ student }) => {
  await student.launch(
    withSubjects(subject("Maths", [assessment("Exam", 9.996)])),
  );
  await expect(student.row("S1")).toContainText(
    /10.00.*Failed.*Just under 10 \(9.996\)/,
  );
  await student.tab("Priorities");
  await expect(student.row("Maths")).toContainText("Just under 10 (9.996)");
});

test("no band starts under the pass mark", async ({ student }) => {
  const rules = { examModeEnabled: true, passThreshold: 12 };
  await student.launch([year("Bac", [], { type: "secondary", rules })]);
  await student.openExam();
  await expect(bandRows(student)).toContainText([
    "Pass (12)Needs 12.00",
    "Fairly good (12)Needs 12.00",
    "Good (14)",
    "Very good (16)",
    "Excellent (18)",
  ]);
});
