import { View } from "react-native";
import { AppText } from "./app-text";
import type { ChoicesProps } from "./choice";
import { Tappable } from "./tappable";

/** A switch between views. For a setting, use `Choices`. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-xl bg-surface"
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 justify-center rounded-xl border px-2 py-1 active:opacity-70 ${isChosen ? "border-track bg-raised" : "border-transparent bg-surface"}`}
          >
            <AppText
              centred
              variant={isChosen ? "label" : "small"}
              colour={isChosen ? "ink" : "muted"}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
