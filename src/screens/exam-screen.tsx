import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState } from "react";
import { ItemRow } from "@/components/assessments";
import {
  BandTable,
  DiplomaPicker,
  EmptyExamButton,
  ExamCard,
  ExamItemEditor,
  ExamStrip,
} from "@/components/exam";
import {
  ListHeading,
  ResultList,
  type ListHeadingProps,
} from "@/components/results";
import { Button, EmptyState, Screen, TextButton } from "@/components/ui";
import { evaluateExam, hasExam, hasOwnList } from "@/engine";
import {
  clearImagined,
  emptyExam,
  takeDiploma,
  type ProfileEdit,
} from "@/gradebook";
import { useEditor } from "@/hooks/use-editor";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useLeaveWhenGone } from "@/hooks/use-leave-when-gone";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { newId } from "@/services/new-id";
import type { ExamList, GradedItem } from "@/types/gradebook";
import type { ResultsRoutes } from "@/types/navigation";

type Item = ListHeadingProps | { list: ExamList; graded: GradedItem };

export function ExamScreen({
  navigation,
}: NativeStackScreenProps<ResultsRoutes, "Exam">) {
  const { t } = useTranslator();
  const evaluation = useEvaluation();
  const editProfile = useEditProfile();
  const { profile } = evaluation;
  const editors = {
    papers: useEditor(profile.papers, "paper"),
    continuous: useEditor(profile.continuous, "continuous"),
  };
  const exam = evaluateExam(evaluation);
  useLeaveWhenGone(!hasExam(profile));

  // A new list starts from its top, where the diplomas and the result are.
  const [listKey, setListKey] = useState(0);
  async function replaceLists(edit: ProfileEdit): Promise<void> {
    if (await editProfile(edit)) setListKey((key) => key + 1);
  }

  const section = (list: ExamList, heading: ListHeadingProps): Item[] =>
    profile[list].length > 0
      ? [heading, ...profile[list].map((graded) => ({ list, graded }))]
      : [];
  const items = [
    ...section("papers", { title: t("list.paper") }),
    ...section("continuous", { title: t("list.continuous") }),
  ];

  return (
    <Screen
      title={t("exam.title")}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="add"
          label={t("add.paper")}
          onPress={editors.papers.add}
        />
      }
    >
      <ResultList
        key={listKey}
        card={<ExamCard exam={exam} />}
        pinned={<ExamStrip exam={exam} />}
        items={items}
        keyOf={(item) => ("title" in item ? item.title : item.graded.id)}
        isAddedHere={(item) => "graded" in item}
        renderItem={({ item }) =>
          "title" in item ? (
            <ListHeading {...item} />
          ) : (
            <ItemRow
              item={item.graded}
              detail={t("weight.subject", { weight: item.graded.weight })}
              onPress={() => editors[item.list].edit(item.graded)}
              onClearImagined={(id) => void editProfile(clearImagined(id))}
            />
          )
        }
        empty={
          <EmptyState title={t("empty.paper")} hint={t("emptyHint.paper")} />
        }
        closing={
          <>
            <TextButton
              icon="add"
              label={t(
                hasOwnList(profile) ? "add.continuous" : "exam.startOwnList",
              )}
              onPress={editors.continuous.add}
            />
            {items.length > 0 && (
              <EmptyExamButton onConfirm={() => void replaceLists(emptyExam)} />
            )}
          </>
        }
      >
        <DiplomaPicker
          profile={profile}
          onPick={(diploma) => void replaceLists(takeDiploma(diploma, newId))}
        />
        <BandTable exam={exam} />
      </ResultList>
      {(["papers", "continuous"] as const).map((list) => {
        const { session } = editors[list];
        return (
          session && <ExamItemEditor key={list} list={list} session={session} />
        );
      })}
    </Screen>
  );
}
