import { Image, View, useWindowDimensions } from "react-native";
import appIcon from "@/assets/icon.png";
import { UnreadProfiles, pickAndRestore } from "@/components/backup";
import { LoadProblems } from "@/components/feedback";
import { LanguagePicker, ProfileFields } from "@/components/settings";
import {
  AppText,
  BAR_TEXT_LIMIT,
  Button,
  Chip,
  FormScreen,
  Note,
  TextLimit,
} from "@/components/ui";
import { useProfileForm } from "@/hooks/use-profile-form";
import { useTranslator } from "@/hooks/use-translator";

/** In a narrower window the name would take two lines. */
const ROOM_FOR_TITLE = 360;

function Introduction() {
  const { width } = useWindowDimensions();
  const { t } = useTranslator();
  return (
    <TextLimit value={BAR_TEXT_LIMIT}>
      <View className="flex-row items-center gap-3 px-4 pb-2 pt-4">
        <Image
          aria-hidden
          source={appIcon}
          style={{ width: 60, height: 60, borderRadius: 16 }}
        />
        <View className="flex-1">
          <AppText
            role="heading"
            variant={width < ROOM_FOR_TITLE ? "large" : "title"}
          >
            {t("welcome.title")}
          </AppText>
          <Note text={t("welcome.about")} />
        </View>
      </View>
    </TextLimit>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslator();
  const form = useProfileForm();
  return (
    <FormScreen
      reachesBottom
      header={<Introduction />}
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
      <Chip
        icon="folder-open-outline"
        label={t("backup.restore")}
        onPress={() => void pickAndRestore()}
      />
    </FormScreen>
  );
}
