import {
  Children,
  createContext,
  isValidElement,
  use,
  useEffect,
  useId,
  useState,
  type ReactNode,
} from "react";
import { View, useWindowDimensions } from "react-native";
import { AppText, LABEL_LINE } from "./app-text";

interface LabelRoom {
  minHeight: number;
  onHeight: (labelId: string, height: number) => void;
}

const LabelRoomContext = createContext<Partial<LabelRoom>>({});

/** In a row it is as tall as its neighbours, so that the boxes stay level when one label wraps. */
export function FieldLabel({ text }: { text: string }) {
  const { minHeight, onHeight } = use(LabelRoomContext);
  const id = useId();
  useEffect(() => () => onHeight?.(id, 0), [id, onHeight]);
  const label = (
    <AppText
      variant="label"
      colour="muted"
      onLayout={
        onHeight && ((event) => onHeight(id, event.nativeEvent.layout.height))
      }
    >
      {text}
    </AppText>
  );
  if (!onHeight) return label;
  return <View style={{ minHeight, justifyContent: "flex-end" }}>{label}</View>;
}

/** Two or three fields side by side, or one above the other when the phone's text is large. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const [heights, setHeights] = useState<Record<string, number>>({});
  const line = Math.ceil(LABEL_LINE * fontScale);
  const room: LabelRoom = {
    minHeight: Math.max(line, ...Object.values(heights)),
    // A label of one line is no news, and draws nothing again.
    onHeight: (id, height) =>
      setHeights((all) =>
        height > line || id in all ? { ...all, [id]: height } : all,
      ),
  };
  const fields = Children.toArray(children).filter(isValidElement);
  if (fontScale > 1.15) return fields;
  return (
    <LabelRoomContext value={room}>
      <View className="flex-row gap-2">
        {fields.map((field) => (
          <View key={field.key} className="flex-1">
            {field}
          </View>
        ))}
      </View>
    </LabelRoomContext>
  );
}
