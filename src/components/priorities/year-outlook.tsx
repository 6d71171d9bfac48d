import { NeededLines } from "@/components/results";
import { AppText, Card } from "@/components/ui";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { whatIsNeeded } from "@/i18n";

/** What the year needs. The rows cannot tell of a semester that is still empty. */
export function YearOutlook() {
  const translator = useTranslator();
  const { year, profile } = useEvaluation();
  if (year.outlook === "final") return null;
  const label = translator.t("priorities.year");
  return (
    <Card label={label}>
      <AppText variant="caption" colour="muted">
        {label}
      </AppText>
      <NeededLines {...whatIsNeeded(translator, year, [], profile.scale)} />
    </Card>
  );
}
