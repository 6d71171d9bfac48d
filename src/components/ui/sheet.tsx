import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslator } from "@/hooks/use-translator";
import { closeSheet } from "@/stores/sheet-store";
import { AppText } from "./app-text";
import { QuestionLayer, type OpenQuestion } from "./dialog";
import { FormLayout } from "./form-layout";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { Room } from "./room";
import { Heading } from "./section";
import { steady } from "./steady";
import { Tappable } from "./tappable";
import { ToastHost } from "./toast-host";
import { useTitleFocus } from "./use-title-focus";

interface SheetProps {
  title: string;
  /** A few words under the title. */
  note?: string;
  /** It takes the whole height, so that what changes lower down moves nothing above it. */
  isTall?: boolean;
  showsMore?: boolean;
  /** For a sheet that asks before it closes. */
  onClose?: () => void;
  /** Stays above the keyboard, under the scrolling body. */
  footer?: ReactNode;
  /** A few lines over the footer. */
  notes?: ReactNode;
  question?: OpenQuestion;
  children: ReactNode;
}

function Panel({
  title,
  note,
  isTall,
  showsMore,
  onClose = closeSheet,
  footer,
  notes,
  question,
  children,
}: SheetProps) {
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const heading = useTitleFocus(question === undefined);
  const toasts = !question && <ToastHost isInSheet />;
  const header = (
    <View className="flex-row items-center justify-between gap-2 pb-1 pe-2 ps-4 pt-3">
      <View className="min-w-0 flex-1">
        <Heading ref={heading} title={title} />
        {note ? (
          <AppText role="status" variant="caption" colour="muted">
            {note}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="close" label={t("action.close")} onPress={onClose} />
    </View>
  );
  return (
    <Room inset={insets.top + insets.bottom}>
      <Tappable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className={isTall ? "" : "grow"}
        style={{ minHeight: insets.top + 4 }}
      />
      {/* A toast goes where it moves no field while there is room. */}
      {!isTall && toasts}
      <View
        className={`w-full max-w-xl shrink self-center overflow-hidden rounded-t-3xl border-t border-line bg-raised ${isTall ? "grow" : ""}`}
        style={{ paddingBottom: insets.bottom }}
      >
        <FormLayout
          isSheet
          showsMore={showsMore}
          header={header}
          pinnedLine={note || title}
          toasts={isTall && toasts}
          notes={notes}
          buttons={footer}
        >
          {children}
        </FormLayout>
      </View>
    </Room>
  );
}

function Frame(props: SheetProps) {
  const { title, onClose = closeSheet, question } = props;
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onEscape={question?.onCancel ?? onClose}>
      <View aria-hidden={question !== undefined} className="flex-1 bg-black/50">
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home bar, so that inset is not kept above it.
          keyboardVerticalOffset={-insets.bottom}
          style={StyleSheet.absoluteFill}
        >
          <Panel {...props} />
        </KeyboardAvoidingView>
      </View>
      {question && <QuestionLayer {...question} />}
    </Overlay>
  );
}

export const Sheet = steady(Frame);

/** What a sheet draws when its subject no longer exists, as after a deletion in another tab. */
export function SheetGone() {
  useEffect(closeSheet, []);
  return null;
}
