import { createContext, useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

const MARGIN = 8;

/** Asks the form to keep one field, with its label and its message, in view. */
export const RevealContext = createContext<(field: View | null) => void>(
  () => undefined,
);

/** A form's scrolling body. When the keyboard shrinks it, the focused field stays in view. */
export function FormScroll({ children }: { children: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealed = useRef<View | null>(null);
  const frame = useRef({ top: 0, height: 0 });

  function reveal(field: View | null): void {
    revealed.current = field;
    if (!field || !content.current) return;
    field.measureLayout(content.current, (_x, y, _width, height) => {
      const { top, height: visible } = frame.current;
      const lowestTop = y + height + MARGIN - visible;
      const next = Math.min(Math.max(top, lowestTop), y - MARGIN);
      if (visible > 0 && next !== top) {
        scroll.current?.scrollTo({ y: next, animated: false });
      }
    });
  }

  return (
    <ScrollView
      ref={scroll}
      // On phones a ScrollView would stretch its sheet to the full height.
      className="grow-0"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        frame.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        frame.current.height = nativeEvent.layout.height;
        reveal(revealed.current);
      }}
    >
      <View ref={content} collapsable={false} className="gap-4 px-4 pb-4 pt-2">
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
