import { DIPLOMAS } from "@/constants/diplomas";
import { LANGUAGES, LANGUAGE_PACKS } from "@/i18n";
import { year } from "../scripts/years/builders";
import { ENGLISH_NAMES, inSystem } from "../scripts/years/showcase";
import { inspect, wordsOnCard } from "./support/inspect";
import { radio, scrollTo } from "./support/newcomer";
import { switchTo } from "./support/reading";
import { expect, test } from "./support/test";
import { TOURS, tourLowerIsBetter } from "./support/tour";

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

// A diploma, its papers and the Spanish bands keep their own language, so their words are no leak of English.
const OWN_NAMES = [
  ...DIPLOMAS.flatMap(({ name, papers, continuous }) => [
    name,
    ...[...papers, ...continuous].map(([item]) => item),
  ]),
  ...Object.entries(LANGUAGE_PACKS.es.messages)
    .filter(([key]) => key.startsWith("band.spain."))
    .map(([, band]) => band),
].sort((a, b) => b.length - a.length);

const withoutOwnNames = (text) =>
  OWN_NAMES.reduce((rest, name) => rest.replaceAll(name, " "), text);

function wordingFaults(texts, language) {
  const own = new Set(vocabulary(language));
  const english = new Set(
    language === "en" ? [] : [...vocabulary("en"), ...ENGLISH_DATES],
  );
  const hasDecimalComma = ["fr", "es", "it", "de"].includes(language);
  const faults = [];
  for (const text of texts) {
    if (/[a-z]{2}\.[a-zA-Z]{2}|[{}]|undefined|NaN/.test(text))
      faults.push(`raw: ${text}`);
    // The version is the one number with two points.
    const numbers = text.replace(/\d+\.\d+\.\d+/, "");
    if ((hasDecimalComma ? /\d\.\d/ : /\d,\d|[٠-٩]/).test(numbers))
      faults.push(`misspelled number: ${text}`);
    if (
      wordsIn(withoutOwnNames(text)).some(
        (word) => english.has(word) && !own.has(word),
      )
    )
      faults.push(`English: ${text}`);
  }
  return faults;
}

function walk(what, tour, language) {
  test(`every screen of ${what} holds in ${language}, at 320 px and with 60-character names`, async ({
    student,
    page,
  }) => {
    test.slow();
    // Colours do not depend on the language, so each theme takes some.
    const isDark = LANGUAGES.indexOf(language) % 2 === 0;
    await page.emulateMedia({ colorScheme: isDark ? "dark" : "light" });
    await tour(student, language, LONG_NAMES, async (screen) => {
      await page.evaluate(() =>
        Promise.allSettled(
          document.getAnimations().map(({ finished }) => finished),
        ),
      );
      const { faults, texts } = await page.evaluate(inspect);
      expect(texts.length).toBeGreaterThan(2);
      expect
        .soft([...faults, ...wordingFaults(texts, language)], screen)
        .toEqual([]);
      if (language !== "en") return;
      for (const card of await student.card.all()) {
        const words = await card.evaluate(wordsOnCard);
        expect.soft(words.length, words.join(" ")).toBeLessThanOrEqual(35);
      }
    });
  });
}

for (const [what, tour] of Object.entries(TOURS)) {
  for (const language of LANGUAGES) walk(what, tour, language);
}

for (const language of ["de", "ar"])
  walk("a year where lower is better", tourLowerIsBetter, language);

// One language for each script. The dictionaries' own tests hold the Spanish bands in the others.
for (const language of ["de", "ar"]) {
  test(`a diploma, its papers and the Spanish bands keep their own names in ${language}`, async ({
    student,
    page,
  }) => {
    const pupil = (system) =>
      year(
        system,
        [],
        inSystem("secondary", system, { examModeEnabled: true }),
      );
    await student.launch([pupil("twenty"), pupil("spain")], language);
    await student.openExam();
    for (const name of [
      "Baccalauréat général",
      "Brevet",
      "Baccalauréat marocain",
    ]) {
      await expect(radio(student, name)).toBeVisible();
    }
    await student.press("action.back");
    await switchTo(student, "spain");
    await student.openExam();
    await student.choose("PAU, nota de acceso");
    await scrollTo(student, student.row("Lengua extranjera"));
    const spanish = ["Suficiente", "Bien", "Notable", "Sobresaliente"];
    // In another script, a Spanish word would say nothing.
    await expect(page.getByRole("listitem")).toContainText(
      language === "ar"
        ? [10, 12, 14, 18].map((band) => student.t(`band.spain.${band}`))
        : spanish,
    );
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
