import { useRef, useState } from "react";
import type { ViewProps } from "react-native";

/** Keeps a view as tall as it was when `hold` was given this value, as its message may go with the old one. */
export function useHeldHeight(value: string) {
  const height = useRef(0);
  const [held, setHeld] = useState<{ value: string; height: number }>();
  const heldProps: ViewProps = {
    onLayout({ nativeEvent }) {
      height.current = nativeEvent.layout.height;
    },
    style: held?.value === value ? { minHeight: held.height } : undefined,
  };
  return {
    held: heldProps,
    hold: (next: string) => setHeld({ value: next, height: height.current }),
  };
}
