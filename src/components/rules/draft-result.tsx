import { View } from "react-native";
import { StatusLine } from "@/components/results";
import { AppText } from "@/components/ui";
import { evaluate, topResults } from "@/engine";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import type { Profile } from "@/types/gradebook";

/** The year's result, and the exam's, under rules that are not saved yet. */
export function DraftResult({ profile }: { profile: Profile }) {
  const { t, average } = useTranslator();
  const results = topResults(evaluate(profile, useShowImagined()));
  if (results.length === 0) return null;
  return (
    <View role="group" aria-label={t("rules.preview")} className="gap-1">
      {results.map((verdict) => (
        <StatusLine key={verdict.kind} verdict={verdict}>
          <AppText variant="label" className="shrink">
            {t("rules.previewLine", {
              level: t(`level.${verdict.level}`),
              average: average(verdict.tally.average),
            })}
          </AppText>
        </StatusLine>
      ))}
    </View>
  );
}
