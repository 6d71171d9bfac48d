import { View } from "react-native";
import { AppText } from "./app-text";
import { TINT, type Tone } from "./tone";

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View className={`max-w-full rounded-xl px-2 py-px ${TINT[tone]}`}>
      <AppText variant="tag" colour={tone}>
        {label}
      </AppText>
    </View>
  );
}
