import { ScrollView, View } from "react-native";
import { Button } from "./button";
import { Overlay } from "./overlay";
import { Heading, Note } from "./section";
import { ToastHost } from "./toast-host";
import { useTitleFocus } from "./use-title-focus";

export interface Question {
  title: string;
  lines: string[];
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Covers its parent. A sheet uses it as it is, since iOS handles one modal best. */
export function QuestionLayer({
  title,
  lines,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onCancel,
}: Question) {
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
          label={confirmLabel}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute bottom-12 end-0 start-0"
      >
        <ToastHost />
      </View>
    </View>
  );
}

export function Dialog(question: Question) {
  return (
    <Overlay
      label={question.title}
      animation="fade"
      onDismiss={question.onCancel}
    >
      <QuestionLayer {...question} />
    </Overlay>
  );
}
