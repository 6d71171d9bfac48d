// A tap is a touch or a press of the Next key. Text goes to whichever field has the focus.
import { MAX_COUNT, MAX_PROFILE_BYTES } from "@/constants/limits";
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../scripts/years/builders";
import { watchEffort } from "./support/effort";
import {
  expectAlert,
  expectIn,
  scrollTo,
  storedProfiles,
} from "./support/newcomer";
import { containing } from "./support/student";
import { expect, test as base } from "./support/test";

const test = base.extend({
  effortOf: async ({ page }, provide) => provide(await watchEffort(page)),
});

async function type(student, key: string, text: string, params?) {
  await expect(student.field(key, params)).toBeFocused();
  await student.page.keyboard.type(text);
}

async function next({ page }) {
  await page.keyboard.press("Enter");
  // In a browser, the field that was left gives up the focus in a timer.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
}

async function save(student, hasAnother = false, name = "") {
  await student.press(hasAnother ? "action.saveAndAdd" : "action.save");
  await (hasAnother
    ? expect(student.sheet).toContainText(
        containing(student.t("action.saved", { name })),
      )
    : expect(student.sheet).toBeHidden());
}

const ASSESSMENTS = [
  ["Contrôle", "30"],
  ["TP", "20"],
  ["Partiel", "50"],
];

/** A unit has its ECTS, and a subject its coefficient and two grades. */
const SEMESTER = [
  [
    "Mathématiques",
    "9",
    [
      ["Analyse", "3", "12", "14"],
      ["Algèbre", "2", "8,5", "11"],
      ["Probabilités", "1", "15", "13"],
    ],
  ],
  [
    "Physique",
    "8",
    [
      ["Mécanique", "2", "9", "12,5"],
      ["Optique", "2", "13", "10"],
      ["Ondes", "1", "7", "9"],
    ],
  ],
  [
    "Informatique",
    "6",
    [
      ["Algorithmique", "3", "16", "17"],
      ["Systèmes", "2", "11", "14"],
    ],
  ],
  [
    "Chimie",
    "4",
    [
      ["Atomistique", "2", "10", "8"],
      ["Solutions", "1", "12", "15"],
    ],
  ],
  [
    "Langues",
    "3",
    [
      ["Anglais", "2", "14", "16"],
      ["Expression", "1", "13", "11,5"],
    ],
  ],
];

async function typeUnits(student) {
  await student.press("add.unit");
  for (const each of SEMESTER) {
    const [name, ects] = each;
    await type(student, "field.name", name);
    await next(student);
    await type(student, "field.weight.unit", ects);
    await save(student, each !== SEMESTER.at(-1), name);
  }
}

async function typeFirstSubject(student, [name, coefficient, ...grades]) {
  await student.press("add.unitSubject");
  await type(student, "field.name", name);
  await next(student);
  await type(student, "field.weight.subject", coefficient);
  await save(student);
  await student.open(name);
  await student.choose(student.t("mode.percent"));
  await student.press("add.assessment");
  for (const [index, [title, weight]] of ASSESSMENTS.entries()) {
    await type(student, "field.realGrade", grades[index] ?? "");
    await student.tap(student.field("field.name"));
    await type(student, "field.name", title);
    await next(student);
    await type(student, "field.weight.percent", weight);
    await save(student, index < 2, title);
  }
  await student.press("action.back");
}

async function typeLikeSubjects(student, subjects, model: string) {
  await student.press("add.unitSubject");
  await student.flip("copy.subject", { name: model });
  await student.tap(student.field("field.name"));
  for (const each of subjects) {
    const [name, coefficient, ...grades] = each;
    await type(student, "field.name", name);
    await next(student);
    await type(student, "field.weight.subject", coefficient);
    for (const [index, grade] of grades.entries()) {
      await next(student);
      await type(student, "field.gradeOf", grade, {
        name: ASSESSMENTS[index][0],
      });
    }
    await save(student, each !== subjects.at(-1), name);
  }
}

