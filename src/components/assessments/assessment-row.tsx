import { useRef } from "react";
import { useTranslator } from "@/hooks/use-translator";
import { dotted, spellDay } from "@/i18n";
import type { Assessment, WeightMode } from "@/types/gradebook";
import { ItemRow } from "./item-row";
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
  const { weight, date, minimum } = assessment;
  const details = [
    weightMode === "percent"
      ? percent(weight)
      : t("weight.subject", { weight }),
    minimum !== null && t("grade.minimum", { minimum }),
    date && spellDay(date, language),
  ];
  return (
    <SwipeToDelete
      onDelete={() => onDelete(assessment)}
      onDragChange={(dragging) => {
        isDragging.current = dragging;
      }}
    >
      <ItemRow
        item={assessment}
        detail={dotted(details)}
        onPress={() => {
          if (!isDragging.current) onEdit(assessment);
        }}
        onClearImagined={onClearImagined}
      />
    </SwipeToDelete>
  );
}
