import { View } from "react-native";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Note } from "./section";
import { Tappable } from "./tappable";

interface ChoiceProps {
  label: string;
  /** With a hint it is a full row, and without one a chip. */
  hint?: string;
  isChosen: boolean;
  onPress: () => void;
  className?: string;
}

/** One option of a radio group. */
export function Choice({
  label,
  hint,
  isChosen,
  onPress,
  className = "",
}: ChoiceProps) {
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-xl border-2 px-2 py-1.5 active:opacity-70 ${isChosen ? "border-ink bg-warn-tint" : "border-line bg-surface"} ${className}`}
    >
      {hint !== undefined && (
        <Icon
          name={isChosen ? "checkmark-circle" : "ellipse-outline"}
          colour={isChosen ? "ink" : "muted"}
        />
      )}
      {hint === undefined ? (
        <AppText centred variant="label" className="shrink">
          {label}
        </AppText>
      ) : (
        <View className="flex-1">
          <AppText variant="strong">{label}</AppText>
          <Note text={hint} />
        </View>
      )}
    </Tappable>
  );
}
