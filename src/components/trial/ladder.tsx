import { View, useWindowDimensions } from "react-native";
import { ResultBar, TONE_BY_STANDING } from "@/components/results";
import {
  AppText,
  Tappable,
  TextLimit,
  useIsRoomShort,
  type Tone,
} from "@/components/ui";
import { withoutDirectionControls, type Rung } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import { describeRung, type Translator } from "@/i18n";

// A rung's height never depends on the grade, so that nothing moves under the finger.
// These are at ordinary text size.
const [SIZE, SMALLEST_SIZE] = [12, 10];
const FIGURE_WIDTH = 48;
const LONGEST_GRADE = "00.00 / 100";
/** The narrowest window where half a line holds the longest status. */
const WIDE_ENOUGH = 320;
const WIDEST_SHEET = 576;
/** Beyond it, a status would not fit a whole line of the narrowest window. */
const TEXT_LIMIT = 2;

/** An estimate, since measuring would draw each step of the slider twice. Direction marks have no width, and Chinese is square. */
function widthInEms(text: string): number {
  const seen = withoutDirectionControls(text);
  return 0.49 * seen.replace(/[\u2e80-\uffef]/g, "--").length;
}

const lineHeightIn = ({ isRtl }: Translator) => (isRtl ? 19 : 16);

interface RungTextProps {
  text: string;
  /** At ordinary text size. */
  width: number;
  /** By default, as many as it needs at the smallest size. */
  lines?: number;
  textScale: number;
  variant?: "caption" | "tag";
  colour?: Tone;
  className?: string;
}

const linesFor = (text: string, width: number) =>
  Math.ceil((widthInEms(text) * SMALLEST_SIZE) / width);

function RungText({
  text,
  width,
  lines: given,
  textScale,
  ...look
}: RungTextProps) {
  const lineHeight = lineHeightIn(useTranslator());
  const lines = given ?? linesFor(text, width);
  const minHeight = Math.ceil(lines * lineHeight * textScale);
  const fontSize = Math.min(SIZE, (lines * width) / widthInEms(text));
  return (
    <AppText
      variant="caption"
      {...look}
      numberOfLines={lines}
      style={{ lineHeight, minHeight, fontSize }}
    >
      {text}
    </AppText>
  );
}

interface LadderProps {
  rungs: Rung[];
  isKnown: boolean;
  onTry: (grade: number) => void;
}

interface RungProps extends Omit<LadderProps, "rungs"> {
  rung: Rung;
  /** The width of its lines, at ordinary text size. */
  room: number;
  statusLines: number;
  textScale: number;
  className: string;
}

function RungButton({
  rung,
  isKnown,
  room,
  statusLines,
  textScale,
  className,
  onTry,
}: RungProps) {
  const translator = useTranslator();
  const { t } = translator;
  const isShort = useIsRoomShort();
  const { label, figure, status, need } = describeRung(translator, rung);
  const { verdict, toTry } = rung;
  const longestNeed = t("say.rung.then", { bare: LONGEST_GRADE });
  return (
    <Tappable
      role="button"
      accessibilityHint={t("ladder.try")}
      disabled={toTry === null}
      onPress={() => toTry !== null && onTry(toTry)}
      className={`grow rounded-xl border border-line bg-surface px-2 active:opacity-60 ${isShort ? "" : "gap-0.5 py-2"} ${className}`}
    >
      <View className="grow flex-row items-baseline gap-x-1">
        <RungText
          text={label}
          width={room - FIGURE_WIDTH}
          textScale={textScale}
          className="min-w-0 flex-1"
        />
        <AppText
          variant="label"
          colour={isKnown && verdict.tally.simulated ? "imagined" : "ink"}
          style={{ lineHeight: lineHeightIn(translator) }}
        >
          {isKnown ? figure : translator.average(null)}
        </AppText>
      </View>
      {!isShort && (
        <ResultBar verdict={verdict} isEmpty={!isKnown} className="my-1" />
      )}
      <RungText
        text={isKnown ? status : ""}
        width={room}
        lines={statusLines}
        textScale={textScale}
        variant="tag"
        colour={TONE_BY_STANDING[verdict.standing]}
      />
      <RungText
        text={need}
        width={room}
        lines={linesFor(longestNeed, room)}
        textScale={textScale}
        colour="muted"
      />
    </Tappable>
  );
}

/** Two rungs to a line, so that they and the grade fields fit above a keyboard. Large text has one. */
export function Ladder({ rungs, isKnown, onTry }: LadderProps) {
  const { t } = useTranslator();
  const { width: whole, fontScale } = useWindowDimensions();
  const width = Math.min(whole, WIDEST_SHEET);
  const textScale = Math.min(fontScale, TEXT_LIMIT);
  const isNarrow = width < WIDE_ENOUGH * textScale;
  const gap = useIsRoomShort() ? 4 : 8;
  // Less the sheet's margins, then the rung's own.
  const room = (isNarrow ? width - 32 : (width - 32 - gap) / 2) - 18;
  return (
    <TextLimit value={TEXT_LIMIT}>
      <View
        role="group"
        aria-label={t("ladder.label")}
        className="flex-row flex-wrap"
        style={{ gap }}
      >
        {rungs.map((rung) => (
          <RungButton
            key={rung.verdict.kind}
            rung={rung}
            isKnown={isKnown}
            room={room / textScale}
            // The exam's status and its band may take two.
            statusLines={rungs.length === 1 && isNarrow ? 2 : 1}
            textScale={textScale}
            className={isNarrow ? "basis-full" : "basis-[45%]"}
            onTry={onTry}
          />
        ))}
      </View>
    </TextLimit>
  );
}
