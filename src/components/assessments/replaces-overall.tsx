import { Banner } from "@/components/ui";
import { effectiveGrade } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import type { GradeNode } from "@/types/gradebook";

/** The grades of its own that a subject or unit loses with its first assessment or subject. */
export function gradesReplaced(node: GradeNode | undefined) {
  if (node?.kind !== "subject" && node?.kind !== "unit") return null;
  const grade = node.overall
    ? (node.overall.realGrade ?? effectiveGrade(node.overall, true))
    : null;
  const hasResit = node.kind === "unit" && node.resit !== undefined;
  return grade !== null || hasResit ? { grade, hasResit } : null;
}

export function ReplacesOverall({ node }: { node: GradeNode | undefined }) {
  const { t, number } = useTranslator();
  const replaced = gradesReplaced(node);
  if (!replaced) return null;
  const lines = [
    t("field.replacesOverall", { grade: number(replaced.grade) || "—" }),
    ...(replaced.hasResit ? [t("field.replacesResit")] : []),
  ];
  return <Banner isWarning message={lines.join(" ")} />;
}
