import { WithResitOffer } from "@/components/assessments";
import { ResultRow, WhySheet } from "@/components/results";
import { AppText } from "@/components/ui";
import { hasAverage, workingOf, type YearlyResult } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import { openSheet } from "@/stores/sheet-store";

/** A pupil's subject over the year, with its terms and its resit. */
export function YearlyRow({ subject }: { subject: YearlyResult }) {
  const { t, name, average } = useTranslator();
  const working = hasAverage(subject) && workingOf(subject.tally);
  const parts = working ? [...working.lines, ...working.steps] : [];
  return (
    <WithResitOffer verdict={subject}>
      <ResultRow
        verdict={subject}
        onPress={() => openSheet(<WhySheet yearlyKey={subject.key} />)}
      >
        <AppText variant="caption" colour="muted">
          {dotted(
            parts.map((part) =>
              t("format.labelled", {
                label:
                  "name" in part ? name(part.name) : t(`working.${part.kind}`),
                value: average(part.value),
              }),
            ),
          )}
        </AppText>
      </ResultRow>
    </WithResitOffer>
  );
}
