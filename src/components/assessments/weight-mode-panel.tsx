import { Banner, Button, Segmented } from "@/components/ui";
import {
  percentWarning,
  setWeightMode,
  weighInProportion,
  type ProfileEdit,
} from "@/gradebook";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import { writePendingDeletions } from "@/stores/undo-store";
import type { NodePath, Subject, WeightMode } from "@/types/gradebook";

interface WeightModePanelProps {
  subject: Subject;
  path: NodePath;
  addMissing: () => ProfileEdit;
}

export function WeightModePanel({
  subject,
  path,
  addMissing,
}: WeightModePanelProps) {
  const { t, percent, thePercent } = useTranslator();
  const editProfile = useEditProfile();
  const warning = percentWarning(subject);

  function mend(edit: ProfileEdit): void {
    // The weights must be worked out on the rows that the student sees.
    void writePendingDeletions();
    void editProfile(edit);
  }

  return (
    <>
      <Segmented<WeightMode>
        label={t("mode.label")}
        value={subject.weightMode}
        onChange={(mode) => void editProfile(setWeightMode(path, mode))}
        options={[
          { value: "coef", label: t("mode.coef") },
          { value: "percent", label: t("mode.percent") },
        ]}
      />
      {warning && (
        <Banner
          isWarning
          message={t(warning.missing ? "mode.warningToCome" : "mode.warning", {
            total: thePercent(warning.total),
            full: thePercent(100),
          })}
        >
          {warning.proportions && (
            <Button
              variant="compact"
              label={t("mode.useProportions", {
                shares: dotted(warning.proportions.map(percent)),
              })}
              onPress={() => mend(weighInProportion(path))}
            />
          )}
          {warning.invitesMissing && (
            <Button
              variant="compact"
              label={t("mode.addMissing", {
                missing: percent(warning.missing),
              })}
              onPress={() => mend(addMissing())}
            />
          )}
        </Banner>
      )}
    </>
  );
}
