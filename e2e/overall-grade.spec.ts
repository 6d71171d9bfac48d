// A subject or a unit with nothing under it: its overall grade, and the copy of another's assessments.
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import { expectAlert, expectIn, toggle } from "./support/newcomer";
import { expect, test } from "./support/test";

const OVERALL = "Overall grade";

test.use({ viewport: { width: 375, height: 667 } });

test.beforeEach(async ({ student }) => {
  const maths = subject("Maths", [
    assessment("Test", 11, { minimum: 8 }),
    assessment("Final", 13),
  ]);
  const units = [
    unit("Sciences", [maths, subject("Latin", [])]),
    unit("Law", []),
  ];
  await student.launch([year("L2", [period("S1", units)])]);
  await student.open("S1");
});

for (const [level, path, child, gradeField] of [
  ["course", ["Sciences", "Latin"], "assessment", "field.realGrade"],
  ["unit", ["Law"], "course", "field.overallGrade"],
]) {
  test.describe(`the overall grade of a ${level}`, () => {
    test.beforeEach(({ student }) => student.open(...path));

    test("is imagined, typed later, and corrected in either sheet", async ({
      student,
    }) => {
      await student.open(OVERALL);
      await student.tap(student.rung(level));
      await student.saveSheet();
      await student.expectCard("10.00", "Simulated");

      await student.press("action.edit", { name: path.at(-1) });
      await student.fill({ "field.overallGrade": "6" });
      await expect(student.field("field.imaginedGrade")).toHaveValue("");
      await student.saveSheet();
      await student.expectCard("6.00", "Failed");

      await student.open(OVERALL);
      await student.saveSheet({ "field.realGrade": "16" });
      await student.expectCard("16.00", "Passed");
      await expectIn(student.row(OVERALL), "16 / 20");
    });

    test(`gives way to its first ${child}, with notice and Undo`, async ({
      student,
    }) => {
      await student.open(OVERALL);
      await student.saveSheet({ "field.realGrade": "9" });
      await student.press(`add.${child}`);
      await expect(
        student.text("This replaces the overall grade, 9."),
      ).toBeInViewport({ ratio: 1 });
      await student.saveSheet({ [gradeField]: "6" });
      await student.expectCard("6.00");
      await student.press("action.undo");
      await expectIn(student.row(OVERALL), "9 / 20");

      await student.add(child, { [gradeField]: "6" });
      await student.add(child, { [gradeField]: "14" });
      await student.expectCard("10.00");
      await expect(student.row(OVERALL)).toBeHidden();
    });
  });
}

test.describe('"Same assessments as"', () => {
  const MODEL = { name: "Maths" };
  const gradeOf = (student, name) => student.field("field.gradeOf", { name });

  test("drops no typed grade, whichever way it is flipped", async ({
    student,
  }) => {
    await student.open("Sciences");
    await student.press("add.course");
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
    await student.open("Sciences", "Latin");
    await student.press("copy.subject", MODEL);
    await expect(toggle(student, "copy.subject", MODEL)).toBeChecked();
    await gradeOf(student, "Test").fill("7");
    await gradeOf(student, "Final").fill("15");
    await student.saveSheet();
    await student.expectCard("11.00", "Passed");
    await expectIn(student.row("Test"), "7 / 20", "Coefficient 1");
    await expect(student.button("Same assessments as Maths")).toBeHidden();
  });
});
