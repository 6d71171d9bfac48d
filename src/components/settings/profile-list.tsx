import { View } from "react-native";
import { Choice, IconButton } from "@/components/ui";
import { evaluate, topResults } from "@/engine";
import { switchProfile } from "@/gradebook";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { describeResult, dotted, translatorIn } from "@/i18n";
import { commit } from "@/stores/commit";
import { useSnapshotStore } from "@/stores/snapshot-store";
import type { Profile } from "@/types/gradebook";

interface ProfileChoiceProps {
  profile: Profile;
  isChosen: boolean;
  onPress: () => void;
}

/** With its result, on its own scale: the year's, or else the diploma's. */
function ProfileChoice({ profile, isChosen, onPress }: ProfileChoiceProps) {
  const { t, name, language } = useTranslator();
  const [result] = topResults(evaluate(profile, useShowImagined()));
  const hint = dotted([
    t(`profile.${profile.type}`),
    result && describeResult(translatorIn(language, profile), result),
  ]);
  return (
    <Choice
      label={name(profile.name)}
      hint={hint}
      isChosen={isChosen}
      onPress={onPress}
      className="flex-1"
    />
  );
}

interface ProfileListProps {
  onSwitched?: () => void;
  onEdit?: (profile: Profile) => void;
}

export function ProfileList({ onSwitched, onEdit }: ProfileListProps) {
  const { t } = useTranslator();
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
          <ProfileChoice
            profile={profile}
            isChosen={profile.id === active.id}
            onPress={() => void commit(switchProfile(profile.id), onSwitched)}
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
