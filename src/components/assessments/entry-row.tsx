import { useRef } from "react";
import { View } from "react-native";
import { BadgeLine } from "@/components/results";
import { AppText, Badge, IconButton, Note, Row } from "@/components/ui";
import { effectiveGrade, isSimulated } from "@/engine";
import { putSitting, type AnyItem } from "@/gradebook";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { dotted, sittingName, spellDay } from "@/i18n";
import { commitWithOffer } from "@/stores/offer-store";
import type { Place, Sitting, Slot } from "@/types/gradebook";
import { deleteSitting, hasUndo } from "./delete-sitting";
import { SwipeToDelete } from "./swipe-to-delete";

/** An entry's own parts, each of which keeps its identity, so that a save redraws one row. */
interface EntryRowProps {
  profileId: string;
  place: Place;
  item?: AnyItem;
  isResit: boolean;
  sitting: Sitting;
  maxScore: number;
  isPercent: boolean;
  /** Which of two sittings counts, in words. */
  resitRule: string;
  onOpen: (slot: Slot) => void;
}

/** An assessment, a paper, an overall grade or a resit. An imagined grade never hides the real one from view. */
export function EntryRow({
  profileId,
  place,
  item,
  isResit,
  sitting,
  maxScore,
  isPercent,
  resitRule,
  onOpen,
}: EntryRowProps) {
  const translator = useTranslator();
  const { t, number, outOf, percent, language } = translator;
  const showImagined = useShowImagined();
  // A swipe with a mouse also ends in a press.
  const isDragging = useRef(false);
  const slot = { place, itemId: item?.id ?? null, isResit };
  const name = sittingName(translator, item, isResit);
  const { realGrade, imaginedGrade } = sitting;
  const spell = (grade: number | null) =>
    outOf(grade === null ? "—" : number(grade), maxScore);
  const isExcluded = item?.excluded === true;
  const isReplaced = isSimulated(sitting, showImagined);
  const detail = isResit
    ? resitRule
    : item &&
      dotted([
        isPercent
          ? percent(item.weight)
          : t("weight.subject", { weight: item.weight }),
        item.minimum !== undefined &&
          t("grade.minimum", { minimum: item.minimum }),
        item.date && spellDay(item.date, language),
      ]);

  const row = (
    <Row
      name={name}
      isMuted={isExcluded}
      onPress={() => {
        if (!isDragging.current) onOpen(slot);
      }}
      figure={
        <View className="max-w-[55%]">
          <AppText
            variant="heading"
            colour={isExcluded ? "muted" : isReplaced ? "imagined" : "ink"}
          >
            {spell(effectiveGrade(sitting, showImagined))}
          </AppText>
        </View>
      }
      actions={
        imaginedGrade !== null && (
          <IconButton
            icon="close-circle-outline"
            colour="imagined"
            label={t("grade.clearImagined", { name })}
            onPress={() =>
              void commitWithOffer(
                profileId,
                putSitting(slot, { imaginedGrade: null }),
                "imagined",
              )
            }
          />
        )
      }
    >
      <BadgeLine>
        {detail ? <Note text={detail} /> : null}
        {isExcluded && <Badge label={t("status.excluded")} tone="muted" />}
        {isReplaced && <Badge label={t("grade.imagined")} tone="imagined" />}
        {isReplaced && realGrade !== null && (
          <Note text={t("grade.real", { grade: spell(realGrade) })} />
        )}
        {imaginedGrade !== null && !isReplaced && (
          <Note text={t("grade.notCounted", { grade: spell(imaginedGrade) })} />
        )}
      </BadgeLine>
    </Row>
  );
  if (!hasUndo(slot)) return row;
  return (
    <SwipeToDelete
      onDelete={() => deleteSitting(profileId, slot, name)}
      onDragChange={(dragging) => {
        isDragging.current = dragging;
      }}
    >
      {row}
    </SwipeToDelete>
  );
}
