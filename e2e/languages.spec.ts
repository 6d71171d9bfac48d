import { LANGUAGES, LANGUAGE_PACKS } from "@/i18n";
import { ENGLISH_NAMES } from "../scripts/years/showcase";
import { inspect } from "./support/inspect";
import { expect, test } from "./support/test";
import { tour } from "./support/tour";

// 60 characters each, in no language, so that any English word on the screen is the app's.
const LONG_NAMES = Object.fromEntries(
  Object.keys(ENGLISH_NAMES).map((key, index) => [
    key,
    `Wq${index} ${"Zwmq xwzm ".repeat(6)}`.slice(0, 59) + "w",
  ]),
);

const wordsIn = (text) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
const vocabulary = (language) =>
  Object.values(LANGUAGE_PACKS[language].messages)
    .flatMap((message) =>
      typeof message === "string" ? message : Object.values(message),
    )
    .flatMap((text) => wordsIn(text.replace(/\{\w+\}/g, " ")));

const ENGLISH_DATES = [
  "january",
  "february",
  "monday",
  "sunday",
  "today",
  "selected",
];

test.use({ viewport: { width: 320, height: 640 } });

for (const language of LANGUAGES) {
  test(`every screen holds in ${language}, at 320 px and with 60-character names`, async ({
    student,
    page,
  }) => {
    test.slow();
    const own = new Set(vocabulary(language));
    const english = new Set(
      language === "en" ? [] : [...vocabulary("en"), ...ENGLISH_DATES],
    );
    const hasDecimalComma = ["fr", "es", "it", "de"].includes(language);
    const found = [];

    await tour(student, language, LONG_NAMES, async (screen) => {
      await page.evaluate(() =>
        Promise.allSettled(
          document.getAnimations().map(({ finished }) => finished),
        ),
      );
      const { faults, texts } = await page.evaluate(inspect);
      expect(texts.length).toBeGreaterThan(2);
      for (const text of texts) {
        if (/[a-z]{2}\.[a-zA-Z]{2}|[{}]|undefined|NaN/.test(text))
          faults.push(`raw: ${text}`);
        if ((hasDecimalComma ? /\d\.\d/ : /\d,\d|[٠-٩]/).test(text))
          faults.push(`misspelled number: ${text}`);
        if (wordsIn(text).some((word) => english.has(word) && !own.has(word)))
          faults.push(`English: ${text}`);
      }
      found.push(...faults.map((fault) => `${screen}: ${fault}`));
    });
    expect(found).toEqual([]);
  });
}

test.describe("a phone in Algerian Arabic", () => {
  test.use({ locale: "ar-DZ" });

  test("starts in Arabic, and takes acceptance check 2 in Arabic-Indic digits", async ({
    student,
  }) => {
    await student.launch(undefined, "ar");
    await student.start("university");
    await student.enterUnit();
    await student.addGradedSubject("الرياضيات", "٢", "٧٫٠");
    await student.addGradedSubject("الفيزياء", "٣", "١٥");
    await student.expectCard("11.80", "مكتسبة بالتعويض");
  });
});
