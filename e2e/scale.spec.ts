// The scale's sheet, and the Undo that follows it.
import { OFFER_MS } from "@/constants/defaults";
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import {
  addSubject,
  changeSystem,
  chooseSystem,
  enterPeriod,
  expectAlert,
  expectIn,
  expectSystem,
  install,
  radio,
  storedProfiles,
  systemRow,
} from "./support/newcomer";
import { containing, exactly } from "./support/student";
import { expect, test } from "./support/test";

const MARKS = [
  assessment("Exam", 11),
  assessment("Essay", 10),
  assessment("Quiz", 7, { maxScore: 10 }),
];

const law = (rules = {}, ownRules = {}) =>
  year(
    "Law",
    [period("S1", [unit("U1", [subject("Maths", MARKS)], ownRules)])],
    { rules },
  );

const changes = ({ sheet }) => sheet.getByRole("listitem");

test.use({ viewport: { width: 375, height: 667 } });

test("a typed scale lists what it changes, in view, before it is saved", async ({
  student,
}) => {
  await student.launch([law({ floorGrade: 7.77 }, { passThreshold: 11.5 })]);
  await student.tab("Rules");
  const before = await student.stored();
  await student.tap(systemRow(student));
  await student.tap(student.field("rules.scale"));
  await student.page.keyboard.type("100");
  await expect(changes(student)).toHaveText(
    [
      "Year average: from 11.67 / 20 (Passed so far) to 58.33 / 100 (Passed so far)",
      "Grade scale: from 20 to 100",
      "Pass mark: from 10 to 50",
      "Floor grade: from 7.77 to 38.85",
      "Own pass mark (U1): from 11.5 to 57.5",
    ].map(exactly),
  );
  await expect(changes(student).first()).toBeInViewport({ ratio: 1 });
  expect(await student.stored()).toBe(before);
  await student.saveSheet();
  await expect(student.field("rule.passThreshold")).toHaveValue("50");
  await expect(student.button("Save")).toBeDisabled();
  await student.tab("Year");
  await student.expectCard("58.33 / 100", "Passed");
});

test("a system names the switches that it resets, and each maximum that moves", async ({
  student,
}) => {
  await student.launch([law()]);
  await student.tab("Rules");
  await chooseSystem(student, "hundred");
  await expectIn(student.sheet, "Between courses: from On to Off");
  await student.choose("My grades were already out of 100");
  await expect(changes(student).last()).toHaveText(
    exactly(
      "These keep their numbers, and become out of 100: S1 › U1 › Maths › Exam S1 › U1 › Maths › Essay",
    ),
  );
  await student.saveSheet();
  await student.tab("Year");
  await student.open("Maths");
  await expectIn(student.row("Exam"), "11 / 100");
  await expectIn(student.row("Quiz"), "7 / 10");
});

test("the system in use, chosen again or after another, offers no change", async ({
  student,
}) => {
  await student.launch([law({ passThreshold: 11 })]);
  await student.tab("Rules");
  const before = await student.stored();
  await chooseSystem(student, "spain");
  await expect(student.button("Save")).toBeEnabled();
  await chooseSystem(student, "twenty");
  await expect(student.sheet.getByRole("radio")).toHaveCount(0);
  await expect(student.button("Save")).toBeDisabled();

  await chooseSystem(student, "hundred");
  await student.press("action.close");
  await expectSystem(student, "twenty");
  expect(await student.stored()).toBe(before);
});

test("typed rules are saved or discarded before the sheet opens", async ({
  student,
}) => {
  await student.launch([law()]);
  await student.tab("Rules");
  await student.fill({ "rule.passThreshold": "12" });
  await student.tap(systemRow(student));
  await expectAlert(student, student.t("rules.saveFirst"));
  await expect(student.sheet).toBeHidden();
  await student.press("action.discard");
  await expect(student.page.getByRole("alert")).toBeHidden();
  await student.tap(systemRow(student));
  await expect(student.sheet).toBeVisible();
});

test("a pass mark that was typed and put back follows the scale too", async ({
  student,
}) => {
  await student.launch([law()]);
  await student.tab("Rules");
  await student.fill({ "rule.passThreshold": "12" });
  await student.fill({ "rule.passThreshold": "10" });
  await chooseSystem(student, "spain");
  await student.saveSheet();
  await expect(student.field("rule.passThreshold")).toHaveValue("5");
  await expect(student.button("Undo")).toBeVisible();
});

