import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useTranslator } from "@/hooks/use-translator";
import { AppText } from "./app-text";
import { Tappable } from "./tappable";

export interface RowProps {
  name: string | string[];
  /** A few words after the name, such as its weight. */
  note?: string;
  badges?: ReactNode;
  /** Across from the name: its bar and its figure. */
  end?: ReactNode;
  /** A head has rows under it, and those are set in. */
  rank?: "head" | "under";
  /** Greyed, for what does not count. */
  isMuted?: boolean;
  onPress?: () => void;
  /** Buttons of their own, beside the part that is tapped. */
  actions?: ReactNode;
  /** Lines under the name. */
  children?: ReactNode;
}

/** A name with a word too long to stand beside the figure takes the line, and the figure goes under it. */
export function Row({
  name,
  note,
  badges,
  end,
  rank,
  isMuted,
  onPress,
  actions,
  children,
}: RowProps) {
  const text = useTranslator().name(name);
  const [crampedText, setCrampedText] = useState<string | null>(null);
  const isStacked = text === crampedText;
  const layout = `min-h-11 min-w-0 flex-row flex-wrap content-center items-center justify-end gap-x-3 py-2 ${rank === "under" ? "ps-7" : "ps-4"} ${actions ? "flex-1" : "pe-4"}`;
  const content = (
    <>
      <View
        className={`flex-row flex-wrap items-center gap-x-2 ${isStacked ? "w-full" : "min-w-[40%] flex-1"}`}
      >
        <AppText
          variant={rank === "head" ? "strong" : "body"}
          colour={isMuted ? "muted" : "ink"}
          className="max-w-full"
          onCramped={isStacked ? undefined : () => setCrampedText(text)}
        >
          {text}
        </AppText>
        {note ? (
          <AppText variant="caption" colour="muted" className="max-w-full">
            {note}
          </AppText>
        ) : null}
        {badges}
      </View>
      {end}
      {children ? <View className="w-full">{children}</View> : null}
    </>
  );
  const main = onPress ? (
    <Tappable
      role="button"
      onPress={onPress}
      className={`${layout} active:opacity-60`}
    >
      {content}
    </Tappable>
  ) : (
    <View className={layout}>{content}</View>
  );
  if (!actions) return main;
  return (
    <View className="flex-row items-center pe-1">
      {main}
      {actions}
    </View>
  );
}
