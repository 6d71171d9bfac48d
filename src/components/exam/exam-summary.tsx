import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { View } from "react-native";
import { AverageFigure, RemarkLines, StatusLine } from "@/components/results";
import { AppText, Icon, Tappable } from "@/components/ui";
import {
  evaluateExam,
  examLines,
  hasExam,
  standingOf,
  type ExamResult,
} from "@/engine";
import { diplomaOf } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import type { ResultsRoutes } from "@/types/navigation";
import { Honours } from "./exam-card";

/** The exam's result in one line, to stay in view above its papers. */
export function ExamStrip({ exam }: { exam: ExamResult }) {
  const { t } = useTranslator();
  const evaluation = useEvaluation();
  return (
    <View
      role="status"
      aria-label={t("average.exam")}
      className="border-b border-line bg-surface px-4 py-2"
    >
      <StatusLine level="exam" {...standingOf(exam, evaluation)}>
        <AverageFigure tally={exam.tally} />
        <Honours exam={exam} />
      </StatusLine>
    </View>
  );
}

/** The way to Exam Mode, with the exam's result and what it needs. */
export function ExamSummary() {
  const { t, name } = useTranslator();
  const navigation = useNavigation<NavigationProp<ResultsRoutes>>();
  const evaluation = useEvaluation();
  if (!hasExam(evaluation.profile)) return null;
  const exam = evaluateExam(evaluation);
  const diploma = diplomaOf(evaluation.profile);
  return (
    <Tappable
      role="button"
      onPress={() => navigation.navigate("Exam")}
      className="my-1 gap-1 rounded-2xl border border-line bg-surface px-4 py-3 active:opacity-70"
    >
      <View className="flex-row items-center gap-2">
        <Icon name="ribbon-outline" />
        <AppText variant="strong" className="flex-1">
          {diploma ? name(diploma.name) : t("exam.title")}
        </AppText>
        <AverageFigure tally={exam.tally} />
        <Icon name="chevron-forward" size={16} colour="muted" />
      </View>
      <StatusLine isOnCard level="exam" {...standingOf(exam, evaluation)}>
        <Honours exam={exam} />
      </StatusLine>
      <RemarkLines remarks={examLines(exam, evaluation)} />
    </Tappable>
  );
}
