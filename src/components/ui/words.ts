// A line may end at a space, a dash or a slash, and anywhere in Thai, in Chinese or among emoji.
const WORD = /[^ \n\-\u2013\u2014/\u0e00-\u0eff\u2e80-\udfff\uff00-\uffef]+/g;

/** The runs of a text that no line should end in. */
export function wordsOf(text: string): { start: number; end: number }[] {
  return Array.from(text.matchAll(WORD), ({ index, 0: word }) => ({
    start: index,
    end: index + word.length,
  }));
}
