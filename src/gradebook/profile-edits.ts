import type {
  Branch,
  Holder,
  Profile,
  RuleSet,
  Subject,
  Unit,
} from "@/types/gradebook";
import { Refusal, isFull, type Countable } from "./refusal";
import {
  changeAll,
  isHolder,
  mapShared,
  patched,
  withChildren,
  type TreeNode,
} from "./tree";

export type ProfileEdit = (profile: Profile) => Profile;

export type BranchFields = Pick<Branch, "name" | "weight" | "excluded"> &
  Partial<Pick<Unit, "coefficient" | "passThreshold" | "validated">> &
  Pick<Subject, "credits" | "isOption">;

export const NOTHING_HELD = {
  weightMode: "coef",
  assessments: [],
  groups: undefined,
  resit: undefined,
} satisfies Partial<Holder>;

export function inOrder(...edits: ProfileEdit[]): ProfileEdit {
  return (profile) => edits.reduce((edited, edit) => edit(edited), profile);
}

/** An id that is not there changes nothing. */
export function editNode(
  id: string,
  change: (node: TreeNode, profile: Profile) => TreeNode,
): ProfileEdit {
  return (profile) =>
    changeAll(profile, (node) =>
      node.id === id ? change(node, profile) : node,
    );
}

export function editHolder(
  id: string,
  change: (holder: Holder, profile: Profile) => Partial<Holder>,
): ProfileEdit {
  return editNode(id, (node, profile) =>
    isHolder(node) ? patched(node, change(node, profile)) : node,
  );
}

export function withAdded<Item>(items: Item[], added: Item, kind: Countable) {
  if (isFull(items, kind)) throw new Refusal(kind);
  return [...items, added];
}

function editChildren(
  parentId: string,
  change: (children: Branch[]) => Branch[],
): ProfileEdit {
  return editNode(parentId, (node) =>
    "children" in node ? withChildren(node, change(node.children)) : node,
  );
}

export function emptyBranch(
  kind: Branch["kind"],
  id: string,
  fields: BranchFields,
): Branch {
  if (kind === "period") return { kind, id, ...fields, children: [] };
  return kind === "unit"
    ? {
        kind,
        id,
        passThreshold: null,
        ...fields,
        ...NOTHING_HELD,
        children: [],
      }
    : { kind, id, ...fields, ...NOTHING_HELD };
}

/** Moves what a unit holds itself into a subject of its name. */
export function moveIntoSubject(unitId: string, weight = 1): ProfileEdit {
  return editNode(unitId, (node) => {
    if (node.kind !== "unit") return node;
    const { name, weightMode, assessments, groups, resit } = node;
    if (assessments.length === 0 && !groups && !resit) return node;
    const held = { weightMode, assessments, groups, resit };
    return {
      ...node,
      ...NOTHING_HELD,
      children: [{ kind: "subject", id: `${unitId}/s`, name, weight, ...held }],
    };
  });
}

/**
 * Adds a branch, or changes the one with its id, so that saving twice adds one.
 * An editor passes only what was typed as `changes`, so it undoes no other write.
 */
export function putBranch(
  parentId: string,
  branch: Branch,
  changes: Partial<BranchFields> = {},
): ProfileEdit {
  return inOrder(
    moveIntoSubject(parentId),
    editChildren(parentId, (children) =>
      children.some(({ id }) => id === branch.id)
        ? mapShared(children, (child) =>
            child.id === branch.id ? patched(child, changes) : child,
          )
        : withAdded(children, branch, branch.kind),
    ),
  );
}

export function removeBranch(parentId: string, id: string): ProfileEdit {
  return editChildren(parentId, (children) =>
    mapShared(children, (child) => (child.id === id ? undefined : child)),
  );
}

export function moveBranch(
  parentId: string,
  id: string,
  step: -1 | 1,
): ProfileEdit {
  return editChildren(parentId, (children) => {
    const from = children.findIndex((child) => child.id === id);
    const moved = children[from];
    const neighbour = children[from + step];
    if (!moved || !neighbour) return children;
    return children.map((child) =>
      child === moved ? neighbour : child === neighbour ? moved : child,
    );
  });
}

/** For rules that leave the scale as it is. */
export function changeRules(changes: Partial<RuleSet>): ProfileEdit {
  return (profile) =>
    patched(profile, { rules: patched(profile.rules, changes) });
}

export function rename(name: string): ProfileEdit {
  return (profile) => patched(profile, { name });
}
