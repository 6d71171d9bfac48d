import { createContext, use } from "react";
import { translatorFor, type Translator } from "@/i18n";

export const TranslatorContext = createContext(translatorFor("en"));

export function useTranslator(): Translator {
  return use(TranslatorContext);
}
