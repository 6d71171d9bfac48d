import useLatestCallback from "use-latest-callback";
import { entryAt, itemsAt, kindAt, type Entry } from "@/gradebook";
import { checkRoom } from "@/hooks/use-editor";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import { openSheet } from "@/stores/sheet-store";
import type { Place, Slot } from "@/types/gradebook";
import { EntryRow } from "./entry-row";
import { GradeEditor } from "./grade-editor";

interface EntriesOptions {
  /** Whether an editor opens on its real grade, even for what exists. */
  focusesGrade?: boolean;
  /** Also after "Save and add another". */
  onSaved?: (place: Place) => void;
}

/** The rows that take a grade on a screen, and the editor that they open. */
export function useEntries({
  focusesGrade = false,
  onSaved,
}: EntriesOptions = {}) {
  const profile = useProfile();
  const { t } = useTranslator();
  const options = { focusesGrade, onSaved };
  const { resitKeepsLatest, resitCapped } = profile.rules;

  const open = useLatestCallback((slot: Slot) => {
    const item = entryAt(profile, { ...slot, isResit: false })?.item;
    const edited =
      item && !slot.isResit ? { place: slot.place, opened: item } : { slot };
    openSheet(<GradeEditor {...edited} {...options} />);
  });

  function add(place: Place, isOption = false): void {
    if (checkRoom(itemsAt(profile, place), kindAt(place)))
      openSheet(<GradeEditor place={place} isOption={isOption} {...options} />);
  }

  function row({
    slot: { place, isResit },
    item,
    sitting,
    maxScore,
    nodes,
  }: Entry) {
    const holder = nodes.at(-1);
    return (
      <EntryRow
        profileId={profile.id}
        place={place}
        item={item}
        isResit={isResit}
        sitting={sitting}
        maxScore={maxScore}
        isPercent={
          holder?.kind === "subject" && holder.weightMode === "percent"
        }
        resitRule={dotted([
          t(resitKeepsLatest ? "resit.latest" : "resit.better"),
          resitCapped && holder && t("rules.resitCapped"),
        ])}
        onOpen={open}
      />
    );
  }

  return { open, add, row };
}
