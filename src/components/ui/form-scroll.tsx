import { createContext, use, useRef, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon } from "./icon";

const MARGIN = 8;
const LABEL_AND_BOX = 80;
/** The body's own padding is not "more". */
const END_PADDING = 16;

type Reveal = (field: View | null, fromTop?: boolean) => void;

/** Asks the form to keep one field, with its label and its message, in view. */
export const RevealContext = createContext<Reveal>(() => undefined);

/** The head of a form. While one of its fields has the focus, as much of it as fits stays in view. */
export function FormTop({ children }: { children: ReactNode }) {
  const reveal = use(RevealContext);
  return (
    <RevealContext value={(field) => reveal(field, true)}>
      <View className="gap-1">{children}</View>
    </RevealContext>
  );
}

interface FormScrollProps {
  /** Shows an arrow under the body while there is more below. */
  showsMore?: boolean;
  children: ReactNode;
}

/** A form's scrolling body. When the keyboard shrinks it, the focused field stays in view. */
export function FormScroll({ showsMore = false, children }: FormScrollProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealed = useRef<Parameters<Reveal>>([null]);
  const frame = useRef({ top: 0, height: 0, content: 0 });
  const [hasMore, setHasMore] = useState(false);

  function measured(changes: Partial<typeof frame.current>): void {
    const { top, height, content } = Object.assign(frame.current, changes);
    // While a field has the focus, the keyboard leaves no room to spare.
    const isTyping = revealed.current[0] !== null;
    if (showsMore)
      setHasMore(!isTyping && content - END_PADDING > top + height + 1);
  }

  function reveal(field: View | null, fromTop = false): void {
    revealed.current = [field, fromTop];
    measured({});
    if (!field || !content.current) return;
    field.measureLayout(content.current, (_x, y, _width, height) => {
      const { top, height: visible } = frame.current;
      const lowestTop = y + height + MARGIN - visible;
      // With no room for both, the label gives way to the box.
      const highestTop = Math.max(y - MARGIN, y + LABEL_AND_BOX - visible);
      const next = Math.min(Math.max(fromTop ? 0 : top, lowestTop), highestTop);
      if (visible > 0 && next !== top) {
        scroll.current?.scrollTo({ y: next, animated: false });
      }
    });
  }

  return (
    <>
      <ScrollView
        ref={scroll}
        // On phones a ScrollView would stretch its sheet to the full height.
        className="grow-0"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          measured({ top: nativeEvent.contentOffset.y })
        }
        onContentSizeChange={(_width, height) => measured({ content: height })}
        onLayout={({ nativeEvent }) => {
          measured({ height: nativeEvent.layout.height });
          reveal(...revealed.current);
        }}
      >
        <View
          ref={content}
          collapsable={false}
          className="gap-3 px-4 pb-4 pt-1"
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
      {hasMore && (
        <View testID="more-below" className="items-center border-t border-line">
          <Icon name="chevron-down" colour="muted" />
        </View>
      )}
    </>
  );
}
