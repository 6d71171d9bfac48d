// Small years, and what the screens say of them in English.
import { SYSTEMS } from "@/constants/systems";
import {
  cardLines,
  evaluate,
  evaluateExam,
  examLines,
  explain,
  explainBands,
  rankPriorities,
  reasonsFor,
  rowLines,
  standingOf,
} from "@/engine";
import { gradingOf } from "@/gradebook";
import { translatorFor } from "@/i18n";
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";
import { resultsOf } from "./arbitrary-years";
import { inEnglish } from "./tellings";

export const exam = (grade, fields = {}) => assessment("Exam", grade, fields);

/** Each of `grades` is an assessment, or the grade of one that is out of 20. */
export const graded = (name, ...grades) =>
  subject(
    name,
    grades.map((grade) => (grade?.id ? grade : exam(grade))),
  );

export const university = (semesters, rules = {}) =>
  year(
    "Y",
    semesters.map((units, index) => period(`S${index + 1}`, units)),
    { rules },
  );

/** One semester, of the one unit Sciences. */
export const withUnit = (subjects, rules = {}) =>
  university([[unit("Sciences", subjects)]], rules);

/** Every term is over. */
export const school = (terms, rules = {}, fields = {}) =>
  year(
    "Y",
    terms.map((subjects, index) => ({
      ...period(`T${index + 1}`, subjects),
      isOver: true,
    })),
    { type: "secondary", rules, ...fields },
  );

/** Its last term is running. */
export const running = (profile) => ({
  ...profile,
  children: profile.children.map(({ isOver, ...term }) => term),
});

export const inSystem = (id, profile) => ({
  ...profile,
  ...gradingOf(SYSTEMS[profile.type].find((system) => system.id === id)),
});

/** Such as "9.93 Failed, so far". */
export function badgeOf(verdict, evaluation) {
  const { t, average } = translatorFor("en", evaluation.scale);
  const { word, isProvisional } = standingOf(verdict, evaluation);
  const badge = `${average(verdict.tally.average)} ${t(`status.${word}`)}`;
  return isProvisional ? `${badge}, ${t("result.soFar")}` : badge;
}

/** Of the first node of that name. The year is "Y". */
export function about(name, profile) {
  const evaluation = evaluate(profile, true);
  const { result, ancestors } = resultsOf(evaluation.year).find(
    (each) => each.result.node.name === name,
  );
  const [card, row, why] = [cardLines, rowLines, explain].map((tell) =>
    tell(result, ancestors, evaluation),
  );
  const { ahead, finished } = rankPriorities(evaluation);
  return {
    badge: badgeOf(result, evaluation),
    tag: [...ahead, ...finished].find((each) => each.result === result)?.tag,
    card: inEnglish(card.remarks, evaluation),
    row: inEnglish(row.remarks, evaluation),
    why: inEnglish(why.remarks, evaluation),
    above: why.above.flatMap(({ ahead }) => inEnglish(ahead, evaluation)),
    simulated: row.simulated,
  };
}

export function aboutExam(profile) {
  const evaluation = evaluate(profile, true);
  const result = evaluateExam(evaluation);
  const { t } = translatorFor("en");
  return {
    badge: badgeOf(result, evaluation),
    band:
      result.honours &&
      `${t(`band.${result.honours.name}`)} (${result.honours.from})`,
    card: inEnglish(reasonsFor(result, evaluation, true), evaluation),
    summary: inEnglish(examLines(result, evaluation), evaluation),
    bands: inEnglish(explainBands(result, evaluation), evaluation),
  };
}
