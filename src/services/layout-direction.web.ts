import { LANGUAGE_PACKS } from "@/i18n";
import type { Language } from "@/types/snapshot";

export function applyLayoutDirection(language: Language): void {
  document.documentElement.lang = language;
  document.documentElement.dir = LANGUAGE_PACKS[language].isRtl ? "rtl" : "ltr";
}
