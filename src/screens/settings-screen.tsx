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
import { openSheet } from "@/stores/sheet-store";
import { version } from "../../package.json";

export function SettingsScreen() {
  const { t } = useTranslator();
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
            onPress={() => openSheet(<ProfileEditor />)}
          />
        </Section>
        <Section title={t("settings.language")}>
          <LanguagePicker />
        </Section>
        <ClearImagined />
        <BackupSection />
        <AppText centred variant="caption" colour="muted">
          {t("settings.version", {
            version,
          })}
        </AppText>
      </FormScroll>
    </Screen>
  );
}
