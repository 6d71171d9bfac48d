// The exam's table of bands.
import type { BandResult, ExamResult } from "../exam";
import type { Evaluation } from "../result";
import type { Weighed } from "../tally";
import { askOf } from "./naming";
import { isOnAverage } from "./on-average";
import { hardestCondition } from "./reason";
import type { Ask, Remark } from "./remark";

type BandState =
  Ask | "secured" | "reached" | "enough" | "unreachable" | "missed" | "short";

function stateOf(
  { outlook, isReached, pass }: BandResult,
  { isOpenEnded }: ExamResult,
  evaluation: Evaluation,
): BandState {
  const ask = outlook === "open" && askOf(pass.need, pass, evaluation);
  if (ask) return ask;
  const isMet = outlook === "final" ? isReached : outlook === "secured";
  if (isOpenEnded) return isMet ? "enough" : "short";
  if (outlook === "final") return isMet ? "reached" : "missed";
  return isMet ? "secured" : "unreachable";
}

export function bandRows(exam: ExamResult, evaluation: Evaluation) {
  return exam.bands.map((band) => ({
    band,
    state: stateOf(band, exam, evaluation),
  }));
}

function scoredOn({ continuous, final }: ExamResult) {
  const isLeft = ({ weight, tally }: Weighed) =>
    weight > 0 && tally.leftCount > 0;
  if (!isLeft(continuous)) return "papers";
  return isLeft(final) ? "both" : "continuous";
}

/** What holds for every row. */
export function explainBands(
  exam: ExamResult,
  evaluation: Evaluation,
): Remark[] {
  const asksSeveral =
    !exam.tally.onlyLeft &&
    exam.bands.some(({ outlook }) => outlook === "open");
  const left: Remark[] = [
    { code: `left.${scoredOn(exam)}` },
    {
      code: isOnAverage(exam.pass, evaluation)
        ? "left.onAverage"
        : "left.onEach",
    },
  ];
  return [
    ...(asksSeveral ? left : []),
    ...hardestCondition(exam, evaluation),
    ...(exam.holdsTerms ? [{ code: "ifHeld" as const }] : []),
  ];
}
