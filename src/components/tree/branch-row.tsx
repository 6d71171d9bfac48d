import { StatusLine, standingOf } from "@/components/results";
import { AppText, IconButton, Note, Row } from "@/components/ui";
import type { NodeResult } from "@/engine";
import { useOpenNode } from "@/hooks/use-open-node";
import { useTranslator } from "@/hooks/use-translator";
import { nearMissNote } from "@/i18n";
import type { Branch, NodePath, ProfileType } from "@/types/gradebook";

interface BranchRowProps {
  branch: Branch;
  result: NodeResult;
  parentPath: NodePath;
  type: ProfileType;
  isReordering: boolean;
  isFirst: boolean;
  isLast: boolean;
  onEdit: (branch: Branch) => void;
  onMove: (id: string, step: -1 | 1) => void;
}

export function BranchRow({
  branch,
  result,
  parentPath,
  type,
  isReordering,
  isFirst,
  isLast,
  onEdit,
  onMove,
}: BranchRowProps) {
  const translator = useTranslator();
  const { t, average } = translator;
  const openNode = useOpenNode();
  const { id, kind, name, weight } = branch;
  return (
    <Row
      hasChevron
      name={name}
      detail={t(`weight.${kind}`, { weight })}
      onPress={() => openNode(kind, [...parentPath, id])}
      figure={
        <AppText
          variant="heading"
          colour={result.tally.simulated ? "imagined" : "ink"}
        >
          {average(result.tally.average)}
        </AppText>
      }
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
            onPress={() => onEdit(branch)}
          />
        )
      }
    >
      <StatusLine {...standingOf(result, type)} />
      {nearMissNote(translator, result).map((text) => (
        <Note key={text} text={text} />
      ))}
    </Row>
  );
}
