import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useTranslator } from "@/hooks/use-translator";
import { announce } from "@/services/screen-reader";
import { takeOffer, useStandingOffer } from "@/stores/offer-store";
import { useSheetStore } from "@/stores/sheet-store";
import { useToastStore } from "@/stores/toast-store";
import { undoDeletion, useUndoStore, type Deletion } from "@/stores/undo-store";
import { AppText } from "./app-text";
import { describeNotice } from "./describe-notice";
import { Pinned } from "./room";
import { Tappable } from "./tappable";

interface ToastProps {
  /** The notice, offer or deletion that it tells of. */
  about: object;
  message: string;
}

/** A toast is drawn anew by each host that it passes to, and is said only once. */
const announced = new WeakSet<object>();

function Toast({
  about,
  message,
  children,
}: ToastProps & { children?: ReactNode }) {
  useEffect(() => {
    if (!announced.has(about)) announce(message);
    announced.add(about);
  }, [about, message]);
  return (
    <View
      role="status"
      className="min-h-[52px] flex-row items-center gap-2 rounded-xl bg-ink px-4 py-1"
    >
      <AppText variant="small" colour="page" className="min-w-0 flex-1 py-1">
        {message}
      </AppText>
      {children}
    </View>
  );
}

function UndoToast({ onUndo, ...toast }: ToastProps & { onUndo: () => void }) {
  const { t } = useTranslator();
  return (
    <Toast {...toast}>
      <Tappable
        role="button"
        onPress={onUndo}
        className="-me-3 min-h-11 min-w-11 justify-center rounded-lg bg-page px-3 active:opacity-60"
      >
        <AppText centred variant="label">
          {t("action.undo")}
        </AppText>
      </Tappable>
    </Toast>
  );
}

/** When its toast goes, it stays as a gap of the same height, so that no Undo above it moves. */
function UndoRow({ deletion }: { deletion?: Deletion }) {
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
          about={deletion}
          message={t("toast.deleted", { name: deletion.name })}
          onUndo={() => undoDeletion(deletion)}
        />
      )}
    </View>
  );
}

function UndoToasts({ deletions }: { deletions: Deletion[] }) {
  const top = Math.max(...deletions.map(({ toastRow }) => toastRow));
  const rows = Array.from({ length: top + 1 }, (_, index) => top - index);
  return rows.map((row) => (
    <UndoRow
      key={row}
      deletion={deletions.find(({ toastRow }) => toastRow === row)}
    />
  ));
}

/** Toasts take room of their own, and hide nothing. A native modal hides the screen, so a sheet draws them too. */
export function ToastHost({ isInSheet = false }: { isInSheet?: boolean }) {
  const translator = useTranslator();
  const isOnTop = useSheetStore(
    ({ sheet, phase }) => isInSheet === (sheet !== null && phase !== "closing"),
  );
  const notice = useToastStore((state) => state.notice);
  const deletions = useUndoStore((state) => state.undoable);
  const offer = useStandingOffer();

  if (!isOnTop || (!notice && !offer && deletions.length === 0)) return null;
  return (
    <Pinned>
      <View className="w-full max-w-xl gap-2 self-center px-4 py-2">
        {notice && (
          <Toast about={notice} message={describeNotice(translator, notice)} />
        )}
        {offer && (
          <UndoToast
            about={offer}
            message={translator.t(`toast.done.${offer.done}`)}
            onUndo={() => void takeOffer(offer)}
          />
        )}
        {deletions.length > 0 && <UndoToasts deletions={deletions} />}
      </View>
    </Pinned>
  );
}
