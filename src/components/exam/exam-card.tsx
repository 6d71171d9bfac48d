import { View } from "react-native";
import { ResultCard, examStanding } from "@/components/results";
import { AppText, Note } from "@/components/ui";
import {
  evaluateExam,
  hasOwnList,
  sharesByCoefficient,
  type ExamResult,
} from "@/engine";
import { useRealEvaluation } from "@/hooks/use-evaluation";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { bandLabel, honoursOf, whyExam } from "@/i18n";

export function ExamCard({ exam }: { exam: ExamResult }) {
  const profile = useProfile();
  const translator = useTranslator();
  const { t, percent, average } = translator;
  const real = useRealEvaluation(exam.overall.simulated);
  const honours = honoursOf(exam);
  const share = (weight: number) =>
    sharesByCoefficient(profile)
      ? t("exam.shareByCoefficient", { weight })
      : percent(weight);
  return (
    <ResultCard
      standing={examStanding(exam)}
      average={exam.overall.average}
      realAverage={real && evaluateExam(real).overall.average}
      notes={[whyExam(translator, exam, profile)]}
    >
      {honours && (
        <AppText variant="strong">
          {t("exam.honours", {
            label: bandLabel(translator, honours),
            from: honours.from,
          })}
        </AppText>
      )}
      <View className="mt-1 border-t border-line pt-2">
        {(["continuous", "final"] as const).map((side) => (
          <View key={side} className="flex-row items-center gap-2">
            <View className="flex-1">
              <Note
                text={t(`exam.${side}`, { share: share(exam[side].weight) })}
              />
            </View>
            <AppText variant="label">
              {average(exam[side].tally.average)}
            </AppText>
          </View>
        ))}
        {hasOwnList(profile) && <Note text={t("exam.termsDoNotCount")} />}
      </View>
    </ResultCard>
  );
}
