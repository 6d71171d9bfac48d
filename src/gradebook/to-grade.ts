// What "Add a grade" lists, and what the student must add before there is anything.
import {
  countedIn,
  counts,
  currentPeriod,
  goesToResits,
  hasExam,
  holderToResit,
  isFail,
  isGraded,
  isRow,
  isToAdd,
  levelOf,
  madeUpBy,
  missingPercent,
  resultsUnder,
  weighedIn,
  type Evaluation,
  type NodeResult,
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
import { isEmpty, isHolder } from "./tree";

/** What counts and has no real grade. A graded resit says that what it covers is over. */
function awaitedIn(
  holder: Holder,
  { profile, showImagined }: Evaluation,
): Located[] {
  // At university a bare subject or unit awaits its overall grade. A pupil's awaits its tests.
  const overall =
    profile.type === "university" && blankOverall(holder, profile);
  return [
    ...(overall ? [overall] : locatedIn(holder, countedIn(holder))),
    ...resitIn(holder),
  ].filter(
    ({ sitting, first }) =>
      !isGraded(sitting, false) &&
      (showImagined || !sitting.isImagined) &&
      (first || !isGraded(holder.resit, false)),
  );
}

/** Percentages that are all handed out leave no room, and a bare unit waits for its subjects. */
function takesUnplanned(row: Subject | Unit, profile: Profile): boolean {
  const isAllPlanned =
    row.weightMode === "percent" &&
    !row.groups &&
    weighedIn(row).length > 0 &&
    missingPercent(row) === 0;
  return !isAllPlanned && !isBareUnit(row, profile);
}

const isBareUnit = (row: Subject | Unit, profile: Profile) =>
  levelOf(row, profile) === "unit" && blankOverall(row, profile) !== undefined;

const rowsUnder = (result: NodeResult) =>
  resultsUnder(result)
    .filter(isRow)
    .flatMap(({ node }) => (isHolder(node) ? node : []));

const examLists = (profile: Profile) =>
  hasExam(profile) ? [profile.papers, profile.continuous] : [];

export interface ToGrade {
  /** None for the exam. */
  period: Period | null;
  toCome: Located[];
  /** Those that can take a grade that was not planned. */
  holders: (Subject | Unit)[];
}

/** What earlier periods still wait for, the current one and those after it, the exam, then the earlier ones' subjects from the latest. */
export function listsToGrade(evaluation: Evaluation): ToGrade[] {
  const { profile, year } = evaluation;
  const toComeIn = (holders: Holder[]) =>
    holders
      .flatMap((holder) => awaitedIn(holder, evaluation))
      .sort((a, b) => byDate(a.sitting, b.sitting));
  const periods = year.children.flatMap((result) => {
    const { node: period } = result;
    const rows = rowsUnder(result);
    const holders = rows.filter((row) => takesUnplanned(row, profile));
    return period.kind === "period" && !isToAdd(period)
      ? { period, toCome: toComeIn(rows), holders }
      : [];
  });
  const current = currentPeriod(profile);
  const from = periods.findIndex(({ period }) => period === current);
  const past = periods.filter(
    ({ period }, index) => index < from || period.isOver,
  );
  return [
    ...periods.map((each) =>
      past.includes(each) ? { ...each, holders: [] } : each,
    ),
    { period: null, toCome: toComeIn(examLists(profile)), holders: [] },
    ...past.map((each) => ({ ...each, toCome: [] })).reverse(),
  ].filter(({ toCome, holders }) => toCome.length + holders.length > 0);
}

export function hasAnythingToGrade(evaluation: Evaluation): boolean {
  const { profile, year } = evaluation;
  const rows = rowsUnder(year);
  return (
    rows.some((row) => takesUnplanned(row, profile)) ||
    [...rows, ...examLists(profile)].some(
      (holder) => awaitedIn(holder, evaluation).length > 0,
    ) ||
    toResit(evaluation).length > 0 ||
    goesToResits(evaluation)
  );
}

/** What is finished and failed, with nothing to make up for it, and can be sat again as a whole. */
export function toResit(evaluation: Evaluation) {
  return [...evaluation.yearly, ...resultsUnder(evaluation.year)].flatMap(
    (verdict) => {
      const holder =
        isFail(verdict) &&
        (verdict.kind === "yearly" || !madeUpBy(verdict, evaluation)) &&
        holderToResit(verdict, evaluation);
      return holder ? { verdict, holder } : [];
    },
  );
}

/** What needs a period, a unit or a subject before its next grade has anywhere to go. */
export function nextToFill(evaluation: Evaluation): Parent | undefined {
  const { profile } = evaluation;
  const period = currentPeriod(profile);
  const lacksPeriod = profile.children.length < profile.rules.usualPeriods;
  if (!period || (period.isOver && lacksPeriod)) return profile;
  const [first] = period.children;
  if (!first) return period;
  if (
    first.kind === "unit" &&
    period.children.every((unit) => isBareUnit(unit, profile))
  )
    return first;
  if (hasAnythingToGrade(evaluation)) return undefined;
  const periods: Period[] = profile.children;
  return (
    periods.filter(counts).find(isEmpty) ?? (lacksPeriod ? profile : undefined)
  );
}
