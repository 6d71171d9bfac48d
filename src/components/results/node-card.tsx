import { View } from "react-native";

import { ancestorsOf, resultAt, type NodeResult } from "@/engine";
import { useEvaluation, useRealEvaluation } from "@/hooks/use-evaluation";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { whatIsNeeded, whyStatus } from "@/i18n";
import type { NodePath } from "@/types/gradebook";
import { NeededLines } from "./needed-lines";
import { ResultCard } from "./result-card";
import { standingOf } from "./status-line";

/** The result of a year, a period, a unit or a subject, with why and what is still needed. */
export function NodeCard({
  result,
  path,
}: {
  result: NodeResult;
  path: NodePath;
}) {
  const profile = useProfile();
  const translator = useTranslator();
  const real = resultAt(useRealEvaluation(), path);
  const ancestors = ancestorsOf(useEvaluation(), path);
  const needed = whatIsNeeded(translator, result, ancestors, profile.scale);
  return (
    <ResultCard
      standing={standingOf(result, profile.type)}
      average={result.tally.average}
      realAverage={real?.tally.average ?? null}
      why={whyStatus(translator, result, profile)}
    >
      {(needed.headline !== undefined || needed.details.length > 0) && (
        <View className="border-t border-line pt-2">
          <NeededLines
            {...needed}
            simulated={needed.simulated && !result.tally.simulated}
          />
        </View>
      )}
    </ResultCard>
  );
}
