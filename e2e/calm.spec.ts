// The grades are above the fold, and a screen says a thing once.
import { HUES } from "@/constants/theme";
import { LANGUAGES } from "@/i18n";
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
  bacYear,
  brevetYear,
  fullYear,
  inSystem,
  italianYear,
  schoolYear,
  universityYear,
} from "../scripts/years/showcase";
import { switchTo } from "./support/reading";
import { exactly } from "./support/student";
import { expect, test } from "./support/test";

const PERIODS = [names.first, names.second];
const ASSESSMENTS = ["Quiz", "Midterm", "Final exam"];
const UNITS = ["Sciences", "Languages", "Methods", "Project"];

const graded = (name, grade, fields?) =>
  subject(name, [assessment("Midterm", grade, fields)]);

function maths(imaginedGrade?) {
  return subject(
    "Maths",
    [
      assessment("Quiz", 4, { weight: 30, date: "2026-10-12" }),
      assessment("Midterm", 3, {
        imaginedGrade: imaginedGrade ?? null,
        weight: 20,
        date: "2026-11-23",
      }),
      assessment("Final exam", null, {
        weight: 50,
        maxScore: 40,
        date: "2027-01-12",
      }),
    ],
    { weightMode: "percent" },
  );
}

const licence = (name, semesters, fields?) =>
  year(
    name,
    semesters.map((subjects, index) =>
      period(PERIODS[index], [unit("Sciences", subjects)]),
    ),
    fields,
  );

/** Each is simulated, and has a reason and a figure for its target. It is named after its badge. */
function wordiestYears() {
  const weak = (name) => ({ ...maths(6), name });
  const half = (name) =>
    period(
      name,
      [
        "Mathematics",
        "Physics",
        "Chemistry",
        "History",
        "Spanish",
        "Music",
        "Sport",
      ].map((each, index) =>
        graded(each, index < 3 ? 5 : 2, {
          maxScore: 6,
          imaginedGrade: index === 6 ? 1 : null,
        }),
      ),
    );
  return [
    licence(
      "blockedByFloor",
      [
        [weak("Mathematics"), weak("Physics"), graded("Art", 18)],
        [weak("Biology"), graded("Art", 18)],
      ],
      { rules: { floorGrade: 7, target: 12 } },
    ),
    licence(
      "passedByCompensation",
      [
        [graded("Physics", 9)],
        [maths(6), { ...graded("Physics", 18), weight: 3 }],
      ],
      { rules: { target: 12.5 } },
    ),
    { ...algerianYear(names), name: "withDebts" },
    year(
      "failed",
      PERIODS.map(half),
      inSystem("secondary", "germanySix", { target: 3 }),
    ),
    year(
      "toResits",
      PERIODS.map(half),
      inSystem("secondary", "germanySix", {
        target: 3,
        allowedFails: null,
        resitUpTo: 3,
      }),
    ),
  ];
}

async function expectInView(student, rows) {
  await expect(student.card).toBeInViewport({ ratio: 1 });
  for (const name of rows)
    await expect(student.row(name).first()).toBeInViewport({ ratio: 1 });
}

const withTarget = (profile, name) => ({
  ...profile,
  name,
  rules: { ...profile.rules, target: 13 },
});

function secondSemester() {
  const profile = fullYear({ ...names, first: names.second });
  profile.children.unshift(
    period(names.first, [unit("Methods", [graded("Art", 11)])]),
  );
  return profile;
}

for (const language of LANGUAGES) {
  test(`the Year screen shows its card and four subjects, each one tap away, in ${language}`, async ({
    student,
  }) => {
    const inUnits = [
      names.maths,
      names.physics,
      names.chemistry,
      names.spanish,
    ];
    const years = [
      [fullYear(names), inUnits],
      [withTarget(secondSemester(), "Spring"), inUnits],
      [
        withTarget(brevetYear(names), "June"),
        [names.maths, names.history, names.physics, names.spanish],
      ],
    ];
    await student.launch(
      years.map(([profile]) => profile),
      language,
    );
    for (const [{ name }, subjects] of years) {
      await switchTo(student, name);
      await expectInView(student, subjects);
    }
    await student.tap(student.row(names.spanish).first());
    await expect(student.row(names.test)).toBeVisible();
  });

  test(`on 375 × 667 the wordiest Year cards show with a row, and a subject's with three, in ${language}`, async ({
    student,
    page,
  }) => {
    await page.setViewportSize({ width: 375, height: 667 });
    const plain = licence("L2", [[maths(), graded("Physics", 18)]]);
    const years = wordiestYears();
    await student.launch([plain, ...years], language);
    await student.open("Maths");
    await expectInView(student, ASSESSMENTS);
    await student.tab("Year");
    for (const { name, type } of years) {
      await switchTo(student, name);
      const level = type === "university" ? "universityYear" : "schoolYear";
      await student.expectCard(
        student.status(name, level),
        student.t("result.simulated"),
      );
      await expect(
        page.getByRole("listitem").first().getByText("Semester"),
      ).toBeInViewport({ ratio: 1 });
    }
  });
}

