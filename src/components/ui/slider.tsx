import NativeSlider from "@react-native-community/slider";
import { isRunningInExpoGo } from "expo";
import { useRef } from "react";
import {
  I18nManager,
  Platform,
  View,
  type GestureResponderEvent,
} from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { useTranslator } from "@/hooks/use-translator";
import { LANGUAGE_PACKS } from "@/i18n";
import { phoneLanguage } from "@/services/phone-locale";
import { Directed } from "./directed";

export interface SliderProps {
  label: string;
  /** What a screen reader says in place of the stop. */
  valueText: string;
  /** Whole numbers, from 0 to `last`. */
  stop: number;
  last: number;
  /** Until it is set it is grey, and a tap that leaves the thumb in place sets it. */
  isSet: boolean;
  onChange: (stop: number) => void;
}

// The style goes to a wrapper. Only in a row does Android's own bar stretch to its height.
const THUMB_HIGH = { height: 44, flexDirection: "row" } as const;
/** A finger that goes further is scrolling the form. */
const TAP_SLOP = 8;

/**
 * Android mirrors it by its launch flags, then by its layout, so `Directed` makes those agree.
 * iOS goes by the language that it chose for the host app, and Expo Go has no Arabic.
 */
function isMirroredByPhone(): boolean {
  return Platform.OS === "android"
    ? I18nManager.isRTL
    : !isRunningInExpoGo() && LANGUAGE_PACKS[phoneLanguage()].isRtl;
}

export function Slider({
  label,
  valueText,
  stop,
  last,
  isSet,
  onChange,
}: SliderProps) {
  const { t, isRtl } = useTranslator();
  const { imagined, outline } = usePalette();
  const colour = isSet ? imagined : outline;
  const isMirrored = isMirroredByPhone();
  const touchedAt = useRef<{ pageX: number; pageY: number } | null>(null);

  // In place of `onSlidingComplete`, which iOS also calls when a scroll takes the touch away.
  function setIfTapped({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent) {
    const from = touchedAt.current;
    if (isSet || !from) return;
    if (Math.hypot(pageX - from.pageX, pageY - from.pageY) < TAP_SLOP)
      onChange(stop);
  }

  return (
    // The library's own speaks of stops and percentages, so this view stands in for it.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[
        { name: "increment", label: t("slider.better") },
        { name: "decrement", label: t("slider.worse") },
      ]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        const next = stop + (actionName === "increment" ? 1 : -1);
        onChange(Math.min(Math.max(next, 0), last));
      }}
      onTouchStart={({ nativeEvent: { pageX, pageY } }) => {
        touchedAt.current = { pageX, pageY };
      }}
      onTouchEnd={setIfTapped}
    >
      <Directed isRtl={isMirrored} aria-hidden>
        <NativeSlider
          tapToSeek
          step={1}
          maximumValue={last}
          value={stop}
          inverted={isRtl !== isMirrored}
          onValueChange={(next) => {
            touchedAt.current = null;
            onChange(next);
          }}
          minimumTrackTintColor={colour}
          maximumTrackTintColor={outline}
          thumbTintColor={colour}
          style={THUMB_HIGH}
        />
      </Directed>
    </View>
  );
}
