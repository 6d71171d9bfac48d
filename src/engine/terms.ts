// Which of a pupil's terms are running, and the next test that each subject then has.
import type {
  GradedItem,
  Period,
  Profile,
  Score,
  Subject,
  Unit,
} from "@/types/gradebook";
import { effectiveGrade } from "./items";
import { totalWeight } from "./percent";

const isReal = (sitting?: Pick<Score, "realGrade">) =>
  sitting !== undefined && sitting.realGrade !== null;

/** Whether it has a real grade that counts. */
export function hasRealGrade(node: Period | Unit | Subject): boolean {
  if (node.excluded) return false;
  if (node.kind === "period") return node.children.some(hasRealGrade);
  if (isReal(node.overall) || isReal(node.resit)) return true;
  return node.kind === "unit"
    ? node.children.some(hasRealGrade)
    : node.assessments.some(
        (item) => !item.excluded && (isReal(item) || isReal(item.resit)),
      );
}

/** For each period, whether it is a running term. */
export function runningTerms(profile: Profile): boolean[] {
  if (profile.type === "university") return [];
  const latest = profile.children.map(hasRealGrade).lastIndexOf(true);
  return profile.children.map(
    ({ isOver }, index) => !(isOver ?? index < latest),
  );
}

const isGraded = (item: GradedItem, showImagined: boolean) =>
  item.resit !== undefined || effectiveGrade(item, showImagined) !== null;

/** The commonest weight of the graded assessments, and the lowest on a tie. Null if none is graded. */
export function usualWeight(
  { assessments }: Subject,
  showImagined: boolean,
): number | null {
  const counts = new Map<number, number>();
  for (const item of assessments) {
    if (item.excluded || !isGraded(item, showImagined)) continue;
    counts.set(item.weight, (counts.get(item.weight) ?? 0) + 1);
  }
  const [usual] = [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0]);
  return usual ? usual[0] : null;
}

/** For a subject of a running term. 0 if it has no next test. */
export function nextTestWeight(
  subject: Subject,
  showImagined: boolean,
): number {
  if (subject.weightMode === "percent" || subject.resit) return 0;
  const weight = usualWeight(subject, showImagined) ?? 0;
  const ungraded = subject.assessments.filter(
    (item) => !item.excluded && !isGraded(item, showImagined),
  );
  return totalWeight(ungraded) < weight ? weight : 0;
}
