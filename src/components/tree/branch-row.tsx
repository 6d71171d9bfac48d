import { AverageFigure, StatusLine, standingOf } from "@/components/results";
import { IconButton, Note, Row } from "@/components/ui";
import type { NodeResult } from "@/engine";
import { useOpenNode } from "@/hooks/use-open-node";
import { useTranslator } from "@/hooks/use-translator";
import { dotted, justUnder, type Translator } from "@/i18n";
import type { Branch, NodePath, ProfileType } from "@/types/gradebook";

interface BranchRowProps {
  result: NodeResult<Branch>;
  parentPath: NodePath;
  type: ProfileType;
  /** False for a semester that weighs what its units do. */
  hasOwnWeight: boolean;
  isReordering: boolean;
  isFirst: boolean;
  isLast: boolean;
  onEdit: (branch: Branch) => void;
  onMove: (id: string, step: -1 | 1) => void;
}

function describeWeight({ t }: Translator, branch: Branch): string {
  return dotted([
    t(`weight.${branch.kind}`, { weight: branch.weight }),
    branch.kind === "unit" &&
      branch.coefficient !== null &&
      t("weight.subject", { weight: branch.coefficient }),
  ]);
}

export function BranchRow({
  result,
  parentPath,
  type,
  hasOwnWeight,
  isReordering,
  isFirst,
  isLast,
  onEdit,
  onMove,
}: BranchRowProps) {
  const translator = useTranslator();
  const { t } = translator;
  const openNode = useOpenNode();
  const { node, tally, threshold } = result;
  const { id, kind, name } = node;
  const near = justUnder(translator, tally.average, threshold);
  return (
    <Row
      hasChevron
      name={name}
      onPress={() => openNode(kind, [...parentPath, id])}
      figure={<AverageFigure tally={tally} />}
      actions={
        isReordering ? (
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
          </>
        ) : (
          <IconButton
            icon="create-outline"
            label={t("action.edit", { name })}
            onPress={() => onEdit(node)}
          />
        )
      }
    >
      <StatusLine {...standingOf(result, type)}>
        {hasOwnWeight && <Note text={describeWeight(translator, node)} />}
      </StatusLine>
      {near && <Note text={near} />}
    </Row>
  );
}
