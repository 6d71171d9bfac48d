import { View } from "react-native";
import { AppText, Note } from "@/components/ui";
import { resultAt, type NodeResult } from "@/engine";
import { useEvaluation, useRealEvaluation } from "@/hooks/use-evaluation";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { parentNote, whatIsNeeded, whyStatus } from "@/i18n";
import type { NodePath } from "@/types/gradebook";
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
  const parent = resultAt(useEvaluation(), path.slice(0, -1));
  const needed = whatIsNeeded(translator, result, profile.scale);
  const notes = parent ? parentNote(translator, { result, parent }) : [];
  return (
    <ResultCard
      standing={standingOf(result, profile.type)}
      average={result.tally.average}
      realAverage={real?.tally.average ?? null}
      why={whyStatus(translator, result, profile)}
    >
      {needed && (
        <View className="border-t border-line pt-2">
          <AppText variant="strong">{needed.headline}</AppText>
          {[...needed.details, ...notes].map((text) => (
            <Note key={text} text={text} />
          ))}
        </View>
      )}
    </ResultCard>
  );
}
