import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { ListHeading, ResultList } from "@/components/results";
import {
  Button,
  EmptyState,
  Heading,
  Screen,
  TextButton,
} from "@/components/ui";
import type { NodeResult, YearlySubject } from "@/engine";
import { branchLevel, childKind, moveBranch } from "@/gradebook";
import { useEditor } from "@/hooks/use-editor";
import { useEditProfile, useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import type { Branch, Group, NodePath } from "@/types/gradebook";
import { BranchEditor } from "./branch-editor";
import { BranchRow } from "./branch-row";
import { YearlyRow } from "./yearly-row";

const YEARLY_HEADING = "yearly heading";

type Item = NodeResult<Branch> | YearlySubject | typeof YEARLY_HEADING;

const isBranch = (item: Item) => item !== YEARLY_HEADING && "children" in item;

function keyOf(item: Item): string {
  if (item === YEARLY_HEADING) return item;
  return isBranch(item) ? item.node.id : `yearly: ${item.key}`;
}

interface GroupViewProps {
  group: Group;
  result: NodeResult;
  path: NodePath;
  onBack?: () => void;
  action: ReactNode;
  card: ReactNode;
  /** Listed under a pupil's terms. */
  yearly?: YearlySubject[];
}

/** The year, a period or a unit: its result, and the list of what it holds. */
export function GroupView({
  group,
  result,
  path,
  onBack,
  action,
  card,
  yearly = [],
}: GroupViewProps) {
  const { type, rules } = useProfile();
  const editProfile = useEditProfile();
  const { t } = useTranslator();
  const kind = childKind(group, type);
  const level = branchLevel(kind, type);
  const { session, add, edit } = useEditor<Branch>(group.children, kind);
  const [wantsReorder, setWantsReorder] = useState(false);
  const count = group.children.length;
  const isReordering = wantsReorder && count > 1;
  const move = (id: string, step: -1 | 1) =>
    void editProfile(moveBranch(path, id, step));
  const items: readonly Item[] =
    yearly.length > 0
      ? [...result.children, YEARLY_HEADING, ...yearly]
      : result.children;

  function renderItem({ item, index }: { item: Item; index: number }) {
    if (item === YEARLY_HEADING)
      return <ListHeading title={t("list.yearly")} />;
    if (!isBranch(item)) {
      return <YearlyRow subject={item} threshold={rules.passThreshold} />;
    }
    return (
      <BranchRow
        result={item}
        parentPath={path}
        type={type}
        hasOwnWeight={level !== "semester" || !rules.weighByUnits}
        isReordering={isReordering}
        isFirst={index === 0}
        isLast={index === count - 1}
        onEdit={edit}
        onMove={move}
      />
    );
  }

  return (
    <Screen
      title={group.name}
      onBack={onBack}
      action={action}
      footer={<Button icon="add" label={t(`add.${level}`)} onPress={add} />}
    >
      <ResultList
        card={card}
        alwaysHasToggle={group.kind === "year"}
        items={items}
        keyOf={keyOf}
        isAddedHere={isBranch}
        renderItem={renderItem}
        empty={
          <EmptyState
            title={t(`empty.${level}`)}
            hint={t(`emptyHint.${level}`)}
          />
        }
      >
        {count > 0 && (
          <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
            <Heading title={t(`list.${level}`)} />
            {count > 1 && (
              <TextButton
                label={t(isReordering ? "action.done" : "action.reorder")}
                onPress={() => setWantsReorder(!isReordering)}
              />
            )}
          </View>
        )}
      </ResultList>
      {session && (
        <BranchEditor parent={group} parentPath={path} session={session} />
      )}
    </Screen>
  );
}
