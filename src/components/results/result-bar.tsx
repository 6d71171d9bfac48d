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

/** An average between the worst grade and the best, with a tick at the pass mark, each band and the target. */
export function ResultBar({ verdict, word, target, ...look }: ResultBarProps) {
  const { scale } = useTranslator();
  const { average } = verdict.tally;
  const limits =
    verdict.kind === "exam"
      ? verdict.bands.map(({ from }) => from)
      : [verdict.threshold];
  return (
    <Bar
      {...look}
      tone={TONE_BY_STATUS[word]}
      length={average ? alongScale(averageFigure(average, scale), scale) : 0}
      ticks={[...limits, ...(target ? [target] : [])].map((limit) =>
        alongScale(limit, scale),
      )}
    />
  );
}
