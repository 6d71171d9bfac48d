import type { ReactNode } from "react";
import { View } from "react-native";

/** Chips, badges or a few words, side by side on as many lines as they need. */
export function Wrap({
  className = "",
  children,
}: {
  className?: string;
  children: ReactNode;
}) {
  return (
    <View
      className={`max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1 ${className}`}
    >
      {children}
    </View>
  );
}
