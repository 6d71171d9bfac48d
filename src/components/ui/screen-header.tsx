import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useTranslator } from "@/hooks/use-translator";
import { AppText, BAR_TEXT_LIMIT } from "./app-text";
import { IconButton } from "./icon-button";

// Longer titles are set smaller, or they would take two large lines on a small phone.
const LONGEST_LARGE_TITLE = { betweenButtons: 12, otherwise: 16 };

export interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
}

/** A title with a word too long to stand beside the buttons goes under them. */
export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps) {
  const { t, name } = useTranslator();
  const [crampedTitle, setCrampedTitle] = useState<string | null>(null);
  const isBelow = title === crampedTitle;
  const longest =
    LONGEST_LARGE_TITLE[onBack && action ? "betweenButtons" : "otherwise"];
  const smaller = title.length > 1.25 * longest ? "heading" : "large";
  const heading = (
    <AppText
      role="heading"
      variant={title.length > longest ? smaller : "title"}
      maxFontSizeMultiplier={BAR_TEXT_LIMIT}
      onCramped={onBack && !isBelow ? () => setCrampedTitle(title) : undefined}
    >
      {name(title)}
    </AppText>
  );
  return (
    <View className="px-4 py-1.5">
      <View className="min-h-12 flex-row items-center gap-2">
        {onBack && (
          <IconButton
            filled
            icon="arrow-back"
            label={t("action.back")}
            onPress={onBack}
          />
        )}
        <View className="flex-1">{!isBelow && heading}</View>
        {action}
      </View>
      {isBelow && heading}
    </View>
  );
}
