// Edits to assessments and to the items of the exam.
import { missingPercent } from "@/engine";
import type {
  Assessment,
  GradedItem,
  NodePath,
  Place,
} from "@/types/gradebook";
import { proportionsAsPercent } from "./percent-weights";
import { editSubject, put, without, type ProfileEdit } from "./profile-edits";
import { patched } from "./tree";

export function kindAt(place: Place) {
  if (typeof place !== "string") return "assessment";
  return place === "papers" ? "paper" : "continuous";
}

export function blankItem(
  id: string,
  name: string,
  weight: number,
  maxScore: number,
): GradedItem {
  return { id, name, weight, maxScore, realGrade: null, imaginedGrade: null };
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

/** An item of the exam takes neither a date nor a minimum. */
export function putItem(
  place: Place,
  item: Assessment,
  changes: Partial<Assessment> = item,
): ProfileEdit {
  if (typeof place !== "string") return putAssessment(place, item, changes);
  const { date: _date, minimum: _minimum, ...added } = item;
  const { date, minimum, ...changed } = changes;
  return (profile) =>
    patched(profile, {
      [place]: put(profile[place], added, kindAt(place), changed),
    });
}

export function removeItem(place: Place, id: string): ProfileEdit {
  return typeof place === "string"
    ? (profile) => patched(profile, { [place]: without(profile[place], id) })
    : editSubject(place, ({ assessments }) => ({
        assessments: without(assessments, id),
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
    const toCome = { ...blankItem(id, name, weight, scale), date: null };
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
