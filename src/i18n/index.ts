export { calendarWords, spellDay, spellMonth, today } from "./dates";
export {
  markOnLast,
  parentNote,
  whatIsNeeded,
  whyExam,
  whyStatus,
} from "./explain";
export { LANGUAGES, LANGUAGE_PACKS, firstSupported } from "./languages";
export { describeProblem } from "./problems";
export { translatorFor, type Translator } from "./translator";
