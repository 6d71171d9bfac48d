import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/use-palette";

export function Card({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  const { raised, surface } = usePalette();
  return (
    <View
      role="region"
      aria-label={label}
      className="gap-2 overflow-hidden rounded-2xl border border-line px-4 py-3"
    >
      <LinearGradient
        colors={[raised, surface]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
