import { NodeCard, ResultList } from "@/components/results";
import { EditBranchButton } from "@/components/tree";
import { Button, EmptyState, Heading, Screen } from "@/components/ui";
import type { NodeResult } from "@/engine";
import {
  addMissingPercent,
  clearImagined,
  putAssessment,
  setWeightMode,
  suggestedName,
  suggestedWeight,
} from "@/gradebook";
import { useEditor } from "@/hooks/use-editor";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { newId } from "@/services/new-id";
import { deleteWithUndo, writePendingDeletions } from "@/stores/undo-store";
import type { Assessment, NodePath, Subject } from "@/types/gradebook";
import { AssessmentRow } from "./assessment-row";
import { MarkEditor } from "./mark-editor";
import { WeightModePanel } from "./weight-mode-panel";

interface SubjectViewProps {
  subject: Subject;
  result: NodeResult;
  path: NodePath;
  onBack: () => void;
}

export function SubjectView({
  subject,
  result,
  path,
  onBack,
}: SubjectViewProps) {
  const { id: profileId } = useProfile();
  const editProfile = useEditProfile();
  const { t, plain } = useTranslator();
  const { assessments, weightMode } = subject;
  const { target, add, edit, close } = useEditor(assessments, "assessment");
  const edited = target?.item;
  const nextName = suggestedName(assessments, (position) =>
    plain("default.assessment", { position }),
  );
  const remove = (assessment: Assessment) =>
    deleteWithUndo(profileId, path, assessment);
  const clear = (id: string) => void editProfile(clearImagined(id));

  function addMissing(): void {
    // What is missing must be worked out on the rows that the student sees.
    void writePendingDeletions();
    void editProfile(addMissingPercent(path, newId(), nextName));
  }

  return (
    <Screen
      title={subject.name}
      onBack={onBack}
      action={<EditBranchButton branch={subject} path={path} />}
      footer={<Button icon="add" label={t("add.assessment")} onPress={add} />}
    >
      <ResultList
        card={<NodeCard result={result} path={path} />}
        items={assessments}
        keyOf={({ id }) => id}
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
      >
        <Heading title={t("list.assessment")} />
        <WeightModePanel
          mode={weightMode}
          percentTotal={result.percentTotal}
          onModeChange={(mode) => void editProfile(setWeightMode(path, mode))}
          onAddMissing={addMissing}
        />
      </ResultList>
      {target && (
        <MarkEditor
          kind="assessment"
          mark={edited}
          suggested={{ name: nextName, weight: suggestedWeight(subject) }}
          isPercent={weightMode === "percent"}
          save={(fields) =>
            editProfile(putAssessment(path, { id: target.id, ...fields }))
          }
          removal={
            edited && {
              onRemove: () => {
                close();
                remove(edited);
              },
            }
          }
          onClose={close}
        />
      )}
    </Screen>
  );
}
