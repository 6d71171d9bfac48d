import type { ReactNode } from "react";
import { AppText, Badge, Card, Wrap } from "@/components/ui";
import { cardLines, creditsIn, levelOf, resultOf } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { fitCard } from "@/i18n";
import type { GradeNode } from "@/types/gradebook";
import { RemarkLines } from "./remark-lines";
import { ResultCard } from "./result-card";
import { SimulatedBadge } from "./status-line";
import { Why } from "./why";

/** For what has no result, since it does not count. */
export function LeftOutBadge({ node }: { node: GradeNode }) {
  const { t } = useTranslator();
  return "validated" in node && node.validated ? (
    <Badge label={t("counting.validated")} tone="pass" />
  ) : (
    <Badge label={t("counting.excluded")} tone="muted" />
  );
}

interface NodeCardProps {
  node: GradeNode;
  /** Chips, beside "Why?". */
  children?: ReactNode;
}

/** The result of a year, a period, a unit or a subject, and what is still needed. */
export function NodeCard({ node, children }: NodeCardProps) {
  const evaluation = useEvaluation();
  const { t } = useTranslator();
  const result = resultOf(node.id, evaluation);
  const level = levelOf(node, evaluation.profile);
  const lines = result && cardLines(result, evaluation);
  const { earned, entered, simulated } = creditsIn(node, evaluation);
  const foot = (
    <Wrap>
      {result ? <Why id={node.id} /> : <LeftOutBadge node={node} />}
      {children}
      {entered > 0 && (
        <AppText variant="caption" colour="muted" className="ms-auto">
          {t("result.credits", { earned, count: entered })}
        </AppText>
      )}
      {(lines?.simulated || (simulated && !result?.tally.simulated)) && (
        <SimulatedBadge />
      )}
    </Wrap>
  );
  if (!result || !lines)
    return <Card label={t(`average.${level}`)}>{foot}</Card>;
  return (
    <ResultCard verdict={result}>
      <RemarkLines remarks={fitCard(lines.remarks, evaluation, result)} />
      {foot}
    </ResultCard>
  );
}
