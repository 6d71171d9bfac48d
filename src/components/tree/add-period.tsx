import { TextButton } from "@/components/ui";
import { branchLevel } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { lacksPeriods } from "@/engine";
import { openNewBranch } from "./branch-editor";

/** Offered while the year lacks periods. */
export function AddPeriod() {
  const { t } = useTranslator();
  const profile = useProfile();
  if (!lacksPeriods(profile)) return null;
  return (
    <TextButton
      icon="add"
      label={t(`add.${branchLevel("period", profile.type)}`)}
      onPress={() => openNewBranch(profile, [], profile.type)}
    />
  );
}