test.describe("in France", () => {
  test.use({ locale: "fr-FR" });

  test("a whole semester takes at most 120 taps", async ({
    student,
    effortOf,
  }) => {
    test.slow();
    await student.launch(undefined, "fr");
    await student.start("university");
    await expect(student.text(student.t("empty.semester"))).toBeVisible();

    const { taps, writes } = await effortOf(async () => {
      await student.press("add.semester");
      await save(student);
      await student.open("Semestre 1");
      await typeUnits(student);
      let model;
      for (const [name, , subjects] of SEMESTER) {
        await student.open(name);
        if (!model) await typeFirstSubject(student, subjects[0]);
        const others = subjects.slice(model ? 0 : 1);
        await typeLikeSubjects(student, others, model ?? subjects[0][0]);
        model = subjects.at(-1)[0];
        await student.press("action.back");
      }
    });
    test.info().annotations.push({ type: "taps", description: `${taps}` });
    expect(taps).toBeLessThanOrEqual(120);
    // The semester, 5 units, 12 subjects, and the first subject's mode and 3 assessments.
    expect(writes).toBe(22);

    // (9 × 11.9333… + 8 × 10.44 + 6 × 14.72 + 4 × 10.5333… + 3 × 14) / 30 = 12.1124…
    await student.expectCard("12,11");
    const [{ children }] = await storedProfiles(student);
    const spell = (value) => String(value).replace(".", ",");
    const units = children[0].children;
    expect(
      units.map(({ name, weight, children: subjects }) => [
        name,
        spell(weight),
        subjects.map((each) => [
          each.name,
          spell(each.weight),
          ...each.assessments.flatMap(({ realGrade }) =>
            realGrade === null ? [] : spell(realGrade),
          ),
        ]),
      ]),
    ).toEqual(SEMESTER);
    for (const each of units.flatMap(({ children: subjects }) => subjects)) {
      expect(each.weightMode).toBe("percent");
      expect(
        each.assessments.map(({ name, weight }) => [name, spell(weight)]),
      ).toEqual(ASSESSMENTS);
    }
  });
});

const maths = () =>
  subject(
    "Maths",
    [
      assessment("Test", 12, { weight: 40, date: "2026-11-12" }),
      assessment("Final", null, {
        weight: 60,
        maxScore: 40,
        imaginedGrade: 30,
        minimum: 16,
      }),
    ],
    { weight: 3, weightMode: "percent" },
  );

const university = (units = [unit("Sciences", [maths()], { weight: 9 })]) =>
  year("Law", [period("S1", units)]);
const school = () =>
  year("School", [{ ...period("S1", [maths()]), isOver: true }], {
    type: "secondary",
  });

const revised = (node, revise) => JSON.parse(JSON.stringify(node), revise);
const withoutIds = (node) =>
  revised(node, (key, value) => (key === "id" ? undefined : value));
const blanked = (node) =>
  revised({ ...node, isOver: undefined }, (key, value) =>
    key === "date" ? undefined : key.endsWith("Grade") ? null : value,
  );

for (const [noun, build, toCopyAll] of [
  ["semester", university, "copy.period"],
  ["term", school, "copy.tests"],
]) {
  test(`the next ${noun} is a whole copy in 3 taps`, async ({
    student,
    effortOf,
  }) => {
    const profile = build();
    profile.children[0].weight = 30;
    await student.launch([profile]);
    const effort = await effortOf(async () => {
      await student.tap(student.periodToAdd);
      await student.flip(toCopyAll, { name: "S1" });
      await save(student);
    });
    expect(effort).toEqual({ taps: 3, writes: 1 });
    // Ids that repeat would make the profile unreadable here.
    await student.page.reload();
    const name = student.t(`default.${noun}`, { position: 2 });
    await expectIn(student.row(name), "Incomplete");
    const [first, copy] = (await storedProfiles(student))[0].children;
    expect(first).toEqual(profile.children[0]);
    expect(withoutIds(copy)).toEqual({ ...withoutIds(blanked(first)), name });
  });
}

for (const [noun, build, path] of [
  ["unit", university, ["S1"]],
  ["unitSubject", university, ["Sciences"]],
  ["subject", school, ["S1"]],
]) {
  test(`a ${noun} known only by its grade takes 3 taps`, async ({
    student,
    effortOf,
  }) => {
    await student.launch([build()]);
    await student.open(...path);
    const effort = await effortOf(async () => {
      await student.press(`add.${noun}`);
      await type(student, "field.name", "Latin");
      await student.tap(student.field("field.overallGrade"));
      await type(student, "field.overallGrade", "13.25");
      await save(student);
    });
    expect(effort).toEqual({ taps: 3, writes: 1 });
    await expectIn(student.row("Latin"), "13.25");
  });
}

