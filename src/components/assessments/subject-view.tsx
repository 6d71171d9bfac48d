import type { ReactNode } from "react";
import { ResultList } from "@/components/results";
import { Button, EmptyState, Screen } from "@/components/ui";
import {
  addMissingPercent,
  clearImagined,
  suggestedName,
  suggestedWeight,
} from "@/gradebook";
import { useEditor } from "@/hooks/use-editor";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { newId } from "@/services/new-id";
import { deleteWithUndo } from "@/stores/undo-store";
import type { Assessment, NodePath, Subject } from "@/types/gradebook";
import { AssessmentRow } from "./assessment-row";
import { ItemEditor } from "./item-editor";
import { WeightModePanel } from "./weight-mode-panel";

interface SubjectViewProps {
  subject: Subject;
  card: ReactNode;
  path: NodePath;
  onBack: () => void;
  action: ReactNode;
}

export function SubjectView({
  subject,
  card,
  path,
  onBack,
  action,
}: SubjectViewProps) {
  const { id: profileId } = useProfile();
  const editProfile = useEditProfile();
  const { t, plain } = useTranslator();
  const { assessments, weightMode } = subject;
  const { session, add, edit } = useEditor(assessments, "assessment");
  const edited = session?.item;
  const nextName = suggestedName(assessments, (position) =>
    plain("default.assessment", { position }),
  );
  const remove = (assessment: Assessment) =>
    deleteWithUndo(profileId, path, assessment);
  const clear = (id: string) => void editProfile(clearImagined(id));

  return (
    <Screen
      title={subject.name}
      onBack={onBack}
      action={action}
      footer={<Button icon="add" label={t("add.assessment")} onPress={add} />}
    >
      <ResultList
        card={card}
        items={assessments}
        keyOf={({ id }) => id}
        isAddedHere={() => true}
        renderItem={({ item }) => (
          <AssessmentRow
            assessment={item}
            weightMode={weightMode}
            onEdit={edit}
            onDelete={remove}
            onClearImagined={clear}
          />
        )}
        empty={
          <EmptyState
            title={t("empty.assessment")}
            hint={t("emptyHint.assessment")}
          />
        }
        closing={
          <WeightModePanel
            subject={subject}
            path={path}
            addMissing={() => addMissingPercent(path, newId(), nextName)}
          />
        }
      />
      {session && (
        <ItemEditor
          kind="assessment"
          place={path}
          session={session}
          suggested={{ name: nextName, weight: suggestedWeight(subject) }}
          isPercent={weightMode === "percent"}
          removal={
            edited && {
              onRemove: () => {
                session.close();
                remove(edited);
              },
            }
          }
        />
      )}
    </Screen>
  );
}
