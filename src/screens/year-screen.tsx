import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { ExamSummary } from "@/components/exam";
import { LoadProblems, UnreadNotices } from "@/components/feedback";
import { NodeCard, ResultList } from "@/components/results";
import { TargetButton } from "@/components/rules";
import { ProfileSwitcher } from "@/components/settings";
import {
  AddBranchButton,
  FirstStep,
  YearlyRow,
  addBranch,
  useBranchRows,
} from "@/components/tree";
import { Button, Chip, Icon, Row, Screen, Wrap } from "@/components/ui";
import {
  branchLevel,
  childLevel,
  currentPeriod,
  hasExam,
  isToAdd,
  termsCountInExam,
} from "@/engine";
import {
  hasAnythingToGrade,
  holdersIn,
  isEmpty,
  nextToFill,
} from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import type { Parent } from "@/types/gradebook";
import type { ResultsRoutes } from "@/types/navigation";

export function YearScreen() {
  const { t, plain } = useTranslator();
  const navigation = useNavigation<NavigationProp<ResultsRoutes>>();
  const evaluation = useEvaluation();
  const { profile, year, yearly } = evaluation;
  const period = currentPeriod(profile);
  const { openedRows, rows, edit, isEditing } = useBranchRows(profile, period);
  const periodLevel = branchLevel("period", profile);
  const isOnlyDiploma =
    hasExam(profile) && !termsCountInExam(profile) && isEmpty(profile);
  const toFill = isOnlyDiploma ? undefined : nextToFill(evaluation);
  const adds = toFill && childLevel(toFill, profile);
  const isBlank =
    profile.children
      .flatMap(holdersIn)
      .every(({ assessments }) => assessments.length === 0) &&
    !year.tally.average;
  const quietRow = (parent: Parent, name: string, note?: string) => (
    <Row
      key={name}
      isMuted
      name={name}
      note={note}
      end={<Icon name="add" colour="muted" />}
      onPress={() => addBranch(parent, profile)}
    />
  );
  const toAdd = year.children.flatMap(({ node }) =>
    isToAdd(node) && !isEmpty(profile)
      ? quietRow(
          profile,
          plain(`default.${periodLevel}`, { position: node.position }),
          t("list.notAdded"),
        )
      : [],
  );
  const toAddInPeriod =
    period && !period.isOver && period !== toFill && !isEditing
      ? [quietRow(period, plain(`add.${childLevel(period, profile)}`))]
      : [];
  // In the first term they would only repeat its rows.
  const showsYearly =
    !isEditing &&
    ((!year.isOpenEnded && toAdd.length === 0) ||
      yearly.some(({ subjects }) => subjects.length > 1));

  return (
    <Screen
      key={profile.id}
      title={profile.name}
      action={<ProfileSwitcher />}
      footer={
        <>
          {toFill && <AddBranchButton parent={toFill} />}
          {hasAnythingToGrade(evaluation) && (
            <Button
              variant={toFill ? "compact" : "primary"}
              icon="add"
              label={t("add.grade")}
              onPress={() => navigation.navigate("AddGrade")}
            />
          )}
        </>
      }
    >
      <ResultList
        alwaysHasToggle={!isBlank}
        card={
          <>
            <LoadProblems />
            <UnreadNotices />
            {!isBlank && (
              <NodeCard node={profile}>
                <TargetButton />
              </NodeCard>
            )}
            {isBlank && !isOnlyDiploma && (
              <FirstStep node={profile} adds={adds} />
            )}
            <ExamSummary isBrief={!isBlank} />
          </>
        }
        groups={[
          { rows: [...openedRows, ...toAddInPeriod] },
          { rows: [...rows, ...toAdd] },
          {
            title: t("list.yearly"),
            rows: showsYearly
              ? yearly.map((subject) => (
                  <YearlyRow key={`yearly ${subject.key}`} subject={subject} />
                ))
              : [],
          },
        ]}
        closing={
          <Wrap>
            {toAdd.length === 0 && toFill !== profile && (
              <Chip
                icon="add"
                label={t(`add.${periodLevel}`)}
                onPress={() => addBranch(profile, profile)}
              />
            )}
            {edit}
            {isOnlyDiploma && <TargetButton />}
          </Wrap>
        }
      />
    </Screen>
  );
}
