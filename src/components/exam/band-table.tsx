import { View } from "react-native";
import { RemarkLines } from "@/components/results";
import { AppText, Heading } from "@/components/ui";
import { bandRows, explainBands, type ExamResult } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { describeAsk } from "@/i18n";

const COLOUR_BY_STATE = {
  secured: "pass",
  reached: "pass",
  enough: "pass",
  unreachable: "muted",
  missed: "muted",
  short: "muted",
} as const;

/** What each band needs on all that is left. */
export function BandTable({ exam }: { exam: ExamResult }) {
  const translator = useTranslator();
  const evaluation = useEvaluation();
  const { t, needed } = translator;
  return (
    <View className="pt-2">
      <Heading
        title={t(exam.bands.length > 1 ? "exam.bands" : "exam.toPass")}
      />
      <RemarkLines remarks={explainBands(exam, evaluation)} />
      <View role="list">
        {bandRows(exam, evaluation).map(({ band, state }) => (
          <View
            key={band.place}
            role="listitem"
            className="flex-row items-center justify-between gap-4 border-b border-line py-1.5"
          >
            <AppText variant="small" className="flex-1">
              {t("exam.band", {
                label: t(`band.${band.name}`),
                from: band.from,
              })}
            </AppText>
            <AppText
              variant="label"
              colour={
                typeof state === "string" ? COLOUR_BY_STATE[state] : "ink"
              }
              className="max-w-[55%]"
            >
              {typeof state === "string"
                ? t(`exam.${state}`)
                : t("exam.needs", {
                    needed: exam.tally.onlyLeft
                      ? describeAsk(translator, state)
                      : needed(state.grade, state.maxScore),
                  })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
