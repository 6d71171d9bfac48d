import { reloadAppAsync } from "expo";
import { useEffect, useRef, useState } from "react";
import { Dialog } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import type { Translator } from "@/i18n";
import { areUnsaved, useRulesStore } from "@/stores/rules-store";
import { closeSheet, openSheet, useIsSheetOpen } from "@/stores/sheet-store";
import { useSnapshotStore } from "@/stores/snapshot-store";

function askToRestart({ t }: Translator, onRestart: () => void): void {
  const typed = useRulesStore.getState();
  const { profiles } = useSnapshotStore.getState().saved;
  const losses = profiles
    .filter((profile) => areUnsaved(profile, typed[profile.id]))
    .map(({ name }) => t("restart.unsavedRules", { name }));
  const losesRules = losses.length > 0;
  openSheet(
    <Dialog
      isDestructive={losesRules}
      title={t("restart.title")}
      lines={[t("restart.body"), ...losses]}
      confirmLabel={t(losesRules ? "restart.discard" : "restart.now")}
      cancelLabel={t("restart.later")}
      onConfirm={() => {
        closeSheet();
        onRestart();
      }}
    />,
  );
}

/**
 * Asks for a restart when the language changes direction. It never looks at the
 * phone's flags, which Expo Go resets, so it does not come back at every launch.
 */
export function RestartPrompt() {
  const translator = useTranslator();
  const hasProfile = useSnapshotStore(({ saved }) => saved.profiles.length > 0);
  const isSheetOpen = useIsSheetOpen();
  const settledRtl = useRef(translator.isRtl);
  const [isRestarting, setRestarting] = useState(false);

  useEffect(() => {
    if (isSheetOpen || !hasProfile || translator.isRtl === settledRtl.current)
      return;
    settledRtl.current = translator.isRtl;
    askToRestart(translator, () => setRestarting(true));
  }, [hasProfile, isSheetOpen, translator]);

  useEffect(() => {
    // A dialog that is still up at a reload can stay on the screen for good.
    if (isRestarting && !isSheetOpen) void reloadAppAsync();
  }, [isRestarting, isSheetOpen]);

  return null;
}
