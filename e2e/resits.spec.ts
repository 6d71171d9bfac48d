import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import {
  ENGLISH_NAMES as names,
  bacYear,
  italianYear,
} from "../scripts/years/showcase";
import { watchEffort } from "./support/effort";
import { expectIn, scrollTo, scrollToTop } from "./support/newcomer";
import { expectToast } from "./support/reading";
import { expect, test } from "./support/test";

/** Coursework and an exam, half each. */
function licence(coursework, exam, resit?) {
  const maths = subject("Maths", [
    assessment("Coursework", coursework),
    assessment(
      "Exam",
      exam,
      resit === undefined
        ? {}
        : { resit: { realGrade: resit, imaginedGrade: null } },
    ),
  ]);
  return year("L2", [period("S1", [unit("Sciences", [maths])])]);
}

async function openMaths(student, profile, language?) {
  await student.launch([profile], language);
  await student.open("S1", "Sciences", "Maths");
}

test("a resit is out of sight until a result is failed", async ({
  student,
}) => {
  await openMaths(student, licence(8, 12));
  await student.expectCard("Passed");
  await expect(student.text(/resit/i)).toHaveCount(0);
  await student.open("Exam");
  await expect(student.text(/resit/i)).toHaveCount(0);
  await student.saveSheet({ "field.realGrade": "11" });
  await expect(student.button("Add a resit")).toBeInViewport();
});

for (const [choice, need, line] of [
  ["For all of Maths", "10.00", "To pass, you need 10.00 at the resit."],
  ["Exam", "12.00", "To pass, you need 12.00 at the resit (Exam)."],
]) {
  test(`from a failed subject, 3 taps put on its card what a resit needs: ${choice}`, async ({
    student,
    page,
  }) => {
    const effortOf = await watchEffort(page);
    await openMaths(student, licence(8, 4));
    const { taps } = await effortOf(async () => {
      await student.press("add.resit");
      await student.tap(student.button(choice));
      await expect(student.rung("course")).toContainText(`passes from ${need}`);
      await student.saveSheet();
    });
    expect(taps).toBe(3);
    await student.expectCard("6.00", "Failed", "so far", line);
  });
}

test('a resit waits in "Add a grade" until it is graded, and then replaces the first sitting', async ({
  student,
}) => {
  await student.launch([licence(8, 4, null)]);
  await student.press("add.grade");
  await expect(student.row("Maths")).toContainText(/Still to come.*Resit/);
  await student.open("Maths › Resit: Exam");
  await expect(student.field("field.realGrade")).toBeFocused();
  await student.saveSheet({ "field.realGrade": "16" });
  await expectToast(student, "Maths: 12.00 · was 6.00 · Passed");
  await student.press("add.grade");
  await expect(student.row("Maths")).toBeVisible();
  await expect(student.text("Still to come")).toBeHidden();
});

test("its row says which grade counts, and its sheet changes that", async ({
  student,
}) => {
  await openMaths(student, licence(14, 4, 2));
  const row = student.row("Resit: Exam");
  await expectIn(row, "2 / 20", "The better grade counts");
  await student.expectCard("9.00");

  await student.tap(row);
  await student.choose("The resit's grade counts");
  await expect(student.rung("course")).toContainText("8.00");
  await student.saveSheet();
  await expectIn(row, "The resit's grade counts");
  await student.expectCard("8.00");

  await student.tap(row);
  await student.flip("rules.resitCapped");
  await student.saveSheet({ "field.realGrade": "18" });
  await expect(row).toContainText("Resits count up to the pass mark only");
  await student.expectCard("10.00", "Passed");
});

for (const [language, towards] of [
  ["en", "left"],
  ["ar", "right"],
]) {
  test(`a swipe deletes the resit alone, and Undo brings it back, in ${language}`, async ({
    student,
  }) => {
    await openMaths(student, licence(8, 4, 16), language);
    const row = student.row(student.t("resit.of", { name: "Exam" }));
    await student.swipe(row, towards);
    await expect(row).toBeHidden();
    await student.expectCard("6.00");
    await expect(student.row("Exam")).toBeVisible();
    await student.press("action.undo");
    await expect(row).toBeVisible();
    await student.expectCard("12.00");
  });
}

test("an Italian pupil's September resits decide her yearly averages, and her year", async ({
  student,
}) => {
  await student.launch([italianYear(names)]);
  await student.expectCard("Goes to the resits", "To resit: Maths, Physics.");

  async function openResit(name) {
    await scrollTo(student, student.row(name));
    await student.open(name);
    await student.press("add.resit");
    await student.press("resit.forAll", { name });
    await expectIn(student.sheet, student.t("resit.yearly"));
  }
  await openResit(names.maths);
  await student.saveSheet({ "field.realGrade": "6" });
  await student.press("action.back");
  // The mean of the terms would be 5.
  await expect(student.row(names.maths)).toContainText(/6.00.*Passed/);
  await student.expectCard(
    "Goes to the resits",
    "To resit: Physics (5.50).",
    // Not "out of reach": its resit is only not entered yet.
    "What is left so far is not enough to pass.",
  );

  await openResit(names.physics);
  await student.saveSheet({ "field.realGrade": "7" });
  await student.press("action.back");
  await scrollToTop(student);
  await expect(student.card).toContainText("Passed");
});

test("a bac at 9.29 has 71 points to find, and says what two orals need", async ({
  student,
}) => {
  await student.launch([bacYear(names)]);
  const verdict = [
    "9.29",
    "Goes to the resits",
    "Points to find at the resits: 71.",
  ];
  await expectIn(student.row("Baccalauréat général"), ...verdict);
  await student.openExam("Baccalauréat général");
  await student.expectCard(...verdict);
  for (const paper of ["Philosophie", "Spécialité 1"]) {
    await scrollToTop(student);
    await student.press("add.resit");
    await student.tap(student.button(paper));
    await student.saveSheet();
  }
  await student.press("action.back");
  await expect(student.row("Baccalauréat général")).toContainText(
    "To pass, you need 9.63 on each grade that is left.",
  );

  await student.press("add.grade");
  await student.open("Resit: Spécialité 1");
  await student.saveSheet({ "field.realGrade": "12" });
  await expectToast(student, "Diploma: 10.09 · was 9.29 · Passed");
});