test.describe("the Next key", () => {
  test("moves on, stops at a mistake, and saves from the last field", async ({
    student,
  }) => {
    await student.launch([university()]);
    await student.open("S1");
    await student.press("add.unit");
    await type(student, "field.name", "Latin");
    await next(student);
    await type(student, "field.weight.unit", "0");
    await next(student);
    await type(student, "field.overallGrade", "14");
    await next(student);
    await expectAlert(student, "It must be above 0.");
    await type(student, "field.weight.unit", "4");
    await next(student);
    await type(student, "field.overallGrade", "15");
    await next(student);
    await expectIn(student.row("Latin"), "15.00", "4 ECTS");
  });

  test("takes in a unit's coefficient where the units have one", async ({
    student,
  }) => {
    await student.launch([university([unit("Law", [], { coefficient: 12 })])]);
    await student.open("S1");
    await student.press("add.unit");
    await type(student, "field.name", "Latin");
    await next(student);
    await type(student, "field.weight.unit", "4");
    await next(student);
    await type(student, "field.overallGrade", "14");
    await next(student);
    await type(student, "field.weight.subject", "2");
    await next(student);
    await expectIn(student.row("Latin"), "14.00", "4 ECTS · × 2");
  });
});

test.describe("limits", () => {
  const many = (count: number, build) =>
    Array.from({ length: count }, (_, index) => build(`N${index}`, []));

  test("adding another stops at the last unit that fits", async ({
    student,
  }) => {
    await student.launch([university(many(MAX_COUNT.unit - 2, unit))]);
    await student.open("S1");
    await student.press("add.unit");
    await save(student, true, "Unit 29");
    await expect(student.button("Save and add another")).toBeHidden();
    await type(student, "field.name", "Latin");
    await save(student);
    await student.press("add.unit");
    await expect(
      student.text("Limit reached: a semester holds at most 30 units."),
    ).toBeVisible();
    await expect(student.sheet).toBeHidden();
    const [{ children }] = await storedProfiles(student);
    expect(children[0].children).toHaveLength(MAX_COUNT.unit);
  });

  test("a full year takes no copy", async ({ student }) => {
    const periods = many(MAX_COUNT.period, (name) =>
      period(name, [unit("Sciences", [maths()])]),
    );
    await student.launch([year("Law", periods)]);
    await scrollTo(student, student.button("Add semester"));
    await student.press("add.semester");
    await expect(
      student.text("Limit reached: a year holds at most 20 periods."),
    ).toBeVisible();
    await expect(student.sheet).toBeHidden();
  });

  test("a copy that would make the profile too large is refused", async ({
    student,
  }) => {
    const full = () => many(50, (name) => assessment(name, null));
    const subjects = () => many(30, (name) => subject(name, full()));
    const profile = university();
    profile.rules.usualPeriods = 3;
    profile.children.push(
      period(
        "S2",
        many(7, (name) => unit(name, subjects())),
      ),
    );
    await student.launch([profile]);
    await student.tap(student.periodToAdd);
    const before = await student.stored();
    await student.flip("copy.period", { name: "S2" });
    await student.press("action.save");
    await expect(student.sheet).toContainText(
      `a profile holds at most ${MAX_PROFILE_BYTES / 1e6} MB`,
    );
    expect((await student.stored()) === before).toBe(true);
  });

  test("a grade is held to its own maximum", async ({ student }) => {
    await student.launch([school()]);
    await student.open("S1");
    await student.press("add.subject");
    await student.fill({ "field.overallGrade": "21" });
    await student.press("action.save");
    await expectAlert(student, "It cannot be above");
    await student.fill({ "field.overallGrade": "" });
    await student.flip("copy.subject", { name: "Maths" });
    const final = student.field("field.gradeOf", { name: "Final" });
    await final.fill("41");
    await expectAlert(student, "It cannot be above the max score of 40.");
    await final.fill("30");
    await save(student);
    await expectIn(student.row("Subject 2"), "15.00");
  });
});
