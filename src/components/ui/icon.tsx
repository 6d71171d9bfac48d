import Ionicons from "@expo/vector-icons/Ionicons";
import { Text } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { useTranslator } from "@/hooks/use-translator";
import type { TextColour } from "./tone";

export type IconName = keyof typeof Ionicons.glyphMap;

// Only what points along the line is mirrored. Ticks and bins are not.
const MIRRORED: Partial<Record<IconName, IconName>> = {
  "arrow-back": "arrow-forward",
  "chevron-back": "chevron-forward",
  "chevron-forward": "chevron-back",
};

interface IconProps {
  name: IconName;
  size?: number;
  colour?: TextColour;
}

/** A bare glyph of the font that is loaded at launch. The library's own component draws three more. */
export function Icon({ name, size = 20, colour = "ink" }: IconProps) {
  const { isRtl } = useTranslator();
  const palette = usePalette();
  const glyph = Ionicons.glyphMap[(isRtl && MIRRORED[name]) || name];
  return (
    <Text
      aria-hidden
      cssInterop={false}
      selectable={false}
      allowFontScaling={false}
      style={{
        fontFamily: Ionicons.getFontFamily(),
        fontSize: size,
        color: palette[colour],
      }}
    >
      {String.fromCodePoint(Number(glyph))}
    </Text>
  );
}
