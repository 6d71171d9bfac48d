import { Button, Note, Section } from "@/components/ui";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { SAVES_TO_FOLDER } from "@/services/files";
import {
  saveBackup,
  saveWithoutGrades,
  shareBackup,
} from "@/stores/backup-store";
import { pickAndRestore } from "./restore-sheet";

export function BackupSection({ onRestored }: { onRestored: () => void }) {
  const { t } = useTranslator();
  const profile = useProfile();
  return (
    <Section title={t("settings.data")}>
      <Note text={t("settings.privacy")} />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t("backup.save")}
        onPress={() => void saveBackup()}
      />
      {SAVES_TO_FOLDER && (
        <Button
          variant="secondary"
          icon="share-social-outline"
          label={t("backup.share")}
          onPress={() => void shareBackup()}
        />
      )}
      <Button
        variant="secondary"
        icon="folder-open-outline"
        label={t("backup.restore")}
        onPress={() => void pickAndRestore(onRestored)}
      />
      <Button
        variant="secondary"
        icon="people-outline"
        label={t("backup.withoutGrades")}
        onPress={() => void saveWithoutGrades(profile)}
      />
      <Note text={t("backup.withoutGradesHint", { name: profile.name })} />
    </Section>
  );
}
