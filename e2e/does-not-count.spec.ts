import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import {
  ENGLISH_NAMES as names,
  algerianYear,
} from "../scripts/years/showcase";
import {
  addUnits,
  expectAlert,
  expectIn,
  install,
  radio,
} from "./support/newcomer";
import { expect, test } from "./support/test";

const licence = (...subjects) =>
  year("L2", [period("S1", [unit("Sciences", subjects, { weight: 4 })])]);

/** Makes the one choice of something that has credits, and comes back to its row. */
async function count(student, name: string, way: string, isInUse = false) {
  await student.edit(name);
  if (!isInUse) await student.press("action.more");
  await student.tap(radio(student, student.t(`counting.${way}`)));
  await student.saveSheet();
  await student.press("action.back");
}

test('"abs" is told what to do, and is saved as no grade once it does not count', async ({
  student,
  page,
}) => {
  await student.launch([licence(subject("Maths", [assessment("Quiz", null)]))]);
  await student.open("Maths", "Quiz");
  await student.fill({ "field.realGrade": "abs" });
  await expectAlert(student, "switch on “Does not count”, under “More”.");
  await student.press("action.more");
  await student.flip("counting.excluded");
  await expect(page.getByRole("alert")).toBeHidden();
  await student.saveSheet();
  await expectIn(student.row("Quiz"), "— / 20", "Does not count");
});

test("an absence stays listed with its grade, and the test to come needs 12", async ({
  student,
}) => {
  await student.launch([
    licence(
      subject("Maths", [
        assessment("Quiz", 8),
        assessment("Missed", 0),
        assessment("Exam", null),
      ]),
    ),
  ]);
  await student.open("Maths", "Missed");
  await student.press("action.more");
  await student.flip("counting.excluded");
  await student.saveSheet();
  await expectIn(student.row("Missed"), "0 / 20", "Does not count");
  await student.expectCard("8.00", "To pass: 12.00 on Exam.");
});

test("a subject that does not count leaves the average and the lists, and can still be opened", async ({
  student,
}) => {
  await student.launch([
    licence(
      subject("Maths", [assessment("Exam", 12)]),
      subject("Sport", [assessment("Run", 2), assessment("Swim", null)]),
    ),
  ]);
  await student.open("Sciences");
  await student.edit("Sport");
  await student.press("action.more");
  await student.flip("counting.excluded");
  await student.saveSheet();
  await student.press("action.back");
  await student.expectCard("12.00", "Passed");
  await expectIn(student.row("Sport"), "Does not count");
  await student.open("Sport");
  await student.expectCard("Does not count");
  await expectIn(student.row("Run"), "2 / 20");

  await student.tab("Year");
  await student.press("add.grade");
  await expect(student.row("Maths")).toBeVisible();
  await expect(student.text(/Sport/)).toHaveCount(0);
  await student.tab("Priorities");
  await expect(student.row("Maths")).toContainText("Relax");
  await expect(student.row("Sport")).toHaveCount(0);
});

test("a unit that is validated without a grade earns its credits, and is asked for nothing", async ({
  student,
}) => {
  await student.launch([licence(subject("Maths", [assessment("Exam", 18)]))]);
  await student.open("S1");
  await addUnits(student, ["Placement", "3"]);
  await student.expectCard("4 of 7 credits");
  await count(student, "Placement", "validated");
  await expectIn(student.row("Placement"), "Passed without a grade");
  await student.expectCard("18.00", "on the grades entered", "7 of 7 credits");
});

test("beside units with a coefficient, one that does not count is not said to weigh its ECTS", async ({
  student,
}) => {
  await student.launch([algerianYear(names)]);
  await student.open(names.second);
  await expectIn(student.row(names.languages), "4 ECTS · weighs its credits");
  await expectIn(
    student.row(names.placement),
    "6 ECTS",
    "Passed without a grade",
  );
});

test.describe("in Algeria", () => {
  test.use({ locale: "ar-DZ" });

  test("a validated placement's 4 credits move the student up, and go when it only does not count", async ({
    student,
  }) => {
    const { t } = student;
    const expectYear = (earned: number, word: string) =>
      student.expectCard(
        t("result.credits", { earned, count: 60 }),
        student.status(word, "universityYear"),
      );
    await install(student, "ar", "university");
    await student.add("semester");
    await student.press("add.unit");
    await student.saveAndAdd({
      "field.weight.unit": "28",
      "field.overallGrade": "10",
    });
    await student.saveSheet({
      "field.weight.unit": "2",
      "field.overallGrade": "2",
    });
    await student.tap(student.periodToAdd);
    await student.saveSheet();
    await student.open(t("default.semester", { position: 2 }));
    await addUnits(student, ["المنهجية", "30"]);
    await student.open("المنهجية");
    await student.press("add.unitSubject");
    await student.saveAndAdd({
      "field.name": "إحصاء",
      "field.overallGrade": "6",
      "field.credits": "26",
    });
    await student.saveSheet({ "field.name": "تربص", "field.credits": "4" });
    await student.tab("Year");
    await expectYear(28, "failed");

    await count(student, "تربص", "validated");
    await expectIn(student.row("تربص"), t("counting.validated"));
    await expectYear(32, "withDebts");
    await count(student, "تربص", "excluded", true);
    await expectYear(28, "failed");
  });
});
