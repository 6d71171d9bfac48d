import { missingPercent, rescale, totalWeight } from "@/engine";
import type {
  Assessment,
  Branch,
  GradeNode,
  Mark,
  NodePath,
  Profile,
  RuleSet,
  Subject,
  WeightMode,
} from "@/types/gradebook";
import { Refusal, isFull, type Countable } from "./refusal";
import { changeAt, mapShared, patched } from "./tree";

export type ProfileEdit = (profile: Profile) => Profile;

export interface BranchFields {
  name: string;
  weight: number;
  /** Units only. */
  passThreshold?: number | null;
}

/** Adds an item or updates the one with its id, so that saving twice adds one. */
function put<Item extends { id: string }>(
  items: Item[],
  added: Item,
  kind: Countable,
  fields: Partial<Item> = added,
): Item[] {
  if (items.some(({ id }) => id === added.id)) {
    return mapShared(items, (item) =>
      item.id === added.id ? patched(item, fields) : item,
    );
  }
  if (isFull(items, kind)) throw new Refusal(kind);
  return [...items, added];
}

function without<Item extends { id: string }>(items: Item[], id: string) {
  const kept = items.filter((item) => item.id !== id);
  return kept.length === items.length ? items : kept;
}

function editChildren(
  path: NodePath,
  change: (children: Branch[]) => Branch[],
): ProfileEdit {
  return (profile) =>
    changeAt(profile, path, (node) =>
      node.kind === "subject"
        ? node
        : patched(node, { children: change(node.children) }),
    );
}

function editSubject(
  path: NodePath,
  change: (subject: Subject) => Partial<Subject>,
): ProfileEdit {
  return (profile) =>
    changeAt(profile, path, (node) =>
      node.kind === "subject" ? patched(node, change(node)) : node,
    );
}

function newBranch(
  kind: Branch["kind"],
  id: string,
  { name, weight, passThreshold = null }: BranchFields,
): Branch {
  if (kind === "subject") {
    return { kind, id, name, weight, weightMode: "coef", assessments: [] };
  }
  return kind === "unit"
    ? { kind, id, name, weight, passThreshold, children: [] }
    : { kind, id, name, weight, children: [] };
}

export function putBranch(
  parent: NodePath,
  kind: Branch["kind"],
  id: string,
  fields: BranchFields,
): ProfileEdit {
  return editChildren(parent, (children) =>
    put(children, newBranch(kind, id, fields), kind, fields),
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

export function putAssessment(
  subject: NodePath,
  assessment: Assessment,
): ProfileEdit {
  return editSubject(subject, ({ assessments }) => ({
    assessments: put(assessments, assessment, "assessment"),
  }));
}

/** Adds what is missing from 100 % as an assessment still to come. With nothing missing, adds none. */
export function addMissingPercent(
  subject: NodePath,
  id: string,
  name: string,
): ProfileEdit {
  return (profile) =>
    editSubject(subject, ({ assessments }) => {
      const weight = missingPercent(totalWeight(assessments));
      if (weight <= 0) return {};
      const toCome = {
        id,
        name,
        weight,
        maxScore: profile.scale,
        realGrade: null,
        imaginedGrade: null,
        date: null,
      };
      return { assessments: put(assessments, toCome, "assessment") };
    })(profile);
}

export function removeAssessment(subject: NodePath, id: string): ProfileEdit {
  return editSubject(subject, ({ assessments }) => ({
    assessments: without(assessments, id),
  }));
}

export function putPaper(paper: Mark): ProfileEdit {
  return (profile) =>
    patched(profile, { papers: put(profile.papers, paper, "paper") });
}

export function removePaper(id: string): ProfileEdit {
  return (profile) => patched(profile, { papers: without(profile.papers, id) });
}

export function rename(name: string): ProfileEdit {
  return (profile) => patched(profile, { name });
}

/** Changes every node of a tree, and keeps those that come out the same. */
function changeAll<Node extends GradeNode>(
  node: Node,
  change: (target: GradeNode) => GradeNode,
): Node {
  const changed = change(node);
  if (changed.kind === "subject") return changed as Node;
  const children = mapShared(changed.children, (child) =>
    changeAll(child, change),
  );
  return patched(changed, { children }) as Node;
}

/** Clears the imagined grade of one assessment or paper, or with no id, of them all. */
export function clearImagined(id?: string): ProfileEdit {
  const clear = <Item extends Mark>(marks: Item[]) =>
    mapShared(marks, (mark) =>
      mark.imaginedGrade !== null && (id === undefined || mark.id === id)
        ? { ...mark, imaginedGrade: null }
        : mark,
    );
  return (profile) =>
    changeAll(patched(profile, { papers: clear(profile.papers) }), (node) =>
      node.kind === "subject"
        ? patched(node, { assessments: clear(node.assessments) })
        : node,
    );
}

/** `rules` are on the new scale already. The units' own thresholds follow it here. */
export function setRules(scale: number, rules: RuleSet): ProfileEdit {
  return (profile) =>
    changeAll(
      patched(profile, { scale, rules: patched(profile.rules, rules) }),
      (node) =>
        node.kind === "unit" && node.passThreshold !== null
          ? patched(node, {
              passThreshold: rescale(node.passThreshold, profile.scale, scale),
            })
          : node,
    );
}
