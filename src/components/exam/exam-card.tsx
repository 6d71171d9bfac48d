import { View } from "react-native";
import { ResultCard } from "@/components/results";
import { AppText, Note } from "@/components/ui";
import { bandStart, evaluateExam, type Exact, type ExamResult } from "@/engine";
import { useRealEvaluation } from "@/hooks/use-evaluation";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { whyExam } from "@/i18n";

function Side({ label, average }: { label: string; average: Exact | null }) {
  const translator = useTranslator();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Note text={label} />
      </View>
      <AppText variant="strong">{translator.average(average)}</AppText>
    </View>
  );
}

export function ExamCard({ exam }: { exam: ExamResult }) {
  const profile = useProfile();
  const translator = useTranslator();
  const { t, percent } = translator;
  const real = evaluateExam(useRealEvaluation());
  const { overall, status, provisional, honours } = exam;
  const { ccWeightPct, finalWeightPct } = profile.rules;
  return (
    <ResultCard
      standing={{
        level: "exam",
        status,
        provisional,
        simulated: overall.simulated,
      }}
      average={overall.average}
      realAverage={real.overall.average}
      why={whyExam(translator, exam, profile)}
    >
      {honours && (
        <AppText variant="strong">
          {t("exam.honours", {
            label: t(`band.${honours.band}`),
            from: bandStart(honours),
          })}
        </AppText>
      )}
      <View className="gap-1 border-t border-line pt-2">
        <Side
          label={t("exam.continuous", { share: percent(ccWeightPct) })}
          average={exam.continuous}
        />
        <Side
          label={t("exam.final", { share: percent(finalWeightPct) })}
          average={exam.final}
        />
      </View>
    </ResultCard>
  );
}
