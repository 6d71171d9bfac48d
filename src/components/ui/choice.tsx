import { Pressable, View } from "react-native";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Note } from "./section";

interface ChoiceProps {
  label: string;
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
    <Pressable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center gap-2 rounded-xl border px-3 py-2 active:opacity-70 ${isChosen ? "border-accent bg-warn-tint" : "border-line bg-surface"} ${className}`}
    >
      <Icon
        name={isChosen ? "checkmark-circle" : "ellipse-outline"}
        colour={isChosen ? "ink" : "muted"}
      />
      <View className="flex-1">
        <AppText variant="strong">{label}</AppText>
        {hint !== undefined && <Note text={hint} />}
      </View>
    </Pressable>
  );
}
