import {
  assessmentsIn,
  counts,
  hasRealGrade,
  isGraded,
  overallOf,
} from "@/engine";
import type { Listed, Period } from "@/types/gradebook";
import { editNode, type ProfileEdit } from "./profile-edits";
import { changeSittings } from "./sitting-edits";
import { changeAll, mapShared, patched } from "./tree";

function excludingUngraded(term: Period): Period {
  const excluded = "atTermEnd" as const;
  return changeAll(term, (node) => {
    if (node.kind !== "subject" || node.excluded || isGraded(node.resit, false))
      return node;
    const isBare = node.assessments.length === 0 || overallOf(node);
    if (isBare && !hasRealGrade(node)) return { ...node, excluded };
    return patched(node, {
      assessments: mapShared(node.assessments, (each) =>
        counts(each) && !isGraded(each, false) ? { ...each, excluded } : each,
      ),
      groups:
        node.groups &&
        mapShared(node.groups, (group) =>
          counts(group) && assessmentsIn(group, node).length === 0
            ? { ...group, excluded }
            : group,
        ),
    });
  });
}

export function hasUngraded(term: Period): boolean {
  return excludingUngraded(term) !== term;
}

export function endTerm(id: string, excludesUngraded: boolean): ProfileEdit {
  return editNode(id, (term) =>
    term.kind === "period"
      ? patched(excludesUngraded ? excludingUngraded(term) : term, {
          isOver: true,
        })
      : term,
  );
}

function counted<Item extends Listed>(item: Item): Item {
  return item.excluded === "atTermEnd"
    ? { ...item, excluded: undefined }
    : item;
}

/** Also takes back what ending it excluded. */
export function reopenTerm(id: string): ProfileEdit {
  return editNode(id, (term) =>
    changeAll(changeSittings(term, counted), (node) => {
      if (node.kind === "period") return patched(node, { isOver: undefined });
      return node.kind === "subject"
        ? patched(counted(node), {
            groups: node.groups && mapShared(node.groups, counted),
          })
        : node;
    }),
  );
}
