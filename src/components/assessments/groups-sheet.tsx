import { View } from "react-native";
import {
  Chip,
  Choices,
  FieldRow,
  FormSheet,
  IconButton,
  More,
  Note,
  SheetGone,
  SwitchRow,
  TextField,
} from "@/components/ui";
import { evaluate, groupOf, resultOf, type Evaluation } from "@/engine";
import { findHolder, hasGrades, isFull, nodesDownTo } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { describeResult, holderPath } from "@/i18n";
import { openSheet } from "@/stores/sheet-store";
import type { Holder, Profile } from "@/types/gradebook";
import { AfterOverall } from "./after-overall";
import { useGroupsForm } from "./use-groups-form";

/** Spells a node's result before and after, or once if it stays. */
function useResultChange(edited: Profile) {
  const translator = useTranslator();
  const { t, name } = translator;
  const before = useEvaluation();
  const after = evaluate(edited, before.showImagined, before);
  function spell(id: string, evaluation: Evaluation): string {
    const result = resultOf(id, evaluation);
    return result ? describeResult(translator, result) : t("counting.excluded");
  }
  return (id: string) => {
    const line = { before: spell(id, before), after: spell(id, after) };
    const what = name(nodesDownTo(edited, id).pop()?.name ?? edited.name);
    const stays = line.before === line.after;
    const text = stays
      ? t("format.labelled", { label: what, value: line.after })
      : t("change.line", { what, ...line });
    return { stays, text };
  };
}

function GroupsForm({ holder }: { holder: Holder }) {
  const translator = useTranslator();
  const { t, name } = translator;
  const profile = useProfile();
  const form = useGroupsForm(holder);
  const { draft, others } = form;
  const edited = form.value?.edit(profile) ?? profile;
  const grouped = findHolder(edited, holder.id) ?? holder;
  const changeOf = useResultChange(edited);
  const changesIn = (nodes: { id: string }[]) =>
    nodes.map(({ id }) => {
      const { stays, text } = changeOf(id);
      return !stays && <Note key={id} text={text} />;
    });
  const path = holderPath(translator, holder, profile);
  const nameOf = (id: string) => draft[`name ${id}`] ?? "";
  return (
    <FormSheet
      isTall
      title={t("groups.title")}
      note={name(path)}
      form={form}
      notes={
        form.value &&
        hasGrades(holder) && <Note text={changeOf(holder.id).text} />
      }
    >
      <Note text={t(draft.ids.length > 0 ? "groups.hint" : "groups.none")} />
      {draft.ids.map((id) => (
        <View key={id} className="flex-row items-start gap-2">
          <View className="flex-1">
            <FieldRow>
              <TextField
                label={t("field.name")}
                {...form.field(`name ${id}`)}
              />
              <TextField
                isNumber
                label={t(
                  holder.weightMode === "percent"
                    ? "field.weight.percent"
                    : "field.weight.subject",
                )}
                {...form.field(`weight ${id}`)}
              />
            </FieldRow>
          </View>
          <View className="pt-8">
            <IconButton
              icon="trash-outline"
              label={t("groups.remove", { name: nameOf(id) })}
              onPress={() => form.remove(id)}
            />
          </View>
        </View>
      ))}
      {!isFull(draft.ids, "group") && (
        <Chip icon="add" label={t("groups.add")} onPress={form.add} />
      )}
      {others.length > 0 && (
        <SwitchRow
          label={t("groups.forAll", { name: path[0] })}
          {...form.field("isForAll")}
        />
      )}
      {changesIn(others)}
      {draft.ids.length > 1 &&
        grouped.assessments.map((assessment) => (
          <Choices
            key={assessment.id}
            label={name(assessment.name)}
            options={draft.ids.map((id) => ({
              value: id,
              label: name(nameOf(id)),
            }))}
            {...form.field(`groupOf ${assessment.id}`)}
            value={groupOf(assessment, grouped)?.id ?? ""}
          />
        ))}
      {draft.ids.length > 0 && (
        <More isInUse={draft.ids.some((id) => draft[`excluded ${id}`])}>
          {draft.ids.map((id) => (
            <SwitchRow
              key={id}
              label={t("format.labelled", {
                label: name(nameOf(id)),
                value: t("counting.excluded"),
              })}
              {...form.field(`excluded ${id}`)}
            />
          ))}
        </More>
      )}
      {changesIn([profile])}
    </FormSheet>
  );
}

function GroupsSheet({ id }: { id: string }) {
  const holder = findHolder(useProfile(), id);
  return holder ? <GroupsForm holder={holder} /> : <SheetGone />;
}

export function editGroups(holder: Holder): void {
  openSheet(
    <AfterOverall holder={holder}>
      <GroupsSheet id={holder.id} />
    </AfterOverall>,
  );
}
