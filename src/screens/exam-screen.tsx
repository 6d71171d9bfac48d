import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { MarkRow } from "@/components/assessments";
import { BandTable, ExamCard, PaperEditor } from "@/components/exam";
import { ResultList } from "@/components/results";
import { Button, EmptyState, Heading, Screen } from "@/components/ui";
import { evaluateExam, hasExam } from "@/engine";
import { clearImagined } from "@/gradebook";
import { useEditor } from "@/hooks/use-editor";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useLeaveWhenGone } from "@/hooks/use-leave-when-gone";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { ResultsRoutes } from "@/types/navigation";

export function ExamScreen({
  navigation,
}: NativeStackScreenProps<ResultsRoutes, "Exam">) {
  const { t } = useTranslator();
  const evaluation = useEvaluation();
  const editProfile = useEditProfile();
  const { profile } = evaluation;
  const editor = useEditor(profile.papers, "paper");
  const exam = evaluateExam(evaluation);
  useLeaveWhenGone(!hasExam(profile));

  return (
    <Screen
      title={t("exam.title")}
      onBack={navigation.goBack}
      footer={<Button icon="add" label={t("add.paper")} onPress={editor.add} />}
    >
      <ResultList
        card={<ExamCard exam={exam} />}
        items={profile.papers}
        keyOf={({ id }) => id}
        renderItem={({ item }) => (
          <MarkRow
            mark={item}
            detail={t("weight.subject", { weight: item.weight })}
            onPress={() => editor.edit(item)}
            onClearImagined={(id) => void editProfile(clearImagined(id))}
          />
        )}
        empty={
          <EmptyState title={t("empty.paper")} hint={t("emptyHint.paper")} />
        }
      >
        <BandTable exam={exam} />
        <Heading title={t("list.paper")} />
      </ResultList>
      {editor.target && (
        <PaperEditor {...editor.target} onClose={editor.close} />
      )}
    </Screen>
  );
}
