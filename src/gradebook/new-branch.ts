// What a new period, unit or subject starts with: nothing, a copy, or one grade.
import { DEFAULT_WEIGHT } from "@/constants/defaults";
import type {
  Branch,
  GradeNode,
  Group,
  Period,
  Profile,
  Subject,
} from "@/types/gradebook";
import { gradeKey, type BranchValues } from "./branch-form";
import { asAssessment, blankItem, type BranchFields } from "./profile-edits";
import { changeAll, changeItems, descendants, subjectsIn } from "./tree";

export function withoutGrades<Node extends GradeNode>(node: Node): Node {
  return changeItems(node, (item) => ({
    ...item,
    realGrade: null,
    imaginedGrade: null,
  }));
}

/** The same shape under new ids, with no grade and no date. */
function emptyCopy<Node extends Branch>(node: Node, newId: () => string): Node {
  return changeAll(withoutGrades(node), (each) =>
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

/** What a new child of `parent` can be a copy of: the last one before it that has a shape. */
export function modelFor(
  kind: Branch["kind"],
  parent: Group,
  profile: Profile,
): Period | Subject | undefined {
  if (kind === "unit") return undefined;
  if (kind === "period") {
    const periods: Period[] = profile.children;
    return periods.filter(({ children }) => children.length > 0).pop();
  }
  const all = descendants(profile);
  const before = all.slice(
    0,
    all.findIndex(({ id }) => id === parent.id),
  );
  return [
    ...before.filter((node) => node.kind === "subject"),
    ...subjectsIn(parent),
  ]
    .filter(({ assessments }) => assessments.length > 1)
    .pop();
}

export function emptyBranch(
  kind: Branch["kind"],
  id: string,
  { name, weight, coefficient = null, passThreshold = null }: BranchFields,
): Branch {
  const shared = { id, name, weight };
  if (kind === "subject") {
    return { kind, ...shared, weightMode: "coef", assessments: [] };
  }
  return kind === "unit"
    ? { kind, ...shared, coefficient, passThreshold, children: [] }
    : { kind, ...shared, children: [] };
}

export function copiedBranch(
  model: Period | Subject,
  id: string,
  values: BranchValues,
  newId: () => string,
): Branch {
  const { name, weight } = values;
  const copy = { ...emptyCopy(model, newId), id, name, weight };
  if (copy.kind === "period") return copy;
  const assessments = copy.assessments.map((assessment, index) => ({
    ...assessment,
    realGrade: values[gradeKey(index)] ?? null,
  }));
  return { ...copy, assessments };
}

interface OverallGrade {
  /** What its one assessment is called. */
  name: string;
  realGrade: number;
  maxScore: number;
}

/** Gives a new subject one assessment, and a new unit one such subject of its own name. */
export function withOverallGrade(
  branch: Branch,
  { name, realGrade, maxScore }: OverallGrade,
  newId: () => string,
): Branch {
  if (branch.kind === "period") return branch;
  const item = blankItem(newId(), name, DEFAULT_WEIGHT.assessment, maxScore);
  const assessments = [asAssessment({ ...item, realGrade })];
  if (branch.kind === "subject") return { ...branch, assessments };
  const subject: Subject = {
    kind: "subject",
    id: newId(),
    name: branch.name,
    weight: DEFAULT_WEIGHT.subject,
    weightMode: "coef",
    assessments,
  };
  return { ...branch, children: [subject] };
}
