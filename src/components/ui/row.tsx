import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useTranslator } from "@/hooks/use-translator";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Tappable } from "./tappable";

interface RowProps {
  name: string | string[];
  /** The row's figure, across from its name. */
  figure?: ReactNode;
  /** Whether a tap leads to another screen. */
  hasChevron?: boolean;
  /** Greyed, for what does not count. */
  isMuted?: boolean;
  onPress: () => void;
  /** Buttons of their own, beside the part that is tapped. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A name with a word too long to stand beside the figure takes the line, and the figure goes under it. */
export function Row({
  name,
  figure,
  hasChevron = false,
  isMuted = false,
  onPress,
  actions,
  children,
}: RowProps) {
  const translator = useTranslator();
  const text = translator.name(name);
  const [crampedText, setCrampedText] = useState<string | null>(null);
  const isStacked = text === crampedText;
  return (
    <View className="flex-row items-center border-b border-line bg-page">
      <Tappable
        role="button"
        onPress={onPress}
        className={`min-h-11 min-w-0 flex-1 justify-center py-1.5 ps-4 active:opacity-60 ${actions ? "" : "pe-4"}`}
      >
        <View
          className={`flex-row items-center gap-x-2 ${isStacked ? "flex-wrap" : ""}`}
        >
          <AppText
            variant="strong"
            colour={isMuted ? "muted" : "ink"}
            className={isStacked ? "w-full" : "min-w-0 flex-1"}
            onCramped={isStacked ? undefined : () => setCrampedText(text)}
          >
            {text}
          </AppText>
          {figure}
          {hasChevron && (
            <Icon name="chevron-forward" size={16} colour="muted" />
          )}
        </View>
        {children}
      </Tappable>
      {actions && <View className="pe-1">{actions}</View>}
    </View>
  );
}
