import { View } from "react-native";
import { TONE_BY_STATUS } from "@/components/results";
import { AppText, Tappable } from "@/components/ui";
import {
  figureAgainst,
  isInReach,
  neededFigure,
  toPoints,
  type Need,
} from "@/engine";
import { gradeToTry } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import { dotted, type Translator } from "@/i18n";
import type { Rung } from "./use-ladder";

// A rung always has its three lines, so that nothing moves under the finger.
const BLANK_LINE = "\u00a0";

interface LadderProps {
  rungs: Rung[];
  /** What the grade being tried is out of. */
  maxScore: number;
  isImagined: boolean;
  onTry: (grade: number) => void;
}

function describeLeast(
  { t, needed, scale }: Translator,
  least: Need,
  maxScore: number,
): string {
  if (!isInReach(least, scale)) return t("least.none");
  const grade = neededFigure(least, scale, maxScore);
  return grade === null
    ? t("least.any")
    : t("least.from", { grade: needed(grade, maxScore) });
}

export function rungFigure(
  { figure, average: spell, scale }: Translator,
  { result }: Rung,
): string {
  const average = result?.verdict.tally.average;
  return average
    ? figure(
        figureAgainst(
          average,
          toPoints(scale, result.verdict.threshold),
          scale,
        ),
      )
    : spell(null);
}

export function rungStatus(
  { t }: Translator,
  { level, result }: Rung,
  isAlone: boolean,
): string {
  if (!result) return result === null ? t("status.excluded") : BLANK_LINE;
  const { verdict, standing } = result;
  const band =
    isAlone &&
    "bands" in verdict &&
    verdict.bands.length > 1 &&
    verdict.honours;
  return dotted([
    t(`status.${standing.word}`, {}, ["short", level]),
    band && t(`band.${band.name}`),
  ]);
}

function RungButton({
  rung,
  isAlone,
  maxScore,
  isImagined,
  onTry,
}: Omit<LadderProps, "rungs"> & { rung: Rung; isAlone: boolean }) {
  const translator = useTranslator();
  const { t, scale } = translator;
  const { level, result, least, isSoFar } = rung;
  return (
    <Tappable
      role="button"
      accessibilityHint={t("least.try")}
      disabled={!least}
      onPress={() => least && onTry(gradeToTry(least, scale, maxScore))}
      className="min-h-11 grow basis-[45%] rounded-xl border border-line bg-surface px-2 py-0.5 active:opacity-60"
    >
      <View className="flex-row items-baseline gap-x-1">
        <AppText variant="caption" colour="muted" className="min-w-0 flex-1">
          {isSoFar
            ? t("ladder.soFar", { level: t(`level.${level}`) })
            : t(`level.${level}`)}
        </AppText>
        <View className="min-w-10 items-end">
          <AppText
            variant="label"
            colour={
              isImagined || result?.standing.simulated ? "imagined" : "ink"
            }
          >
            {rungFigure(translator, rung)}
          </AppText>
        </View>
      </View>
      <AppText
        variant="tag"
        numberOfLines={1}
        adjustsFontSizeToFit
        colour={result ? TONE_BY_STATUS[result.standing.word] : "muted"}
      >
        {rungStatus(translator, rung, isAlone)}
      </AppText>
      <AppText
        variant="caption"
        colour="imagined"
        className={least ? "underline" : ""}
      >
        {least ? describeLeast(translator, least, maxScore) : BLANK_LINE}
      </AppText>
    </Tappable>
  );
}

/** Two rungs to a line, so that they and the grade fields fit above a keyboard. */
export function Ladder({ rungs, ...shared }: LadderProps) {
  const { t } = useTranslator();
  return (
    <View
      role="group"
      aria-label={t("ladder.label")}
      className="flex-row flex-wrap gap-1"
    >
      {rungs.map((rung) => (
        <RungButton
          key={rung.level}
          rung={rung}
          isAlone={rungs.length === 1}
          {...shared}
        />
      ))}
    </View>
  );
}
