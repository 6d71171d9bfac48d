import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Card } from "@/components/ui";
import {
  alongScale,
  examOf,
  gradeRange,
  resultOf,
  shownGain,
  standingOf,
  type ExamResult,
  type Figure,
  type NodeResult,
} from "@/engine";
import { levelOf } from "@/gradebook";
import { useEvaluation, useRealEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { dotted, type Translator } from "@/i18n";
import { OutOf } from "./average-figure";
import { ResultBar } from "./result-bar";
import { SimulatedBadge, StatusLine } from "./status-line";

/** Where lower is better, a sign could be read either way, so words say it. */
function describeGain({ t, signed, figure, scale }: Translator, gain: Figure) {
  if (!scale.lowerIsBetter || Number(gain) === 0) return signed(gain);
  const gap = figure(gain.replace("-", "") as Figure);
  return t(Number(gain) > 0 ? "result.gapBetter" : "result.gapWorse", { gap });
}

/** The same average without imagined grades, and what those change. */
function RealOnly({ verdict }: Pick<ResultCardProps, "verdict">) {
  const translator = useTranslator();
  const { t, average: spell, scale } = translator;
  const evaluation = useRealEvaluation();
  const real = (
    verdict.kind === "exam"
      ? examOf(evaluation)
      : resultOf(verdict.node.id, evaluation)
  )?.tally.average;
  const { average } = verdict.tally;
  return (
    <AppText variant="caption" colour="muted" className="ms-auto shrink">
      {t("format.labelled", {
        label: t("toggle.real"),
        value: spell(real ?? null),
      })}
      {average && real && (
        <AppText variant="tag" colour="imagined">
          {` (${describeGain(translator, shownGain(real, average, scale))})`}
        </AppText>
      )}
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
  /** A pupil has the same subject in each term. */
  term?: string;
  target: number | null;
  children?: ReactNode;
}

export function ResultCard({
  verdict,
  term,
  target,
  children,
}: ResultCardProps) {
  const { t, name, scale, average } = useTranslator();
  const evaluation = useEvaluation();
  const level = levelOf(verdict, evaluation.profile);
  const standing = standingOf(verdict, evaluation);
  const label = t(`average.${level}`);
  return (
    <Card label={label}>
      <View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="caption" colour="muted" className="shrink">
            {dotted([label, term && name(term)])}
          </AppText>
          {standing.simulated && <SimulatedBadge />}
          {standing.simulated && <RealOnly verdict={verdict} />}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <OutOf
            variant="display"
            colour={standing.simulated ? "imagined" : "ink"}
            grade={average(verdict.tally.average)}
            maxScore={scale.max}
          />
          <StatusLine
            level={level}
            {...standing}
            simulated={false}
            className="min-w-[45%] flex-1 justify-end"
          />
        </View>
      </View>
      <ResultBar
        isLarge
        verdict={verdict}
        word={standing.word}
        target={target}
      />
      <BarLabels threshold={verdict.threshold} />
      {children}
    </Card>
  );
}
