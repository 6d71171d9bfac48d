import { useEffect, useRef } from "react";
import type { FlatList } from "react-native";

// A row can be scrolled to only once it is laid out.
const LAYOUT_MS = 60;
const MOST_TRIES = 20;

/** Scrolls a list to a row that has just been added. `keys` has null for rows that do not count. */
export function useRevealAdded<Item>(keys: (string | null)[]) {
  const ref = useRef<FlatList<Item>>(null);
  const seen = useRef<Set<string | null>>(null);
  const scroll = useRef<{
    tries: number;
    timer?: ReturnType<typeof setTimeout>;
  }>({ tries: 0 });

  function reveal(index: number): void {
    scroll.current.timer = setTimeout(() => {
      if (index >= (ref.current?.props.data?.length ?? 0)) return;
      ref.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
    }, LAYOUT_MS);
  }

  useEffect(() => {
    const known = seen.current;
    const added = keys.filter((key) => known && key && !known.has(key));
    // Keys are never forgotten, so that Undo does not move the list.
    seen.current = new Set([...(known ?? []), ...keys]);
    if (added.length !== 1) return;
    scroll.current.tries = 0;
    reveal(keys.indexOf(added[0] ?? null));
  }, [keys]);

  useEffect(() => {
    const { current } = scroll;
    return () => clearTimeout(current.timer);
  }, []);

  return {
    ref,
    onScrollToIndexFailed({ index }: { index: number }): void {
      if (scroll.current.tries++ === MOST_TRIES) return;
      ref.current?.scrollToEnd({ animated: false });
      reveal(index);
    },
  };
}
