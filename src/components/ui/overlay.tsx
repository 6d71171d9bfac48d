import type { ReactNode } from "react";
import { Modal } from "react-native";
import { useTranslator } from "@/hooks/use-translator";
import { Directed } from "./directed";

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={animation}
      onRequestClose={onDismiss}
    >
      <Directed isRtl={isRtl} className="flex-1">
        {children}
      </Directed>
    </Modal>
  );
}
