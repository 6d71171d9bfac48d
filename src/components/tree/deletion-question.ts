import type { Removal } from "@/components/ui";
import { branchLevel, countContents } from "@/gradebook";
import type { Translator } from "@/i18n";
import type { GradeNode, ProfileType } from "@/types/gradebook";

const KINDS = ["period", "unit", "subject", "assessment", "paper"] as const;

/** Asks before a node is deleted, and counts what goes with it. */
export function deletionQuestion(
  { t }: Translator,
  node: GradeNode,
  type: ProfileType,
): Removal["confirmation"] {
  const counts = countContents(node);
  const contents = KINDS.filter((kind) => counts[kind] > 0).map((kind) => {
    const noun =
      kind === "assessment" || kind === "paper"
        ? kind
        : branchLevel(kind, type);
    return t(`count.${noun}`, { count: counts[kind] });
  });
  return {
    title: t("delete.title", { name: node.name }),
    lines: [
      ...(contents.length > 0 ? [t("delete.contents"), ...contents] : []),
      t("delete.final"),
    ],
  };
}
