export { calendarWords, spellDay, spellMonth, today } from "./dates";
export { dotted } from "./dotted";
export * from "./explain-exam";
export { periodsSoFar } from "./explain-needed";
export * from "./explain-outlook";
export { averageAgainst, justUnder, whyStatus } from "./explain-status";
export { LANGUAGES, LANGUAGE_PACKS, firstSupported } from "./languages";
export { describeProblem } from "./problems";
export { translatorFor, type Translator } from "./translator";
