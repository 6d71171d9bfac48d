import { useEffect, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import type { EditorSession } from "@/hooks/use-editor";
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
  isTall?: boolean;
  form: {
    isDirty: boolean;
    submit: () => void;
    submitAndRestart: (onRestart: () => void) => void;
  };
  /** For "Save and add another". */
  session?: EditorSession<{ name: string }>;
  removal?: Removal;
  children: ReactNode;
}

/** An editor: Save, Delete, and a question before anything typed or stored is lost. */
export function FormSheet({
  title,
  note,
  isTall,
  form: { isDirty, submit, submitAndRestart },
  session,
  removal,
  children,
}: FormSheetProps) {
  const { t } = useTranslator();
  const { id, justAdded, addAnother } = session ?? {};
  const [asking, setAsking] = useState<"discard" | "remove" | null>(null);
  const onCancel = () => setAsking(null);
  const added = justAdded && t("action.added", { name: justAdded.name });

  // By the form's id, since two items in a row can have one name.
  useEffect(() => {
    if (added) announce(added);
  }, [added, id]);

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
      confirmLabel: t("action.delete"),
      onConfirm: removal.onRemove,
      onCancel,
    };
  }

  return (
    <Sheet
      title={title}
      note={dotted([added, note])}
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
          {addAnother && (
            <Button
              // A new button for each item, so that a double tap adds only one.
              key={id}
              variant="compact"
              label={t("action.saveAndAdd")}
              onPress={() => submitAndRestart(addAnother)}
              className="flex-1"
            />
          )}
          <Button
            label={t("action.save")}
            onPress={submit}
            className={addAnother ? "min-w-[40%]" : "grow-[3]"}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
