// All that the screens say of a year, as the components ask the engine for it.
import * as fc from "fast-check";
import {
  cardLines,
  evaluateExam,
  examLines,
  explain,
  explainBands,
  hasExam,
  levelsAbove,
  reasonsFor,
  rowLines,
} from "@/engine";
import { describeRemark, translatorFor } from "@/i18n";
import {
  anyYearEitherWay,
  mapItems,
  mapNodes,
  resultsOf,
} from "./arbitrary-years";

/** A remark points at things by name, so each has its own, but for a subject, which recurs over the terms. */
export function sampleYears(count) {
  const named = (each) => ({ ...each, name: each.id });
  return fc
    .sample(anyYearEitherWay, count)
    .map((profile) =>
      mapNodes(mapItems(profile, named), (node) =>
        node.kind === "subject" && profile.type === "secondary"
          ? node
          : named(node),
      ),
    );
}

export const isRanked = ({ node }) =>
  node.kind === "unit" || node.kind === "subject";

/** Each list of remarks, with `where` it shows, the `verdict` that it is about, and the `levels` above that. */
export function tellingsOf(evaluation) {
  const ofNodes = resultsOf(evaluation.year).flatMap(
    ({ result, path, ancestors }) => {
      const levels = levelsAbove(result, ancestors, evaluation);
      const about = { verdict: result, path, levels };
      const { above, ...why } = explain(result, ancestors, evaluation);
      return [
        {
          where: "card",
          ...about,
          ...cardLines(result, ancestors, evaluation),
        },
        ...(isRanked(result)
          ? [
              {
                where: "row",
                ...about,
                ...rowLines(result, ancestors, evaluation),
              },
            ]
          : []),
        { where: "why", ...about, ...why },
        ...above.map(({ level, ahead }) => ({
          where: "above",
          verdict: level,
          levels: levels.slice(levels.indexOf(level) + 1),
          remarks: ahead,
        })),
      ];
    },
  );
  if (!hasExam(evaluation.profile)) return ofNodes;
  const verdict = evaluateExam(evaluation);
  return [
    ...ofNodes,
    {
      where: "examCard",
      verdict,
      remarks: reasonsFor(verdict, evaluation, true),
    },
    { where: "summary", verdict, remarks: examLines(verdict, evaluation) },
    { where: "bands", verdict, remarks: explainBands(verdict, evaluation) },
  ];
}

export const readable = (text) =>
  text.replace(/[\u2068\u2069]/g, "").replace(/\u00a0/g, " ");

export function inEnglish(remarks, { scale }) {
  const english = translatorFor("en", scale);
  return remarks.map((remark) => readable(describeRemark(english, remark)));
}
