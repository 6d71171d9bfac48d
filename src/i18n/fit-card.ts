// A card has at most 35 words in English, and the same lines in every language.
import {
  isProvisional,
  type Evaluation,
  type NodeResult,
  type Remark,
} from "@/engine";
import { describeRemark } from "./remarks";
import { translatorFor } from "./translator";

const MOST_WORDS = 35;
/** What "Why?" or Priorities says too, in the order in which it gives way. */
const SPARED = [/^level/, /^setBy/, /^(?!pass|target|plan)/, /^target/];

/** A student's own name is one word, however long. */
const wordsIn = (text: string) =>
  text.match(/\S*\u2068.*?\u2069\S*|[^\s/›]+/g)!.length;

/** Its heading, figure and "Why?", then its chip and credits, then "Simulated" and the real average. */
function wordsAround({ kind, tally }: NodeResult, { profile }: Evaluation) {
  const onYear =
    (profile.rules.target === null ? 3 : 2) +
    (profile.type === "university" ? 4 : 0);
  const foot = kind === "year" ? onYear : kind === "period" ? 4 : 1;
  return 5 + foot + (tally.simulated ? 4 : 1);
}

/** For a result's card or, with none, that of Priorities. */
export function fitCard(
  remarks: Remark[],
  evaluation: Evaluation,
  result?: NodeResult,
): Remark[] {
  const english = translatorFor("en", evaluation.scale);
  const shown = result ?? evaluation.year;
  const frame = result ? wordsAround(result, evaluation) : 4;
  const room =
    MOST_WORDS -
    frame -
    wordsIn(english.t(`status.${shown.standing}`)) -
    (isProvisional(shown) ? 2 : 4);
  const fits = (lines: Remark[]) =>
    lines.reduce(
      (sum, line) => sum + wordsIn(describeRemark(english, line)),
      0,
    ) <= room;
  if (fits(remarks)) return remarks;
  return SPARED.reduce(
    (lines, codes) =>
      fits(lines) ? lines : lines.filter(({ code }) => !codes.test(code)),
    remarks.map((remark) => ({ ...remark, isShort: true })),
  );
}
