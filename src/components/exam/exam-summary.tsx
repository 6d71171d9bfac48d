import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { View } from "react-native";
import {
  AverageFigure,
  RemarkLines,
  ResultRow,
  StatusLine,
} from "@/components/results";
import {
  examLines,
  examOf,
  hasAverage,
  hasExam,
  isProvisional,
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
  return (
    <View
      role="status"
      aria-label={t("average.exam")}
      className="border-b border-line bg-surface px-4 py-2"
    >
      <StatusLine verdict={exam}>
        <AverageFigure tally={exam.tally} />
        <Honours exam={exam} />
      </StatusLine>
    </View>
  );
}

/** The way to Exam Mode, with the exam's result and, unless it is brief, what it needs. */
export function ExamSummary({ isBrief = false }: { isBrief?: boolean }) {
  const { plain } = useTranslator();
  const navigation = useNavigation<NavigationProp<ResultsRoutes>>();
  const evaluation = useEvaluation();
  const { profile } = evaluation;
  if (!hasExam(profile)) return null;
  const exam = examOf(evaluation);
  return (
    <View className="rounded-2xl border border-line bg-surface">
      <ResultRow
        alwaysHasBadge
        rank="head"
        verdict={exam}
        name={diplomaOf(profile)?.name ?? plain("exam.title")}
        saysSoFar={hasAverage(exam) && isProvisional(exam)}
        onPress={() => navigation.navigate("Exam")}
      >
        {!isBrief && (
          <>
            <Honours exam={exam} />
            <RemarkLines remarks={examLines(exam, evaluation)} />
          </>
        )}
      </ResultRow>
    </View>
  );
}
