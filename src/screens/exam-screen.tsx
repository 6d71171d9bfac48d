import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState } from "react";
import { addAssessment } from "@/components/assessments";
import {
  AddOption,
  BandTable,
  ChooseResits,
  DiplomaPicker,
  EmptyExamButton,
  ExamCard,
  ExamStrip,
  useSideRows,
} from "@/components/exam";
import { ResultList } from "@/components/results";
import { Button, Chip, EmptyState, Screen, Wrap } from "@/components/ui";
import { examOf, hasExam } from "@/engine";
import { hasAnythingToGrade, isEmpty } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useLeaveWhen } from "@/hooks/use-leave-when";
import { useTranslator } from "@/hooks/use-translator";
import type { ResultsRoutes } from "@/types/navigation";

export function ExamScreen({
  navigation,
}: NativeStackScreenProps<ResultsRoutes, "Exam">) {
  const { t } = useTranslator();
  const evaluation = useEvaluation();
  const { profile } = evaluation;
  const exam = examOf(evaluation);
  const papers = useSideRows(exam, "final");
  const continuous = useSideRows(exam, "continuous");
  const hasList = !isEmpty(profile.continuous);
  const isBlank = isEmpty(profile.papers) && !hasList;
  useLeaveWhen(!hasExam(profile));

  // A new list starts from its top, where the diplomas and the result are.
  const [listKey, setListKey] = useState(0);
  const startAgain = () => setListKey((key) => key + 1);

  const addsPaper = {
    label: t("add.paper"),
    onPress: () => addAssessment(profile.papers, profile),
  };
  const addsGrade = {
    label: t("add.grade"),
    onPress: () => navigation.navigate("AddGrade"),
  };
  // A ready-made diploma has its papers.
  const awaitsGrades = profile.diploma && hasAnythingToGrade(evaluation);

  return (
    <Screen
      title={t("exam.title")}
      onBack={navigation.goBack}
      footer={<Button icon="add" {...(awaitsGrades ? addsGrade : addsPaper)} />}
    >
      <ResultList
        key={listKey}
        card={
          <>
            <DiplomaPicker startsOpen onTaken={startAgain} />
            {isBlank && !exam.tally.average ? (
              <EmptyState
                title={t("empty.paper")}
                hint={t("emptyHint.paper")}
              />
            ) : (
              <ExamCard exam={exam} />
            )}
          </>
        }
        pinned={<ExamStrip exam={exam} />}
        groups={hasList ? [papers, continuous] : [continuous, papers]}
        closing={
          <Wrap>
            <AddOption />
            {awaitsGrades && <Chip icon="add" {...addsPaper} />}
            <Chip
              icon="add"
              label={t(hasList ? "add.continuous" : "exam.startOwnList")}
              onPress={() => addAssessment(profile.continuous, profile)}
            />
            {!isBlank && <EmptyExamButton onEmptied={startAgain} />}
          </Wrap>
        }
      >
        <ChooseResits />
        {(!isBlank || exam.continuous.tally.average) && (
          <BandTable exam={exam} />
        )}
      </ResultList>
    </Screen>
  );
}
