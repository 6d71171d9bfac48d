import { View, type ViewProps } from "react-native";

export interface DirectedProps extends ViewProps {
  isRtl: boolean;
}

/** Lays its children out in one direction, whatever the phone's own flags say. */
export function Directed({ isRtl, ...props }: DirectedProps) {
  return <View {...props} style={{ direction: isRtl ? "rtl" : "ltr" }} />;
}
