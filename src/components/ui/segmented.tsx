import { View } from "react-native";
import { AppText } from "./app-text";
import { Tappable } from "./tappable";

interface SegmentedProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-xl border border-line bg-surface"
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 justify-center rounded-xl px-2 py-1 active:opacity-70 ${isChosen ? "bg-ink" : "bg-surface"}`}
          >
            <AppText
              centred
              variant="label"
              colour={isChosen ? "page" : "muted"}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
