import { View } from "react-native";
import { StatusLine } from "@/components/results";
import { AppText } from "@/components/ui";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { topResults } from "@/gradebook";
import type { Profile } from "@/types/gradebook";

/** The year's result, and the exam's, under rules that are not saved yet. */
export function DraftResult({ profile }: { profile: Profile }) {
  const { t, average: spell } = useTranslator();
  const results = topResults(profile, useShowImagined());
  if (results.length === 0) return null;
  return (
    <View role="group" aria-label={t("rules.preview")} className="gap-1">
      {results.map(({ level, standing, average }) => (
        <StatusLine key={level} level={level} {...standing}>
          <AppText variant="label" className="shrink">
            {t("rules.previewLine", {
              level: t(`level.${level}`),
              average: spell(average),
            })}
          </AppText>
        </StatusLine>
      ))}
    </View>
  );
}
