// All that a change of scale does: to thresholds, to units' own, and to maxima.
import { effectiveGrade, rescale, scaleOf, type Scale } from "@/engine";
import type { GradedItem, Grading, Period, Profile } from "@/types/gradebook";
import { isGrade, type Problem } from "./fields";
import type { ProfileEdit } from "./profile-edits";
import {
  changeAll,
  changeItems,
  descendants,
  itemsIn,
  patched,
  subjectsIn,
} from "./tree";

export function isSameScale(a: Scale, b: Scale): boolean {
  return a.max === b.max && a.lowerIsBetter === b.lowerIsBetter;
}

/** A threshold on another scale. Null where one runs the other way, and it means nothing there. */
export function followScale(
  threshold: number | null,
  from: Scale,
  to: Scale,
): number | null {
  if (threshold === null || from.lowerIsBetter !== to.lowerIsBetter)
    return null;
  return to.lowerIsBetter ? threshold : rescale(threshold, from.max, to.max);
}

export interface UnitThreshold {
  id: string;
  name: string;
  before: number;
  after: number | null;
}

/** The units' own thresholds, as they are and as they would be on another scale. */
export function unitThresholds(profile: Profile, to: Scale): UnitThreshold[] {
  return descendants(profile).flatMap((node) => {
    if (node.kind !== "unit" || node.passThreshold === null) return [];
    const { id, name, passThreshold: before } = node;
    return {
      id,
      name,
      before,
      after: followScale(before, scaleOf(profile), to),
    };
  });
}

function numbersOf(item: GradedItem & { minimum?: number | null }): number[] {
  return [item.realGrade, item.imaginedGrade, item.minimum].filter(
    (value) => typeof value === "number",
  );
}

/** It has no grade and no minimum, so its maximum can change at no cost. */
export function isBlank(item: GradedItem): boolean {
  return numbersOf(item).length === 0;
}

export function hasGrades(profile: Profile): boolean {
  return itemsIn(profile).some((item) => effectiveGrade(item, true) !== null);
}

/** Grades cannot be converted to or from a scale where lower is better. */
export function canConvert(from: Scale, to: Scale): boolean {
  return !from.lowerIsBetter && !to.lowerIsBetter;
}

/**
 * The maximum that grades were typed under by mistake. That is the old scale,
 * unless an earlier conversion has left them all out of another.
 */
export function mistakenMaximum(
  profile: Profile,
  to: Scale,
): number | undefined {
  const counts = new Map<number, number>();
  for (const item of itemsIn(profile)) {
    const { maxScore } = item;
    if (isBlank(item) || maxScore === to.max) continue;
    counts.set(maxScore, (counts.get(maxScore) ?? 0) + 1);
  }
  if (counts.has(profile.scale)) return profile.scale;
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0];
}

/** Which items take the new scale as their maximum, with their numbers as typed. */
function takesNewScale(profile: Profile, to: Scale, keepsNumbers: boolean) {
  const from = scaleOf(profile);
  const isRescaled = !isSameScale(from, to);
  if (!canConvert(from, to)) return isRescaled ? () => true : null;
  if (keepsNumbers) {
    const maxima = [from.max, mistakenMaximum(profile, to)];
    return ({ maxScore }: GradedItem) =>
      maxScore !== to.max && maxima.includes(maxScore);
  }
  return isRescaled && !hasGrades(profile)
    ? (item: GradedItem) => item.maxScore === from.max && isBlank(item)
    : null;
}

/** The first number that would not fit the new scale, by name. */
export function misfit(
  profile: Profile,
  to: Scale,
  keepsNumbers: boolean,
): Problem | null {
  const isMoved = takesNewScale(profile, to, keepsNumbers);
  if (!isMoved) return null;
  const periods: Period[] = profile.children;
  const lists = [
    ...periods.flatMap((period) =>
      subjectsIn(period).map(({ name, assessments }) => ({
        above: periods.length > 1 ? [period.name, name] : [name],
        items: assessments,
      })),
    ),
    { above: [], items: [...profile.continuous, ...profile.papers] },
  ];
  const fits = isGrade(to);
  for (const { above, items } of lists) {
    for (const item of items.filter(isMoved)) {
      const grade = numbersOf(item).find((value) => fits(value) !== null);
      if (grade === undefined) continue;
      const names = [...above, item.name];
      return { code: "misfit", names, grade, limit: to.max };
    }
  }
  return null;
}

/** The rules in `grading` are on its scale already. All else follows that scale here. */
export function setGrading(
  grading: Grading,
  keepsNumbers = false,
): ProfileEdit {
  return (profile) => {
    const [from, to] = [scaleOf(profile), scaleOf(grading)];
    const rules = patched(profile.rules, grading.rules);
    const regraded = patched(profile, { scale: grading.scale, rules });
    if (isSameScale(from, to) && !keepsNumbers) return regraded;

    const followed = changeAll(regraded, (node) =>
      node.kind === "unit"
        ? patched(node, {
            passThreshold: followScale(node.passThreshold, from, to),
          })
        : node,
    );
    const isMoved = takesNewScale(profile, to, keepsNumbers);
    return changeItems(followed, (item) =>
      isMoved?.(item) ? { ...item, maxScore: to.max } : item,
    );
  };
}
