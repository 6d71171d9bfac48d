import { View } from "react-native";
import { AppText } from "./app-text";
import { Tappable } from "./tappable";

interface SwitchRowProps {
  label: string;
  /** For a choice that most students never make. */
  isQuiet?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Drawn here, since the phone's own switch mirrors only after a restart. */
export function SwitchRow({
  label,
  isQuiet = false,
  value,
  onChange,
}: SwitchRowProps) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={`flex-row items-center gap-4 active:opacity-70 ${isQuiet ? "min-h-11" : "min-h-[52px] border-b border-line py-2"}`}
    >
      <AppText
        variant={isQuiet ? "small" : "body"}
        colour={isQuiet ? "muted" : "ink"}
        className="flex-1"
      >
        {label}
      </AppText>
      <View
        className={`h-8 w-[52px] flex-row items-center rounded-full border-2 px-0.5 ${value ? "justify-end border-accent bg-accent" : "justify-start border-outline bg-surface"}`}
      >
        <View
          testID="switch-thumb"
          className={`size-6 rounded-full ${value ? "bg-on-accent" : "bg-outline"}`}
        />
      </View>
    </Tappable>
  );
}
