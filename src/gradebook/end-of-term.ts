import { hasRealGrade } from "@/engine";
import type { Period, Subject } from "@/types/gradebook";
import type { ProfileEdit } from "./profile-edits";
import { changeAt, isBare, mapShared, patched } from "./tree";

function excludingUngraded(subject: Subject): Subject {
  if (subject.excluded || subject.resit) return subject;
  if (isBare(subject) && !hasRealGrade(subject))
    return { ...subject, excluded: true };
  return patched(subject, {
    assessments: mapShared(subject.assessments, (item) =>
      item.realGrade === null && !item.resit
        ? patched(item, { excluded: true })
        : item,
    ),
  });
}

const childrenAtTheEnd = ({ children }: Period) =>
  mapShared(children, (child) =>
    child.kind === "subject" ? excludingUngraded(child) : child,
  );

export function hasUngraded(term: Period): boolean {
  return childrenAtTheEnd(term) !== term.children;
}

export function endTerm(id: string, excludesUngraded: boolean): ProfileEdit {
  return (profile) =>
    changeAt(profile, [id], (node) =>
      node.kind === "period"
        ? patched(node, {
            isOver: true,
            children: excludesUngraded ? childrenAtTheEnd(node) : node.children,
          })
        : node,
    );
}

export function reopenTerm(id: string): ProfileEdit {
  return (profile) =>
    changeAt(profile, [id], (node) =>
      node.kind === "period" ? patched(node, { isOver: undefined }) : node,
    );
}
