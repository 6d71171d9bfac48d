// A 360 × 640 phone with its keyboard up, large text, and long words.
import { LANGUAGES, LANGUAGE_PACKS } from "@/i18n";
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
  pauYear,
  schoolYear,
} from "../scripts/years/showcase";
import { inspect } from "./support/inspect";
import { setTextSize } from "./support/large-text";
import { exactly } from "./support/student";
import { expect, test } from "./support/test";
import { TOURS } from "./support/tour";

const [STATUS_BAR, KEYBOARD] = [24, 318];
const WINDOW = { width: 360, height: 640 - STATUS_BAR };
const TEXT_SIZES = [1, 1.3, 2];
const LONG = "Wirtschaftswissenschaften";

// The tallest ladder: four rungs that say "so far", and least grades with a maximum.
const licence = (name = "Maths") =>
  year("L2", [
    period("S1", [
      unit("Sciences", [
        subject(name, [
          assessment("Quiz", 3, {
            resit: unnamed(null),
          }),
          assessment("Exam", null, { maxScore: 100, imaginedGrade: 45 }),
          assessment("Oral", null),
        ]),
        subject("Physics", [assessment("Lab", 14)]),
      ]),
    ]),
  ]);

/** The keyboard covers the tabs, which here stay under the room that it leaves. */
async function raiseKeyboard({ page }, { overTabs = false } = {}) {
  const tabs = overTabs
    ? (await page.getByRole("tablist").boundingBox()).height
    : 0;
  await page.setViewportSize({
    ...WINDOW,
    height: WINDOW.height - KEYBOARD + Math.floor(tabs),
  });
}

const lowerKeyboard = ({ page }) => page.setViewportSize(WINDOW);

async function expectWhole(...parts) {
  // Scroll offsets are whole pixels, and large lines are not.
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.99 });
}

/** Focuses a field, which must then be whole with its label and the main button. */
async function expectRoomFor(student, key, button = "action.save") {
  await student.field(key).focus();
  await expectWhole(
    student.field(key),
    student.inFront(student.text(student.t(key))),
    student.button(student.t(button)),
  );
}

async function expectNoFault({ page }) {
  await expect
    .poll(async () => (await page.evaluate(inspect)).faults)
    .toEqual([]);
}

