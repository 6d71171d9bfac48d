import { View } from "react-native";
import { AppText } from "./app-text";
import { Tappable } from "./tappable";

interface SwitchRowProps {
  label: string;
  /** A line under the label. */
  note?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Drawn here, since the phone's own switch mirrors only after a restart. */
export function SwitchRow({ label, note, value, onChange }: SwitchRowProps) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-[52px] flex-row items-center gap-3 rounded-xl border border-line bg-surface px-3 py-2 active:opacity-70"
    >
      <AppText className="flex-1">
        {label}
        {note && <AppText colour="muted">{`\n${note}`}</AppText>}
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
