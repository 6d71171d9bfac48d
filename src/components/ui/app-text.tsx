import { Platform, StyleSheet, Text, type TextProps } from "react-native";
import { useTranslator } from "@/hooks/use-translator";
import { TEXT_COLOUR, type TextColour } from "./tone";

// Lines are tall enough for Arabic's marks, and nothing is letter-spaced.
const VARIANTS = {
  figure: "text-[32px] font-bold leading-[42px]",
  title: "text-[28px] font-bold leading-[42px]",
  heading: "text-[18px] font-bold leading-[28px]",
  strong: "text-[16px] font-semibold leading-[25px]",
  body: "text-[16px] leading-[25px]",
  label: "text-[14px] font-semibold leading-[22px]",
  small: "text-[14px] leading-[22px]",
  tag: "text-[12px] font-semibold leading-[19px]",
  caption: "text-[12px] leading-[19px]",
};

const DIRECTIONS = StyleSheet.create({
  ltr: { writingDirection: "ltr" },
  rtl: { writingDirection: "rtl" },
});

// On phones "left" means the start, and iOS needs it set. In a browser the start is the default.
// eslint-disable-next-line no-restricted-syntax
const START = Platform.OS === "web" ? "" : "text-left";

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  colour?: TextColour;
  centred?: boolean;
}

export function AppText({
  variant = "body",
  colour = "ink",
  centred = false,
  className = "",
  ...props
}: AppTextProps) {
  const { isRtl } = useTranslator();
  return (
    <Text
      {...props}
      className={`${VARIANTS[variant]} ${TEXT_COLOUR[colour]} ${centred ? "text-center" : START} ${className}`}
      style={isRtl ? DIRECTIONS.rtl : DIRECTIONS.ltr}
    />
  );
}
