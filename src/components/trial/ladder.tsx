import { View, useWindowDimensions } from "react-native";
import { TONE_BY_STATUS } from "@/components/results";
import { AppText, Tappable, TextLimit, useIsRoomShort } from "@/components/ui";
import { gradeToTry } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import { describeLeast, rungFigure, rungLabel, rungStatus } from "./rung-words";
import type { Rung } from "./use-ladder";

// A rung keeps room for all that a grade can change in it, so that nothing moves under the finger.
// These are at ordinary text size.
const BLANK_LINE = "\u00a0";
const FIGURE_WIDTH = 40;
const STATUS_LINE = 19;
/** The narrowest window where half a line holds the longest status, and a whole one a status and its band. */
const WIDE_ENOUGH = 320;
/** Beyond it, a status would not fit a whole line of that window. */
const TEXT_LIMIT = 2;

interface LadderProps {
  rungs: Rung[];
  /** What the grade being tried is out of. */
  maxScore: number;
  isImagined: boolean;
  onTry: (grade: number) => void;
}

interface RungProps extends Omit<LadderProps, "rungs"> {
  rung: Rung;
  isAlone: boolean;
  textScale: number;
  isNarrow: boolean;
}

function RungButton({
  rung,
  isAlone,
  textScale,
  isNarrow,
  maxScore,
  isImagined,
  onTry,
}: RungProps) {
  const translator = useTranslator();
  const { t, scale } = translator;
  const { result, least } = rung;
  const statusLines = isAlone && isNarrow ? 2 : 1;
  const padding = useIsRoomShort() ? "px-2" : "px-2 py-0.5";
  return (
    <Tappable
      role="button"
      accessibilityHint={t("least.try")}
      disabled={!least}
      onPress={() => least && onTry(gradeToTry(least, scale, maxScore))}
      className={`min-h-11 grow rounded-xl border border-line bg-surface active:opacity-60 ${padding} ${isNarrow ? "basis-full" : "basis-[45%]"}`}
    >
      <View className="flex-row items-baseline gap-x-1">
        <AppText variant="caption" colour="muted" className="min-w-0 flex-1">
          {rungLabel(translator, rung)}
        </AppText>
        <View
          className="items-end"
          style={{ minWidth: FIGURE_WIDTH * textScale }}
        >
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
      <View style={{ minHeight: statusLines * STATUS_LINE * textScale }}>
        <AppText
          variant="tag"
          colour={result ? TONE_BY_STATUS[result.standing.word] : "muted"}
        >
          {rungStatus(translator, rung, isAlone) || BLANK_LINE}
        </AppText>
      </View>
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

/** Two rungs to a line, so that they and the grade fields fit above a keyboard. Large text has one. */
export function Ladder({ rungs, ...shared }: LadderProps) {
  const { t } = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, TEXT_LIMIT);
  return (
    <TextLimit value={TEXT_LIMIT}>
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
            textScale={textScale}
            isNarrow={width < WIDE_ENOUGH * textScale}
            {...shared}
          />
        ))}
      </View>
    </TextLimit>
  );
}
