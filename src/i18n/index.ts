export { calendarWords, spellDay, spellMonth, today } from "./dates";
export { dotted } from "./dotted";
export * from "./labels";
export { LANGUAGES, LANGUAGE_PACKS, firstSupported } from "./languages";
export { describeProblem } from "./problems";
export * from "./remarks";
export { translatorFor, type Translator } from "./translator";
