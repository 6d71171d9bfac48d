import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import {
  addSubject,
  addUnits,
  chooseSystem,
  enterPeriod,
  expectAlert,
  expectIn,
  install,
  openEmptyExam,
  radio,
  toggle,
} from "./support/newcomer";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

test.describe("in Spain", () => {
  test.use({ locale: "es-ES" });

  test("a first 7 passes", async ({ student }) => {
    await install(student, "es", "university");
    await student.enterSubject();
    await student.add("assessment", { "field.realGrade": "7" });
    await student.expectCard(
      "7,00",
      student.t("result.outOf", { scale: 10 }),
      student.t("status.course.passed"),
    );
  });

  test("a 7 typed on the wrong scale passes without retyping", async ({
    student,
  }) => {
    const { t, page } = student;
    await install(student, "es", "secondary", "twenty");
    await enterPeriod(student, "term");
    await addSubject(student, "Lengua", "7");
    await student.expectCard("7,00", t("status.term.failed"));
    await student.tab("Rules");
    await chooseSystem(student, "spain");
    const preview = page.getByRole("group", { name: t("rules.preview") });
    await expect(radio(student, t("rescale.convert"))).toBeChecked();
    await expect(preview).toContainText(containing("3,50 / 10"));
    await student.tap(radio(student, t("rescale.keep", { scale: 10 })));
    await expect(preview).toContainText(containing("7,00 / 10"));
    await student.saveRules();
    await student.tab("Year");
    await student.expectCard("7,00", t("status.term.passed"));
    await student.open("Lengua");
    await expectIn(student.row(t("default.overallGrade")), "7 / 10");
  });
});

test.describe("in China", () => {
  test.use({ locale: "zh-CN" });

  test("85 is a grade, and the pass is 60", async ({ student }) => {
    const { t } = student;
    await install(student, "zh", "university");
    await enterPeriod(student, "semester");
    await addUnits(
      student,
      ["数学", "4", "85"],
      ["物理", "4", "60"],
      ["英语", "4", "59"],
    );
    await expectIn(student.row("数学"), "85.00", t("status.unit.passed"));
    await expectIn(student.row("物理"), t("status.unit.passed"));
    await expectIn(student.row("英语"), t("status.unit.failed"));
  });

  test("the bands have their Chinese names", async ({ student, page }) => {
    await install(student, "zh", "secondary");
    await openEmptyExam(student);
    await expect(page.getByRole("listitem")).toContainText([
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

  test("counts its credits, so far once a unit has no grade", async ({
    student,
  }) => {
    await student.expectCard("Credits earned: 20 of 30.");
    await student.open("S1");
    await student.add("unit", { "field.weight.unit": "5" });
    await student.expectCard(
      student.t("credits.soFar", { earned: 20, entered: 25 }),
    );
  });

  test("weighs its semesters by their units, from a switch in Rules", async ({
    student,
  }) => {
    const weights = student.text(student.t("weight.period", { weight: 1 }));
    await student.expectCard("9.75");
    await expect(weights).toHaveCount(2);
    await student.tab("Rules");
    await student.press("rules.moreWeights");
    await student.flip("rules.weighByUnits");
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
    await student.press("field.addCoefficient");
    await student.saveSheet({
      "field.name": "Latin",
      "field.weight.unit": "18",
      "field.weight.subject": "12",
    });
    await expectIn(student.row("Latin"), "18 ECTS · Coefficient 12");
  });
});

const BANDS = {
  twenty: [
    "Pass (10)",
    "Fairly good (12)",
    "Good (14)",
    "Very good (16)",
    "Excellent (18)",
  ],
  spain: ["Suficiente (5)", "Bien (6)", "Notable (7)", "Sobresaliente (9)"],
  hundred: ["Pass (60)", "Average (70)", "Good (80)", "Excellent (90)"],
  italyTen: ["Pass (6)"],
  germanySix: ["Pass (4)"],
  germanyPoints: ["Pass (5)"],
};

for (const [system, bands] of Object.entries(BANDS)) {
  test(`the bands of ${system} are its own`, async ({ student }) => {
    await install(student, "en", "secondary", system);
    await openEmptyExam(student);
    await expect(student.page.getByRole("listitem")).toHaveText(
      bands.map(containing),
    );
  });
}

test.describe("where lower is better", () => {
  test.beforeEach(async ({ student }) => {
    await install(student, "en", "secondary", "germanySix");
    await enterPeriod(student, "term");
    await addSubject(student, "Maths", "5");
    await student.open("Maths");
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
    await expect(student.sheet).toContainText("passes with 3.66 or better");
    await slider.press("Home");
    await expect(student.field("field.imaginedGrade")).toHaveValue("6");
    await student.saveSheet();
    await student.expectCard("5.75", "0.75 worse, imagined");
    await student.open("Final");
    await slider.press("End");
    await expect(student.field("field.imaginedGrade")).toHaveValue("1");
    await student.saveSheet();
    await student.expectCard("2.00", "Passed", "3.00 better, imagined");
  });

  test("Rules says better and worse", async ({ student }) => {
    await student.tab("Rules");
    await expect(student.text("The worst grade. The best is 1.")).toBeVisible();
    await student.fill({ "rules.floor": "3" });
    await expectAlert(student, "It cannot be better than the pass mark of 4.");
    await student.fill({ "rules.floor": "5", "rules.target": "4.5" });
    await expectAlert(student, "It cannot be worse than the pass mark of 4.");
    await student.fill({ "rules.target": "", "rules.threshold": "6" });
    await expectAlert(student, "It must be better than 6.");
  });
});

test.describe("grades that were already on the new scale", () => {
  test.beforeEach(async ({ student }) => {
    await install(student, "en", "secondary");
    await enterPeriod(student, "term");
    await addSubject(student, "Maths", "2");
  });

  test("one that does not fit is refused by name", async ({ student }) => {
    await addSubject(student, "History", "14");
    await student.page.setViewportSize({ width: 320, height: 568 });
    await student.tab("Rules");
    const before = await student.stored();
    await student.fill({ "rules.scale": "10" });
    await student.tap(radio(student, "My grades were already out of 10"));
    await expectAlert(
      student,
      "History › Overall grade has 14, which does not fit out of 10. Change it first.",
    );
    await expect(student.page.getByRole("alert")).toBeInViewport({ ratio: 1 });
    await expect(student.button("Save")).toBeDisabled();
    expect(await student.stored()).toBe(before);
    await student.tap(radio(student, "Convert my grades"));
    await student.saveRules();
    await student.tab("Year");
    await student.expectCard("4.00", "out of 10", "Failed");
  });

  test("are the only way to a scale where lower is better", async ({
    student,
  }) => {
    await student.tab("Rules");
    await chooseSystem(student, "germanySix");
    await expect(
      radio(student, "My grades were already from 1 to 6"),
    ).toBeChecked();
    await expect(radio(student, "Convert my grades")).toBeHidden();
    await expect(student.field("rules.threshold")).toHaveValue("4");
    await expect(student.field("rules.floor")).toHaveValue("5.5");
    await student.saveRules();
    await student.tab("Year");
    await student.expectCard("2.00", "from 1 to 6", "Passed");
  });

  test("the choice is made afresh after she changes her mind", async ({
    student,
  }) => {
    await student.tab("Rules");
    await chooseSystem(student, "spain");
    await student.tap(radio(student, "My grades were already out of 10"));
    await chooseSystem(student, "hundred");
    await expect(radio(student, "Convert my grades")).toBeChecked();
    await expect(toggle(student, "rules.betweenSubjects")).toBeChecked();
  });
});
