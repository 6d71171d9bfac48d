import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { ENGLISH_NAMES, universityYear } from "../scripts/years/showcase";
import { expectLeftToRight, positionsOf } from "./support/drawn-order";
import { expect, test } from "./support/test";

const glyph = (icon) => String.fromCodePoint(glyphs[icon]);
const names = { ...ENGLISH_NAMES, maths: "Maths 2 (TD)", test: "استجواب 1" };

for (const language of ["ar", "fr"]) {
  const isRtl = language === "ar";

  /** Each one is drawn after the one before it, in reading order. */
  async function expectReadingOrder(...locators) {
    const centres = [];
    for (const locator of locators) {
      const { x, width } = await locator.boundingBox();
      centres.push((isRtl ? -1 : 1) * (x + width / 2));
    }
    expect(centres).toEqual([...new Set(centres)].sort((a, b) => a - b));
  }

  test(`in ${language}, a stored name that ends in U+202E turns no figure round`, async ({
    student,
  }) => {
    await student.launch(
      [universityYear({ ...names, maths: "Maths\u2069\u202e" })],
      language,
    );
    await student.open(names.sciences);
    await expectLeftToRight(student.card.getByText(/Maths/), "6", "5", "0");
  });

  test.describe(language, () => {
    test.beforeEach(({ student }) =>
      student.launch([universityYear(names)], language),
    );

    test("headers, tabs, rows and switches follow the reading order", async ({
      student,
      page,
    }) => {
      const { t } = student;
      await student.open(names.first);
      await expectReadingOrder(...(await page.getByRole("tab").all()));
      await expectReadingOrder(
        student.button(t("action.back")),
        page.getByRole("heading", { level: 1 }),
        student.button(t("action.edit", { name: names.first })),
      );
      const row = student.row(names.languages);
      await expectReadingOrder(
        row.getByText(names.languages),
        row.getByTestId("bar"),
        row.getByText(/14.50/),
      );
      await expect(student.button(t("action.back"))).toHaveText(
        glyph(isRtl ? "arrow-forward" : "arrow-back"),
      );

      await student.tab("Rules");
      const toggle = page.getByRole("switch").first();
      const thumb = toggle.getByTestId("switch-thumb");
      await expectReadingOrder(
        toggle.getByText(t("rule.compensateInUnit")),
        thumb.locator(".."),
        thumb,
      );
    });

    test("sheets, fields, the calendar and dialogs follow it", async ({
      student,
      page,
    }) => {
      const { t } = student;
      await student.open(names.maths, names.test);
      await expectReadingOrder(
        student.sheet.getByRole("heading"),
        student.button(t("action.close")),
      );
      await expectReadingOrder(
        student.field("field.realGrade"),
        student.field("field.imaginedGrade"),
      );
      await expectReadingOrder(
        student.button(t("action.delete")),
        student.button(t("action.save")),
      );
      await expect(student.field("field.realGrade")).toHaveCSS(
        "text-align",
        isRtl ? "right" : "left",
      );

      await page.getByRole("button", { expanded: false }).click();
      const day = (number) =>
        student.sheet.getByRole("button", { name: new RegExp(`^${number} `) });
      await expectReadingOrder(
        student.button(t("date.previousMonth")),
        student.button(t("date.nextMonth")),
      );
      await expectReadingOrder(day(10), day(11), day(12));

      await day(10).click();
      await student.press("action.close");
      const body = student.text(t("discard.body"));
      const [firstLetter] = await positionsOf(body, [t("discard.body")[0]]);
      expect(firstLetter > 330).toBe(isRtl);
    });

    test("a swipe deletes in one direction only, and its toast follows the order", async ({
      student,
      page,
    }) => {
      await student.open(names.maths);
      await student.swipe(student.row(names.test), isRtl ? "left" : "right");
      await student.swipe(student.row(names.exam), isRtl ? "right" : "left");
      await expect(student.row(names.exam)).toBeHidden();
      await expect(student.row(names.test)).toBeVisible();
      await expectReadingOrder(
        page.getByRole("status").getByText(names.exam),
        student.button(student.t("action.undo")),
      );
    });

    test("the bar runs from the worst grade to the best, with the reading", async ({
      student,
    }) => {
      await student.press("target.set");
      await student.saveSheet({ "rule.target": "15" });
      await student.open(names.maths);
      await student.expectCard(student.t("average.unitSubject"));
      const bar = student.card.getByTestId("bar");
      const whole = await bar.boundingBox();
      const gradeAt = (x) => {
        const part = (x - whole.x) / whole.width;
        return 20 * (isRtl ? 1 - part : part);
      };
      // The middles of the average's length, the pass mark's tick and the target's.
      for (const [index, grade] of [6.5 / 2, 10, 15].entries()) {
        const { x, width } = await bar.locator("div").nth(index).boundingBox();
        expect(gradeAt(x + width / 2)).toBeCloseTo(grade, 1);
      }
      const labels = student.card.getByTestId("bar-labels");
      await expectReadingOrder(
        ...[/^0$/, /10/, /^20$/].map((text) => labels.getByText(text)),
      );
    });

    test("a formula and a grade out of 20 read from the left", async ({
      student,
    }) => {
      await student.open(names.spanish);
      await expectLeftToRight(
        student.card.getByText(/14.50/),
        "14",
        "50",
        "/",
        "20",
      );
      await student.tab("Priorities");
      await expectLeftToRight(
        student.row(names.maths).getByText(/24.67/),
        "24",
        "67",
        "/",
        "40",
      );
      await student.open(names.maths);
      await student.press("action.why");
      await expectLeftToRight(
        student.sheet.getByText(/×/),
        "6",
        "50",
        "×",
        "40",
      );
      await expectLeftToRight(
        student.sheet.getByText(/÷/),
        "260",
        "÷",
        "40",
        "=",
        "50",
      );
      await student.press("action.close");
      // The needed grade is bold, so its maximum is in another piece of the sentence.
      await expectLeftToRight(
        student.card.getByText(/24.67/).locator(".."),
        "24",
        "/",
        "40",
      );
    });

    test("mixed text stays in order", async ({ student }) => {
      await student.open(names.sciences);
      await expectLeftToRight(
        student.card.getByText(/Maths/),
        "Maths",
        "2",
        "TD",
      );
      await student.open(names.maths);
      const row = student.row(names.test);
      await expectLeftToRight(
        row.getByText(/\//).locator(".."),
        "6",
        "/",
        "20",
      );
      await expectLeftToRight(row.getByText(/%/), "40", "%");
      await expectLeftToRight(row.getByText(names.test), "1", "استجواب");
    });
  });
}
