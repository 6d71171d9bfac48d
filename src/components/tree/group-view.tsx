import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { ResitOffer, useEntries } from "@/components/assessments";
import { ListHeading, ResultList } from "@/components/results";
import {
  Button,
  EmptyState,
  Heading,
  Screen,
  TextButton,
} from "@/components/ui";
import {
  hasExam,
  hasOwnList,
  resultAt,
  standingOf,
  type YearlySubject,
} from "@/engine";
import {
  branchLevel,
  childKind,
  moveBranch,
  rowsAt,
  slotKey,
  type Entry,
} from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { openSheet } from "@/stores/sheet-store";
import type { Branch, Group, NodePath } from "@/types/gradebook";
import { BranchEditor, openNewBranch } from "./branch-editor";
import { BranchRow, weightShown } from "./branch-row";
import { YearlyRow } from "./yearly-row";

type Item = Branch | Entry | YearlySubject | "tools" | "yearly heading";

const isBranch = (item: Item) => typeof item === "object" && "id" in item;

function keyOf(item: Item): string {
  if (typeof item === "string") return item;
  if (isBranch(item)) return item.id;
  return "slot" in item ? slotKey(item.slot) : `yearly: ${item.key}`;
}

interface GroupViewProps {
  group: Group;
  path: NodePath;
  onBack?: () => void;
  action: ReactNode;
  card: ReactNode;
  /** What else it can start from while it is empty. */
  shortcut?: ReactNode;
  /** With this as its main action, adding a child is a quiet link under the rows. */
  mainAction?: ReactNode;
}

/** The year, a period or a unit: its result, and the list of what it holds. */
export function GroupView({
  group,
  path,
  onBack,
  action,
  card,
  shortcut,
  mainAction,
}: GroupViewProps) {
  const evaluation = useEvaluation();
  const { profile } = evaluation;
  const editProfile = useEditProfile();
  const { t } = useTranslator();
  const kind = childKind(group, profile.type);
  const level = branchLevel(kind, profile.type);
  const add = () => openNewBranch(group, path, profile.type);
  const edit = (branch: Branch) =>
    openSheet(<BranchEditor parentPath={path} opened={branch} />);
  const entries = useEntries();
  const [wantsReorder, setWantsReorder] = useState(false);
  const count = group.children.length;
  const isYear = group.kind === "year";
  const needsNoTerm = isYear && hasExam(profile) && hasOwnList(profile);
  const hasOverall = group.kind === "unit" && group.overall !== undefined;
  const isReordering = wantsReorder && count > 1;
  const results = resultAt(evaluation, path)?.children ?? [];
  const weight = weightShown(group, profile);
  const move = (id: string, step: -1 | 1) =>
    void editProfile(moveBranch(path, id, step));
  const yearly = isYear ? evaluation.yearly : [];
  const items: Item[] = [
    ...group.children,
    ...rowsAt(profile, path),
    ...(isYear ? (["tools"] as const) : []),
    ...(yearly.length > 0 ? ["yearly heading" as const, ...yearly] : []),
  ];

  const reorder = count > 1 && (
    <TextButton
      label={t(isReordering ? "action.done" : "action.reorder")}
      onPress={() => setWantsReorder(!isReordering)}
    />
  );

  function renderItem({ item, index }: { item: Item; index: number }) {
    if (item === "yearly heading")
      return <ListHeading title={t("list.yearly")} />;
    if (item === "tools") {
      return (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4">
          {mainAction && (
            <TextButton icon="add" label={t(`add.${level}`)} onPress={add} />
          )}
          {reorder}
        </View>
      );
    }
    if (!isBranch(item))
      return "slot" in item ? entries.row(item) : <YearlyRow subject={item} />;
    const result = results.find(({ node }) => node === item);
    return (
      <BranchRow
        branch={item}
        result={result}
        parentPath={path}
        level={level}
        standing={result && standingOf(result, evaluation)}
        weight={weight}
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
      footer={
        mainAction || (
          <Button icon="add" label={t(`add.${level}`)} onPress={add} />
        )
      }
    >
      <ResultList
        card={card}
        alwaysHasToggle={isYear}
        items={items}
        keyOf={keyOf}
        isAddedHere={isBranch}
        renderItem={renderItem}
        closing={
          count === 0 &&
          !mainAction &&
          !needsNoTerm &&
          !hasOverall && (
            <>
              <EmptyState
                title={t(`empty.${level}`)}
                hint={t(`emptyHint.${level}`)}
              />
              {shortcut}
            </>
          )
        }
      >
        {group.kind === "unit" && count === 0 && (
          <ResitOffer place={path} onOpen={entries.open} />
        )}
        {count > 0 && level !== "semester" && level !== "term" && (
          <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
            <Heading title={t(`list.${level}`)} />
            {reorder}
          </View>
        )}
      </ResultList>
    </Screen>
  );
}
