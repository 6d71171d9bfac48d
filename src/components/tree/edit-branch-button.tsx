import { useState } from "react";
import { IconButton } from "@/components/ui";
import { resultAt } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import type { Branch, NodePath } from "@/types/gradebook";
import { BranchEditor } from "./branch-editor";

/** Edits the period, unit or subject whose screen this is. */
export function EditBranchButton({
  branch,
  path,
}: {
  branch: Branch;
  path: NodePath;
}) {
  const { t } = useTranslator();
  const [isOpen, setOpen] = useState(false);
  const parentPath = path.slice(0, -1);
  const parent = resultAt(useEvaluation(), parentPath)?.node;
  return (
    <>
      <IconButton
        filled
        icon="create-outline"
        label={t("action.edit", { name: branch.name })}
        onPress={() => setOpen(true)}
      />
      {isOpen && parent && parent.kind !== "subject" && (
        <BranchEditor
          parent={parent}
          parentPath={parentPath}
          id={branch.id}
          item={branch}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
