import {
  Children,
  createContext,
  isValidElement,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
  type ReactNode,
} from "react";
import { View, useWindowDimensions } from "react-native";
import { AppText, LABEL_LINE } from "./app-text";

interface RowLabels {
  line: number;
  /** Only of those that have been other than one line high, so that an ordinary row is drawn once. */
  heights: Record<string, number>;
  onHeight: (labelId: string, height: number) => void;
}

const RowLabelsContext = createContext<RowLabels | null>(null);

/** In a row it starts lower by what it lacks of the tallest, so that the boxes stay level. */
export function FieldLabel({ text }: { text: string }) {
  const { line = 0, heights = {}, onHeight } = use(RowLabelsContext) ?? {};
  const id = useId();
  useEffect(() => () => onHeight?.(id, line), [id, line, onHeight]);
  const tallest = Math.max(line, ...Object.values(heights));
  return (
    <AppText
      variant="label"
      colour="muted"
      style={{ marginTop: tallest - (heights[id] ?? line) }}
      onLayout={
        onHeight && ((event) => onHeight(id, event.nativeEvent.layout.height))
      }
    >
      {text}
    </AppText>
  );
}

/** Two or three fields side by side, or one above the other when the phone's text is large. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const [heights, setHeights] = useState<Record<string, number>>({});
  const line = Math.round(LABEL_LINE * fontScale);
  const onHeight = useCallback(
    (id: string, height: number) =>
      setHeights((all) =>
        Math.abs(height - (all[id] ?? line)) < 1
          ? all
          : { ...all, [id]: height },
      ),
    [line],
  );
  const fields = Children.toArray(children).filter(isValidElement);
  if (fontScale > 1.15) return fields;
  return (
    <RowLabelsContext value={{ line, heights, onHeight }}>
      <View className="flex-row gap-2">
        {fields.map((field) => (
          <View key={field.key} className="flex-1">
            {field}
          </View>
        ))}
      </View>
    </RowLabelsContext>
  );
}
