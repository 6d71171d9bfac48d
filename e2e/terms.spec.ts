// A pupil's next test, the end of a term, and what the next period starts with.
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import { expectIn, systemRow } from "./support/newcomer";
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

const NEXT_TEST = "To pass: 9.50 on your next test.";

test("with one grade in each subject, Priorities ranks them by their next test", async ({
  student,
}) => {
  await student.launch([october()]);
  await student.tab("Priorities");
  await expectIn(student.row("Maths"), "Watch", "9.50", "on your next test");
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

test("ending it from Priorities offers to exclude what is ungraded, and reopening it takes that back", async ({
  student,
}) => {
  await student.launch([october(assessment("Oral", null))]);
  await student.tab("Priorities");
  await student.press("term.end", { name: "T1" });
  await student.press("term.await");
  await expectIn(student.row("Art"), "5.00", "on Oral");
  await expect(student.text(/next test/)).toHaveCount(0);

  await student.press("action.undo");
  await expectIn(student.row("Maths"), "on your next test");
  await student.press("term.end", { name: "T1" });
  await student.press("term.exclude");
  await expect(student.text("on Oral")).toBeHidden();
  await expect(student.button("Add term")).toBeVisible();
  await student.open("Art");
  await expectIn(student.row("Oral"), "Does not count");

  await student.tab("Year");
  await student.open("T1");
  await student.press("term.reopen");
  await student.open("Art");
  await student.expectCard("To pass: 5.00 on Oral.");
});

test("a term that a later one has overtaken can still be ended, to leave out what is ungraded", async ({
  student,
}) => {
  const profile = october(assessment("Oral", null));
  profile.children.push(
    period("T2", [subject("Art", [assessment("Test", 9)])]),
  );
  await student.launch([profile]);
  await student.open("T1");
  await student.press("term.end", { name: "T1" });
  await student.press("term.exclude");
  await student.expectCard("12.75", "on the grades entered");
});

test("a semester is never offered an end", async ({ student }) => {
  const maths = subject("Maths", [
    assessment("Test", 12),
    assessment("Exam", null),
  ]);
  await student.launch([
    year("L2", [period("S1", [unit("Sciences", [maths])])]),
  ]);
  await student.tab("Priorities");
  await expectIn(student.row("Maths"), "on Exam");
  await expect(student.text(/as over/)).toHaveCount(0);
});

test.describe("once a term is over", () => {
  const named = (student, name) => student.row(name).first();

  test.beforeEach(async ({ student }) => {
    const tests = ["Algebra", "Geometry", "Vectors", "Series", "Graphs"];
    const groups = [
      { id: "written", name: "Written", weight: 2 },
      { id: "oral", name: "Oral", weight: 1 },
    ];
    const term = period("T1", [
      subject(
        "Maths",
        tests.map((name) => assessment(name, 11)),
      ),
      subject("History", [assessment("Empires", 12)], { groups }),
      subject(
        "Art",
        [
          assessment("Folder", 12, { weight: 40 }),
          assessment("Show", 14, { weight: 60 }),
        ],
        { weightMode: "percent" },
      ),
    ]);
    await student.launch([
      year("Seconde", [{ ...term, isOver: true }], { type: "secondary" }),
    ]);
  });

  test('"Add a grade" offers the next, with the same subjects, groups and percentages, and no other test', async ({
    student,
    page,
  }) => {
    await expect(student.periodToAdd).toBeVisible();
    await expect(student.text("Subjects over the year")).toBeHidden();
    await student.press("add.grade");
    await student.add("term");
    await student.tap(named(student, "Maths"));
    await expectIn(student.sheet, "Term 2 › Maths");
    await student.saveSheet({ "field.realGrade": "6" });
    for (const [name, rows] of [
      ["History", [/Written.*2/, /Oral.*1/]],
      ["Art", [/Folder.*40%.*—/, /Show.*60%.*—/]],
      ["Maths", [/Assessment 1/]],
    ]) {
      await student.tab("Year");
      await student.tap(named(student, name));
      await expect(page.getByRole("listitem")).toHaveText(rows);
    }
    await student.expectCard("To pass: 14.00 on your next test.");
  });

  test("the next one starts empty if the pupil says so", async ({
    student,
    page,
  }) => {
    await student.press("add.term");
    await student.tap(
      page.getByRole("switch", { name: "Start with the subjects of" }),
    );
    await student.saveSheet();
    await expect(student.button("Add subject")).toBeVisible();
    await student.open("Term 2");
    await student.expectCard("Add your first subject");
  });

  test("a copy's blanks take a scale that has changed since", async ({
    student,
  }) => {
    await student.tab("Rules");
    await student.tap(systemRow(student));
    await student.saveSheet({ "rules.scale": "10" });
    await student.tab("Year");
    await student.add("term");
    await student.open("Term 2", "Art");
    await expectIn(student.row("Folder"), "— / 10");
  });
});

test("an empty semester that starts as a copy takes the first one's weight", async ({
  student,
}) => {
  const law = unit("Law", [subject("Torts", [assessment("Exam", 11)])]);
  await student.launch([
    year("L2", [{ ...period("S1", [law]), weight: 30 }, period("S2", [])]),
  ]);
  await student.open("S2");
  await student.press("copy.period", { name: "S1" });
  await expect(student.field("field.weight.period")).toHaveValue("30");
  await student.saveSheet();
  await student.press("action.back");
  await student.expectCard("To pass: 9.00 on S2 › Torts › Exam.");
});
