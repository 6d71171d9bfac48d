import {
  assessment,
  period,
  subject,
  unit,
  unnamed,
  year,
} from "../scripts/years/builders";
import {
  ENGLISH_NAMES as names,
  bacYear,
  italianYear,
} from "../scripts/years/showcase";
import { watchEffort } from "./support/effort";
import {
  expectAlert,
  expectIn,
  radio,
  scrollTo,
  scrollToTop,
} from "./support/newcomer";
import { expectToast } from "./support/reading";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

/** Coursework and an exam, half each. */
function licence(coursework, exam, resit?) {
  const maths = subject("Maths", [
    assessment("Coursework", coursework),
    assessment(
      "Exam",
      exam,
      resit === undefined ? {} : { resit: unnamed(resit) },
    ),
  ]);
  return year("L2", [period("S1", [unit("Sciences", [maths])])]);
}

async function openMaths(student, profile, language?) {
  await student.launch([profile], language);
  await student.open("Maths");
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

for (const [choice, path, need, on] of [
  ["all of it", [], "10.00", "at the resit"],
  ["its exam", ["Exam"], "12.00", "at the resit (Exam)"],
]) {
  test(`from a failed subject, at most 3 taps put on its card what a resit needs: ${choice}`, async ({
    student,
    page,
  }) => {
    const effortOf = await watchEffort(page);
    await openMaths(student, licence(8, 4));
    const { taps } = await effortOf(async () => {
      await student.open(...path);
      await student.press("add.resit");
      await expect(student.sheet.getByRole("heading")).toContainText("Resit");
      await expect(student.rung("unitSubject")).toContainText(
        `passes from ${need}`,
      );
      await student.saveSheet();
    });
    expect(taps).toBe(2 + path.length);
    await student.expectCard(
      "6.00",
      "Failed",
      "so far",
      `To pass: ${need} ${on}.`,
    );
  });
}

test("a new resit shows that it stands for the whole subject, and can be for the exam alone", async ({
  student,
}) => {
  await openMaths(student, licence(8, 4));
  await student.press("add.resit");
  await expect(radio(student, "For all its grades")).toBeChecked();
  await student.fill({ "field.realGrade": "10", "field.maxScore": "40" });
  await student.choose("Only for Exam");
  await expect(student.rung("unitSubject")).toContainText("passes from 12.00");
  await student.saveSheet();
  await expectIn(student.row("Resit: Exam"), "10 / 20");
  await student.expectCard("9.00", "Failed");
});

test('a resit waits in "Add a grade" until it is graded, and then replaces the first sitting', async ({
  student,
}) => {
  await student.launch([licence(8, 4, null)]);
  await student.press("add.grade");
  await expect(student.row("Maths")).toContainText(/Still to come.*Resit/);
  await student.open("Maths › Resit: Exam");
  await expect(student.field("field.realGrade")).toBeFocused();
  await student.saveSheet({ "field.realGrade": "16" });
  await expectToast(student, "Maths: 12.00 · was 6.00");
  await student.press("add.grade");
  await expect(student.row("Maths")).toBeVisible();
  await expect(student.text(/Still to come/)).toBeHidden();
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
  await expect(student.rung("unitSubject")).toContainText("8.00");
  await student.saveSheet();
  await expectIn(row, "The resit's grade counts");
  await student.expectCard("8.00");

  await student.tap(row);
  await student.flip("rule.resitCapped");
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

test("with an exam still to come, only a graded assessment's own editor offers a resit", async ({
  student,
}) => {
  const offer = student.button("Add a resit");
  await openMaths(student, licence(9, null));
  await student.expectCard("Failed");
  await expect(offer).toBeHidden();
  await student.open("Coursework");
  await expect(offer).toBeVisible();
  await student.press("action.close");
  await student.tab("Year");
  for (const go of [
    () => student.press("add.grade"),
    () => student.tab("Priorities"),
  ]) {
    await go();
    await expect(student.row("Maths")).toContainText("Exam");
    await expect(offer).toBeHidden();
  }
});

/** The offer under the row of this name. */
const offerUnder = (student, name: string) =>
  student.page
    .getByRole("listitem")
    .filter({ has: student.row(name) })
    .getByRole("button", { name: "Add a resit" });

test("a failed row in Priorities offers its resit, and then says what that needs", async ({
  student,
}) => {
  await student.launch([licence(8, 4)]);
  await student.tab("Priorities");
  await student.tap(offerUnder(student, "Maths"));
  await student.saveSheet();
  await expectIn(student.row("Maths"), "10.00", "at the resit");
  await expect(student.button("Add a resit")).toBeHidden();
});

test('"Add a grade" takes the resit of a module that has only its overall grade', async ({
  student,
  page,
}) => {
  const law = unit("Law", [], { assessments: [unnamed(6)] });
  await student.launch([year("L2", [period("S1", [law])])]);
  await student.press("add.grade");
  await student.doubleTap(student.button("Add a resit"));
  await student.tap(student.row("Law").filter({ hasText: "S1" }));
  await expect(student.field("field.realGrade")).toBeFocused();
  await page.keyboard.type("13");
  await student.saveSheet();
  await expectToast(student, "Law: 13.00 · was 6.00");
});

test("an Italian pupil's September resits are offered once the last term is over, and decide the year", async ({
  student,
}) => {
  await student.launch([italianYear(names)]);
  await student.expectCard("Goes to the resits", "To resit: Maths, Physics.");
  const yearly = student.row(names.maths).filter({ hasText: names.term });
  await scrollTo(student, yearly);
  await expectIn(yearly, "4.50", "Term 1: 4.00 · Term 2: 5.00");
  await expect(student.button("Add a resit")).toHaveCount(0);
  await student.open(names.lastTerm);
  await student.press("term.end", { name: names.lastTerm });
  await student.press("term.exclude");
  await student.press("action.back");

  await student.tap(student.row(names.maths).first());
  await student.press("add.resit");
  await expect(radio(student, "For the whole year")).toBeChecked();
  await student.press("action.close");
  await student.press("action.back");
  await student.tap(offerUnder(student, names.maths));
  await expect(radio(student, "For the whole year")).toBeChecked();
  await student.saveSheet({ "field.realGrade": "6" });
  // The mean of the terms would be 5.
  await expectIn(yearly, "6.00", "Term 1: 4.00 · Term 2: 5.00 · Resit: 6.00");
  await student.expectCard("Goes to the resits", "To resit: Physics (5.50).");

  await student.press("add.grade");
  await student.press("add.resit");
  await student.open("For the whole year");
  await student.saveSheet({ "field.realGrade": "6" });
  await expectToast(student, "Physics: 6.00 · was 5.50");
  await scrollToTop(student);
  await student.expectCard("Passed by compensation");

  await student.tap(student.row(names.maths).first());
  await student.open("Resit");
  await student.choose("For this term");
  await student.saveSheet();
  await student.press("action.back");
  await expectIn(yearly, "5.00", "Failed");
});

const BAC = "Baccalauréat général";

test("a bac at 9.29 has 71 points to find, and takes up to two written papers in one step", async ({
  student,
  page,
}) => {
  const paper = (name) => page.getByRole("switch", { name });
  await student.launch([bacYear(names)]);
  const verdict = [
    "9.29",
    "Goes to the resits",
    "Points to find at the resits: 71.",
  ];
  await expectIn(student.row(BAC), ...verdict);
  await student.openExam(BAC);
  await student.expectCard(...verdict);
  await student.press("resit.choose");
  await expect(paper("Philosophie")).toContainText(containing("6 / 20 · × 8"));
  await expect(paper("oral")).toHaveCount(0);
  for (const name of ["Philosophie", "Spécialité 1", "Spécialité 2"])
    await student.tap(paper(name));
  await expectAlert(student, "Choose up to 2 written papers.");
  await expect(student.button("Save")).toBeDisabled();
  await student.tap(paper("Spécialité 2"));
  await student.saveSheet();
  await student.press("action.back");
  // (71 + 8 × 6 + 16 × 7) / 24
  await expect(student.row(BAC)).toContainText("9.63");

  await student.press("add.grade");
  await student.open("Resit: Philosophie");
  await student.saveSheet({ "field.realGrade": "7" });
  await expectIn(student.row(BAC), "9.37", "Goes to the resits");
  await student.press("add.grade");
  await student.open("Resit: Spécialité 1");
  await student.saveSheet({ "field.realGrade": "12" });
  await expectToast(student, "Diploma: 10.17 · was 9.37");
  await student.openExam(BAC);
  await student.expectCard("Passed");
  await expect(student.button("Choose your resits")).toBeHidden();
});

test("a bac offers no resit until its last paper sends it to them", async ({
  student,
}) => {
  const profile = bacYear(names);
  profile.papers.assessments.at(-1).realGrade = null;
  await student.launch([profile]);
  await student.openExam(BAC);
  await student.expectCard("Failed");
  await student.open("Philosophie");
  await expect(student.field("field.realGrade")).toHaveValue("6");
  await expect(
    student.page.getByRole("button", { name: /resit/i }),
  ).toHaveCount(0);
  await student.press("action.close");
  await student.press("action.back");
  await student.press("add.grade");
  await student.open("Grand oral");
  await student.saveSheet({ "field.realGrade": "12" });
  await student.press("add.grade");
  await expect(student.button("Choose your resits")).toBeInViewport();
});
