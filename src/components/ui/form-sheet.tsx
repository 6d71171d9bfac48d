import { useEffect, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import { announce } from "@/services/screen-reader";
import { closeSheet } from "@/stores/sheet-store";
import { Button } from "./button";
import type { OpenQuestion, Question } from "./dialog";
import { Sheet } from "./sheet";

export interface Removal {
  onRemove: () => void;
  /** What to ask first. None where there is Undo. */
  confirmation?: Pick<Question, "title" | "lines">;
}

interface FormSheetProps {
  title: string;
  note?: string;
  notes?: ReactNode;
  isTall?: boolean;
  form: {
    isDirty: boolean;
    isIdle: boolean;
    restarts: number;
    submit: () => void;
    submitAndRestart: (onRestart: () => void) => void;
  };
  /** A second button, which saves and then goes on to another thing. */
  onward?: { label: string; goOn: () => void };
  /** What that button has just saved. */
  justSaved?: string;
  removal?: Removal;
  children: ReactNode;
}

/** An editor: Save, Delete, and a question before anything typed or stored is lost. */
export function FormSheet({
  title,
  note,
  notes,
  isTall,
  form: { isDirty, isIdle, restarts, submit, submitAndRestart },
  onward,
  justSaved,
  removal,
  children,
}: FormSheetProps) {
  const { t } = useTranslator();
  const [asking, setAsking] = useState<"discard" | "remove" | null>(null);
  const onCancel = () => setAsking(null);
  const added = justSaved && t("action.saved", { name: justSaved });

  // By the count, since two things in a row can have one name.
  useEffect(() => {
    if (added) announce(added);
  }, [added, restarts]);

  function ask(about: "discard" | "remove"): void {
    Keyboard.dismiss();
    setAsking(about);
  }

  let question: OpenQuestion | undefined;
  if (asking === "discard") {
    question = {
      title: t("discard.title"),
      lines: [t("discard.body")],
      confirmLabel: t("action.discard"),
      cancelLabel: t("discard.keep"),
      onConfirm: closeSheet,
      onCancel,
    };
  } else if (asking === "remove" && removal?.confirmation) {
    question = {
      ...removal.confirmation,

      onConfirm: removal.onRemove,
      onCancel,
    };
  }

  return (
    <Sheet
      title={title}
      note={dotted([note, added])}
      notes={notes}
      isTall={isTall}
      question={question}
      onClose={isDirty ? () => ask("discard") : closeSheet}
      footer={
        <>
          {removal && (
            <Button
              variant="danger"
              label={t("action.delete")}
              onPress={
                removal.confirmation ? () => ask("remove") : removal.onRemove
              }
              className="grow"
            />
          )}
          {onward && (
            <Button
              // A new button for each item, so that a double tap adds only one.
              key={restarts}
              variant="compact"
              label={onward.label}
              onPress={() => submitAndRestart(onward.goOn)}
              className="flex-1"
            />
          )}
          <Button
            label={t(isIdle ? "action.done" : "action.save")}
            onPress={submit}
            className={onward ? "min-w-[40%]" : "grow-[3]"}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
