// That the screens show what the engine says, and that what is offered beside a result works.
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import {
  ENGLISH_NAMES as names,
  fullYear,
  pauYear,
} from "../scripts/years/showcase";
import { bandRows, scrollTo } from "./support/newcomer";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

async function openMaths(student, assessments) {
  const maths = subject("Maths", assessments);
  await student.launch([
    year("L2", [period("S1", [unit("Sciences", [maths])])]),
  ]);
  await student.open("Maths");
}

test('"Why?" gives the working, then the conditions, then the levels above', async ({
  student,
}) => {
  await student.launch([fullYear(names)]);
  await student.open(names.sciences);
  await student.press("action.why");
  await expect(student.sheet).toContainText("Why 11.13?");
  await expect(student.sheet.getByRole("listitem")).toHaveText(
    [
      "Maths6.50 × 2",
      "Physics14.25 × 3",
      "Chemistry11.00 × 1",
      "Average66.75 ÷ 6 = 11.13",
      "The average reaches 10.",
      "Offset by the average: Maths (6.50).",
      "Semester 1Passed12.29",
      "The yearPassed12.29",
    ].map(containing),
  );
});

test("Priorities ranks what is left, then units, then what is finished, and opens each", async ({
  student,
  page,
}) => {
  await student.launch([fullYear(names)]);
  await student.tab("Priorities");
  await scrollTo(student, student.row(names.english));
  // Each final needs (10 − 0.4 × the midterm) / 0.6.
  await expect(
    page.getByRole("listitem").or(page.getByRole("heading", { level: 2 })),
  ).toHaveText([
    /Maths.Focuson .Final exam.12.34/,
    /Chemistry.Watch.*9.34/,
    /Physics.Watch.*7.17/,
    /Spanish.Watch.*5.34/,
    "Teaching units",
    /Sciences.Watch.*9.25/,
    /Languages.Watch.*0.34/,
    "Nothing left to grade",
    /English.RelaxPassed, 13.00/,
  ]);
  await student.open(names.english);
  await student.expectCard("Subject average", "13.00");
  await student.press("action.back");
  await expect(page.getByRole("heading", { level: 1 })).toContainText(
    "Priorities",
  );
});

test("a target is set and cleared from the Year card, and has its line beside the pass's", async ({
  student,
  page,
}) => {
  await student.launch([fullYear(names)]);
  await student.press("target.set");
  await student.fill({ "rule.target": "9" });
  await student.press("action.save");
  await expect(page.getByRole("alert")).toHaveText(
    "It cannot be under the pass mark of 10.",
  );
  await student.saveSheet({ "rule.target": "14" });
  await student.open(names.physics);
  await student.expectCard("Passed", "7.17", "13.84");
  await student.tab("Rules");
  await expect(student.field("rule.target")).toHaveValue("14");
  await expect(student.button("Save")).toBeDisabled();

  await student.tab("Year");
  await student.press("action.back");
  await student.press("target.current", { target: 14 });
  await student.saveSheet({ "rule.target": "" });
  await expect(student.button(student.t("target.set"))).toBeVisible();
  await expect(student.card).not.toContainText("14");
});

test("where there are no terms, a target is one more band of the diploma", async ({
  student,
}) => {
  await student.launch([pauYear(names)]);
  await student.press("target.set");
  await student.saveSheet({ "rule.target": "6.5" });
  await student.openExam("PAU, nota de acceso");
  // 0.6 × 8 + 0.4 × (3 + 5.5) / 2
  await expect(bandRows(student).nth(2)).toHaveText(
    containing("Target (6.5)Needs 5.50"),
  );
});

test("an imagined grade reaches the year at once, shows the real one, and clears in one tap", async ({
  student,
}) => {
  await openMaths(student, [assessment("Quiz", 8)]);
  await student.open("Quiz");
  await student.saveSheet({ "field.imaginedGrade": "13" });
  await expect(student.row("Quiz")).toContainText(
    /13\s\/\s20.*Real grade: 8\s\/\s20/,
  );
  await student.tab("Year");
  await student.expectCard(
    "Year average",
    "13.00",
    "Simulated",
    "Real only: 8.00",
  );
  await expect(student.row("S1")).toContainText("Simulated");
  await expect(student.row("Maths")).toHaveAccessibleName(/Simulated/);

  await student.open("Maths");
  await student.press("grade.clearImagined", { name: "Quiz" });
  await expect(student.card).not.toContainText("Simulated");
  await student.expectCard("8.00");
});

test("weights short of 100 % can take their proportions, or the missing weight", async ({
  student,
  page,
}) => {
  await openMaths(student, [
    assessment("Quiz", 6, { weight: 5 }),
    assessment("Oral", 14, { weight: 5 }),
  ]);
  await student.choose("Percentages");
  await student.press("mode.useProportions", { percentages: "50% · 50%" });
  await expect(student.row("Oral")).toContainText("50%");
  await student.press("action.undo");
  await student.press("mode.addMissing", { missing: "90%" });
  await expect(student.row("Assessment 3")).toContainText("90%");
  await expect(page.getByRole("alert")).toBeHidden();
});

test("a row at 10.00 that fails says by how little", async ({ student }) => {
  await openMaths(student, [assessment("Exam", 9.996)]);
  for (const tab of ["Year", "Priorities"]) {
    await student.tab(tab);
    await expect(student.row("Maths")).toContainText(
      /Failed.*10.00.*Just under 10 \(9.996\)/,
    );
  }
});
