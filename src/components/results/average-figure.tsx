import { AppText } from "@/components/ui";
import type { Tally } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";

/** A row's average, in the colour of what it rests on. */
export function AverageFigure({ tally }: { tally: Tally }) {
  const { average } = useTranslator();
  return (
    <AppText variant="heading" colour={tally.simulated ? "imagined" : "ink"}>
      {average(tally.average)}
    </AppText>
  );
}
