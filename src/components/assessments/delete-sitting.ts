import { inProfile, removeItem, removeResit, slotKey } from "@/gradebook";
import { deleteWithUndo } from "@/stores/undo-store";
import type { Slot } from "@/types/gradebook";

/** An assessment or a resit. An item of the exam is asked about, and an overall grade is emptied. */
export function hasUndo({ place, itemId, isResit }: Slot): boolean {
  return isResit || (itemId !== null && typeof place !== "string");
}

export function deleteSitting(
  profileId: string,
  slot: Slot,
  name: string,
): void {
  const { place, itemId, isResit } = slot;
  const edit = isResit ? removeResit(slot) : removeItem(place, itemId!);
  deleteWithUndo({ id: slotKey(slot), name, edit: inProfile(profileId, edit) });
}
