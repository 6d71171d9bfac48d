import type { ReactNode } from "react";
import { NodeCard, ResultList } from "@/components/results";
import { Button, EmptyState, Screen } from "@/components/ui";
import { rowsAt, slotKey } from "@/gradebook";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { NodePath, Subject } from "@/types/gradebook";
import { ResitOffer } from "./resit-offer";
import { useEntries } from "./use-entries";
import { PercentWarning, WeightModeSwitch } from "./weight-mode-panel";

interface SubjectViewProps {
  subject: Subject;
  path: NodePath;
  onBack: () => void;
  action: ReactNode;
  /** What else a subject with no assessment can start from. */
  shortcut: ReactNode;
}

export function SubjectView({
  subject,
  path,
  onBack,
  action,
  shortcut,
}: SubjectViewProps) {
  const profile = useProfile();
  const { t } = useTranslator();
  const { open, add, row } = useEntries();
  return (
    <Screen
      title={subject.name}
      onBack={onBack}
      action={action}
      footer={
        <Button
          icon="add"
          label={t("add.assessment")}
          onPress={() => add(path)}
        />
      }
    >
      <ResultList
        card={
          <NodeCard node={subject} path={path}>
            <ResitOffer place={path} onOpen={open} />
          </NodeCard>
        }
        items={rowsAt(profile, path)}
        keyOf={({ slot }) => slotKey(slot)}
        isAddedHere={({ slot }) => slot.itemId !== null || slot.isResit}
        renderItem={({ item }) => row(item)}
        closing={
          <>
            {subject.assessments.length === 0 && (
              <>
                {!subject.overall && (
                  <EmptyState
                    title={t("empty.assessment")}
                    hint={t("emptyHint.assessment")}
                  />
                )}
                {shortcut}
              </>
            )}
            <WeightModeSwitch subject={subject} path={path} />
          </>
        }
      >
        <PercentWarning subject={subject} path={path} />
      </ResultList>
    </Screen>
  );
}
