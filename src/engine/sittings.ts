// What a holder's sittings are, before any arithmetic.
import type { Grades, Group, Holder, Listed, Sitting } from "@/types/gradebook";

/** The grade that counts. Zero is a grade, and null is none. */
export function effectiveGrade(
  grades: Grades,
  showImagined: boolean,
): number | null {
  return showImagined
    ? (grades.imaginedGrade ?? grades.realGrade)
    : grades.realGrade;
}

export function isSimulated(grades: Grades, showImagined: boolean): boolean {
  return showImagined && grades.imaginedGrade !== null;
}

/** It has a grade, or its resit has. */
export function isGraded(
  sitting: Sitting | undefined,
  showImagined: boolean,
): boolean {
  return (
    sitting !== undefined &&
    (effectiveGrade(sitting, showImagined) !== null ||
      isGraded(sitting.resit, showImagined))
  );
}

/** Under "Real only", an imagined resit is not there. */
export function resitOf({ resit }: Sitting | Holder, showImagined: boolean) {
  return showImagined || !resit?.isImagined ? resit : undefined;
}

/** A grade that stands alone for the whole subject or unit. */
export function overallOf({ assessments }: Holder): Sitting | undefined {
  return assessments[0]?.name === "" ? assessments[0] : undefined;
}

export function groupOf(
  { groupId }: Pick<Sitting, "groupId">,
  { groups }: Pick<Holder, "groups">,
) {
  return groups?.find(({ id }) => id === groupId) ?? groups?.[0];
}

/** All of them, where there are no groups. */
export function assessmentsIn(group: Group | undefined, holder: Holder) {
  return holder.assessments.filter((each) => groupOf(each, holder) === group);
}

export const counts = ({ excluded }: Listed) => !excluded;

/** It is not excluded, nor in a group that is. */
export const countsIn = (sitting: Sitting, holder: Holder) =>
  counts(sitting) && !groupOf(sitting, holder)?.excluded;

export function countedIn(holder: Holder): Sitting[] {
  return holder.assessments.filter((each) => countsIn(each, holder));
}
