import { LANGUAGES, LANGUAGE_PACKS } from "@/i18n";
import {
  addUnits,
  chooseDiploma,
  chooseSystem,
  enterPeriod,
  expectAlert,
  expectIn,
  picker,
  storedProfiles,
  chooseType,
  expectSystem,
  radio,
  systemRow,
} from "./support/newcomer";
import { expect, test } from "./support/test";

// The phone's language and its region both reach the choice. Jest has the whole table.
const PRESELECTED = [
  ["it-IT", "italyThirty", "italyTen"],
  ["de-AT", "twenty", "twenty"],
];

for (const [locale, university, school] of PRESELECTED) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`preselects ${university} at university and ${school} at school`, async ({
      student,
    }) => {
      await student.launch(undefined, locale.slice(0, 2));
      await expectSystem(student, university);
      await chooseType(student, "secondary");
      await expectSystem(student, school);
      await student.press("welcome.start");
      await student.tab("Rules");
      await expectSystem(student, school);
    });
  });
}

test.describe("a phone in Germany", () => {
  test.use({ locale: "en-DE" });

  test("the system follows the language, whose own are listed first", async ({
    student,
  }) => {
    await student.launch();
    await student.choose("Deutsch");
    student.language = "de";
    await expectSystem(student, "germanyFive");
    await chooseType(student, "secondary");
    await student.tap(systemRow(student));
    await expect(
      student.page
        .getByRole("radiogroup", { name: student.t("system.label") })
        .getByRole("radio"),
    ).toContainText(
      ["germanySix", "germanyPoints", "twenty"].map((id) =>
        student.t(`system.${id}`),
      ),
    );
  });

  test("a system that was chosen outlasts a change of language or of school", async ({
    student,
  }) => {
    await student.launch();
    await chooseSystem(student, "italyThirty");
    await student.choose("Deutsch");
    student.language = "de";
    await expectSystem(student, "italyThirty");
    await chooseType(student, "secondary");
    await expectSystem(student, "italyTen");
  });

  test("so does the preselected one, once it is confirmed", async ({
    student,
  }) => {
    await student.launch();
    await chooseSystem(student, "twenty");
    await student.choose("Deutsch");
    student.language = "de";
    await expectSystem(student, "twenty");
  });
});

test('"Another scale" takes a top grade and a pass mark that fits it', async ({
  student,
}) => {
  await student.launch();
  await chooseSystem(student, "another");
  await student.fill({ "system.topGrade": "10", "rule.passThreshold": "60" });
  await student.press("welcome.start");
  await expectAlert(student, "It cannot be above the scale of 10.");
  await expect(student.field("rule.passThreshold")).toBeFocused();
  await student.fill({ "rule.passThreshold": "6" });
  await student.press("welcome.start");

  await enterPeriod(student, "semester");
  await addUnits(student, ["Law", "6", "5.9"]);
  await student.expectCard("5.90 / 10", "Failed", "Pass 6");
  await student.tab("Rules");
  await expectIn(systemRow(student), "Your own scale, up to 10");
});

test.describe("a diploma", () => {
  const BAC = "Baccalauréat général";

  test.beforeEach(async ({ student }) => {
    await student.launch();
    await chooseType(student, "secondary");
    await chooseDiploma(student, BAC);
  });

  test("is there after Start, with its papers", async ({ student }) => {
    await student.press("welcome.start");
    await student.openExam(BAC);
    await student.open("Philosophie");
    await student.saveSheet({ "field.realGrade": "12" });
    await student.expectCard("12.00");
  });

  test("is one of the chosen system's, and does not stay behind unseen", async ({
    student,
  }) => {
    const diploma = picker(student, "diploma.label");
    await chooseSystem(student, "spain");
    await expectIn(diploma, "None");
    await student.tap(diploma);
    await expect(
      student.page
        .getByRole("radiogroup", { name: "Diploma this year" })
        .getByRole("radio"),
    ).toHaveText([/None/, /PAU/]);
    await student.press("welcome.start");
    await expect(student.button("Add term")).toBeVisible();
    expect(await storedProfiles(student)).toMatchObject([
      { system: "spain", scale: 10, papers: { assessments: [] } },
    ]);
  });

  test("is not for a university student", async ({ student }) => {
    await chooseType(student, "university");
    await expect(picker(student, "diploma.label")).toBeHidden();
    await student.press("welcome.start");
    await expect(student.button("Add semester")).toBeVisible();
    expect(await storedProfiles(student)).toMatchObject([
      { rules: { examModeEnabled: false }, papers: { assessments: [] } },
    ]);
  });
});

const WHOLLY = { ratio: 1 };

for (const language of LANGUAGES) {
  test.describe(`Welcome in ${language}`, () => {
    test.use({ locale: language });

    test("shows every choice and Start at 360 × 640", async ({ student }) => {
      const { page, t } = student;
      await page.setViewportSize({ width: 360, height: 640 });
      await student.launch(undefined, language);
      const choices = [
        ...LANGUAGES.map((each) => LANGUAGE_PACKS[each].ownName),
        t("profile.university"),
        t("profile.secondary"),
      ].map((name) => radio(student, name));
      for (const control of [
        ...choices,
        systemRow(student),
        student.field("field.yearName"),
        student.button(t("backup.restore")),
        student.button(t("welcome.start")),
      ]) {
        await expect(control).toBeInViewport(WHOLLY);
      }
      await expect(page.getByTestId("more-below")).toBeHidden();
    });

    test("shows the pupil's choice at 320 × 568, and that there is more", async ({
      student,
    }) => {
      const { page, t } = student;
      await page.setViewportSize({ width: 320, height: 568 });
      await student.launch(undefined, language);
      await expect(radio(student, t("profile.secondary"))).toBeInViewport(
        WHOLLY,
      );
      await expect(student.button(t("welcome.start"))).toBeInViewport(WHOLLY);
      const last = student.button(t("backup.restore"));
      const cue = page.getByTestId("more-below");
      await expect(last).not.toBeInViewport(WHOLLY);
      await expect(cue).toBeVisible();
      await page.mouse.move(160, 200);
      await page.mouse.wheel(0, 600);
      await expect(last).toBeInViewport(WHOLLY);
      await expect(cue).toBeHidden();
    });
  });
}
