// Finding sittings, and making new ones.
import {
  assessmentsIn,
  countedIn,
  counts,
  effectiveGrade,
  isGraded,
  missingPercent,
} from "@/engine";
import type {
  Grades,
  Group,
  Holder,
  Profile,
  Sitting,
} from "@/types/gradebook";
import { isFull } from "./refusal";
import { holdersIn, type TreeNode } from "./tree";

/** A sitting, and where it is or is to go. */
export interface Located {
  sitting: Sitting;
  holder: Holder;
  /** What it is the resit of. */
  first?: Sitting | Holder;
  /** An assessment whose form suggests its name and its weight. */
  isNew?: true;
}

export const BLANK: Grades = { realGrade: null, imaginedGrade: null };

export function blankSitting(
  id: string,
  maxScore: number,
  name = "",
  weight = 1,
): Sitting {
  return { id, name, weight, maxScore, ...BLANK };
}

export function newAssessment(
  id: string,
  holder: Holder,
  { scale }: Profile,
  groupId?: string,
): Located {
  const sitting = { ...blankSitting(id, scale, id), groupId };
  return { holder, sitting, isNew: true };
}

/** The overall grade that a subject or unit with nothing under it can be given. */
export function blankOverall(
  holder: Holder,
  { scale }: Profile,
): Located | undefined {
  const isBare =
    (holder.kind === "subject" ||
      (holder.kind === "unit" && holder.children.length === 0)) &&
    holder.assessments.length === 0 &&
    !holder.groups;
  return isBare
    ? { holder, sitting: blankSitting(`${holder.id}/o`, scale) }
    : undefined;
}

export function blankResit(
  id: string,
  holder: Holder,
  first: Sitting | Holder,
  { scale }: Profile,
): Located {
  return {
    holder,
    first,
    sitting: blankSitting(id, "maxScore" in first ? first.maxScore : scale),
  };
}

export function listedIn({ kind }: Holder) {
  if (kind === "papers") return "paper";
  return kind === "continuous" ? kind : "assessment";
}

export function roleOf({ sitting, holder, first }: Located) {
  if (first) return "resit";
  return sitting.name === "" ? "overall" : listedIn(holder);
}

/** A list can fill up while a form for it is open. */
export function hasRoomFor({ sitting, holder, first }: Located): boolean {
  const { assessments } = holder;
  return (
    first !== undefined ||
    assessments.includes(sitting) ||
    !isFull(assessments, listedIn(holder))
  );
}

/** Whether a blank counts as the worst grade here: this one under a graded resit, or one under this resit. */
export function coversBlank({ sitting, holder, first }: Located): boolean {
  const isBlank = ({ realGrade }: Sitting) => realGrade === null;
  if (!first)
    return (
      isBlank(sitting) &&
      [sitting.resit, holder.resit].some((resit) => isGraded(resit, true))
    );
  if ("maxScore" in first) return isBlank(first);
  const covered = countedIn(holder);
  const isEmpty = (group: Group) => assessmentsIn(group, holder).length === 0;
  return (
    holder.groups?.filter(counts).some(isEmpty) ||
    covered.length === 0 ||
    covered.some(isBlank) ||
    missingPercent(holder) > 0
  );
}

/** Each resit follows what is sat again. */
export function locatedIn(
  holder: Holder,
  assessments = holder.assessments,
): Located[] {
  return assessments.flatMap((sitting) => [
    { holder, sitting },
    ...resitIn(holder, sitting),
  ]);
}

export function resitIn(
  holder: Holder,
  first: Sitting | Holder = holder,
): Located[] {
  return first.resit ? [{ holder, first, sitting: first.resit }] : [];
}

export function sittingsIn(node: TreeNode): Located[] {
  return holdersIn(node).flatMap((holder) => [
    ...locatedIn(holder),
    ...resitIn(holder),
  ]);
}

/** The first holder with such a sitting. Quicker than listing them all. */
function holderWith(node: TreeNode, isWanted: (sitting: Sitting) => boolean) {
  const has = (sitting?: Sitting): boolean =>
    sitting !== undefined && (isWanted(sitting) || has(sitting.resit));
  return holdersIn(node).find(
    ({ assessments, resit }) => assessments.some(has) || has(resit),
  );
}

export function findHolder(profile: Profile, id: string): Holder | undefined {
  return holdersIn(profile).find((holder) => holder.id === id);
}

export function findSitting(profile: Profile, id: string): Located | undefined {
  const holder = holderWith(profile, (sitting) => sitting.id === id);
  return holder && sittingsIn(holder).find(({ sitting }) => sitting.id === id);
}

export function hasGrades(node: TreeNode): boolean {
  return (
    holderWith(node, (sitting) => effectiveGrade(sitting, true) !== null) !==
    undefined
  );
}

export function hasImagined(node: TreeNode): boolean {
  return (
    holderWith(node, ({ imaginedGrade }) => imaginedGrade !== null) !==
    undefined
  );
}

/** For sorting: the dated ones first, by their day. The others keep their order. */
export function byDate({ date: a = "~" }: Sitting, { date: b = "~" }: Sitting) {
  return Number(a > b) - Number(a < b);
}
