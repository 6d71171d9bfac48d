import { getLocales } from "expo-localization";
import { firstSupported } from "@/i18n";
import type { Language } from "@/types/snapshot";

export function phoneLanguage(): Language {
  return firstSupported(getLocales().map(({ languageTag }) => languageTag));
}

export function phoneRegion(): string | null {
  return getLocales()[0].regionCode;
}
