import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { View } from "react-native";
import {
  AverageFigure,
  NeededLines,
  StatusLine,
  examStanding,
} from "@/components/results";
import { AppText, Icon, Tappable } from "@/components/ui";
import { evaluateExam, hasExam, type ExamResult } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { bandLabel, examOutlook, honoursOf } from "@/i18n";
import type { ResultsRoutes } from "@/types/navigation";

function BandName({ exam }: { exam: ExamResult }) {
  const translator = useTranslator();
  const honours = honoursOf(exam);
  return (
    honours && (
      <AppText variant="label">{bandLabel(translator, honours)}</AppText>
    )
  );
}

/** The exam's result in one line, to stay in view above its papers. */
export function ExamStrip({ exam }: { exam: ExamResult }) {
  const { t } = useTranslator();
  return (
    <View
      role="status"
      aria-label={t("average.exam")}
      className="border-b border-line bg-surface px-4 py-2"
    >
      <StatusLine {...examStanding(exam)}>
        <AverageFigure tally={exam.overall} />
        <BandName exam={exam} />
      </StatusLine>
    </View>
  );
}

/** The way to Exam Mode, with the exam's result and what it needs. */
export function ExamSummary() {
  const translator = useTranslator();
  const navigation = useNavigation<NavigationProp<ResultsRoutes>>();
  const evaluation = useEvaluation();
  if (!hasExam(evaluation.profile)) return null;
  const exam = evaluateExam(evaluation);
  return (
    <Tappable
      role="button"
      onPress={() => navigation.navigate("Exam")}
      className="my-1 gap-1 rounded-2xl border border-line bg-surface px-4 py-3 active:opacity-70"
    >
      <View className="flex-row items-center gap-2">
        <Icon name="ribbon-outline" />
        <AppText variant="strong" className="flex-1">
          {translator.t("exam.title")}
        </AppText>
        <AverageFigure tally={exam.overall} />
        <Icon name="chevron-forward" size={16} colour="muted" />
      </View>
      <StatusLine isOnCard {...examStanding(exam)}>
        <BandName exam={exam} />
      </StatusLine>
      <NeededLines
        lines={examOutlook(translator, exam, evaluation.profile)}
        simulated={false}
      />
    </Tappable>
  );
}
