import type { TextProps } from "react-native";
import { wordsOf } from "./words";

/** Gives the props that make a text report a broken word, with how much of it fits a line. */
export function watchWords(
  own: TextProps,
  onBroken: (fitting: number) => void,
): TextProps {
  return {
    ...own,
    onTextLayout({ nativeEvent: { lines } }) {
      const words = wordsOf(lines.map(({ text }) => text).join(""));
      let lineEnd = 0;
      for (const { text } of lines) {
        lineEnd += text.length;
        const word = words.find(
          ({ start, end }) => start < lineEnd && lineEnd < end,
        );
        if (word)
          return onBroken((lineEnd - word.start) / (word.end - word.start));
      }
    },
  };
}
