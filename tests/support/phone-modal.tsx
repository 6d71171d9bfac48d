// Stands in for Modal, after its source: iOS draws a closing one until it has gone, and then calls onDismiss.
import { useEffect } from "react";
import { Platform } from "react-native";

/** While it is slow, a modal on iOS goes only when a test calls `dismiss`. */
export const modal = { isSlow: false, dismiss: () => undefined };

export default function Modal({ visible = true, onShow, onDismiss, children }) {
  const isIos = Platform.OS === "ios";
  useEffect(() => {
    if (visible) onShow();
    else if (isIos && modal.isSlow) modal.dismiss = onDismiss;
    else if (isIos) onDismiss();
  }, [isIos, visible, onShow, onDismiss]);
  return visible || isIos ? children : null;
}
