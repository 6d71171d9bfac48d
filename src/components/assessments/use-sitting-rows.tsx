import useLatestCallback from "use-latest-callback";
import { AverageFigure } from "@/components/results";
import { Badge, Row, type RowGroup } from "@/components/ui";
import {
  assessmentsIn,
  groupTally,
  resultOf,
  subjectsMustPass,
} from "@/engine";
import {
  blankOverall,
  byDate,
  findSitting,
  locatedIn,
  resitIn,
  type Located,
} from "@/gradebook";
import { useEvaluation } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import {
  describeWeight,
  dotted,
  sittingName,
  spellShortDay,
  type Translator,
} from "@/i18n";
import type { Group, Holder, Profile } from "@/types/gradebook";
import { hasUndo } from "./delete-sitting";
import { editGroups } from "./groups-sheet";
import { editSitting } from "./open-editor";
import { SittingRow } from "./sitting-row";

function noteOn(
  translator: Translator,
  { sitting, holder, first }: Located,
  profile: Profile,
): string {
  const { t, language } = translator;
  const { name, weight, minimum, date, forYear } = sitting;
  const { resitKeepsLatest, resitCapped } = profile.rules;
  return dotted(
    first
      ? [
          forYear && subjectsMustPass(profile) && t("resit.forYear"),
          t(resitKeepsLatest ? "resit.latest" : "resit.better"),
          resitCapped && "name" in holder && t("rule.resitCapped"),
        ]
      : [
          name &&
            describeWeight(
              translator,
              weight,
              holder.groups ? "coef" : holder.weightMode,
            ),
          minimum !== undefined && t("grade.minimum", { minimum }),
          date && spellShortDay(date, language),
        ],
  );
}

/** The rows of a holder: a box for each of its groups, or one for all. A bare one has the row of its overall grade. */
export function useSittingRows(holder: Holder | undefined): RowGroup[] {
  const translator = useTranslator();
  const evaluation = useEvaluation();
  const { profile } = evaluation;
  const overall = holder && blankOverall(holder, profile);
  const open = useLatestCallback((id: string) => {
    const located = findSitting(profile, id) ?? overall;
    if (located) editSitting(located);
  });
  if (!holder) return [];

  const row = (located: Located) => (
    <SittingRow
      key={located.sitting.id}
      profileId={profile.id}
      sitting={located.sitting}
      name={sittingName(translator, located)}
      note={noteOn(translator, located, profile)}
      isUnder={
        located.first !== holder &&
        (holder.groups !== undefined || !("name" in holder))
      }
      canSwipe={located !== overall && hasUndo(located)}
      onOpen={open}
    />
  );
  const rowsIn = (group?: Group) =>
    locatedIn(holder, assessmentsIn(group, holder).sort(byDate)).map(row);
  const resit = resitIn(holder).map(row);
  if (!holder.groups)
    return [{ rows: [...(overall ? [row(overall)] : rowsIn()), ...resit] }];

  const result = resultOf(holder.id, evaluation);
  const boxes = holder.groups.map((group) => {
    const tally = result && groupTally(result.tally, group.id);
    const head = (
      <Row
        key={group.id}
        rank="head"
        name={group.name}
        note={describeWeight(translator, group.weight, holder.weightMode)}
        isMuted={!tally}
        end={
          tally ? (
            <AverageFigure tally={tally} />
          ) : (
            <Badge label={translator.t("counting.excluded")} tone="muted" />
          )
        }
        onPress={() => editGroups(holder)}
      />
    );
    return { rows: [head, ...rowsIn(group)] };
  });
  return [...boxes, { rows: resit }];
}
