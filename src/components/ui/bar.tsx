import { View } from "react-native";
import { HUES } from "@/constants/theme";
import type { Tone } from "./tone";

interface BarProps {
  /** From 0, the worst grade, to 1, the best. So are the ticks, of which the first stands out. */
  length: number;
  ticks: number[];
  tone: Tone;
  isLarge?: boolean;
  className?: string;
}

/** The app's one picture. The figure and the badge say the same in words. */
export function Bar({
  length,
  ticks,
  tone,
  isLarge = false,
  className = "",
}: BarProps) {
  return (
    <View
      aria-hidden
      testID="bar"
      className={`flex-row rounded-full bg-track ${isLarge ? "h-2.5" : "h-1.5"} ${className}`}
    >
      <View
        className="rounded-full"
        style={{ width: `${length * 100}%`, backgroundColor: HUES[tone] }}
      />
      {ticks.map((tick, index) => (
        <View
          key={index}
          className={`absolute -bottom-[3px] -top-[3px] -ms-px w-0.5 ${index === 0 ? "bg-ink" : "bg-outline"}`}
          style={{ start: `${tick * 100}%` }}
        />
      ))}
    </View>
  );
}
