import { View } from "react-native";
import { Choice, IconButton } from "@/components/ui";
import { switchProfile } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { commit } from "@/stores/commit";
import { useSnapshotStore } from "@/stores/snapshot-store";
import type { Profile } from "@/types/gradebook";

interface ProfileListProps {
  onSwitched?: () => void;
  onEdit?: (profile: Profile) => void;
}

export function ProfileList({ onSwitched, onEdit }: ProfileListProps) {
  const { t, name } = useTranslator();
  const profiles = useSnapshotStore(({ saved }) => saved.profiles);
  const active = useProfile();

  return (
    <View
      role="radiogroup"
      aria-label={t("settings.profiles")}
      className="gap-2"
    >
      {profiles.map((profile) => (
        <View key={profile.id} className="flex-row items-center gap-2">
          <Choice
            label={name(profile.name)}
            hint={t(`profile.${profile.type}`)}
            isChosen={profile.id === active.id}
            onPress={() => void commit(switchProfile(profile.id), onSwitched)}
            className="flex-1"
          />
          {onEdit && (
            <IconButton
              icon="create-outline"
              label={t("action.edit", { name: profile.name })}
              onPress={() => onEdit(profile)}
            />
          )}
        </View>
      ))}
    </View>
  );
}
