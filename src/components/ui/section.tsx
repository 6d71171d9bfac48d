import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./app-text";

export function Heading({ title }: { title: string }) {
  return (
    <AppText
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
