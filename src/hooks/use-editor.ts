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
  close: () => void;
  addAnother?: () => void;
}

export interface Target<Item> {
  id: string;
  opened?: Item;
  previousId?: string;
}

/** Null, with a toast, if the list is full. */
export function newTarget(
  items: readonly unknown[],
  kind: Countable,
): { id: string } | null {
  if (isFull(items, kind)) {
    showNotice({ kind: "refused", reason: kind });
    return null;
  }
  return { id: newId() };
}

export function sessionOf<Item extends { id: string }>(
  items: readonly Item[],
  kind: Countable,
  target: Target<Item>,
  setTarget: (next: Target<Item> | null) => void,
): EditorSession<Item> {
  const find = (id?: string) => items.find((item) => item.id === id);
  const others = items.filter(({ id }) => id !== target.id);
  return {
    id: target.id,
    // As it is now, since a write may land after the sheet has opened.
    item: target.opened && (find(target.id) ?? target.opened),
    justAdded: find(target.previousId),
    close: () => setTarget(null),
    addAnother:
      target.opened || isFull([...others, target], kind)
        ? undefined
        : () => setTarget({ id: newId(), previousId: target.id }),
  };
}

/** Which period, unit or subject of a list is open in its sheet. */
export function useEditor<Item extends { id: string }>(
  items: readonly Item[],
  kind: Countable,
) {
  const [target, setTarget] = useState<Target<Item> | null>(null);
  return {
    session: target && sessionOf(items, kind, target, setTarget),
    add: () => setTarget(newTarget(items, kind)),
    edit(item: Item): void {
      setTarget({ id: item.id, opened: item });
    },
  };
}
