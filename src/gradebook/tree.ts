// Walking the tree, and changing it without mutating it.
import { overallOf } from "@/engine";
import type {
  Branch,
  ExamList,
  GradeNode,
  Holder,
  Parent,
} from "@/types/gradebook";

export type TreeNode = GradeNode | ExamList;

export const isHolder = (node: TreeNode): node is Holder =>
  "assessments" in node;

export function childrenOf(node: TreeNode): Branch[] {
  return "children" in node ? node.children : [];
}

/** It has nothing under it at all. */
export function isEmpty(node: TreeNode): boolean {
  const holdsAny =
    isHolder(node) &&
    (node.assessments.length > 0 || node.groups || node.resit);
  return childrenOf(node).length === 0 && !holdsAny;
}

export function descendants(node: TreeNode): Branch[] {
  return childrenOf(node).flatMap((child) => [child, ...descendants(child)]);
}

export function holdersIn(node: TreeNode): Holder[] {
  const lists = node.kind === "year" ? [node.papers, node.continuous] : [];
  return [node, ...descendants(node), ...lists].filter(isHolder);
}

/** From a child of `top` down to the node with this id. Empty if there is none. */
export function nodesDownTo(top: GradeNode, id: string): Branch[] {
  for (const child of childrenOf(top)) {
    const below = nodesDownTo(child, id);
    if (child.id === id || below.length > 0) return [child, ...below];
  }
  return [];
}

/** What goes with a node when it is deleted. */
export function countContents(node: GradeNode) {
  const branches = (kind: Branch["kind"]) =>
    descendants(node).filter((child) => child.kind === kind).length;
  const holders = holdersIn(node);
  const held = (...kinds: Holder["kind"][]) =>
    holders.flatMap((each) =>
      kinds.includes(each.kind) && !overallOf(each) ? each.assessments : [],
    ).length;
  return {
    period: branches("period"),
    unit: branches("unit"),
    subject: branches("subject"),
    assessment: held("subject", "unit"),
    overall: holders.filter(overallOf).length,
    paper: held("papers"),
    continuous: held("continuous"),
    resit: holders
      .flatMap((each) => [each, ...each.assessments])
      .filter(({ resit }) => resit).length,
  };
}

/** Maps a list, drops what becomes undefined, and gives the same list back if nothing changed. */
export function mapShared<Item>(
  items: Item[],
  change: (item: Item) => Item | undefined,
): Item[] {
  const next = items.map(change);
  return next.some((item, index) => item !== items[index])
    ? next.filter((item) => item !== undefined)
    : items;
}

/** Applies fields, and gives the same object back if none differs. */
export function patched<Item extends object>(
  item: Item,
  fields: Partial<NoInfer<Item>>,
): Item {
  for (const key of Object.keys(fields) as (keyof Item)[]) {
    if (fields[key] !== item[key]) return { ...item, ...fields };
  }
  return item;
}

/** `children` are of the kind that the parent holds. Storage refuses any other. */
export function withChildren(parent: Parent, children: Branch[]): Parent {
  return patched<{ children: Branch[] }>(parent, { children }) as Parent;
}

/** Changes every node of a tree, and keeps those that come out the same. */
export function changeAll<Node extends TreeNode>(
  node: Node,
  change: (each: TreeNode) => TreeNode,
): Node {
  let next = change(node);
  if (next.kind === "year") {
    next = patched(next, {
      papers: changeAll(next.papers, change),
      continuous: changeAll(next.continuous, change),
    });
  }
  if ("children" in next) {
    next = withChildren(
      next,
      mapShared<Branch>(next.children, (child) => changeAll(child, change)),
    );
  }
  return next as Node;
}
