export {
  calendarWords,
  spellDay,
  spellMonth,
  spellShortDay,
  today,
} from "./dates";
export { dotted } from "./dotted";
export { fitCard } from "./fit-card";
export * from "./labels";
export { LANGUAGES, LANGUAGE_PACKS, firstSupported } from "./languages";
export { describeProblem } from "./problems";
export * from "./remarks";
export { describeRung } from "./rungs";
export { translatorFor, translatorIn, type Translator } from "./translator";
