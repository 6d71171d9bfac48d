import { createContext, use, useState, type ReactNode } from "react";
import { View, useWindowDimensions } from "react-native";
import { BAR_TEXT_LIMIT, TextLimit } from "./app-text";

/** At ordinary text size: a title, the ladder, a field and a footer. */
const ENOUGH_HEIGHT = 420;

const IsShortContext = createContext(false);

/** Whether the keyboard, or large text, leaves a form little height. */
export const useIsRoomShort = () => use(IsShortContext);

/** What does not scroll. While room is short, its text grows no further than a bar's. */
export function Pinned({ children }: { children: ReactNode }) {
  const limit = useIsRoomShort() ? BAR_TEXT_LIMIT : undefined;
  return <TextLimit value={limit}>{children}</TextLimit>;
}

interface RoomProps {
  /** How much of its height the phone's own bars take. */
  inset: number;
  children: ReactNode;
}

/** Fills what the keyboard leaves, and tells what is inside when that is short. */
export function Room({ inset, children }: RoomProps) {
  const { height, fontScale } = useWindowDimensions();
  const isTooLow = (whole: number) => whole - inset < ENOUGH_HEIGHT * fontScale;
  const [isShort, setShort] = useState(isTooLow(height));
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => {
        // In a browser a hidden screen measures 0.
        if (layout.height > 0) setShort(isTooLow(layout.height));
      }}
    >
      <IsShortContext value={isShort}>{children}</IsShortContext>
    </View>
  );
}
