import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps } from "react";
import { usePalette } from "@/hooks/use-palette";
import { useTranslator } from "@/hooks/use-translator";
import type { TextColour } from "./tone";

export type IconName = ComponentProps<typeof Ionicons>["name"];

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

export function Icon({ name, size = 20, colour = "ink" }: IconProps) {
  const { isRtl } = useTranslator();
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={(isRtl && MIRRORED[name]) || name}
      size={size}
      color={palette[colour]}
    />
  );
}
