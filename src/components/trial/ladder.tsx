import { View } from "react-native";
import { TONE_BY_STATUS, statusLabel } from "@/components/results";
import { AppText, Tappable } from "@/components/ui";
import { neededFigure, type Forecast } from "@/engine";
import { gradeToTry } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import { averageAgainst, bandLabel, dotted, type Translator } from "@/i18n";
import type { Rung } from "./use-ladder";

// Keeps the status's room while a grade is mistyped, so that its field does not move.
const BLANK_LINE = "\u00a0";

interface LadderProps {
  rungs: Rung[];
  /** What the grade being tried is out of. */
  maxScore: number;
  onTry: (grade: number) => void;
}

function describeLeast(
  { t, figure, outOf, scale }: Translator,
  { outlook, needed }: Forecast,
  maxScore: number,
): string {
  if (outlook === "unreachable") return t("least.none");
  const least = neededFigure(needed, scale, maxScore);
  if (least === null) return t("least.any");
  const grade = figure(least);
  return t("least.from", {
    grade: maxScore === scale.max ? grade : outOf(grade, maxScore),
  });
}

function RungButton({
  rung: { standing, average, threshold, band, least, isUnknown },
  maxScore,
  onTry,
}: Omit<LadderProps, "rungs"> & { rung: Rung }) {
  const translator = useTranslator();
  const { t, scale } = translator;
  const status = statusLabel(translator, standing);
  const verdict = dotted([status, band && bandLabel(translator, band)]);
  return (
    <Tappable
      role="button"
      accessibilityHint={t("least.try")}
      disabled={!least}
      onPress={() => least && onTry(gradeToTry(least, scale, maxScore))}
      className="min-h-11 grow basis-[45%] rounded-xl border border-line bg-surface px-2 py-0.5 active:opacity-60"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-1">
        <AppText variant="caption" colour="muted">
          {t(`level.${standing.level}`)}
        </AppText>
        <AppText
          variant="label"
          colour={standing.simulated ? "imagined" : "ink"}
        >
          {isUnknown || !average
            ? translator.average(null)
            : averageAgainst(translator, average, threshold)}
        </AppText>
      </View>
      {(!isUnknown || least) && (
        <AppText variant="tag" colour={TONE_BY_STATUS[standing.status]}>
          {isUnknown ? BLANK_LINE : verdict}
        </AppText>
      )}
      {least && (
        <AppText variant="caption" colour="imagined" className="underline">
          {describeLeast(translator, least, maxScore)}
        </AppText>
      )}
    </Tappable>
  );
}

/** Two rungs to a line, so that they and the grade fields fit above a keyboard. */
export function Ladder({ rungs, ...shared }: LadderProps) {
  const { t } = useTranslator();
  return (
    <View role="group" aria-label={t("ladder.label")} className="gap-1">
      <View className="flex-row flex-wrap gap-1">
        {rungs.map((rung) => (
          <RungButton key={rung.standing.level} rung={rung} {...shared} />
        ))}
      </View>
      {rungs.every(({ isUnknown, least }) => isUnknown && !least) && (
        <AppText variant="caption" colour="muted">
          {t("ladder.needsNumbers")}
        </AppText>
      )}
    </View>
  );
}
