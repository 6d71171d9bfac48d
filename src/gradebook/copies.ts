// Copies of a period, of a subject's assessments and of a whole year: their shape, and none of the results.
import { overallOf } from "@/engine";
import type {
  GradeNode,
  Period,
  Profile,
  Subject,
  Unit,
} from "@/types/gradebook";
import { editHolder, editNode, type ProfileEdit } from "./profile-edits";
import { changeSittings } from "./sitting-edits";
import { BLANK } from "./sittings";
import { changeAll, descendants, isHolder, type TreeNode } from "./tree";

/** No grade, no resit, and no mark of what did not count or is over. What had no grade to give stays out of the average. */
export function withoutResults<Node extends TreeNode>(node: Node): Node {
  return changeAll(node, (each) => {
    if (each.kind === "period")
      return { ...each, excluded: undefined, isOver: undefined };
    if (!isHolder(each)) return each;
    return {
      ...each,
      ...("name" in each && {
        excluded: each.validated || undefined,
        validated: undefined,
      }),
      resit: undefined,
      groups: each.groups?.map(({ excluded, ...group }) => group),
      assessments: (overallOf(each) ? [] : each.assessments).map(
        ({ excluded, resit, ...own }) => ({ ...own, ...BLANK }),
      ),
    };
  });
}

/** The same shape under new ids, with no date, and on the scale that the profile has now. */
export function emptyCopy<Node extends GradeNode>(
  node: Node,
  { scale, formerScales }: Profile,
  newId: () => string,
): Node {
  const blank = changeSittings(
    withoutResults(node),
    ({ date, maxScore, ...own }) => ({
      ...own,
      id: newId(),
      maxScore:
        formerScales?.includes(maxScore) && own.minimum === undefined
          ? scale
          : maxScore,
    }),
  );
  return changeAll(blank, (each) =>
    "name" in each ? { ...each, id: newId() } : each,
  );
}

/** A pupil's tests differ from term to term, unless each has its percentage. */
export function withoutTests<Node extends GradeNode>(node: Node): Node {
  return changeAll(node, (each) =>
    each.kind === "subject" && (each.groups || each.weightMode === "coef")
      ? { ...each, assessments: [] }
      : each,
  );
}

export function modelPeriod({ children }: Profile): Period | undefined {
  const periods: Period[] = children;
  return periods.filter((period) => period.children.length > 0).pop();
}

/** The last of its kind with several assessments up to the end of `parent`, or else the first after it. */
export function modelHolder(
  kind: "subject" | "unit",
  parent: GradeNode,
  profile: Profile,
): Subject | Unit | undefined {
  const all = descendants(profile);
  const end =
    all.findIndex(({ id }) => id === parent.id) + descendants(parent).length;
  const hasShape = (node: GradeNode): node is Subject | Unit =>
    node.kind === kind && node.assessments.length > 1;
  return (
    all
      .slice(0, end + 1)
      .filter(hasShape)
      .pop() ?? all.find(hasShape)
  );
}

/** Fills a period, if it is still empty, and gives it the model's weight. */
export function copyPeriod(
  id: string,
  model: Period,
  newId: () => string,
): ProfileEdit {
  return editNode(id, (node, profile) =>
    node.kind === "period" && node.children.length === 0
      ? {
          ...node,
          weight: model.weight,
          children: emptyCopy(model, profile, newId).children,
        }
      : node,
  );
}

/** Fills a subject or unit, if it is still empty. A minimum is the model's own rule, and stays there. */
export function copyAssessments(
  id: string,
  model: Subject | Unit,
  newId: () => string,
  grades: (number | null)[] = [],
): ProfileEdit {
  return editHolder(id, (holder, profile) => {
    if (holder.assessments.length > 0) return {};
    const { weightMode, groups, assessments } = emptyCopy(
      model,
      profile,
      newId,
    );
    return {
      weightMode,
      groups,
      assessments: assessments.map(({ minimum, ...own }, index) => ({
        ...own,
        realGrade: grades[index] ?? null,
      })),
    };
  });
}
