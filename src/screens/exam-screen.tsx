import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState } from "react";
import { View } from "react-native";
import { ResitOffer, useEntries } from "@/components/assessments";
import {
  BandTable,
  DiplomaPicker,
  EmptyExamButton,
  ExamCard,
  ExamSides,
  ExamStrip,
} from "@/components/exam";
import { ListHeading, ResultList } from "@/components/results";
import { Button, EmptyState, Screen, TextButton } from "@/components/ui";
import { evaluateExam, hasExam } from "@/engine";
import { diplomaOf, entriesAt, slotKey, type Entry } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useLeaveWhen } from "@/hooks/use-leave-when";
import { useTranslator } from "@/hooks/use-translator";
import type { ExamList } from "@/types/gradebook";
import type { ResultsRoutes } from "@/types/navigation";

/** The name of a list is its heading. */
type Item = ExamList | Entry;

export function ExamScreen({
  navigation,
}: NativeStackScreenProps<ResultsRoutes, "Exam">) {
  const { t } = useTranslator();
  const evaluation = useEvaluation();
  const { profile } = evaluation;
  const { open, add, row } = useEntries();
  const exam = evaluateExam(evaluation);
  useLeaveWhen(!hasExam(profile));

  // A new list starts from its top, where the diplomas and the result are.
  const [listKey, setListKey] = useState(0);
  const startAgain = () => setListKey((key) => key + 1);

  const items = (["papers", "continuous"] as const).flatMap((list): Item[] =>
    profile[list].length > 0 ? [list, ...entriesAt(profile, list)] : [],
  );

  return (
    <Screen
      title={t("exam.title")}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="add"
          label={t("add.paper")}
          onPress={() => add("papers")}
        />
      }
    >
      <ResultList
        key={listKey}
        card={<ExamCard exam={exam} />}
        pinned={<ExamStrip exam={exam} />}
        items={items}
        keyOf={(item) => (typeof item === "string" ? item : slotKey(item.slot))}
        isAddedHere={(item) => typeof item !== "string"}
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <ListHeading
              title={t(item === "papers" ? "list.paper" : "list.continuous")}
            />
          ) : (
            row(item)
          )
        }
        closing={
          <View>
            {items.length === 0 && (
              <EmptyState
                title={t("empty.paper")}
                hint={t("emptyHint.paper")}
              />
            )}
            {diplomaOf(profile)?.optionWeight && (
              <TextButton
                icon="add"
                label={t("add.option")}
                onPress={() => add("continuous", true)}
              />
            )}
            <TextButton
              icon="add"
              label={t(
                profile.continuous.length > 0
                  ? "add.continuous"
                  : "exam.startOwnList",
              )}
              onPress={() => add("continuous")}
            />
            {items.length > 0 && <EmptyExamButton onEmptied={startAgain} />}
          </View>
        }
      >
        <ResitOffer place="papers" onOpen={open} />
        <ExamSides exam={exam} />
        <DiplomaPicker onTaken={startAgain} />
        <BandTable exam={exam} />
      </ResultList>
    </Screen>
  );
}
