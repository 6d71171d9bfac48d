import { AccessibilityInfo, type Text } from "react-native";

/** Queued, since VoiceOver drops one that a key's echo or a change of screen talks over. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}

export function moveFocusTo(title: Text): void {
  AccessibilityInfo.sendAccessibilityEvent(title, "focus");
}

/** Returns the function that stops watching. */
export function watchScreenReader(
  onChange: (isOn: boolean) => void,
): () => void {
  void AccessibilityInfo.isScreenReaderEnabled().then(onChange);
  const subscription = AccessibilityInfo.addEventListener(
    "screenReaderChanged",
    onChange,
  );
  return () => subscription.remove();
}
