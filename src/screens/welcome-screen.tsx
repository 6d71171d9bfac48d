import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LoadProblems } from "@/components/feedback";
import { LanguagePicker, ProfileFields } from "@/components/settings";
import { AppText, Button, FormScroll, Screen } from "@/components/ui";
import { useProfileForm } from "@/hooks/use-profile-form";
import { useTranslator } from "@/hooks/use-translator";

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
      <FormScroll>
        <LoadProblems />
        <AppText colour="muted">{t("welcome.pitch")}</AppText>
        <LanguagePicker />
        <ProfileFields form={form} isNew />
      </FormScroll>
    </Screen>
  );
}
