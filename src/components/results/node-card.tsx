import type { ReactNode } from "react";
import { View } from "react-native";
import {
  ancestorsOf,
  creditsOf,
  resultAt,
  type Evaluation,
  type NodeResult,
} from "@/engine";
import { useEvaluation, useRealEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { cardOutlook, type Translator } from "@/i18n";
import type { NodePath } from "@/types/gradebook";
import { NeededLines } from "./needed-lines";
import { ResultCard } from "./result-card";
import { standingOf } from "./status-line";

interface NodeCardProps {
  result: NodeResult;
  path: NodePath;
  children?: ReactNode;
}

function creditsLine(
  { t }: Translator,
  result: NodeResult,
  evaluation: Evaluation,
  isProvisional: boolean,
): string[] {
  const { kind } = result.node;
  const hasCredits = kind === "year" || kind === "period";
  if (!hasCredits || evaluation.profile.type !== "university") return [];
  const semesters = kind === "year" ? result.children : [result];
  const credits = creditsOf(semesters, evaluation);
  if (credits.entered === 0) return [];
  return [
    t(isProvisional ? "credits.soFar" : "credits.earned", { ...credits }),
  ];
}

/** The result of a year, a period, a unit or a subject, with why and what is still needed. */
export function NodeCard({ result, path, children }: NodeCardProps) {
  const evaluation = useEvaluation();
  const translator = useTranslator();
  const { profile, year } = evaluation;
  const standing = standingOf(result, profile.type);
  const real = useRealEvaluation(standing.simulated);
  const ancestors = ancestorsOf(evaluation, path);
  const needed = cardOutlook(translator, result, ancestors, evaluation);
  const isBlank = result === year && year.children.length === 0;
  const isCompact = result.node.kind === "subject";
  return (
    <ResultCard
      standing={standing}
      average={result.tally.average}
      realAverage={(real && resultAt(real, path)?.tally.average) ?? null}
      notes={[
        needed.why,
        ...creditsLine(translator, result, evaluation, standing.provisional),
      ]}
    >
      {needed.lines.length > 0 && !isBlank && (
        <View className={isCompact ? "" : "mt-1 border-t border-line pt-2"}>
          <NeededLines
            isCompact={isCompact}
            lines={needed.lines}
            simulated={needed.simulated && !standing.simulated}
          />
        </View>
      )}
      {children}
    </ResultCard>
  );
}
