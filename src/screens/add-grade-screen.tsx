import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState } from "react";
import {
  useEntries,
  useWaysToGrade,
  type WayToGrade,
} from "@/components/assessments";
import { ListHeading, type ListHeadingProps } from "@/components/results";
import { Icon, List, Note, Row, Screen } from "@/components/ui";
import { levelChanges } from "@/gradebook";
import { savedEvaluation, useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { showNotice } from "@/stores/toast-store";
import type { ResultsRoutes } from "@/types/navigation";

/** The shortest way to record one grade. */
export function AddGradeScreen({
  navigation,
}: NativeStackScreenProps<ResultsRoutes, "AddGrade">) {
  const { t } = useTranslator();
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
        onPress={() => {
          setBefore(evaluation);
          take();
        }}
      >
        {note !== "" && <Note text={note} />}
      </Row>
    );
  }

  return (
    <Screen title={t("add.grade")} onBack={navigation.goBack}>
      <List data={items} renderItem={renderItem} />
      {editor}
    </Screen>
  );
}
