// What each level is called, and the results at the top.
import {
  evaluate,
  examOf,
  hasAverage,
  hasExam,
  standingOf,
  type Verdict,
} from "@/engine";
import type {
  Branch,
  BranchLevel,
  GradeNode,
  Level,
  Profile,
} from "@/types/gradebook";
import { systemOf } from "./systems";

/** For a new one. Where the system has each pass alone, a unit is a course. */
export function branchLevel(
  kind: Branch["kind"],
  profile: Profile,
): BranchLevel {
  const isUniversity = profile.type === "university";
  if (kind === "period") return isUniversity ? "semester" : "term";
  if (kind === "subject") return isUniversity ? "unitSubject" : "subject";
  return systemOf(profile).rules.compensateUnits ? "unit" : "course";
}

export function levelOf(branch: Branch, profile: Profile): BranchLevel;
export function levelOf(node: GradeNode | Verdict, profile: Profile): Level;
export function levelOf(node: GradeNode | Verdict, profile: Profile): Level {
  if ("node" in node) return levelOf(node.node, profile);
  if (node.kind === "exam" || node.kind === "yearly") return node.kind;
  if (node.kind === "year")
    return profile.type === "university" ? "universityYear" : "schoolYear";
  return node.kind === "unit" && node.children.length > 0
    ? "unit"
    : branchLevel(node.kind, profile);
}

/** The year's result and the exam's, where they have one, for a profile that is not the one in view. */
export function topResults(profile: Profile, showImagined: boolean) {
  const evaluation = evaluate(profile, showImagined);
  return [evaluation.year, ...(hasExam(profile) ? [examOf(evaluation)] : [])]
    .filter(hasAverage)
    .map((verdict) => ({
      level: levelOf(verdict, profile),
      average: verdict.tally.average,
      standing: standingOf(verdict, evaluation),
    }));
}
