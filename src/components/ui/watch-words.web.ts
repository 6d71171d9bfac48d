import type { TextProps } from "react-native";
import { wordsOf } from "./words";

const widthOf = (pieces: DOMRect[]) =>
  pieces.reduce((sum, { width }) => sum + width, 0);

/** For each word, how much of it is on the line where it starts. */
function fittingParts(node: Node): number[] {
  const range = document.createRange();
  return wordsOf(node.nodeValue ?? "").map(({ start, end }) => {
    range.setStart(node, start);
    range.setEnd(node, end);
    const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
    const [first] = pieces;
    if (!first) return 1;
    const middle = first.top + first.height / 2;
    return widthOf(pieces.filter(({ top }) => top < middle)) / widthOf(pieces);
  });
}

/** A browser has no `onTextLayout`, but can measure each word. */
export function watchWords(
  own: TextProps,
  onBroken: (fitting: number) => void,
): TextProps {
  return {
    ...own,
    onLayout(event) {
      own.onLayout?.(event);
      const { target } = event.nativeEvent as { target?: Element };
      const fitting = Math.min(
        ...[...(target?.childNodes ?? [])].flatMap(fittingParts),
      );
      if (fitting < 1) onBroken(fitting);
    },
  };
}
