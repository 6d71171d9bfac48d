import { View } from "react-native";
import { StatusLine, examStanding, standingOf } from "@/components/results";
import { AppText } from "@/components/ui";
import { evaluate, evaluateExam, hasExam } from "@/engine";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import type { Profile } from "@/types/gradebook";

/** The year's result, and the exam's, under rules that are not saved yet. */
export function DraftResult({ profile }: { profile: Profile }) {
  const { t, average: spell, outOf, scale } = useTranslator();
  const evaluation = evaluate(profile, useShowImagined());
  const { year } = evaluation;
  const exam = hasExam(profile) ? [evaluateExam(evaluation)] : [];
  const results = [
    { standing: standingOf(year, profile.type), tally: year.tally },
    ...exam.map((each) => ({
      standing: examStanding(each),
      tally: each.overall,
    })),
  ].filter(({ tally }) => tally.average !== null);
  if (results.length === 0) return null;
  return (
    <View role="group" aria-label={t("rules.preview")} className="gap-1">
      {results.map(({ standing, tally }) => (
        <StatusLine key={standing.level} {...standing}>
          <AppText variant="label" className="shrink">
            {t(
              standing.level === "exam"
                ? "rules.previewExam"
                : "rules.previewYear",
              {
                average: outOf(spell(tally.average), scale.max),
              },
            )}
          </AppText>
        </StatusLine>
      ))}
    </View>
  );
}
