import { UnreadProfiles, pickAndRestore } from "@/components/backup";
import { LoadProblems } from "@/components/feedback";
import { LanguagePicker, ProfileFields } from "@/components/settings";
import { AppText, Button, FormScreen, TextButton } from "@/components/ui";
import { useProfileForm } from "@/hooks/use-profile-form";
import { useTranslator } from "@/hooks/use-translator";

export function WelcomeScreen() {
  const { t } = useTranslator();
  const form = useProfileForm();
  return (
    <FormScreen
      reachesBottom
      title={t("welcome.title")}
      notes={
        <AppText centred variant="caption" colour="muted">
          {t("disclaimer")}
        </AppText>
      }
      buttons={
        <Button
          label={t("welcome.start")}
          onPress={form.submit}
          className="flex-1"
        />
      }
    >
      <LoadProblems />
      <UnreadProfiles />
      <LanguagePicker />
      <ProfileFields form={form} isNew />
      <TextButton
        icon="folder-open-outline"
        label={t("backup.restore")}
        onPress={() => void pickAndRestore()}
      />
    </FormScreen>
  );
}
