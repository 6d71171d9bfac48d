import { createContext, use, useLayoutEffect, type ReactNode } from "react";
import { View } from "react-native";
import useLatestCallback from "use-latest-callback";

/** Whether a field in the modal can take the focus. In a browser it can at once. */
export const CanFocusContext = createContext(true);

export const SetModalPropsContext = createContext<
  (props: { "aria-label": string; onRequestClose: () => void }) => void
>(() => undefined);

interface OverlayProps {
  label: string;
  onEscape: () => void;
  children: ReactNode;
}

/** The root of a sheet or a dialog. It names the modal, and says what Escape, Android's Back and VoiceOver's escape do. */
export function Overlay({ label, onEscape, children }: OverlayProps) {
  const setModalProps = use(SetModalPropsContext);
  const onRequestClose = useLatestCallback(onEscape);
  useLayoutEffect(
    () => setModalProps({ "aria-label": label, onRequestClose }),
    [label, onRequestClose, setModalProps],
  );
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      className="flex-1"
    >
      {children}
    </View>
  );
}
