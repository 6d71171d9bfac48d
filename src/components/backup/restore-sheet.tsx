import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { View } from "react-native";
import { contentsOf } from "@/components/tree";
import { AppText, Badge, Banner, Button, Note, Sheet } from "@/components/ui";
import { hasGrades } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import {
  closeBackup,
  restoreBackup,
  useBackupStore,
} from "@/stores/backup-store";
import { useSnapshotStore } from "@/stores/snapshot-store";
import type { Profile } from "@/types/gradebook";
import type { RootRoutes } from "@/types/navigation";

/** Keeps a count with its noun. */
const unbroken = (fact: string) => fact.replace(/(\d) /, "$1\u00a0");

function BackedUpProfile({
  profile,
  hasFailed,
}: {
  profile: Profile;
  hasFailed: boolean;
}) {
  const translator = useTranslator();
  const { t, name } = translator;
  const isBack = useSnapshotStore(({ saved }) =>
    saved.profiles.some(({ id }) => id === profile.id),
  );
  const facts = [
    t(`profile.${profile.type}`),
    ...contentsOf(translator, profile, profile.type),
    ...(hasGrades(profile) ? [] : [t("restore.noGrades")]),
  ];
  return (
    <View role="listitem" className="items-start border-b border-line pb-2">
      <AppText variant="strong">{name(profile.name)}</AppText>
      <Note text={dotted(facts.map(unbroken))} />
      {hasFailed && (
        <Badge
          label={t(isBack ? "restore.isBack" : "restore.isNotBack")}
          tone={isBack ? "pass" : "fail"}
        />
      )}
    </View>
  );
}

/** What a picked file holds. After a failure, it says which profiles came back. */
export function RestoreSheet() {
  const { t } = useTranslator();
  const navigation = useNavigation<NavigationProp<RootRoutes>>();
  const showYear = () => navigation.navigate("Tabs", { screen: "Year" });
  const { opened, hasFailed } = useBackupStore();
  if (!opened) return null;
  const { profiles, leftOut } = opened;
  return (
    <Sheet
      title={t("backup.restore")}
      onClose={closeBackup}
      footer={
        <Button
          label={t("restore.confirm")}
          onPress={() => void restoreBackup(opened, showYear)}
          className="flex-1"
        />
      }
    >
      {hasFailed ? (
        <Banner isWarning message={t("restore.stopped")} />
      ) : (
        <Note text={t("restore.adds")} />
      )}
      {[...new Set(leftOut)].map((cause) => (
        <Banner key={cause} isWarning message={t(`restore.leftOut.${cause}`)} />
      ))}
      <View role="list" className="gap-2">
        {profiles.map((profile) => (
          <BackedUpProfile
            key={profile.id}
            profile={profile}
            hasFailed={hasFailed}
          />
        ))}
      </View>
    </Sheet>
  );
}
