import { View } from "react-native";
import { AppText } from "./app-text";

export function EmptyState({ title, hint }: { title: string; hint: string }) {
  return (
    <View className="gap-1 rounded-2xl border border-dashed border-outline p-4">
      <AppText centred variant="strong">
        {title}
      </AppText>

      <AppText centred variant="small" colour="muted">
        {hint}
      </AppText>
    </View>
  );
}
