// Which periods are under way, and the next test that a pupil's subject then has.
import type {
  Branch,
  Period,
  Profile,
  Sitting,
  Subject,
  Unit,
} from "@/types/gradebook";
import { missingPercent, totalWeight } from "./percent";
import { countedIn, counts, isGraded, overallOf } from "./sittings";

/** Whether it has a real grade that counts. */
export function hasRealGrade(node: Branch): boolean {
  if (node.excluded) return false;
  if (node.kind !== "subject" && node.children.some(hasRealGrade)) return true;
  return (
    node.kind !== "period" &&
    [node.resit, ...countedIn(node)].some((each) => isGraded(each, false))
  );
}

const latestGraded = (periods: Period[]) =>
  periods.map(hasRealGrade).lastIndexOf(true);

/** For each period, whether it is a running term. */
export function runningTerms(profile: Profile): boolean[] {
  if (profile.type === "university") return [];
  const latest = latestGraded(profile.children);
  return profile.children.map(
    ({ isOver }, index) => !(isOver ?? index < latest),
  );
}

const rowsOf = ({ children }: Period) =>
  children
    .filter(counts)
    .flatMap<Unit | Subject>((child) =>
      child.kind === "unit" && child.children.length > 0
        ? child.children.filter(counts)
        : child,
    );

/**
 * Nobody marks a semester as over. It gives way once all of it is graded and the next is filled in.
 * A list by coefficients can always grow, so that takes the next one's assessments as a sign too.
 */
function givesWay(semester: Period, next: Period | undefined): boolean {
  if (!next?.children[0]) return false;
  const isNextPlanned = rowsOf(next).some(
    ({ assessments }) => assessments.length > 0,
  );
  return rowsOf(semester).every(
    (row) =>
      row.assessments.length > 0 &&
      countedIn(row).every((each) => isGraded(each, false)) &&
      (row.weightMode === "percent"
        ? missingPercent(row) === 0
        : isNextPlanned || overallOf(row)),
  );
}

/** The latest period with a real grade or, once that is over, the next. */
export function currentPeriod({ type, children }: Profile): Period | undefined {
  const periods = (children as Period[]).filter(counts);
  const since = periods.slice(Math.max(0, latestGraded(periods)));
  const isOver = (period: Period, index: number) =>
    type === "secondary" ? period.isOver : givesWay(period, since[index + 1]);
  return since.find((period, index) => !isOver(period, index)) ?? since.pop();
}

/** The commonest weight of the graded assessments, and the lowest on a tie. Null if none is graded. */
export function usualWeight(
  assessments: Sitting[],
  showImagined: boolean,
): number | null {
  const times = new Map<number, number>();
  for (const each of assessments) {
    if (counts(each) && isGraded(each, showImagined))
      times.set(each.weight, (times.get(each.weight) ?? 0) + 1);
  }
  const [usual] = [...times].sort((a, b) => b[1] - a[1] || a[0] - b[0]);
  return usual ? usual[0] : null;
}

/** For a subject or a group in a running term. 0 if it has no next test. */
export function nextTestWeight(
  assessments: Sitting[],
  showImagined: boolean,
): number {
  const weight = usualWeight(assessments, showImagined) ?? 0;
  const ungraded = assessments.filter(
    (each) => counts(each) && !isGraded(each, showImagined),
  );
  return totalWeight(ungraded) < weight ? weight : 0;
}
