import {
  AverageFigure,
  BadgeLine,
  LeftOutBadges,
  NearMiss,
  StatusLine,
} from "@/components/results";
import { IconButton, Note, Row } from "@/components/ui";
import type { NodeResult, Standing } from "@/engine";
import { useOpenNode } from "@/hooks/use-open-node";
import { useTranslator } from "@/hooks/use-translator";
import { dotted, type Translator } from "@/i18n";
import type {
  Branch,
  BranchLevel,
  Group,
  NodePath,
  Profile,
} from "@/types/gradebook";

type WeightShown = "none" | "own" | "withCoefficient";

/** Periods say their weights only where those differ and count. Units say what they weigh once one has a coefficient. */
export function weightShown(
  { kind, children }: Group,
  { type, rules }: Profile,
): WeightShown {
  const all: Branch[] = children;
  if (kind !== "year") {
    return all.some((child) => child.kind === "unit" && child.coefficient)
      ? "withCoefficient"
      : "own";
  }
  const areUnused = type === "university" && rules.weighByUnits;
  return areUnused || all.every(({ weight }) => weight === all[0]?.weight)
    ? "none"
    : "own";
}

interface BranchRowProps {
  branch: Branch;
  /** None if it does not count. */
  result?: NodeResult;
  standing?: Standing;
  parentPath: NodePath;
  level: BranchLevel;
  weight: WeightShown;
  isReordering: boolean;
  isFirst: boolean;
  isLast: boolean;
  onEdit: (branch: Branch) => void;
  onMove: (id: string, step: -1 | 1) => void;
}

function describeWeight(
  { t }: Translator,
  branch: Branch,
  shown: WeightShown,
): string {
  const coefficient = branch.kind === "unit" && branch.coefficient;
  return dotted([
    t(`weight.${branch.kind}`, { weight: branch.weight }),
    shown === "withCoefficient" &&
      (coefficient
        ? t("weight.subject", { weight: coefficient })
        : t("weight.byCredits")),
    branch.kind === "subject" &&
      branch.credits !== undefined &&
      t("weight.unit", { weight: branch.credits }),
  ]);
}

export function BranchRow({
  branch,
  result,
  standing,
  parentPath,
  level,
  weight,
  isReordering,
  isFirst,
  isLast,
  onEdit,
  onMove,
}: BranchRowProps) {
  const translator = useTranslator();
  const { t } = translator;
  const openNode = useOpenNode();
  const { id, kind, name } = branch;
  const weightNote = weight !== "none" && (
    <Note text={describeWeight(translator, branch, result ? weight : "own")} />
  );
  return (
    <Row
      hasChevron
      name={name}
      onPress={() => openNode(kind, [...parentPath, id])}
      isMuted={!result}
      figure={result && <AverageFigure tally={result.tally} />}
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
      {standing ? (
        <StatusLine
          level={level}
          // One line each, so that two periods fit under the year's card on a small phone.
          isTight={
            kind === "period" && standing.isProvisional && standing.simulated
          }
          {...standing}
        >
          {weightNote}
        </StatusLine>
      ) : (
        <BadgeLine>
          {weightNote}
          <LeftOutBadges node={branch} />
        </BadgeLine>
      )}
      {result && <NearMiss verdict={result} />}
    </Row>
  );
}
