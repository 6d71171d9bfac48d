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
  universityYear,
} from "../scripts/years/showcase";
import {
  chooseDiploma,
  chooseSystem,
  expectAlert,
  radio,
  expectIn,
  expectSystem,
  install,
  openEmptyExam,
  bandRow,
  addSubject,
  enterPeriod,
  storedProfiles,
  systemRow,
  toggle,
} from "./support/newcomer";
import { containing } from "./support/student";
import { expect, test } from "./support/test";

const withGrade = (name: string, grade: number, fields?) =>
  year(
    name,
    [period("S1", [unit("U1", [subject("Maths", [assessment("A", grade)])])])],
    fields,
  );

async function switchTo(student, name: string) {
  await student.tab("Settings");
  await student.choose(name);
  await student.tab("Rules");
  await expect(student.text(`These rules apply to ${name}.`)).toBeVisible();
}

test("the result under a draft is in view before it is saved", async ({
  student,
  page,
}) => {
  const preview = page.getByRole("group", { name: "Result under these rules" });
  await student.launch([withGrade("Law", 11)]);
  await student.tab("Rules");
  const before = await student.stored();
  await student.fill({ "rule.passThreshold": "12" });
  await expectIn(preview, "Year under these rules: 11.00", "Failed");
  await expect(preview).toBeInViewport({ ratio: 1 });
  expect(await student.stored()).toBe(before);
});

test("the exam's pass row starts at the pass mark", async ({ student }) => {
  await install(student, "en", "secondary");
  await student.tab("Rules");
  await student.tap(systemRow(student));
  await student.saveSheet({ "rules.scale": "100" });
  await student.fill({ "rule.passThreshold": "40" });
  await student.saveRules();
  await student.tab("Year");
  await enterPeriod(student, "term");
  await addSubject(student, "Maths", "40");
  await openEmptyExam(student);
  await student.add("paper", { "field.realGrade": "40" });
  await expect(student.card).toContainText("40.00");
  await student.expectCard("Passed");
  // The two terms that are not added yet are still ahead.
  await expectIn(bandRow(student, "twenty.10", 40), "Needs 40.00");
  await expect(student.text("Pass (50)")).toBeHidden();
});

