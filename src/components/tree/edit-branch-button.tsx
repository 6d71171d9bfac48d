import { IconButton } from "@/components/ui";
import { useEditor } from "@/hooks/use-editor";
import { useTranslator } from "@/hooks/use-translator";
import type { Branch, Group, NodePath } from "@/types/gradebook";
import { BranchEditor } from "./branch-editor";

interface EditBranchButtonProps {
  branch: Branch;
  parent: Group;
  path: NodePath;
}

/** Edits the period, unit or subject whose screen this is. */
export function EditBranchButton({
  branch,
  parent,
  path,
}: EditBranchButtonProps) {
  const { t } = useTranslator();
  const { session, edit } = useEditor([branch], branch.kind);
  return (
    <>
      <IconButton
        filled
        icon="create-outline"
        label={t("action.edit", { name: branch.name })}
        onPress={() => edit(branch)}
      />
      {session && (
        <BranchEditor
          parent={parent}
          parentPath={path.slice(0, -1)}
          session={session}
        />
      )}
    </>
  );
}
