import { tap } from "../scripts/browser/tap";
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import { makeYear } from "../scripts/years/generated";
import {
  ENGLISH_NAMES as names,
  schoolYear,
  universityYear,
} from "../scripts/years/showcase";
import { expectAlert, expectIn, picker } from "./support/newcomer";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

const confirm = (page, name) =>
  tap(page.getByRole("alertdialog").getByRole("button", { name, exact: true }));

async function openMaths(student) {
  await student.launch([universityYear(names)]);
  await student.open(names.maths);
}

test("a grade takes three steps: add, type, save", async ({
  student,
  page,
}) => {
  await student.launch([universityYear(names)]);
  await student.open(names.spanish);
  await student.press("add.assessment");
  await page.keyboard.type("15,5");
  await student.press("action.save");
  await student.expectCard("15.00");
});

test("a unit is edited, reordered, and deleted after a question with its counts", async ({
  student,
  page,
}) => {
  await student.launch([universityYear(names)]);
  await student.open(names.first);
  await student.press("action.editList");
  await student.press("action.edit", { name: names.languages });
  await student.press("action.more");
  await student.saveSheet({
    "field.name": "Tongues",
    "field.weight.unit": "4,5",
    "field.ownThreshold": "15",
  });
  await student.press("action.moveUp", { name: "Tongues" });
  await student.press("action.done");
  await expect(student.row("Tongues")).toContainText(/4.5 ECTS.*Failed/);
  await expect(page.getByRole("button", { name: /ECTS/ })).toHaveText([
    containing("Tongues"),
    containing("Sciences"),
  ]);

  await student.open(names.sciences);
  await student.press("action.edit", { name: names.sciences });
  await student.press("action.delete");
  await expect(page.getByRole("alertdialog")).toContainText(
    /3 subjects.*7 assessments/,
  );
  await confirm(page, "Delete");
  await student.expectCard("Semester average", "14.50");
});

test("bad input gets its message, keeps every value, and is not thrown away unasked", async ({
  student,
  page,
}) => {
  await openMaths(student);
  await student.open(names.test);
  await student.fill({ "field.name": "Resit", "field.maxScore": "5" });
  await student.press("action.save");
  await expect(page.getByRole("alert")).toHaveText(
    "It cannot be above the max score of 5.",
  );
  await expect(student.field("field.realGrade")).toBeFocused();

  await student.press("action.close");
  await confirm(page, "Keep editing");
  await expect(student.field("field.name")).toHaveValue("Resit");
  await student.saveSheet({ "field.maxScore": "10" });
  await student.expectCard("13.00");
});

test("a form keeps “Does not count” under “More”, to which a coefficient of 0 points", async ({
  student,
}) => {
  async function expectUnderMore() {
    await expect(student.field("field.name")).toBeVisible();
    await expect(student.sheet).not.toContainText(
      /Does not count|Own pass mark|Minimum|Weight in the year/,
    );
    await student.press("action.more");
    await expectIn(student.sheet, "Does not count");
  }
  await student.launch([universityYear(names)]);
  for (const name of [names.first, names.sciences, names.physics]) {
    await student.edit(name);
    await expectUnderMore();
    await student.press("action.close");
  }
  await expect(student.button("Add a resit")).toBeHidden();
  await student.open(names.test);
  await expectUnderMore();

  await student.fill({ "field.weight.subject": "0" });
  await student.press("action.save");
  await expectAlert(student, "To leave it out, use “Does not count”");
  await student.flip("counting.excluded");
  await student.saveSheet({ "field.weight.subject": "1" });
  await expectIn(student.row(names.test), "12.5 / 20", "Does not count");
  await student.expectCard("15.33");
});

test("a grade typed as on a report is told what to type, in every grade field", async ({
  student,
}) => {
  async function expectAdvice(field, forWord: string) {
    for (const [typed, advice] of [
      ["14/20", "Type one number, out of 20, such as 14."],
      ["30L", "Type one number, out of 20"],
      ["idoneo", forWord],
      ["bestanden", forWord],
    ]) {
      await field.fill(typed);
      await expectAlert(student, advice);
      await field.fill("");
    }
  }
  const exclude = "switch on “Does not count”";
  await student.launch([universityYear(names)]);
  await student.open(names.first);
  await student.press("add.unit");
  await expectAdvice(
    student.field("field.overallGrade"),
    "choose “Passed without a grade”",
  );
  await student.saveSheet({ "field.name": "Law", "field.overallGrade": "2" });
  await student.open("Law");
  await student.press("add.resit");
  await expectAdvice(
    student.field("field.realGrade"),
    "type the grade that it gets",
  );
  await student.press("action.close");
  await student.press("action.back");

  await student.open(names.sciences);
  await student.press("add.unitSubject");
  await student.flip("copy.subject", { name: names.chemistry });
  await expectAdvice(
    student.field("field.gradeOf", { name: names.lab }),
    exclude,
  );
  await student.saveSheet();
  await student.open(names.chemistry, names.exam);
  await expectAdvice(student.field("field.realGrade"), exclude);
  await expectAdvice(student.field("field.imaginedGrade"), exclude);
});