test.describe("with the keyboard up", () => {
  test.use({ viewport: WINDOW });

  for (const language of LANGUAGES) {
    for (const textSize of TEXT_SIZES) {
      test(`in ${language} at text ${textSize}, the field and Save stay whole`, async ({
        student,
        page,
      }) => {
        await setTextSize(page, textSize);

        await test.step("Welcome", async () => {
          await student.launch(undefined, language);
          await student.choose(LANGUAGE_PACKS[language].ownName);
          await student.field("field.yearName").focus();
          await raiseKeyboard(student);
          await expectRoomFor(student, "field.yearName", "welcome.start");
          await expectNoFault(student);
          await lowerKeyboard(student);
          await page.evaluate(() => localStorage.clear());
        });

        async function expectEditor() {
          await student.field("field.realGrade").focus();
          await raiseKeyboard(student);
          for (const key of ["field.realGrade", "field.imaginedGrade"]) {
            await expectRoomFor(student, key);
            if (textSize === 1) await expectWhole(student.ladder);
          }
          await expectNoFault(student);
          await student.slider.scrollIntoViewIfNeeded();
          await expectWhole(student.slider);
        }

        await test.step("an assessment, a new one and a resit", async () => {
          await student.launch([licence(), schoolYear(names)], language);
          await student.open("Maths", "Exam");
          await expect(student.rungs).toHaveCount(4);
          await expectEditor();
          await expectRoomFor(student, "field.maxScore");
          await student.saveSheet();
          await lowerKeyboard(student);

          await student.press("add.assessment");
          await expectEditor();
          await student.saveSheet();
          await lowerKeyboard(student);

          await student.open(student.t("resit.of", { name: "Quiz" }));
          await expectEditor();
          await student.fill({ "field.realGrade": "25" });
          await expectRoomFor(student, "field.realGrade");
          await expectWhole(student.sheet.getByRole("alert"));
          await student.saveSheet({ "field.realGrade": "12" });
          await lowerKeyboard(student);
        });

        await test.step("Rules, in exam mode", async () => {
          await student.tab("Settings");
          await student.choose(names.schoolYear);
          await student.tab("Rules");
          await student.fill({ "rule.passThreshold": "12" });
          await raiseKeyboard(student, { overTabs: true });
          for (const key of [
            "rule.passThreshold",
            "rule.ccWeightPct",
            "rule.floorGrade",
          ])
            await expectRoomFor(student, key);
          await expectNoFault(student);
        });
      });
    }
  }

  test("what gives way is still there, and comes back without taking the focus", async ({
    student,
    page,
  }) => {
    await student.launch([schoolYear(names)]);
    await student.tab("Rules");
    await student.fill({ "rule.passThreshold": "12" });
    const title = page.getByRole("heading", { name: exactly("Rules") });
    const preview = page.getByRole("group", {
      name: student.t("rules.preview"),
    });
    await raiseKeyboard(student, { overTabs: true });
    await expect(preview).not.toBeInViewport();
    for (const part of [title, preview]) {
      await part.scrollIntoViewIfNeeded();
      await expectWhole(part);
    }
    await lowerKeyboard(student);
    await expectWhole(title, preview, student.field("rule.passThreshold"));
    await expect(student.field("rule.passThreshold")).toBeFocused();
  });

  for (const [height, textSize] of [
    [800 - STATUS_BAR - 348, 1.15],
    [WINDOW.height - KEYBOARD, 2],
  ]) {
    test(`in ${height} px at text ${textSize}, the editor still says which subject is graded`, async ({
      student,
      page,
    }) => {
      await setTextSize(page, textSize);
      await student.launch([licence()]);
      await student.press("add.grade");
      await student.tap(page.getByRole("button", { name: /Maths.*Oral/ }));
      await page.setViewportSize({ ...WINDOW, height });
      const line = page.getByTestId("pinned-line");
      await expect(line).toHaveCSS("opacity", "1");
      await expect(line).toContainText("Maths");
      await expectWhole(line, student.field("field.realGrade"));
      await expect(student.field("field.realGrade")).toBeFocused();
    });
  }

  test("where no rung's label wraps, the slider is in view with the ladder", async ({
    student,
  }) => {
    await student.launch([licence()]);
    await student.open("Maths");
    await student.press("add.assessment");
    await raiseKeyboard(student);
    await expectWhole(student.ladder, student.slider);
    await student.press("action.saveAndAdd");
    await expect(student.sheet.getByRole("status")).toContainText("Saved");
    await expectWhole(student.ladder, student.slider);
  });
});

for (const [language, band] of [
  ["es", "spain"],
  ["de", "twenty"],
  ["it", "twenty"],
]) {
  test(`in ${language}, with one paper of a long name left, no band's name breaks`, async ({
    student,
    page,
  }) => {
    const pau = pauYear({
      ...names,
      spanish: "Lengua castellana y Literatura",
    });
    await student.launch(
      [{ ...pau, rules: { ...pau.rules, bands: band } }],
      language,
    );
    await student.openExam("PAU, nota de acceso");
    await expect(page.getByRole("listitem").first()).toContainText(
      student.t(`band.${band}.10`),
    );
    for (const width of [390, 375, 320]) {
      await page.setViewportSize({ width, height: 667 });
      await expectNoFault(student);
    }
  });
}

test.describe("at 320 px", () => {
  test.use({ viewport: { width: 320, height: 640 } });

  for (const [language, textSize] of [
    ...LANGUAGES.map((each) => [each, 2]),
    ["de", 1],
    ["de", 1.3],
  ]) {
    test(`in ${language} at text ${textSize}, no word breaks in the middle`, async ({
      student,
      page,
    }) => {
      await setTextSize(page, textSize);
      await student.launch([{ ...licence(LONG), name: LONG }], language);
      for (const step of [
        () => expect(student.card).toBeVisible(),
        () => student.open("S1", "Sciences"),
        () => student.open(LONG),
        () => student.press("action.edit", { name: LONG }),
        () => student.press("action.close"),
        () => student.tab("Priorities"),
        () => student.tab("Rules"),
        () => student.tab("Settings"),
        () => student.press("add.profile"),
      ]) {
        await step();
        await expectNoFault(student);
      }
    });
  }

  test("in de at text 2, groups, a sum and a diploma hold", async ({
    student,
    page,
  }) => {
    await setTextSize(page, 2);
    await TOURS["groups and options"](
      student,
      "de",
      { ...names, written: LONG },
      () => expectNoFault(student),
    );
  });
});
