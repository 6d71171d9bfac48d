import { reloadAppAsync } from "expo";
import { useEffect, useState } from "react";
import { Dialog } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import { useBackupStore } from "@/stores/backup-store";
import { areUnsaved, useRulesStore } from "@/stores/rules-store";
import { useSnapshotStore } from "@/stores/snapshot-store";

/** Long enough for a dialog or a sheet to leave the screen. */
const CLOSING_MS = 500;

/** True until the restore sheet has gone. iOS shows no modal while another is closing. */
function useIsRestoring(): boolean {
  const isOpen = useBackupStore(({ opened }) => opened !== null);
  const [wasOpen, setWasOpen] = useState(false);
  if (isOpen && !wasOpen) setWasOpen(true);
  useEffect(() => {
    if (isOpen || !wasOpen) return;
    const timer = setTimeout(() => setWasOpen(false), CLOSING_MS);
    return () => clearTimeout(timer);
  }, [isOpen, wasOpen]);
  return wasOpen;
}

interface RestartDialogProps {
  onRestart: () => void;
  onLater: () => void;
}

function RestartDialog({ onRestart, onLater }: RestartDialogProps) {
  const { t } = useTranslator();
  const typed = useRulesStore();
  const losses = useSnapshotStore(({ saved }) => saved.profiles)
    .filter((profile) => areUnsaved(profile, typed[profile.id]))
    .map(({ name }) => t("restart.unsavedRules", { name }));
  const losesRules = losses.length > 0;
  return (
    <Dialog
      isDestructive={losesRules}
      title={t("restart.title")}
      lines={[t("restart.body"), ...losses]}
      confirmLabel={t(losesRules ? "restart.discard" : "restart.now")}
      cancelLabel={t("restart.later")}
      onConfirm={onRestart}
      onCancel={onLater}
    />
  );
}

/**
 * Asks for a restart when the language changes direction. It never looks at the
 * phone's flags, which Expo Go resets, so it does not come back at every launch.
 */
export function RestartPrompt() {
  const { isRtl } = useTranslator();
  const hasProfile = useSnapshotStore(({ saved }) => saved.profiles.length > 0);
  const isRestoring = useIsRestoring();
  const [settledRtl, setSettledRtl] = useState(isRtl);
  const [isRestarting, setRestarting] = useState(false);

  useEffect(() => {
    if (!isRestarting) return;
    // A dialog that is still up at a reload can stay on the screen for good.
    const timer = setTimeout(() => void reloadAppAsync(), CLOSING_MS);
    return () => clearTimeout(timer);
  }, [isRestarting]);

  if (!hasProfile || isRestoring || isRestarting || isRtl === settledRtl)
    return null;
  return (
    <RestartDialog
      onRestart={() => setRestarting(true)}
      onLater={() => setSettledRtl(isRtl)}
    />
  );
}
