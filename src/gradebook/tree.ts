import type {
  Branch,
  BranchLevel,
  GradeNode,
  Group,
  Level,
  GradedItem,
  NodePath,
  Profile,
  ProfileType,
  Score,
  Sitting,
  Subject,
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
  if (node.kind === "subject") return [];
  const children: Branch[] = node.children;
  return children.flatMap((child) => [child, ...descendants(child)]);
}

export function subjectsIn(node: GradeNode): Subject[] {
  return [node, ...descendants(node)].filter((each) => each.kind === "subject");
}

const assessmentsIn = (node: GradeNode) =>
  subjectsIn(node).flatMap(({ assessments }) => assessments);

export function itemsIn(profile: Profile): GradedItem[] {
  return [...assessmentsIn(profile), ...profile.continuous, ...profile.papers];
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
    continuous: node.kind === "year" ? node.continuous.length : 0,
  };
}

/** The nodes from a period down to the one at `path`, as far as they exist. */
export function nodesAlong(profile: Profile, path: NodePath): Branch[] {
  const along: Branch[] = [];
  for (const id of path) {
    const parent: GradeNode = along[along.length - 1] ?? profile;
    const children: Branch[] = parent.kind === "subject" ? [] : parent.children;
    const next = children.find((child) => child.id === id);
    if (!next) break;
    along.push(next);
  }
  return along;
}

/** A subject with no assessment, or a unit with no subject. It can have an overall grade. */
export function isBare(node: GradeNode): boolean {
  if (node.kind === "subject") return node.assessments.length === 0;
  return node.kind === "unit" && node.children.length === 0;
}

const isImagined = (sitting?: Sitting & { resit?: Sitting }): boolean =>
  sitting !== undefined &&
  (sitting.imaginedGrade !== null || isImagined(sitting.resit));

export function hasImagined(node: GradeNode): boolean {
  if (node.kind === "period") return node.children.some(hasImagined);
  if (node.kind === "year") {
    return (
      [...node.papers, ...node.continuous].some(isImagined) ||
      node.children.some(hasImagined)
    );
  }
  return (
    isImagined(node.overall) ||
    isImagined(node.resit) ||
    (node.kind === "unit"
      ? node.children.some(hasImagined)
      : node.assessments.some(isImagined))
  );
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
  const children: Branch[] = node.children.slice();
  const index = children.findIndex(({ id }) => id === path[0]);
  const child = children[index];
  if (child === undefined) return node;
  const changed = changeAt(child, path.slice(1), change);
  if (changed === child) return node;
  children[index] = changed;
  return { ...node, children };
}

/** Changes every node of a tree, and keeps those that come out the same. */
export function changeAll<Node extends GradeNode>(
  node: Node,
  change: (target: GradeNode) => GradeNode,
): Node {
  const changed = change(node);
  if (changed.kind === "subject") return changed as Node;
  const children = mapShared<Branch>(changed.children, (child) =>
    changeAll(child, change),
  );
  return withChildren(changed, children) as Node;
}

/** `children` are of the kind that the group holds. Storage refuses any other. */
export function withChildren(group: Group, children: Branch[]): Group {
  return patched<{ children: Branch[] }>(group, { children }) as Group;
}

/** Changes every assessment and exam item, and keeps those that come out the same. */
export function changeItems<Node extends GradeNode>(
  node: Node,
  change: <Item extends GradedItem>(item: Item) => Item,
): Node {
  return changeAll(node, (each) => {
    if (each.kind === "subject") {
      return patched(each, {
        assessments: mapShared(each.assessments, change),
      });
    }
    if (each.kind !== "year") return each;
    return patched(each, {
      papers: mapShared(each.papers, change),
      continuous: mapShared(each.continuous, change),
    });
  });
}

/** Changes all that has a maximum of its own: items, overall grades, and the resits of a whole subject or unit. */
export function changeScores<Node extends GradeNode>(
  node: Node,
  change: <Kind extends Score>(score: Kind) => Kind,
): Node {
  return changeAll(changeItems(node, change), (each) =>
    each.kind === "subject" || each.kind === "unit"
      ? patched(each, {
          overall: each.overall && change(each.overall),
          resit: each.resit && change(each.resit),
        })
      : each,
  );
}
