import { Banner, Dialog } from "@/components/ui";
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

        onConfirm={remove}
      />,
    );

  return (
    <Banner
      message={t(`unread.${cause}`, { name })}
      actions={[
        { label: t("unread.save"), onPress: () => void saveUnread(id) },
        { label: t("action.delete"), onPress: ask },
      ]}
    />
  );
}

/** The stored profiles that this release cannot open. */
export function UnreadProfiles() {
  const unread = useSnapshotStore((state) => state.unread);
  return unread.map((profile) => <UnreadEntry key={profile.id} {...profile} />);
}
