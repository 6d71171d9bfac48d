import { AppText, Note } from "@/components/ui";
import type { Needed } from "@/i18n";
import { BadgeLine, SimulatedBadge } from "./status-line";

interface NeededLinesProps extends Needed {
  variant?: "strong" | "label";
}

export function NeededLines({
  headline,
  details,
  simulated,
  variant = "strong",
}: NeededLinesProps) {
  return (
    <>
      {headline !== undefined && (
        <BadgeLine>
          <AppText variant={variant} className="shrink">
            {headline}
          </AppText>
          {simulated && <SimulatedBadge />}
        </BadgeLine>
      )}
      {details.map((text) => (
        <Note key={text} text={text} />
      ))}
    </>
  );
}
