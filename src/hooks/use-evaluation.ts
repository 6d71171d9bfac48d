import { createContext, use } from "react";
import { evaluate, type Evaluation } from "@/engine";
import type { Profile } from "@/types/gradebook";
import { useProfile } from "./use-profile";

// All screens share the latest evaluation of each mode, so an edit is computed once.
const latest = new Map<boolean, Evaluation>();

function evaluateShared(profile: Profile, showImagined: boolean): Evaluation {
  const evaluation = evaluate(profile, showImagined, latest.get(showImagined));
  latest.set(showImagined, evaluation);
  return evaluation;
}

export const ShowImaginedContext = createContext(true);

export function useShowImagined(): boolean {
  return use(ShowImaginedContext);
}

export function useEvaluation(): Evaluation {
  return evaluateShared(useProfile(), useShowImagined());
}

/** The same year without its imagined grades. */
export function useRealEvaluation(): Evaluation {
  return evaluateShared(useProfile(), false);
}
