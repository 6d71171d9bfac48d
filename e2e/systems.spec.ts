import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import {
  addUnits,
  bandRows,
  enterPeriod,
  expectAlert,
  expectIn,
  install,
  openEmptyExam,
  systemRow,
} from "./support/newcomer";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

test.describe("in China", () => {
  test.use({ locale: "zh-CN" });

  test("85 is a grade, and the pass is 60", async ({ student }) => {
    await install(student, "zh", "university");
    await enterPeriod(student, "semester");
    await addUnits(
      student,
      ["数学", "4", "85"],
      ["物理", "4", "60"],
      ["英语", "4", "59"],
    );
    await expectIn(
      student.row("数学"),
      "85.00",
      student.status("passed", "course"),
    );
    await expectIn(student.row("物理"), student.status("passed", "course"));
    await expectIn(student.row("英语"), student.status("failed", "course"));
  });

  test("the bands have their Chinese names", async ({ student }) => {
    await install(student, "zh", "secondary");
    await openEmptyExam(student);
    await student.add("paper");
    await expect(bandRows(student)).toContainText([
      /及格.*60/,
      /中等.*70/,
      /良好.*80/,
      /优秀.*90/,
    ]);
  });
});

test.describe("a year of units", () => {
  const unitWith = (name, ects, grade) =>
    unit(name, [subject("Course", [assessment("Exam", grade)])], {
      weight: ects,
    });

  test.beforeEach(({ student }) =>
    student.launch([
      year("L1", [
        period("S1", [unitWith("Law", 20, 11)]),
        period("S2", [unitWith("History", 10, 8.5)]),
      ]),
    ]),
  );

  test("weighs its semesters by their units, from a switch in Rules", async ({
    student,
  }) => {
    const weights = student.text(/×/);
    await student.edit("S1");
    await student.press("action.more");
    await student.saveSheet({ "field.weight.period": "3" });
    await student.press("action.back");
    await student.expectCard("10.38");
    await expect(weights).toHaveCount(2);
    await student.tab("Rules");
    await student.press("rules.more");
    await student.flip("rule.weighByUnits");
    await student.saveRules();
    await student.tab("Year");
    await student.expectCard("10.17");
    await expect(weights).toHaveCount(0);
  });

  test("shows a unit's coefficient field when asked, and saves it beside the ECTS", async ({
    student,
  }) => {
    await student.open("S1");
    await student.press("add.unit");
    await expect(student.field("field.weight.subject")).toBeHidden();
    await student.press("action.more");
    await student.saveSheet({
      "field.name": "Latin",
      "field.weight.unit": "18",
      "field.weight.subject": "12",
    });
    await expectIn(student.row("Latin"), "18 ECTS · × 12");
    await expectIn(student.row("Law"), "20 ECTS · weighs its credits");
    await student.edit("Law");
    await expectIn(
      student.sheet,
      "With no coefficient, it weighs its credits.",
    );
  });
});

test.describe("in Algeria", () => {
  test.use({ locale: "ar-DZ" });

  test("the forms ask for a unit's coefficient and a subject's credits", async ({
    student,
  }) => {
    const { t } = student;
    await install(student, "ar", "university");
    await enterPeriod(student, "semester");
    await student.add("unit", {
      "field.name": "UEF",
      "field.weight.unit": "18",
      "field.weight.subject": "9",
    });
    await student.open("UEF");
    for (const [name, grade] of [
      ["تحليل", "١٢"],
      ["جبر", "٤"],
    ]) {
      await student.add("unitSubject", {
        "field.name": name,
        "field.overallGrade": grade,
        "field.credits": "9",
      });
    }
    await student.press("action.back");
    await student.expectCard(t("result.credits", { earned: 9, count: 18 }));
    await student.tab("Rules");
    await expect(student.field("rule.creditsToMoveUp")).toHaveValue("30");
  });
});

for (const [system, bands] of [
  ["spain", ["Suficiente (5)", "Bien (6)", "Notable (7)", "Sobresaliente (9)"]],
  ["germanySix", ["Pass (4.49)"]],
]) {
  test(`the bands of ${system} are its own`, async ({ student }) => {
    await install(student, "en", "secondary", system);
    await openEmptyExam(student);
    await student.add("paper");
    await expect(bandRows(student)).toHaveText(bands.map(containing));
  });
}

test.describe("where lower is better", () => {
  test.beforeEach(async ({ student }) => {
    await install(student, "en", "secondary", "germanySix");
    await enterPeriod(student, "term");
    await student.add("subject", { "field.name": "Maths" });
    await student.open("Maths");
    await student.add("assessment", { "field.realGrade": "5" });
    await student.add("assessment", {
      "field.name": "Final",
      "field.weight.subject": "3",
    });
  });

  test("the editor has no maximum, and refuses what is no grade", async ({
    student,
  }) => {
    await student.open("Final");
    await expect(student.field("field.weight.subject")).toBeVisible();
    await expect(student.field("field.maxScore")).toBeHidden();
    for (const grade of ["0.7", "6.5"]) {
      await student.fill({ "field.realGrade": grade });
      await student.press("action.save");
      await expectAlert(
        student,
        "Type a grade from 1, the best, to 6, the worst.",
      );
    }
  });

  test("the slider runs from 6 to 1, and the gap is in words", async ({
    student,
  }) => {
    const slider = student.page.getByRole("slider");
    await student.open("Final");
    await expect(student.sheet).toContainText("passes up to 4.32");
    await slider.press("Home");
    await expect(student.field("field.imaginedGrade")).toHaveValue("6");
    await student.saveSheet();
    await student.expectCard("5.75", "Real only: 5.00");
    await student.open("Final");
    await slider.press("End");
    await expect(student.field("field.imaginedGrade")).toHaveValue("1");
    await student.saveSheet();
    await student.expectCard("2.00", "Passed", "Real only: 5.00");
  });

  test("Rules says better and worse", async ({ student }) => {
    await student.tab("Rules");
    await student.tap(systemRow(student));
    await expectIn(student.sheet, "The worst grade. The best is 1.");
    await student.press("action.close");
    await student.fill({ "rule.floorGrade": "3" });
    await expectAlert(
      student,
      "It cannot be better than the pass mark of 4.49.",
    );
    await student.fill({ "rule.floorGrade": "5", "rule.target": "4.5" });
    await expectAlert(
      student,
      "It cannot be worse than the pass mark of 4.49.",
    );
    await student.fill({ "rule.target": "", "rule.passThreshold": "6" });
    await expectAlert(student, "It must be better than 6.");
  });
});
