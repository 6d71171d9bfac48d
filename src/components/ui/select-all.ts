import type { TextInput } from "react-native";

/**
 * In place of `selectTextOnFocus`, which acts late on Android and in a browser:
 * it can select the first digit typed, so that 15 is saved as 5.
 */
export function selectAll(input: TextInput, length: number): void {
  input.setSelection(0, length);
}
