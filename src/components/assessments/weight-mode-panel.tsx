import { Banner, Segmented } from "@/components/ui";
import { missingPercent } from "@/engine";
import { useTranslator } from "@/hooks/use-translator";
import type { WeightMode } from "@/types/gradebook";

interface WeightModePanelProps {
  mode: WeightMode;
  /** The weights' total, when it should be 100 and is not. */
  percentTotal: number | null;
  onModeChange: (mode: WeightMode) => void;
  onAddMissing: () => void;
}

export function WeightModePanel({
  mode,
  percentTotal,
  onModeChange,
  onAddMissing,
}: WeightModePanelProps) {
  const { t, percent } = useTranslator();
  const missing = missingPercent(percentTotal ?? 100);
  return (
    <>
      <Segmented
        label={t("mode.label")}
        value={mode}
        onChange={onModeChange}
        options={[
          { value: "coef", label: t("mode.coef") },
          { value: "percent", label: t("mode.percent") },
        ]}
      />
      {percentTotal !== null && (
        <Banner
          isWarning
          message={t("mode.warning", {
            total: percent(percentTotal),
            full: percent(100),
          })}
          action={
            missing > 0
              ? {
                  label: t("mode.addMissing", { missing: percent(missing) }),
                  onPress: onAddMissing,
                }
              : undefined
          }
        />
      )}
    </>
  );
}