test.describe('after "Save and add another"', () => {
  test.beforeEach(async ({ student }) => {
    const maths = subject("Maths", [], { weightMode: "percent" });
    await student.launch([year("L2", [period("S1", [unit("U1", [maths])])])]);
    await student.open("Maths");
    await student.press("add.assessment");
  });

  test("the last form's imagined grade does not come back", async ({
    student,
    page,
  }) => {
    await student.saveAndAdd({
      "field.weight.percent": "40",
      "field.imaginedGrade": "18",
      "field.realGrade": "9",
    });
    await page.keyboard.type("1");
    await expect(student.field("field.realGrade")).toHaveValue("1");
    await page.keyboard.press("Backspace");
    await student.saveSheet();
    await expectIn(student.row("Assessment 2"), "— / 20");
    await student.expectCard("9.00");
  });

  test("an exam to come is saved though its values are the suggested ones", async ({
    student,
    page,
  }) => {
    await student.saveAndAdd({
      "field.realGrade": "8",
      "field.weight.percent": "40",
    });
    await expect(student.field("field.weight.percent")).toHaveValue("60");
    await student.tap(student.field("field.weight.percent"));
    await page.keyboard.type("60");
    await student.saveSheet();
    await expectIn(student.row("Assessment 2"), "60%", "— / 20");
    // (10 − 0.4 × 8) / 0.6
    await student.expectCard("To pass: 11.34 on Assessment 2.");
  });

  test("an untouched form says Done, and adds nothing", async ({
    student,
    page,
  }) => {
    await student.saveAndAdd({
      "field.realGrade": "8",
      "field.weight.percent": "40",
    });
    await student.press("action.done");
    await expect(student.sheet).toBeHidden();
    await expect(page.getByRole("listitem")).toHaveText([/Assessment 1/]);
  });
});

test("dated assessments are in date order, and the weighting is a labelled setting under them", async ({
  student,
  page,
}) => {
  const maths = subject("Maths", [
    assessment("Oral", 12),
    assessment("Final", null, { date: "2027-01-20" }),
    assessment("Quiz", 8, { date: "2026-11-12" }),
  ]);
  await student.launch([year("L2", [period("S1", [unit("U1", [maths])])])]);
  await student.open("Maths");
  const setting = page.getByRole("radiogroup", {
    name: "Assessments are weighted by",
  });
  await expect(
    page
      .getByRole("listitem")
      .or(student.text("Assessments are weighted by"))
      .or(setting),
  ).toHaveText([
    /Quiz/,
    /Final/,
    /Oral/,
    /weighted by/,
    "CoefficientsPercentages",
  ]);
});

test("French keeps its space before the colon of joined text", async ({
  student,
}) => {
  await student.launch([universityYear(names)], "fr");
  await student.press("add.grade");
  await expect(student.row("Physics")).toContainText(/\S\s: .Final exam/);
  await student.open("Spanish");
  await student.saveSheet({ "field.realGrade": "15,5" });
  await expect(student.page.getByRole("status")).toContainText(
    containing("Spanish : 15,00"),
  );
});

test("three equal shares are warned of in view, and become coefficients in a tap", async ({
  student,
  page,
}) => {
  const shares = ["Quiz", "Oral", "Essay"].map((name, index) =>
    assessment(name, 10 + index, { weight: 50 }),
  );
  const maths = subject("Maths", shares, { weightMode: "percent" });
  await page.setViewportSize({ width: 375, height: 667 });
  await student.launch([year("L2", [period("S1", [unit("U1", [maths])])])]);
  await student.open("Maths");
  await expectAlert(student, "The weights total 150%");
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  await student.press("mode.useCoefficients");
  await expect(page.getByRole("alert")).toBeHidden();
  await student.expectCard("11.00");
  await expectIn(student.row("Quiz"), "× 50");
});

test("when a keyboard takes half the screen, the focused field and Save stay in view", async ({
  student,
  page,
}) => {
  await openMaths(student);
  await student.open(names.test);
  await student.field("field.maxScore").click();
  await page.setViewportSize({ width: 390, height: 330 });
  await expect(student.field("field.maxScore")).toBeInViewport({ ratio: 1 });
  await expect(student.button("Save")).toBeInViewport({ ratio: 1 });
});

for (const timezoneId of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("a date is picked, stored as a day, and cleared", async ({
      student,
    }) => {
      await openMaths(student);
      await student.open(names.test);
      await student.tap(student.button("Date, 12 Nov"));
      await student.press("date.nextMonth");
      await expect(student.text("December 2026")).toBeVisible();
      await student.sheet
        .getByRole("button", { name: /^(Today, )?1 December 2026$/ })
        .click();
      await student.saveSheet();
      await expect(student.row(names.test)).toContainText(
        containing("· 1 Dec"),
      );
      expect(await student.stored()).toContain("2026-12-01");

      await student.open(names.test);
      await student.tap(picker(student, "field.date"));
      await student.press("date.clear");
      await student.saveSheet();
      await expect(student.row(names.test)).not.toContainText("Dec");
    });
  });
}

