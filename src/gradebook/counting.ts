// One choice on a form, for the two marks that say how something counts.
import { systemOf } from "@/engine";
import type { Profile, Unit } from "@/types/gradebook";
import { descendants, type TreeNode } from "./tree";

export type Counting = "counts" | "excluded" | "validated";

type Marks = Pick<Unit, "excluded" | "validated">;

/** A unit always has credits. A subject's stay out of the forms until they are in use. */
export function hasCredits(kind: TreeNode["kind"], profile: Profile): boolean {
  if (kind !== "subject" || profile.type !== "university")
    return kind === "unit";
  return (
    systemOf(profile).hasCreditsApart ||
    profile.rules.creditsToMoveUp !== null ||
    descendants(profile).some((node) => node.kind === "subject" && node.credits)
  );
}

export function countingOf({ excluded, validated }: Marks): Counting {
  if (!excluded) return "counts";
  return validated ? "validated" : "excluded";
}

/** None where the choice was not touched. */
export function marksOf(counting: Counting | undefined): Marks {
  return counting
    ? {
        excluded: counting !== "counts" || undefined,
        validated: counting === "validated" || undefined,
      }
    : {};
}
