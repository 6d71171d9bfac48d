import { View } from "react-native";
import { PriorityRow, YearOutlook } from "@/components/priorities";
import { ResultList } from "@/components/results";
import { EmptyState, Heading, Screen } from "@/components/ui";
import { rankPriorities } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";

export function PrioritiesScreen() {
  const { t } = useTranslator();
  const evaluation = useEvaluation();
  const { type, scale } = evaluation.profile;
  const { ahead, finished } = rankPriorities(evaluation);
  const items = [
    ...(ahead.length > 0 ? [t("priorities.ahead"), ...ahead] : []),
    ...(finished.length > 0 ? [t("priorities.finished"), ...finished] : []),
  ];
  return (
    <Screen title={t("tab.Priorities")}>
      <ResultList
        card={<YearOutlook />}
        items={items}
        keyOf={(item) =>
          typeof item === "string" ? item : item.result.node.id
        }
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <View className="px-4 pt-4">
              <Heading title={item} />
            </View>
          ) : (
            <PriorityRow {...item} type={type} scale={scale} />
          )
        }
        empty={
          <EmptyState
            title={t("priorities.empty")}
            hint={t("priorities.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
