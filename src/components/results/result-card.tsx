import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Card, Note } from "@/components/ui";
import { shownGap, type Exact } from "@/engine";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { StatusLine, type Standing } from "./status-line";

interface ResultCardProps {
  standing: Standing;
  average: Exact | null;
  /** The same average without imagined grades. */
  realAverage: Exact | null;
  why: string;
  children?: ReactNode;
}

export function ResultCard({
  standing,
  average,
  realAverage,
  why,
  children,
}: ResultCardProps) {
  const { scale } = useProfile();
  const { t, signed, average: spell } = useTranslator();
  const label = t(`average.${standing.level}`);
  return (
    <Card label={label}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <AppText variant="caption" colour="muted">
            {label}
          </AppText>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText
              variant="figure"
              numberOfLines={1}
              adjustsFontSizeToFit
              colour={standing.simulated ? "imagined" : "ink"}
            >
              {spell(average)}
            </AppText>
            <Note text={t("result.outOf", { scale })} />
          </View>
        </View>
        {standing.simulated && (
          <View className="max-w-[40%]">
            <AppText variant="caption" colour="muted">
              {t("result.realOnly")}
            </AppText>
            <AppText variant="heading">{spell(realAverage)}</AppText>
            {average && realAverage && (
              <AppText variant="tag" colour="imagined">
                {t("result.gap", {
                  gap: signed(shownGap(realAverage, average)),
                })}
              </AppText>
            )}
          </View>
        )}
      </View>
      <StatusLine {...standing} />
      <Note text={why} />
      {children}
    </Card>
  );
}
