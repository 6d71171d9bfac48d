import { ar, de, en, es, fr, it, zh } from "make-plural/plurals";
import type { Language } from "@/types/snapshot";
import arMessages from "./locales/ar.json";
import deMessages from "./locales/de.json";
import enMessages from "./locales/en.json";
import esMessages from "./locales/es.json";
import frMessages from "./locales/fr.json";
import itMessages from "./locales/it.json";
import zhMessages from "./locales/zh.json";

type DictionaryKey = keyof typeof enMessages;
/** A key with a variant after a colon stands in for its own, where the profile or the caller asks for that variant. */
export type MessageKey = Exclude<DictionaryKey, `${string}:${string}`>;
type PluralForm = "zero" | "one" | "two" | "few" | "many" | "other";
type Message = string | Partial<Record<PluralForm, string>>;

export interface LanguagePack {
  ownName: string;
  isRtl: boolean;
  /** Whose decimal mark and digits to use. */
  numberLocale: string;
  pluralForm: (count: number) => PluralForm;
  messages: Partial<Record<string, Message>>;
  /** What a percentage takes before it in a sentence. */
  percentArticle?: (value: number) => string;
}

function pack(
  ownName: string,
  numberLocale: string,
  pluralForm: LanguagePack["pluralForm"],
  messages: LanguagePack["messages"],
  isRtl = false,
): LanguagePack {
  return { ownName, isRtl, numberLocale, pluralForm, messages };
}

/** By the sound that the number starts with: lo zero, l’otto, l’undici, il dieci. */
function italianArticle(value: number): string {
  const whole = String(Math.floor(value));
  if (whole === "0") return "lo ";
  return /^(8\d*|11?)$/.test(whole) ? "l’" : "il ";
}

export const LANGUAGE_PACKS: Record<Language, LanguagePack> = {
  fr: pack("Français", "fr", fr, frMessages),
  en: pack("English", "en", en, enMessages),
  es: pack("Español", "es", es, esMessages),
  it: {
    ...pack("Italiano", "it", it, itMessages),
    percentArticle: italianArticle,
  },
  de: pack("Deutsch", "de", de, deMessages),
  zh: pack("中文", "zh", zh, zhMessages),
  // The digits of "ar" vary from phone to phone, so Arabic borrows those of "en".
  ar: pack("العربية", "en", ar, arMessages, true),
};

export const LANGUAGES = Object.keys(LANGUAGE_PACKS) as Language[];

/** The first of the phone's languages that the app has, else English. */
export function firstSupported(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const code = tag.toLowerCase().split(/[-_]/)[0];
    const match = LANGUAGES.find((language) => language === code);
    if (match) return match;
  }
  return "en";
}
