import { createContext, use, type Ref } from "react";
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
} from "react-native";
import { useTranslator } from "@/hooks/use-translator";
import { FittedText, mayBreak } from "./fitted-text";
import { TEXT_COLOUR, type TextColour } from "./tone";

export const LABEL_LINE = 22;

// Lines are tall enough for Arabic's marks, and nothing is letter-spaced.
const VARIANTS = StyleSheet.create({
  display: { fontSize: 36, lineHeight: 46, fontWeight: "700" },
  title: { fontSize: 28, lineHeight: 42, fontWeight: "700" },
  large: { fontSize: 22, lineHeight: 34, fontWeight: "700" },
  heading: { fontSize: 18, lineHeight: 28, fontWeight: "700" },
  strong: { fontSize: 16, lineHeight: 25, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 25 },
  label: { fontSize: 14, lineHeight: LABEL_LINE, fontWeight: "600" },
  small: { fontSize: 14, lineHeight: 22 },
  tag: { fontSize: 12, lineHeight: 19, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 19 },
});

const DIRECTIONS = StyleSheet.create({
  ltr: { writingDirection: "ltr" },
  rtl: { writingDirection: "rtl" },
});

// On phones "left" means the start, and iOS needs it set. In a browser the start is the default.
// eslint-disable-next-line no-restricted-syntax
const START = Platform.OS === "web" ? "" : "text-left";

/** How far text grows in a bar that does not scroll. */
export const BAR_TEXT_LIMIT = 1.3;

/** How far the text inside follows the phone's text size. */
export const TextLimit = createContext<number | undefined>(undefined);

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof VARIANTS;
  colour?: TextColour;
  centred?: boolean;
  /** Asks for a wider box, when a word would have to shrink much to fit this one. */
  onCramped?: () => void;
}

export function AppText({
  variant = "body",
  colour = "ink",
  centred = false,
  className = "",
  onCramped,
  ...props
}: AppTextProps) {
  const { isRtl } = useTranslator();
  const inheritedLimit = use(TextLimit);
  const limit = props.maxFontSizeMultiplier ?? inheritedLimit;
  const size = VARIANTS[variant];
  const shownSize =
    size.fontSize * Math.min(PixelRatio.getFontScale(), limit ?? Infinity);
  const styled = {
    ...props,
    maxFontSizeMultiplier: limit,
    className: `${TEXT_COLOUR[colour]} ${centred ? "text-center" : START} ${className}`,
    style: [size, isRtl ? DIRECTIONS.rtl : DIRECTIONS.ltr, props.style],
  };
  const text = [props.children]
    .flat()
    .filter((child) => typeof child === "string")
    .join("");
  return mayBreak(text, shownSize) ? (
    <FittedText
      {...styled}
      text={text}
      size={size}
      shownSize={shownSize}
      onCramped={onCramped}
    />
  ) : (
    <Text {...styled} />
  );
}
