// Questions about how a year can end, answered by playing it out.
import { evaluateExam, hasOwnList, isPass, resultAt, routeTo } from "@/engine";
import { compare } from "@/engine/exact";
import { leftIn, playOut } from "./play-out";

const asNumber = ({ n, d }) => Number((BigInt(n) * 10n ** 12n) / BigInt(d));

/** How to tell what a verdict has left, and how to find it in an ended year. */
function locate({ pass: { owner }, key, ...exam }, evaluation) {
  if (owner.kind === "yearly") {
    const isIn = ({ place }) =>
      Array.isArray(place) && place.at(-1).name.toLowerCase() === key;
    return [isIn, ({ yearly }) => yearly.find((each) => each.key === key)];
  }
  if (owner.kind === "exam") {
    const isContinuous = (place) =>
      hasOwnList(evaluation.profile)
        ? place === "continuous"
        : Array.isArray(place) && !exam.holdsTerms;
    const isIn = ({ place }) =>
      place === "papers"
        ? exam.final.weight > 0
        : exam.continuous.weight > 0 && isContinuous(place);
    return [isIn, (ended) => evaluateExam(ended)];
  }
  const path = routeTo(evaluation.year, ({ node }) => node === owner).map(
    ({ node }) => node.id,
  );
  const isIn = ({ place }) =>
    Array.isArray(place) && path.every((id, depth) => place[depth]?.id === id);
  return [isIn, (ended) => resultAt(ended, path)];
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
        const { status, tally } = endWith(score);
        return (
          isPass(status) &&
          (aim === undefined || compare(tally.average, aim) >= 0)
        );
      },
      averageWith: (score) => asNumber(endWith(score).tally.average),
    };
  };
}
