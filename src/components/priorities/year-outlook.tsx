import { BadgeLine, SimulatedBadge } from "@/components/results";
import { AppText, Card, Note } from "@/components/ui";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { whatIsNeeded } from "@/i18n";

/** What the year needs. The rows cannot tell of a semester that is still empty. */
export function YearOutlook() {
  const translator = useTranslator();
  const { year, profile } = useEvaluation();
  const needed = whatIsNeeded(translator, year, profile.scale);
  if (!needed) return null;
  const label = translator.t("priorities.year");
  return (
    <Card label={label}>
      <BadgeLine>
        <AppText variant="caption" colour="muted">
          {label}
        </AppText>
        {year.tally.simulated && <SimulatedBadge />}
      </BadgeLine>
      <AppText variant="strong">{needed.headline}</AppText>
      {needed.details.map((text) => (
        <Note key={text} text={text} />
      ))}
    </Card>
  );
}
