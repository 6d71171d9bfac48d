import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./app-text";
import { Card } from "./card";
import { Icon } from "./icon";

interface EmptyStateProps {
  title: string;
  hint: string;
  /** Another way to start. */
  children?: ReactNode;
}

export function EmptyState({ title, hint, children }: EmptyStateProps) {
  return (
    <Card label={title}>
      <View className="items-center gap-1 py-2">
        <View className="size-12 items-center justify-center rounded-full bg-warn-tint">
          <Icon name="school-outline" size={24} colour="warn" />
        </View>
        <AppText centred variant="heading">
          {title}
        </AppText>
        <AppText centred variant="small" colour="muted">
          {hint}
        </AppText>
        {children && <View className="max-w-full pt-2">{children}</View>}
      </View>
    </Card>
  );
}
