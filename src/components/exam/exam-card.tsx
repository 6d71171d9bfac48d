import { RemarkLines, ResultCard, Why } from "@/components/results";
import { AppText } from "@/components/ui";
import { mainReason, type ExamResult } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";

/** None where the pass is the only band, since the status says it. */
export function Honours({ exam: { honours, bands } }: { exam: ExamResult }) {
  const { t } = useTranslator();
  if (!honours || bands.length === 1) return null;
  return (
    <AppText variant="label">
      {t("exam.band", { label: t(`band.${honours.name}`), from: honours.from })}
    </AppText>
  );
}

export function ExamCard({ exam }: { exam: ExamResult }) {
  const evaluation = useEvaluation();
  return (
    <ResultCard verdict={exam}>
      <Honours exam={exam} />
      <RemarkLines remarks={mainReason(exam, evaluation)} />
      <Why />
    </ResultCard>
  );
}
