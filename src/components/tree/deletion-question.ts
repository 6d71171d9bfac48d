import type { Removal } from "@/components/ui";
import { branchLevel } from "@/engine";
import { countContents } from "@/gradebook";
import type { Translator } from "@/i18n";
import type { GradeNode, Profile } from "@/types/gradebook";

/** "2 semesters", "5 units" and so on, for each kind that a node holds. */
export function contentsOf(
  { t }: Translator,
  node: GradeNode,
  profile: Profile,
): string[] {
  const counts = countContents(node);
  return (Object.keys(counts) as (keyof typeof counts)[])
    .filter((kind) => counts[kind] > 0)
    .map((kind) => {
      const isBranch =
        kind === "period" || kind === "unit" || kind === "subject";
      return t(`count.${isBranch ? branchLevel(kind, profile) : kind}`, {
        count: counts[kind],
      });
    });
}

/** Asks before a node is deleted, and counts what goes with it. */
export function deletionQuestion(
  translator: Translator,
  node: GradeNode,
  profile: Profile,
): Removal["confirmation"] {
  const { t } = translator;
  const contents = contentsOf(translator, node, profile);
  return {
    title: t("delete.title", { name: node.name }),
    lines: [
      ...(contents.length > 0 ? [t("delete.contents"), ...contents] : []),
      t("delete.final"),
    ],
  };
}
