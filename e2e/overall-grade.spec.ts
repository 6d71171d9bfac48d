// A subject or a unit with nothing under it: its overall grade, and the copy of another's assessments.
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import {
  expectAlert,
  expectIn,
  install,
  systemRow,
  toggle,
} from "./support/newcomer";
import { exactly } from "./support/student";
import { expect, test } from "./support/test";

const OVERALL = "Overall grade";

test.use({ viewport: { width: 375, height: 667 } });

async function openInLicence(student, name: string) {
  const maths = subject("Maths", [
    assessment("Test", 11, { minimum: 8 }),
    assessment("Final", 13),
  ]);
  const units = [
    unit("Sciences", [maths, subject("Latin", [])]),
    unit("Law", []),
  ];
  await student.launch([year("L2", [period("S1", units)])]);
  await student.open(name);
}

for (const [level, name, add, gradeField, keptAs] of [
  ["unitSubject", "Latin", "add.assessment", "field.realGrade", OVERALL],
  ["unit", "Law", "add.subjectsToUnit", "field.overallGrade", "Law"],
]) {
  test.describe(`the overall grade of a ${level}`, () => {
    test.beforeEach(({ student }) => openInLicence(student, name));

    test("is imagined, corrected in the editor alone, and counted before a deletion", async ({
      student,
    }) => {
      await student.open(OVERALL);
      await student.tap(student.rung(level));
      await student.saveSheet();
      await student.expectCard("10.00", "Simulated");

      await student.open(OVERALL);
      await student.fill({ "field.realGrade": "6" });
      await expect(student.field("field.imaginedGrade")).toHaveValue("");
      await student.saveSheet();
      await student.expectCard("6.00", "Failed");
      await expectIn(student.row(OVERALL), "6 / 20");

      await student.press("action.edit", { name });
      await expect(student.field("field.name")).toHaveValue(name);
      await expect(student.field("field.overallGrade")).toBeHidden();
      await student.press("action.delete");
      await expectIn(student.page.getByRole("alertdialog"), "1 overall grade");
    });

    test("goes or stays, as the student says, and is untouched if the form is given up", async ({
      student,
    }) => {
      await student.open(OVERALL);
      await student.saveSheet({ "field.realGrade": "9" });
      const before = await student.stored();
      await student.press(add);
      await expectIn(student.sheet, "Keep your overall grade of 9?");
      await student.press("overall.drop");
      await student.fill({ [gradeField]: "6" });
      await student.press("action.close");
      await student.press("action.discard");
      await expectIn(student.row(OVERALL), "9 / 20");
      expect(await student.stored()).toBe(before);

      await student.press(add);
      await student.press("overall.drop");
      await student.saveSheet({ [gradeField]: "6" });
      await student.expectCard("6.00");
      await expect(student.row(OVERALL)).toBeHidden();
      await student.press("action.undo");
      await expect.poll(() => student.stored()).toBe(before);

      await student.press(add);
      await student.fill({ "field.weight.subject": "2" });
      await student.doubleTap(student.button("Keep it"));
      await student.saveAndAdd({ [gradeField]: "6" });
      await student.saveSheet({ [gradeField]: "14" });
      await student.expectCard("9.50");
      await expectIn(student.row(keptAs), "× 2");
      await expect(student.page.getByRole("listitem")).toHaveCount(3);
    });
  });
}

test("an imagined final under an overall grade leaves the real result as it was", async ({
  student,
}) => {
  await install(student, "en", "university");
  await student.add("semester");
  await student.add("unit");
  await student.press("add.unitSubject");
  for (const [name, coefficient, grade] of [
    ["Maths", "2", "7"],
    ["Physics", "3", "15"],
  ])
    await student.saveAndAdd({
      "field.name": name,
      "field.weight.subject": coefficient,
      "field.overallGrade": grade,
    });
  await student.press("action.done");
  await student.expectCard("11.80");

  await student.open("Maths");
  await student.press("add.assessment");
  await student.press("overall.keep");
  await student.saveSheet({
    "field.name": "Final",
    "field.imaginedGrade": "16",
  });
  await student.press("action.back");
  // (2 × 11.5 + 3 × 15) / 5
  await student.expectCard("13.60", "Simulated");
  await student.choose("Real only");
  await student.expectCard("11.80");
});

test("after a change of scale, an overall grade's editor shows what it is out of", async ({
  student,
}) => {
  await openInLicence(student, "Law");
  await student.open(OVERALL);
  await student.saveSheet({ "field.realGrade": "12" });
  await student.tab("Rules");
  await student.tap(systemRow(student));
  await student.saveSheet({ "rules.scale": "10" });
  await student.tab("Year");
  await student.expectCard("6.00 / 10");
  await student.open(OVERALL);
  await expect(student.field("field.maxScore")).toHaveValue("20");
  await expect(student.sheet.getByText(exactly("/ 20"))).toHaveCount(2);
  await student.saveSheet({ "field.realGrade": "8", "field.maxScore": "10" });
  await student.expectCard("8.00 / 10", "Passed");
});

test.describe('"Same assessments as"', () => {
  const MODEL = { name: "Maths" };
  const gradeOf = (student, name) => student.field("field.gradeOf", { name });

  test("drops no typed grade, whichever way it is flipped", async ({
    student,
  }) => {
    await openInLicence(student, "Sciences");
    await student.press("add.unitSubject");
    await student.fill({ "field.overallGrade": "12" });
    await student.flip("copy.subject", MODEL);
    await student.press("action.save");
    await expectAlert(student, "Assessments replace an overall grade.");
    await expect(student.field("field.overallGrade")).toHaveValue("12");

    await student.fill({ "field.overallGrade": "" });
    await gradeOf(student, "Test").fill("15");
    await student.flip("copy.subject", MODEL);
    await student.press("action.save");
    await expectAlert(student, "Empty this grade, or switch");
    await student.flip("copy.subject", MODEL);
    await student.saveSheet();
    await expectIn(student.row("Subject 3"), "15.00");
  });

  test("is offered on an empty subject, and brings no minimum", async ({
    student,
  }) => {
    await openInLicence(student, "Latin");
    await student.press("copy.subject", MODEL);
    await expect(toggle(student, "copy.subject", MODEL)).toBeChecked();
    await gradeOf(student, "Test").fill("7");
    await gradeOf(student, "Final").fill("15");
    await student.saveSheet();
    await student.expectCard("11.00", "Passed");
    await expectIn(student.row("Test"), "7 / 20", "× 1");
    await expect(student.button("Same assessments as Maths")).toBeHidden();
  });
});
