import { IconButton, TextButton } from "@/components/ui";
import { modelPeriod, modelSubject } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { openSheet } from "@/stores/sheet-store";
import type { Branch, Group, NodePath } from "@/types/gradebook";
import { BranchEditor } from "./branch-editor";

interface EditBranchButtonProps {
  branch: Branch;
  parent: Group;
  path: NodePath;
  /** For an empty subject or period: offers what another holds, if there is one to copy. */
  offersCopy?: boolean;
}

/** Edits the period, unit or subject whose screen this is. */
export function EditBranchButton({
  branch,
  parent,
  path,
  offersCopy = false,
}: EditBranchButtonProps) {
  const { t } = useTranslator();
  const profile = useProfile();
  const edit = () =>
    openSheet(
      <BranchEditor
        parentPath={path.slice(0, -1)}
        opened={branch}
        startsAsCopy={offersCopy}
      />,
    );
  const model =
    offersCopy &&
    (branch.kind === "period"
      ? modelPeriod(profile)
      : modelSubject(parent, profile));
  return (
    <>
      {!offersCopy && (
        <IconButton
          filled
          icon="create-outline"
          label={t("action.edit", { name: branch.name })}
          onPress={edit}
        />
      )}
      {model && (
        <TextButton
          icon="copy-outline"
          label={t(`copy.${model.kind}`, { name: model.name })}
          onPress={edit}
        />
      )}
    </>
  );
}
