import { TextButton } from "@/components/ui";
import { branchLevel } from "@/gradebook";
import { useEditor } from "@/hooks/use-editor";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { lacksPeriods } from "@/engine";
import type { Branch } from "@/types/gradebook";
import { BranchEditor } from "./branch-editor";

/** Offered while the year lacks periods. */
export function AddPeriod() {
  const { t } = useTranslator();
  const profile = useProfile();
  const { session, add } = useEditor<Branch>(profile.children, "period");
  return (
    <>
      {lacksPeriods(profile) && (
        <TextButton
          icon="add"
          label={t(`add.${branchLevel("period", profile.type)}`)}
          onPress={add}
        />
      )}
      {session && (
        <BranchEditor parent={profile} parentPath={[]} session={session} />
      )}
    </>
  );
}
