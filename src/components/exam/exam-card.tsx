import { View } from "react-native";
import { RemarkLines, ResultCard } from "@/components/results";
import { AppText, Note } from "@/components/ui";
import {
  evaluateExam,
  hasOwnList,
  reasonsFor,
  sharesByCoefficient,
  standingOf,
  type ExamResult,
} from "@/engine";
import { useEvaluation, useRealEvaluation } from "@/hooks/use-evaluation";
import { useProfile } from "@/hooks/use-profile";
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
  const real = useRealEvaluation(exam.tally.simulated);
  return (
    <ResultCard
      level="exam"
      standing={standingOf(exam, evaluation)}
      average={exam.tally.average}
      realAverage={real && evaluateExam(real).tally.average}
    >
      <Honours exam={exam} />
      <RemarkLines remarks={reasonsFor(exam, evaluation, true)} />
    </ResultCard>
  );
}

/** Each side's share and its average. */
export function ExamSides({ exam }: { exam: ExamResult }) {
  const profile = useProfile();
  const { t, percent, average } = useTranslator();
  const share = (weight: number) =>
    sharesByCoefficient(profile)
      ? t("exam.shareByCoefficient", { weight })
      : percent(weight);
  return (
    <View role="list" className="pt-1">
      {(["continuous", "final"] as const).map((side) => (
        <View
          key={side}
          role="listitem"
          className="flex-row items-center gap-2"
        >
          <View className="flex-1">
            <Note
              text={t(`exam.${side}`, { share: share(exam[side].weight) })}
            />
          </View>
          <AppText variant="label">{average(exam[side].tally.average)}</AppText>
        </View>
      ))}
      {hasOwnList(profile) && profile.children.length > 0 && (
        <Note text={t("exam.termsDoNotCount")} />
      )}
    </View>
  );
}
