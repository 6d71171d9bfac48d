// The exam's table of bands.
import { examTarget } from "../exam";
import type { Evaluation, ExamResult } from "../result";
import type { Part } from "../tally";
import { targetOf } from "../verdict";
import { stateOf } from "./ahead";
import { hardestCondition } from "./reason";
import type { Remark } from "./remark";

/** The diploma's target is one more band, which has no name. */
export function bandRows(exam: ExamResult, evaluation: Evaluation) {
  const target =
    examTarget(evaluation.profile) !== null && targetOf(exam, evaluation);
  return [
    ...exam.bands,
    ...(target ? [{ ...target, name: null, from: target.own.limit }] : []),
  ]
    .sort((a, b) =>
      evaluation.scale.lowerIsBetter ? b.from - a.from : a.from - b.from,
    )
    .map((band) => ({
      name: band.name,
      from: band.from,
      state: stateOf(band, exam, evaluation),
    }));
}

function scoredOn({ continuous, final }: ExamResult) {
  const isLeft = ({ weight, tally }: Part) => weight > 0 && tally.leftCount > 0;
  if (!isLeft(continuous)) return "papers";
  return isLeft(final) ? "both" : "continuous";
}

/** What holds for every row. */
export function explainBands(
  exam: ExamResult,
  evaluation: Evaluation,
): Remark[] {
  const asks = bandRows(exam, evaluation).flatMap(({ state }) =>
    typeof state === "object" ? state : [],
  );
  const [first] = asks;
  const scored: Remark[] =
    first?.on === "average" || first?.on === "each"
      ? [
          { code: `left.${scoredOn(exam)}` },
          {
            code: asks.every(({ on }) => on === "average")
              ? "left.onAverage"
              : "left.onEach",
          },
        ]
      : [{ code: "left.one", ask: first }];
  return [
    ...(first ? scored : []),
    ...hardestCondition(exam, evaluation),
    ...(exam.holdsTerms ? [{ code: "ifHeld" as const }] : []),
  ];
}
