import { createContext, useEffect, useState, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useTranslator } from "@/hooks/use-translator";
import { clearResult } from "@/stores/toast-store";
import { Directed } from "./directed";

// Android opens no keyboard for a window that has no focus yet, and gives it that just after `onShow`.
const WINDOW_FOCUS_MS = 100;

/** Whether a field in this modal can take the focus. In a browser it can at once. */
export const CanFocusContext = createContext(true);

interface OverlayProps {
  label: string;
  animation: "slide" | "fade";
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal is outside the root view, so it sets the direction again. */
export function Overlay({
  label,
  animation,
  onDismiss,
  children,
}: OverlayProps) {
  const { isRtl } = useTranslator();
  const isMotionReduced = useReducedMotion();
  const [isShown, setShown] = useState(false);
  const [canFocus, setCanFocus] = useState(Platform.OS === "web");

  useEffect(clearResult, []);

  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => setCanFocus(true), WINDOW_FOCUS_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? "none" : animation}
      onShow={() => setShown(true)}
      onRequestClose={onDismiss}
    >
      <Directed isRtl={isRtl} className="flex-1">
        <CanFocusContext value={canFocus}>{children}</CanFocusContext>
      </Directed>
    </Modal>
  );
}
