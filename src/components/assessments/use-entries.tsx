import { useState } from "react";
import useLatestCallback from "use-latest-callback";
import { entryAt, itemsAt, kindAt, type Entry } from "@/gradebook";
import { newTarget } from "@/hooks/use-editor";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import type { Place, Slot } from "@/types/gradebook";
import { EntryRow } from "./entry-row";
import { GradeEditor, type GradeTarget } from "./grade-editor";

interface EntriesOptions {
  /** Whether an editor opens on its real grade, even for what exists. */
  focusesGrade?: boolean;
  onSaved?: (place: Place) => void;
}

/** The rows that take a grade on a screen, and the editor that they open. */
export function useEntries({
  focusesGrade = false,
  onSaved,
}: EntriesOptions = {}) {
  const profile = useProfile();
  const { t } = useTranslator();
  const [target, setTarget] = useState<GradeTarget | null>(null);
  const { resitKeepsLatest, resitCapped } = profile.rules;

  const open = useLatestCallback((slot: Slot) => {
    const item = entryAt(profile, { ...slot, isResit: false })?.item;
    if (item && !slot.isResit)
      return setTarget({ place: slot.place, id: item.id, opened: item });
    setTarget({ slot });
  });

  function add(place: Place, isOption = false): void {
    const added = newTarget(itemsAt(profile, place), kindAt(place));
    setTarget(added && { ...added, place, isOption });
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

  const editor = target && (
    <GradeEditor
      target={target}
      setTarget={setTarget}
      focusesGrade={focusesGrade}
      onSaved={onSaved}
    />
  );
  return { open, add, row, editor };
}
