import NativeSlider from "@react-native-community/slider";
import { I18nManager, Platform, View } from "react-native";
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

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const THUMB_HIGH = { height: 44 };

/** Android mirrors it by its launch flags, then by its layout, so `Directed` makes those agree. iOS goes by the phone's language. */
function isMirroredByPhone(): boolean {
  return Platform.OS === "android"
    ? I18nManager.isRTL
    : LANGUAGE_PACKS[phoneLanguage()].isRtl;
}

export function Slider({
  label,
  valueText,
  stop,
  last,
  isSet,
  onChange,
}: SliderProps) {
  const { isRtl } = useTranslator();
  const { imagined, outline } = usePalette();
  const colour = isSet ? imagined : outline;
  const isMirrored = isMirroredByPhone();
  return (
    // The library's own speaks of stops and percentages, so this view stands in for it.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        const next = stop + (actionName === "increment" ? 1 : -1);
        onChange(Math.min(Math.max(next, 0), last));
      }}
    >
      <Directed isRtl={isMirrored} aria-hidden>
        <NativeSlider
          tapToSeek
          step={1}
          maximumValue={last}
          value={stop}
          inverted={isRtl !== isMirrored}
          onValueChange={onChange}
          onSlidingComplete={isSet ? undefined : onChange}
          minimumTrackTintColor={colour}
          maximumTrackTintColor={outline}
          thumbTintColor={colour}
          style={THUMB_HIGH}
        />
      </Directed>
    </View>
  );
}
