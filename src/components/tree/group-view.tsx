import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { NodeCard, ResultList } from "@/components/results";
import { Banner, Button, EmptyState, Heading, Screen } from "@/components/ui";
import type { NodeResult } from "@/engine";
import { branchLevel, childKind, moveBranch } from "@/gradebook";
import { useEditor } from "@/hooks/use-editor";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { Group, NodePath } from "@/types/gradebook";
import { BranchEditor } from "./branch-editor";
import { BranchRow } from "./branch-row";

interface GroupViewProps {
  group: Group;
  result: NodeResult;
  path: NodePath;
  onBack?: () => void;
  action: ReactNode;
  /** Shown above the card. */
  notice?: ReactNode;
  /** Shown between the card and the list. */
  children?: ReactNode;
}

/** The year, a period or a unit: its result, and the list of what it holds. */
export function GroupView({
  group,
  result,
  path,
  onBack,
  action,
  notice,
  children,
}: GroupViewProps) {
  const { type } = useProfile();
  const editProfile = useEditProfile();
  const { t } = useTranslator();
  const kind = childKind(group, type);
  const level = branchLevel(kind, type);
  const editor = useEditor(group.children, kind);
  const [wantsReorder, setWantsReorder] = useState(false);
  const count = group.children.length;
  const isReordering = wantsReorder && count > 1;
  const move = (id: string, step: -1 | 1) =>
    void editProfile(moveBranch(path, id, step));

  return (
    <Screen
      title={group.name}
      onBack={onBack}
      action={action}
      footer={
        <Button icon="add" label={t(`add.${level}`)} onPress={editor.add} />
      }
    >
      <ResultList
        card={
          <>
            {notice}
            <NodeCard result={result} path={path} />
          </>
        }
        items={result.children}
        keyOf={({ node }) => node.id}
        renderItem={({ item, index }) =>
          item.node.kind === "year" ? null : (
            <BranchRow
              branch={item.node}
              result={item}
              parentPath={path}
              type={type}
              isReordering={isReordering}
              isFirst={index === 0}
              isLast={index === count - 1}
              onEdit={editor.edit}
              onMove={move}
            />
          )
        }
        closing={
          (level === "semester" || level === "term") &&
          count === 1 && (
            <Banner
              message={t(`onlyOne.${level}`)}
              action={{ label: t(`addNext.${level}`), onPress: editor.add }}
            />
          )
        }
        empty={
          <EmptyState
            title={t(`empty.${level}`)}
            hint={t(`emptyHint.${level}`)}
          />
        }
      >
        {children}
        {count > 0 && (
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Heading title={t(`list.${level}`)} />
            {count > 1 && (
              <Button
                variant="compact"
                label={t(isReordering ? "action.done" : "action.reorder")}
                onPress={() => setWantsReorder(!isReordering)}
              />
            )}
          </View>
        )}
      </ResultList>
      {editor.target && (
        <BranchEditor
          parent={group}
          parentPath={path}
          {...editor.target}
          onClose={editor.close}
        />
      )}
    </Screen>
  );
}
