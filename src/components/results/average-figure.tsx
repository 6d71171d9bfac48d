import { AppText } from "@/components/ui";
import type { Tally } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";

/** A row's average, in the colour of what it rests on. */
export function AverageFigure({ tally }: { tally: Tally }) {
  const { average } = useTranslator();
  return (
    <AppText variant="strong" colour={tally.simulated ? "imagined" : "ink"}>
      {average(tally.average)}
    </AppText>
  );
}

// It keeps the grade's line height, since on Android a lower one would cut the whole line.
const SMALL_TYPE = { fontSize: 14, fontWeight: "400" } as const;

interface OutOfProps {
  grade: string;
  maxScore: number;
  /** Other words for it, which start with the grade. */
  words?: string;
  variant: "display" | "large" | "strong";
  colour?: "ink" | "imagined" | "muted";
}

/** A grade, and in small type what it is out of. */
export function OutOf({ grade, maxScore, words, variant, colour }: OutOfProps) {
  const { outOf } = useTranslator();
  const text = words ?? outOf(grade, maxScore);
  const end = text.indexOf(grade) + grade.length;
  return (
    <AppText variant={variant} colour={colour} className="max-w-full">
      {text.slice(0, end)}
      {end < text.length && (
        <AppText variant={variant} colour="muted" style={SMALL_TYPE}>
          {text.slice(end)}
        </AppText>
      )}
    </AppText>
  );
}
