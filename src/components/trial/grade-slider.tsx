import { View } from "react-native";
import { AppText, Slider, TapGuard } from "@/components/ui";
import { sliderStops } from "@/gradebook";
import { useTranslator } from "@/hooks/use-translator";

interface GradeSliderProps {
  grade: number | null;
  maxScore: number;
  /** What that grade leads to, which a screen reader says after it. */
  verdicts: string[];
  onChange: (grade: number) => void;
}

/** Runs from the worst grade to the best, in the direction of reading. */
export function GradeSlider({
  grade,
  maxScore,
  verdicts,
  onChange,
}: GradeSliderProps) {
  const { t, number, outOf, scale } = useTranslator();
  const { last, gradeAt, stopAt } = sliderStops(scale, maxScore);
  const end = (stop: number) => (
    <AppText aria-hidden variant="caption" colour="muted">
      {number(gradeAt(stop))}
    </AppText>
  );
  return (
    <View className="flex-row items-center gap-2">
      {end(0)}
      <TapGuard className="flex-1">
        <Slider
          label={t("slider.label")}
          valueText={
            grade === null
              ? t("slider.none")
              : [outOf(number(grade), maxScore), ...verdicts].join(", ")
          }
          stop={grade === null ? Math.round(last / 2) : stopAt(grade)}
          isSet={grade !== null}
          last={last}
          onChange={(stop) => onChange(gradeAt(stop))}
        />
      </TapGuard>
      {end(last)}
    </View>
  );
}
