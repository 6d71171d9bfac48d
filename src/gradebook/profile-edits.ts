import type {
  Branch,
  NodePath,
  Profile,
  RuleSet,
  Subject,
  Unit,
  WeightMode,
} from "@/types/gradebook";
import { Refusal, isFull, type Countable } from "./refusal";
import { changeAt, mapShared, patched, withChildren } from "./tree";

export type ProfileEdit = (profile: Profile) => Profile;

export type BranchFields = Pick<Branch, "name" | "weight" | "excluded"> &
  Partial<Pick<Unit, "coefficient" | "passThreshold" | "validated">> &
  Pick<Subject, "credits">;

export function inOrder(...edits: ProfileEdit[]): ProfileEdit {
  return (profile) => edits.reduce((edited, edit) => edit(edited), profile);
}

/**
 * Adds an item, or changes the one with its id, so that saving twice adds one.
 * An editor passes only what was typed as `changes`, so it undoes no other write.
 */
export function put<Item extends { id: string }>(
  items: Item[],
  added: Item,
  kind: Countable,
  changes: Partial<Item>,
): Item[] {
  if (items.some(({ id }) => id === added.id)) {
    return mapShared(items, (item) =>
      item.id === added.id ? patched(item, changes) : item,
    );
  }
  if (isFull(items, kind)) throw new Refusal(kind);
  return [...items, added];
}

export function without<Item extends { id: string }>(
  items: Item[],
  id: string,
) {
  const kept = items.filter((item) => item.id !== id);
  return kept.length === items.length ? items : kept;
}

function editChildren(
  path: NodePath,
  change: (children: Branch[]) => Branch[],
): ProfileEdit {
  return (profile) =>
    changeAt(profile, path, (node) => {
      if (node.kind === "subject") return node;
      const group = withChildren(node, change(node.children));
      // A first subject takes the place of the unit's own grades.
      return group.kind === "unit" && group.children.length > 0
        ? patched(group, { overall: undefined, resit: undefined })
        : group;
    });
}

export function editSubject(
  path: NodePath,
  change: (subject: Subject, profile: Profile) => Partial<Subject>,
): ProfileEdit {
  return (profile) =>
    changeAt(profile, path, (node) => {
      if (node.kind !== "subject") return node;
      const subject = patched(node, change(node, profile));
      // A first assessment takes the place of the overall grade.
      return subject.assessments.length > 0
        ? patched(subject, { overall: undefined })
        : subject;
    });
}

export function emptyBranch(
  kind: Branch["kind"],
  id: string,
  fields: BranchFields,
): Branch {
  if (kind === "subject") {
    return { kind, id, ...fields, weightMode: "coef", assessments: [] };
  }
  return kind === "unit"
    ? { kind, id, passThreshold: null, ...fields, children: [] }
    : { kind, id, ...fields, children: [] };
}

export function putBranch(
  parent: NodePath,
  branch: Branch,
  changes: Partial<BranchFields> = {},
): ProfileEdit {
  return editChildren(parent, (children) =>
    put(children, branch, branch.kind, changes),
  );
}

export function removeBranch(parent: NodePath, id: string): ProfileEdit {
  return editChildren(parent, (children) => without(children, id));
}

export function moveBranch(
  parent: NodePath,
  id: string,
  step: -1 | 1,
): ProfileEdit {
  return editChildren(parent, (children) => {
    const from = children.findIndex((child) => child.id === id);
    const moved = children[from];
    const neighbour = children[from + step];
    if (!moved || !neighbour) return children;
    return children.map((child) =>
      child === moved ? neighbour : child === neighbour ? moved : child,
    );
  });
}

export function setWeightMode(
  subject: NodePath,
  weightMode: WeightMode,
): ProfileEdit {
  return editSubject(subject, () => ({ weightMode }));
}

/** For rules that leave the scale as it is. */
export function changeRules(changes: Partial<RuleSet>): ProfileEdit {
  return (profile) =>
    patched(profile, { rules: patched(profile.rules, changes) });
}

export function rename(name: string): ProfileEdit {
  return (profile) => patched(profile, { name });
}
