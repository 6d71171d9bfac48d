import { Chip, EmptyState } from "@/components/ui";
import { levelOf } from "@/engine";
import { modelHolder, modelPeriod, nodesDownTo } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { BranchLevel, GradeNode } from "@/types/gradebook";
import { editBranch } from "./branch-editor";

/** What an empty screen leads with: adding its first child or else assessment, and a copy to start from, if there is one. */
export function FirstStep({
  node,
  adds,
}: {
  node: GradeNode;
  adds?: BranchLevel;
}) {
  const { t } = useTranslator();
  const profile = useProfile();
  const model =
    node.kind === "period"
      ? modelPeriod(profile)
      : node.kind !== "year" &&
        !adds &&
        modelHolder(
          node.kind,
          nodesDownTo(profile, node.id).at(-2) ?? profile,
          profile,
        );
  return (
    <EmptyState
      title={t(`empty.${adds ?? "assessment"}`)}
      hint={t(`emptyHint.${adds ?? "assessment"}`)}
    >
      {model && node.kind !== "year" && (
        <Chip
          icon="copy-outline"
          label={t(
            model.kind === "period" ? "copy.period" : "copy.subject",
            { name: model.name },
            [levelOf(node, profile)],
          )}
          onPress={() => editBranch(node, { startsAsCopy: true })}
        />
      )}
    </EmptyState>
  );
}
