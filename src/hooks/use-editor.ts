import { useState } from "react";
import { isFull, type Countable } from "@/gradebook";
import { newId } from "@/services/new-id";
import { showNotice } from "@/stores/toast-store";
import { writePendingDeletions } from "@/stores/undo-store";

/** Which item of a list is open in its sheet. A new one has its id from the start. */
export function useEditor<Item extends { id: string }>(
  items: readonly Item[],
  kind: Countable,
) {
  const [target, setTarget] = useState<{ id: string; item?: Item } | null>(
    null,
  );

  function open(id: string, item?: Item): void {
    // A sheet is a screen of its own, and opening it ends the time for Undo.
    void writePendingDeletions();
    setTarget({ id, item });
  }

  return {
    target,
    add: () =>
      isFull(items, kind)
        ? showNotice({ kind: "refused", reason: kind })
        : open(newId()),
    edit: (item: Item) => open(item.id, item),
    close: () => setTarget(null),
  };
}
