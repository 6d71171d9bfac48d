// The levels that a grade counts in, and what saving it did to them.
import {
  evaluate,
  evaluateExam,
  hasExam,
  standingOf,
  verdictsAt,
  type Evaluation,
  type Exact,
  type Standing,
} from "@/engine";
import type { Level, Place, Profile } from "@/types/gradebook";
import { levelOf, nodesAlong } from "./tree";

export interface NamedLevel {
  level: Level | "exam";
  /** None for the year and the exam. */
  name: string | null;
}

/** The level of the verdict at `index` of `verdictsAt`. */
export function levelAt(
  profile: Profile,
  place: Place,
  index: number,
): NamedLevel {
  const node =
    typeof place !== "string" &&
    [profile, ...nodesAlong(profile, place)][place.length - index];
  if (!node) return { level: "exam", name: null };
  return {
    level: levelOf(node.kind, profile.type),
    name: node.kind === "year" ? null : node.name,
  };
}

/** The year's result and the exam's, where they have one, for a profile that may not be saved. */
export function topResults(profile: Profile, showImagined: boolean) {
  const evaluation = evaluate(profile, showImagined);
  const verdicts = [
    evaluation.year,
    ...(hasExam(profile) ? [evaluateExam(evaluation)] : []),
  ];
  return verdicts.flatMap((verdict, index) => {
    const { average } = verdict.tally;
    const { level } = levelAt(profile, [], index);
    return average
      ? { level, average, standing: standingOf(verdict, evaluation) }
      : [];
  });
}

export interface LevelChange extends NamedLevel {
  standing: Standing;
  before: Exact | null;
  after: Exact | null;
}

/** The nearest level, the year and the exam, and any between them whose status has changed. */
export function levelChanges(
  before: Evaluation,
  after: Evaluation,
  place: Place,
): LevelChange[] {
  const earlier = verdictsAt(before, place);
  return verdictsAt(after, place).flatMap((verdict, index) => {
    const was = earlier[index];
    const named = levelAt(after.profile, place, index);
    if (!verdict?.tally.average) return [];
    if (index > 0 && named.name !== null && was?.status === verdict.status)
      return [];
    return {
      ...named,
      standing: standingOf(verdict, after),
      before: was?.tally.average ?? null,
      after: verdict.tally.average,
    };
  });
}
