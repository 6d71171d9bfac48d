import { SheetGone } from "@/components/ui";
import { holderAt, isBare, itemsAt } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import type { Profile, Slot } from "@/types/gradebook";
import { ItemEditor, type ItemEditorProps } from "./item-editor";
import { SittingEditor, type SittingEditorProps } from "./sitting-editor";

function takesGrade(profile: Profile, { place, itemId, isResit }: Slot) {
  if (itemId !== null)
    return itemsAt(profile, place).some(({ id }) => id === itemId);
  const holder = holderAt(profile, place);
  return holder ? isResit || isBare(holder) : typeof place === "string";
}

/** It closes if an Undo, or another tab, leaves nowhere to put its grade. */
export function GradeEditor(props: ItemEditorProps | SittingEditorProps) {
  const profile = useProfile();
  if ("slot" in props) {
    if (takesGrade(profile, props.slot)) return <SittingEditor {...props} />;
  } else if (
    typeof props.place === "string" ||
    holderAt(profile, props.place)
  ) {
    return <ItemEditor {...props} />;
  }
  return <SheetGone />;
}
