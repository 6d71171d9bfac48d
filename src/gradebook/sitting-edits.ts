import { effectiveGrade, overallOf } from "@/engine";
import type { Sitting } from "@/types/gradebook";
import {
  editHolder,
  inOrder,
  withAdded,
  type ProfileEdit,
} from "./profile-edits";
import { listedIn, sittingsIn, type Located } from "./sittings";
import { changeAll, isHolder, mapShared, patched, type TreeNode } from "./tree";

/** Changes every sitting of a tree. One that becomes undefined goes, with its resit. */
export function changeSittings<Node extends TreeNode>(
  node: Node,
  change: (sitting: Sitting) => Sitting | undefined,
): Node {
  function withResit(sitting?: Sitting): Sitting | undefined {
    const next = sitting && change(sitting);
    return next?.resit ? patched(next, { resit: withResit(next.resit) }) : next;
  }
  return changeAll(node, (each) =>
    isHolder(each)
      ? patched(each, {
          assessments: mapShared(each.assessments, withResit),
          resit: withResit(each.resit),
        })
      : each,
  );
}

function withChanges(sitting: Sitting, changes: Partial<Sitting>): Sitting {
  const next = patched(sitting, changes);
  // A resit is out of the same maximum.
  return next.resit?.maxScore === sitting.maxScore
    ? patched(next, { resit: patched(next.resit, { maxScore: next.maxScore }) })
    : next;
}

const isBlank = (sitting: Sitting) => effectiveGrade(sitting, true) === null;

/** Changes a sitting, or adds it with those changes if it is not there, so that saving twice adds one. */
export function putSitting(
  { sitting, holder: { id }, first }: Located,
  changes: Partial<Sitting> = {},
): ProfileEdit {
  const added = { ...sitting, ...changes };
  return editHolder(id, (holder) => {
    const { assessments } = holder;
    if (sittingsIn(holder).some((each) => each.sitting.id === sitting.id))
      return changeSittings(holder, (each) =>
        each.id === sitting.id ? withChanges(each, changes) : each,
      );
    if (first?.id === id) return { resit: added };
    if (first)
      return {
        assessments: mapShared(assessments, (each) =>
          each.id === first.id ? { ...each, resit: added } : each,
        ),
      };
    const kept = assessments.filter(
      (each) => each !== overallOf(holder) || !isBlank(each),
    );
    return { assessments: withAdded(kept, added, listedIn(holder)) };
  });
}

/** Drops what a cleared grade leaves behind: an imagined resit, or an overall grade that says nothing. */
const withoutLeftovers: ProfileEdit = (profile) =>
  changeAll(
    changeSittings(profile, (sitting) => {
      if (!sitting.isImagined) return sitting;
      return isBlank(sitting)
        ? undefined
        : patched(sitting, {
            isImagined: sitting.realGrade === null || undefined,
          });
    }),
    (node) => {
      const overall = isHolder(node) && overallOf(node);
      return overall && isBlank(overall) && overall.maxScore === profile.scale
        ? { ...node, assessments: [] }
        : node;
    },
  );

/** As the student saves it. A new resit with only an imagined grade is itself imagined. */
export function saveSitting(
  located: Located,
  changes: Partial<Sitting>,
): ProfileEdit {
  const sitting = { ...located.sitting, ...changes };
  const isImagined =
    located.first && sitting.realGrade === null && !isBlank(sitting);
  return inOrder(
    putSitting(
      {
        ...located,
        sitting: isImagined ? { ...sitting, isImagined } : sitting,
      },
      changes,
    ),
    withoutLeftovers,
  );
}

export function removeSitting(id: string): ProfileEdit {
  return (profile) =>
    changeSittings(profile, (sitting) =>
      sitting.id === id ? undefined : sitting,
    );
}

/** Of one sitting, or of all. */
export function clearImagined(id?: string): ProfileEdit {
  const cleared = (sitting: Sitting) =>
    sitting.id === (id ?? sitting.id)
      ? patched(sitting, { imaginedGrade: null })
      : sitting;
  return (profile) => withoutLeftovers(changeSittings(profile, cleared));
}

/** Makes an overall grade one assessment among others. Its resit goes with it, unless that is the year's. */
export function keepOverall(
  holderId: string,
  name: string,
  weight: number,
): ProfileEdit {
  return editHolder(holderId, (holder) => {
    const overall = overallOf(holder);
    const [own, whole] = holder.resit?.forYear
      ? [undefined, holder.resit]
      : [holder.resit];
    return overall
      ? {
          assessments: [{ ...overall, name, weight, resit: own }],
          resit: whole,
        }
      : {};
  });
}

export function dropOverall(holderId: string): ProfileEdit {
  return editHolder(holderId, (holder) =>
    overallOf(holder) ? { assessments: [], resit: undefined } : {},
  );
}
