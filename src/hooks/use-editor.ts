import { useState } from "react";
import { isFull, type Countable } from "@/gradebook";
import { newId } from "@/services/new-id";
import { showNotice } from "@/stores/toast-store";
import { writePendingDeletions } from "@/stores/undo-store";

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

interface Target<Item> {
  id: string;
  opened?: Item;
  previousId?: string;
}

/** Which item of a list is open in its sheet. */
export function useEditor<Item extends { id: string }>(
  items: readonly Item[],
  kind: Countable,
) {
  const [target, setTarget] = useState<Target<Item> | null>(null);
  const close = () => setTarget(null);
  const find = (id?: string) => items.find((item) => item.id === id);

  function add(): void {
    if (isFull(items, kind))
      return showNotice({ kind: "refused", reason: kind });
    // A row that waits for Undo is still stored, and would count towards the limit.
    void writePendingDeletions();
    setTarget({ id: newId() });
  }

  const others = items.filter(({ id }) => id !== target?.id);
  const session: EditorSession<Item> | null = target && {
    id: target.id,
    // As it is now, since a write may land after the sheet has opened.
    item: target.opened && (find(target.id) ?? target.opened),
    justAdded: find(target.previousId),
    close,
    addAnother:
      target.opened || isFull([...others, target], kind)
        ? undefined
        : () => setTarget({ id: newId(), previousId: target.id }),
  };

  return {
    session,
    add,
    edit: (item: Item) => setTarget({ id: item.id, opened: item }),
  };
}
