import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState } from "react";
import { useEntries } from "@/components/assessments";
import { ListHeading, type ListHeadingProps } from "@/components/results";
import { Icon, List, Note, Row, Screen } from "@/components/ui";
import {
  currentPeriods,
  dateOf,
  levelChanges,
  slotKey,
  stillToCome,
  type Entry,
} from "@/gradebook";
import { savedEvaluation, useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { dotted, entryPath, spellDay } from "@/i18n";
import { showNotice } from "@/stores/toast-store";
import type { NodePath } from "@/types/gradebook";
import type { ResultsRoutes } from "@/types/navigation";

type Item = ListHeadingProps | Entry | { names: string[]; path: NodePath };

const section = (title: string, rows: Item[]) =>
  rows.length > 0 ? [{ title }, ...rows] : [];

/** The shortest way to record one grade: what is still to come, then the subjects of the moment. */
export function AddGradeScreen({
  navigation,
}: NativeStackScreenProps<ResultsRoutes, "AddGrade">) {
  const translator = useTranslator();
  const { t, name, language } = translator;
  const evaluation = useEvaluation();
  // Set as an editor opens, since another tab can change the year while this list waits.
  const [before, setBefore] = useState(evaluation);
  const { open, add, editor } = useEntries({
    focusesGrade: true,
    onSaved(place) {
      const changes = levelChanges(before, savedEvaluation() ?? before, place);
      navigation.goBack();
      if (changes.length > 0) showNotice({ kind: "graded", changes });
    },
  });
  const items = [
    ...section(t("list.toCome"), stillToCome(evaluation)),
    ...currentPeriods(evaluation).flatMap(({ period, subjects }) =>
      section(t("list.unplanned", { name: period.name }), subjects),
    ),
  ];

  function renderItem({ item }: { item: Item }) {
    if ("title" in item) return <ListHeading {...item} />;
    const isPlanned = "slot" in item;
    const names = isPlanned ? entryPath(translator, item) : item.names;
    // "Exam" alone would not tell one row from the next.
    const shown = isPlanned ? 2 : 1;
    const date = isPlanned && dateOf(item);
    const isInExam = isPlanned && typeof item.slot.place === "string";
    const where = dotted([
      date && spellDay(date, language),
      isInExam ? t("level.exam") : name(names.slice(0, -shown)),
    ]);
    return (
      <Row
        name={names.slice(-shown)}
        figure={
          <Icon name={isPlanned ? "create-outline" : "add"} colour="muted" />
        }
        onPress={() => {
          setBefore(evaluation);
          if (isPlanned) open(item.slot);
          else add(item.path);
        }}
      >
        {where !== "" && <Note text={where} />}
      </Row>
    );
  }

  return (
    <Screen title={t("add.grade")} onBack={navigation.goBack}>
      <List
        data={items}
        keyExtractor={(item, index) =>
          "slot" in item ? slotKey(item.slot) : String(index)
        }
        renderItem={renderItem}
      />
      {editor}
    </Screen>
  );
}
