import { ScrollView, View } from "react-native";
import { useTranslator } from "@/hooks/use-translator";
import { closeSheet } from "@/stores/sheet-store";
import { Button } from "./button";
import { Overlay } from "./overlay";
import { Heading, Note } from "./section";
import { ToastHost } from "./toast-host";
import { useTitleFocus } from "./use-title-focus";

export interface Question {
  title: string;
  lines: string[];
  /** By default it asks before a deletion. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export type OpenQuestion = Question & { onCancel: () => void };

/** Lies over its parent, which is a sheet or the whole modal. */
export function QuestionLayer({
  title,
  lines,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onCancel,
}: OpenQuestion) {
  const { t } = useTranslator();
  const heading = useTitleFocus();
  return (
    <View className="absolute inset-0 justify-center bg-black/50 px-4 py-16">
      <View
        role="alertdialog"
        aria-label={title}
        aria-modal
        className="w-full max-w-md shrink gap-2 self-center rounded-2xl border border-line bg-raised p-4"
      >
        <ScrollView className="grow-0" contentContainerClassName="gap-1 pb-2">
          <Heading ref={heading} title={title} />
          {lines.map((line) => (
            <Note key={line} text={line} />
          ))}
        </ScrollView>
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel ?? t("action.delete")}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t("action.cancel")}
          onPress={onCancel}
        />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute bottom-12 end-0 start-0"
      >
        <ToastHost isInSheet />
      </View>
    </View>
  );
}

/** It is for `onConfirm` to close it, so that it stays if a write fails. */
export function Dialog(question: Question) {
  return (
    <Overlay label={question.title} onEscape={closeSheet}>
      <QuestionLayer {...question} onCancel={closeSheet} />
    </Overlay>
  );
}
