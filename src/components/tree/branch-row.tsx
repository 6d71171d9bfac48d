import { LeftOutBadge, ResultRow } from "@/components/results";
import { IconButton, Row, type RowProps } from "@/components/ui";
import type { NodeResult } from "@/engine";
import { useOpenNode } from "@/hooks/use-open-node";
import { useTranslator } from "@/hooks/use-translator";
import type { Branch } from "@/types/gradebook";
import { editBranch } from "./branch-editor";

/** Each of these keeps its identity while the branch's result does. */
interface BranchRowProps extends Pick<RowProps, "note" | "rank"> {
  branch: Branch;
  /** None if it does not count. */
  result?: NodeResult;
  alwaysHasBadge: boolean;
}

export function BranchRow({
  branch,
  result,
  alwaysHasBadge,
  note,
  rank,
}: BranchRowProps) {
  const openNode = useOpenNode();
  const row = { note, rank, onPress: () => openNode(branch) };
  return result ? (
    <ResultRow
      {...row}
      verdict={result}

      alwaysHasBadge={alwaysHasBadge}
    />
  ) : (
    <Row
      {...row}
      isMuted
      name={branch.name}
      badges={<LeftOutBadge node={branch} />}
    />
  );
}

interface EditableRowProps {
  branch: Branch;
  isFirst: boolean;
  isLast: boolean;
  onMove: (id: string, step: -1 | 1) => void;
}

/** The same row while its list is being edited. */
export function EditableRow({
  branch,
  isFirst,
  isLast,
  onMove,
}: EditableRowProps) {
  const { t } = useTranslator();
  const { id, name } = branch;
  return (
    <Row
      name={name}
      actions={
        <>
          <IconButton
            icon="arrow-up"
            label={t("action.moveUp", { name })}
            disabled={isFirst}
            onPress={() => onMove(id, -1)}
          />
          <IconButton
            icon="arrow-down"
            label={t("action.moveDown", { name })}
            disabled={isLast}
            onPress={() => onMove(id, 1)}
          />
          <IconButton
            icon="create-outline"
            label={t("action.edit", { name })}
            onPress={() => editBranch(branch)}
          />
        </>
      }
    />
  );
}
