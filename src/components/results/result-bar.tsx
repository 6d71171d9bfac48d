import { Bar } from "@/components/ui";
import {
  alongScale,
  averageFigure,
  type StatusWord,
  type Verdict,
} from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import { TONE_BY_STATUS } from "./status-line";

interface ResultBarProps {
  verdict: Verdict;
  word: StatusWord;
  target?: number | null;
  isLarge?: boolean;
  className?: string;
}

/** An average between the worst grade and the best, with a tick at the pass mark and the target. A card has room for the exam's bands too. */
export function ResultBar({ verdict, word, target, ...look }: ResultBarProps) {
  const { scale } = useTranslator();
  const average = word !== "incomplete" && verdict.tally.average;
  const bands = verdict.kind === "exam" && look.isLarge ? verdict.bands : [];
  const limits = new Set([
    verdict.threshold,
    ...bands.map(({ from }) => from),
    target ?? verdict.threshold,
  ]);
  return (
    <Bar
      {...look}
      tone={TONE_BY_STATUS[word]}
      length={average ? alongScale(averageFigure(average, scale), scale) : 0}
      ticks={[...limits].map((limit) => alongScale(limit, scale))}
    />
  );
}
