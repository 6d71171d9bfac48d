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
  schoolYear,
  universityYear,
  type Names,
} from "./years/showcase";

const FRENCH_NAMES: Names = {
  ...ENGLISH_NAMES,
  first: "Semestre 1",
  physics: "Physique",
  exam: "Examen final",
};

const ARABIC_NAMES: Names = {
  ...ENGLISH_NAMES,
  first: "السداسي 1",
  sciences: "العلوم",
  maths: "الرياضيات",
  physics: "الفيزياء",
  chemistry: "الكيمياء",
};

interface Shot {
  language: Language;
  colorScheme: "light" | "dark";
  profile: Profile;
  /** The texts to tap, in order. */
  taps: string[];
}

const { t } = translatorFor("en");
const SHOTS: Shot[] = [
  {
    language: "en",
    colorScheme: "light",
    profile: universityYear(ENGLISH_NAMES),
    taps: [],
  },
  {
    language: "fr",
    colorScheme: "light",
    profile: universityYear(FRENCH_NAMES),
    taps: [
      FRENCH_NAMES.first,
      FRENCH_NAMES.sciences,
      FRENCH_NAMES.physics,
      FRENCH_NAMES.exam,
    ],
  },
  {
    language: "ar",
    colorScheme: "light",
    profile: universityYear(ARABIC_NAMES),
    taps: [ARABIC_NAMES.first, ARABIC_NAMES.sciences],
  },
  {
    language: "en",
    colorScheme: "dark",
    profile: universityYear(ENGLISH_NAMES),
    taps: [t("tab.Priorities")],
  },
  {
    language: "en",
    colorScheme: "dark",
    profile: schoolYear(ENGLISH_NAMES),
    taps: [t("exam.title")],
  },
];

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
    await tap(page.getByText(text).filter({ visible: true }).last());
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
    join: { across: SHOTS.length, shim: BORDER, background },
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
