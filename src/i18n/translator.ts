import { MAX_DECIMALS } from "@/constants/limits";
import { roundAverage, type Exact, type Figure } from "@/engine";
import type { Language } from "@/types/snapshot";
import { LANGUAGE_PACKS, type MessageKey } from "./languages";

type Params = Record<string, string | number>;

export interface Translator {
  language: Language;
  isRtl: boolean;
  /** A `count` parameter picks the plural form. */
  t: (key: MessageKey, params?: Params) => string;
  /** A message to be stored as a name or put in a field, free of direction marks. */
  plain: (key: MessageKey, params?: Params) => string;
  /** A typed number at full precision, which reads back as the same number. Null is "". */
  number: (value: number | null) => string;
  figure: (figure: Figure) => string;
  average: (average: Exact | null) => string;
  signed: (figure: Figure) => string;
  percent: (value: number) => string;
  outOf: (mark: string, maxScore: number) => string;
  /** A student's own text, kept in its own order whatever surrounds it. */
  name: (text: string) => string;
}

const NO_AVERAGE = "—";
const RTL_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

function createTranslator(language: Language): Translator {
  const { isRtl, numberLocale, pluralForm, messages } =
    LANGUAGE_PACKS[language];
  // Creating a formatter is slow on Android, so each one is kept.
  const formatters = new Map<string, Intl.NumberFormat>();

  function spell(value: number, least: number, most: number): string {
    const key = `${least}-${most}`;
    const formatter =
      formatters.get(key) ??
      new Intl.NumberFormat(numberLocale, {
        useGrouping: false,
        minimumFractionDigits: least,
        maximumFractionDigits: most,
      });
    formatters.set(key, formatter);
    return formatter.format(value);
  }

  const number = (value: number | null) =>
    value === null ? "" : spell(value, 0, MAX_DECIMALS);

  function figure(rounded: Figure): string {
    const decimals = rounded.split(".")[1]?.length ?? 0;
    return spell(Number(rounded), decimals, decimals);
  }

  const name = (text: string) =>
    isRtl || RTL_LETTER.test(text) ? `\u2068${text}\u2069` : text;
  const leftToRight = (text: string) => (isRtl ? `\u2066${text}\u2069` : text);

  function fill(
    key: MessageKey,
    params: Params,
    wrap: (text: string) => string,
  ): string {
    const own = messages[key];
    const message = own ?? LANGUAGE_PACKS.en.messages[key] ?? key;
    const formOf = own ? pluralForm : LANGUAGE_PACKS.en.pluralForm;
    const template =
      typeof message === "string"
        ? message
        : (message[formOf(Number(params.count))] ?? message.other ?? key);
    // One pass, with a function: a name such as "{count}" or "$&" stays as typed.
    return template.replace(/\{(\w+)\}/g, (placeholder, param: string) => {
      const value = params[param] ?? placeholder;
      return typeof value === "number" ? number(value) : wrap(value);
    });
  }

  const plain: Translator["plain"] = (key, params = {}) =>
    fill(key, params, (text) => text);

  return {
    language,
    isRtl,
    t: (key, params = {}) => fill(key, params, name),
    plain,
    number,
    figure,
    average: (average) =>
      average ? figure(roundAverage(average)) : NO_AVERAGE,
    signed: (gap) =>
      leftToRight(
        gap.startsWith("-")
          ? `−${figure(gap.slice(1) as Figure)}`
          : `+${figure(gap)}`,
      ),
    percent: (value) => leftToRight(plain("format.percent", { value })),
    outOf: (mark, maxScore) =>
      leftToRight(`${mark}\u00a0/\u00a0${number(maxScore)}`),
    name,
  };
}

const translators: Partial<Record<Language, Translator>> = {};

export function translatorFor(language: Language): Translator {
  return (translators[language] ??= createTranslator(language));
}
