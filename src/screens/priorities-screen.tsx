import { ExamSummary } from "@/components/exam";
import { PriorityRow, YearOutlook } from "@/components/priorities";
import {
  ListHeading,
  ResultList,
  type ListHeadingProps,
} from "@/components/results";
import { EmptyState, Screen } from "@/components/ui";
import {
  hasRunningTerm,
  hasExam,
  rankPriorities,
  type Priority,
} from "@/engine";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";

/** A unit with one subject is that subject's row. */
function section(heading: ListHeadingProps, priorities: Priority[]) {
  const rows = priorities.filter(({ result }) => result.children.length !== 1);
  return rows.length > 0 ? [heading, ...rows] : [];
}

export function PrioritiesScreen() {
  const { t } = useTranslator();
  const evaluation = useEvaluation();
  const { ahead, finished } = rankPriorities(evaluation);
  const isTermRunning = hasRunningTerm(evaluation.year.children);
  const items = [
    ...section({ title: t("priorities.ahead") }, ahead),
    ...section(
      {
        title: t(
          isTermRunning || hasExam(evaluation.profile)
            ? "priorities.entered"
            : "priorities.finished",
        ),
        note: t("priorities.addToCome"),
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
        closing={
          items.length === 0 &&
          !hasExam(evaluation.profile) && (
            <EmptyState
              title={t("priorities.empty")}
              hint={t("priorities.emptyHint")}
            />
          )
        }
      />
    </Screen>
  );
}
