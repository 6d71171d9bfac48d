// What else a grade that is not saved yet could be. The app cannot know, so the editor asks.
import { countedIn, holderToResit, resultOf, type Evaluation } from "@/engine";
import {
  blankOverall,
  blankResit,
  newAssessment,
  type Located,
} from "./sittings";

/**
 * An overall grade may be only a first assessment. A student's resit may stand for the whole
 * subject, or for one exam beside coursework that is kept. Each has the id of `located`.
 */
export function alternativesTo(
  { sitting, holder, first }: Located,
  evaluation: Evaluation,
): Located[] {
  const { profile } = evaluation;
  const { id } = sitting;
  const overall = blankOverall(holder, profile);
  const result = resultOf(holder.id, evaluation);
  if (!result) return [];
  if (overall?.sitting.id === id)
    return [overall, newAssessment(id, holder, profile)];
  if (
    !first ||
    profile.type === "secondary" ||
    !holderToResit(result, evaluation)
  )
    return [];
  const counted = countedIn(holder);
  const single = counted.filter(({ resit }) => counted.length > 1 && !resit);
  return single.length > 0
    ? [holder, ...single].map((each) => blankResit(id, holder, each, profile))
    : [];
}
