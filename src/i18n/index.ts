export { calendarWords, spellDay, spellMonth, today } from "./dates";
export { markOnLast, whatIsNeeded, type Needed } from "./explain-needed";
export { nearMissNote, whyExam, whyStatus } from "./explain-status";
export { LANGUAGES, LANGUAGE_PACKS, firstSupported } from "./languages";
export { describeProblem } from "./problems";
export { translatorFor, type Translator } from "./translator";
