import { year } from "../scripts/years/builders";
import { watchEffort } from "./support/effort";
import {
  addSubject,
  bandRow,
  chooseDiploma,
  chooseType,
  expectAlert,
  expectIn,
  gradeExam,
  install,
  openEmptyExam,
  picker,
  radio,
  scrollTo,
  scrollToTop,
  storedProfiles,
  takeDiploma,
} from "./support/newcomer";
import { exactly } from "./support/student";
import { expect, test } from "./support/test";

const BAC = "Baccalauréat général";
const PAU = "PAU, nota de acceso";
const BREVET = "Brevet";

const question = ({ page }) => page.getByRole("alertdialog");
const unsavedTab = ({ page }) => page.getByRole("tab", { name: /unsaved/ });
const toasts = ({ page }) => page.getByRole("status");
/** The head of one side of the exam: "paper" or "continuous". */
const side = ({ page, t }, list: string) =>
  page
    .getByRole("listitem")
    .filter({ has: page.getByText(exactly(t(`list.${list}`))) });

for (const [name, system, shares, hasOwnList] of [
  [BAC, "twenty", ["× 40", "× 60"], true],
  ["Baccalauréat marocain", "twenty", ["25%", "75%"], false],
  [PAU, "spain", ["60%", "40%"], true],
]) {
  test(`${name}, from Rules, leaves nothing unsaved`, async ({ student }) => {
    await install(student, "en", "secondary", system);
    await takeDiploma(student, name);
    await expect(student.card).toBeInViewport({ ratio: 1 });
    await expect(toasts(student)).toHaveText([/^Diploma added/]);
    await expectIn(side(student, "paper"), shares[1]);
    await scrollTo(student, side(student, "continuous"));
    await expectIn(side(student, "continuous"), shares[0]);
    await expect(picker(student, "diploma.label")).toBeHidden();
    await student.press("action.back");
    await student.add("term");
    await student.openExam(name);
    await scrollTo(student, side(student, "continuous"));
    await expect(student.text(student.t("exam.termsDoNotCount"))).toHaveCount(
      hasOwnList ? 1 : 0,
    );
    await student.tab("Rules");
    await expect(student.button("Save")).toBeDisabled();
  });
}

test("an Italian pupil is offered no other country's diploma", async ({
  student,
}) => {
  await install(student, "en", "secondary", "italyTen");
  await openEmptyExam(student);
  await expect(student.text("Add your first paper")).toBeVisible();
  await expect(picker(student, "diploma.label")).toBeHidden();
});

test.describe("a pupil whose school passes from 12", () => {
  test.beforeEach(async ({ student }) => {
    const rules = { passThreshold: 12 };
    await student.launch([year("School", [], { type: "secondary", rules })]);
    await student.tab("Rules");
    await student.flip("exam.title");
  });

  test("is asked first, and can cancel or undo it", async ({ student }) => {
    const before = await storedProfiles(student);
    await chooseDiploma(student, BAC);
    await expectIn(question(student), "Pass mark: from 12 to 10");
    await student.press("action.cancel");
    expect(await storedProfiles(student)).toEqual(before);

    await chooseDiploma(student, BAC);
    await student.press("diploma.replace");
    await expect(bandRow(student, "twenty.10", 10)).toBeVisible();
    await student.press("action.undo");
    await expect(student.text("Add your first term")).toBeVisible();
    expect(await storedProfiles(student)).toEqual(before);
    await expect(unsavedTab(student)).toBeHidden();
  });

  test("must first save or discard a typed floor, as for a change of scale", async ({
    student,
  }) => {
    const before = await student.stored();
    await student.fill({ "rule.floorGrade": "6" });
    await chooseDiploma(student, BREVET);
    await expectAlert(student, "Save or discard your other changes first.");
    await expect(student.field("rule.floorGrade")).toHaveValue("6");
    expect(await student.stored()).toBe(before);

    await student.saveRules();
    await chooseDiploma(student, BREVET);
    await student.press("diploma.replace");
    await expect(student.button("Add paper")).toBeVisible();
    const [{ rules }] = await storedProfiles(student);
    expect(rules).toMatchObject({ passThreshold: 10, floorGrade: 6 });
  });
});

const needs = (student, band: string, from: number, needed: string) =>
  expectIn(bandRow(student, band, from), student.t("exam.needs", { needed }));

