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

interface OutOfProps {
  grade: string;
  maxScore: number;
  variant: "display" | "strong";
  colour: "ink" | "imagined" | "muted";
}

/** A grade, and in small type what it is out of. */
export function OutOf({ grade, maxScore, variant, colour }: OutOfProps) {
  const [first, rest] = useTranslator()
    .outOf(grade, maxScore)
    .split(/(?=\u00a0\/)/);
  return (
    <AppText variant={variant} colour={colour}>
      {first}
      <AppText variant="small" colour="muted" className="font-normal">
        {rest}
      </AppText>
    </AppText>
  );
}
