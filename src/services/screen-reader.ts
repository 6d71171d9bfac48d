// eslint-disable-next-line no-restricted-imports -- Only to ask which field has the focus.
import { AccessibilityInfo, TextInput, type Text } from "react-native";

/** Queued, since VoiceOver drops one that a key's echo or a change of screen talks over. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}

/** A field that has the focus keeps it. */
export function moveFocusTo(title: Text): void {
  if (TextInput.State.currentlyFocusedInput()) return;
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
