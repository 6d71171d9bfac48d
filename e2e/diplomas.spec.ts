import { watchEffort } from "./support/effort";
import {
  bandRow,
  expectIn,
  gradeExam,
  install,
  scrollTo,
  scrollToTop,
  storedProfiles,
  takeDiploma,
} from "./support/newcomer";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

const BAC = "Baccalauréat général";
const PAU = "PAU, nota de acceso";

const DIPLOMAS = [
  {
    name: BAC,
    scale: 20,
    shares: ["coefficient 40", "coefficient 60"],
    papers: [5, 5, 2, 8, 16, 16, 8],
    continuous: [3, 3, 3, 3, 1, 8, 3, 3, 3, 3, 1, 6],
    bands: 5,
  },
  {
    name: "Brevet",
    scale: 20,
    shares: ["40%", "60%"],
    papers: [2, 2, 1.5, 0.5, 2, 2],
    continuous: [],
    bands: 5,
  },
  {
    name: "Baccalauréat marocain",
    scale: 20,
    shares: ["25%", "75%"],
    papers: [1, 2],
    continuous: [],
    bands: 4,
  },
  {
    name: PAU,
    scale: 10,
    shares: ["60%", "40%"],
    papers: [1, 1, 1, 1],
    continuous: [1],
    bands: 4,
  },
];

const weights = (items) => items.map(({ weight }) => weight);

for (const { name, scale, shares, papers, continuous, bands } of DIPLOMAS) {
  test(`${name}, from Rules`, async ({ student }) => {
    await install(student, "en", "secondary");
    await takeDiploma(student, name);
    await student.expectCard(
      `out of ${scale}`,
      `Continuous assessment (${shares[0]})`,
      `Final exam (${shares[1]})`,
    );
    await expect(student.card).toBeInViewport({ ratio: 1 });
    await expect(student.page.getByRole("listitem")).toHaveCount(bands);
    await expect(student.text(student.t("exam.termsDoNotCount"))).toHaveCount(
      continuous.length > 0 ? 1 : 0,
    );
    await expect(student.text(student.t("diploma.offer"))).toBeHidden();
    const [saved] = await storedProfiles(student);
    expect(weights(saved.papers)).toEqual(papers);
    expect(weights(saved.continuous)).toEqual(continuous);
    await student.tab("Rules");
    await expect(student.button("Save")).toBeDisabled();
    await expect(student.field("rules.threshold")).toHaveValue(
      String(scale / 2),
    );
  });
}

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
      await student.start("secondary");
      await takeDiploma(student, BAC);
    });
    expect(taps).toBe(5);
    for (const from of [10, 12, 14, 16, 18]) {
      const band = `twenty.${from}`;
      await needs(student, band, from, `${from},00 / 20`);
      await expect(bandRow(student, band, from)).toBeInViewport({ ratio: 1 });
    }
  });

  test("an option adds its coefficient to the continuous share", async ({
    student,
  }) => {
    const { t } = student;
    const side = (key, weight) =>
      t(key, { share: t("exam.shareByCoefficient", { weight }) });
    await install(student, "fr", "secondary");
    await takeDiploma(student, BAC);
    await scrollTo(student, student.button(t("add.continuous")));
    await student.add("continuous", {
      "field.realGrade": "18",
      "field.weight.subject": "2",
    });
    await student.expectCard(
      side("exam.continuous", 42),
      side("exam.final", 60),
    );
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
    await expectIn(strip, "13,00", "Assez bien", t("status.exam.passed"));
    await gradeExam(student, { "EPS (terminale)": "15" });
    await expectIn(strip, "15,00", "Bien");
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
    await expect(
      student.text(t("exam.mustReachFloor", { limit: 4 })),
    ).toBeVisible();
    await gradeExam(student, {
      "Lengua castellana y Literatura": "3",
      Historia: "3",
      "Lengua extranjera": "3",
      "Materia de modalidad": "3",
    });
    await student.expectCard(
      t("status.exam.blockedByFloor"),
      t("exam.underFloor", { average: "3,00", limit: 4 }),
    );
    await expectIn(bandRow(student, "spain.10", 5), t("exam.missed"));
  });
});

test("emptying the exam asks first, and offers the diplomas again", async ({
  student,
}) => {
  const question = student.page.getByRole("alertdialog");
  await student.page.setViewportSize({ width: 360, height: 640 });
  await install(student, "en", "secondary");
  await takeDiploma(student, PAU);
  await gradeExam(student, { Historia: "6" });
  const before = await student.stored();
  await scrollTo(student, student.button(student.t("exam.empty")));
  await student.press("exam.empty");
  await expect(question).toContainText(containing("4 exam papers"));
  await student.press("action.cancel");
  expect(await student.stored()).toBe(before);

  await student.press("exam.empty");
  await student.press("action.delete");
  await expect(question).toBeHidden();
  await expect(student.row(BAC)).toBeInViewport({ ratio: 1 });
  await student.open("Baccalauréat marocain");
  await expect(student.card).toBeInViewport({ ratio: 1 });
  await student.expectCard("out of 20", "Final exam (75%)");
  const [{ rules, papers, continuous }] = await storedProfiles(student);
  expect(rules).toMatchObject({ passThreshold: 10, finalFloor: null });
  expect(papers.map(({ realGrade }) => realGrade)).toEqual([null, null]);
  expect(continuous).toEqual([]);
  await expect(student.text("Historia")).toBeHidden();
});
