import type {
  Branch,
  BranchLevel,
  GradeNode,
  Group,
  Level,
  Mark,
  NodePath,
  Profile,
  ProfileType,
} from "@/types/gradebook";

export function childKind(group: Group, type: ProfileType): Branch["kind"] {
  if (group.kind === "year") return "period";
  return group.kind === "period" && type === "university" ? "unit" : "subject";
}

const BRANCH_LEVELS = {
  period: { university: "semester", secondary: "term" },
  unit: { university: "unit", secondary: "unit" },
  subject: { university: "course", secondary: "subject" },
} as const satisfies Record<Branch["kind"], Record<ProfileType, BranchLevel>>;

export function branchLevel<
  Kind extends Branch["kind"],
  Type extends ProfileType,
>(kind: Kind, type: Type): (typeof BRANCH_LEVELS)[Kind][Type] {
  return BRANCH_LEVELS[kind][type];
}

export function levelOf(kind: GradeNode["kind"], type: ProfileType): Level {
  if (kind !== "year") return branchLevel(kind, type);
  return type === "university" ? "universityYear" : "schoolYear";
}

export function descendants(node: GradeNode): Branch[] {
  return node.kind === "subject"
    ? []
    : node.children.flatMap((child) => [child, ...descendants(child)]);
}

function assessmentsIn(node: GradeNode): Mark[] {
  return node.kind === "subject"
    ? node.assessments
    : node.children.flatMap(assessmentsIn);
}

/** What goes with a node when it is deleted. */
export function countContents(node: GradeNode) {
  const below = descendants(node);
  const count = (kind: Branch["kind"]) =>
    below.filter((child) => child.kind === kind).length;
  return {
    period: count("period"),
    unit: count("unit"),
    subject: count("subject"),
    assessment: assessmentsIn(node).length,
    paper: node.kind === "year" ? node.papers.length : 0,
  };
}

export function countImagined(profile: Profile): number {
  return [...assessmentsIn(profile), ...profile.papers].filter(
    (mark) => mark.imaginedGrade !== null,
  ).length;
}

/** Maps a list, and gives the same list back if no item changed. */
export function mapShared<Item>(
  items: Item[],
  change: (item: Item) => Item,
): Item[] {
  const next = items.map(change);
  return next.some((item, index) => item !== items[index]) ? next : items;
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

/** Changes one node, copying only what is above it. A path that leads nowhere changes nothing. */
export function changeAt<Node extends GradeNode>(
  node: Node,
  path: NodePath,
  change: (target: GradeNode) => GradeNode,
): Node {
  if (path.length === 0) return change(node) as Node;
  if (node.kind === "subject") return node;
  const index = node.children.findIndex(({ id }) => id === path[0]);
  const child = node.children[index];
  if (child === undefined) return node;
  const changed = changeAt(child, path.slice(1), change);
  if (changed === child) return node;
  const children = node.children.slice();
  children[index] = changed;
  return { ...node, children };
}
