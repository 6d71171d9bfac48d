import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Card, Wrap } from "@/components/ui";
import {
  alongScale,
  ancestorsOf,
  examOf,
  gradeRange,
  resultOf,
  type ExamResult,
  type NodeResult,
} from "@/engine";
import { useEvaluation, useRealEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import { OutOf } from "./average-figure";
import { ResultBar } from "./result-bar";
import { QualifiedStatus, SimulatedBadge } from "./status-line";

/** The same average without imagined grades. */
function RealOnly({ verdict }: Pick<ResultCardProps, "verdict">) {
  const { t, average } = useTranslator();
  const evaluation = useRealEvaluation();
  const real = (
    verdict.kind === "exam"
      ? examOf(evaluation)
      : resultOf(verdict.node.id, evaluation)
  )?.tally.average;

  return (
    <AppText variant="caption" colour="muted" className="ms-auto shrink">
      {t("format.labelled", {
        label: t("toggle.real"),
        value: average(real ?? null),
      })}
    </AppText>
  );
}

function BarLabels({ threshold }: { threshold: number }) {
  const { t, number, scale } = useTranslator();
  const { worst, best } = gradeRange(scale);
  const along = alongScale(threshold, scale);
  const label = (text: string) => (
    <AppText variant="caption" colour="muted">
      {text}
    </AppText>
  );
  return (
    <View aria-hidden testID="bar-labels" className="-my-1 flex-row">
      <View style={{ flexGrow: along }}>{label(number(worst))}</View>
      {label(t("result.passMark", { limit: threshold }))}
      <View className="items-end" style={{ flexGrow: 1 - along }}>
        {label(number(best))}
      </View>
    </View>
  );
}

interface ResultCardProps {
  verdict: NodeResult | ExamResult;
  children?: ReactNode;
}

export function ResultCard({ verdict, children }: ResultCardProps) {
  const { t, name, scale, average } = useTranslator();
  const evaluation = useEvaluation();
  const { level, tally } = verdict;
  const label = t(`average.${level}`);
  // A pupil has the same subject in each term.
  const term =
    level === "subject" &&
    "node" in verdict &&
    ancestorsOf(verdict.node.id, evaluation)[0];
  return (
    <Card label={label}>
      <View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="caption" colour="muted" className="shrink">
            {dotted([label, term && name(term.name)])}
          </AppText>
          {tally.simulated && <SimulatedBadge />}
          {tally.simulated && <RealOnly verdict={verdict} />}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <OutOf
            variant="display"
            colour={tally.simulated ? "imagined" : "ink"}
            grade={average(tally.average)}
            maxScore={scale.max}
          />
          <Wrap className="min-w-[45%] flex-1 justify-end">
            <QualifiedStatus verdict={verdict} />
          </Wrap>
        </View>
      </View>
      <ResultBar isLarge verdict={verdict} />
      <BarLabels threshold={verdict.threshold} />
      {children}
    </Card>
  );
}
