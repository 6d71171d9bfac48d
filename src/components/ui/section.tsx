import type { ReactNode, Ref } from "react";
import { View, type Text } from "react-native";
import { AppText } from "./app-text";

export function Heading({ title, ref }: { title: string; ref?: Ref<Text> }) {
  return (
    <AppText
      ref={ref}
      accessible
      role="heading"
      aria-level={2}
      variant="heading"
      className="min-w-0 shrink"
    >
      {title}
    </AppText>
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View className="gap-2">
      <Heading title={title} />
      {children}
    </View>
  );
}

export function Note({ text }: { text: string }) {
  return (
    <AppText variant="small" colour="muted">
      {text}
    </AppText>
  );
}
