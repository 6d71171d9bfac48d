import { MAX_DECIMALS } from "@/constants/limits";
import {
  averageFigure,
  branchLevel,
  scaleOf,
  withoutDirectionControls,
  type Exact,
  type Figure,
  type Scale,
} from "@/engine";
import type { Profile } from "@/types/gradebook";
import type { Language } from "@/types/snapshot";
import { LANGUAGE_PACKS, type MessageKey } from "./languages";

/** `{name}` and `{character}` are the student's own text. A list is a path, from the top down. */
type Params = Record<string, string | number | string[] | undefined>;

export interface Translator {
  language: Language;
  isRtl: boolean;
  /** The scale that its grades are on, and that its sentences speak of. */
  scale: Scale;
  /** A `count` parameter picks the plural form. The first of `variants` that the language has is used. */
  t: (key: MessageKey, params?: Params, variants?: string[]) => string;
  /** A message to be stored as a name or put in a field, free of direction marks. */
  plain: (key: MessageKey, params?: Params) => string;
  /** A typed number at full precision, which reads back as the same number. Null is "". */
  number: (value: number | null) => string;
  figure: (figure: Figure) => string;
  average: (average: Exact | null) => string;
  /** A grade to score, with its maximum where that is not the scale. */
  needed: (grade: Figure, maxScore: number) => string;
  list: (parts: string[]) => string;
  /** Numbers and signs that read from left to right in every language. */
  formula: (text: string) => string;

  percent: (value: number) => string;
  /** The same inside a sentence, with its article where the language has one. */
  thePercent: (value: number) => string;
  /** Where lower is better there is no maximum to show. */
  outOf: (grade: string, maxScore: number) => string;
  /** A student's own text, which can then turn nothing around it. */
  name: (text: string | string[]) => string;
}

const NO_AVERAGE = "—";
const DEFAULT_SCALE: Scale = { max: 20, lowerIsBetter: false };
const STUDENTS_TEXT = ["name", "character"];
// A new paragraph would end the isolate.
const LINE_BREAKS = /[\n\r\x1c-\x1e\x85\u2028\u2029]/g;

const isolated = (text: string) => `\u2068${text}\u2069`;

function name(text: string | string[]): string {
  return typeof text === "string"
    ? isolated(withoutDirectionControls(text).replace(LINE_BREAKS, " "))
    : text.map(name).join(" › ");
}

// Creating a formatter is slow on Android, so each one is kept.
const formatters = new Map<string, Intl.NumberFormat>();

function spell(locale: string, value: number, least: number, most: number) {
  const key = `${locale} ${least} ${most}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      useGrouping: false,
      minimumFractionDigits: least,
      maximumFractionDigits: most,
    });
  formatters.set(key, formatter);
  return formatter.format(value);
}

function createTranslator(
  language: Language,
  scale: Scale,
  usualVariants: string[],
): Translator {
  const own = LANGUAGE_PACKS[language];
  const { isRtl, numberLocale, percentArticle } = own;

  const number = (value: number | null) =>
    value === null ? "" : spell(numberLocale, value, 0, MAX_DECIMALS);

  function figure(rounded: Figure): string {
    const decimals = rounded.split(".")[1]?.length ?? 0;
    return spell(numberLocale, Number(rounded), decimals, decimals);
  }

  const leftToRight = (text: string) => (isRtl ? `\u2066${text}\u2069` : text);

  function fill(
    key: MessageKey,
    params: Params,
    wrap: (text: string | string[], param: string) => string,
    variants: string[] = [],
  ): string {
    const { messages, pluralForm } = own.messages[key]
      ? own
      : LANGUAGE_PACKS.en;
    const variant = [...usualVariants, ...variants].find(
      (each) => messages[`${key}:${each}`],
    );
    const message = messages[variant ? `${key}:${variant}` : key] ?? key;
    const template =
      typeof message === "string"
        ? message
        : (message[pluralForm(Number(params.count))] ?? message.other ?? key);
    // One pass, with a function: a name such as "{count}" or "$&" stays as typed.
    return template.replace(/\{(\w+)\}/g, (placeholder, param: string) => {
      const value = params[param] ?? placeholder;
      return typeof value === "number" ? number(value) : wrap(value, param);
    });
  }

  function inSentence(text: string | string[], param: string): string {
    if (typeof text !== "string" || STUDENTS_TEXT.includes(param)) {
      return name(text);
    }
    // A list of isolated names has no letter of its own to take a direction from.
    return isRtl ? `\u2067${text}\u2069` : text;
  }

  const plain: Translator["plain"] = (key, params = {}) =>
    fill(key, params, String);
  const percent = (value: number) =>
    leftToRight(plain("format.percent", { value }));
  const outOf = (grade: string, maxScore: number) =>
    scale.lowerIsBetter
      ? grade
      : leftToRight(`${grade}\u00a0/\u00a0${number(maxScore)}`);

  return {
    language,
    isRtl,
    scale,
    t: (key, params = {}, variants) => fill(key, params, inSentence, variants),
    plain,
    number,
    figure,
    average: (average) =>
      average ? figure(averageFigure(average, scale)) : NO_AVERAGE,
    needed(grade, maxScore) {
      if (scale.lowerIsBetter)
        return plain("format.orBetter", { grade: figure(grade) });
      return maxScore === scale.max
        ? figure(grade)
        : outOf(figure(grade), maxScore);
    },
    list: (parts) =>
      parts.reduce((first, second) => plain("format.list", { first, second })),
    formula: leftToRight,
    percent,
    thePercent: (value) => (percentArticle?.(value) ?? "") + percent(value),
    outOf,
    name,
  };
}

const translators = new Map<string, Translator>();

/** The same object for the same arguments, so that nothing redraws for it. */
export function translatorFor(
  language: Language,
  scale = DEFAULT_SCALE,
  variant?: "school" | "courses",
): Translator {
  const variants = [scale.lowerIsBetter && "lower", variant].filter(
    (each) => typeof each === "string",
  );
  const key = `${language} ${scale.max} ${variants}`;
  const translator =
    translators.get(key) ?? createTranslator(language, scale, variants);
  translators.set(key, translator);
  return translator;
}

/** On a profile's scale, and in the words that its students use. */
export function translatorIn(language: Language, profile: Profile): Translator {
  const hasCourses = branchLevel("unit", profile) === "course";
  const atUniversity = hasCourses ? "courses" : undefined;
  const variant = profile.type === "secondary" ? "school" : atUniversity;
  return translatorFor(language, scaleOf(profile), variant);
}
