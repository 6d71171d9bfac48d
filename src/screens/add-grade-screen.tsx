import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState } from "react";
import {
  addAssessment,
  editSitting,
  openResit,
} from "@/components/assessments";
import { ChooseResits } from "@/components/exam";
import { AddBranchButton } from "@/components/tree";
import {
  Chip,
  Icon,
  Row,
  RowList,
  Screen,
  type RowGroup,
} from "@/components/ui";
import { examOf, resultOf, type Evaluation } from "@/engine";
import {
  listsToGrade,
  nextToFill,
  roleOf,
  toResit,
  type Located,
  type ToGrade,
} from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useLeaveWhen } from "@/hooks/use-leave-when";
import { useProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import {
  dotted,
  holderPath,
  sittingName,
  sittingPath,
  spellShortDay,
} from "@/i18n";
import { showNotice } from "@/stores/toast-store";
import type { Holder } from "@/types/gradebook";
import type { ResultsRoutes } from "@/types/navigation";

function tallyOf(holder: Holder, evaluation: Evaluation) {
  return (
    "name" in holder ? resultOf(holder.id, evaluation) : examOf(evaluation)
  )?.tally;
}

function ToComeRow({
  located,
  onPress,
}: {
  located: Located;
  onPress: () => void;
}) {
  const translator = useTranslator();
  const { t, number, language } = translator;
  const { date, imaginedGrade } = located.sitting;
  // "Exam" alone would not tell one row from the next.
  const names = sittingPath(translator, located, useProfile())
    .slice(1)
    .slice(-2);
  const note = dotted([
    date && spellShortDay(date, language),
    imaginedGrade !== null &&
      t("format.labelled", {
        label: t("grade.imagined"),
        value: number(imaginedGrade),
      }),
  ]);
  return (
    <Row
      name={names}
      note={note}
      end={<Icon name="create-outline" colour="muted" />}
      onPress={onPress}
    />
  );
}

/** The shortest way to record one grade, or a whole day's results. */
export function AddGradeScreen({
  navigation,
}: NativeStackScreenProps<ResultsRoutes, "AddGrade">) {
  const translator = useTranslator();
  const { t, name } = translator;
  const evaluation = useEvaluation();
  const { profile } = evaluation;
  const [showsResits, setShowsResits] = useState(false);
  const [last, setLast] = useState<{ holder: Holder; before: Evaluation }>();
  const options = {
    focusesGrade: true,
    onSaved: ({ holder }: Located) => setLast({ holder, before: evaluation }),
  };
  useLeaveWhen(last !== undefined, () => {
    const after = last && tallyOf(last.holder, evaluation);
    if (!last || !after?.average) return;
    const graded = holderPath(translator, last.holder, profile).pop() ?? "";
    showNotice({
      kind: "graded",
      name: graded,
      before: tallyOf(last.holder, last.before),
      after,
    });
  });

  function groupsOf({ period, toCome, holders }: ToGrade): RowGroup[] {
    const where = period?.name ?? translator.plain("level.exam");
    const planned = toCome.map((located, index) => (
      <ToComeRow
        key={located.sitting.id}
        located={located}
        onPress={() =>
          editSitting(located, {
            ...options,
            following: [...toCome.slice(index + 1), ...toCome.slice(0, index)],
          })
        }
      />
    ));
    const unplanned = holders.map((holder) => {
      // It names what is to come there, which might else be entered a second time.
      const first = toCome.find(
        (each) => each.holder === holder && roleOf(each) !== "overall",
      );
      return (
        <Row
          key={holder.id}
          name={holder.name}
          note={
            first &&
            t("format.labelled", {
              label: t("list.toCome"),
              value: name(sittingName(translator, first)),
            })
          }
          end={<Icon name="add" colour="muted" />}
          onPress={() => addAssessment(holder, profile, options)}
        />
      );
    });
    return [
      { title: dotted([t("list.toCome"), name(where)]), rows: planned },
      { title: t("list.unplanned", { name: where }), rows: unplanned },
    ];
  }

  const resits = toResit(evaluation).map(({ verdict: { kind }, holder }) => (
    <Row
      key={`${kind} ${holder.id}`}
      name={holderPath(translator, holder, profile).slice(-1)}
      note={
        kind === "yearly"
          ? t("resit.forYear")
          : name(holderPath(translator, holder, profile).slice(0, 1))
      }
      end={<Icon name="refresh" colour="muted" />}
      onPress={() => openResit(holder, kind === "yearly", profile, options)}
    />
  ));
  const toFill = profile.children.length > 0 && nextToFill(evaluation);
  return (
    <Screen title={t("add.grade")} onBack={navigation.goBack}>
      <RowList
        header={
          <>
            {toFill && <AddBranchButton parent={toFill} />}
            <ChooseResits />
            {resits.length > 0 && !showsResits && (
              <Chip
                icon="refresh"
                label={t("add.resit")}
                onPress={() => setShowsResits(true)}
              />
            )}
          </>
        }
        groups={[
          { title: t("add.resit"), rows: showsResits ? resits : [] },
          ...listsToGrade(evaluation).flatMap(groupsOf),
        ]}
      />
    </Screen>
  );
}
