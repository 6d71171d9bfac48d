import { Banner, Button, Segmented } from "@/components/ui";
import {
  addMissingPercent,
  percentWarning,
  setWeightMode,
  suggestedName,
  weighInProportion,
} from "@/gradebook";
import { useEditProfile } from "@/hooks/use-profile";
import { useTranslator } from "@/hooks/use-translator";
import { dotted } from "@/i18n";
import { newId } from "@/services/new-id";
import type { NodePath, Subject, WeightMode } from "@/types/gradebook";

interface WeightModeProps {
  subject: Subject;
  path: NodePath;
}

export function WeightModeSwitch({ subject, path }: WeightModeProps) {
  const { t } = useTranslator();
  const editProfile = useEditProfile();
  return (
    <Segmented<WeightMode>
      label={t("mode.label")}
      value={subject.weightMode}
      onChange={(mode) => void editProfile(setWeightMode(path, mode))}
      options={[
        { value: "coef", label: t("mode.coef") },
        { value: "percent", label: t("mode.percent") },
      ]}
    />
  );
}

export function PercentWarning({ subject, path }: WeightModeProps) {
  const { t, plain, percent, thePercent } = useTranslator();
  const editProfile = useEditProfile();
  const warning = percentWarning(subject);
  if (!warning) return null;
  const { total, missing, remedy, invitesMissing } = warning;

  function addMissing(): void {
    const name = suggestedName(subject.assessments, (position) =>
      plain("default.assessment", { position }),
    );
    void editProfile(addMissingPercent(path, newId(), name));
  }

  return (
    <Banner
      isWarning
      message={t(missing ? "mode.warningToCome" : "mode.warning", {
        total: thePercent(total),
        full: thePercent(100),
      })}
    >
      {remedy === "coefficients" && (
        <Button
          variant="compact"
          label={t("mode.useCoefficients")}
          onPress={() => void editProfile(setWeightMode(path, "coef"))}
        />
      )}
      {Array.isArray(remedy) && (
        <Button
          variant="compact"
          label={t("mode.useProportions", {
            shares: dotted(remedy.map(percent)),
          })}
          onPress={() =>
            void editProfile(weighInProportion(path), { done: "weights" })
          }
        />
      )}
      {invitesMissing && (
        <Button
          variant="compact"
          label={t("mode.addMissing", { missing: percent(missing) })}
          onPress={addMissing}
        />
      )}
    </Banner>
  );
}
