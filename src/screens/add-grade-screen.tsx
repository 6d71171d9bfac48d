import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState } from "react";
import {
  useEntries,
  useWaysToGrade,
  type WayToGrade,
} from "@/components/assessments";
import { ListHeading, type ListHeadingProps } from "@/components/results";
import { Icon, List, Note, Row, Screen } from "@/components/ui";
import { levelChanges, type LevelChange } from "@/gradebook";
import { savedEvaluation, useEvaluation } from "@/hooks/use-evaluation";
import { useLeaveWhen } from "@/hooks/use-leave-when";
import { useTranslator } from "@/hooks/use-translator";
import { showNotice } from "@/stores/toast-store";
import type { ResultsRoutes } from "@/types/navigation";

/** The shortest way to record one grade. */
export function AddGradeScreen({
  navigation,
}: NativeStackScreenProps<ResultsRoutes, "AddGrade">) {
  const { t } = useTranslator();
  const evaluation = useEvaluation();
  const [changes, setChanges] = useState<LevelChange[] | null>(null);
  const { open, add } = useEntries({
    focusesGrade: true,
    // An editor keeps the function that it was opened with, and so the year as it was then.
    onSaved: (place) =>
      setChanges(
        levelChanges(evaluation, savedEvaluation() ?? evaluation, place),
      ),
  });
  useLeaveWhen(changes !== null, () => {
    if (changes?.length) showNotice({ kind: "graded", changes });
  });
  const items = useWaysToGrade(open, add);

  function renderItem({
    item,
  }: {
    item: ListHeadingProps | (() => WayToGrade);
  }) {
    if (typeof item !== "function") return <ListHeading {...item} />;
    const { name, note, icon, take } = item();
    return (
      <Row
        name={name}
        figure={<Icon name={icon} colour="muted" />}
        onPress={take}
      >
        {note !== "" && <Note text={note} />}
      </Row>
    );
  }

  return (
    <Screen title={t("add.grade")} onBack={navigation.goBack}>
      <List data={items} renderItem={renderItem} />
    </Screen>
  );
}
