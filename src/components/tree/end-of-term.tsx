import { useState } from "react";
import { Button, Note, Sheet, SwitchRow, Chip } from "@/components/ui";
import { resultOf } from "@/engine";
import { endTerm, hasUngraded, reopenTerm } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { closeSheet, openSheet } from "@/stores/sheet-store";
import type { Period } from "@/types/gradebook";

function EndSheet({ term }: { term: Period }) {
  const { t } = useTranslator();
  const editProfile = useEditProfile();
  const [excludes, setExcludes] = useState(false);

  const end = () =>
    editProfile(endTerm(term.id, excludes), {
      done: "term",
      onSaved: closeSheet,
    });

  return (
    <Sheet
      title={t("term.end", { name: term.name })}
      footer={
        <Button label={t("action.save")} onPress={end} className="flex-1" />
      }
    >
      <Note text={t("term.hint")} />
      <SwitchRow
        label={t("term.exclude")}
        value={excludes}
        onChange={setExcludes}
      />
    </Sheet>
  );
}

/** Says that a running term is over, or takes that back. */
export function EndOfTerm({ term }: { term: Period }) {
  const isRunning = resultOf(term.id, useEvaluation())?.isOpenEnded;
  const { t } = useTranslator();
  const editProfile = useEditProfile();
  const end = () =>
    hasUngraded(term)
      ? openSheet(<EndSheet term={term} />)
      : void editProfile(endTerm(term.id, false), { done: "term" });
  return (
    <>
      {isRunning && (
        <Chip
          icon="checkmark-done"
          label={t("term.end", { name: term.name })}
          onPress={end}
        />
      )}
      {term.isOver && (
        <Chip
          label={t("term.reopen")}
          onPress={() => void editProfile(reopenTerm(term.id))}
        />
      )}
    </>
  );
}
