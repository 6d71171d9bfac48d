import { View } from "react-native";
import { Banner, Button, Dialog } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import { saveUnread } from "@/stores/backup-store";
import { closeSheet, openSheet, unlessOtherSheet } from "@/stores/sheet-store";
import { removeUnread, useSnapshotStore } from "@/stores/snapshot-store";
import type { UnreadProfile } from "@/types/snapshot";

function UnreadEntry({ id, name: stored, cause }: UnreadProfile) {
  const { t } = useTranslator();
  const name = stored ?? t("unread.unnamed");

  async function remove(): Promise<void> {
    const close = unlessOtherSheet(closeSheet);
    if (await removeUnread(id)) close();
  }
  const ask = () =>
    openSheet(
      <Dialog
        title={t("delete.title", { name })}
        lines={[t("delete.final")]}
        confirmLabel={t("action.delete")}
        onConfirm={remove}
      />,
    );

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
          onPress={ask}
          className="grow"
        />
      </View>
    </Banner>
  );
}

/** The stored profiles that this release cannot open. */
export function UnreadProfiles() {
  const unread = useSnapshotStore((state) => state.unread);
  return unread.map((profile) => <UnreadEntry key={profile.id} {...profile} />);
}
