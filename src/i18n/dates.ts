import { format } from "date-fns/format";
import type { Locale } from "date-fns/locale";
import { arDZ } from "date-fns/locale/ar-DZ";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { it } from "date-fns/locale/it";
import { zhCN } from "date-fns/locale/zh-CN";
import { parseISO } from "date-fns/parseISO";
import type { Language } from "@/types/snapshot";

interface DateStyle {
  locale: Locale;
  day: string;
  month: string;
  shortDay?: string;
  /** From Sunday, where date-fns's are not those of a printed calendar. */
  weekdays?: string[];
}

const DAY_FIRST = { day: "d MMMM y", month: "LLLL y" };

const DATE_STYLES: Record<Language, DateStyle> = {
  fr: { locale: fr, ...DAY_FIRST },
  en: { locale: enGB, ...DAY_FIRST },
  es: {
    locale: es,
    day: "PPP",
    month: "LLLL 'de' y",
    weekdays: ["D", "L", "M", "X", "J", "V", "S"],
  },
  it: { locale: it, ...DAY_FIRST },
  de: { locale: de, day: "PPP", month: "LLLL y", shortDay: "d. MMM" },
  zh: { locale: zhCN, day: "PPP", month: "y年M月", shortDay: "M月d日" },
  ar: { locale: arDZ, ...DAY_FIRST, shortDay: "d MMMM" },
};

/** `day` is `YYYY-MM-DD`. It is read and written in local time, so it never shifts. */
export function spellDay(day: string, language: Language): string {
  const { locale, day: pattern } = DATE_STYLES[language];
  return format(parseISO(day), pattern, { locale });
}

/** Without its year, since a profile is one year. */
export function spellShortDay(day: string, language: Language): string {
  const { locale, shortDay = "d MMM" } = DATE_STYLES[language];
  return format(parseISO(day), shortDay, { locale });
}

export function spellMonth(day: string, language: Language): string {
  const { locale, month: pattern } = DATE_STYLES[language];
  return format(parseISO(day), pattern, { locale });
}

export function today(): string {
  return format(new Date(), "yyyy-MM-dd");
}

export function calendarWords(language: Language) {
  const { locale, weekdays } = DATE_STYLES[language];
  const firstDay = locale.options?.weekStartsOn ?? 1;
  const SUNDAY_IN_JANUARY_2023 = 1;
  return {
    firstDay,
    /** Narrow names, in the order of the grid's columns. */
    weekdays: Array.from(
      { length: 7 },
      (_, column) =>
        weekdays?.[(firstDay + column) % 7] ??
        format(
          new Date(2023, 0, SUNDAY_IN_JANUARY_2023 + firstDay + column),
          "EEEEE",
          { locale },
        ),
    ),
    months: Array.from({ length: 12 }, (_, month) =>
      format(new Date(2023, month), "LLLL", { locale }),
    ),
  };
}
