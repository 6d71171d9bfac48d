import { missingPercent } from "@/engine";
import type {
  Assessment,
  Branch,
  ExamList,
  GradedItem,
  NodePath,
  Profile,
  RuleSet,
  Subject,
  Unit,
  WeightMode,
} from "@/types/gradebook";
import { proportionsAsPercent } from "./percent-weights";
import { Refusal, isFull, type Countable } from "./refusal";
import {
  changeAt,
  changeItems,
  mapShared,
  patched,
  withChildren,
} from "./tree";

export type ProfileEdit = (profile: Profile) => Profile;

export type BranchFields = Pick<Branch, "name" | "weight"> &
  Partial<Pick<Unit, "coefficient" | "passThreshold">>;

/**
 * Adds an item, or changes the one with its id, so that saving twice adds one.
 * An editor passes only what was typed as `changes`, so it undoes no other write.
 */
function put<Item extends { id: string }>(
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
        : withChildren(node, change(node.children)),
    );
}

function editSubject(
  path: NodePath,
  change: (subject: Subject, profile: Profile) => Partial<Subject>,
): ProfileEdit {
  return (profile) =>
    changeAt(profile, path, (node) =>
      node.kind === "subject" ? patched(node, change(node, profile)) : node,
    );
}

export function blankItem(
  id: string,
  name: string,
  weight: number,
  maxScore: number,
): GradedItem {
  return { id, name, weight, maxScore, realGrade: null, imaginedGrade: null };
}

export function asAssessment(item: GradedItem): Assessment {
  return { date: null, minimum: null, ...item };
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

export function putAssessment(
  subject: NodePath,
  assessment: Assessment,
  changes: Partial<Assessment> = assessment,
): ProfileEdit {
  return editSubject(subject, ({ assessments }) => ({
    assessments: put(assessments, assessment, "assessment", changes),
  }));
}

/** Adds what is missing from 100 % as an assessment still to come. With nothing missing, adds none. */
export function addMissingPercent(
  path: NodePath,
  id: string,
  name: string,
): ProfileEdit {
  return editSubject(path, (subject, { scale }) => {
    const weight = missingPercent(subject);
    if (weight === 0) return {};
    const toCome = asAssessment(blankItem(id, name, weight, scale));
    return { assessments: put(subject.assessments, toCome, "assessment", {}) };
  });
}

export function weighInProportion(path: NodePath): ProfileEdit {
  return editSubject(path, ({ assessments }) => {
    const weights = proportionsAsPercent(assessments);
    if (!weights) return {};
    return {
      assessments: assessments.map((assessment, index) =>
        patched(assessment, { weight: weights[index] }),
      ),
    };
  });
}

export function removeAssessment(subject: NodePath, id: string): ProfileEdit {
  return editSubject(subject, ({ assessments }) => ({
    assessments: without(assessments, id),
  }));
}

export const EXAM_ITEM_KIND = {
  papers: "paper",
  continuous: "continuous",
} as const satisfies Record<ExamList, Countable>;

export function putExamItem(
  list: ExamList,
  item: GradedItem,
  changes: Partial<GradedItem> = item,
): ProfileEdit {
  return (profile) =>
    patched(profile, {
      [list]: put(profile[list], item, EXAM_ITEM_KIND[list], changes),
    });
}

export function removeExamItem(list: ExamList, id: string): ProfileEdit {
  return (profile) => patched(profile, { [list]: without(profile[list], id) });
}

/** For rules that leave the scale as it is. */
export function changeRules(changes: Partial<RuleSet>): ProfileEdit {
  return (profile) =>
    patched(profile, { rules: patched(profile.rules, changes) });
}

export function rename(name: string): ProfileEdit {
  return (profile) => patched(profile, { name });
}

/** Clears the imagined grade of one item, or with no id, of them all. */
export function clearImagined(id?: string): ProfileEdit {
  return (profile) =>
    changeItems(profile, (item) =>
      item.imaginedGrade !== null && (id === undefined || item.id === id)
        ? { ...item, imaginedGrade: null }
        : item,
    );
}
