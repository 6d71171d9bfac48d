import type { Ref } from "react";
import { FlatList, Platform, type FlatListProps } from "react-native";

// With this a phone draws a row again only for a new item or `renderItem`. The prop has no type yet.
const STEADY_ROWS = { strictMode: true };

export function List<Item>(
  props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> },
) {
  return (
    <FlatList
      {...props}
      {...STEADY_ROWS}
      // In a browser a hidden screen measures 0, and a list that dropped rows by that came back blank.
      // So there it draws rows as they come near, one screen ahead, and keeps them.
      disableVirtualization={Platform.OS === "web"}
      onEndReachedThreshold={1}
      // Without this, a tap while the keyboard is up only closes it.
      keyboardShouldPersistTaps="handled"
    />
  );
}
