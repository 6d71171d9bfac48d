// What "Add a grade" lists, and what the student must add before there is anything.
import {
  countedIn,
  currentPeriod,
  goesToResits,
  hasExam,
  holderToResit,
  isFail,
  isGraded,
  isRow,
  isToAdd,
  levelOf,
  resultsUnder,
  type Evaluation,
} from "@/engine";
import type {
  Holder,
  Parent,
  Period,
  Profile,
  Subject,
  Unit,
} from "@/types/gradebook";
import {
  blankOverall,
  byDate,
  locatedIn,
  resitIn,
  type Located,
} from "./sittings";
import { isHolder } from "./tree";

/** What counts and has no real grade. A graded resit says that what it covers is over. */
function awaitedIn(holder: Holder, profile: Profile): Located[] {
  // At university a bare subject or unit awaits its overall grade. A pupil's awaits its tests.
  const overall =
    profile.type === "university" && blankOverall(holder, profile);
  return [
    ...(overall ? [overall] : locatedIn(holder, countedIn(holder))),
    ...resitIn(holder),
  ].filter(
    ({ sitting, first }) =>
      !isGraded(sitting, false) && (first || !isGraded(holder.resit, false)),
  );
}

export interface ToGrade {
  /** None for the exam. */
  period: Period | null;
  toCome: Located[];
  /** Those that can take a grade that was not planned. */
  holders: (Subject | Unit)[];
}

/** Earlier periods that still wait for a grade, the current one and those after it, the exam, then the rest from the latest. */
export function listsToGrade({ profile, year }: Evaluation): ToGrade[] {
  const toComeIn = (holders: Holder[]) =>
    holders
      .flatMap((holder) => awaitedIn(holder, profile))
      .sort((a, b) => byDate(a.sitting, b.sitting));
  const periods = year.children.flatMap((result) => {
    const { node: period } = result;
    const rows = resultsUnder(result)
      .filter(isRow)
      .flatMap(({ node }) => (isHolder(node) ? node : []));
    const holders = rows.filter(
      (row) => levelOf(row, profile) !== "unit" || !blankOverall(row, profile),
    );
    return period.kind === "period" && !isToAdd(period)
      ? { period, toCome: toComeIn(rows), holders }
      : [];
  });
  const current = currentPeriod(profile);
  const from = periods.findIndex(({ period }) => period === current);
  const past = periods.filter(
    ({ period, toCome }, index) =>
      (index < from || period.isOver) && toCome.length === 0,
  );
  const exam = hasExam(profile) ? [profile.papers, profile.continuous] : [];
  return [
    ...periods.filter((each) => !past.includes(each)),
    { period: null, toCome: toComeIn(exam), holders: [] },
    ...past.reverse(),
  ].filter(({ toCome, holders }) => toCome.length + holders.length > 0);
}

export function hasAnythingToGrade(evaluation: Evaluation): boolean {
  return listsToGrade(evaluation).length > 0 || goesToResits(evaluation);
}

/** What is finished and failed, and can be sat again as a whole. */
export function toResit(evaluation: Evaluation) {
  return [...evaluation.yearly, ...resultsUnder(evaluation.year)].flatMap(
    (verdict) => {
      const holder = isFail(verdict) && holderToResit(verdict, evaluation);
      return holder ? { verdict, holder } : [];
    },
  );
}

/** What needs a period, a unit or a subject before its next grade has anywhere to go. */
export function nextToFill(profile: Profile): Parent | undefined {
  const period = currentPeriod(profile);
  if (
    !period ||
    (period.isOver && profile.children.length < profile.rules.usualPeriods)
  )
    return profile;
  const [first] = period.children;
  if (!first) return period;
  const areAllBare = period.children.every(
    (child) =>
      levelOf(child, profile) === "unit" && blankOverall(child, profile),
  );
  return areAllBare && first.kind === "unit" ? first : undefined;
}
