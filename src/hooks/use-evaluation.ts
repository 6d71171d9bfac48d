import { createContext, use } from "react";
import { evaluate, type Evaluation } from "@/engine";
import { activeProfile } from "@/gradebook";
import { useSnapshotStore } from "@/stores/snapshot-store";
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

/** The same year without its imagined grades. It is computed only for a result that rests on one. */
export function useRealEvaluation(isSimulated: boolean): Evaluation | null {
  const profile = useProfile();
  return isSimulated ? evaluateShared(profile, false) : null;
}

/** As it is saved at this moment, for an event that cannot wait for the next render. */
export function savedEvaluation(): Evaluation | undefined {
  const { saved } = useSnapshotStore.getState();
  const profile = activeProfile(saved);
  return profile && evaluateShared(profile, saved.settings.showImagined);
}
