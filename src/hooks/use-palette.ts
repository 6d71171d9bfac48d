import { useColorScheme } from "react-native";
import { PALETTES, type Palette } from "@/constants/theme";

/** For the few props that take a colour and not a class. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}
