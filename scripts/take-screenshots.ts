// Writes the README's picture from the web build in dist/.
import type { Browser } from "@playwright/test";
import sharp from "sharp";
import { translatorFor } from "@/i18n";
import type { Profile } from "@/types/gradebook";
import type { Language } from "@/types/snapshot";
import { PHONE, seed, withBuiltApp } from "./browser/built-app";
import { tap } from "./browser/tap";
import {
  ENGLISH_NAMES,
  brevetYear,
  fullYear,
  type Names,
} from "./years/showcase";

const GERMAN_NAMES: Names = {
  ...ENGLISH_NAMES,
  thirdTerm: "Trimester 3",
  history: "Geschichte",
  written: "Schriftlich",
  oral: "Mündlich",
  test: "Test",
  exam: "Klausur",
  talk: "Referat",
};

const ARABIC_NAMES: Names = {
  ...ENGLISH_NAMES,
  year: "علوم الأحياء",
  first: "السداسي 1",
  sciences: "العلوم",
  languages: "اللغات",
  maths: "الرياضيات",
  physics: "الفيزياء",
  chemistry: "الكيمياء",
  spanish: "الإسبانية",
  english: "الإنجليزية",
};

interface Shot {
  language: Language;
  colorScheme: "light" | "dark";
  profile: Profile;
  /** The buttons to tap, in order. */
  taps: string[];
}

const { t } = translatorFor("en");
const { maths, exam, sciences } = ENGLISH_NAMES;
const inEnglish = { language: "en", profile: fullYear(ENGLISH_NAMES) } as const;
const SHOTS: Shot[] = [
  { ...inEnglish, colorScheme: "light", taps: [] },
  { ...inEnglish, colorScheme: "dark", taps: [t("tab.Priorities")] },
  {
    ...inEnglish,
    colorScheme: "light",
    taps: [maths, exam, t("say.rung.from", { bare: "" })],
  },
  {
    language: "de",
    profile: brevetYear(GERMAN_NAMES),
    colorScheme: "dark",
    taps: [GERMAN_NAMES.thirdTerm, GERMAN_NAMES.history],
  },
  { ...inEnglish, colorScheme: "light", taps: [sciences, t("action.why")] },
  {
    language: "ar",
    profile: fullYear(ARABIC_NAMES),
    colorScheme: "dark",
    taps: [],
  },
];

const ACROSS = 3;
const DENSITY = 1.5;
const BORDER = 12;

async function take(
  browser: Browser,
  url: string,
  shot: Shot,
): Promise<Buffer> {
  const { colorScheme, language, profile, taps } = shot;
  const page = await browser.newPage({
    ...PHONE,
    colorScheme,
    deviceScaleFactor: DENSITY,
  });
  await seed(page, [profile], language);
  await page.goto(url);
  for (const text of taps) {
    await tap(
      page
        .locator("button, [role=tab]")
        .filter({ hasText: text, visible: true })
        .first(),
    );
  }
  // Lists fill in over a few frames.
  await page.waitForTimeout(500);
  return page.screenshot();
}

void withBuiltApp(async (browser, url) => {
  const pictures = await Promise.all(
    SHOTS.map((shot) => take(browser, url, shot)),
  );
  const background = "#A3A3A3";
  const strip = await sharp(pictures, {
    join: { across: ACROSS, shim: BORDER, background },
  })
    .png()
    .toBuffer();
  await sharp(strip)
    .extend({
      top: BORDER,
      bottom: BORDER,
      left: BORDER,
      right: BORDER,
      background,
    })
    .png({ palette: true })
    .toFile("docs/screenshots.png");
});
