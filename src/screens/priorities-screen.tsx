import { ExamSummary } from "@/components/exam";
import { PriorityRow, YearOutlook } from "@/components/priorities";
import { ResultList } from "@/components/results";
import { AddBranchButton } from "@/components/tree";
import { EmptyState, Note, Screen } from "@/components/ui";
import { hasExam, rankPriorities, type Priority } from "@/engine";
import { nextToFill } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";

export function PrioritiesScreen() {
  const { t } = useTranslator();
  const evaluation = useEvaluation();
  const { year, profile } = evaluation;
  const { rows, units, laterRows, laterUnits, finished } =
    rankPriorities(evaluation);
  const hasRows = rows.length + finished.length > 0;
  const toFill = hasRows && nextToFill(evaluation);
  const rowOf = ({ result, tag }: Priority) => (
    <PriorityRow
      key={result.node.id}
      result={result}
      tag={tag}
      evaluation={evaluation}
    />
  );
  return (
    <Screen
      title={t("tab.Priorities")}
      footer={toFill && <AddBranchButton parent={toFill} />}
    >
      <ResultList
        card={
          <>
            {hasRows && <YearOutlook />}
            {!hasRows && !hasExam(profile) && (
              <EmptyState
                title={t("priorities.empty")}
                hint={t("priorities.emptyHint")}
              />
            )}
            <ExamSummary />
          </>
        }
        groups={[
          ...rows.map((each) => ({ rows: [rowOf(each)] })),
          { title: t("list.unit"), rows: units.map(rowOf) },
          { title: t("priorities.later"), rows: laterRows.map(rowOf) },
          { rows: laterUnits.map(rowOf) },
          {
            title: t(
              year.isOpenEnded || year.tally.simulated || hasExam(profile)
                ? "priorities.entered"
                : "priorities.finished",
            ),
            note: <Note text={t("priorities.addToCome")} />,
            rows: finished.map(rowOf),
          },
        ]}
      />
    </Screen>
  );
}
