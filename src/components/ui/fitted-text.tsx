import { useState } from "react";
import { Text, useWindowDimensions, type TextProps } from "react-native";
import { watchWords } from "./watch-words";
import { hasWordOver } from "./words";

/** Letters times size. A word under this is about 80 px wide at most, and fits any box. */
const SHORT_WORD = 140;
const SMALLEST_SIZE = 10;
/** Rather than shrink further than this, a text asks for a wider box. */
const LEAST_EASY_ZOOM = 0.8;

/** Measuring takes time, so only a text with a long word is measured. */
export function mayBreak(text: string, shownSize: number): boolean {
  return hasWordOver(SHORT_WORD / shownSize, text);
}

interface FittedTextProps extends TextProps {
  text: string;
  size: { fontSize: number; lineHeight: number };
  /** Its size with the phone's text size applied. */
  shownSize: number;
  onCramped?: () => void;
}

/** Shrinks until no word breaks in the middle. A word that fits at no legible size is left to break. */
export function FittedText({
  text,
  size,
  shownSize,
  onCramped,
  className,
  style,
  ...props
}: FittedTextProps) {
  const { width, fontScale } = useWindowDimensions();
  const setting = [text, width, fontScale, shownSize, !onCramped].join();
  const whole = { setting, zoom: 1, isHopeless: false };
  const [found, setFound] = useState(whole);
  const { zoom, isHopeless } = found.setting === setting ? found : whole;

  function shrink(fitting: number): void {
    if (isHopeless) return;
    const least = SMALLEST_SIZE / shownSize;
    const next = Math.max(zoom * fitting, least);
    if (onCramped && next < LEAST_EASY_ZOOM) onCramped();
    else if (zoom > least) setFound({ ...whole, zoom: next });
    else setFound({ ...whole, isHopeless: true });
  }

  return (
    <Text
      {...watchWords(props, shrink)}
      // A browser would let a long word run out of its box, where a phone breaks it.
      className={`min-w-0 max-w-full ${className}`}
      style={[
        style,
        zoom < 1 && {
          fontSize: size.fontSize * zoom,
          lineHeight: size.lineHeight * zoom,
        },
      ]}
    />
  );
}
