import { ExamSummary } from "@/components/exam";
import { PriorityRow, YearOutlook } from "@/components/priorities";
import {
  ListHeading,
  ResultList,
  type ListHeadingProps,
} from "@/components/results";
import { EmptyState, Screen } from "@/components/ui";
import { hasExam, rankPriorities, type Priority } from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";

const section = (heading: ListHeadingProps, rows: Priority[]) =>
  rows.length > 0 ? [heading, ...rows] : [];

export function PrioritiesScreen() {
  const { t } = useTranslator();
  const evaluation = useEvaluation();
  const { ahead, finished } = rankPriorities(evaluation);
  const isExam = hasExam(evaluation.profile);
  const items = [
    ...section({ title: t("priorities.ahead") }, ahead),
    ...section(
      {
        title: t(isExam ? "priorities.finishedInTerms" : "priorities.finished"),
        note: t("note.addToCome"),
      },
      finished,
    ),
  ];
  return (
    <Screen title={t("tab.Priorities")}>
      <ResultList
        card={
          <>
            <ExamSummary />
            <YearOutlook />
          </>
        }
        items={items}
        keyOf={(item) => ("title" in item ? item.title : item.result.node.id)}
        renderItem={({ item }) =>
          "title" in item ? (
            <ListHeading {...item} />
          ) : (
            <PriorityRow priority={item} evaluation={evaluation} />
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
