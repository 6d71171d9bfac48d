import { holderAt, itemsAt, kindAt, type AnyItem } from "@/gradebook";
import { sessionOf, type Target } from "@/hooks/use-editor";
import { useProfile } from "@/hooks/use-profile";
import type { Place, Slot } from "@/types/gradebook";
import { ItemEditor } from "./item-editor";
import { SittingEditor } from "./sitting-editor";

/** An item, saved or new; or a resit or an overall grade. */
export type GradeTarget =
  (Target<AnyItem> & { place: Place; isOption?: boolean }) | { slot: Slot };

interface GradeEditorProps {
  target: GradeTarget;
  setTarget: (target: GradeTarget | null) => void;
  focusesGrade: boolean;
  onSaved?: (place: Place) => void;
}

export function GradeEditor({
  target,
  setTarget,
  focusesGrade,
  onSaved,
}: GradeEditorProps) {
  const profile = useProfile();
  const place = "slot" in target ? target.slot.place : target.place;
  const close = () => setTarget(null);
  const shared = {
    focusesGrade,
    onSaved() {
      close();
      onSaved?.(place);
    },
  };
  // Another tab can delete what it belongs to.
  const itemId = "slot" in target ? target.slot.itemId : null;
  const isGone =
    (typeof place !== "string" && !holderAt(profile, place)) ||
    (itemId !== null &&
      !itemsAt(profile, place).some(({ id }) => id === itemId));
  if (isGone) return null;
  if ("slot" in target)
    return <SittingEditor slot={target.slot} close={close} {...shared} />;

  const { isOption = false, previousId } = target;
  const session = sessionOf(
    itemsAt(profile, place),
    kindAt(place),
    target,
    (next) => setTarget(next && { ...next, place, isOption }),
  );
  return (
    <ItemEditor
      place={place}
      // After "Save and add another", something was saved however she leaves.
      session={previousId ? { ...session, close: shared.onSaved } : session}
      isOption={isOption}
      {...shared}
    />
  );
}
