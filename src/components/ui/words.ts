// A line may end at a space, a dash or a slash, and anywhere in Thai, in Chinese or among emoji.
const BREAKS =
  " \\n\\-\\u2013\\u2014/\\u0e00-\\u0eff\\u2e80-\\udfff\\uff00-\\uffef";
// These unseen marks surround a name, and the first may stay on the line before it.
const ISOLATES = "\\u2066-\\u2069";
const LETTER = `[^${BREAKS}${ISOLATES}]`;
const WORD = new RegExp(`${LETTER}(?:[${ISOLATES}]*${LETTER})*`, "g");

/** The runs of a text that no line should end in. */
export function wordsOf(text: string): { start: number; end: number }[] {
  return Array.from(text.matchAll(WORD), ({ index, 0: word }) => ({
    start: index,
    end: index + word.length,
  }));
}

export function hasWordOver(length: number, text: string): boolean {
  return text.match(WORD)?.some((word) => word.length > length) ?? false;
}