test("a bar that is not green has its status in words, on its row", async ({
  student,
}) => {
  const rgb = (hex) =>
    `rgb(${hex
      .match(/\w\w/g)
      .map((pair) => parseInt(pair, 16))
      .join(", ")})`;
  await student.launch([fullYear(names)]);
  for (const [name, hue, words] of [
    [names.first, HUES.pass, "Passed 12.29"],
    [names.sciences, HUES.offset, "Compensated 11.13"],
    [names.maths, HUES.fail, "Failed 6.50"],
    [names.physics, HUES.pass, "14.25"],
  ]) {
    const row = student.row(name);
    await expect(row.getByTestId("bar").locator("div").first()).toHaveCSS(
      "background-color",
      rgb(hue),
    );
    await expect(row).toHaveAccessibleName(exactly(`${name} ${words}`));
  }
});

test("a screen reader skips the bar and its labels", async ({ student }) => {
  await student.launch([fullYear(names)]);
  await student.expectCard("Pass 10");
  await expect(student.card.getByTestId("bar")).toHaveAttribute(
    "aria-hidden",
    "true",
  );
  expect(await student.card.ariaSnapshot()).toMatch(
    /Year average 12.29\s\/\s20 Passed so far To pass/,
  );
});

for (const language of ["fr", "de", "ar"]) {
  test(`a semester's card shows with four units, in ${language}`, async ({
    student,
  }) => {
    const units = UNITS.map((name, index) =>
      unit(name, [maths(6), graded("Physics", 18 - 2 * index)]),
    );
    await student.launch([year("L2", [period("S1", units)])], language);
    await student.open("S1");
    await expectInView(student, UNITS);
  });
}

test("a pupil's subject names its term, on its card and in Priorities", async ({
  student,
}) => {
  await student.launch([italianYear(names)]);
  await student.tap(student.row(names.maths).first());
  await student.expectCard(`Subject average · ${names.lastTerm}`, "5.00");
  await student.tab("Priorities");
  await expect(student.row(names.maths).first()).toContainText(names.lastTerm);
});

test("a profile with only a diploma leads with it, and is not asked for a term that would not count", async ({
  student,
}) => {
  await student.launch([bacYear(names)]);
  for (const tab of ["Year", "Priorities"]) {
    await student.tab(tab);
    await expect(student.row("Baccalauréat général")).toBeInViewport({
      ratio: 1,
    });
    await expect(student.card).toHaveCount(0);
    await expect(student.text(/Add your|Nothing to rank/)).toHaveCount(0);
  }
});

test("away from Year, the toggle shows only with an imagined grade", async ({
  student,
  page,
}) => {
  const toggle = page.getByRole("radiogroup", { name: "Grades that count" });
  async function expectAwayFromYear(count) {
    await student.tab("Priorities");
    await expect(student.row("Maths")).toBeVisible();
    await expect(toggle).toHaveCount(count);
    await student.tab("Year");
    await student.tab("Year");
    await student.expectCard("Year average");
    await expect(toggle).toHaveCount(1);
    for (const [name, level] of [
      [names.first, "semester"],
      ["Sciences", "unit"],
      ["Maths", "unitSubject"],
    ]) {
      await student.open(name);
      await student.expectCard(student.t(`average.${level}`));
      await expect(toggle).toHaveCount(count);
    }
  }
  await student.launch([licence("L2", [[maths()]])]);
  await expectAwayFromYear(0);
  await student.open("Final exam");
  await student.saveSheet({ "field.imaginedGrade": "11" });
  await expectAwayFromYear(1);
});

test('"on the grades entered" is on the card, and on no row', async ({
  student,
}) => {
  await student.launch([universityYear(names)]);
  await student.open(names.first, names.languages);
  await expect(student.row(names.spanish)).toContainText("14.50");
  await student.expectCard("on the grades entered");
  await expect(student.text(/on the grades entered/)).toHaveCount(1);
});

test("no card or row repeats itself, and no sentence of a card is elsewhere on its screen", async ({
  student,
  page,
}) => {
  const partsOf = (text) =>
    text.split(/\n|(?<=\.) /).filter((part) => /\p{L}/u.test(part));
  async function expectNoRepeat() {
    await expect(student.card).toBeVisible();
    for (const block of await student.card
      .or(page.getByRole("button"))
      .allInnerTexts()) {
      expect(partsOf(block)).toEqual([...new Set(partsOf(block))]);
    }
    for (const line of (await student.card.innerText()).split("\n")) {
      if (line.endsWith(".")) await expect(student.text(line)).toHaveCount(1);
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
  const walks = [
    [strict(universityYear(names)), names.first, names.sciences, names.physics],
    [strict(schoolYear(names)), names.term, names.maths],
    [
      { ...algerianYear(names), name: "Algeria" },
      names.second,
      names.sciences,
      names.maths,
    ],
    [{ ...italianYear(names), name: "Italy" }, names.lastTerm, names.maths],
  ];
  await student.launch(walks.map(([profile]) => profile));
  for (const [profile, ...path] of walks) {
    await switchTo(student, profile.name);
    await student.tab("Priorities");
    await expectNoRepeat();
    await student.tab("Year");
    for (const name of path) {
      await expectNoRepeat();
      await student.tap(student.row(name).first());
    }
    await expectNoRepeat();
    await student.tab("Year");
  }
});
