import { useState } from "react";
import { View } from "react-native";
import { Banner, Button, Dialog } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import { saveUnread } from "@/stores/backup-store";
import { removeUnread, useSnapshotStore } from "@/stores/snapshot-store";
import type { UnreadProfile } from "@/types/snapshot";

function UnreadEntry({ id, name: stored, cause }: UnreadProfile) {
  const { t } = useTranslator();
  const [isAsking, setAsking] = useState(false);
  const name = stored ?? t("unread.unnamed");
  return (
    <Banner message={t(`unread.${cause}`, { name })}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="compact"
          label={t("unread.save")}
          onPress={() => void saveUnread(id)}
          className="grow"
        />
        <Button
          variant="compact"
          label={t("action.delete")}
          onPress={() => setAsking(true)}
          className="grow"
        />
      </View>
      {isAsking && (
        <Dialog
          title={t("delete.title", { name })}
          lines={[t("delete.final")]}
          confirmLabel={t("action.delete")}
          cancelLabel={t("action.cancel")}
          onConfirm={() => void removeUnread(id)}
          onCancel={() => setAsking(false)}
        />
      )}
    </Banner>
  );
}

/** The stored profiles that this release cannot open. */
export function UnreadProfiles() {
  const unread = useSnapshotStore((state) => state.unread);
  return unread.map((profile) => <UnreadEntry key={profile.id} {...profile} />);
}
