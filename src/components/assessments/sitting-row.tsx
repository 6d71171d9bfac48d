import { useRef } from "react";
import { OutOf } from "@/components/results";
import { Badge, IconButton, Note, Row } from "@/components/ui";
import { effectiveGrade, isSimulated } from "@/engine";
import { clearImagined } from "@/gradebook";
import { useShowImagined } from "@/hooks/use-evaluation";
import { useTranslator } from "@/hooks/use-translator";
import { commitWithOffer } from "@/stores/offer-store";
import type { Sitting } from "@/types/gradebook";
import { deleteSitting } from "./delete-sitting";
import { SwipeToDelete } from "./swipe-to-delete";

/** Each of these keeps its identity, so that a save redraws one row. */
interface SittingRowProps {
  profileId: string;
  sitting: Sitting;
  name: string;
  note: string;
  isUnder: boolean;
  canSwipe: boolean;
  onOpen: (id: string) => void;
}

/** An imagined grade never hides the real one from view. */
export function SittingRow({
  profileId,
  sitting,
  name,
  note,
  isUnder,
  canSwipe,
  onOpen,
}: SittingRowProps) {
  const { t, number, outOf } = useTranslator();
  const showImagined = useShowImagined();
  // A swipe with a mouse also ends in a press.
  const isDragging = useRef(false);
  const { id, realGrade, imaginedGrade, maxScore, excluded } = sitting;
  const isReplaced = isSimulated(sitting, showImagined);
  const other = isReplaced ? realGrade : imaginedGrade;

  const row = (
    <Row
      name={name}
      note={note}
      rank={isUnder ? "under" : undefined}
      isMuted={Boolean(excluded)}
      onPress={() => {
        if (!isDragging.current) onOpen(id);
      }}
      badges={
        <>
          {excluded && <Badge label={t("counting.excluded")} tone="muted" />}
          {isReplaced && <Badge label={t("grade.imagined")} tone="imagined" />}
        </>
      }
      end={
        <OutOf
          variant="strong"
          colour={excluded ? "muted" : isReplaced ? "imagined" : "ink"}
          grade={number(effectiveGrade(sitting, showImagined)) || "—"}
          maxScore={maxScore}
        />
      }
      actions={
        imaginedGrade !== null && (
          <IconButton
            icon="close-circle-outline"
            colour="imagined"
            label={t("grade.clearImagined", { name })}
            onPress={() =>
              void commitWithOffer(profileId, clearImagined(id), "imagined")
            }
          />
        )
      }
    >
      {other !== null && (
        <Note
          text={t(isReplaced ? "grade.real" : "grade.notCounted", {
            grade: outOf(number(other), maxScore),
          })}
        />
      )}
    </Row>
  );
  if (!canSwipe) return row;
  return (
    <SwipeToDelete
      onDelete={() => deleteSitting(profileId, id, name)}
      onDragChange={(dragging) => {
        isDragging.current = dragging;
      }}
    >
      {row}
    </SwipeToDelete>
  );
}
