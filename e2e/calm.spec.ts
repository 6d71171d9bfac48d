// The grades are above the fold, and a screen says a thing once.
import { LANGUAGES, translatorFor } from "@/i18n";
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
  inSystem,
  italianYear,
  schoolYear,
  universityYear,
} from "../scripts/years/showcase";
import { expectIn } from "./support/newcomer";
import { expectWhy, switchTo } from "./support/reading";
import { containing } from "./support/student";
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
    await expect(student.row(name)).toBeInViewport({ ratio: 1 });
}

/** Finds a sentence by its longest run of fixed words. */
const expectLineOf = ({ card, t }, key) =>
  expect(card).toContainText(
    containing(
      t(key)
        .split(/\{\w+\}/)
        .sort((a, b) => b.length - a.length)[0],
    ),
  );

test.describe("on a phone of 375 × 667", () => {
  test.use({ viewport: { width: 375, height: 667 } });

  for (const language of LANGUAGES) {
    test(`the wordiest Year cards show with two periods, in ${language}`, async ({
      student,
    }) => {
      const years = wordiestYears();
      await student.launch(years, language);
      for (const { name, type } of years) {
        await switchTo(student, name);
        const level = type === "university" ? "universityYear" : "schoolYear";
        await student.expectCard(
          translatorFor(language).t(`status.${name}`, {}, [level]),
          student.t("result.simulated"),
        );
        await expectLineOf(student, "say.target.open");
        await expectInView(student, PERIODS);
      }
    });

    test(`the wordiest subjects' cards show with three assessments, in ${language}`, async ({
      student,
    }) => {
      const strong = graded("Physics", null, { imaginedGrade: 18 });
      await student.launch(
        [
          licence("Floor", [[maths(6), graded("Physics", 8)]], {
            rules: { floorGrade: 7 },
          }),
          licence("Covered", [[maths(), { ...strong, weight: 2 }]]),
        ],
        language,
      );
      for (const [profile, ...lines] of [
        ["Floor", "say.missed.ownFloor", "say.level.stake"],
        ["Covered", "say.pass.open", "say.level.covers"],
      ]) {
        await switchTo(student, profile);
        await student.open(names.first, "Sciences", "Maths");
        for (const line of [...lines, "result.simulated", "add.resit"])
          await expectLineOf(student, line);
        await expectInView(student, ASSESSMENTS);
        await student.tab("Year");
      }
    });
  }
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

test('"Why?" holds what the card leaves out, and each level above', async ({
  student,
}) => {
  await student.launch([
    licence("L2", [[maths(), graded("Physics", 8)], [graded("Art", 14)]], {
      rules: { target: 10.5 },
    }),
  ]);
  const pass =
    "To pass, you need 8.80 / 40 on Semester 1 › Maths › Final exam.";
  await expect(student.card).not.toContainText(/To pass|Credits/);
  await expectWhy(
    student,
    "The average must reach 10.",
    pass,
    "Credits earned: 6 of 12.",
  );

  await student.open(names.first, "Sciences", "Maths");
  await student.press("action.why");
  await expect(
    student.sheet.getByRole("list").last().getByRole("listitem"),
  ).toHaveText([
    /^.Sciences.5.80Failedso farOut of reach/,
    /^.Semester 1.5.80Failedso farOut of reach/,
    /^The year9.90Failedso farTo pass, you need 8.80/,
  ]);
});

test("a unit with one subject is one row in Priorities, which names the unit", async ({
  student,
}) => {
  await student.launch([licence("L2", [[maths()]])]);
  await student.tab("Priorities");
  await expect(student.row("Sciences")).toHaveCount(0);
  await expectIn(student.row("Maths"), "Semester 1 › Sciences", "Focus");
  const said = await student.row("Maths").textContent();
  expect(said.match(/32\.80/g)).toHaveLength(1);
  await student.open("Maths");
  await student.expectCard("Subject average");
});

test("a pupil's subject names its term, and its yearly row opens the latest", async ({
  student,
}) => {
  await student.launch([italianYear(names)]);
  await student.open(names.maths);
  await student.expectCard("Subject average", names.lastTerm, "5.00");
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

test("a screen has one way to add a period, whatever the year holds", async ({
  student,
}) => {
  await student.launch([
    year("Empty", []),
    year("Begun", [period("S1", [])]),
    licence("Graded", [[maths()]]),
  ]);
  for (const [profile, inPriorities] of [
    ["Empty", 0],
    ["Begun", 1],
    ["Graded", 1],
  ]) {
    const adders = student.page.getByRole("button", { name: /Add.*semester/ });
    await switchTo(student, profile);
    await expect(adders).toHaveCount(1);
    await expect(student.button("Add a grade")).toHaveCount(
      profile === "Graded" ? 1 : 0,
    );
    await student.tab("Priorities");
    await expect(adders).toHaveCount(inPriorities);
    await student.tab("Year");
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
      ["Maths", "course"],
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
  await expect(student.row(names.spanish)).toContainText("Passed");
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
      await student.open(name);
    }
    await expectNoRepeat();
    await student.tab("Year");
  }
});
