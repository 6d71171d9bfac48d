import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { BackupSection, UnreadProfiles } from "@/components/backup";
import {
  ClearImagined,
  LanguagePicker,
  ProfileEditor,
  ProfileList,
} from "@/components/settings";
import {
  AppText,
  Banner,
  Button,
  FormScroll,
  Screen,
  Section,
} from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import { closeSheet, openSheet } from "@/stores/sheet-store";
import type { TabRoutes } from "@/types/navigation";
import { version } from "../../package.json";

export function SettingsScreen({
  navigation,
}: BottomTabScreenProps<TabRoutes, "Settings">) {
  const { t } = useTranslator();

  function showYear(): void {
    closeSheet();
    navigation.navigate("Year");
  }
  return (
    <Screen title={t("tab.Settings")}>
      <FormScroll>
        <Banner message={t("disclaimer")} />
        <Section title={t("settings.profiles")}>
          <ProfileList
            onEdit={(profile) => openSheet(<ProfileEditor profile={profile} />)}
          />
          <UnreadProfiles />
          <Button
            variant="secondary"
            icon="add"
            label={t("add.profile")}
            onPress={() => openSheet(<ProfileEditor onSaved={showYear} />)}
          />
        </Section>
        <Section title={t("settings.language")}>
          <LanguagePicker />
        </Section>
        <ClearImagined />
        <BackupSection onRestored={showYear} />
        <AppText centred variant="caption" colour="muted">
          {t("settings.version", {
            version,
          })}
        </AppText>
      </FormScroll>
    </Screen>
  );
}
