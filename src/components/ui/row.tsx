import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslator } from "@/hooks/use-translator";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Note } from "./section";
import { Tappable } from "./tappable";

interface RowProps {
  name: string;
  detail: string;
  /** The row's figure, across from its name. */
  figure?: ReactNode;
  /** Whether a tap leads to another screen. */
  hasChevron?: boolean;
  onPress: () => void;
  /** Buttons of their own, beside the part that is tapped. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Row({
  name,
  detail,
  figure,
  hasChevron = false,
  onPress,
  actions,
  children,
}: RowProps) {
  const translator = useTranslator();
  return (
    <View className="flex-row items-center border-b border-line bg-page">
      <Tappable
        role="button"
        onPress={onPress}
        className={`flex-1 gap-1 py-3 ps-4 active:opacity-60 ${actions ? "" : "pe-4"}`}
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <AppText variant="strong">{translator.name(name)}</AppText>
            <Note text={detail} />
          </View>
          {figure}
          {hasChevron && (
            <Icon name="chevron-forward" size={16} colour="muted" />
          )}
        </View>
        {children}
      </Tappable>
      {actions && <View className="self-start pe-1 pt-3.5">{actions}</View>}
    </View>
  );
}
