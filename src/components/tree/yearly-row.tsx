import { WithResitOffer } from "@/components/assessments";
import { ResultRow, WhySheet } from "@/components/results";
import { AppText } from "@/components/ui";
import { hasAverage, standingOf, workingOf, type YearlyResult } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import { openSheet } from "@/stores/sheet-store";

/** A pupil's subject over the year, with its terms. */
export function YearlyRow({ subject }: { subject: YearlyResult }) {
  const evaluation = useEvaluation();
  const { t, name, average } = useTranslator();
  const terms = hasAverage(subject) ? workingOf(subject.tally).lines : [];
  return (
    <WithResitOffer verdict={subject}>
      <ResultRow
        verdict={subject}
        level="yearly"
        word={standingOf(subject, evaluation).word}
        target={evaluation.profile.rules.target}
        onPress={() => openSheet(<WhySheet yearlyKey={subject.key} />)}
      >
        <AppText variant="caption" colour="muted">
          {dotted(
            terms.map((term) =>
              t("format.labelled", {
                label: name(term.name),
                value: average(term.value),
              }),
            ),
          )}
        </AppText>
      </ResultRow>
    </WithResitOffer>
  );
}
