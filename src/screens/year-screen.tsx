import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { ExamSummary } from "@/components/exam";
import { LoadProblems, UnreadNotices } from "@/components/feedback";
import { NodeCard, ResultList } from "@/components/results";
import { TargetButton } from "@/components/rules";
import { ProfileSwitcher } from "@/components/settings";
import {
  FirstStep,
  YearlyRow,
  addBranch,
  useBranchRows,
} from "@/components/tree";
import { Button, Chip, Icon, Row, Screen, Wrap } from "@/components/ui";
import {
  childKind,
  currentPeriod,
  hasExam,
  isToAdd,
  termsCountInExam,
} from "@/engine";
import {
  branchLevel,
  hasAnythingToGrade,
  holdersIn,
  isEmpty,
  nextToFill,
} from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import type { ResultsRoutes } from "@/types/navigation";

export function YearScreen() {
  const { t, plain } = useTranslator();
  const navigation = useNavigation<NavigationProp<ResultsRoutes>>();
  const evaluation = useEvaluation();
  const { profile, year, yearly } = evaluation;
  const { rows, edit } = useBranchRows(profile, currentPeriod(profile));
  const periodLevel = branchLevel("period", profile);
  const isOnlyDiploma =
    hasExam(profile) && !termsCountInExam(profile) && isEmpty(profile);
  const toFill = isOnlyDiploma ? undefined : nextToFill(profile);
  const adds = toFill && branchLevel(childKind(toFill, profile), profile);
  const isBlank =
    profile.children
      .flatMap(holdersIn)
      .every(({ assessments }) => assessments.length === 0) &&
    !year.tally.average;
  const addPeriod = () => addBranch(profile, profile);
  const toAdd = year.children.flatMap(({ node }) =>
    isToAdd(node) && rows.length > 0 ? (
      <Row
        key={node.id}
        isMuted
        name={plain(`default.${periodLevel}`, { position: node.position })}
        note={t("list.notAdded")}
        end={<Icon name="add" colour="muted" />}
        onPress={addPeriod}
      />
    ) : (
      []
    ),
  );
  // In the first term they would only repeat its rows.
  const showsYearly =
    !year.isOpenEnded || yearly.some(({ subjects }) => subjects.length > 1);

  return (
    <Screen
      key={profile.id}
      title={profile.name}
      action={<ProfileSwitcher />}
      footer={
        <>
          {toFill && adds && (
            <Button
              icon="add"
              label={t(`add.${adds}`)}
              onPress={() => addBranch(toFill, profile)}
            />
          )}
          {(!toFill || hasAnythingToGrade(evaluation)) && (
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
                onPress={addPeriod}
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
