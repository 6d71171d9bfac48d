import type {
  GradedItem,
  Place,
  Profile,
  Score,
  Sitting,
  Slot,
  Subject,
  Unit,
} from "@/types/gradebook";
import { editSubject, type ProfileEdit } from "./profile-edits";
import { BLANK } from "./sittings";
import { changeAll, changeAt, changeScores, mapShared, patched } from "./tree";

const blankIn = ({ scale }: Profile): Score => ({ ...BLANK, maxScore: scale });

/** An overall grade that says nothing is not kept. */
const unlessBlank = (overall: Score, blank: Score) =>
  patched(overall, blank) === overall ? undefined : overall;

function editItem(
  place: Place,
  id: string,
  change: (item: GradedItem) => Partial<GradedItem>,
): ProfileEdit {
  const changed = <Item extends GradedItem>(items: Item[]) =>
    mapShared(items, (item) =>
      item.id === id ? (patched<GradedItem>(item, change(item)) as Item) : item,
    );
  return typeof place === "string"
    ? (profile) => patched(profile, { [place]: changed(profile[place]) })
    : editSubject(place, ({ assessments }) => ({
        assessments: changed(assessments),
      }));
}

function editHolder(
  place: Place,
  change: (
    holder: Subject | Unit,
    blank: Score,
  ) => Pick<Unit, "overall" | "resit">,
): ProfileEdit {
  return (profile) =>
    typeof place === "string"
      ? profile
      : changeAt(profile, place, (node) =>
          node.kind === "subject" || node.kind === "unit"
            ? patched(node, change(node, blankIn(profile)))
            : node,
        );
}

/** Changes one sitting, and adds an overall grade or a resit that is not there yet. An item's maximum stays. */
export function putSitting(
  { place, itemId, isResit }: Slot,
  changes: Partial<Score>,
): ProfileEdit {
  if (itemId !== null) {
    const { maxScore, ...grades } = changes;
    return editItem(place, itemId, ({ resit = { ...BLANK } }) =>
      isResit ? { resit: patched(resit, grades) } : grades,
    );
  }
  return editHolder(place, (holder, blank) =>
    isResit
      ? { resit: patched(holder.resit ?? blank, changes) }
      : {
          overall: unlessBlank(
            patched(holder.overall ?? blank, changes),
            blank,
          ),
        },
  );
}

export function removeResit({ place, itemId }: Slot): ProfileEdit {
  const none = () => ({ resit: undefined });
  return itemId === null
    ? editHolder(place, none)
    : editItem(place, itemId, none);
}

function withoutImagined<Kind extends Score & { resit?: Sitting }>(
  score: Kind,
) {
  const resit = score.resit && patched(score.resit, { imaginedGrade: null });
  return patched<Score & { resit?: Sitting }>(score, {
    imaginedGrade: null,
    resit,
  }) as Kind;
}

export const clearAllImagined: ProfileEdit = (profile) =>
  changeAll(changeScores(profile, withoutImagined), (node) =>
    (node.kind === "subject" || node.kind === "unit") && node.overall
      ? patched(node, { overall: unlessBlank(node.overall, blankIn(profile)) })
      : node,
  );