test("a small phone shows that Rules has more below", async ({
  student,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await install(student, "en", "secondary");
  await student.tab("Rules");
  await student.flip("exam.title");
  await expect(student.field("rule.floorGrade")).not.toBeInViewport();
  await expect(page.getByTestId("more-below")).toBeInViewport();
});

const DEFAULT_SWITCHES = {
  university: ["Within a unit", "Between units", "Between semesters"],
  secondary: ["Exam mode", "Between subjects", "Between terms"],
};

async function expectOnlyDefaults({ page }, type) {
  await expect(page.getByRole("switch")).toHaveText(DEFAULT_SWITCHES[type]);
  await expect(page.getByRole("radio")).toHaveCount(0);
  expect(
    await page
      .getByRole("textbox")
      .evaluateAll((fields) => fields.map(({ ariaLabel }) => ariaLabel)),
  ).toEqual(["Pass mark", "Target", "Floor grade"]);
  expect(
    await page
      .getByRole("button")
      .evaluateAll((all) =>
        all.map((each) => each.ariaLabel ?? each.textContent),
      ),
  ).toEqual([
    ...(type === "secondary" ? ["Diploma this year, None"] : []),
    "Grading system, Out of 20",
    expect.stringContaining("More rules"),
    "Save",
  ]);
}

test.describe("Rules on the defaults shows no unused rule", () => {
  for (const type of Object.keys(DEFAULT_SWITCHES)) {
    test(type, async ({ student }) => {
      await install(student, "en", type);
      await student.tab("Rules");
      await expectOnlyDefaults(student, type);
    });
  }

  test("after a profile that uses one", async ({ student }) => {
    await student.launch([
      withGrade("Law", 4, { rules: { weighByUnits: true } }),
      withGrade("Art", 14),
    ]);
    await switchTo(student, "Law");
    await expect(toggle(student, "rule.weighByUnits")).toBeChecked();
    await switchTo(student, "Art");
    await expectOnlyDefaults(student, "university");
  });
});

test("a pupil with two semesters says so, and is offered no third term", async ({
  student,
}) => {
  const terms = ["T1", "T2"].map((name) => ({
    ...period(name, [subject("Maths", [assessment("A", 12)])]),
    isOver: true,
  }));
  await student.launch([year("School", terms, { type: "secondary" })]);
  await expect(student.periodToAdd).toBeVisible();
  await student.tab("Rules");
  await student.press("rules.more");
  await student.fill({ "rule.usualPeriods": "2" });
  await student.saveRules();
  await student.tab("Year");
  await expect(student.row("Maths").first()).toBeVisible();
  await expect(student.periodToAdd).toBeHidden();

  await student.page.reload();
  await student.tab("Rules");
  await expect(student.field("rule.usualPeriods")).toHaveValue("2");
  await expect(student.field("rule.allowedFails")).toBeHidden();
});

test.describe("unsaved rules", () => {
  test.beforeEach(async ({ student }) => {
    await student.launch([withGrade("Law", 11), withGrade("Art", 14)]);
    await switchTo(student, "Law");
    await student.fill({ "rule.passThreshold": "12" });
  });

  test("survive a switch of profile, and stay in their own", async ({
    student,
  }) => {
    const unsavedTab = student.page.getByRole("tab", { name: /unsaved/ });
    await student.flip("rule.compensateUnits");
    await switchTo(student, "Art");
    await expect(student.field("rule.passThreshold")).toHaveValue("10");
    await expect(toggle(student, "rule.compensateUnits")).toBeChecked();
    await expect(unsavedTab).toBeHidden();
    await student.fill({ "rule.floorGrade": "7" });
    await student.saveRules();

    await switchTo(student, "Law");
    await expect(unsavedTab).toBeVisible();
    await expect(student.field("rule.passThreshold")).toHaveValue("12");
    await expect(student.field("rule.floorGrade")).toHaveValue("");
    await student.saveRules();
    const saved = await storedProfiles(student);
    const rulesOf = (name) => saved.find((each) => each.name === name).rules;
    expect(rulesOf("Law")).toMatchObject({
      passThreshold: 12,
      floorGrade: null,
      compensateUnits: false,
    });
    expect(rulesOf("Art")).toMatchObject({
      passThreshold: 10,
      floorGrade: 7,
      compensateUnits: true,
    });
  });

  test("are named before a restart discards them", async ({ student }) => {
    const { page, t } = student;
    await switchTo(student, "Art");
    await student.tab("Settings");
    await student.choose("العربية");
    student.language = "ar";
    await expect(page.getByRole("alertdialog")).toContainText(
      containing(t("restart.unsavedRules", { name: "Law" })),
    );
    await expect(student.button(t("restart.now"))).toBeHidden();
    await student.press("restart.later");
    await student.choose("Law");
    await student.tap(page.getByRole("tab", { name: t("tab.rulesUnsaved") }));
    await expect(student.field("rule.passThreshold")).toHaveValue("12");

    await student.tab("Settings");
    await student.choose("English");
    student.language = "en";
    const reloaded = page.waitForEvent("load");
    await student.press("restart.discard");
    await reloaded;
    await student.tab("Rules");
    await expect(student.field("rule.passThreshold")).toHaveValue("10");
  });

  test("that were put back do not undo a later change made elsewhere", async ({
    student,
  }) => {
    await student.fill({ "rule.passThreshold": "10", "rule.target": "13" });
    await student.fill({ "rule.target": "" });
    await student.tab("Year");
    await student.press("target.set");
    await student.saveSheet({ "rule.target": "14" });
    await student.tab("Rules");
    await expect(student.field("rule.target")).toHaveValue("14");
    await expect(student.button("Save")).toBeDisabled();
  });
});

test("a diploma waits until typed rules are saved, and keeps them", async ({
  student,
  page,
}) => {
  await install(student, "en", "secondary");
  await student.tab("Rules");
  const before = await student.stored();
  await student.fill({ "rule.target": "14" });
  await chooseDiploma(student, "Brevet");
  await expectAlert(student, "Save or discard your other changes first.");
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  expect(await student.stored()).toBe(before);
  await student.saveRules();
  await expect(page.getByRole("alert")).toBeHidden();

  // The switch alone is no draft to lose, since a diploma turns it on.
  await student.flip("exam.title");
  await chooseDiploma(student, "Brevet");
  await expect(student.button("Add paper")).toBeVisible();
  await expect(student.button("Undo")).toBeVisible();
  await expect(student.text(student.t("toast.rulesUnsaved"))).toBeHidden({
    timeout: 1000,
  });
  await student.tab("Rules");
  await expect(student.field("rule.target")).toHaveValue("14");
  await expect(student.button("Save")).toBeDisabled();
});

test("the list of profiles gives each one's result, on its own scale", async ({
  student,
}) => {
  await student.launch([
    withGrade("Law", 9),
    withGrade("Art", 14, {
      scale: 30,
      rules: { passThreshold: 18, usualPeriods: 1 },
    }),
    bacYear(names),
    year("Next", []),
  ]);
  await student.press("profile.switch");
  for (const [name, line] of [
    ["Law", "University · 9.00 / 20 (Failed so far)"],
    ["Art", "University · 21.00 / 30 (Passed)"],
    [names.schoolYear, "Secondary school · 9.29 / 20 (Goes to the resits)"],
    ["Next", "University"],
  ])
    await expectIn(radio(student, name), line);
});

test.describe("a new profile", () => {
  test("is refused a name in use, and so is one that is renamed", async ({
    student,
  }) => {
    await student.launch([withGrade("Law", 11), withGrade("Art", 14)]);
    await student.tab("Settings");
    const before = await student.stored();
    for (const button of ["Add profile", "Edit Art"]) {
      await student.tap(student.button(button));
      await student.fill({ "field.yearName": " Law " });
      await student.press("action.save");
      await expectAlert(student, "Another profile has this name.");
      await student.press("action.close");
      await student.press("action.discard");
    }
    await student.press("action.edit", { name: "Law" });
    await student.saveSheet();
    expect(await student.stored()).toBe(before);
  });

  test("can start as a copy without grades, and leaves last year as it was", async ({
    student,
  }) => {
    await student.launch([universityYear(names)]);
    await student.tab("Settings");
    const [lastYear] = await storedProfiles(student);
    await student.press("add.profile");
    await student.flip("copy.period", { name: names.year });
    await student.saveSheet({ "field.yearName": "Year 3" });
    const copy = (await storedProfiles(student)).find(
      ({ name }) => name === "Year 3",
    );
    expect(JSON.stringify(copy)).not.toMatch(/Grade":\d|"date"/);

    await student.open(names.maths);
    await student.expectCard("Incomplete");
    await expectIn(student.row(names.exam), "60%", "— / 40");
    await student.open(names.test);
    await student.saveSheet({ "field.realGrade": "13" });
    await student.expectCard("13.00");
    expect(await storedProfiles(student)).toContainEqual(lastYear);
  });

  test("is offered a name that is not in use", async ({ student, page }) => {
    await page.clock.setSystemTime(new Date(2027, 0, 6));
    await install(student, "en", "university");
    for (const name of ["Year 2026–2027 (2)", "Year 2026–2027 (3)"]) {
      await student.tab("Settings");
      await student.press("add.profile");
      await expect(student.field("field.yearName")).toHaveValue(name);
      await student.saveSheet();
    }
    await student.tab("Settings");
    await student.press("add.profile");
    await student.flip("copy.period", { name: "Year 2026–2027 (3)" });
    await expect(student.field("field.yearName")).toHaveValue("Year 2027–2028");
  });

  test("takes a system in one row", async ({ student }) => {
    await student.launch([withGrade("Law", 11)]);
    await student.tab("Settings");
    await student.press("add.profile");
    await chooseSystem(student, "italyThirty");
    await student.saveSheet();
    await student.tab("Rules");
    await expectSystem(student, "italyThirty");
    await expect(student.field("rule.passThreshold")).toHaveValue("18");
  });

  test("can take the current rules, and none of the grades", async ({
    student,
  }) => {
    const law = withGrade("Law", 11, {
      scale: 30,
      rules: { passThreshold: 17, floorGrade: 9, compensateUnits: false },
    });
    await student.launch([law]);
    await student.tab("Settings");
    await student.press("add.profile");
    await student.flip("copy.rules", { name: "Law" });
    await student.saveSheet({ "field.yearName": "Law 2" });
    const saved = await storedProfiles(student);
    expect(saved.find(({ name }) => name === "Law 2")).toMatchObject({
      scale: 30,
      rules: law.rules,
      children: [],
    });
  });
});
