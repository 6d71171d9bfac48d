import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FormLayout } from "./form-layout";
import { Room } from "./room";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { ToastHost } from "./toast-host";

const COLUMN = "w-full max-w-xl flex-1 self-center";

function FocusedToasts() {
  return useIsFocused() ? <ToastHost /> : null;
}

interface ScreenProps extends ScreenHeaderProps {
  /** Stays under the thumb. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  action,
  footer,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className={COLUMN} style={{ paddingTop: insets.top }}>
      <ScreenHeader title={title} onBack={onBack} action={action} />
      <View className="flex-1">{children}</View>
      <FocusedToasts />
      {footer && <View className="gap-2 px-4 py-2">{footer}</View>}
    </View>
  );
}

interface FormScreenProps {
  header: ReactNode;
  /** A few lines over the buttons. */
  notes: ReactNode;
  buttons: ReactNode;
  /** Where no tab bar keeps it clear of the home bar. */
  reachesBottom?: boolean;
  children: ReactNode;
}

/** A screen that is typed in. Its buttons stay above the keyboard. */
export function FormScreen({
  header,
  notes,
  buttons,
  reachesBottom = false,
  children,
}: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const bottom = reachesBottom ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so that inset is not kept above it.
      keyboardVerticalOffset={-bottom}
      style={StyleSheet.absoluteFill}
    >
      <Room inset={insets.top + bottom}>
        <View
          className={COLUMN}
          style={{ paddingTop: insets.top, paddingBottom: bottom }}
        >
          <FormLayout
            header={header}
            toasts={<FocusedToasts />}
            notes={notes}
            buttons={buttons}
          >
            {children}
          </FormLayout>
        </View>
      </Room>
    </KeyboardAvoidingView>
  );
}
