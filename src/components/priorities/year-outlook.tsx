import { View } from "react-native";
import { RemarkLines, StatusLine, Why } from "@/components/results";
import { AddPeriod, EndOfTerm } from "@/components/tree";
import { AppText, Card } from "@/components/ui";
import { cardLines, hasRealGrade, standingOf } from "@/engine";
import { levelOf } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";

/** What the year needs. The rows cannot tell of a semester that is still empty. */
export function YearOutlook() {
  const { t, average } = useTranslator();
  const evaluation = useEvaluation();
  const { year, profile } = evaluation;
  if (year.children.length === 0) return null;
  const level = levelOf("year", profile.type);
  const running = year.children.find(
    ({ node, isOpenEnded }) => isOpenEnded && hasRealGrade(node),
  )?.node;
  return (
    <Card label={t(`average.${level}`)}>
      <StatusLine isOnCard level={level} {...standingOf(year, evaluation)}>
        <AppText variant="label" colour="muted">
          {t(`level.${level}`)}
        </AppText>
        <AppText variant="strong">{average(year.tally.average)}</AppText>
      </StatusLine>
      <RemarkLines {...cardLines(year, [], evaluation)} />
      <View className="-mb-2.5 -mt-2 flex-row flex-wrap items-center justify-between gap-x-4">
        <Why path={[]} />
        {running?.kind === "period" ? (
          <EndOfTerm isRunning term={running} />
        ) : (
          <AddPeriod />
        )}
      </View>
    </Card>
  );
}
