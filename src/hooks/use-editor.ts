import { useState } from "react";
import { isFull, type Countable } from "@/gradebook";
import { newId } from "@/services/new-id";
import { showNotice } from "@/stores/toast-store";

export interface EditorSession<Item> {
  /** A new item has its id from the start. */
  id: string;
  /** None for a new one. */
  item?: Item;
  /** The item that "Save and add another" has just saved. */
  justAdded?: Item;
  addAnother?: () => void;
}

/** False, with a toast, if the list is full. */
export function checkRoom(items: readonly unknown[], kind: Countable): boolean {
  if (!isFull(items, kind)) return true;
  showNotice({ kind: "refused", reason: kind });
  return false;
}

/** Inside a sheet: which of `items` it edits. That is `opened`, or else a new one. */
export function useEditor<Item extends { id: string }>(
  items: readonly Item[],
  kind: Countable,
  opened?: Item,
): EditorSession<Item> {
  const [[id, previousId], setIds] = useState<[string, string?]>(() => [
    opened?.id ?? newId(),
  ]);
  const find = (wanted?: string) => items.find((item) => item.id === wanted);
  const others = items.filter((item) => item.id !== id);
  return {
    id,
    // As it is now, since a write may land after the sheet has opened.
    item: opened && (find(id) ?? opened),
    justAdded: find(previousId),
    addAnother:
      opened || isFull([...others, id], kind)
        ? undefined
        : () => setIds([newId(), id]),
  };
}
