import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Card } from "@/components/ui";
import {
  ancestorsOf,
  cardLines,
  creditRemarks,
  resultAt,
  standingOf,
} from "@/engine";
import { levelOf } from "@/gradebook";
import { useEvaluation, useRealEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import type { GradeNode, NodePath } from "@/types/gradebook";
import { RemarkLines } from "./remark-lines";
import { ResultCard } from "./result-card";
import { BadgeLine } from "./status-line";
import { Why } from "./why";

interface NodeCardProps {
  node: GradeNode;
  path: NodePath;
  /** Quiet actions, beside "Why?". */
  children?: ReactNode;
}

/** For what has no result, since it does not count. */
export function LeftOutBadges({ node }: { node: GradeNode }) {
  const { t } = useTranslator();
  return (
    <>
      <Badge label={t("status.excluded")} tone="muted" />
      {node.kind === "unit" && node.validated && (
        <Badge label={t("status.validated")} tone="pass" />
      )}
    </>
  );
}

/** The result of a year, a period, a unit or a subject, and what is still needed. */
export function NodeCard({ node, path, children }: NodeCardProps) {
  const evaluation = useEvaluation();
  const { t } = useTranslator();
  const result = resultAt(evaluation, path);
  const real = useRealEvaluation(result?.tally.simulated === true);
  const level = levelOf(node.kind, evaluation.profile.type);
  if (!result) {
    return (
      <Card label={t(`average.${level}`)}>
        <BadgeLine>
          <LeftOutBadges node={node} />
        </BadgeLine>
        <RemarkLines remarks={creditRemarks(node, evaluation)} />
        {children}
      </Card>
    );
  }

  const ancestors = ancestorsOf(evaluation, path);
  const isBlank = node.kind === "year" && node.children.length === 0;
  return (
    <ResultCard
      level={level}
      term={level === "subject" ? ancestors.at(-1)?.node.name : undefined}
      standing={standingOf(result, evaluation)}
      average={result.tally.average}
      realAverage={(real && resultAt(real, path)?.tally.average) ?? null}
    >
      {!isBlank && (
        <RemarkLines {...cardLines(result, ancestors, evaluation)} />
      )}
      <View className="-mb-2.5 -mt-2 flex-row flex-wrap items-center justify-between gap-x-4">
        {!isBlank && <Why path={path} />}
        {children}
      </View>
    </ResultCard>
  );
}
