import { I18nManager } from "react-native";
import { LANGUAGE_PACKS } from "@/i18n";
import type { Language } from "@/types/snapshot";

/** Takes effect at the next launch. Without `allowRTL`, French on an Arabic phone stays mirrored. */
export function applyLayoutDirection(language: Language): void {
  const { isRtl } = LANGUAGE_PACKS[language];
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
}