test.describe("in France", () => {
  test.use({ locale: "fr-FR" });

  test("the bac shows what each band needs within 6 taps of Welcome", async ({
    student,
    page,
  }) => {
    const effortOf = await watchEffort(page);
    await student.launch(undefined, "fr");
    const { taps } = await effortOf(async () => {
      await chooseType(student, "secondary");
      await chooseDiploma(student, BAC);
      await student.press("welcome.start");
      await student.openExam(BAC);
    });
    expect(taps).toBe(5);
    for (const from of [10, 12, 14, 16, 18]) {
      const band = `twenty.${from}`;
      await needs(student, band, from, `${from},00`);
      await expect(bandRow(student, band, from)).toBeInViewport({ ratio: 1 });
    }
  });

  test("an option adds its coefficient to the continuous share", async ({
    student,
  }) => {
    const { t } = student;
    await install(student, "fr", "secondary");
    await takeDiploma(student, BAC);
    await scrollTo(student, student.button(t("add.option")));
    await student.press("add.option");
    await expect(student.field("field.name")).toHaveValue("Option 1");
    await student.saveSheet({ "field.realGrade": "18" });
    await expect(student.row("Option 1")).toBeInViewport();
    await expectIn(side(student, "continuous"), "× 42");
    await expectIn(side(student, "paper"), "× 60");
  });

  test("the brevet's Latin adds its points over 10, and is no thirteenth subject", async ({
    student,
    page,
  }) => {
    const { t } = student;
    await student.launch(undefined, "fr");
    await chooseType(student, "secondary");
    await chooseDiploma(student, BREVET);
    await student.press("welcome.start");
    await student.add("term");
    await student.press("add.subject");
    for (let count = 0; count < 12; count++)
      await student.saveAndAdd({ "field.overallGrade": "7" });
    await student.press("action.done");
    await student.openExam(BREVET);
    await expectIn(side(student, "continuous"), "7,00", t("exam.fromYearly"));
    await gradeExam(student, {
      Français: "11",
      Mathématiques: "12",
      "Histoire-géographie": "12",
      EMC: "12",
      Sciences: "12",
      Oral: "12",
    });
    await student.press("add.option");
    await addSubject(student, "Latin", "12");
    // 40% of (12 × 7 + 2) / 12, and 60% of 11.80.
    await student.expectCard("9,95", student.status("failed", "exam"));

    await student.press("add.option");
    await student.tap(page.getByRole("switch", { name: "Latin" }));
    await student.press("action.done");
    // 40% of (12 × 7 + 12) / 13.
    await student.expectCard("10,03", student.status("passed", "exam"));
  });

  test("the result stays in view down the papers", async ({ student }) => {
    const { page, t } = student;
    await install(student, "fr", "secondary");
    const strip = page.getByRole("status", { name: t("average.exam") });
    await takeDiploma(student, BAC);
    await expect(strip).toBeHidden();
    await gradeExam(student, { "Grand oral": "15", "EPS (terminale)": "10" });
    await expect(student.card).not.toBeInViewport();
    await expect(strip).toBeInViewport({ ratio: 1 });
    await expectIn(
      strip,
      // (8 × 15 + 6 × 10) / 14
      "12,86",
      "Assez bien (12)",
      student.status("passed", "exam"),
    );
    await gradeExam(student, { "EPS (terminale)": "15" });
    await expectIn(strip, "15,00", "Bien (14)");
    await scrollToTop(student);
    await expect(strip).toBeHidden();
  });
});

test.describe("in Spain", () => {
  test.use({ locale: "es-ES" });

  test("the Exam screen names the PAU's floor, ahead and once missed", async ({
    student,
  }) => {
    const { t } = student;
    await install(student, "es", "secondary");
    await takeDiploma(student, PAU);
    await gradeExam(student, { "Media de Bachillerato": "8,5" });
    await scrollToTop(student);
    await expect(
      student.text(t("say.must.finalFloor", { limit: 4 })),
    ).toBeVisible();
    await gradeExam(student, {
      "Lengua castellana y Literatura": "3",
      Historia: "3",
      "Lengua extranjera": "3",
      "Materia de modalidad": "3",
    });
    await student.expectCard(
      student.status("blockedByFloor", "exam"),
      t("say.missed.finalFloor", { limit: 4 }),
    );
    await expectIn(bandRow(student, "spain.10", 5), t("exam.missed"));
  });
});

test("emptying the exam asks first, can be undone, and offers the diplomas again", async ({
  student,
}) => {
  async function askToEmpty() {
    await scrollTo(student, student.button(student.t("exam.empty")));
    await student.press("exam.empty");
  }
  await student.page.setViewportSize({ width: 360, height: 640 });
  await install(student, "en", "secondary");
  await takeDiploma(student, "Baccalauréat marocain");
  await gradeExam(student, { "الامتحان الجهوي": "6" });
  const before = await student.stored();
  await askToEmpty();
  await expectIn(
    question(student),
    "2 exam papers",
    "Final exam (%): from 75 to 60",
  );
  await student.press("action.cancel");
  expect(await student.stored()).toBe(before);

  await askToEmpty();
  await student.press("action.delete");
  await student.press("action.undo");
  await student.expectCard("Overall result");
  await expect.poll(() => student.stored()).toBe(before);

  await askToEmpty();
  await student.press("action.delete");
  await expect(question(student)).toBeHidden();
  await expect(radio(student, BAC)).toBeInViewport({ ratio: 1 });
  await student.tap(radio(student, BREVET));
  await expectIn(side(student, "paper"), "60%");
  await expect(student.card).toBeInViewport({ ratio: 1 });
  await expect(student.text("الامتحان الجهوي")).toBeHidden();
});
