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
import {
  evaluate,
  groupOf,
  resultOf,
  standingOf,
  type Evaluation,
} from "@/engine";
import { findHolder, isFull, levelOf, nodesDownTo } from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { describeResult, holderPath } from "@/i18n";
import { openSheet } from "@/stores/sheet-store";
import type { Holder, Profile } from "@/types/gradebook";
import { AfterOverall } from "./after-overall";
import { useGroupsForm } from "./use-groups-form";

/** The first of `ids` before and after, and each of the others that changes. */
function useResultChanges(ids: string[], edited: Profile): string[] {
  const translator = useTranslator();
  const { t, name } = translator;
  const before = useEvaluation();
  const after = evaluate(edited, before.showImagined, before);
  function spell(id: string, evaluation: Evaluation): string {
    const result = resultOf(id, evaluation);
    if (!result) return t("counting.excluded");
    const level = levelOf(result, evaluation.profile);
    return describeResult(translator, {
      level,
      average: result.tally.average,
      standing: standingOf(result, evaluation),
    });
  }
  return ids.flatMap((id, index) => {
    const line = { before: spell(id, before), after: spell(id, after) };
    const what = name(nodesDownTo(edited, id).pop()?.name ?? edited.name);
    return index === 0 || line.before !== line.after
      ? t("change.line", { what, ...line })
      : [];
  });
}

function GroupsForm({ holder }: { holder: Holder }) {
  const translator = useTranslator();
  const { t, name } = translator;
  const profile = useProfile();
  const form = useGroupsForm(holder);
  const { draft, others } = form;
  const edited = form.value?.edit(profile) ?? profile;
  const grouped = findHolder(edited, holder.id) ?? holder;
  const [own, ...changes] = useResultChanges(
    [holder.id, ...others.map(({ id }) => id), profile.id],
    edited,
  );
  const path = holderPath(translator, holder, profile);
  const nameOf = (id: string) => draft[`name ${id}`] ?? "";
  return (
    <FormSheet
      isTall
      title={t("groups.title")}
      note={name(path)}
      form={form}
      notes={form.value && own && <Note text={own} />}
    >
      <Note text={t(draft.ids.length > 0 ? "groups.hint" : "groups.none")} />
      {draft.ids.map((id) => (
        <View key={id} className="flex-row items-start gap-2">
          <View className="flex-1 gap-2">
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
      {changes.map((line, index) => (
        <Note key={index} text={line} />
      ))}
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
