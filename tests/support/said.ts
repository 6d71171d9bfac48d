// Small years, and what the screens say of them in English.
import { SYSTEMS } from "@/constants/systems";
import {
  creditsIn,
  evaluate,
  examOf,
  isProvisional,
  aheadOfPass,
  cardLines,
  levelsAbove,
} from "@/engine";
import { gradingOf } from "@/gradebook";
import { describeOn, translatorFor } from "@/i18n";
import {
  assessment,
  period,
  subject,
  unit,
  year,
} from "../../scripts/years/builders";
import { inEnglish, readable, tellingsOf } from "./tellings";

export const exam = (grade, fields = {}) => assessment("Exam", grade, fields);

/** Each of `grades` is an assessment, or the grade of one that is out of 20. */
export const graded = (name, ...grades) =>
  subject(
    name,
    grades.map((grade) => (grade?.id ? grade : exam(grade))),
  );

/** Unless its rules say otherwise, it lacks no semester. */
export const university = (semesters, rules = {}) =>
  year(
    "Y",
    semesters.map((units, index) => period(`S${index + 1}`, units)),
    { rules: { usualPeriods: semesters.length, ...rules } },
  );

/** One semester, of the one unit Sciences. */
export const withUnit = (subjects, rules = {}) =>
  university([[unit("Sciences", subjects)]], rules);

/** Every term is over and, unless its rules say otherwise, it lacks none. */
export const school = (terms, rules = {}, fields = {}) =>
  year(
    "Y",
    terms.map((subjects, index) => ({
      ...period(`T${index + 1}`, subjects),
      isOver: true,
    })),
    {
      type: "secondary",
      rules: { usualPeriods: terms.length || 1, ...rules },
      ...fields,
    },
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

  const badge = `${average(verdict.tally.average)} ${t(`status.${verdict.standing}`)}`;
  return isProvisional(verdict) ? `${badge}, ${t("result.soFar")}` : badge;
}

/** What each screen says of the first verdict that `isWanted`. */
function saidOf(profile, isWanted) {
  const evaluation = evaluate(profile, true);
  const tellings = tellingsOf(evaluation);
  const { verdict } = tellings.find((each) =>
    isWanted(each.verdict, evaluation),
  );
  const own = tellings.filter((each) => each.verdict === verdict);
  const { tag, ask } = own.find(({ where }) => where === "row") ?? {};
  const english = translatorFor("en", evaluation.scale);
  const { honours, node } = verdict;
  const credits = node && creditsIn(node, evaluation);
  return {
    ...Object.fromEntries(
      own.map(({ where, remarks }) => [where, inEnglish(remarks, evaluation)]),
    ),
    badge: badgeOf(verdict, evaluation),
    band: honours && `${english.t(`band.${honours.name}`)} (${honours.from})`,
    credits: credits && `${credits.earned} of ${credits.entered}`,
    tag,
    figure:
      ask &&
      readable(
        `${english.needed(ask.grade, ask.maxScore)} ${describeOn(english, ask)}`,
      ),
    above: levelsAbove(verdict, evaluation).flatMap((level) =>
      inEnglish(aheadOfPass(level, evaluation), evaluation),
    ),
    simulated: node && cardLines(verdict, evaluation).simulated,
  };
}

/** Of the first node of that name. The year is "Y". */
export const about = (name, profile) =>
  saidOf(profile, (verdict) => verdict.name === name);

export const aboutYearly = (name, profile) =>
  saidOf(
    profile,
    (verdict) => verdict.kind === "yearly" && verdict.name === name,
  );

export function aboutExam(profile) {
  const { examCard, ...said } = saidOf(
    profile,
    (verdict, evaluation) => verdict === examOf(evaluation),
  );
  return { ...said, card: examCard };
}
