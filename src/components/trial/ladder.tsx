import { View, useWindowDimensions } from "react-native";
import { ResultBar, TONE_BY_STATUS } from "@/components/results";
import { AppText, Tappable, TextLimit, useIsRoomShort } from "@/components/ui";
import type { Rung } from "@/engine";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { describeRung } from "@/i18n";

// A rung keeps room for all that a grade can change in it, so that nothing moves under the finger.
// These are at ordinary text size.
const FIGURE_WIDTH = 40;
const LINE = 19;
/** The narrowest window where half a line holds the longest status. */
const WIDE_ENOUGH = 320;
/** Beyond it, a status would not fit a whole line of that window. */
const TEXT_LIMIT = 2;

interface LadderProps {
  rungs: Rung[];
  isKnown: boolean;
  onTry: (grade: number) => void;
}

interface RungProps extends Omit<LadderProps, "rungs"> {
  rung: Rung;
  lines: number;
  textScale: number;
  isNarrow: boolean;
}

function RungButton({
  rung,
  isKnown,
  lines,
  textScale,
  isNarrow,
  onTry,
}: RungProps) {
  const translator = useTranslator();
  const isShort = useIsRoomShort();
  const { label, figure, status, need } = describeRung(
    translator,
    rung,
    useProfile(),
  );
  const { verdict, standing } = rung;
  const toTry = isKnown ? rung.toTry : null;
  return (
    <Tappable
      role="button"
      accessibilityHint={translator.t("ladder.try")}
      disabled={toTry === null}
      onPress={() => toTry !== null && onTry(toTry)}
      className={`grow rounded-xl border border-line bg-surface px-2 active:opacity-60 ${isShort ? "" : "py-1"} ${isNarrow ? "basis-full" : "basis-[45%]"}`}
    >
      <View className="flex-row items-baseline gap-x-1">
        <AppText variant="caption" className="min-w-0 flex-1">
          {label}
        </AppText>
        <View
          className="items-end"
          style={{ minWidth: FIGURE_WIDTH * textScale }}
        >
          <AppText
            variant="label"
            colour={standing.simulated ? "imagined" : "ink"}
          >
            {isKnown ? figure : translator.average(null)}
          </AppText>
        </View>
      </View>
      {!isShort && (
        <ResultBar
          verdict={verdict}
          word={isKnown ? standing.word : "incomplete"}
          className="my-1"
        />
      )}
      <View style={{ minHeight: lines * LINE * textScale }}>
        <AppText variant="tag" colour={TONE_BY_STATUS[standing.word]}>
          {isKnown && status}
        </AppText>
        <AppText variant="caption" colour="muted">
          {isKnown && need}
        </AppText>
      </View>
    </Tappable>
  );
}

/** Two rungs to a line, so that they and the grade fields fit above a keyboard. Large text has one. */
export function Ladder({ rungs, isKnown, onTry }: LadderProps) {
  const { t } = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, TEXT_LIMIT);
  const isNarrow = width < WIDE_ENOUGH * textScale;
  return (
    <TextLimit value={TEXT_LIMIT}>
      <View
        role="group"
        aria-label={t("ladder.label")}
        className="flex-row flex-wrap gap-1"
      >
        {rungs.map((rung) => (
          <RungButton
            key={rung.verdict.kind}
            rung={rung}
            isKnown={isKnown}
            // The exam's status and its band may take two.
            lines={rungs.length === 1 && isNarrow ? 3 : 2}
            textScale={textScale}
            isNarrow={isNarrow}
            onTry={onTry}
          />
        ))}
      </View>
    </TextLimit>
  );
}
