import { Button, Sheet, Chip } from "@/components/ui";
import { resultOf } from "@/engine";
import { endTerm, hasUngraded, reopenTerm } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { closeSheet, openSheet } from "@/stores/sheet-store";
import type { Period } from "@/types/gradebook";

/** Says that a term is over, or takes that back. */
export function EndOfTerm({ term }: { term: Period }) {
  const evaluation = useEvaluation();
  const isRunning = resultOf(term.id, evaluation)?.isOpenEnded;
  const { t } = useTranslator();
  const editProfile = useEditProfile();
  const label = t("term.end", { name: term.name });
  const end = (excludes: boolean) =>
    void editProfile(endTerm(term.id, excludes), {
      done: "term",
      onSaved: closeSheet,
    });
  const ask = () =>
    openSheet(
      <Sheet title={label} note={t("term.hint")}>
        <Button
          variant="secondary"
          label={t("term.exclude")}
          onPress={() => end(true)}
        />
        <Button
          variant="secondary"
          label={t("term.await")}
          onPress={() => end(false)}
        />
      </Sheet>,
    );

  if (evaluation.profile.type === "university") return null;
  if (term.isOver)
    return (
      <Chip
        label={t("term.reopen")}
        onPress={() => void editProfile(reopenTerm(term.id))}
      />
    );
  const mustAsk = hasUngraded(term);
  return (
    (isRunning || mustAsk) && (
      <Chip
        icon="checkmark-done"
        label={label}
        onPress={mustAsk ? ask : () => end(false)}
      />
    )
  );
}
