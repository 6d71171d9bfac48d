import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { useState } from "react";
import { Button, IconButton, Sheet } from "@/components/ui";
import { useTranslator } from "@/hooks/use-translator";
import type { TabRoutes } from "@/types/navigation";
import { ProfileList } from "./profile-list";

export function ProfileSwitcher() {
  const { t } = useTranslator();
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        filled
        icon="swap-horizontal"
        label={t("profile.switch")}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t("profile.switch")}
          onClose={close}
          footer={
            <Button
              variant="secondary"
              label={t("profile.manage")}
              onPress={() => {
                close();
                navigation.navigate("Settings");
              }}
              className="flex-1"
            />
          }
        >
          <ProfileList onSwitched={close} />
        </Sheet>
      )}
    </>
  );
}
