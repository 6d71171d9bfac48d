import { useState } from "react";
import { View } from "react-native";
import { contentsOf } from "@/components/tree";
import { AppText, Badge, Banner, Button, Note, Sheet } from "@/components/ui";
import { hasGrades } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import type { Backup } from "@/services/backup";
import { openBackup, restoreBackup } from "@/stores/backup-store";
import { closeSheet, openSheet, unlessOtherSheet } from "@/stores/sheet-store";
import { useSnapshotStore } from "@/stores/snapshot-store";
import type { Profile } from "@/types/gradebook";

/** Keeps a count with its noun. */
const unbroken = (fact: string) => fact.replace(/(\d) /, "$1\u00a0");

function BackedUpProfile({
  profile,
  hasFailed,
}: {
  profile: Profile;
  hasFailed: boolean;
}) {
  const translator = useTranslator();
  const { t, name } = translator;
  const isBack = useSnapshotStore(({ saved }) =>
    saved.profiles.some(({ id }) => id === profile.id),
  );
  const facts = [
    t(`profile.${profile.type}`),
    ...contentsOf(translator, profile, profile),
    ...(hasGrades(profile) ? [] : [t("restore.noGrades")]),
  ];
  return (
    <View role="listitem" className="items-start border-b border-line pb-2">
      <AppText variant="strong">{name(profile.name)}</AppText>
      <Note text={dotted(facts.map(unbroken))} />
      {hasFailed && (
        <Badge
          label={t(isBack ? "restore.isBack" : "restore.isNotBack")}
          tone={isBack ? "pass" : "fail"}
        />
      )}
    </View>
  );
}

interface RestoreSheetProps {
  backup: Backup;
  hasFailed?: boolean;
  onRestored: () => void;
}

/** What a picked file holds. After a failure, it says which profiles came back. */
function RestoreSheet(props: RestoreSheetProps) {
  const { backup, hasFailed = false, onRestored } = props;
  const { profiles, leftOut } = backup;
  const { t } = useTranslator();
  const [isRestoring, setRestoring] = useState(false);

  function restore(): void {
    setRestoring(true);
    void restoreBackup(backup).then(unlessOtherSheet(finish));
  }

  function finish(isRestored: boolean): void {
    // Even if the sheet was closed meanwhile, since it says which came back.
    if (!isRestored) return openSheet(<RestoreSheet {...props} hasFailed />);
    onRestored();
  }

  return (
    <Sheet
      title={t("backup.restore")}
      footer={
        <Button
          label={t("restore.confirm")}
          disabled={isRestoring}
          onPress={restore}
          className="flex-1"
        />
      }
    >
      {hasFailed ? (
        <Banner isWarning message={t("restore.stopped")} />
      ) : (
        <Note text={t("restore.adds")} />
      )}
      {[...new Set(leftOut)].map((cause) => (
        <Banner key={cause} isWarning message={t(`restore.leftOut.${cause}`)} />
      ))}
      <View role="list" className="gap-2">
        {profiles.map((profile) => (
          <BackedUpProfile
            key={profile.id}
            profile={profile}
            hasFailed={hasFailed}
          />
        ))}
      </View>
    </Sheet>
  );
}

export async function pickAndRestore(onRestored = closeSheet): Promise<void> {
  const open = unlessOtherSheet(openSheet);
  const backup = await openBackup();
  if (backup) open(<RestoreSheet backup={backup} onRestored={onRestored} />);
}
