// Groups in a subject: their form, and giving them to one subject or to several.
import { groupOf, overallOf } from "@/engine";
import type {
  Group,
  Holder,
  Profile,
  Subject,
  WeightMode,
} from "@/types/gradebook";
import {
  RANGE,
  readForm,
  readName,
  requiredNumber,
  type Form,
  type Problem,
} from "./fields";
import { editHolder, inOrder, type ProfileEdit } from "./profile-edits";
import { childrenOf, mapShared, nodesDownTo, patched } from "./tree";

/** Each group's fields are under its id, and each assessment's group under that assessment's. */
export interface GroupsDraft
  extends
    Record<`${"name" | "weight" | "groupOf"} ${string}`, string>,
    Record<`excluded ${string}`, boolean> {
  ids: string[];
  isForAll: boolean;
}

export function readGroupsDraft(draft: GroupsDraft): Form<{ groups: Group[] }> {
  const groups: Group[] = [];
  const problems: [string, Problem][] = [];
  for (const id of draft.ids) {
    const form = readForm<Pick<Group, "name" | "weight">>({
      name: readName(draft[`name ${id}`] ?? ""),
      weight: requiredNumber(draft[`weight ${id}`] ?? "", RANGE.weight),
    });
    if (form.ok)
      groups.push({
        id,
        ...form.value,
        excluded: draft[`excluded ${id}`] || undefined,
      });
    else
      for (const [field, problem] of form.problems)
        problems.push([`${field} ${id}`, problem]);
  }
  return problems.length > 0
    ? { ok: false, problems }
    : { ok: true, value: { groups } };
}

function counterpart(group: Group | undefined, among: Group[] = []) {
  return (
    among.find(({ id }) => id === group?.id) ??
    among.find(({ name }) => name === group?.name)
  );
}

/**
 * An assessment goes where `movedTo` says, or stays in the group of the same id or name, or
 * else goes to the first. With no group left, the assessments stay, by their coefficients.
 */
export function setGroups(
  holderId: string,
  groups: Group[],
  weightMode: WeightMode,
  movedTo: (assessmentId: string) => string | undefined = () => undefined,
): ProfileEdit {
  return editHolder(holderId, (holder) => {
    const assessments = mapShared(holder.assessments, (assessment) => {
      const group =
        groups.find(({ id }) => id === movedTo(assessment.id)) ??
        counterpart(groupOf(assessment, holder), groups) ??
        groups[0];
      return patched(assessment, { groupId: group?.id });
    });
    // The form's switch does not know what the end of the term excluded.
    const marked = groups.map((group) => ({
      ...group,
      excluded:
        group.excluded && (counterpart(group, holder.groups)?.excluded || true),
    }));
    if (groups.length > 0) return { groups: marked, weightMode, assessments };
    return holder.groups
      ? { groups: undefined, weightMode: "coef", assessments }
      : {};
  });
}

/** Gives its groups to the other subjects. Which of them count stays each subject's own choice. */
export function giveGroups(
  holder: Holder,
  groups: Group[],
  profile: Profile,
): ProfileEdit {
  return inOrder(
    ...otherSubjects(holder, profile).map((other) => {
      const given = groups.map((group) => ({
        ...group,
        excluded: counterpart(group, other.groups)?.excluded,
      }));
      return setGroups(other.id, given, holder.weightMode);
    }),
  );
}

/** The other subjects of its period, apart from those that have an overall grade. */
export function otherSubjects(holder: Holder, profile: Profile): Subject[] {
  return nodesDownTo(profile, holder.id)
    .slice(0, 1)
    .flatMap(childrenOf)
    .flatMap((node) => [node, ...childrenOf(node)])
    .flatMap((node) =>
      node.kind === "subject" && node.id !== holder.id && !overallOf(node)
        ? node
        : [],
    );
}
