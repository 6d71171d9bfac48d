// Plays a year to its end, to hold what the engine foresees against what then happens.
import {
  bestPoints,
  effectiveGrade,
  evaluate,
  evaluateExam,
  missingPercent,
  runningTerms,
  totalWeight,
  turn,
} from "@/engine";
import { nextTestWeight } from "@/engine/terms";
import {
  assessment,
  paper,
  period,
  subject,
  unit,
} from "../../scripts/years/builders";

/** A score is a share of the way from the worst grade to the best. */
export const WORST = 0;
export const BEST = 1;

export function scoreOf(grade, scale, maxScore = scale.max) {
  return turn(scale, Number(grade)) / bestPoints(scale, maxScore);
}

/** 0.01 less than a grade, on each sitting, and down to a typed number so that it stays less. */
export function justShortOf(grade, scale, maxScore = scale.max) {
  const score =
    scoreOf(grade, scale, maxScore) - 0.01 / bestPoints(scale, maxScore);
  return (left) => {
    const millionths = bestPoints(scale, left.maxScore) * 1e6;
    return Math.max(WORST, Math.floor(score * millionths + 1e-3) / millionths);
  };
}

const keyOf = ({ name }) => name.toLowerCase();
const counted = (items) => items.filter(({ excluded }) => !excluded);

/**
 * A subject that a running term does not list is to come in its yearly average and in
 * no term's, which no finished year can show. So here the term lists it as excluded.
 */
export function playable(profile) {
  const running = runningTerms(profile);
  const subjects = profile.children.flatMap(({ children }) => children);
  const children = profile.children.map((term, index) => {
    if (!running[index]) return term;
    if (counted(term.children).length === 0) return { ...term, children: [] };
    const unlisted = new Set(subjects.map(keyOf));
    term.children.forEach((listed) => unlisted.delete(keyOf(listed)));
    const added = [...unlisted].map((name) =>
      subject(name, [], { excluded: true }),
    );
    return { ...term, children: [...term.children, ...added] };
  });
  return { ...profile, children };
}

/** What an empty node gets. */
function firstChildren({ kind }, { profile, year, yearly }) {
  if (kind === "year") return [period("", [])];
  if (kind === "unit") return [subject("", [])];
  if (profile.type === "secondary") {
    const names = yearly.length > 0 ? yearly.map(keyOf) : [""];
    return names.map((name) => subject(name, []));
  }
  const weights = year.children.map(({ children }) => totalWeight(children));
  return [unit("", [], { weight: Math.max(0, ...weights) || 1 })];
}

/** The profile with a score on all that the rules call left. `scoreFor` is told of each in turn. */
function filledIn(evaluation, scoreFor) {
  const { profile, scale, showImagined } = evaluation;
  const isBlank = (sitting) => effectiveGrade(sitting, showImagined) === null;
  let index = 0;

  function sat(sitting, place, kind, { name, maxScore } = sitting) {
    if (!isBlank(sitting)) return sitting;
    const score = scoreFor({ index: index++, place, kind, name, maxScore });
    const millionths = score * bestPoints(scale, maxScore) * 1e6;
    // Up to a typed number, so that a score that is just enough stays so.
    const points = Math.max(0, Math.ceil(millionths - 1e-3)) / 1e6;
    return { ...sitting, realGrade: turn(scale, points) };
  }

  function satItem(item, place, isCovered) {
    if (item.excluded) return item;
    if (item.resit)
      return { ...item, resit: sat(item.resit, place, "resit", item) };
    return isCovered ? item : sat(item, place, "item");
  }

  function toCome(node, isRunning) {
    const missing = missingPercent(node);
    if (missing > 0) return ["rest", missing];
    if (counted(node.assessments).length === 0) return ["rest", 1];
    return ["nextTest", isRunning ? nextTestWeight(node, showImagined) : 0];
  }

  function satSubject(node, place, isRunning) {
    const { overall, resit } = node;
    if (resit && !isBlank(resit) && profile.rules.resitKeepsLatest) return node;
    if (overall && !resit)
      return { ...node, overall: sat(overall, place, "overall") };
    const items = node.assessments?.map((item) => satItem(item, place, resit));
    if (resit) {
      const own = { resit: sat(resit, place, "resit") };
      return { ...node, ...own, ...(items && { assessments: items }) };
    }
    const [kind, weight] = toCome(node, isRunning);
    if (weight > 0) {
      const added = assessment("", null, { weight, maxScore: scale.max });
      items.push(sat(added, place, kind));
    }
    return { ...node, assessments: items };
  }

  function filled(node, result, place) {
    if (node.kind === "subject" || node.overall || node.resit)
      return satSubject(node, place, result?.isOpenEnded);
    const results = result?.children ?? [];
    const children = node.children.map((child) => {
      const own = results.find((each) => each.node === child);
      return own ? filled(child, own, [...place, child]) : child;
    });
    for (const child of results.length > 0
      ? []
      : firstChildren(node, evaluation))
      children.push(filled(child, undefined, [...place, child]));
    return {
      ...node,
      children,
      // New grades in a later term would end it.
      ...(node.kind === "period" && { isOver: !result?.isOpenEnded }),
    };
  }

  const lacksPapers =
    counted(profile.papers).length === 0 &&
    evaluateExam(evaluation).final.weight > 0;
  const { papers, continuous } = profile;
  return {
    ...filled(profile, evaluation.year, []),
    papers: lacksPapers
      ? [sat(paper("", null, { maxScore: scale.max }), "papers", "rest")]
      : papers.map((item) => satItem(item, "papers")),
    continuous: continuous.map((item) => satItem(item, "continuous")),
  };
}

/** All that is left, each with its `index`, `kind`, `name`, `maxScore` and `place`: the nodes above it, or a list of the exam. */
export function leftIn(evaluation) {
  const all = [];
  filledIn(evaluation, (left) => all.push(left) && WORST);
  return all;
}

/** The year as it ends. With `holdsTerms`, only the exam's own lists are sat. */
export function playOut(evaluation, scoreFor, holdsTerms = false) {
  const { profile, showImagined } = evaluation;
  const ended = filledIn(evaluation, scoreFor);
  return evaluate(
    holdsTerms ? { ...ended, children: profile.children } : ended,
    showImagined,
  );
}
