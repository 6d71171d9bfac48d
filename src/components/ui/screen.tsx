import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslator } from "@/hooks/use-translator";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { ToastHost } from "./toast-host";

// Longer titles are set smaller, or they would break in mid-word on a small phone.
const LONGEST_LARGE_TITLE = { betweenButtons: 12, otherwise: 16 };

interface ScreenProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
  /** Stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function FocusedToasts() {
  return useIsFocused() ? <ToastHost /> : null;
}

export function Screen({
  title,
  onBack,
  action,
  footer,
  children,
}: ScreenProps) {
  const { t, name } = useTranslator();
  const insets = useSafeAreaInsets();
  const longest =
    LONGEST_LARGE_TITLE[onBack && action ? "betweenButtons" : "otherwise"];
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View
        className="w-full max-w-xl flex-1 self-center"
        style={{ paddingTop: insets.top }}
      >
        <View className="min-h-[56px] flex-row items-center gap-2 px-4 py-1">
          {onBack && (
            <IconButton
              filled
              icon="arrow-back"
              label={t("action.back")}
              onPress={onBack}
            />
          )}
          <AppText
            role="heading"
            variant={title.length > longest ? "heading" : "title"}
            maxFontSizeMultiplier={1.3}
            className="min-w-0 flex-1"
          >
            {name(title)}
          </AppText>
          {action}
        </View>
        <View className="flex-1">{children}</View>
        <FocusedToasts />
        {footer && <View className="gap-2 px-4 py-2">{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
