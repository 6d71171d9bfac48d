// Plays a year to its end, to hold what the engine foresees against what then happens.
import {
  assessmentsIn,
  bestPoints,
  counts,
  effectiveGrade,
  evaluate,
  examOf,
  flipped,
  isGraded,
  isOption,
  isToAdd,
  missingPercent,
  subjectKey,
  totalWeight,
} from "@/engine";
import { nextTestWeight, runningTerms } from "@/engine/terms";
import {
  assessment,
  period,
  subject,
  unit,
} from "../../scripts/years/builders";
import { mapNodes } from "./arbitrary-years";

/** A score is how far a grade is from the worst to the best. */
export const WORST = 0;
export const BEST = 1;

export function scoreOf(grade, scale, maxScore = scale.max) {
  return flipped(scale, Number(grade)) / bestPoints(scale, maxScore);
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

/**
 * A subject that a running term does not list is to come in its yearly average and in
 * no term's, which no finished year can show. So here the term lists it as excluded.
 */
export function playable(profile) {
  const running = runningTerms(profile);
  const subjects = profile.children.flatMap(({ children }) => children);
  const children = profile.children.map((term, index) => {
    if (!running[index]) return term;
    if (!term.children.some(counts)) return { ...term, children: [] };
    const unlisted = new Set(subjects.map(subjectKey));
    term.children.forEach((listed) => unlisted.delete(subjectKey(listed)));
    const added = [...unlisted].map((name) =>
      subject(name, [], { excluded: true }),
    );
    return { ...term, children: [...term.children, ...added] };
  });
  const listed = { ...profile, children };
  // Nor can one show the subjects that the exam awaits where it has only options.
  return evaluate(listed, true).yearly.every(isOption)
    ? mapNodes(listed, ({ isOption, ...node }) => node)
    : listed;
}

/** What an empty period gets. */
function firstChildren({ profile, year, yearly }) {
  if (profile.type === "secondary") {
    const names = yearly.length > 0 ? yearly.map(subjectKey) : [""];
    return names.map((name) => subject(name, []));
  }
  const weights = year.children.map(({ children }) => totalWeight(children));
  return [unit("", [], { weight: Math.max(0, ...weights) || 1 })];
}

/** The profile with a score on all that the rules call left. `scoreFor` is told of each. */
function filledIn(evaluation, scoreFor) {
  const { profile, scale, year } = evaluation;
  let index = 0;

  function sat(sitting, within, kind, name = sitting.name) {
    if (effectiveGrade(sitting, true) !== null) return sitting;
    const { maxScore, weight } = sitting;
    const score = scoreFor({
      index: index++,
      within,
      kind,
      name,
      maxScore,
      weight,
    });
    const millionths = score * bestPoints(scale, maxScore) * 1e6;
    // Up to a typed number, so that a score that is just enough stays so.
    const points = Math.max(0, Math.ceil(millionths - 1e-3)) / 1e6;
    return { ...sitting, realGrade: flipped(scale, points) };
  }

  function satHolder(holder, within, isRunning) {
    const isCovered = isGraded(holder.resit, true);
    if (isCovered && profile.rules.resitKeepsLatest) return holder;
    const added = (kind, weight, groupId) =>
      sat(
        assessment("New", null, { weight, groupId, maxScore: scale.max }),
        within,
        kind,
      );

    function satItem(item) {
      if (item.excluded) return item;
      const first =
        isCovered || isGraded(item, true)
          ? item
          : sat(item, within, item.name ? "assessment" : "overall");
      return item.resit
        ? { ...first, resit: sat(item.resit, within, "resit", item.name) }
        : first;
    }

    const groups = holder.groups?.filter((group) => {
      const own = assessmentsIn(group, holder);
      return (
        counts(group) && (isRunning || own.length === 0 || own.some(counts))
      );
    });
    const missing = isCovered
      ? 0
      : missingPercent(holder) || Number(groups?.length === 0);
    const assessments = (holder.groups ?? [undefined]).flatMap((group) => {
      const own = assessmentsIn(group, holder);
      if (group && !groups.includes(group)) return own;
      const items = own.map(satItem);
      if (isCovered || (missing > 0 && !group)) return items;
      if (!own.some(counts)) return [...items, added("rest", 100, group?.id)];
      const hasTests = group || (holder.weightMode === "coef" && own[0].name);
      const weight = isRunning && hasTests && nextTestWeight(own, true);
      return weight ? [...items, added("nextTest", weight, group?.id)] : items;
    });
    const rest =
      missing > 0 ? [{ id: "rest", name: "Rest", weight: missing }] : [];
    return {
      ...holder,
      assessments: [
        ...assessments,
        ...rest.map(({ id }) => added("rest", missing, id)),
      ],
      groups: holder.groups?.concat(rest),
      resit: holder.resit && sat(holder.resit, within, "resit"),
    };
  }

  function filled(node, result, within) {
    if (node.assessments && !node.children?.length)
      return satHolder(node, within, result?.isOpenEnded);
    const children = node.children.map((child) => {
      const own = result.children.find((each) => each.node === child);
      return own ? filled(child, own, [...within, child]) : child;
    });
    for (const child of result.children.length > 0
      ? []
      : firstChildren(evaluation))
      children.push(filled(child, undefined, [...within, child]));
    // New grades in a later term would end it.
    return { ...node, children, isOver: !result.isOpenEnded };
  }

  const lacking = year.children.filter(({ node }) => isToAdd(node));
  // A year in which no period counts is left as a whole.
  if (year.children.length === 0)
    lacking.push({ node: period("", []), children: [] });
  const { papers, continuous } = profile;
  const { children } = filled(
    { children: [...profile.children, ...lacking.map(({ node }) => node)] },
    { children: [...year.children, ...lacking] },
    [],
  );
  const satList = (list, isSat) => (isSat ? satHolder(list, [list]) : list);
  return {
    ...profile,
    children,
    papers: satList(papers, examOf(evaluation).final.weight > 0),
    continuous: satList(continuous, continuous.assessments.some(counts)),
  };
}

/** All that is left, each with its `index`, `kind`, `name`, `maxScore`, `weight` and `within`: the nodes above it, or a list of the exam. */
export function leftIn(evaluation) {
  const all = [];
  filledIn(evaluation, (left) => all.push(left) && WORST);
  return all;
}

/** The year as it ends. With `holdsTerms`, only the exam's own lists are sat. */
export function playOut(evaluation, scoreFor, holdsTerms = false) {
  const ended = filledIn(evaluation, scoreFor);
  return evaluate(
    holdsTerms ? { ...ended, children: evaluation.profile.children } : ended,
    true,
  );
}
