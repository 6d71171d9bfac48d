// All that the screens say of a year, as the components ask the engine for it.
import * as fc from "fast-check";
import {
  aheadOfPass,
  cardLines,
  examLines,
  examOf,
  explainAhead,
  explainBands,
  findingsOf,
  hasExam,
  levelsAbove,
  mainReason,
  planLines,
  priorityLines,
  rankPriorities,
  subjectsMustPass,
} from "@/engine";
import { clearImagined } from "@/gradebook";
import { describeRemark, fitCard, translatorIn } from "@/i18n";
import {
  anyYearEitherWay,
  mapItems,
  mapNodes,
  resultsOf,
} from "./arbitrary-years";

/** A remark points at things by name, so each has its own, but for a subject, which recurs over the terms. */
export function sampleYears(count) {
  const named = (each) => ({ ...each, name: each.name && each.id });
  return fc
    .sample(anyYearEitherWay, count)
    .map((profile, index) => (index % 2 ? clearImagined()(profile) : profile))
    .map((profile) =>
      mapNodes(mapItems(profile, named), (node) =>
        node.kind === "subject" && profile.type === "secondary"
          ? node
          : named(node),
      ),
    );
}

/** The lines of "Why?" under its working. */
export const whyOf = (verdict, evaluation) => [
  ...findingsOf(verdict, evaluation).flatMap(({ remarks }) => remarks),
  ...explainAhead(verdict, evaluation),
];

export const cardOf = (result, evaluation) =>
  fitCard(cardLines(result, evaluation).remarks, evaluation, result);

export const planOf = (evaluation) =>
  fitCard(planLines(evaluation), evaluation);

/** Each list of remarks, with `where` it shows, the `verdict` that it is about, and the `levels` above that. A row has its `ask` and `tag` too. */
export function tellingsOf(evaluation) {
  const { year, yearly, profile } = evaluation;
  const results = resultsOf(year);
  const overYear = subjectsMustPass(profile) ? yearly : [];
  const exam = hasExam(profile) ? [examOf(evaluation)] : [];
  const told = (where, verdicts, tell) =>
    verdicts.map((verdict) => ({
      where,
      verdict,
      remarks: tell(verdict, evaluation),
    }));
  return [
    ...told("card", results, cardOf),
    ...told("plan", [year], () => planOf(evaluation)),
    ...Object.values(rankPriorities(evaluation))
      .flat()
      .map(({ result, tag }) => ({
        where: "row",
        verdict: result,
        tag,
        ...priorityLines(result, evaluation),
      })),
    ...told("why", [...results, ...overYear, ...exam], whyOf),
    ...told("above", levelsAbove(year, evaluation), aheadOfPass),
    ...told("examCard", exam, mainReason),
    ...told("summary", exam, examLines),
    ...told("bands", exam, explainBands),
  ].map((telling) => ({
    ...telling,
    levels: levelsAbove(telling.verdict, evaluation),
  }));
}

export const readable = (text) =>
  text.replace(/[\u2068\u2069]/g, "").replace(/\u00a0/g, " ");

export function inEnglish(remarks, { profile }) {
  const english = translatorIn("en", profile);
  return remarks.map((remark) => readable(describeRemark(english, remark)));
}
