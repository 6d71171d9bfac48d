import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Card, Note } from "@/components/ui";
import { shownGain, type Exact, type Figure, type Standing } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import type { Translator } from "@/i18n";
import type { Level } from "@/types/gradebook";
import { StatusLine } from "./status-line";

interface ResultCardProps {
  level: Level | "exam";
  /** A pupil has the same subject in each term. */
  term?: string;
  standing: Standing;
  average: Exact | null;
  /** The same average without imagined grades. */
  realAverage: Exact | null;
  children?: ReactNode;
}

/** Where lower is better, a sign could be read either way, so words say it. */
function describeGain({ t, signed, figure, scale }: Translator, gain: Figure) {
  if (!scale.lowerIsBetter || Number(gain) === 0) {
    return t("result.gap", { gap: signed(gain) });
  }
  const gap = figure(gain.replace("-", "") as Figure);
  return t(Number(gain) > 0 ? "result.gapBetter" : "result.gapWorse", { gap });
}

export function ResultCard({
  level,
  term,
  standing,
  average,
  realAverage,
  children,
}: ResultCardProps) {
  const translator = useTranslator();
  const { t, name, scale, average: spell } = translator;
  const label = t(`average.${level}`);
  return (
    <Card label={label}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <View className="flex-row flex-wrap gap-x-2">
            <AppText variant="caption" colour="muted" className="shrink">
              {label}
            </AppText>
            {term !== undefined && (
              <AppText variant="tag" className="shrink">
                {name(term)}
              </AppText>
            )}
          </View>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText
              variant="display"
              colour={standing.simulated ? "imagined" : "ink"}
            >
              {spell(average)}
            </AppText>
            <Note text={t("result.outOf", { scale: scale.max })} />
          </View>
        </View>
        {standing.simulated && (
          <View className="max-w-[45%]">
            <AppText variant="caption" colour="muted">
              {t("result.realOnly")}
            </AppText>
            <AppText variant="strong">{spell(realAverage)}</AppText>
            {average && realAverage && (
              <AppText variant="tag" colour="imagined">
                {describeGain(
                  translator,
                  shownGain(realAverage, average, scale),
                )}
              </AppText>
            )}
          </View>
        )}
      </View>
      <StatusLine isOnCard level={level} {...standing} />
      {children}
    </Card>
  );
}
