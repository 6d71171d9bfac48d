import { useState } from "react";
import {
  ClearImagined,
  LanguagePicker,
  ProfileEditor,
  ProfileList,
} from "@/components/settings";
import {
  Banner,
  Button,
  FormScroll,
  Note,
  Screen,
  Section,
} from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import type { Profile } from "@/types/gradebook";

export function SettingsScreen() {
  const { t } = useTranslator();
  const [editing, setEditing] = useState<{ profile?: Profile } | null>(null);
  return (
    <Screen title={t("tab.Settings")}>
      <FormScroll>
        <Banner message={t("disclaimer")} />
        <Section title={t("settings.profiles")}>
          <ProfileList onEdit={(profile) => setEditing({ profile })} />
          <Button
            variant="secondary"
            icon="add"
            label={t("add.profile")}
            onPress={() => setEditing({})}
          />
        </Section>
        <LanguagePicker />
        <ClearImagined />
        <Section title={t("settings.data")}>
          <Note text={t("settings.privacy")} />
        </Section>
      </FormScroll>
      {editing && (
        <ProfileEditor {...editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
