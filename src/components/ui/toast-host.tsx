import { useEffect, useId, useState, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useTranslator } from "@/hooks/use-translator";
import { takeOffer, useStandingOffer } from "@/stores/offer-store";
import { addToastHost, useToastStore } from "@/stores/toast-store";
import { undoDeletion, useUndoStore, type Deletion } from "@/stores/undo-store";
import { AppText } from "./app-text";
import { describeNotice } from "./describe-notice";
import { Tappable } from "./tappable";

function Toast({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View
      role="status"
      className="min-h-[52px] flex-row items-center gap-2 rounded-xl bg-ink px-4 py-1"
    >
      <AppText variant="small" colour="page" className="min-w-0 flex-1">
        {message}
      </AppText>
      {children}
    </View>
  );
}

function UndoToast({
  message,
  onUndo,
}: {
  message: string;
  onUndo: () => void;
}) {
  const { t } = useTranslator();
  return (
    <Toast message={message}>
      <Tappable
        role="button"
        onPress={onUndo}
        className="min-h-11 min-w-11 justify-center px-2 active:opacity-60"
      >
        <AppText centred variant="label" colour="page" className="underline">
          {t("action.undo")}
        </AppText>
      </Tappable>
    </Toast>
  );
}

/** When its toast goes, it stays as a gap of the same height, so that no Undo above it moves. */
function UndoSlot({ deletion }: { deletion?: Deletion }) {
  const { t } = useTranslator();
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={deletion ? undefined : { height }}
    >
      {deletion && (
        <UndoToast
          key={deletion.id}
          message={t("toast.deleted", { name: deletion.name })}
          onUndo={() => undoDeletion(deletion)}
        />
      )}
    </View>
  );
}

function UndoToasts({ deletions }: { deletions: Deletion[] }) {
  const top = Math.max(...deletions.map(({ slot }) => slot));
  return Array.from({ length: top + 1 }, (_, row) => top - row).map((slot) => (
    <UndoSlot
      key={slot}
      deletion={deletions.find((waiting) => waiting.slot === slot)}
    />
  ));
}

/** Toasts take room of their own, and cover nothing. A native modal hides the screen, so each has a host. */
export function ToastHost() {
  const id = useId();
  const translator = useTranslator();
  const isOnTop = useToastStore(({ hosts }) => hosts.at(-1) === id);
  const notice = useToastStore((state) => state.notice);
  const deletions = useUndoStore((state) => state.undoable);
  const offer = useStandingOffer();
  useEffect(() => addToastHost(id), [id]);

  if (!isOnTop || (!notice && !offer && deletions.length === 0)) return null;
  return (
    <View className="w-full max-w-xl gap-2 self-center px-4 py-2">
      {notice && <Toast message={describeNotice(translator, notice)} />}
      {offer && (
        <UndoToast
          message={translator.t(`toast.done.${offer.done}`)}
          onUndo={() => void takeOffer(offer)}
        />
      )}
      {deletions.length > 0 && <UndoToasts deletions={deletions} />}
    </View>
  );
}
