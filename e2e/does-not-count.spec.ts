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
import { addUnits, expectIn } from "./support/newcomer";
import { expectWhy } from "./support/reading";
import { expect, test } from "./support/test";

const licence = (...subjects) =>
  year("L2", [period("S1", [unit("Sciences", subjects, { weight: 4 })])]);

test("an absence stays listed with what she typed, and the test to come needs 12", async ({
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
  await student.open("S1", "Sciences", "Maths", "Missed");
  await student.flip("field.excluded");
  await student.saveSheet();
  await expectIn(student.row("Missed"), "0 / 20", "Does not count");
  await student.expectCard("8.00", "To pass, you need 12.00 on Exam.");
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
  await student.open("S1", "Sciences");
  await student.press("action.edit", { name: "Sport" });
  await student.flip("field.excluded");
  await student.saveSheet();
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
  await expectWhy(student, "Credits earned: 4 of 7.");
  await student.press("action.edit", { name: "Placement" });
  await student.flip("field.excluded");
  await student.flip("field.validated");
  await student.saveSheet();
  await expectIn(student.row("Placement"), "Does not count", "Validated");
  await student.expectCard("18.00", "on the grades entered");
  await expectWhy(student, "Credits earned: 7 of 7.");
});

test("beside units with a coefficient, one that does not count is not said to weigh its ECTS", async ({
  student,
}) => {
  await student.launch([algerianYear(names)]);
  await student.open(names.second);
  await expectIn(student.row(names.languages), "4 ECTS · weighs its ECTS");
  await expectIn(student.row(names.placement), "6 ECTS", "Validated");
});
