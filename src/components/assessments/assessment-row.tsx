import { useRef } from "react";
import { useTranslator } from "@/hooks/use-translator";
import { spellDay } from "@/i18n";
import type { Assessment, WeightMode } from "@/types/gradebook";
import { MarkRow } from "./mark-row";
import { SwipeToDelete } from "./swipe-to-delete";

interface AssessmentRowProps {
  assessment: Assessment;
  weightMode: WeightMode;
  onEdit: (assessment: Assessment) => void;
  onDelete: (assessment: Assessment) => void;
  onClearImagined: (id: string) => void;
}

export function AssessmentRow({
  assessment,
  weightMode,
  onEdit,
  onDelete,
  onClearImagined,
}: AssessmentRowProps) {
  const { t, percent, language } = useTranslator();
  // A swipe with a mouse also ends in a press.
  const isDragging = useRef(false);
  const { weight, date } = assessment;
  const weighting =
    weightMode === "percent"
      ? percent(weight)
      : t("weight.subject", { weight });
  return (
    <SwipeToDelete
      onDelete={() => onDelete(assessment)}
      onDragChange={(dragging) => {
        isDragging.current = dragging;
      }}
    >
      <MarkRow
        mark={assessment}
        detail={date ? `${weighting} · ${spellDay(date, language)}` : weighting}
        onPress={() => {
          if (!isDragging.current) onEdit(assessment);
        }}
        onClearImagined={onClearImagined}
      />
    </SwipeToDelete>
  );
}
