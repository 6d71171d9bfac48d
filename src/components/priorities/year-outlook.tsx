import { NeededLines, StatusLine, standingOf } from "@/components/results";
import { NextPeriod } from "@/components/tree";
import { AppText, Card, Note } from "@/components/ui";
import { lacksPeriods } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { priorityOutlook, whyStatus } from "@/i18n";

/** What the year needs. The rows cannot tell of a semester that is still empty. */
export function YearOutlook() {
  const translator = useTranslator();
  const evaluation = useEvaluation();
  const { year, profile } = evaluation;
  if (year.children.length === 0) return null;
  const label = translator.t(
    lacksPeriods(profile) ? "priorities.yearSoFar" : "priorities.year",
  );
  return (
    <Card label={label}>
      <AppText variant="caption" colour="muted">
        {label}
      </AppText>
      {year.outlook === "final" && (
        <>
          <StatusLine isOnCard {...standingOf(year, profile.type)} />
          <Note text={whyStatus(translator, year, profile).join(" ")} />
        </>
      )}
      <NeededLines {...priorityOutlook(translator, year, [], evaluation)} />
      <NextPeriod />
    </Card>
  );
}
