import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslator } from "@/hooks/use-translator";
import { AppText } from "./app-text";
import { QuestionLayer, type Question } from "./dialog";
import { FormScroll } from "./form-scroll";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { Heading } from "./section";
import { Tappable } from "./tappable";
import { ToastHost } from "./toast-host";

interface SheetProps {
  title: string;
  /** A few words under the title. */
  note?: string;
  /** It takes the whole height, so that what changes lower down moves nothing above it. */
  isTall?: boolean;
  onClose: () => void;
  /** Stays above the keyboard, under the scrolling body. */
  footer: ReactNode;
  question?: Question;
  children: ReactNode;
}

const BodyContext = createContext<ReactNode>(null);

function Body() {
  return use(BodyContext);
}

function Frame({
  title,
  note,
  isTall,
  onClose,
  footer,
  question,
}: Omit<SheetProps, "children">) {
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      animation="slide"
      onDismiss={question?.onCancel ?? onClose}
    >
      <View aria-hidden={question !== undefined} className="flex-1 bg-black/50">
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home bar, so that inset is not kept above it.
          keyboardVerticalOffset={-insets.bottom}
          style={StyleSheet.absoluteFill}
        >
          <Tappable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className={isTall ? "" : "grow"}
            style={{ minHeight: insets.top + 4 }}
          />
          {/* A toast goes where it moves no field while there is room. */}
          {!isTall && <ToastHost />}
          <View
            className={`w-full max-w-xl shrink self-center rounded-t-3xl border-t border-line bg-raised ${isTall ? "grow" : ""}`}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center justify-between gap-2 pe-2 ps-4 pt-1">
              <View className="min-w-0 flex-1">
                <Heading title={title} />
                {note ? (
                  <AppText role="status" variant="caption" colour="muted">
                    {note}
                  </AppText>
                ) : null}
              </View>
              <IconButton
                icon="close"
                label={t("action.close")}
                onPress={onClose}
              />
            </View>
            <FormScroll>
              <Body />
            </FormScroll>
            <View className="mt-auto">{isTall && <ToastHost />}</View>
            <View className="flex-row flex-wrap gap-2 border-t border-line px-4 py-1.5">
              {footer}
            </View>
          </View>
        </KeyboardAvoidingView>
      </View>
      {question && <QuestionLayer {...question} />}
    </Overlay>
  );
}

/** The body goes round the frame, so that a key or a slider's step does not redraw the modal. */
export function Sheet({
  title,
  note,
  isTall,
  onClose,
  footer,
  question,
  children,
}: SheetProps) {
  return (
    <BodyContext value={children}>
      <Frame
        title={title}
        note={note}
        isTall={isTall}
        onClose={onClose}
        footer={footer}
        question={question}
      />
    </BodyContext>
  );
}
