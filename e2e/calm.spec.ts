// The grades are above the fold, and a screen says a thing once.
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import {
  ENGLISH_NAMES as names,
  schoolYear,
  universityYear,
} from "../scripts/years/showcase";
import { expect, test } from "./support/test";

const ASSESSMENTS = ["Quiz", "Midterm", "Exam"];
const UNITS = ["Sciences", "Languages", "Methods", "Project"];

function semester(imaginedGrade, weightMode = "percent") {
  const maths = subject(
    "Maths",
    [
      assessment("Quiz", 6, { weight: 30, date: "2026-10-12" }),
      assessment("Midterm", imaginedGrade ? 7 : 9, {
        imaginedGrade,
        weight: 20,
        date: "2026-11-23",
      }),
      assessment("Exam", null, { weight: 50 }),
    ],
    { weightMode },
  );
  const units = UNITS.map((name, index) =>
    unit(name, [
      ...(index === 0 ? [maths] : []),
      subject("Physics", [
        assessment("Lab", 14 - 2 * index),
        assessment("Exam", null),
      ]),
    ]),
  );
  return year("L2", [period("S1", units)]);
}

async function expectInView(student, rows) {
  await expect(student.card).toBeInViewport({ ratio: 1 });
  for (const name of rows)
    await expect(student.row(name)).toBeInViewport({ ratio: 1 });
}

for (const language of ["en", "fr", "de", "ar"]) {
  for (const [what, imagined, mode] of [
    ["in coefficients", null, "coef"],
    ["in %", null, "percent"],
    ["in % with an imagined grade", 9, "percent"],
  ]) {
    test(`in ${language}, ${what}, the card shows with four units, and with three assessments`, async ({
      student,
      page,
    }) => {
      await student.launch([semester(imagined, mode)], language);
      await student.open("S1");
      await expectInView(student, UNITS);
      await student.open("Sciences", "Maths");
      await page.setViewportSize({ width: 375, height: 667 });
      await student.expectCard(
        student.t("status.course.failed"),
        student.t("why.underThreshold", { limit: 10 }),
      );
      await expect(student.card).toContainText(/12.80/);
      await expectInView(student, ASSESSMENTS);
    });
  }
}

for (const language of ["en", "fr", "de", "ar"]) {
  test(`in ${language}, three assessments still show when the card also tells of compensation and the year`, async ({
    student,
    page,
  }) => {
    const maths = subject(
      "Maths",
      ASSESSMENTS.map((name, index) => assessment(name, [6, 9, null][index])),
    );
    const physics = subject("Physics", [
      assessment("Lab", null, { imaginedGrade: 17 }),
    ]);
    await page.setViewportSize({ width: 375, height: 667 });
    await student.launch(
      [
        year("L2", [
          period("S1", [unit("Sciences", [maths, physics])]),
          period("S2", []),
        ]),
      ],
      language,
    );
    await student.open("S1", "Sciences", "Maths");
    await student.expectCard(
      student.t("note.coveredBySecured", { name: "Sciences" }),
      student.t("result.simulated"),
    );
    await expectInView(student, ASSESSMENTS);
  });
}

test("away from Year, the toggle shows only with an imagined grade", async ({
  student,
  page,
}) => {
  const toggle = page.getByRole("radiogroup", { name: "Grades that count" });
  async function expectAwayFromYear(count) {
    await student.tab("Priorities");
    await expect(student.text("Where to work first")).toBeVisible();
    await expect(toggle).toHaveCount(count);
    await student.tab("Year");
    await student.tab("Year");
    await student.expectCard("Year average");
    await expect(toggle).toHaveCount(1);
    for (const [name, level] of [
      ["S1", "semester"],
      ["Sciences", "unit"],
      ["Maths", "course"],
    ]) {
      await student.open(name);
      await student.expectCard(student.t(`average.${level}`));
      await expect(toggle).toHaveCount(count);
    }
  }
  await student.launch([semester(null)]);
  await expectAwayFromYear(0);
  await student.open("Exam");
  await student.saveSheet({ "field.imaginedGrade": "11" });
  await expectAwayFromYear(1);
});

test('"on the grades entered" is on the card, and on no row', async ({
  student,
}) => {
  await student.launch([universityYear(names)]);
  await student.open(names.first, names.languages);
  await expect(student.row(names.spanish)).toContainText("Passed");
  await student.expectCard("on the grades entered");
  await expect(student.text(/on the grades entered/)).toHaveCount(1);
});

test("a need on the one assessment left is given once", async ({ student }) => {
  await student.launch([semester(null)]);
  await student.tab("Priorities");
  const said = await student.row("Maths").textContent();
  expect(said.match(/12\.80/g)).toHaveLength(1);
});

test("no card or row repeats a sentence, or a badge", async ({
  student,
  page,
}) => {
  async function expectNoRepeat() {
    await expect(student.card).toBeVisible();
    const blocks = await student.card
      .or(page.getByRole("button"))
      .allInnerTexts();
    for (const block of blocks) {
      const said = block
        .split(/\n|(?<=\.) /)
        .filter((part) => /\p{L}/u.test(part));
      expect(said).toEqual([...new Set(said)]);
    }
  }
  const strict = (profile) => ({
    ...profile,
    rules: {
      ...profile.rules,
      compensateInUnit: false,
      compensateUnits: false,
      target: 13,
    },
  });
  await student.launch([
    strict(universityYear(names)),
    strict(schoolYear(names)),
  ]);
  for (const name of [names.first, names.sciences, names.physics]) {
    await expectNoRepeat();
    await student.open(name);
  }
  await expectNoRepeat();
  await student.tab("Priorities");
  await expectNoRepeat();
  await student.tab("Settings");
  await student.choose(names.schoolYear);
  for (const tab of ["Year", "Priorities"]) {
    await student.tab(tab);
    await expectNoRepeat();
  }
});
