import { create } from "zustand";
import { rulesDraftOf, underDraft, type RulesDraft } from "@/gradebook";
import type { Profile } from "@/types/gradebook";

export type RulesChanges = Partial<RulesDraft>;

/** What is typed in Rules and not saved, by profile id, so that a switch of profile keeps it. */
export const useRulesStore = create<Record<string, RulesChanges>>(() => ({}));

export function changeTypedRules(
  profileId: string,
  change: (earlier: RulesChanges) => RulesChanges,
): void {
  useRulesStore.setState((typed) => ({
    [profileId]: change(typed[profileId] ?? {}),
  }));
}

export function areUnsaved(profile: Profile, changes?: RulesChanges): boolean {
  return (
    changes !== undefined &&
    underDraft(profile, { ...rulesDraftOf(profile), ...changes }) !== profile
  );
}
