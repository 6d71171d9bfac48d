// Copies of a period, of a subject's assessments and of a whole year: their shape, and nothing of how she did.
import { MAX_COUNT } from "@/constants/limits";
import type {
  Branch,
  GradeNode,
  NodePath,
  Period,
  Profile,
  Subject,
} from "@/types/gradebook";
import { editSubject, type ProfileEdit } from "./profile-edits";
import { BLANK } from "./sittings";
import {
  changeAll,
  changeAt,
  changeItems,
  descendants,
  subjectsIn,
  withChildren,
} from "./tree";

const HER_OWN = ["overall", "resit", "excluded", "validated", "isOver"];

function shapeOf<Thing extends object>(thing: Thing): Thing {
  return Object.fromEntries(
    Object.entries(thing).filter(([key]) => !HER_OWN.includes(key)),
  ) as Thing;
}

/** No grade, no resit, and no mark of what did not count or is over. */
export function withoutResults<Node extends GradeNode>(node: Node): Node {
  return changeAll(
    changeItems(node, (item) => ({ ...shapeOf(item), ...BLANK })),
    shapeOf,
  );
}

/** The same shape under new ids, with no date. */
function emptyCopy<Node extends Branch>(node: Node, newId: () => string): Node {
  return changeAll(withoutResults(node), (each) =>
    each.kind === "subject"
      ? {
          ...each,
          id: newId(),
          assessments: each.assessments.map((assessment) => ({
            ...assessment,
            id: newId(),
            date: null,
          })),
        }
      : { ...each, id: newId() },
  );
}

export function modelPeriod({ children }: Profile): Period | undefined {
  const periods: Period[] = children;
  return periods.filter((period) => period.children.length > 0).pop();
}

/** The last subject with several assessments up to the end of `parent`, or else the first after it. */
export function modelSubject(
  parent: GradeNode,
  profile: Profile,
): Subject | undefined {
  const all = descendants(profile);
  const end =
    all.findIndex(({ id }) => id === parent.id) + descendants(parent).length;
  const hasShape = (node: Branch): node is Subject =>
    node.kind === "subject" && node.assessments.length > 1;
  return (
    all
      .slice(0, end + 1)
      .filter(hasShape)
      .pop() ?? subjectsIn(profile).find(hasShape)
  );
}

/** A pupil's tests that she never named are those that she happened to have, and no plan for the next term. */
export function withoutPastTests(
  term: Period,
  unnamed: (position: number) => string,
): Period {
  const names = new Set(
    Array.from({ length: MAX_COUNT.assessment }, (_, index) =>
      unnamed(index + 1),
    ),
  );
  return changeAll(term, (node) =>
    node.kind === "subject" && node.weightMode === "coef"
      ? {
          ...node,
          assessments: node.assessments.filter(({ name }) => !names.has(name)),
        }
      : node,
  );
}

/** Fills the period at `path`, if it is still empty. */
export function copyPeriod(
  path: NodePath,
  model: Period,
  newId: () => string,
): ProfileEdit {
  return (profile) =>
    changeAt(profile, path, (node) =>
      node.kind === "period" && node.children.length === 0
        ? withChildren(node, emptyCopy(model, newId).children)
        : node,
    );
}

/** Fills the subject at `path`, if it is still empty. A minimum is the model's own rule, and stays there. */
export function copyAssessments(
  path: NodePath,
  model: Subject,
  gradeAt: (index: number) => number | null,
  newId: () => string,
): ProfileEdit {
  return editSubject(path, ({ assessments }) =>
    assessments.length > 0
      ? {}
      : {
          weightMode: model.weightMode,
          assessments: emptyCopy(model, newId).assessments.map(
            ({ minimum, ...assessment }, index) => ({
              ...assessment,
              realGrade: gradeAt(index),
            }),
          ),
        },
  );
}
