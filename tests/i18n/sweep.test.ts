import * as fc from "fast-check";
import {
  ancestorsOf,
  bestPoints,
  evaluate,
  evaluateExam,
  isPass,
  lacksPeriods,
  misses,
  resultAt,
  turn,
} from "@/engine";
import {
  LANGUAGES,
  cardOutlook,
  examOutlook,
  priorityOutlook,
  translatorFor,
  whyExam,
  whyStatus,
} from "@/i18n";
import {
  anyYearEitherWay,
  mapNodes,
  nodesOf,
  typed,
} from "../support/arbitrary-years";
import { scoreOnAllLeft } from "../support/play-out";

// A sentence names a level, so each period and unit has a name of its own.
const YEARS = fc.sample(anyYearEitherWay, 1200).map((profile) =>
  evaluate(
    mapNodes(profile, (node) =>
      node.kind === "subject" ? node : { ...node, name: node.id },
    ),
    true,
  ),
);

/** Every sentence about a year, with its key, its parameters and the path of its node. */
function sentencesOf(evaluation, language = "en") {
  const { profile, scale } = evaluation;
  const plain = translatorFor(language, scale);
  const sources = new Map();
  const translator = {
    ...plain,
    t(key, params = {}) {
      const text = plain.t(key, params);
      sources.set(text, { key, params });
      return text;
    },
  };
  const traced = (lines, path) =>
    [...new Set(lines)].map((text) => ({ text, path, ...sources.get(text) }));
  const exam = evaluateExam(evaluation);
  return [
    ...nodesOf(profile).flatMap(({ path }) => {
      const result = resultAt(evaluation, path);
      const ahead = [cardOutlook, priorityOutlook].flatMap(
        (outlook) =>
          outlook(translator, result, ancestorsOf(evaluation, path), evaluation)
            .lines,
      );
      return traced(
        [...whyStatus(translator, result, profile), ...ahead],
        path,
      );
    }),
    ...traced(
      [
        whyExam(translator, exam, profile),
        ...examOutlook(translator, exam, profile),
      ],
      null,
    ),
  ];
}

test.each(LANGUAGES)(
  "in %s, no sentence has an empty or unfilled parameter",
  (language) => {
    const isEmpty = (value) => (value ?? "").length === 0;
    const faulty = YEARS.slice(0, 400)
      .flatMap((evaluation) => sentencesOf(evaluation, language))
      .filter(
        ({ text, key, params }) =>
          text === key ||
          /[{}—]|undefined|null|NaN|\u2068\u2069/.test(
            text.replaceAll("——", ""),
          ) ||
          Object.values(params).some(isEmpty) ||
          text.split(/[\u2066\u2068]/).length !== text.split("\u2069").length,
      );
    expect(faulty.slice(0, 5)).toEqual([]);
  },
);

test("where lower is better, no sentence says above, under or more, or shows a maximum", () => {
  const texts = YEARS.filter(({ scale }) => scale.lowerIsBetter).flatMap(
    (year) => sentencesOf(year).map(({ text }) => text),
  );
  expect(
    texts
      .filter((text) => /\b(above|under|needs more)\b|\//i.test(text))
      .slice(0, 5),
  ).toEqual([]);
  expect(texts.some((text) => text.includes("or better"))).toBe(true);
});

test("a year that lacks periods is never called secured or out of reach", () => {
  const isOfYear = ({ key, params, path }, { profile }) =>
    path?.length === 0 ||
    key.startsWith("note.yearly") ||
    params.name === profile.name;
  const settling = (years) =>
    years.flatMap((year) =>
      sentencesOf(year).filter(
        (sentence) =>
          isOfYear(sentence, year) &&
          /secured|out of reach|covers it/i.test(sentence.text),
      ),
    );
  expect(
    settling(YEARS.filter(({ profile }) => lacksPeriods(profile))).slice(0, 5),
  ).toEqual([]);
  expect(
    settling(YEARS.filter(({ profile }) => !lacksPeriods(profile))),
  ).not.toEqual([]);
});

/** Each kind of claim by its keys, and what must then be true of the year when it is played out. */
function claimsOf(evaluation, { params, path }) {
  const { profile, scale } = evaluation;
  const figure = parseFloat(params.needed);
  const ended = (points) => evaluate(scoreOnAllLeft(profile, points), true);
  const passes = (at) => (points) => isPass(resultAt(ended(points), at).status);
  const reaches = (at) => (points) => {
    const { tally, threshold } = resultAt(ended(points), at);
    return !misses(tally.average, threshold, scale);
  };
  const passesOverYear = (points) => {
    const name = resultAt(evaluation, path).node.name.toLowerCase();
    return isPass(ended(points).yearly.find(({ key }) => key === name).status);
  };
  const isLeast = (isMetWith) => {
    const points = turn(scale, figure);
    return isMetWith(points) && !isMetWith(typed(points - 0.01));
  };
  const parent = path.slice(0, -1);
  const named = path.slice(0, path.indexOf(params.name) + 1);
  const best = bestPoints(scale);
  return [
    [/^need\.(secured|securedSoFar)$/, () => passes(path)(0)],
    [/^need\.open$/, () => isLeast(passes(path))],
    [/^need\.(unreachable|impossible)/, () => !passes(path)(best)],
    [/^note\.securedBut/, () => passes(path)(0)],
    [/^note\.(securedButParent|parentNeeds)/, () => isLeast(passes(parent))],
    [/^note\.(securedButAbove|aboveNeeds)/, () => isLeast(reaches(named))],
    [/^note\.(securedButYear|yearNeeds)/, () => isLeast(reaches([]))],
    [/^note\.parentWouldNeed/, () => figure > best && isLeast(passes(parent))],
    [/^note\.parentOutOfReach/, () => !passes(parent)(best)],
    [/^note\.yearlyNeeds/, () => isLeast(passesOverYear)],
    [/^note\.yearly(OutOfReach|ShortSoFar)/, () => !passesOverYear(best)],
    [
      /^note\.coveredBy(Secured|Passed)/,
      () => !passes(path)(0) && passes(named)(0),
    ],
    [/^note\.coveredByYearly/, () => !passes(path)(0) && passesOverYear(0)],
  ];
}

test("whatever is said to be secured, covered, needed or out of reach is so when the year is played out", () => {
  const [tried, held] = [new Set(), new Set()];
  const untrue = [];
  for (const evaluation of YEARS) {
    for (const sentence of sentencesOf(evaluation).filter(({ path }) => path)) {
      for (const [keys, isTrue] of claimsOf(evaluation, sentence)) {
        tried.add(keys.source);
        if (!keys.test(sentence.key)) continue;
        if (isTrue()) held.add(keys.source);
        else untrue.push(sentence.text);
      }
    }
  }
  expect(untrue.slice(0, 5)).toEqual([]);
  expect(held).toEqual(tried);
});
