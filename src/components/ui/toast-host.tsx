import { useEffect, useId, type ReactNode } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { MAX_COUNT, MAX_PROFILE_BYTES } from "@/constants/limits";
import { useTranslator } from "@/hooks/use-translator";
import type { Translator } from "@/i18n";
import { addToastHost, useToastStore, type Notice } from "@/stores/toast-store";
import { undoDeletion, useUndoStore } from "@/stores/undo-store";
import { AppText } from "./app-text";

function describeNotice({ t }: Translator, notice: Notice): string {
  if (notice.kind !== "refused") return t(`toast.${notice.kind}`);
  return notice.reason === "size"
    ? t("limit.size", { megabytes: MAX_PROFILE_BYTES / 1_000_000 })
    : t(`limit.${notice.reason}`, { limit: MAX_COUNT[notice.reason] });
}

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
      className={`min-h-[52px] flex-row items-center gap-2 rounded-xl bg-ink px-4 py-1 ${children ? "" : "pointer-events-none"}`}
    >
      <AppText variant="small" colour="page" className="flex-1">
        {message}
      </AppText>
      {children}
    </View>
  );
}

/** Draws toasts at the foot of its parent. A native modal covers the screen, so each has its own. */
export function ToastHost() {
  const id = useId();
  const translator = useTranslator();
  const isOnTop = useToastStore(({ hosts }) => hosts.at(-1) === id);
  const notice = useToastStore((state) => state.notice);
  const deletion = useUndoStore(({ undoable }) => undoable.at(-1));
  useEffect(() => addToastHost(id), [id]);

  if (!isOnTop || (!notice && !deletion)) return null;
  const { t } = translator;
  return (
    <View
      pointerEvents="box-none"
      className="absolute bottom-2 end-4 start-4 gap-2"
    >
      {notice && <Toast message={describeNotice(translator, notice)} />}
      {deletion && (
        <Toast message={t("toast.deleted", { name: deletion.name })}>
          <Pressable
            role="button"
            onPress={() => undoDeletion(deletion)}
            className="min-h-11 min-w-11 justify-center px-2 active:opacity-60"
          >
            <AppText
              centred
              variant="label"
              colour="page"
              className="underline"
            >
              {t("action.undo")}
            </AppText>
          </Pressable>
        </Toast>
      )}
    </View>
  );
}
