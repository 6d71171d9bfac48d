import { View } from "react-native";
import type { DirectedProps } from "./directed";

export function Directed({ isRtl, ...props }: DirectedProps) {
  const direction = { dir: isRtl ? "rtl" : "ltr" };
  return <View {...props} {...direction} />;
}
