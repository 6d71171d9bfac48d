import { useState, type ReactElement } from "react";
import { Chip } from "@/components/ui";
import { resultOf } from "@/engine";
import { childrenOf, moveBranch } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { describeWeight, dotted, type Translator } from "@/i18n";
import type { Branch, GradeNode, Profile } from "@/types/gradebook";
import { BranchRow, EditableRow } from "./branch-row";

/** Periods say their weights only where those differ and count. Units say what they weigh once one has a coefficient. */
function noteOn(
  translator: Translator,
  branch: Branch,
  siblings: Branch[],
  profile: Profile,
): string {
  const { t } = translator;
  const weight = describeWeight(translator, branch.weight);
  const credits = (count: number) => t("weight.unit", { count });
  if (branch.kind === "subject")
    return dotted([
      weight,
      branch.credits !== undefined && credits(branch.credits),
    ]);
  if (branch.kind === "period") {
    const isUnused =
      profile.type === "university" && profile.rules.weighByUnits;
    return isUnused || siblings.every((each) => each.weight === branch.weight)
      ? ""
      : weight;
  }
  const hasAny = siblings.some(
    (each) => each.kind === "unit" && each.coefficient,
  );
  return dotted([
    credits(branch.weight),
    branch.coefficient
      ? describeWeight(translator, branch.coefficient)
      : hasAny && !branch.excluded && t("weight.byCredits"),
  ]);
}

/** The rows of a node's children, and the one "Edit" that shows their pencils and arrows. `opened` has its own rows, down to its subjects. */
export function useBranchRows(parent: GradeNode, opened?: Branch) {
  const translator = useTranslator();
  const evaluation = useEvaluation();
  const { profile } = evaluation;
  const editProfile = useEditProfile();
  const [isEditing, setEditing] = useState(false);
  const children = childrenOf(parent);
  if (isEditing && children.length === 0) setEditing(false);

  function rowsOf(branch: Branch, isOwn: boolean): ReactElement[] {
    const below = !isOwn || branch === opened ? childrenOf(branch) : [];
    return [
      <BranchRow
        key={branch.id}
        branch={branch}
        result={resultOf(branch.id, evaluation)}
        alwaysHasBadge={isOwn && branch.kind !== "subject"}
        note={isOwn ? noteOn(translator, branch, children, profile) : undefined}
        rank={
          branch.kind === "period" || childrenOf(branch).length > 0
            ? "head"
            : isOwn || branch.kind === "unit"
              ? undefined
              : "under"
        }
      />,
      ...below.flatMap((child) => rowsOf(child, false)),
    ];
  }

  return {
    isEditing,
    openedRows: opened && !isEditing ? rowsOf(opened, true) : [],
    rows: children.flatMap((child, index) =>
      isEditing ? (
        <EditableRow
          key={child.id}
          branch={child}
          isFirst={index === 0}
          isLast={index === children.length - 1}
          onMove={(id, step) =>
            void editProfile(moveBranch(parent.id, id, step))
          }
        />
      ) : child === opened ? (
        []
      ) : (
        rowsOf(child, true)
      ),
    ),
    edit: children.length > 0 && (
      <Chip
        label={translator.t(isEditing ? "action.done" : "action.editList")}
        onPress={() => setEditing(!isEditing)}
      />
    ),
  };
}
