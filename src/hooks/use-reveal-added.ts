import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import type { FlatList } from "react-native";

// A row can be scrolled to only once it is laid out.
const LAYOUT_MS = 60;
const MOST_TRIES = 20;

/** Scrolls a list to a row that has just been added from its own screen. */
export function useRevealAdded<Item>(keys: string[]) {
  const ref = useRef<FlatList<Item>>(null);
  const seen = useRef<Set<string>>(null);
  const isInView = useRef(false);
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
    const added = keys.filter((key) => known && !known.has(key));
    // Keys are never forgotten, so that Undo does not move the list.
    seen.current = new Set([...(known ?? []), ...keys]);
    if (!isInView.current || added.length !== 1) return;
    scroll.current.tries = 0;
    reveal(keys.indexOf(added[0] ?? ""));
  }, [keys]);

  // This runs after the render in which a screen catches up with what was added elsewhere.
  useFocusEffect(
    useCallback(() => {
      const { current } = scroll;
      isInView.current = true;
      return () => {
        isInView.current = false;
        clearTimeout(current.timer);
      };
    }, []),
  );

  return {
    ref,
    onScrollToIndexFailed({ index }: { index: number }): void {
      if (scroll.current.tries++ === MOST_TRIES) return;
      ref.current?.scrollToEnd({ animated: false });
      reveal(index);
    },
  };
}
