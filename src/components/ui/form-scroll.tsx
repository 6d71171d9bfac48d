import { createContext, use, useRef, useState, type ReactNode } from "react";
import { ScrollView, View, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { AppText, BAR_TEXT_LIMIT } from "./app-text";
import { Icon } from "./icon";
import { useIsRoomShort } from "./room";

const MARGIN = 8;
const LABEL_AND_BOX = 80;
/** The body's own padding is not "more". */
const END_PADDING = 16;

type Reveal = (field: View | null, group?: View | null) => void;

/** Asks the form to keep one field, with its label and its message, in view. */
export const RevealContext = createContext<Reveal>(() => undefined);

/** The head of a form. While one of its fields has the focus, as much of it as fits stays in view. */
export function FormTop({ children }: { children: ReactNode }) {
  const reveal = use(RevealContext);
  const group = useRef<View>(null);
  return (
    <RevealContext value={(field) => reveal(field, group.current)}>
      <View
        ref={group}
        collapsable={false}
        className={useIsRoomShort() ? "gap-0.5" : "gap-2"}
      >
        {children}
      </View>
    </RevealContext>
  );
}

function spanOf(view: View, content: View) {
  return new Promise<{ top: number; bottom: number }>((resolve) =>
    view.measureLayout(content, (_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );
}

interface FormScrollProps {
  /** Scrolls with the body, and takes the whole width. */
  header?: ReactNode;
  /** Stays in view once the header has scrolled away. */
  pinnedLine?: string;
  /** Shows an arrow under the body while there is more below. */
  showsMore?: boolean;
  children: ReactNode;
}

/** A form's scrolling body. When the keyboard shrinks it, the focused field stays in view. */
export function FormScroll({
  header,
  pinnedLine,
  showsMore = false,
  children,
}: FormScrollProps) {
  const { fontScale } = useWindowDimensions();
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealed = useRef<Parameters<Reveal>>([null]);
  const frame = useRef({ top: 0, height: 0, content: 0 });
  const [hasMore, setHasMore] = useState(false);
  const [isScrolled, setScrolled] = useState(false);
  // The keyboard leaves no room to spare.
  const allowsArrow = useKeyboardState(
    ({ isVisible }) => showsMore && !isVisible,
  );

  function measured(changes: Partial<typeof frame.current>): void {
    const { top, height, content } = Object.assign(frame.current, changes);
    if (showsMore) setHasMore(content - END_PADDING > top + height + 1);
    if (pinnedLine) setScrolled(top > MARGIN);
  }

  async function scrollTo(body: View, field: View, group?: View | null) {
    const [own, whole] = await Promise.all([
      spanOf(field, body),
      group && spanOf(group, body),
    ]);
    const { top, height: visible } = frame.current;
    const wanted = whole ? Math.min(whole.top, whole.bottom - visible) : top;
    const lowestTop = own.bottom + MARGIN - visible;
    // With no room for both, the label gives way to the box.
    const highestTop =
      own.top + Math.max(-MARGIN, LABEL_AND_BOX * fontScale - visible);
    const next = Math.max(0, Math.min(Math.max(wanted, lowestTop), highestTop));
    if (visible > 0 && next !== top) {
      scroll.current?.scrollTo({ y: next, animated: false });
    }
  }

  function reveal(field: View | null, group?: View | null): void {
    revealed.current = [field, group];
    measured({});
    if (field && content.current) void scrollTo(content.current, field, group);
  }

  return (
    <>
      {pinnedLine !== undefined && (
        // It keeps its room while unseen, so that scrolling does not resize the body.
        <View
          aria-hidden
          testID="pinned-line"
          className="px-4"
          style={{ opacity: isScrolled ? 1 : 0 }}
        >
          <AppText
            centred
            variant="caption"
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={BAR_TEXT_LIMIT}
          >
            {pinnedLine}
          </AppText>
        </View>
      )}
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
        <View ref={content} collapsable={false}>
          {header}
          <View className="gap-3 px-4 pb-4 pt-1">
            <RevealContext value={reveal}>{children}</RevealContext>
          </View>
        </View>
      </ScrollView>
      {hasMore && allowsArrow && (
        <View testID="more-below" className="items-center border-t border-line">
          <Icon name="chevron-down" colour="muted" />
        </View>
      )}
    </>
  );
}