test.describe("Undo", () => {
  test("gives the same profile back, from another tab too", async ({
    student,
  }) => {
    await student.launch([law({ passThreshold: 11, target: 14 })]);
    await student.expectCard("11.67");
    const before = await storedProfiles(student);
    await changeSystem(student, "spain");
    await student.tab("Year");
    await student.expectCard("5.83");
    await student.press("action.undo");
    await student.expectCard("11.67", "Passed");
    await expect(student.button("Undo")).toBeHidden();
    expect(await storedProfiles(student)).toEqual(before);
  });

  test("lapses at the next edit, typed or saved, and with time", async ({
    student,
    page,
  }) => {
    const undo = student.button("Undo");
    await page.clock.install();
    await student.launch([law()]);
    await changeSystem(student, "spain");
    await expect(undo).toBeVisible();
    await student.fill({ "rule.floorGrade": "3" });
    await expect(undo).toBeHidden({ timeout: OFFER_MS / 4 });
    await student.press("action.discard");

    await changeSystem(student, "hundred");
    await student.tab("Year");
    await student.tap(student.periodToAdd);
    await expect(undo).toBeVisible();
    await student.saveSheet();
    await expect(undo).toBeHidden({ timeout: OFFER_MS / 4 });

    await changeSystem(student, "twenty");
    await expect(undo).toBeVisible();
    await page.clock.runFor(OFFER_MS);
    await expect(undo).toBeHidden({ timeout: OFFER_MS / 4 });
  });
});

test.describe("in Spain", () => {
  test.use({ locale: "es-ES" });

  test("a 7 typed on the wrong scale passes without retyping, even once converted", async ({
    student,
  }) => {
    const { t, status } = student;
    await install(student, "es", "secondary", "twenty");
    await enterPeriod(student, "term");
    await addSubject(student, "Lengua", "7");
    await changeSystem(student, "spain");
    await student.tab("Year");
    await student.expectCard("3,50", status("failed", "term"));

    await changeSystem(student, "twenty");
    await chooseSystem(student, "spain");
    await expect(radio(student, t("rescale.convert"))).toBeChecked();
    await student.tap(radio(student, t("rescale.keep", { scale: 10 })));
    await expect(changes(student).first()).toContainText(
      containing("7,00 / 10"),
    );
    await student.saveSheet();
    await student.tab("Year");
    await student.expectCard("7,00", status("passed", "term"));
    await student.open("Lengua");
    await expectIn(student.row(t("field.overallGrade")), "7 / 10");
  });
});

test.describe("grades that were already on the new scale", () => {
  const school = (grade: number, rules = {}, fields = {}) =>
    year(
      "School",
      [period("T1", [subject("History", [assessment("Test", grade, fields)])])],
      { type: "secondary", rules },
    );

  test("one that does not fit is refused by name, and the next scale asks afresh", async ({
    student,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await student.launch([school(14)]);
    await student.tab("Rules");
    await chooseSystem(student, "spain");
    await student.choose("My grades were already out of 10");
    await expectAlert(
      student,
      "T1 › History › Test has 14, which does not fit out of 10. Change it first.",
    );
    await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
    await expect(student.button("Save")).toBeDisabled();

    await chooseSystem(student, "hundred");
    await expect(radio(student, "Convert my grades")).toBeChecked();
    await expect(student.button("Save")).toBeEnabled();
  });

  test("5 / 5 is refused by name, since a German scale would make it the worst grade", async ({
    student,
  }) => {
    await student.launch([school(5, {}, { maxScore: 5 })]);
    await student.tab("Rules");
    await chooseSystem(student, "germanySix");
    await expectAlert(student, "T1 › History › Test is out of 5,");
    await expect(student.button("Save")).toBeDisabled();
  });

  test("are the only way to a scale where lower is better", async ({
    student,
  }) => {
    await student.launch([school(2, { target: 14 })]);
    await student.tab("Rules");
    await chooseSystem(student, "germanySix");
    await expectIn(
      student.sheet,
      student.t("rescale.keepOnlyHint"),
      "Target: from 14 to None",
    );
    await expect(student.sheet.getByRole("radio")).toHaveCount(0);
    await student.saveSheet();
    await expect(student.field("rule.passThreshold")).toHaveValue("4.49");
    await student.tab("Year");
    await student.expectCard("2.00", "Passed");
  });
});