test("a swipe with a mouse deletes without opening the editor", async ({
  student,
  page,
}) => {
  await openMaths(student);
  const { y } = await student.row(names.test).boundingBox();
  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(100, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(student.button("Undo")).toBeVisible();
  await expect(student.sheet).toBeHidden();
});

test("past a limit, Add is refused at once, and a long list is virtualised", async ({
  student,
  page,
}) => {
  await student.launch([makeYear([1, 1, 1, 50], 1)]);
  await student.open("Subject 1");
  await student.press("add.assessment");
  await expect(page.getByRole("status")).toContainText(
    "at most 50 assessments",
  );
  await expect(student.sheet).toBeHidden();
  await expect(student.row("Assessment 1")).toBeVisible();
  await expect(student.row("Assessment 50")).toHaveCount(0);
});

test("unsaved rules never pass for saved", async ({ student, page }) => {
  await student.launch([universityYear(names)]);
  await student.tab("Rules");
  await student.fill({ "rule.passThreshold": "13" });
  await expect(student.text("Unsaved changes")).toBeVisible();
  await student.tab("Year");
  await expect(page.getByRole("status")).toHaveText(
    student.t("toast.rulesUnsaved"),
  );
  await student.expectCard("Passed");

  await page.getByRole("tab", { name: "Rules, with unsaved changes" }).click();
  await student.saveRules();
  await expect(student.button("Save")).toBeDisabled();
  await student.tab("Year");
  await student.expectCard("Failed");
});

test("profiles are created, renamed, switched and deleted, and Welcome returns", async ({
  student,
  page,
}) => {
  await openMaths(student);
  await student.tab("Rules");
  await student.fill({ "rule.passThreshold": "13" });
  await student.tab("Settings");
  await student.press("add.profile");
  await student.choose("Secondary school");
  await student.saveSheet({ "field.yearName": "Bac" });
  await student.tab("Settings");
  await student.press("action.edit", { name: "Bac" });
  await student.saveSheet({ "field.yearName": "Terminale" });
  await student.tab("Rules");
  await expect(student.field("rule.passThreshold")).toHaveValue("10");
  await student.tab("Year");
  await expect(student.text("Add your first term")).toBeVisible();

  await student.press("profile.switch");
  await student.choose(names.year);
  await student.expectCard("11.95");

  await student.tab("Settings");
  for (const name of [names.year, "Terminale"]) {
    await student.press("action.edit", { name });
    await student.press("action.delete");
    await confirm(page, "Delete");
  }
  await expect(student.button("Start")).toBeVisible();
});

test("imagined grades are cleared for the active profile only, exam papers included", async ({
  student,
  page,
}) => {
  await student.launch([schoolYear(names), universityYear(names)]);
  await student.tab("Settings");
  await student.press("clear.button");
  await expect(page.getByRole("alertdialog")).toContainText(
    "Clear 1 imagined grade?",
  );
  await confirm(page, "Clear");
  await expect(student.button("Clear all imagined grades")).toBeDisabled();
  await student.choose(names.year);
  await expect(student.button("Clear all imagined grades")).toBeEnabled();
});

test("one imagined grade is cleared in a tap, and Undo brings it back", async ({
  student,
}) => {
  await student.launch([universityYear(names)]);
  await student.open(names.physics);
  await student.press("grade.clearImagined", { name: names.exam });
  await expectIn(student.row(names.exam), "— / 20");
  await student.press("action.undo");
  await expectIn(student.row(names.exam), "15 / 20", "Imagined");
});

test("odd names show as typed, inside sentences too", async ({
  student,
  page,
}) => {
  const name = "{count} $& <b> __proto__ 🎓";
  await student.launch([universityYear(names)]);
  await student.edit(names.maths);
  await student.saveSheet({ "field.name": name });
  await page.reload();
  await student.open(names.sciences);
  await expect(student.row(name)).toBeVisible();
  await student.press("action.why");
  await expectIn(student.sheet, `Offset by the average: ${name} (6.50).`);
});

test("typing replaces a pre-filled value, and loses no key", async ({
  student,
  page,
}) => {
  await student.launch([universityYear(names)]);
  await student.press("add.semester");
  await page.keyboard.type("Summer");
  await student.press("action.more");
  await student.tap(student.field("field.weight.period"));
  await page.keyboard.type("2,5");
  await student.saveSheet();
  await expectIn(student.row("Summer"), "× 2.5");
});

test("a double tap on the editor's Delete can still be undone", async ({
  student,
  page,
}) => {
  await openMaths(student);
  await student.open(names.test);
  await student.button("Delete").click({ trial: true });
  const { x, y } = await student.button("Delete").boundingBox();
  await page.touchscreen.tap(x + 20, y + 30);
  await page.waitForTimeout(100);
  await page.touchscreen.tap(x + 20, y + 30);
  await student.press("action.undo");
  await expect(student.row(names.test)).toBeVisible();
});
