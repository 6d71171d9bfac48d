import { useState } from "react";
import { contentsOf } from "@/components/tree";
import { Dialog, ErrorLine } from "@/components/ui";
import { carryOut, type Overhaul, type Problem } from "@/gradebook";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { describeProblem, describeRuleChange } from "@/i18n";
import type { Done } from "@/stores/offer-store";
import { closeSheet, openSheet } from "@/stores/sheet-store";
import type { Profile, RuleSet } from "@/types/gradebook";

/** Replaces all of the exam. It asks first about what would be lost, and `refusal` says why it cannot be done. */
export function useExamOverhaul(done: Done, onDone: () => void) {
  const translator = useTranslator();
  const profile = useProfile();
  const editProfile = useEditProfile();
  const [problem, setProblem] = useState<Problem | null>(null);

  function start(
    overhaul: Overhaul,
    question: { title: string; confirmLabel?: string },
    rulesToTell: (after: Profile) => (keyof RuleSet)[],
  ): void {
    const after = overhaul(profile);
    setProblem(after.ok ? null : after.problem);
    if (!after.ok) return;
    const save = () =>
      void editProfile(carryOut(overhaul), {
        done,
        onSaved() {
          closeSheet();
          onDone();
        },
      });
    const lines = [
      ...contentsOf(translator, { ...profile, children: [] }, profile),
      ...rulesToTell(after.value).map((rule) =>
        describeRuleChange(translator, rule, profile, after.value),
      ),
    ];
    if (lines.length === 0) save();
    else openSheet(<Dialog {...question} lines={lines} onConfirm={save} />);
  }

  const refusal = problem && (
    <ErrorLine message={describeProblem(translator, problem)} />
  );
  return { start, refusal };
}
