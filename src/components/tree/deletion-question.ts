import type { Removal } from "@/components/ui";
import { branchLevel, countContents } from "@/gradebook";
import type { Translator } from "@/i18n";
import type { GradeNode, ProfileType } from "@/types/gradebook";

const KINDS = [
  "period",
  "unit",
  "subject",
  "assessment",
  "paper",
  "continuous",
] as const;

/** "2 semesters", "5 units" and so on, for each kind that a node holds. */
export function contentsOf(
  { t }: Translator,
  node: GradeNode,
  type: ProfileType,
): string[] {
  const counts = countContents(node);
  return KINDS.filter((kind) => counts[kind] > 0).map((kind) => {
    const noun =
      kind === "assessment" || kind === "paper" || kind === "continuous"
        ? kind
        : branchLevel(kind, type);
    return t(`count.${noun}`, { count: counts[kind] });
  });
}

/** Asks before a node is deleted, and counts what goes with it. */
export function deletionQuestion(
  translator: Translator,
  node: GradeNode,
  type: ProfileType,
): Removal["confirmation"] {
  const { t } = translator;
  const contents = contentsOf(translator, node, type);
  return {
    title: t("delete.title", { name: node.name }),
    lines: [
      ...(contents.length > 0 ? [t("delete.contents"), ...contents] : []),
      t("delete.final"),
    ],
  };
}
