import { reloadAppAsync } from "expo";
import { useState } from "react";
import { Dialog } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import { useSnapshotStore } from "@/stores/snapshot-store";

/**
 * Asks for a restart when the language changes direction. It never looks at the
 * phone's flags, which Expo Go resets, so it does not come back at every launch.
 */
export function RestartPrompt() {
  const { t, isRtl } = useTranslator();
  const hasProfile = useSnapshotStore(({ saved }) => saved.profiles.length > 0);
  const [settledRtl, setSettledRtl] = useState(isRtl);
  if (!hasProfile || isRtl === settledRtl) return null;
  return (
    <Dialog
      isDestructive={false}
      title={t("restart.title")}
      lines={[t("restart.body")]}
      confirmLabel={t("restart.now")}
      cancelLabel={t("restart.later")}
      onConfirm={() => void reloadAppAsync()}
      onCancel={() => setSettledRtl(isRtl)}
    />
  );
}
