import {
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Modal, Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { CrashGuard } from "@/components/feedback";
import { Dialog, Directed } from "@/components/ui";
import { CanFocusContext, SetModalPropsContext } from "@/components/ui/overlay";
import { ProfileContext } from "@/hooks/use-profile";
import { TranslatorContext, useTranslator } from "@/hooks/use-translator";
import {
  closeSheet,
  onModalGone,
  onModalShown,
  useSheetStore,
} from "@/stores/sheet-store";

// Android opens no keyboard for a window that has no focus yet, and gives it that just after `onShow`.
const WINDOW_FOCUS_MS = 100;

/** A sheet stops following the data once it is closing, or another profile is in view: what it shows may be deleted. */
function HeldContexts({ children }: { children: ReactNode }) {
  const isClosing = useSheetStore(({ phase }) => phase === "closing");
  const translator = useTranslator();
  const profile = use(ProfileContext);
  const [held, setHeld] = useState({ translator, profile });
  const follows = !isClosing && profile?.id === held.profile?.id;
  if (follows && (profile !== held.profile || translator !== held.translator))
    setHeld({ translator, profile });
  return (
    <TranslatorContext value={held.translator}>
      <ProfileContext value={held.profile}>{children}</ProfileContext>
    </TranslatorContext>
  );
}

function SheetModal({ sheet }: { sheet: ReactElement }) {
  const { isRtl } = useTranslator();
  const phase = useSheetStore((state) => state.phase);
  const isMotionReduced = useReducedMotion();
  // Chosen once, since Android makes a new window when it changes.
  const [animation] = useState<"fade" | "slide">(
    sheet.type === Dialog ? "fade" : "slide",
  );
  const [modalProps, setModalProps] = useState({ onRequestClose: closeSheet });
  const [canFocus, setCanFocus] = useState(Platform.OS === "web");

  useEffect(() => {
    if (phase !== "shown") return;
    const timer = setTimeout(() => setCanFocus(true), WINDOW_FOCUS_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={phase !== "closing"}
      animationType={isMotionReduced ? "none" : animation}
      onShow={onModalShown}
      onDismiss={onModalGone}
      {...modalProps}
    >
      {/* A modal is outside the root view, so it sets the direction again. */}
      <Directed
        isRtl={isRtl}
        pointerEvents={phase === "closing" ? "none" : undefined}
        className="flex-1"
      >
        <SetModalPropsContext value={setModalProps}>
          <CanFocusContext value={canFocus}>
            <HeldContexts key={sheet.key}>
              <CrashGuard onBack={closeSheet}>{sheet}</CrashGuard>
            </HeldContexts>
          </CanFocusContext>
        </SetModalPropsContext>
      </Directed>
    </Modal>
  );
}

/** Draws what `openSheet` was given, in the app's only modal. */
export function SheetHost() {
  const sheet = useSheetStore((state) => state.sheet);
  const modalKey = useSheetStore((state) => state.modalKey);
  return sheet && <SheetModal key={modalKey} sheet={sheet} />;
}
