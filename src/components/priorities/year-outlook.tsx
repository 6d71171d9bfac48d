import {
  AverageFigure,
  RemarkLines,
  ResultBar,
  StatusLine,
  Why,
} from "@/components/results";
import { EndOfTerm } from "@/components/tree";
import { AppText, Card } from "@/components/ui";
import { currentPeriod, hasRealGrade, planLines } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { fitCard } from "@/i18n";

/** What scoring the figures under it leads to, and what that counts on besides. */
export function YearOutlook() {
  const { t } = useTranslator();
  const evaluation = useEvaluation();
  const { year, profile } = evaluation;
  const term = currentPeriod(profile);
  return (
    <>
      <Card label={t(`average.${year.level}`)}>
        <StatusLine verdict={year}>
          <AppText colour="muted">{t(`level.${year.level}`)}</AppText>
          <AverageFigure tally={year.tally} />
        </StatusLine>
        <ResultBar
          verdict={year}

          className="my-1"
        />
        <RemarkLines remarks={fitCard(planLines(evaluation), evaluation)} />
        <Why id={profile.id} />
      </Card>
      {term && hasRealGrade(term) && !term.isOver && <EndOfTerm term={term} />}
    </>
  );
}
