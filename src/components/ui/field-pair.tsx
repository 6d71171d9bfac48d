import { Children, type ReactNode } from "react";
import { View, useWindowDimensions } from "react-native";

/** Two fields side by side, or one above the other when the phone's text is large. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const { fontScale } = useWindowDimensions();
  if (fontScale > 1.15) return Children.toArray(children);
  return (
    <View className="flex-row gap-2">
      {Children.map(
        children,
        (field) => field && <View className="flex-1">{field}</View>,
      )}
    </View>
  );
}
