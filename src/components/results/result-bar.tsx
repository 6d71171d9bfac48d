import { useMemo } from "react";
import { Bar } from "@/components/ui";
import { alongScale, averageFigure, type Verdict } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import { TONE_BY_STANDING } from "./status-line";

interface ResultBarProps {
  verdict: Verdict;
  isEmpty?: boolean;
  isLarge?: boolean;
  className?: string;
}

/** An average between the worst grade and the best, with a tick at the pass mark and the target. A card has room for the exam's bands too. */
export function ResultBar({ verdict, isEmpty, ...look }: ResultBarProps) {
  const { scale } = useTranslator();
  const average = !isEmpty && verdict.tally.average;
  const { threshold, target } = verdict;
  const bands = verdict.kind === "exam" && look.isLarge ? verdict.bands : null;
  const ticks = useMemo(() => {
    const limits = [
      threshold,
      ...(bands ?? []).map(({ from }) => from),
      target ?? threshold,
    ];
    return [...new Set(limits)].map((limit) => alongScale(limit, scale));
  }, [bands, scale, target, threshold]);
  return (
    <Bar
      {...look}
      tone={TONE_BY_STANDING[verdict.standing]}
      length={average ? alongScale(averageFigure(average, scale), scale) : 0}
      ticks={ticks}
    />
  );
}
