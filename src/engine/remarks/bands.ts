// The exam's table of bands.
import type { Evaluation, ExamResult } from "../result";
import { targetOf } from "../verdict";
import { stateOf } from "./ahead";
import { hardestCondition } from "./reason";
import type { Remark } from "./remark";

/** The diploma's target is one more band, which has no name. */
export function bandRows(exam: ExamResult, evaluation: Evaluation) {
  const target = targetOf(exam, evaluation);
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
      sides: band.pass.tally.parts,
      state: stateOf(band, exam, evaluation),
    }));
}

/** What the figures are to be scored on. A resit counts for the pass alone, so that can differ between rows. */
function scoredOn(rows: ReturnType<typeof bandRows>): Remark[] {
  const open = rows.flatMap(({ state, sides }) =>
    typeof state === "object" ? { ask: state, sides } : [],
  );
  const ask = open[0]?.ask;
  if (!ask) return [];
  const on = open.every((each) => each.ask.on === ask.on) ? ask.on : "each";
  if (on !== "average" && on !== "each") return [{ code: "left.one", ask }];
  const [first, second] = (["papers", "continuous"] as const).filter((side) =>
    open.some(({ sides }) =>
      sides.some(({ name, tally }) => name === side && tally.leftCount > 0),
    ),
  );
  return [
    { code: `left.${second ? "both" : first!}` },
    { code: on === "average" ? "left.onAverage" : "left.onEach" },
  ];
}

/** What holds for every row. */
export function explainBands(
  exam: ExamResult,
  evaluation: Evaluation,
): Remark[] {
  return [
    ...scoredOn(bandRows(exam, evaluation)),
    ...hardestCondition(exam, evaluation),
    ...(exam.holdsTerms ? [{ code: "ifHeld" as const }] : []),
  ];
}
