// Questions about how a year can end, answered by playing it out.
import {
  evaluate,
  examOf,
  hasOwnList,
  isPass,
  resultOf,
  subjectKey,
} from "@/engine";
import { compare } from "@/engine/exact";
import { leftIn, playOut } from "./play-out";

const asNumber = ({ n, d }) => Number((BigInt(n) * 10n ** 12n) / BigInt(d));

/** How to tell what a verdict has left, and how to find it in an ended year. */
function locate({ pass: { owner }, key, ...exam }, evaluation) {
  const isInYear = ({ within }) => within[0].kind === "period";
  if (owner.kind === "year") return [isInYear, ({ year }) => year];
  if (owner.kind === "yearly") {
    const isIn = (left) =>
      isInYear(left) && subjectKey(left.within.at(-1)) === key;
    return [isIn, ({ yearly }) => yearly.find((each) => each.key === key)];
  }
  if (owner.kind === "exam") {
    const continuous = hasOwnList(evaluation.profile)
      ? "continuous"
      : !exam.holdsTerms && "period";
    const isIn = ({ within: [{ kind }] }) =>
      kind === "papers"
        ? exam.final.weight > 0
        : exam.continuous.weight > 0 && kind === continuous;
    return [isIn, examOf];
  }
  const isIn = ({ within }) => within.some(({ id }) => id === owner.id);
  return [isIn, (ended) => resultOf(owner.id, ended)];
}

export function endingsOf(evaluation) {
  const allLeft = leftIn(evaluation);
  const known = new Map();
  function ended(scoreFor, holdsTerms = false) {
    const scores = allLeft.map(scoreFor);
    const key = `${holdsTerms} ${scores}`;
    if (!known.has(key))
      known.set(
        key,
        playOut(evaluation, ({ index }) => scores[index], holdsTerms),
      );
    return known.get(key);
  }

  /** A goal is a verdict's pass, with an average of `aim` too if that is given. */
  return function goalOf(verdict, aim) {
    const [isLeftIn, endOf] = locate(verdict, evaluation);
    const endWith = (score) =>
      endOf(
        ended(
          typeof score === "number" ? () => score : score,
          verdict.holdsTerms,
        ),
      );
    return {
      left: allLeft.filter(isLeftIn),
      /** With one score on all that is left, or a function that gives each its own. */
      isMetWith(score) {
        const end = endWith(score);
        return (
          isPass(end) &&
          (aim === undefined || compare(end.tally.average, aim) >= 0)
        );
      },
      averageWith: (score) => asNumber(endWith(score).tally.average),
    };
  };
}

/** The goal of each band. Honours are earned as if no paper had a resit. */
export const bandEndingsOf = (evaluation) => (band) => {
  const { profile } = evaluation;
  const assessments = profile.papers.assessments.map(
    ({ resit, ...paper }) => paper,
  );
  const judged =
    band.outOfTwenty === 10
      ? evaluation
      : evaluate(
          { ...profile, papers: { ...profile.papers, assessments } },
          true,
        );
  return endingsOf(judged)(examOf(judged), band.start);
};
