// A target above the pass, and an assessment's own minimum.
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import { expectWhy } from "./support/reading";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

const withMaths = (assessments, fields?) => [
  year("L2", [
    period("S1", [unit("Sciences", [subject("Maths", assessments, fields)])]),
  ]),
];

async function setTarget(student, target, current?) {
  await student.press(current ? "target.current" : "target.set", {
    target: current,
  });
  await student.saveSheet({ "rules.target": target });
}

test("a target set from the Year card takes the line of what is ahead, and changes no status", async ({
  student,
}) => {
  const line = /For your target, you need 12.92 on .*Exam/;
  await student.launch(
    withMaths([assessment("Quiz", 11.08), assessment("Exam", null)]),
  );
  await setTarget(student, "12");
  await expect(student.card).toContainText(line);
  for (const name of ["S1", "Sciences", "Maths"]) {
    await student.open(name);
    await student.expectCard("11.08", "Passed");
    await expect(student.card).toContainText(line);
  }
  await expectWhy(student, "To pass, you need 8.92 on Exam.");
  await student.tab("Rules");
  await expect(student.field("rules.target")).toHaveValue("12");
  await expect(student.button("Save")).toBeDisabled();
});

test("Priorities follows the target, until that is cleared", async ({
  student,
}) => {
  await student.launch(
    withMaths([
      assessment("Quiz", 16, { weight: 2 }),
      assessment("Exam", null),
    ]),
  );
  await setTarget(student, "17");
  await student.tab("Priorities");
  const maths = student.row("Maths");
  await expect(maths).toContainText("Focus");
  await expect(maths).toContainText(
    containing("For your target, you need 19.00 on Exam."),
  );

  await student.tab("Year");
  await setTarget(student, "", 17);
  await expect(student.card).not.toContainText("For your target");
  await student.tab("Priorities");
  await expect(maths).toContainText(/Relax.*secured/);
});

test("a target under the pass mark or over the scale is refused", async ({
  student,
  page,
}) => {
  await student.launch(withMaths([assessment("Quiz", 11)]));
  await student.press("target.set");
  for (const [target, message] of [
    ["9", "It cannot be under the pass mark of 10."],
    ["21", "It cannot be above the scale of 20."],
  ]) {
    await student.fill({ "rules.target": target });
    await student.press("action.save");
    await expect(page.getByRole("alert")).toHaveText(message);
  }
  await student.saveSheet({ "rules.target": "12" });
  await student.expectCard("Passed", "Your target is not reached.");
});

test("an exam with a minimum of 8 needs 8.00, and under it blocks every level by name", async ({
  student,
}) => {
  await student.launch(
    withMaths(
      [
        assessment("Coursework", 15, { weight: 85 }),
        assessment("Exam", null, { weight: 15 }),
      ],
      { weightMode: "percent" },
    ),
  );
  await student.open("S1", "Sciences", "Maths");
  await student.expectCard("Its own pass is secured.");
  await student.open("Exam");
  await expect(student.rung("course")).toContainText("passes with any mark");
  await student.press("field.addMinimum");
  await student.fill({ "field.minimum": "8" });
  await expect(student.rungs).toContainText(Array(4).fill("passes from 8.00"));
  await student.saveSheet();
  await student.expectCard("To pass, you need 8.00 on Exam.");
  await expectWhy(student, "Exam must reach the required 8.");
  await expect(student.row("Exam")).toContainText("Minimum 8");

  await student.open("Exam");
  await student.saveSheet({ "field.realGrade": "7.99" });
  await student.expectCard(
    "13.95",
    "Minimum missed",
    "Minimum of 8 missed: Exam.",
  );
  await student.tab("Year");
  await student.expectCard(
    "Year average",
    "Minimum missed",
    "Minimum of 8 missed: Maths › Exam.",
  );
});
