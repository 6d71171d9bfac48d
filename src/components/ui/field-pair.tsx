import { Children, createContext, use, useState, type ReactNode } from "react";
import { View, useWindowDimensions } from "react-native";
import { AppText } from "./app-text";

interface LabelRoom {
  minHeight?: number;
  onHeight?: (height: number) => void;
}

const LabelRoomContext = createContext<LabelRoom>({});

/** In a pair it is as tall as its neighbour, so that the boxes stay level when one label wraps. */
export function FieldLabel({ text }: { text: string }) {
  const { minHeight, onHeight } = use(LabelRoomContext);
  return (
    <View className="justify-end" style={{ minHeight }}>
      <AppText
        variant="label"
        colour="muted"
        onLayout={
          onHeight && (({ nativeEvent }) => onHeight(nativeEvent.layout.height))
        }
      >
        {text}
      </AppText>
    </View>
  );
}

/** Two fields side by side, or one above the other when the phone's text is large. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const { fontScale } = useWindowDimensions();
  const [first, setFirst] = useState(0);
  const [second, setSecond] = useState(0);
  if (fontScale > 1.15) return Children.toArray(children);
  const minHeight = children.every(Boolean) ? Math.max(first, second) : 0;
  return (
    <View className="flex-row gap-2">
      {Children.map(
        children,
        (field, index) =>
          field && (
            <LabelRoomContext
              value={{
                minHeight,
                onHeight: index === 0 ? setFirst : setSecond,
              }}
            >
              <View className="flex-1">{field}</View>
            </LabelRoomContext>
          ),
      )}
    </View>
  );
}
