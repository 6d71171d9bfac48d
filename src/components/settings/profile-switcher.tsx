import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { Button, IconButton, Sheet } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import { closeSheet, openSheet } from "@/stores/sheet-store";
import type { TabRoutes } from "@/types/navigation";
import { ProfileList } from "./profile-list";

export function ProfileSwitcher() {
  const { t } = useTranslator();
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const open = () =>
    openSheet(
      <Sheet
        title={t("profile.switch")}
        footer={
          <Button
            variant="secondary"
            label={t("profile.manage")}
            onPress={() => {
              closeSheet();
              navigation.navigate("Settings");
            }}
            className="flex-1"
          />
        }
      >
        <ProfileList onSwitched={closeSheet} />
      </Sheet>,
    );
  return (
    <IconButton
      filled
      icon="swap-horizontal"
      label={t("profile.switch")}
      onPress={open}
    />
  );
}
