// A pupil's next test, and the end of her term.
import { assessment, period, subject, year } from "../scripts/years/builders";
import { expectIn } from "./support/newcomer";
import { expect, test } from "./support/test";

const october = (...toCome) =>
  year(
    "Seconde",
    [
      period("T1", [
        subject("Maths", [assessment("Test", 10.5)]),
        subject("Art", [assessment("Test", 15), ...toCome]),
      ]),
    ],
    { type: "secondary" },
  );

const NEXT_TEST = "To pass, you need 9.50 on your next test.";

test("with one grade in each subject, Priorities ranks them by their next test", async ({
  student,
}) => {
  await student.launch([october()]);
  await student.tab("Priorities");
  await expectIn(student.row("Maths"), "Watch", NEXT_TEST);
  await expect(student.text(/Relax|secured|Nothing left/)).toHaveCount(0);
  await student.open("Maths");
  await student.expectCard("Passed", "so far", NEXT_TEST);
});

test("a term is ended from its own screen in one tap, and can be undone or reopened", async ({
  student,
}) => {
  await student.launch([october()]);
  await student.open("T1");
  for (const wayBack of ["action.undo", "term.reopen"]) {
    await student.press("term.end", { name: "T1" });
    await student.expectCard("12.75", "on the grades entered");
    await student.press(wayBack);
    await student.expectCard("12.75", "so far");
  }
});

test("ending it from Priorities offers to exclude what is ungraded, and otherwise leaves that to come", async ({
  student,
}) => {
  await student.launch([october(assessment("Oral", null))]);
  await student.tab("Priorities");
  await student.press("term.end", { name: "T1" });
  await student.saveSheet();
  await expectIn(student.row("Art"), "To pass, you need 5.00 on Oral.");
  await expect(student.text(/next test/)).toHaveCount(0);

  await student.press("action.undo");
  await expectIn(student.row("Maths"), NEXT_TEST);
  await student.press("term.end", { name: "T1" });
  await student.flip("term.exclude");
  await student.saveSheet();
  await expect(student.text("Where to work first")).toBeHidden();
  await expect(student.button("Add term")).toBeVisible();
  await student.open("Art");
  await expectIn(student.row("Oral"), "Does not count");
});
