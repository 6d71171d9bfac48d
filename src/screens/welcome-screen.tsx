import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { UnreadProfiles } from "@/components/backup";
import { LoadProblems } from "@/components/feedback";
import { LanguagePicker, ProfileFields } from "@/components/settings";
import {
  AppText,
  Button,
  FormScroll,
  Screen,
  TextButton,
} from "@/components/ui";
import { useProfileForm } from "@/hooks/use-profile-form";
import { useTranslator } from "@/hooks/use-translator";
import { openBackup } from "@/stores/backup-store";

export function WelcomeScreen() {
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const form = useProfileForm();
  return (
    <Screen
      title={t("welcome.title")}
      footer={
        <View className="gap-2" style={{ paddingBottom: insets.bottom }}>
          <AppText centred variant="caption" colour="muted">
            {t("disclaimer")}
          </AppText>
          <Button label={t("welcome.start")} onPress={form.submit} />
        </View>
      }
    >
      <FormScroll showsMore>
        <LoadProblems />
        <LanguagePicker />
        <ProfileFields form={form} isNew />
        <TextButton
          icon="folder-open-outline"
          label={t("backup.restore")}
          onPress={() => void openBackup()}
        />
        <UnreadProfiles />
      </FormScroll>
    </Screen>
  );
}
